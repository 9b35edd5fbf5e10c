import {z} from 'zod';
import * as field from '../checks/fields';
import {baseQty} from '../documents/amounts';
import type {GoodsLine, Inspection} from '../drafts/draft';
import {
  goodsAmong,
  inspectedUnits,
  NEW_INSPECTION,
  orderedUnits,
  unitsToGo,
  type Inspected,
} from '../drafts/inspection';
import {dec, isZero, min, sum, type Decimal} from '../numbers/decimal';
import {findByCode} from '../records/rules';
import {barcodeKey} from '../text/barcode';

/** What one scan stands for: a product, and how many of its own units. */
export interface ScannedItem {
  productId: string;
  factor: string;
  /** It is a scale's label, so `factor` is a weight and not the size of a unit. */
  weighed?: boolean;
  /** Where `factor` is several units at once, the size of each. */
  size?: string;
}

export type Count =
  | {result: 'counted'; line: GoodsLine; inspection: Inspection}
  /** `toGo` is in the product's own unit. */
  | {result: 'too_many'; line: GoodsLine; toGo: Decimal}
  | {result: 'not_on_order'};

function withCounts(
  inspection: Inspection | null,
  counts: Inspection['inspected'],
): Inspection {
  const {mode, inspected} = inspection ?? NEW_INSPECTION;
  return {mode, state: 'in_progress', inspected: {...inspected, ...counts}};
}

/** Reads a barcode or a product's code from the order alone, with no catalogue. */
export function itemOnOrder(
  {lines}: Inspected,
  code: string,
): ScannedItem | null {
  const key = barcodeKey(code);
  for (const {productId, barcodes} of lines) {
    const label = barcodes.find(({barcode}) => barcodeKey(barcode) === key);
    if (label) return {productId, factor: label.factor};
  }
  const line = findByCode(lines, each => each.code, code);
  return line ? {productId: line.productId, factor: '1'} : null;
}

/**
 * Counts a scanned item whole or not at all. It goes to a line in its own unit, or of
 * its own weight, if one is still short, and otherwise fills the product's lines in order.
 */
export function countScan(order: Inspected, item: ScannedItem | null): Count {
  const {inspection} = order;
  const lines = goodsAmong(order.lines).filter(
    line => line.productId === item?.productId,
  );
  if (!item || !lines[0]) return {result: 'not_on_order'};

  const sizeOf = (line: GoodsLine) =>
    item.weighed ? unitsToGo(inspection, line) : dec(line.factor);
  const misfit = (line: GoodsLine) =>
    Number(!sizeOf(line).eq(item.size ?? item.factor));
  const short = lines
    .filter(line => !isZero(unitsToGo(inspection, line)))
    .sort((a, b) => misfit(a) - misfit(b));
  const line = short[0] ?? lines[0];
  const toGo = sum(short, line => unitsToGo(inspection, line));
  if (toGo.lt(item.factor)) return {result: 'too_many', line, toGo};

  const counts: Inspection['inspected'] = {};
  let unplaced = dec(item.factor);
  for (const next of short) {
    if (isZero(unplaced)) break;
    const placed = min(unplaced, unitsToGo(inspection, next));
    counts[next.id] = inspectedUnits(inspection, next).plus(placed).toString();
    unplaced = unplaced.minus(placed);
  }
  return {result: 'counted', line, inspection: withCounts(inspection, counts)};
}

/** Sets a line's count, in the product's own unit. */
export function countTyped(
  {inspection}: Inspected,
  line: GoodsLine,
  units: Decimal,
): Count {
  return units.gt(orderedUnits(line))
    ? {result: 'too_many', line, toGo: unitsToGo(inspection, line)}
    : {
        result: 'counted',
        line,
        inspection: withCounts(inspection, {[line.id]: units.toString()}),
      };
}

/** A tap adds one of the line's unit, or the part of one that is left. */
export function countTap(order: Inspected, line: GoodsLine): Count {
  const toGo = unitsToGo(order.inspection, line);
  if (isZero(toGo)) return {result: 'too_many', line, toGo};
  const added = min(toGo, dec(line.factor));
  return countTyped(
    order,
    line,
    inspectedUnits(order.inspection, line).plus(added),
  );
}

const typedQty = z
  .string()
  .transform(text => text || '0')
  .pipe(field.qty);

/** A count as it is typed: so many of the line's unit, and loose ones beside them. With no message, it may pass what was ordered. */
export const typedCountSchema = (line: GoodsLine, tooManyMessage?: string) =>
  z
    .object({qty: typedQty, loose: typedQty})
    .transform(({qty, loose}) => ({
      units: baseQty(qty, line.factor).plus(loose),
    }))
    .refine(({units}) => !tooManyMessage || units.lte(orderedUnits(line)), {
      path: ['qty'],
      message: tooManyMessage,
    });
