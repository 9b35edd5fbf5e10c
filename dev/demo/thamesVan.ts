import {dec, sum} from '@stockslip/core/numbers/decimal';
import {randomUUID} from 'node:crypto';
import type {ApiClient} from '../apiClient';
import {named, readCatalogue} from './catalogue';
import type {DemoDay} from './days';
import {DRIVER} from './logins';

const [VAN, BAG] = ['Van 1', 'Van cash'];
const CARRIED = ['Kitchen foil 75 m', 'Washing-up liquid 5 L', 'Tea bags, 440'];
const FLOAT = '30';
const LOAD = 8;

/** A driver sells for cash every few days, and settles that evening. Today's round is still out. */
export async function driveThamesVan(
  api: ApiClient,
  {date, age, isOver}: Omit<DemoDay, 'dice'>,
  onPost: () => void,
) {
  if (isOver && age % 5 !== 0) return;
  const {warehouses, accounts, staff, products, stock} =
    await readCatalogue(api);
  const store = warehouses[0]!;
  const van =
    named(warehouses, VAN) ?? (await api.createWarehouse({body: {name: VAN}}));
  const bag =
    named(accounts, BAG) ??
    (await api.createAccount({
      body: {name: BAG, cash: true, openingBalance: FLOAT},
    }));
  const salespersonId = named(staff, DRIVER.name)?.id;
  if (salespersonId && !named(warehouses, VAN))
    await api.updateStaff({
      params: {id: salespersonId},
      body: {ownWarehouseId: van.id, ownAccountId: bag.id},
    });
  const goods = products.filter(
    ({id, name, active}) =>
      active &&
      CARRIED.includes(name) &&
      stock.some(
        one =>
          one.productId === id &&
          one.warehouseId === store.id &&
          Number(one.qty) > 4 * LOAD,
      ),
  );
  if (goods.length === 0 || !van.active || !bag.active) return;

  const header = () => ({
    id: randomUUID(),
    date,
    salespersonId,
    warehouseId: van.id,
  });
  await api.postDocument({
    body: {
      ...header(),
      type: 'transfer',
      warehouseId: store.id,
      toWarehouseId: van.id,
      lines: goods.map(({id}) => ({productId: id, qty: String(LOAD)})),
    },
  });
  const lines = goods.map(({id, retailPrice}, at) => ({
    productId: id,
    qty: String(1 + ((age + at) % 3)),
    price: retailPrice,
  }));
  const paid = sum(lines, ({qty, price}) => dec(qty).times(price)).toFixed();
  await api
    .postDocument({
      body: {
        ...header(),
        type: 'sale',
        accountId: bag.id,
        taxIncluded: true,
        paid,
        lines,
      },
    })
    .then(onPost);
  if (!isOver) return;

  const expected = await api.getExpectedGoods({params: {id: van.id}});
  const {balance = '0'} = await api.getAccount({params: {id: bag.id}});
  await api.settleVan({
    body: {
      ...header(),
      toWarehouseId: store.id,
      lines: expected.products.map(({productId, expected: qty}, at) => {
        const found = dec(qty)
          .minus(age % 10 === 0 && at === 0 ? '1' : '0')
          .toFixed();
        return {productId, countedQty: found, backQty: found};
      }),
      cash: {
        accountId: bag.id,
        counted: balance,
        banked: paid,
        toAccountId: named(accounts, 'Cash')?.id,
      },
    },
  });
}
