import {baseQty} from '../documents/amounts';
import type {GoodsLine, Inspection} from './draft';
import {oncePerLine} from './oncePerLine';
import {dec, ZERO} from '../numbers/decimal';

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
