import type {FieldChange} from '../activity/changes';
import {batchText, type Batch} from '../batches/batch';
import {dec, fixed, isZero, quotient} from '../numbers/decimal';

interface Opened {
  qty: string;
  /** What the whole quantity is worth. */
  value: string;
  batches?: readonly Batch[];
}

export const unitCostOf = ({qty, value}: Opened) =>
  isZero(qty) ? null : fixed(quotient(dec(value), dec(qty), 'price'), 'price');

function batchChanges(
  warehouse: string | undefined,
  before: readonly Batch[] = [],
  after: readonly Batch[] = before,
): FieldChange[] {
  const byName = (batches: readonly Batch[]) =>
    new Map(batches.map(batch => [batchText(batch), batch.qty]));
  const [was, now] = [byName(before), byName(after)];
  return [...new Set([...was.keys(), ...now.keys()])]
    .filter(name => was.get(name) !== now.get(name))
    .map(name => ({
      field: 'openingBatch',
      of: [warehouse, name].filter(Boolean).join(' · '),
      before: was.get(name) ?? null,
      after: now.get(name) ?? null,
    }));
}

/** How Activity tells that a product's opening stock in a warehouse was set or changed. */
export function openingStockChanges(
  of: string | undefined,
  before: Opened | undefined,
  after: Opened,
): FieldChange[] {
  const shown = (opened?: Opened) =>
    opened
      ? {
          openingStock: fixed(opened.qty, 'qty'),
          openingCost: unitCostOf(opened),
        }
      : {openingStock: null, openingCost: null};
  const [was, now] = [shown(before), shown(after)];
  const figures = (['openingStock', 'openingCost'] as const)
    .filter(field => was[field] !== now[field])
    .map(field => ({field, of, before: was[field], after: now[field]}));
  return [...figures, ...batchChanges(of, before?.batches, after.batches)];
}
