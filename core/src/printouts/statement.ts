import {daysLate, type OpenBills} from '../bills/bill';
import {dec, isZero, sum, ZERO} from '../numbers/decimal';
import {AGE_FIGURES} from '../reports/columns';
import {reports} from '../reports/definitions';
import type {ReportFigures, ReportRow} from '../reports/page';
import type {Period} from '../reports/periods';
import {
  labelled,
  present,
  type PrintedTable,
  type Printout,
  type StatementName,
} from './printout';
import {partyOf, type PartyDetails, type PrintoutWording} from './wording';

export interface StatementFigures extends Period {
  name: StatementName;
  /** The partner or the account. */
  holder: PartyDetails;
  rows: ReportRow[];
  totals: ReportFigures;
  /** A partner's debt by age, on the last day. */
  ages?: ReportFigures;
  /** A partner's, on the last day. */
  bills?: OpenBills;
}

function movements(
  {name, from, rows, totals}: StatementFigures,
  {words, slip, report, format}: PrintoutWording,
): PrintedTable {
  const {figures} = reports[name];
  const titles = {
    ...slip.titles,
    sale: words.invoice,
    sale_return: words.creditNote,
  };
  const amounts = (row: ReportFigures) =>
    figures.map(figure => {
      const amount = row[figure] ?? ZERO;
      return isZero(amount) && figure !== 'balance'
        ? ''
        : format.amount(amount);
    });
  return {
    columns: [
      {heading: report.subjects.date, kind: 'text'},
      {heading: report.subjects.document, kind: 'main'},
      ...figures.map(figure => ({
        heading: report.figures[figure],
        kind: 'figure' as const,
      })),
    ],
    rows: [
      [
        format.date(from),
        words.broughtForward,
        ...amounts({balance: totals.opening}),
      ],
      ...rows.map(row => [
        format.date(row.date ?? from),
        present(
          row.type &&
            `${row.refund ? words.refund : titles[row.type]} ${row.number}`,
          name === 'account-statement' && row.partnerName,
        ).join(' · '),
        ...amounts(row),
      ]),
    ],
  };
}

function unpaidBills(
  {bills, to}: StatementFigures,
  {words, report, format}: PrintoutWording,
): PrintedTable | undefined {
  if (!bills?.items.length) return undefined;
  const {items, totals} = bills;
  const rows = items.map(bill => [
    format.date(bill.date),
    present(bill.number ?? words.openingDebt, bill.reference).join(' · '),
    bill.payBy ? format.date(bill.payBy) : '',
    String(daysLate(bill, to) || ''),
    format.amount(bill.total),
    format.amount(bill.open),
  ]);
  if (totals.count > items.length) {
    const rest = dec(totals.open).minus(sum(items, bill => bill.open));
    rows.push([
      '',
      words.moreBills(totals.count - items.length),
      '',
      '',
      '',
      format.amount(rest),
    ]);
  }
  return {
    columns: [
      {heading: report.subjects.date, kind: 'text'},
      {heading: words.unpaidBills, kind: 'main'},
      {heading: words.due, kind: 'text'},
      {heading: words.daysLate, kind: 'figure'},
      {heading: report.total, kind: 'figure'},
      {heading: words.toPay, kind: 'figure'},
    ],
    rows,
  };
}

function debtByAge(
  ages: ReportFigures,
  {words, report, format}: PrintoutWording,
): PrintedTable | undefined {
  const rows = AGE_FIGURES.flatMap(age => {
    const amount = ages[age] ?? ZERO;
    return isZero(amount) ? [] : [[report.figures[age], format.amount(amount)]];
  });
  if (rows.length === 0) return undefined;
  return {
    columns: [
      {heading: words.pastDue, kind: 'main'},
      {heading: report.figures.amount, kind: 'figure'},
    ],
    rows,
  };
}

/** A customer's, supplier's or account's statement as a full page. */
export function statementPrintout(
  statement: StatementFigures,
  wording: PrintoutWording,
): Printout {
  const {company, language, words, report, format} = wording;
  const {name, from, to, holder, totals, ages = {}} = statement;
  const {side} = reports[name];
  const balance = dec(totals.balance ?? ZERO);
  const owesUs = side === 'receivable' && balance.gt(ZERO);
  const inCredit = side === 'receivable' && balance.lt(ZERO);
  const [label = report.figures.balance] = present(
    owesUs && words.toPay,
    inCredit && words.inCredit,
  );
  return {
    language,
    title: words.statement,
    subtitle: `${format.date(from)} – ${format.date(to)}`,
    company: partyOf(company, wording),
    partner: {
      label: side ? report.partners[side] : report.subjects.account,
      ...partyOf(holder, wording),
    },
    facts: [],
    lead: unpaidBills(statement, wording),
    lines: movements(statement, wording),
    breakdown: owesUs ? debtByAge(ages, wording) : undefined,
    totals: [
      {
        label,
        value: format.money(inCredit ? balance.abs() : balance),
        strong: true,
      },
    ],
    notes: present(labelled(words.howToPay, owesUs && company.paymentDetails)),
    blanks: [],
    footer: '',
  };
}
