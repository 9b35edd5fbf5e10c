import {shiftDay} from '@stockslip/core/dates/calendar';
import {openShop} from './shop';

export const TODAY = '2027-03-15';
export const inDays = days => shiftDay(TODAY, days);

/** A shop whose Tea is dated. A batch is named by its lot: A is good for 10 days, B for 40, C for 70, and X expired yesterday. */
export async function openDatedShop(server, {dated = true} = {}) {
  server.clock.set(`${TODAY}T12:00:00Z`);
  const shop = await openShop(server);
  const {owner, product, store} = shop;
  const setDated = dated =>
    owner.updateProduct({params: {id: product.id}, body: {dated}});
  await setDated(dated);
  const days = {X: -1, A: 10, B: 40, C: 70};
  const named = lot => (lot ? {expiresOn: inDays(days[lot]), lot} : {});
  const of = (qty, lot?, fields = {}) =>
    shop.line(String(qty), '4', {...named(lot), ...fields});
  return {
    ...shop,
    setDated,
    named,
    of,
    van: await owner.createWarehouse({body: {name: 'Van'}}),
    held: async ({id} = store) =>
      byLot(
        (
          await owner.listBatches({
            query: {productId: product.id, warehouseId: id},
          })
        ).items,
      ),
  };
}

/** Quantities by lot, with "no date" under `none`. */
export const byLot = batches =>
  Object.fromEntries(batches.map(({lot, qty}) => [lot ?? 'none', Number(qty)]));
