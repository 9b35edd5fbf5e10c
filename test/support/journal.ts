import assert from 'node:assert/strict';
import Papa from 'papaparse';
import type {ApiClient} from '../../dev/apiClient';

const cents = (amount: string) => BigInt(amount.replace('.', ''));
const size = (amount: bigint) => (amount < 0n ? -amount : amount);

/** The journal's lines, from its CSV file in English. */
export async function readJournal(client: ApiClient, dates = {}) {
  const file = await client.exportJournal({query: {...dates, format: 'csv'}});
  return Papa.parse<Record<string, string>>(Buffer.from(file).toString(), {
    header: true,
    skipEmptyLines: true,
  }).data;
}

/**
 * Fails unless every entry of a company's journal up to a day balances, and its
 * balances are the reports' receivables, payables, cash, stock, tax and profit.
 */
export async function checkJournal(owner: ApiClient, to = '2999-12-31') {
  const dates = {from: '1900-01-01', to};
  const {items: accounts} = await owner.listJournalAccounts();
  const lines = (await readJournal(owner, dates)).map(line => ({
    entry: line.Number,
    ...accounts.find(
      ({name, usualName}) => (name ?? usualName) === line.Account,
    ),
    amount: cents(line.Debit) - cents(line.Credit),
  }));
  const balance = (...wanted: string[]) =>
    lines
      .filter(({key, kind}) => wanted.includes(key) || wanted.includes(kind))
      .reduce((sum, {amount}) => sum + amount, 0n);

  const entries = new Map<string, bigint>();
  for (const {entry, amount} of lines)
    entries.set(entry, (entries.get(entry) ?? 0n) + amount);
  assert.deepEqual(
    [...entries].filter(([, sum]) => sum !== 0n),
    [],
    'expected every journal entry to balance',
  );

  // The last entry could hide any mistake, so it may hold no more than rounding explains.
  const unexplained = lines.filter(
    ({entry, key, amount}) =>
      entry === 'Rounding' &&
      size(amount) > (key === 'stockRounding' ? 2 : 1 + entries.size / 2),
  );
  assert.deepEqual(unexplained, [], 'expected only cents of rounding');

  const totals = async (name: string) =>
    (await owner.getReport({params: {name}, query: {...dates, limit: 1}}))
      .totals;
  const debts = await totals('partner-balances');
  const cards = await owner.listMemberCards({query: {totals: true}});
  const profit = await totals('profit-and-loss');
  assert.deepEqual(
    {
      receivables: balance('receivables'),
      payables: -balance('payables'),
      cash: balance('money'),
      cards: -balance('cardBalances'),
      stock: balance('stock'),
      tax: -balance('salesTax', 'purchasesTax'),
      sales: -balance('sales'),
      grossProfit: -balance('sales', 'cost'),
      netProfit: -balance(
        'sales',
        'cost',
        'income',
        'expense',
        'stockLosses',
        'roundedOff',
        'cashShort',
      ),
    },
    {
      receivables: cents(debts.receivable),
      payables: cents(debts.payable),
      cash: cents((await totals('daily-funds')).closing),
      cards: cents(cards.totals.balance),
      stock: cents((await totals('capital-occupancy')).value),
      tax: cents((await totals('tax')).due),
      sales: cents((await totals('daily-income')).sales),
      grossProfit: cents((await totals('dashboard')).grossProfit),
      netProfit: cents(profit.netProfit),
    },
    'expected the journal’s balances to be the reports’',
  );
}
