import {randomUUID} from 'node:crypto';
import {openTill} from './till';

/** Sam has a van and a cash bag with 20.00 in it. The store holds 1,000 of Tea, at 1.00, in cases of 24. */
export async function openVan(server, settings?) {
  const shop = await openTill(server, '100', settings);
  const {owner, sales: driver, store, product} = shop;
  const van = await owner.createWarehouse({body: {name: 'Van'}});
  const bag = await owner.createAccount({
    body: {name: 'Van cash', cash: true, openingBalance: '20'},
  });
  await shop.give(driver, {ownWarehouseId: van.id, ownAccountId: bag.id});
  await owner.updateProduct({
    params: {id: product.id},
    body: {packs: [{unit: 'case', factor: '24'}]},
  });
  const fromVan = {warehouseId: van.id, accountId: bag.id};

  return {
    ...shop,
    driver,
    van,
    bag,
    fromVan,
    load: (qty, {id: productId} = product) =>
      shop.post('transfer', [{productId, qty}], {
        warehouseId: store.id,
        toWarehouseId: van.id,
      }),
    /** For cash, at 2.00 each. */
    sellFromVan: (qty: number, header = {}) =>
      shop.sell(
        shop.line(`${qty}`, '2'),
        {...fromVan, paid: `${qty * 2}`, ...header},
        driver,
      ),
    settlement: ([countedQty, backQty], cash?: string[], rest = {}) => ({
      body: {
        id: randomUUID(),
        warehouseId: van.id,
        toWarehouseId: store.id,
        lines: [{productId: product.id, countedQty, backQty}],
        cash: cash && {
          accountId: bag.id,
          counted: cash[0],
          banked: cash[1],
          toAccountId: shop.till.id,
        },
        ...rest,
      },
    }),
    /** Tea on the van and in the store, and cash in the bag and the till. */
    held: async () =>
      [
        (await shop.stock(van)).qty,
        (await shop.stock()).qty,
        await shop.fundsIn(bag),
        await shop.fundsIn(),
      ].map(Number),
  };
}
