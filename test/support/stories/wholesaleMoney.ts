// How a wholesaler's stories pay and collect. Most choices suit the books as the judge has them, and a few do not.
import {
  CENT,
  divide,
  least,
  millionths,
  sumOf,
  UNIT,
  written,
} from './arithmetic';
import {heldOn} from './cards';
import {debtOf, isBill, leftOn} from './debts';
import {CASH_STEP} from './records';

const STEP = millionths(CASH_STEP);

/** Whole cents, above zero unless the amount is not. */
const partOf = (choose, amount) =>
  least(amount, (amount / CENT / choose.one(2n, 3n, 7n) + 1n) * CENT);

/** The parts of a payment that come before the cash. */
function otherWays(choose, post, paid, judge) {
  const ways = [];
  const {type, sourceId} = post;
  const {memberCardId} = judge.bills.get(sourceId) ?? post;
  if (memberCardId && choose.below(3)) {
    const held = heldOn(memberCardId, judge.standingBills());
    const most = type === 'sale' ? held + choose.one(0n, 0n, CENT) : paid;
    const amount = least(choose.one(paid, partOf(choose, paid)), most);
    ways.push({memberCardId, amount});
  }
  if (choose.below(2)) {
    const amount = partOf(choose, paid - sumOf(ways, 'amount'));
    ways.push({accountId: 'bank', amount});
  }
  return ways.filter(way => way.amount > 0n);
}

/** Splits what a post pays, rounds the cash that finishes it, and hands over a note. */
export function atCheckout(choose, post, judge) {
  const {paid: stated, accountId, ...rest} = post;
  const paid = millionths(stated);
  if (paid <= 0n || choose.below(5) === 0) return post;

  const ways = otherWays(choose, post, paid, judge);
  let cash = paid - sumOf(ways, 'amount');
  const mayRound = !post.sourceId && post.type !== 'general_expense';
  if (mayRound && debtOf(judge.figuresOf(post)).owed === 0n) {
    const rounding = cash - divide(cash, STEP) * STEP;
    if (rounding !== 0n && rounding !== cash) {
      cash -= rounding;
      rest.rounding = written(rounding);
      rest.waived = written(millionths(post.waived) + rounding);
    }
  }
  if (post.type === 'sale' && cash > 0n && choose.below(2))
    rest.tendered = written((cash / UNIT + choose.one(1n, 20n)) * UNIT);
  if (ways.length === 0)
    return {...rest, accountId: 'till', paid: written(cash)};
  const payments = [...ways, {accountId: 'till', amount: cash}]
    .filter(way => way.amount > 0n)
    .map(way => ({...way, amount: written(way.amount)}));
  return {...rest, payments};
}

/** A receipt or payment for some of one partner's bills, voided ones among them. */
function forBills(choose, judge) {
  const standing = judge.standingBills();
  const owing = [...judge.bills.values()]
    .filter(one => isBill(one) && debtOf(one).owed > 0n)
    .slice(-12);
  if (owing.length === 0) return undefined;
  const first = choose.one(...owing);
  const {side} = debtOf(first);
  const like = owing.filter(
    one => one.partnerId === first.partnerId && debtOf(one).side === side,
  );
  const shares = [...new Set([first, choose.one(...like)])].map(bill => {
    const left = leftOn(bill, standing) || CENT;
    const part = partOf(choose, left);
    return [bill.id, choose.one(left, left, part, part, part, left + CENT)];
  });
  const named = sumOf(shares.map(([, amount]) => amount));
  return {
    type: side === 'receivable' ? 'receipt' : 'payment',
    partnerId: first.partnerId,
    accountId: choose.one('till', 'bank'),
    settles: shares.map(([documentId, amount]) => ({
      documentId,
      amount: written(amount),
    })),
    lines: [{amount: written(named + choose.one(0n, 0n, 7n * UNIT))}],
  };
}

const onCard = (type, most) => choose => ({
  type,
  accountId: 'till',
  lines: [{amount: choose.decimal(most, 2), memberCardId: 'gold'}],
});

export const cashCount = choose => ({
  type: 'cash_count',
  accountId: choose.one('till', 'till', 'bank'),
  lines: [{amount: choose.below(8) ? choose.decimal(400, 2) : '0'}],
});

/** The documents that only a wholesaler's story has. One may find nothing to work on. */
export const MONEY_BODIES = [
  ...Array(4).fill(forBills),
  ...Array(2)
    .fill([onCard('receipt', 60), cashCount])
    .flat(),
  onCard('payment', 20),
];

/** What a count of the till takes to the bank, if it closes the day. */
export function bankedAfter(choose, {type, accountId, replacesId, lines}) {
  if (type !== 'cash_count' || accountId !== 'till' || replacesId) return;
  const amount = partOf(choose, millionths(lines[0].amount));
  return amount > 0n && choose.below(3) ? written(amount) : undefined;
}
