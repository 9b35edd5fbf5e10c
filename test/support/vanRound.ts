import {openOrderShop} from './orderShop';

/** A shop whose seller drives a van with 40 of Tea and a purse of its own. The store keeps 60. */
export async function openRound(server, settings?) {
  const shop = await openOrderShop(server, settings);
  const {owner, sales: driver, product, customer, store} = shop;
  const [van, purse, {staff}] = await Promise.all([
    owner.createWarehouse({body: {name: 'Van'}}),
    owner.createAccount({body: {name: 'Van cash', cash: true}}),
    driver.me(),
    owner.updateProduct({params: {id: product.id}, body: {retailPrice: '8'}}),
  ]);
  await owner.updateStaff({
    params: {id: staff.id},
    body: {ownWarehouseId: van.id, ownAccountId: purse.id},
  });
  const load = qty =>
    shop.post('transfer', [{productId: product.id, qty}], {
      warehouseId: store.id,
      toWarehouseId: van.id,
    });
  await shop.buy(shop.line('100', '5'));
  await load('40');

  return {
    ...shop,
    driver,
    van,
    purse,
    load,
    holds: async () => ({
      stock: (await shop.stock(van)).qty,
      owes: (await shop.balanceOf(customer)).receivable,
      cash: await shop.fundsIn(purse),
      bills: (await owner.listOpenBills({params: {id: customer.id}})).items.map(
        bill => bill.open,
      ),
    }),
  };
}
