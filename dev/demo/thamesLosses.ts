import type {DocumentRequest} from '@stockslip/core/documents/input';
import type {WriteOffReason} from '@stockslip/core/losses/reasons';
import {randomUUID} from 'node:crypto';
import type {ApiClient} from '../apiClient';
import {named, readCatalogue} from './catalogue';

/** By the day of each fortnight. */
const MISHAPS: Record<number, [WriteOffReason, string, string, string]> = {
  2: ['damaged', 'Bread flour 16 kg', '1', 'Sack split on the pallet'],
  6: ['own_use', 'Tea bags, 440', '1', 'For the staff room'],
  9: ['lost', 'White napkins, 500', '2', 'Not on the van at the last drop'],
};

const BACK_DAMAGED_ON = 4;

/** Bought for a fair that never took place, never sold, and no longer offered. */
const UNSOLD = {
  code: 'T190',
  name: 'Paper bunting 10 m',
  unit: 'roll',
  costPrice: '2.35',
  wholesalePrice: '3.40',
  retailPrice: '4.99',
};

async function stockUnsold(api: ApiClient) {
  const {warehouses, products} = await readCatalogue(api);
  if (!warehouses[0] || named(products, UNSOLD.name)) return;
  const {id} = await api.createProduct({body: UNSOLD});
  await api.setOpeningStock({
    params: {id},
    body: {
      warehouseId: warehouses[0].id,
      qty: '140',
      unitCost: UNSOLD.costPrice,
    },
  });
  await api.updateProduct({params: {id}, body: {active: false}});
}

/** A little goes missing or is spoilt, and now and then a customer sends something back crushed. */
export async function loseAtThames(api: ApiClient, date: string, age: number) {
  const post = (body: Omit<DocumentRequest, 'id'>) =>
    api.postDocument({body: {id: randomUUID(), date, ...body}});

  if (age === 0) await stockUnsold(api);
  const mishap = MISHAPS[age % 14];
  if (mishap) {
    const [reason, name, qty, note] = mishap;
    const {warehouses, products} = await readCatalogue(api);
    const productId = named(products, name)?.id;
    const warehouseId = warehouses[0]?.id;
    const {items} = await api.listStock({query: {productId, warehouseId}});
    if (productId && Number(items[0]?.qty) >= Number(qty))
      await post({
        type: 'write_off',
        warehouseId,
        reason,
        note,
        lines: [{productId, qty}],
      });
  }

  if (age % 14 !== BACK_DAMAGED_ON) return;
  const {items} = await api.listDocuments({
    query: {type: 'sale', from: date, to: date, status: 'posted'},
  });
  const sale = items.find(({partnerId, paid}) => partnerId && !Number(paid));
  if (!sale) return;
  const [first] = (await api.listReturnable({params: {id: sale.id}})).items;
  if (!first) return;
  const {productId, unit, sourceLine} = first;
  await post({
    type: 'sale_return',
    sourceId: sale.id,
    note: 'Crushed in delivery',
    lines: [{productId, unit, sourceLine, qty: '1', damaged: true}],
  });
}
