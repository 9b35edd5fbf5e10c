import {randomUUID} from 'node:crypto';
import type {DocumentRequest} from '@stockslip/core/documents/input';
import {documentTypes} from '@stockslip/core/documents/types';
import type {Role} from '@stockslip/core/roles/roles';
import {named, type Catalogue} from './catalogue';
import {signIn, type Target} from './client';
import {DEMO_LOGINS} from './logins';
import {CUSTOMERS, GOODS, PLACES} from './riverside';

/** The demo company as its staff know it: its records, and the stock and debts that follow from what they post. */
export async function openShop(
  target: Target,
  catalogue: Catalogue,
  onPost: () => void,
) {
  const {warehouses, accounts, categories, products, partners} = catalogue;
  const phones = await Promise.all(
    DEMO_LOGINS.map(async ({role, address}) => ({
      role,
      api: await signIn(target, address),
    })),
  );
  const phoneOf = (wanted?: Role) =>
    phones.find(({role}) => role === wanted)!.api;
  const stock = new Map(
    catalogue.stock.map(level => [
      `${level.warehouseId}/${level.productId}`,
      Number(level.qty),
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

  async function post({
    byOwner,
    ...request
  }: Omit<DocumentRequest, 'id'> & {byOwner?: boolean}) {
    const {roles, stock: effect} = documentTypes[request.type];
    const clerk = byOwner ? 'owner' : roles.at(-1);
    const document = await phoneOf(clerk).postDocument({
      body: {id: randomUUID(), ...request},
    });
    onPost();
    const leaves =
      effect === 'sell' ||
      effect === 'discard' ||
      effect === 'send_back' ||
      effect === 'move';
    for (const {productId, qty, factor} of document.lines) {
      if (!productId) continue;
      const moved = Number(qty) * Number(factor);
      move(document.warehouseId, productId, leaves ? -moved : moved);
      if (effect === 'move') move(document.toWarehouseId, productId, moved);
    }
    return document;
  }

  return {
    post,
    held,
    async debtOf(id: string) {
      const {kind, receivable, payable} = await phoneOf('owner').getPartner({
        params: {id},
      });
      return (kind === 'supplier' ? payable : receivable) ?? '0';
    },
    category: (name: string) => named(categories, name)?.id,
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
export type Shop = Awaited<ReturnType<typeof openShop>>;
