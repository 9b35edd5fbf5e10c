import {documentTypes} from '@stockslip/core/documents/types';
import type {MoneyLine} from '@stockslip/core/drafts/draft';
import {nextMoneyLine} from '@stockslip/core/drafts/settling';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/buttons/Button';
import {ListRow} from '../../../components/lists/ListRow';
import {PagedList} from '../../../components/lists/PagedList';
import {newLineId} from '../../../features/drafts/newLineId';
import {useFormat} from '../../../hooks/useFormat';
import {useTax} from '../../../hooks/useTax';
import {documentLooks} from '../../../parts/documents/documentLooks';
import {joinNotes} from '../../../parts/records/joinNotes';
import {usePartner} from '../../../sync/useRecords';
import {BillsToSettle} from '../bills/BillsToSettle';
import {useEditor} from '../editorContext';
import {DraftHeader} from '../header/DraftHeader';
import {DraftNotices, useHasNotices} from '../header/DraftNotices';
import {LineCard} from '../LineCard';
import {NoLines} from '../NoLines';
import {Problem} from '../Problem';
import {useLineErrorText} from '../useInlineErrorText';
import {useRemoveLine} from '../useRemoveLine';
import {MoneyLineSheet} from './MoneyLineSheet';
import {purposeOf} from './purpose';
import {TopUpButton} from './TopUpButton';
import {useFirstAmount} from './useFirstAmount';
import {useLineName} from './useLineName';

export function MoneyEditor() {
  const {t} = useTranslation();
  const format = useFormat();
  const {lineLabel} = useTax();
  const lineErrorText = useLineErrorText();
  const removeLine = useRemoveLine();
  const {draft, inlineErrors, edit} = useEditor();
  const hasNotices = useHasNotices();
  const {data: partner} = usePartner(draft.partner?.id);
  const [tapped, setTapped] = useState<MoneyLine>();
  const first = useFirstAmount(draft, partner);
  const opened = tapped ?? first.line;

  const {type, moneyLines} = draft;
  const purpose = purposeOf(draft);
  const nameOf = useLineName(draft);
  const remove = (line: MoneyLine) =>
    removeLine({id: line.id, name: nameOf(line)});

  const addButton = (
    <Button
      label={t('editor.addAmount')}
      icon="add"
      variant={moneyLines.length === 0 ? 'primary' : 'secondary'}
      onPress={() => setTapped(nextMoneyLine(draft, newLineId(), partner))}
    />
  );

  return (
    <>
      <PagedList
        items={moneyLines}
        keyOf={line => line.id}
        header={
          <>
            <DraftHeader />
            {hasNotices && <DraftNotices />}
            <TopUpButton />
          </>
        }
        footer={
          <>
            <BillsToSettle room={3} edit={edit} />
            {moneyLines.length > 0 && addButton}
          </>
        }
        empty={
          <NoLines type={type} message={t(`editor.money.${purpose}.empty`)}>
            {addButton}
          </NoLines>
        }
        renderItem={line => {
          const inlineError = inlineErrors.lines.get(line.id);
          return (
            <LineCard
              name={nameOf(line)}
              invalid={Boolean(inlineError)}
              onRemove={() => remove(line)}
            >
              <ListRow
                bare
                icon={documentLooks[type].icon}
                iconTone={documentLooks[type].tone}
                title={nameOf(line)}
                subtitle={joinNotes(
                  documentTypes[type].line === 'settled' &&
                    (line.account ?? draft.account)?.name,
                  line.category && lineLabel(line.taxRate),
                  line.filledIn && !draft.bills && t('editor.fromBalance'),
                )}
                value={format.amount(line.amount)}
                onPress={() => setTapped(line)}
              >
                {inlineError && (
                  <Problem message={lineErrorText(inlineError)} />
                )}
              </ListRow>
            </LineCard>
          );
        }}
      />
      {opened && (
        <MoneyLineSheet
          line={opened}
          onRemove={
            moneyLines.includes(opened) ? () => remove(opened) : undefined
          }
          onClose={() => {
            setTapped(undefined);
            first.dismiss();
          }}
        />
      )}
    </>
  );
}
