import type {OpenBill} from '@stockslip/core/bills/bill';
import {searchText, searchWords} from '@stockslip/core/text/search';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Text} from '../../../components/basics/Text';
import {Button} from '../../../components/buttons/Button';
import {SearchField} from '../../../components/inputs/SearchField';
import {PagedList} from '../../../components/lists/PagedList';
import {Sheet} from '../../../components/overlays/Sheet';
import {useDebounced} from '../../../hooks/useDebounced';
import {useEditor} from '../editorContext';
import {useUnlistedBills} from './useBillsOffered';

interface Props {
  bills: OpenBill[];
  unlisted: number;
  /** What the ticked bills come to. */
  summary: string;
  renderBill: (bill: OpenBill) => ReactElement;
  onClose: () => void;
}

/** All of a partner's open bills, to search and tick. */
export function BillsSheet({
  bills,
  unlisted,
  summary,
  renderBill,
  onClose,
}: Props) {
  const {t} = useTranslation();
  const {draft} = useEditor();
  const [text, setText] = useState('');
  const q = useDebounced(text).trim();
  const found = useUnlistedBills(draft, unlisted > 0 && q && {q});
  const words = searchWords(text);
  const listed = bills.filter(({number, reference, total, open}) =>
    words.every(word =>
      searchText(number, reference, total, open).includes(word),
    ),
  );

  return (
    <Sheet
      visible
      scroll={false}
      title={t('bills.unpaidBills')}
      onClose={onClose}
      footer={
        <>
          <Text variant="caption">{summary}</Text>
          <Button label={t('bills.done')} onPress={onClose} />
        </>
      }
    >
      <PagedList
        joined
        items={found ?? listed}
        keyOf={bill => bill.documentId ?? 'opening'}
        renderItem={renderBill}
        toolbar={
          <SearchField
            placeholder={t('bills.search')}
            value={text}
            onChangeText={setText}
          />
        }
        empty={<Text tone="muted">{t('bills.noMatch')}</Text>}
        footer={
          unlisted > 0 &&
          !found && (
            <Text variant="caption">
              {t('bills.unlisted', {count: unlisted})}
            </Text>
          )
        }
      />
    </Sheet>
  );
}
