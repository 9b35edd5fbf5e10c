import type {DocumentSummary} from '@stockslip/core/documents/document';
import {dec, isZero} from '@stockslip/core/numbers/decimal';
import {hasTotal} from '@stockslip/core/slips/totals';
import {useTranslation} from 'react-i18next';
import {Badge} from '../../components/basics/Badge';
import {ListRow} from '../../components/lists/ListRow';
import {useFormat} from '../../hooks/useFormat';
import {useAppNavigation} from '../../navigation/types';
import {useBillText} from '../bills/useBillText';
import {useDayText} from '../reports/usePeriodText';
import {documentLooks} from './documentLooks';

/** A document in a list. A tap opens it. */
export function DocumentRow({document}: {document: DocumentSummary}) {
  const {t} = useTranslation();
  const format = useFormat();
  const dayText = useDayText();
  const navigation = useAppNavigation();
  const {id, type, number, date, partnerName, reference} = document;
  const voided = document.status === 'voided';
  const standing = useBillText().standingOfDocument(document);
  const {open = '0', total} = document;
  const left =
    !isZero(open) &&
    dec(open).lt(total) &&
    t('bills.left', {amount: format.amount(open)});
  const typeName = t(`common.documentTiles.${type}`);
  const which = partnerName ? `${typeName} ${number}` : number;

  return (
    <ListRow
      icon={documentLooks[type].icon}
      iconTone={voided ? 'muted' : documentLooks[type].tone}
      title={partnerName ?? typeName}
      subtitle={reference ? `${which}\n${reference}` : which}
      badge={
        voided ? (
          <Badge label={t('documents.statuses.voided')} tone="bad" />
        ) : (
          standing && <Badge {...standing} />
        )
      }
      value={hasTotal(document) ? format.amount(document.total) : undefined}
      valueTone={voided ? 'muted' : 'ink'}
      valueNote={[left, dayText(date)].filter(Boolean).join('\n')}
      onPress={() => navigation.push('DocumentDetail', {id})}
    />
  );
}
