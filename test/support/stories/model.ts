// The books of a story, worked out from nothing but the documents that stand.
// It shares no code with the product: whole numbers of millionths, one pass.
import {amountOf, CENT, divide, millionths, total, UNIT} from './arithmetic';
import {cast, unitsOf} from './records';
import {withShares} from './shares';

const worth = (qty, rate) => divide(rate.value * qty, rate.qty);

class Shelf {
  qty = 0n;
  value = 0n;
  arrivals = [];

  constructor(costPrice) {
    this.average = {qty: UNIT, value: millionths(costPrice)};
  }

  /** Moves a quantity, leaving the shelf worth `left`, or else at its average. Gives the change in value. */
  move(
    qty,
    left = this.value + worth(qty, this.average),
    arriving = left - this.value,
  ) {
    const change = left - this.value;
    this.qty += qty;
    this.value = left;
    if (this.qty !== 0n) this.average = {qty: this.qty, value: this.value};
    if (this.qty <= 0n) this.arrivals = [];
    else if (qty > 0n) this.arrivals.push({qty, value: arriving});
    return change;
  }

  receive(qty, value) {
    const after = this.qty + qty;
    const left =
      this.qty >= 0n
        ? this.value + value
        : worth(after, after > 0n ? {qty, value} : this.average);
    this.move(qty, left, value);
  }

  sendBack(qty, value) {
    const after = this.qty - qty;
    if (after <= 0n) return this.move(-qty);
    const bounds = this.arrivals.map(rate => worth(after, rate));
    const low = bounds.reduce((a, b) => (a < b ? a : b));
    const high = bounds.reduce((a, b) => (a > b ? a : b));
    const left = this.value - value;
    return this.move(-qty, left < low ? low : left > high ? high : left);
  }
}

function moveGoods(document, shelfOf, sales) {
  const counted = {};
  for (const line of document.lines.filter(line => line.productId)) {
    const {productId} = line;
    const qty = unitsOf(line);
    const shelf = shelfOf(productId, document.warehouseId);
    const sale = (sales[`${document.sourceId ?? document.id} ${productId}`] ??=
      {qty: 0n, value: 0n});
    ({
      purchase: () => shelf.receive(qty, amountOf(line)),
      purchase_return: () => shelf.sendBack(qty, amountOf(line)),
      sale: () =>
        Object.assign(sale, {
          qty: sale.qty + qty,
          value: sale.value - shelf.move(-qty),
        }),
      sale_return: () =>
        document.sourceId
          ? shelf.receive(qty, worth(qty, sale))
          : shelf.move(qty),
      transfer: () =>
        shelfOf(productId, document.toWarehouseId).receive(
          qty,
          -shelf.move(-qty),
        ),
      count: () => (counted[productId] = (counted[productId] ?? 0n) + qty),
    })[document.type]();
  }
  for (const [productId, qty] of Object.entries(counted)) {
    const shelf = shelfOf(productId, document.warehouseId);
    shelf.move(qty - shelf.qty);
  }
}

function moveMoney(
  {type, partnerId, accountId, toAccountId, refund, lines, ...given},
  add,
) {
  const [paid, waived, all] = [
    millionths(given.paid),
    millionths(given.waived),
    total(lines),
  ];
  const trade = (side, owed, cash) => {
    add(`${partnerId} ${side}`, owed * (all - paid - waived));
    add(accountId, cash * paid);
  };
  const settle = (side, refundSide, cash) => {
    const settled = total(lines.filter(line => !line.categoryId)) + waived;
    add(
      `${partnerId} ${refund ? refundSide : side}`,
      refund ? settled : -settled,
    );
    for (const line of lines)
      add(line.accountId ?? accountId, cash * amountOf(line));
  };
  ({
    sale: () => trade('receivable', 1n, 1n),
    sale_return: () => trade('receivable', -1n, -1n),
    purchase: () => trade('payable', 1n, -1n),
    purchase_return: () => trade('payable', -1n, 1n),
    general_expense: () => trade('payable', 1n, -1n),
    receipt: () => settle('receivable', 'payable', 1n),
    payment: () => settle('payable', 'receivable', -1n),
    cash_expense: () => add(accountId, -all),
    fund_transfer: () => [add(accountId, -all), add(toAccountId, all)],
  })[type]?.();
}

/** Which way each type's bill goes. A count's difference is no part of gross profit. */
const TAKINGS = {
  sale: 1n,
  sale_return: -1n,
  purchase: -1n,
  purchase_return: 1n,
  transfer: 0n,
};

export const withoutZeros = figures =>
  Object.fromEntries(
    Object.entries(figures).filter(([, figure]) => figure !== 0n),
  );

/** Every balance, and every day's gross profit, that is not 0, for standing documents as they happened. */
export function modelBooks(standing) {
  const figures = {};
  const add = (key, amount) => (figures[key] = (figures[key] ?? 0n) + amount);
  for (const [key, {openingBalance}] of Object.entries(cast.accounts))
    add(key, millionths(openingBalance));
  for (const [key, {openingReceivable, openingPayable}] of Object.entries(
    cast.partners,
  )) {
    add(`${key} receivable`, millionths(openingReceivable));
    add(`${key} payable`, millionths(openingPayable));
  }

  const shelves = {};
  const sales = {};
  const shelfOf = (product, warehouse) =>
    (shelves[`${product} ${warehouse}`] ??= new Shelf(
      cast.products[product].costPrice,
    ));
  const stockValue = () =>
    Object.values(shelves).reduce((sum, {value}) => sum + value, 0n);
  // What was billed plus what the stock gained, which takes in costs and cost corrections alike.
  const profits = {};
  for (const document of withShares(standing).toSorted((a, b) =>
    a.date.localeCompare(b.date),
  )) {
    const {type, date, lines, memberCardId, points} = document;
    const before = stockValue();
    moveGoods(document, shelfOf, sales);
    moveMoney(document, add);
    if (!(type in TAKINGS)) continue;
    add(`${memberCardId} points`, TAKINGS[type] * points);
    const profit = TAKINGS[type] * total(lines) + stockValue() - before;
    for (const span of [date, 'all'])
      profits[span] = (profits[span] ?? 0n) + profit;
  }
  for (const [span, profit] of Object.entries(profits))
    add(`${span} profit`, divide(profit, CENT) * CENT);
  for (const [place, {qty, value}] of Object.entries(shelves)) {
    add(`${place} qty`, qty);
    add(`${place} value`, value);
  }
  return withoutZeros(figures);
}
