import {z} from 'zod';
import {baseQty} from '../documents/amounts';
import type {GoodsLine} from '../drafts/draft';
import {oncePerLine} from '../drafts/oncePerLine';
import {dec, isDecimalText, ZERO} from '../numbers/decimal';

export const inspectionSchema = z.object({
  /** Only `partial` may finish with less than was ordered. */
  mode: z.enum(['normal', 'partial']),
  state: z.enum(['in_progress', 'complete', 'partial']),
  /** By line id, in the product's own unit, since a pack can be inspected piece by piece. */
  inspected: z.record(z.string(), z.string().refine(isDecimalText)),
  /** A broken pack goes at a rounded price, as it did up to 1.1.0. */
  roundsPrices: z.literal(true).optional(),
});
export type Inspection = z.output<typeof inspectionSchema>;
export type InspectionMode = Inspection['mode'];

/** The part of a draft that inspection is about. */
export interface Order {
  lines: GoodsLine[];
  inspection: Inspection | null;
}

export const NEW_INSPECTION: Inspection = {
  mode: 'normal',
  state: 'in_progress',
  inspected: {},
};

export const orderedUnits = oncePerLine(({qty, factor}: GoodsLine) =>
  baseQty(qty, factor),
);

export const inspectedUnits = (
  inspection: Inspection | null,
  line: GoodsLine,
) => dec(inspection?.inspected[line.id] ?? ZERO);

export const unitsToGo = (inspection: Inspection | null, line: GoodsLine) =>
  orderedUnits(line).minus(inspectedUnits(inspection, line));
