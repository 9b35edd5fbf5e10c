import {shiftDay, dayIn, type Day} from '@stockslip/core/dates/calendar';
import type {Company} from '@stockslip/core/company/company';
import {journalWords} from '@stockslip/core/journal/words';
import {
  dec,
  fixed,
  isZero,
  sum,
  ZERO,
  type Decimal,
} from '@stockslip/core/numbers/decimal';
import type {Spreadsheet} from '@stockslip/core/reports/sheet';
import type {Language} from '@stockslip/core/text/languages';
import {readInBatches} from '../db/batches';
import type {Db} from '../db/database';
import type {ReportScope} from '../reports/query';
import {readTotals} from '../reports/read';
import {readJournalAccounts} from './accounts';
import {journalLines, type JournalLine} from './lines';

/** Opening figures stand on the day of the first document, so that of successive journals only one has them. */
async function openingDayOf(db: Db, company: Company) {
  const {first} = await db
    .selectFrom('documents')
    .select(({fn}) => fn.min<Day | null>('date').as('first'))
    .where('companyId', '=', company.id)
    .executeTakeFirstOrThrow();
  return first ?? dayIn(company.timeZone, new Date(company.createdAt));
}

/**
 * Stock is valued to the millionth, and each entry is rounded to the cent.
 * These amounts bring the accounts which that touches to the reports' figures.
 */
async function roundingOf(
  db: Db,
  scope: ReportScope,
  hasOpenings: boolean,
  balances: Map<string, Decimal>,
) {
  async function stockAt(day: Day) {
    const {stockValue} = await readTotals(db, {
      ...scope,
      name: 'dashboard',
      from: day,
      to: day,
    });
    return dec(stockValue ?? ZERO);
  }
  const before = hasOpenings ? ZERO : await stockAt(shiftDay(scope.from, -1));
  const stock = (await stockAt(scope.to)).minus(before);
  const {cost = ZERO, stockLosses = ZERO} = await readTotals(db, scope);

  const differences = Object.entries({stock, cost, stockLosses}).map(
    ([account, reported]) => ({
      account,
      amount: dec(reported).minus(balances.get(account) ?? ZERO),
    }),
  );
  return [
    ...differences,
    {
      account: 'stockRounding',
      amount: sum(differences, line => line.amount).neg(),
    },
  ]
    .filter(({amount}) => !isZero(amount))
    .sort((a, b) => b.amount.cmp(a.amount));
}

/** `scope` is that of the profit and loss for the same dates. */
export async function journalSheet(
  db: Db,
  scope: ReportScope,
  company: Company,
  language: Language,
): Promise<Spreadsheet> {
  const {title, headings, entries} = journalWords[language];
  const accounts = await readJournalAccounts(db, company, language);
  const names = new Map(
    accounts.map(({key, name, usualName}) => [key, name ?? usualName]),
  );
  const openingDay = await openingDayOf(db, company);
  const hasOpenings = scope.from <= openingDay && openingDay <= scope.to;

  const cellsOf = ({
    date,
    number,
    account,
    partnerName,
    amount,
  }: JournalLine) => [
    date,
    number ?? entries.opening,
    names.get(account),
    partnerName,
    ...(amount.startsWith('-') ? [null, amount.slice(1)] : [amount, null]),
  ];

  async function* batches() {
    const balances = new Map<string, Decimal>();
    let date: Day | undefined;
    const query = journalLines(
      scope,
      hasOpenings ? openingDay : null,
      entries.cards,
    );
    for await (const lines of readInBatches(db, query)) {
      for (const {account, amount} of lines)
        balances.set(account, (balances.get(account) ?? ZERO).plus(amount));
      date = lines.at(-1)?.date;
      yield lines.map(cellsOf);
    }
    if (!date) return;
    const entry = {date, number: entries.rounding, partnerName: null};
    const rounding = await roundingOf(db, scope, hasOpenings, balances);
    yield rounding.map(({account, amount}) =>
      cellsOf({...entry, account, amount: fixed(amount, 'amount')}),
    );
  }

  return {
    name: title,
    columns: [
      {heading: headings.date, kind: 'date'},
      {heading: headings.number, kind: 'text'},
      {heading: headings.account, kind: 'text'},
      {heading: headings.partner, kind: 'text'},
      {heading: headings.debit, kind: 'amount'},
      {heading: headings.credit, kind: 'amount'},
    ],
    batches: batches(),
  };
}
