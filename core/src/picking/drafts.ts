import {indexBy} from '../collections/groups';
import type {Draft, GoodsLine, Inspection} from '../drafts/draft';
import {
  goodsAmong,
  inspectedUnits,
  NEW_INSPECTION,
  unitsToGo,
} from '../drafts/inspection';
import {withBatch} from '../drafts/lineBatches';
import {productLine} from '../drafts/lines';
import {oncePerLine} from '../drafts/oncePerLine';
import {cutLines} from '../drafts/partialDelivery';
import type {ScannedItem} from '../inspection/counting';
import {isZero, min, sum, type Decimal} from '../numbers/decimal';
import type {OrderRecord} from '../orders/order';
import {splitQty} from '../records/packs';
import type {Product} from '../records/schemas';
import {inShelfOrder} from '../records/shelves';
import type {PickingRow} from './list';
import {
  closeBatches,
  receive,
  withCountedLine,
  type ArrivedBatch,
} from './receiving';

/** Whatever is not found stays on its order, so it may always finish short. */
export const NEW_PICKING: Inspection = {...NEW_INSPECTION, mode: 'partial'};

/** What the inspection screen is being used for. */
export function jobOf({type, delivers, picking}: Draft) {
  if (type === 'purchase') return 'receive';
  if (type === 'transfer' && picking) return 'load';
  return delivers ? 'pick' : 'inspect';
}
export type InspectionJob = ReturnType<typeof jobOf>;

/** It changes when the order is edited, moved or delivered from. */
const standingOf = oncePerLine(
  ({revision, lines}: OrderRecord) =>
    `${revision} ${sum(lines, line => line.leftUnits).toString()}`,
);

/** Makes a draft that of picking or receiving these orders, with its lines in the order of the shelves. */
export function asPicking(
  draft: Draft,
  orders: readonly OrderRecord[],
  products: ReadonlyMap<string, Product>,
): Draft {
  const shelved = draft.lines.map(line => ({
    ...line,
    shelf: products.get(line.productId)?.shelf ?? undefined,
  }));
  return {
    ...draft,
    lines: inShelfOrder(shelved, line => line.shelf ?? null),
    picking: {
      orders: orders.map(order => ({
        id: order.id,
        number: order.number,
        standing: standingOf(order),
      })),
    },
    inspection: NEW_PICKING,
  };
}

/** A transfer takes the soonest batch, even an expired one. So beside one of those, its lines name the good ones. */
export const loadingLines = (rows: readonly PickingRow<Product>[]) =>
  rows
    .flatMap(({product, parts, batches, besideExpired}) =>
      besideExpired
        ? batches.flatMap(batch =>
            splitQty(product, batch.qty).map(part => ({
              seed: {product, ...part},
              batch,
            })),
          )
        : parts.map(part => ({seed: {product, ...part}, batch: {}})),
    )
    .map(({seed, batch}, at) =>
      withBatch(productLine({...seed, id: String(at)}), batch),
    );

const namesBatch = (line: GoodsLine) => line.expiresOn !== undefined;

/** Counts an item for a customer. If its code told its batch, the sale names that for just this much. */
export function pick(draft: Draft, item: ScannedItem, batch?: ArrivedBatch) {
  const picked = receive(draft, item, batch);
  return batch?.expiresOn && picked.count.result === 'counted'
    ? {...picked, draft: closeBatches(picked.draft, namesBatch)}
    : picked;
}

/** The draft's orders that are no longer as they were, given those that are open now. */
export function changedOrders({picking}: Draft, open: readonly OrderRecord[]) {
  const withId = indexBy(open, order => order.id);
  return (picking?.orders ?? []).flatMap(({id, number, standing}) => {
    const [order] = withId(id);
    return order && standingOf(order) === standing ? [] : {id, number};
  });
}

/** Goods that were counted, and that no order wants any more. */
export interface Surplus {
  line: GoodsLine;
  units: Decimal;
}

/**
 * Gives a draft the lines of `fresh`, which was made from its orders as they are now, and counts
 * again what had been counted. Goods that came from a supplier stay on it even if no longer ordered.
 */
export function followOrders(draft: Draft, fresh: Draft) {
  const {lines, picking, taxIncluded, warehouse} = fresh;
  const job = jobOf(draft);
  const surplus: Surplus[] = [];
  let next: Draft = {
    ...draft,
    lines,
    picking,
    taxIncluded,
    warehouse,
    note: job === 'load' ? fresh.note : draft.note,
    inspection: NEW_PICKING,
  };

  for (const line of goodsAmong(draft.lines)) {
    const {productId} = line;
    const counted = inspectedUnits(draft.inspection, line);
    const room = sum(
      next.lines.filter(other => other.productId === productId),
      other => unitsToGo(next.inspection, other),
    );
    const units = min(counted, room);
    if (!isZero(units)) {
      const item = {productId, factor: units.toString(), size: line.factor};
      const count = job === 'receive' ? receive : pick;
      next = count(next, item, job === 'load' ? {} : line).draft;
    }
    if (counted.gt(units)) surplus.push({line, units: counted.minus(units)});
  }

  if (job === 'receive') {
    const kept = surplus.flatMap(({line, units}) =>
      cutLines([line], () => units),
    );
    next = kept.reduce(withCountedLine, next);
  }
  return {draft: next, surplus};
}
