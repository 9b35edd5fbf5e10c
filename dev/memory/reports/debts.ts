import type {Side} from '@stockslip/core/documents/types';
import {dec, ZERO} from '@stockslip/core/numbers/decimal';
import type {ReportRequest} from '@stockslip/core/reports/request';
import {overdueOf} from '@stockslip/core/warnings/ageing';
import {debtOf} from '../debts';
import {entriesUpTo, groupBy, type Fold, type ReportSource} from './source';

const entriesOn = (side: Side, {books}: ReportSource, request: ReportRequest) =>
  entriesUpTo(books, books.partnerEntries, request).filter(
    entry => entry.side === side,
  );

export const collections: Fold = (source, request) => ({
  facts: entriesOn('receivable', source, request)
    .filter(entry => entry.date >= request.from)
    .map(entry => ({
      about: entry,
      figures: {
        sales: entry.billed,
        collected: entry.paid,
        waived: entry.waived,
      },
    })),
});

export const ledger: Fold = (source, request) => ({
  facts: entriesOn('receivable', source, request).map(entry => {
    const {date, billed, paid, waived} = entry;
    const closing = dec(entry.owed);
    if (date < request.from)
      return {about: entry, figures: {opening: closing, closing}};
    const bill = dec(billed).lt(ZERO)
      ? {returns: dec(billed).neg()}
      : {sales: billed};
    return {about: entry, figures: {...bill, receipts: paid, waived, closing}};
  }),
});

const aged = (side: Side, source: ReportSource, request: ReportRequest) =>
  groupBy(entriesOn(side, source, request), entry => entry.partnerId).map(
    entries => {
      const [about] = entries;
      const partner = source.records.partners.get(about.partnerId ?? '');
      const {balance, bills} = debtOf(entries, source.books, partner);
      return {about, balance, overdue: overdueOf(bills, request.to)};
    },
  );

export const partnerBalances: Fold = (source, request) => ({
  facts: [
    ...aged('receivable', source, request).map(({about, balance, overdue}) => ({
      about,
      figures: {receivable: balance, overdue},
    })),
    ...aged('payable', source, request).map(({about, balance}) => ({
      about,
      figures: {payable: balance},
    })),
  ],
});
