import {dayToDate, type Day} from '@stockslip/core/dates/calendar';
import {lineAmount} from '@stockslip/core/documents/amounts';
import type {PostedDocument} from '@stockslip/core/documents/document';
import {dec, fixed, min, ONE, sum, ZERO} from '@stockslip/core/numbers/decimal';
import {basePack, packPrice} from '@stockslip/core/records/packs';
import type {Dice} from './dice';
import {maxStockOf, minStockOf} from './riverside';
import type {Shop} from './shop';

export interface TradingDay {
  shop: Shop;
  dice: Dice;
  date: Day;
  /** Days since the shop opened, which sets the rhythm of its chores. */
  age: number;
}

type Stocked = Shop['goods'][number];

/** From Sunday to Saturday. */
const SALES_BY_WEEKDAY = [3, 9, 6, 7, 7, 10, 4];

/** A line for about `wanted` units: whole packs where it comes to one or more. */
function lineOf({product}: Stocked, wanted: number) {
  const pack =
    product.packs.find(({factor}) => Number(factor) <= wanted) ??
    basePack(product);
  const qty = String(Math.floor(wanted / Number(pack.factor)));
  return {pack, line: {productId: product.id, unit: pack.unit, qty}};
}

/** Sends one of a document's first line back. */
function returnOne(
  {shop, date}: TradingDay,
  source: PostedDocument,
  note: string,
) {
  return shop.post({
    type: source.type === 'sale' ? 'sale_return' : 'purchase_return',
    date,
    note,
    sourceId: source.id,
    partnerId: source.partnerId,
    warehouseId: source.warehouseId,
    lines: source.lines
      .slice(0, 1)
      .map(({productId, unit, price, discount}) => ({
        productId,
        unit,
        price,
        discount,
        qty: '1',
      })),
  });
}

async function restock(day: TradingDay) {
  const {shop, dice, date, age} = day;
  const wanted = (good: Stocked) => {
    const held = shop.held(shop.store, good.product.id);
    if (good.once) return age === 0 && held === 0 ? good.once.buy : 0;
    return held < minStockOf(good) + good.order * 2
      ? maxStockOf(good) - held
      : 0;
  };
  let damaged = age % 9 === 0;
  for (const supplier of shop.suppliers) {
    const lines = shop.goods
      .filter(good => good.supplier === supplier.name && wanted(good) > 0)
      .map(good => {
        const {pack, line} = lineOf(good, wanted(good));
        const price = dec(packPrice(good.product, pack, 'costPrice')).times(
          String(dice.between(96, 100) / 100),
        );
        return {...line, price: fixed(price, 'amount')};
      });
    if (lines.length === 0) continue;
    const purchase = await shop.post({
      type: 'purchase',
      date,
      partnerId: supplier.id,
      warehouseId: shop.store,
      lines,
    });
    if (damaged) await returnOne(day, purchase, 'Damaged in transit');
    damaged = false;
  }
}

async function loadVan({shop, date}: TradingDay) {
  const lines = shop.goods
    .filter(
      ({demand, once, order, product}) =>
        demand >= 5 &&
        !once &&
        shop.held(shop.van, product.id) < order &&
        shop.held(shop.store, product.id) >= order * 3,
    )
    .map(good => lineOf(good, good.order * 2).line);
  if (lines.length > 0)
    await shop.post({
      type: 'transfer',
      date,
      warehouseId: shop.store,
      toWarehouseId: shop.van,
      lines,
    });
}

