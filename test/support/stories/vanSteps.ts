// How a wholesaler's stories load and settle the van.
import {millionths, UNIT, written} from './arithmetic';
import {isService} from './records';

/** What is left of some customer orders goes onto the van. Now and then one is no longer in the shop, or not open. */
function loading(choose, header, {orders}) {
  const recent = orders.all().filter(({kind}) => kind === 'customer');
  const waiting = recent.filter(
    order => order.warehouseId === 'shop' && orders.isOpen(order),
  );
  const among = (choose.below(6) ? waiting : recent).slice(-3);
  if (among.length === 0) return undefined;
  const loaded = [...new Set([choose.one(...among), choose.one(...among)])];
  const lines = loaded.flatMap(order =>
    [...new Set(order.lines.map(line => line.productId))]
      .map(productId => ({
        productId,
        qty: written(orders.leftOf(order, productId)),
      }))
      .filter(line => !isService(line) && line.qty !== '0'),
  );
  return {
    post: {
      ...header,
      type: 'transfer',
      warehouseId: 'shop',
      toWarehouseId: 'van',
      lines: lines.length > 0 ? lines : [{productId: 'beans', qty: '1'}],
    },
    loads: loaded.map(({id}) => id),
  };
}

/** A count near what the van holds, with all, half or none of each product going back. */
function settling(choose, header, productIds, judge) {
  const lines = productIds.map(productId => {
    const near =
      judge.qtyOf(productId, 'van') + choose.one(0n, 0n, -UNIT, 2n * UNIT);
    const counted = near > 0n ? near : choose.one(0n, 3n * UNIT);
    const half = (counted / 2000n) * 1000n;
    return {
      productId,
      countedQty: written(counted),
      backQty: written(choose.one(counted, half, 0n)),
    };
  });
  const counted = choose.decimal(400, 2);
  const notes = written((millionths(counted) / UNIT) * UNIT);
  const cash = {counted, banked: choose.one(counted, notes, '0')};
  return {
    post: {...header, type: 'count', warehouseId: 'van', lines},
    van: {cash: choose.below(5) ? cash : undefined},
  };
}

/** Now and then the van is loaded or settled, or a settlement is corrected or voided. */
export function vanStep(choose, header, judge) {
  const roll = choose.below(100);
  if (roll < 4) return loading(choose, header, judge);
  if (roll < 8) {
    const goods = ['beans', 'milk', 'cups', 'sugar'];
    const counted = goods.toSpliced(choose.below(8), 1);
    return settling(choose, header, counted, judge);
  }
  const earlier = choose.one(...[...judge.settlements.values()].slice(-3));
  if (!earlier || roll >= 11) return undefined;
  if (roll === 10) return {void: earlier.id, van: {}};
  const [{date, lines}] = earlier.documents;
  const correction = {id: header.id, date, replacesId: earlier.id};
  const counted = lines.map(line => line.productId);
  return settling(choose, correction, counted, judge);
}
