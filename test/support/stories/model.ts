// The books of a story, worked out from nothing but the documents that stand.
// It shares no code with the product: whole numbers of millionths, one pass.
import {CENT, divide, millionths, UNIT} from './arithmetic';
import {goodsOf} from './bills';
import {addedTo} from './cards';
import {debtOf} from './debts';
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

/** Which way each type's money goes. */
const INTO_THE_ACCOUNT = {
  sale: 1n,
  sale_return: -1n,
  purchase: -1n,
  purchase_return: 1n,
  general_expense: -1n,
  cash_expense: -1n,
  fund_transfer: -1n,
  receipt: 1n,
  payment: -1n,
};

function moveMoney(document, add) {
  const {type, partnerId, accountId, toAccountId, lines, total} = document;
  const way = INTO_THE_ACCOUNT[type];
  if (!way) return;
  const {side, owed} = debtOf(document);
  add(`${partnerId} ${side}`, owed);
  add('gold money', addedTo('gold', document));
  if (toAccountId) add(toAccountId, total);
  const {paid, payments = paid && [{accountId, amount: paid}]} = document;
  if (payments) {
    for (const part of payments.filter(one => one.accountId))
      add(part.accountId, way * millionths(part.amount));
  } else {
    for (const line of lines)
      add(line.accountId ?? accountId, way * (line.net + line.tax));
  }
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
  let cashShort = 0n;
  for (const document of documents.toSorted((a, b) =>
    a.date.localeCompare(b.date),
  )) {
    const {type, date, net, memberCardId, points} = document;
    const before = stockValue();
    const spoilt = moveGoods(document, shelfOf, carried);
    moveMoney(document, add);
    if (type === 'cash_count') {
      cashShort += figures[document.accountId] - net;
      figures[document.accountId] = net;
    }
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
    profitAndLoss(
      documents,
      toCents(profits.all),
      toCents(stockLosses),
      cashShort,
    ),
  );
  for (const [place, {qty, value}] of Object.entries(shelves)) {
    add(`${place} qty`, qty);
    add(`${place} value`, value);
  }
  return withoutZeros(figures);
}
