import {skipToken} from '@reduxjs/toolkit/query';
import {ownDebtOf} from '@stockslip/core/bills/bill';
import type {DocumentSummary} from '@stockslip/core/documents/document';
import {useTranslation} from 'react-i18next';
import {Section} from '../../components/cards/Section';
import {ListRow} from '../../components/lists/ListRow';
import {useFormat} from '../../hooks/useFormat';
import {useAppNavigation} from '../../navigation/types';
import {useBillText} from '../../parts/bills/useBillText';
import {documentLooks} from '../../parts/documents/documentLooks';
import {joinNotes} from '../../parts/records/joinNotes';
import {useListSettlersQuery} from '../../services/billsApi';

/** What settled a bill, or the bills that a receipt or payment named. */
export function Settlements({document}: {document: DocumentSummary}) {
  const {t} = useTranslation();
  const format = useFormat();
  const navigation = useAppNavigation();
  const {dayText, nameOf} = useBillText();
  const {id, open, status, settles} = document;
  const isSettled = open && status === 'posted' && ownDebtOf(document).gt(open);
  const settlers = useListSettlersQuery(isSettled ? {params: {id}} : skipToken)
    .currentData?.items;
  const opener = (other: string | null) =>
    other ? () => navigation.push('DocumentDetail', {id: other}) : undefined;

  if (settles.length > 0)
    return (
      <Section title={t('bills.settles')}>
        {settles.map(bill => (
          <ListRow
            key={bill.documentId}
            icon="document-text-outline"
            title={nameOf(bill)}
            value={format.amount(bill.amount)}
            onPress={opener(bill.documentId)}
          />
        ))}
      </Section>
    );

  if (!settlers?.length) return null;
  return (
    <Section title={t('bills.settledBy')}>
      {settlers.map(({documentId, type, number, date, amount, named}) => (
        <ListRow
          key={`${documentId} ${named}`}
          icon={documentLooks[type ?? 'receipt'].icon}
          iconTone={documentLooks[type ?? 'receipt'].tone}
          title={number ?? t('bills.openingCredit')}
          subtitle={joinNotes(
            type && t(`common.documentTiles.${type}`),
            t(named ? 'bills.named' : 'bills.oldestFirst'),
          )}
          value={format.amount(amount)}
          valueNote={date ? dayText(date) : undefined}
          onPress={opener(documentId)}
        />
      ))}
    </Section>
  );
}
