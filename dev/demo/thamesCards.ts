import type {DocumentRequest} from '@stockslip/core/documents/input';
import {dec, min, ZERO} from '@stockslip/core/numbers/decimal';
import {likelyNotes} from '@stockslip/core/payments/notes';
import {randomUUID} from 'node:crypto';
import type {ApiClient} from '../apiClient';
import {named, readCatalogue} from './catalogue';
import type {DemoDay} from './days';

export const PREPAID_CARD = {cardNo: 'T-2041', holder: 'Priya Nair'};

/** A stallholder tops her card up each week and buys from it. What it does not cover, she pays with a note. */
export async function buyByCard(
  api: ApiClient,
  {date, age}: DemoDay,
  onPost: () => void,
) {
  if (age % 7 !== 0 && age % 7 !== 4) return;
  const {warehouses, accounts, products, stock} = await readCatalogue(api);
  const cups = named(products, 'Paper cups 12 oz, 50');
  const warehouseId = warehouses[0]?.id;
  const qty = String(6 + (age % 5));
  const held = stock.find(
    one => one.productId === cups?.id && one.warehouseId === warehouseId,
  );
  if (!cups || dec(held?.qty ?? ZERO).lt(qty)) return;

  const {items} = await api.listMemberCards({query: {q: PREPAID_CARD.cardNo}});
  const card = items[0] ?? (await api.createMemberCard({body: PREPAID_CARD}));
  const accountId = named(accounts, 'Cash')?.id;
  const post = (request: Omit<DocumentRequest, 'id'>) =>
    api
      .postDocument({body: {id: randomUUID(), date, accountId, ...request}})
      .then(onPost);

  const total = dec(cups.retailPrice).times(qty);
  const byCard = min(total, dec(card.balance));
  const cash = total.minus(byCard);
  await post({
    type: 'sale',
    warehouseId,
    memberCardId: card.id,
    taxIncluded: true,
    payments: [
      {amount: byCard.toFixed(), memberCardId: card.id},
      {amount: cash.toFixed(), accountId},
    ].filter(({amount}) => ZERO.lt(amount)),
    tendered: likelyNotes(cash, 'GBP')[1],
    lines: [{productId: cups.id, qty, price: cups.retailPrice}],
  });
  if (age % 7 === 0)
    await post({
      type: 'receipt',
      lines: [{amount: '50', memberCardId: card.id}],
    });
}
