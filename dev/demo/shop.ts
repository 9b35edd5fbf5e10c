import {randomUUID} from 'node:crypto';
import type {DocumentRequest} from '@stockslip/core/documents/input';
import {documentTypes} from '@stockslip/core/documents/types';
import type {ApiClient} from '../apiClient';
import {named, type Catalogue} from './catalogue';
import {CUSTOMERS, GOODS, PLACES} from './riverside';

/** The demo company as its staff know it: its records, and the stock and debts that follow from what they post. */
export function openShop(api: ApiClient, catalogue: Catalogue) {
  const {staff, warehouses, accounts, categories, products, partners} =
    catalogue;
  const stock = new Map(
    catalogue.stock.map(level => [
      `${level.warehouseId}/${level.productId}`,
      Number(level.qty),
    ]),
  );
  const debts = new Map(
    partners.map(({id, kind, receivable, payable}) => [
      id,
      kind === 'supplier' ? payable : receivable,
    ]),
  );

  const held = (warehouseId?: string | null, productId?: string | null) =>
    stock.get(`${warehouseId}/${productId}`) ?? 0;

  function move(warehouseId: string | null, productId: string, qty: number) {
    stock.set(
      `${warehouseId}/${productId}`,
      held(warehouseId, productId) + qty,
    );
  }

  async function post(request: Omit<DocumentRequest, 'id'>) {
    const {roles, stock: effect} = documentTypes[request.type];
    const clerk = staff.find(member =>
      member.roles.some(role => role === roles.at(-1)),
    );
    const document = await api.postDocument({
      body: {id: randomUUID(), salespersonId: clerk?.id, ...request},
    });
    const leaves =
      effect === 'sell' || effect === 'send_back' || effect === 'move';
    for (const {productId, qty, factor} of document.lines) {
      if (!productId) continue;
      const moved = Number(qty) * Number(factor);
      move(document.warehouseId, productId, leaves ? -moved : moved);
      if (effect === 'move') move(document.toWarehouseId, productId, moved);
    }
    if (document.partnerId)
      debts.set(document.partnerId, document.balanceAfter);
    return document;
  }

  return {
    post,
    held,
    debtOf: (partnerId: string) => debts.get(partnerId) ?? '0',
    category: (name: string) => named(categories, name)?.id,
    owner: staff.find(member => member.roles.includes('owner'))?.id,
    store: named(warehouses, PLACES.store)?.id,
    van: named(warehouses, PLACES.van)?.id,
    cash: named(accounts, PLACES.cash)?.id,
    bank: named(accounts, PLACES.bank)?.id,
    cards: catalogue.cards,
    suppliers: partners.filter(partner => partner.kind === 'supplier'),
    customers: CUSTOMERS.flatMap(customer => {
      const partner = named(partners, customer.name);
      return partner?.active ? {...customer, id: partner.id} : [];
    }),
    goods: GOODS.flatMap(good => {
      const product = named(products, good.name);
      return product?.active ? {...good, product} : [];
    }),
  };
}
export type Shop = ReturnType<typeof openShop>;
