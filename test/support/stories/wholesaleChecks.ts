import assert from 'node:assert/strict';
import {everyPage, wholeReport} from '../reports';
import {millionths, sumOf} from './arithmetic';
import {checkedBatches} from './batchWatch';
import {debtOf, debtsOn} from './debts';
import {withoutZeros} from './model';
import {DATED} from './records';

/** On every day on which a partner's debts moved, and on the last, their bills must be the model's. */
async function checkBills({owner, ids}, standing) {
  const debts = standing.filter(one => one.partnerId && debtOf(one).side);
  const days = [...new Set(debts.map(({date}) => date))].sort();
  for (const day of days) {
    const {rows} = await wholeReport(owner, 'partner-balances', {to: day});
    const moved = debts.filter(one => one.date === day || day === days.at(-1));
    const sides = new Set(
      moved.map(one => `${one.partnerId} ${debtOf(one).side}`),
    );
    for (const whose of sides) {
      const [partnerId, side] = whose.split(' ');
      const {balance, open, credit, overdue} = debtsOn(
        day,
        partnerId,
        side,
        standing,
      );
      const bills = await everyPage(owner, 'listOpenBills', {
        params: {id: ids[partnerId]},
        query: {side, to: day},
      });
      const row = rows.find(one => one.partnerId === ids[partnerId]);
      const stored = bills.map(bill => ({
        id: bill.documentId,
        payBy: bill.payBy,
        open: millionths(bill.open),
      }));
      const when = `${whose} on ${day}`;
      assert.deepEqual(
        {when, open: stored, balance: millionths(row?.[side])},
        {when, open, balance},
      );
      assert.equal(sumOf(stored, 'open') - credit, balance);
      if (side === 'receivable')
        assert.equal(millionths(row?.overdue), overdue, `overdue of ${when}`);
    }
  }
}

async function checkOrders({owner, ids}, book) {
  const keyOf = id => Object.keys(ids).find(key => ids[key] === id);
  const figures = {};
  for (const {id, status, lines} of await everyPage(owner, 'listOrders')) {
    figures[id] = status;
    for (const {productId, leftUnits} of lines) {
      const key = `${keyOf(productId)} left on ${id}`;
      figures[key] = (figures[key] ?? 0n) + millionths(leftUnits);
    }
  }
  for (const level of await everyPage(owner, 'listStock')) {
    const place = `${keyOf(level.productId)} ${keyOf(level.warehouseId)}`;
    for (const promise of ['reserved', 'incoming'])
      figures[`${place} ${promise}`] = millionths(level[promise]);
  }
  assert.deepEqual(withoutZeros(figures), withoutZeros(book.figures()));
}

/** Fails unless a wholesaler's open bills, orders and batches are as the judge's books leave them. */
export async function checkWholesale(company, judge) {
  await checkBills(company, judge.standingBills());
  await checkOrders(company, judge.orders);
  for (const productId of DATED)
    await checkedBatches(company, judge, productId);
}
