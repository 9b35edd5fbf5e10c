// The books of a story, worked out from nothing but the documents that stand.
// It shares no code with the product: whole numbers of millionths, one pass.
import {CENT, divide, millionths, sumOf, UNIT} from './arithmetic';
import {goodsOf} from './bills';
import {cast, unitsOf} from './records';
import {addTaxReport, profitAndLoss} from './modelReports';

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

/** `carried` has, for each bill and product, what its returns take with them: a sale's cost, or a purchase's freight. Gives the cost of what came back damaged. */
function moveGoods(document, shelfOf, carried) {
  const counted = {};
  let spoilt = 0n;
  for (const line of goodsOf(document)) {
    const {productId} = line;
    const qty = unitsOf(line);
    const shelf = shelfOf(productId, document.warehouseId);
    const source = (carried[
      `${document.sourceId ?? document.id} ${productId}`
    ] ??= {qty: 0n, value: 0n});
    const carry = value => {
      source.qty += qty;
      source.value += value;
      return value;
    };
    const linked = document.sourceId ? worth(qty, source) : 0n;
    if (line.damaged) {
      spoilt += document.sourceId ? linked : worth(qty, shelf.average);
      continue;
    }
    ({
      purchase: () => shelf.receive(qty, line.net + carry(line.freight)),
      purchase_return: () => shelf.sendBack(qty, line.net + linked),
      sale: () => carry(-shelf.move(-qty)),
      sale_return: () =>
        document.sourceId ? shelf.receive(qty, linked) : shelf.move(qty),
      transfer: () =>
        shelfOf(productId, document.toWarehouseId).receive(
          qty,
          -shelf.move(-qty),
        ),
      write_off: () => shelf.move(-qty),
      count: () => (counted[productId] = (counted[productId] ?? 0n) + qty),
    })[document.type]();
  }
  for (const [productId, qty] of Object.entries(counted)) {
    const shelf = shelfOf(productId, document.warehouseId);
    shelf.move(qty - shelf.qty);
  }
  return spoilt;
}

function moveMoney(document, add) {
  const {type, partnerId, accountId, toAccountId, refund} = document;
  const {lines, total, waived} = document;
  const paid = millionths(document.paid);
  const trade = (side, owed, cash) => {
    add(`${partnerId} ${side}`, owed * (total - paid - waived));
    add(accountId, cash * paid);
  };
  const settle = (side, refundSide, cash) => {
    const settled =
      sumOf(
        lines.filter(line => !line.categoryId),
        'net',
      ) + waived;
    add(
      `${partnerId} ${refund ? refundSide : side}`,
      refund ? settled : -settled,
    );
    for (const line of lines)
      add(line.accountId ?? accountId, cash * (line.net + line.tax));
  };
  ({
    sale: () => trade('receivable', 1n, 1n),
    sale_return: () => trade('receivable', -1n, -1n),
    purchase: () => trade('payable', 1n, -1n),
    purchase_return: () => trade('payable', -1n, 1n),
    general_expense: () => trade('payable', 1n, -1n),
    receipt: () => settle('receivable', 'payable', 1n),
    payment: () => settle('payable', 'receivable', -1n),
    cash_expense: () => add(accountId, -total),
    fund_transfer: () => [add(accountId, -total), add(toAccountId, total)],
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

const toCents = figure => divide(figure, CENT) * CENT;

/**
 * The balances, each day's gross profit, the tax report and the profit and loss,
 * from the standing bills as they happened. Figures of 0 are left out.
 */
export function modelBooks(documents) {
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
  const carried = {};
  const shelfOf = (product, warehouse) =>
    (shelves[`${product} ${warehouse}`] ??= new Shelf(
      cast.products[product].costPrice,
    ));
  const stockValue = () =>
    Object.values(shelves).reduce((sum, {value}) => sum + value, 0n);
  // What was billed plus what the stock gained, which takes in costs and cost corrections alike.
  const profits = {all: 0n};
  let stockLosses = 0n;
  for (const document of documents.toSorted((a, b) =>
    a.date.localeCompare(b.date),
  )) {
    const {type, date, net, memberCardId, points} = document;
    const before = stockValue();
    const spoilt = moveGoods(document, shelfOf, carried);
    moveMoney(document, add);
    stockLosses += spoilt;
    if (type === 'count' || type === 'write_off')
      stockLosses += before - stockValue();
    if (!(type in TAKINGS)) continue;
    add(`${memberCardId} points`, TAKINGS[type] * points);
    const profit = TAKINGS[type] * net + stockValue() - before + spoilt;
    for (const span of [date, 'all'])
      profits[span] = (profits[span] ?? 0n) + profit;
  }
  for (const [span, profit] of Object.entries(profits))
    add(`${span} profit`, toCents(profit));
  addTaxReport(documents, add);
  Object.assign(
    figures,
    profitAndLoss(documents, toCents(profits.all), toCents(stockLosses)),
  );
  for (const [place, {qty, value}] of Object.entries(shelves)) {
    add(`${place} qty`, qty);
    add(`${place} value`, value);
  }
  return withoutZeros(figures);
}
