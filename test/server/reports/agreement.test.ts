import {shiftDay} from '@stockslip/core/dates/calendar';
import {dec, fixed, sum} from '@stockslip/core/numbers/decimal';
import {beforeAll, describe, expect, test} from 'vitest';
import {newCompany} from '../../support/company';
import {checkJournal, readJournal} from '../../support/journal';
import {wholeReport} from '../../support/reports';
import {serverForFile} from '../../support/serverForFile';
import {playStory} from '../../support/stories/cast';
import {FIRST_DAY, LAST_DAY} from '../../support/stories/days';
import {storyOf} from '../../support/stories/story';

const server = serverForFile();
const MIDDLE = shiftDay(FIRST_DAY, 6);
const total = (rows, figure) =>
  fixed(
    sum<object>(rows, row => row[figure]),
    'amount',
  );

describe.each([61, 63])('the reports of story %i', seed => {
  let owner, ids;
  beforeAll(async () => {
    ({owner} = await newCompany(server));
    ({ids} = await playStory(owner, storyOf(seed, 130)));
  });
  const report = (name, query = {}) =>
    wholeReport(owner, name, {from: FIRST_DAY, to: LAST_DAY, ...query});
  const totals = async (name, query?) => (await report(name, query)).totals;

  test('show the same sales, profit, collections and expenses', async () => {
    const dashboard = await totals('dashboard');
    const detail = await report('sales-detail');
    const ledger = await totals('receivables-ledger');
    const {sales, receipts, waived, expenses} = dashboard;
    const taxed = (await report('tax-detail')).rows.filter(({type}) =>
      type.startsWith('sale'),
    );
    const billed = fixed(dec(sales).plus(total(taxed, 'salesTax')), 'amount');

    expect(Number(sales)).not.toBe(0);
    expect(detail.totals).toMatchObject({
      amount: sales,
      profit: dashboard.grossProfit,
    });
    expect(total(detail.rows, 'amount')).toBe(sales);
    expect(await totals('product-ranking')).toEqual(detail.totals);
    expect(await totals('top-sales')).toEqual({
      amount: sales,
      qty: detail.totals.qty,
    });
    expect(await totals('own-sales')).toEqual({amount: sales});
    expect(total(taxed, 'salesNet')).toBe(sales);
    expect(await totals('tax-detail')).toEqual(await totals('tax'));
    expect(await totals('daily-income')).toMatchObject({
      sales,
      ...(await totals('income-detail')),
    });
    expect(await totals('daily-receivables')).toMatchObject({added: billed});
    expect(await totals('sales-collections')).toEqual({
      sales: billed,
      collected: receipts,
      waived,
    });
    expect(ledger).toMatchObject({
      receipts,
      waived,
      sales: fixed(dec(billed).plus(ledger.returns), 'amount'),
    });
    expect(await totals('daily-expenses')).toEqual({amount: expenses});
    expect(await totals('expense-detail')).toEqual({amount: expenses});
  });

  test.each([
    ['daily-funds', 'accountId', 'in', 'out'],
    ['daily-receivables', 'partnerId', 'added', 'settled'],
    ['daily-payables', 'partnerId', 'added', 'settled'],
  ])(
    '%s: one day’s closing is the next day’s opening',
    async (name, subject, up, down) => {
      const {rows} = await report(name, {order: 'asc'});
      const closings = new Map();
      for (const row of rows) {
        expect(row.opening).toBe(closings.get(row[subject]) ?? row.opening);
        expect(
          fixed(dec(row.opening).plus(row[up]).minus(row[down]), 'amount'),
        ).toBe(row.closing);
        closings.set(row[subject], row.closing);
      }
      expect(rows.length).toBeGreaterThan(closings.size);
      expect((await totals(name, {from: shiftDay(MIDDLE, 1)})).opening).toBe(
        (await totals(name, {to: MIDDLE})).closing,
      );
    },
  );

  test('have the journal’s balances', async () => {
    for (const to of [MIDDLE, LAST_DAY]) await checkJournal(owner, to);
  });

  test('have the same balances when the journal is taken in two parts', async () => {
    const roundedApart = [
      'Cost of sales',
      'Stock losses',
      'Rounding differences',
    ];
    async function balances(...periods) {
      const sums = {};
      for (const dates of periods) {
        for (const {Account, Debit, Credit} of await readJournal(
          owner,
          dates,
        )) {
          const key = roundedApart.includes(Account) ? 'costs' : Account;
          sums[key] = dec(sums[key] ?? '0')
            .plus(Debit || `-${Credit}`)
            .toFixed(2);
        }
      }
      return sums;
    }
    expect(await balances({to: MIDDLE}, {from: shiftDay(MIDDLE, 1)})).toEqual(
      await balances({}),
    );
  });

  test('close at the partners’ and the accounts’ balances', async () => {
    const partners = (await owner.listPartners()).items;
    const accounts = (await owner.listAccounts()).items;
    const [receivable, payable] = [
      total(partners, 'receivable'),
      total(partners, 'payable'),
    ];

    expect(await totals('partner-balances')).toMatchObject({
      receivable,
      payable,
    });
    expect((await totals('receivable-ages')).balance).toBe(receivable);
    expect((await totals('daily-payables')).closing).toBe(payable);
    expect((await totals('daily-funds')).closing).toBe(
      total(accounts, 'balance'),
    );
    for (const {id: partnerId, ...partner} of partners) {
      expect((await totals('receivables-ledger', {partnerId})).closing).toBe(
        partner.receivable,
      );
      expect((await totals('supplier-statement', {partnerId})).balance).toBe(
        partner.payable,
      );
    }
    // Balances are worked back from today's, so reaching the openings proves every entry between.
    expect(
      (await totals('customer-statement', {partnerId: ids.hotel})).opening,
    ).toBe('120.50');
    expect(
      (await totals('account-statement', {accountId: ids.till})).opening,
    ).toBe('200.00');
  });

  test('account for the stock: what was bought, less the cost of sales and write-offs, plus count differences', async () => {
    const {stockValue, countDifference} = await totals('dashboard', {
      to: MIDDLE,
    });
    const bought = (await totals('top-purchases', {to: MIDDLE})).amount;
    const {cost} = await totals('product-ranking', {to: MIDDLE});

    expect((await totals('capital-occupancy', {to: MIDDLE})).value).toBe(
      stockValue,
    );
    expect((await totals('stock-value', {to: MIDDLE})).value).toBe(stockValue);
    const unexplained = dec(bought)
      .minus(cost)
      .minus((await totals('write-offs', {to: MIDDLE})).value)
      .plus(countDifference)
      .minus(stockValue);
    expect(['0', '0.01']).toContain(unexplained.abs().toFixed());
  });
});
