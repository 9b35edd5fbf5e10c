import type {GoodsLine, Inspection, InspectionMode} from '../drafts/draft';
import {
  goodsAmong,
  inspectedUnits,
  NEW_INSPECTION,
  orderedUnits,
  type Inspected,
} from '../drafts/inspection';
import {isZero, ZERO} from '../numbers/decimal';

export type LineStatus = 'not_started' | 'short' | 'complete';

export function lineStatus(
  inspection: Inspection | null,
  line: GoodsLine,
): LineStatus {
  const inspected = inspectedUnits(inspection, line);
  if (inspected.eq(orderedUnits(line))) return 'complete';
  return isZero(inspected) ? 'not_started' : 'short';
}

/** The quantities are in each product's own unit. */
export function progressOf({lines, inspection}: Inspected) {
  let ordered = ZERO;
  let inspected = ZERO;
  let shortLines = 0;
  for (const line of goodsAmong(lines)) {
    const wanted = orderedUnits(line);
    const found = inspectedUnits(inspection, line);
    ordered = ordered.plus(wanted);
    inspected = inspected.plus(found);
    if (found.lt(wanted)) shortLines++;
  }
  const canFinish =
    !isZero(inspected) && (shortLines === 0 || inspection?.mode === 'partial');
  return {ordered, inspected, shortLines, canFinish};
}
export type InspectionProgress = ReturnType<typeof progressOf>;

/** Leaving partial mode takes a partial finish back. */
export function withMode(
  inspection: Inspection | null,
  mode: InspectionMode,
): Inspection {
  const {state, inspected} = inspection ?? NEW_INSPECTION;
  const reopened = state === 'partial' && mode === 'normal';
  return {mode, state: reopened ? 'in_progress' : state, inspected};
}

/** The finished inspection, or null while it cannot finish. */
export function finishInspection(order: Inspected): Inspection | null {
  const {canFinish, shortLines} = progressOf(order);
  if (!canFinish || !order.inspection) return null;
  return {...order.inspection, state: shortLines ? 'partial' : 'complete'};
}
