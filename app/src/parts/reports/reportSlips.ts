import {daysLate, type OpenBills} from '@stockslip/core/bills/bill';
import type {Day} from '@stockslip/core/dates/calendar';
import type {PostedDocument} from '@stockslip/core/documents/document';
import {dec, isZero, ZERO} from '@stockslip/core/numbers/decimal';
import type {Figure} from '@stockslip/core/reports/columns';
import type {ReportName} from '@stockslip/core/reports/definitions';
import type {ReportFigures, ReportPage} from '@stockslip/core/reports/page';
import type {Period} from '@stockslip/core/reports/periods';
import {
  blocksOf,
  row,
  rule,
  signature,
  text,
  type RowStyle,
  type Slip,
} from '@stockslip/core/slips/blocks';
import {cashCountBlocks} from '@stockslip/core/slips/cashCountBlocks';
import type {Wording} from '@stockslip/core/slips/content';
import type {TFunction} from 'i18next';
import type {Format} from '../../locales/format';

/** In the language of the slips, which is not the screen's where the printer cannot print that. */
export interface Voice extends Wording {
  t: TFunction;
  format: Format;
}

const bold = {bold: true};
const indent = {indent: true};

function figureRows({t, format}: Voice) {
  const always = (figures: ReportFigures, figure: Figure, style?: RowStyle) =>
    row(
      t(`reports.figures.${figure}`),
      format.amount(figures[figure] ?? ZERO),
      style,
    );
  const ifAny = (figures: ReportFigures, figure: Figure, style?: RowStyle) =>
    !isZero(figures[figure] ?? ZERO) && always(figures, figure, style);
  return {always, ifAny};
}

export function dayEndSlip(
  voice: Voice,
  day: Day,
  {
    dashboard,
    income,
    expenses,
    funds,
    counts,
  }: Record<'dashboard' | 'income' | 'expenses' | 'funds', ReportPage> & {
    /** The day's cash counts, in the order in which they were made. */
    counts: PostedDocument[];
  },
  tax?: ReportFigures,
): Slip {
  const {t, format, currency} = voice;
  const {always, ifAny} = figureRows(voice);
  const {totals} = dashboard;
  const {other = ZERO} = income.totals;
  // Sales and expenses are without tax, where what was collected and paid is with it.
  const taxRow = (figure: 'salesTax' | 'purchasesTax') =>
    tax &&
    !isZero(tax[figure] ?? ZERO) &&
    row(
      t(`reports.dayEnd.${figure}`, {tax: voice.taxName}),
      format.amount(tax[figure] ?? ZERO),
    );
  const countsOf = (accountId?: string | null) =>
    counts.flatMap(({number, salespersonName, total, cashCount, ...count}) =>
      cashCount && count.accountId === accountId
        ? [
            row(number, salespersonName, bold),
            ...cashCountBlocks(total, cashCount, voice),
            rule,
          ]
        : [],
    );
  return {
    title: t('reports.dayEnd.title'),
    blocks: blocksOf(
      row(day, currency),
      rule,
      always(totals, 'sales', bold),
      taxRow('salesTax'),
      always({collected: totals.receipts}, 'collected', bold),
      ifAny(totals, 'waived'),
      !isZero(other) &&
        row(t('reports.figures.otherIncome'), format.amount(other)),
      always(totals, 'expenses', bold),
      expenses.rows.map(spent =>
        row(
          spent.categoryName ?? '',
          format.amount(spent.amount ?? ZERO),
          indent,
        ),
      ),
      taxRow('purchasesTax'),
      rule,
      funds.rows.flatMap(account =>
        blocksOf(
          text(account.accountName ?? '', bold),
          always(account, 'opening', indent),
          ifAny(account, 'in', indent),
          ifAny(account, 'out', indent),
          always(account, 'closing', indent),
          rule,
          countsOf(account.accountId),
        ),
      ),
      row(
        t('reports.dayEnd.allAccounts'),
        format.amount(funds.totals.closing ?? ZERO),
        bold,
      ),
      signature(t('reports.dayEnd.checkedBy')),
    ),
  };
}

function unpaidBills({t, format}: Voice, {items, totals}: OpenBills, day: Day) {
  const unlisted = totals.count - items.length;
  const dueText = (bill: OpenBills['items'][number]) => {
    const count = daysLate(bill, day);
    return (
      bill.payBy &&
      row(
        t('bills.dueOn', {date: bill.payBy}),
        count > 0 ? t('bills.daysLate', {count}) : '',
        indent,
      )
    );
  };
  return blocksOf(
    text(t('bills.unpaidBills'), bold),
    items.flatMap(bill =>
      blocksOf(
        row(bill.number ?? t('bills.opening'), format.amount(bill.open)),
        dueText(bill) || row(bill.date, '', indent),
      ),
    ),
    unlisted > 0 && text(t('bills.andMore', {count: unlisted})),
    row(t('bills.open'), format.amount(totals.open), bold),
    !isZero(totals.overdue) &&
      row(t('reports.figures.overdue'), format.amount(totals.overdue), bold),
    rule,
  );
}

export function statementSlip(
  voice: Voice,
  {
    name,
    partnerName,
    from,
    to,
  }: Period & {name: ReportName; partnerName: string},
  {rows, totals}: ReportPage,
  bills?: OpenBills,
): Slip {
  const {t, format, currency} = voice;
  const {always, ifAny} = figureRows(voice);
  const owed = (balance: string = '0') =>
    dec(balance).lt(ZERO)
      ? t('reports.credit', {amount: format.amount(dec(balance).neg())})
      : format.amount(balance);

  return {
    title: t(`reports.names.${name}`),
    blocks: blocksOf(
      text(partnerName, bold),
      row(`${from} - ${to}`, currency),
      rule,
      bills && bills.totals.count > 0 && unpaidBills(voice, bills, to),
      row(t('reports.figures.opening'), owed(totals.opening), bold),
      rule,
      rows.flatMap(entry =>
        blocksOf(
          row(entry.date ?? '', entry.number ?? ''),
          entry.type &&
            !isZero(entry.added ?? ZERO) &&
            row(
              t(`common.documentTiles.${entry.type}`),
              format.amount(entry.added ?? ZERO),
              indent,
            ),
          entry.type && isZero(entry.added ?? ZERO)
            ? row(
                t(
                  entry.refund
                    ? 'documents.refund'
                    : `common.documentTiles.${entry.type}`,
                ),
                format.amount(entry.settled ?? ZERO),
                indent,
              )
            : ifAny(entry, 'settled', indent),
          row(t('reports.figures.balance'), owed(entry.balance), indent),
        ),
      ),
      rows.length > 0 && rule,
      always(totals, 'added'),
      always(totals, 'settled'),
      row(t('reports.figures.balance'), owed(totals.balance), bold),
      signature(t('reports.statement.agreedBy')),
    ),
  };
}
