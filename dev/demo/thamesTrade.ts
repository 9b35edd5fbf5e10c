import type {DocumentRequest} from '@stockslip/core/documents/input';
import {dec, sum, ZERO} from '@stockslip/core/numbers/decimal';
import type {Product} from '@stockslip/core/records/schemas';
import {randomUUID} from 'node:crypto';
import type {ApiClient} from '../apiClient';
import {named, readCatalogue} from './catalogue';
import type {DemoDay} from './days';
import {tradeChilledAtThames} from './thamesBatches';
import {paymentBy} from './thamesBills';
import {closeThamesTill} from './thamesClosing';
import {buyByCard} from './thamesCards';
import {loseAtThames} from './thamesLosses';
import {squeezeThames} from './thamesMargins';
import {takeThamesOrders} from './thamesOrders';
import {orderOf} from './thamesRegulars';
import {driveThamesVan} from './thamesVan';

const FULL_SHELF = 120;

/** A day of trade with VAT: counter prices include it, and trade prices and purchases have it added. */
export async function tradeAtThames(
  api: ApiClient,
  {date, age, isOver, dice}: DemoDay,
  onPost: () => void,
) {
  const {warehouses, accounts, categories, products, partners, stock} =
    await readCatalogue(api);
  const goods = products.filter(
    ({active, service, dated}) => active && !service && !dated,
  );
  const delivery = products
    .filter(({active, service}) => active && service)
    .slice(0, 1);
  const customers = partners.filter(
    ({active, kind}) => active && kind === 'customer',
  );
  const supplier = partners.find(({kind}) => kind === 'supplier');
  const warehouseId = warehouses[0]?.id;
  const bank = named(accounts, 'Bank')?.id;

  const post = (request: Omit<DocumentRequest, 'id'>) =>
    api.postDocument({body: {id: randomUUID(), date, ...request}}).then(onPost);
  const line = ({id}: Product, qty: number, price = '0') => ({
    productId: id,
    qty: String(qty),
    price,
  });
  const missing = ({id}: Product) =>
    FULL_SHELF -
    Number(
      stock.find(one => one.productId === id && one.warehouseId === warehouseId)
        ?.qty ?? 0,
    );

  if (age % 7 === 0) {
    const owed = supplier?.payable ?? '0';
    if (dec(owed).gt(ZERO))
      await post({
        type: 'payment',
        partnerId: supplier?.id,
        accountId: bank,
        lines: [{amount: owed}],
      });
    await post({
      type: 'purchase',
      partnerId: supplier?.id,
      warehouseId,
      reference: `MCD-${48200 + age * 13}`,
      lines: [
        ...goods
          .filter(good => missing(good) > 0)
          .map(good => line(good, missing(good), good.costPrice)),
        ...delivery.map(freight => line(freight, 1, '35')),
      ],
    });
    await post({
      type: 'cash_expense',
      accountId: bank,
      taxIncluded: true,
      lines: [
        {
          categoryId: named(categories, 'Transport')?.id,
          amount: `${dice.between(55, 80)}.40`,
        },
        {categoryId: named(categories, 'Wages')?.id, amount: '420'},
      ],
    });
  }

  for (const customer of dice.draw(customers, 2)) {
    const {id: partnerId, receivable = '0'} = customer;
    const payment =
      dec(receivable).gt(ZERO) &&
      dice.chance(0.3) &&
      (await paymentBy(api, customer));
    if (payment)
      await post({type: 'receipt', partnerId, accountId: bank, ...payment});
    await post({
      type: 'sale',
      partnerId,
      warehouseId,
      lines: [
        ...orderOf(customer, goods, dice).map(({good, qty}) =>
          line(good, qty, good.wholesalePrice),
        ),
        ...delivery.map(trip => line(trip, 1, trip.wholesalePrice)),
      ],
    });
  }

  const basket = dice
    .draw(goods, dice.between(2, 4))
    .map(good => line(good, dice.between(1, 3), good.retailPrice));
  await post({
    type: 'sale',
    warehouseId,
    accountId: named(accounts, 'Cash')?.id,
    taxIncluded: true,
    paid: sum(basket, ({qty, price}) => dec(qty).times(price)).toFixed(),
    lines: basket,
  });
  await tradeChilledAtThames(api, {date, age, dice});
  await loseAtThames(api, date, age);
  await buyByCard(api, {date, age, dice}, onPost);
  if (!isOver) await squeezeThames(api, date);
  if (!isOver) await takeThamesOrders(api, {date, dice}, onPost);
  await driveThamesVan(api, {date, age, isOver}, onPost);
  if (isOver) await closeThamesTill(api, {date, age, dice});
}
