import {z} from 'zod';
import type {Day} from '../dates/calendar';
import {dec, fixed, isZero, sum, type Decimal} from '../numbers/decimal';
import {compareText} from '../text/compare';

/** Goods of one expiry date and lot, in the product's own unit. With both null it is "no date". */
export const batch = z.object({
  expiresOn: z.string().nullable(),
  lot: z.string().nullable(),
  qty: z.string(),
});
export type Batch = z.output<typeof batch>;
export type BatchName = Omit<Batch, 'qty'>;

export const heldBatch = z.object({
  productId: z.string(),
  warehouseId: z.string(),
  ...batch.shape,
});
export type HeldBatch = z.output<typeof heldBatch>;

export const NO_DATE: BatchName = {expiresOn: null, lot: null};

/** Equal for the same batch, and in the order in which batches leave. */
export const batchKey = ({expiresOn, lot}: Partial<BatchName>) =>
  (expiresOn ?? '') + (lot ?? '');

/** For messages to programs, and for Activity. */
export const batchText = ({expiresOn, lot}: BatchName) =>
  [expiresOn ?? 'no date', lot].filter(Boolean).join(' ');

/** "No date" first, and then by soonest expiry. */
export const bySoonest = (a: BatchName, b: BatchName) =>
  compareText(batchKey(a), batchKey(b));

/** A batch is good through its date. */
export const isExpired = ({expiresOn}: BatchName, day: Day) =>
  expiresOn !== null && expiresOn < day;

/** All that a warehouse holds of a dated product. What no batch accounts for stands in "no date". */
export function batchesOf({
  qty,
  batches = [],
}: {
  qty: string;
  batches?: readonly Batch[];
}): Batch[] {
  return [...undated(dec(qty).minus(totalOf(batches))), ...batches];
}

/** One row for each batch, soonest first, without those that come to nothing. */
export function summedByBatch(parts: Iterable<Batch>): Batch[] {
  const sums = new Map<string, Batch>();
  for (const {expiresOn, lot, qty} of parts) {
    const key = batchKey({expiresOn, lot});
    const total = dec(qty).plus(sums.get(key)?.qty ?? '0');
    sums.set(key, {expiresOn, lot, qty: fixed(total, 'qty')});
  }
  return [...sums.values()].filter(({qty}) => !isZero(qty)).sort(bySoonest);
}

export const negated = ({expiresOn, lot, qty}: Batch): Batch => ({
  expiresOn,
  lot,
  qty: fixed(dec(qty).neg(), 'qty'),
});

/** That much under "no date", or no batch at all for nothing. */
export const undated = (qty: Decimal): Batch[] =>
  isZero(qty) ? [] : [{...NO_DATE, qty: fixed(qty, 'qty')}];

export const totalOf = (batches: readonly Batch[]) =>
  sum(batches, one => one.qty);

export const datedOf = <Named extends Partial<BatchName>>(
  batches: readonly Named[],
) => batches.filter(one => one.expiresOn);

/** What is left of some batches when others are taken from them. */
export const less = (some: readonly Batch[], others: readonly Batch[]) =>
  summedByBatch([...some, ...others.map(negated)]);
