import type {PartnerEntry} from '@stockslip/core/books/entries';
import {dueDateOf} from '@stockslip/core/documents/dueDate';
import {min, sum, ZERO} from '@stockslip/core/numbers/decimal';
import type {Partner} from '@stockslip/core/records/schemas';
import type {Debt} from '@stockslip/core/warnings/ageing';
import type {MemoryBooks} from './books';
import {groupBy} from './reports/source';

/** One partner's entries on one side, as a debt. Nothing names bills here, so the balance stands on the newest. */
export function debtOf(
  entries: PartnerEntry[],
  {documents}: Pick<MemoryBooks, 'documents'>,
  partner?: Partial<Pick<Partner, 'creditDays' | 'openingDate'>>,
): Debt {
  const balance = sum(entries, entry => entry.owed);
  let owed = balance;
  const bills = groupBy(entries, entry => entry.billId ?? entry.documentId)
    .sort(([a], [b]) => a.date.localeCompare(b.date))
    .reverse()
    .flatMap(own => {
      const [{documentId, agesFrom}] = own;
      const date = (!documentId && partner?.openingDate) || agesFrom;
      const open = min(
        owed,
        sum(own, entry => entry.owed),
      );
      if (open.lte(ZERO)) return [];
      owed = owed.minus(open);
      const payBy =
        documents.get(documentId ?? '')?.dueDate ??
        dueDateOf('sale', date, partner);
      return payBy ? {date, payBy, open} : [];
    });
  return {balance, bills};
}