async function sell({shop, dice, date}: TradingDay) {
  const [customer] = dice.draw(
    shop.customers,
    dice.chance(0.75) ? 1 : 0,
    ({demand}) => demand,
  );
  const [card] = dice.draw(shop.cards, !customer && dice.chance(0.5) ? 1 : 0);
  const warehouseId = customer && dice.chance(0.15) ? shop.van : shop.store;
  const spare = ({product, once}: Stocked) =>
    Math.floor(shop.held(warehouseId, product.id)) - (once?.keep ?? 0);

  const lines = dice
    .draw(
      shop.goods.filter(good => spare(good) > 0),
      customer ? dice.between(3, 9) : dice.between(1, 3),
      ({demand}) => demand,
    )
    .map(good => {
      const most = customer ? good.order : Math.ceil(good.order / 4);
      const {pack, line} = lineOf(
        good,
        Math.min(spare(good), dice.between(Math.ceil(most / 3), most)),
      );
      return {
        ...line,
        price: packPrice(good.product, pack, 'retailPrice'),
        discount: card?.discount ?? (dice.chance(0.08) ? '0.1' : '0'),
      };
    });
  if (lines.length === 0) return undefined;

  const total = sum(lines, lineAmount);
  const waived = dice.chance(0.3) ? total.mod(ONE) : ZERO;
  return shop.post({
    type: 'sale',
    date,
    partnerId: customer?.id,
    memberCardId: card?.id,
    warehouseId,
    lines,
    byOwner: dice.chance(0.3),
    ...(!customer?.creditDays && {
      accountId: shop.cash,
      paid: fixed(total.minus(waived), 'amount'),
      waived: fixed(waived, 'amount'),
    }),
  });
}

/** Every so many days each partner takes a turn, and about a third of the debt is settled in a round sum. */
async function settle(
  {shop, date, age}: TradingDay,
  type: 'receipt' | 'payment',
  partners: {id: string}[],
  every: number,
) {
  for (const [turn, {id}] of partners.entries()) {
    const debt = dec(await shop.debtOf(id));
    if ((age + turn) % every !== 0 || debt.lte(ZERO)) continue;
    const roundSum = debt.div('3').round(-2).plus('100');
    const amount = fixed(min(debt, roundSum), 'amount');
    await shop.post({
      type,
      date,
      partnerId: id,
      accountId: shop.bank,
      lines: [{amount}],
    });
  }
}

async function payRunningCosts({shop, dice, date, age}: TradingDay) {
  const lines = (category: string, amount: string) => [
    {categoryId: shop.category(category), amount},
  ];
  const about = (amount: number) =>
    (dice.between(amount * 70, amount * 130) / 100).toFixed(2);
  const byBank = (category: string, paid: string) =>
    shop.post({
      type: 'general_expense',
      date,
      accountId: shop.bank,
      paid,
      lines: lines(category, paid),
    });
  const inCash = {date, accountId: shop.cash};

  if (age % 3 === 0 && age > 0)
    await shop.post({
      ...inCash,
      type: 'cash_expense',
      note: 'Fuel for the van',
      lines: lines('Transport', about(60)),
    });
  if (age % 7 === 5) await byBank('Wages', '1650');
  if (age % 30 === 2) await byBank('Rent', '1800');
  if (age % 30 === 17) await byBank('Utilities', about(310));
  if (age % 20 === 15)
    await shop.post({
      ...inCash,
      type: 'receipt',
      note: 'Empty pallets sold',
      lines: lines('Other income', about(45)),
    });
  if (age % 7 === 6)
    await shop.post({
      ...inCash,
      type: 'fund_transfer',
      toAccountId: shop.bank,
      note: 'Takings banked',
      lines: [{amount: String(dice.between(8, 12) * 100)}],
    });
}

function countShelves({shop, dice, date}: TradingDay) {
  return shop.post({
    type: 'count',
    date,
    warehouseId: shop.store,
    lines: dice.draw(shop.goods, 8).map(({product, once}) => {
      const held = shop.held(shop.store, product.id);
      const lost = !once && dice.chance(0.3) ? 1 : 0;
      return {
        productId: product.id,
        countedQty: Math.max(0, held - lost).toFixed(3),
      };
    }),
  });
}

export async function trade(day: TradingDay) {
  const {shop, dice, date, age} = day;
  await restock(day);
  if (age % 4 === 0) await loadVan(day);

  const sales =
    (SALES_BY_WEEKDAY[dayToDate(date).getDay()] ?? 0) + dice.between(0, 3);
  let mistaken = age % 6 === 4;
  for (let made = 0; made < sales; made++) {
    const sale = await sell(day);
    if (mistaken && sale && !sale.accountId) {
      await returnOne(day, sale, 'Ordered by mistake');
      mistaken = false;
    }
  }

  await settle(
    day,
    'receipt',
    shop.customers.filter(({late}) => !late),
    3,
  );
  await settle(day, 'payment', shop.suppliers, 6);
  await payRunningCosts(day);
  if (age % 14 === 13) await countShelves(day);
}
