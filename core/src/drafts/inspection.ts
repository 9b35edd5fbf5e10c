import {baseQty} from '../documents/amounts';
import {dec, ZERO} from '../numbers/decimal';
import type {GoodsLine, Inspection} from './draft';
import {oncePerLine} from './oncePerLine';

/** The part of a draft that inspection is about. */
export interface Inspected {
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

/** The lines that there is something to count of. */
export const goodsAmong = (lines: readonly GoodsLine[]) =>
  lines.filter(line => !line.service);

/** A service is never short, so it is charged in full with the first delivery. */
export const inspectedUnits = (
  inspection: Inspection | null,
  line: GoodsLine,
) =>
  line.service
    ? orderedUnits(line)
    : dec(inspection?.inspected[line.id] ?? ZERO);

export const unitsToGo = (inspection: Inspection | null, line: GoodsLine) =>
  orderedUnits(line).minus(inspectedUnits(inspection, line));
