import {batchKey, type Batch, type HeldBatch} from '../batches/batch';
import type {ScannedBatch} from '../batches/gs1';
import type {Day} from '../dates/calendar';
import type {PostedDocument} from '../documents/document';
import {dec, isZero, sum, ZERO} from '../numbers/decimal';
import type {Product} from '../records/schemas';
import {withLines} from './breaks';
import type {Draft, GoodsLine} from './draft';
import {batchMeant, drawsOnBatches, receives, withBatch} from './lineBatches';
import {changeLine, isCount, isFull, productLine} from './lines';
import {addAsSold} from './returns';

const linesOf = ({lines}: Draft, productId: string) =>
  lines.filter(line => line.productId === productId);

/** On a count, its lines are then all the batches that there are, and one that names none is "no date". */
export const goesByBatch = (draft: Draft, productId: string) =>
  linesOf(draft, productId).some(line => line.expiresOn);

/**
 * The batch that a line should name, given what its pack's code says. Goods that leave
 * name only one that is `held`, since the books may have the pack under "no date".
 */
export function batchToName(
  draft: Draft,
  productId: string,
  scanned: ScannedBatch,
  held: readonly Batch[],
): ScannedBatch | undefined {
  if (draft.ordering) return undefined;
  if (receives(draft)) return scanned;
  const isCountedWhole =
    isCount(draft.type) &&
    !goesByBatch(draft, productId) &&
    linesOf(draft, productId).some(line => !isZero(line.qty));
  if (isCountedWhole) return undefined;
  const {expiresOn, lot} =
    batchMeant(held, scanned) ?? (drawsOnBatches(draft) ? {} : scanned);
  return expiresOn ? {expiresOn, lot: lot ?? undefined} : undefined;
}

/** Replaces the line of that id, or else adds it after its product's others. */
export function putBatchLine(draft: Draft, line: GoodsLine): Draft {
  if (draft.lines.some(({id}) => id === line.id))
    return changeLine(draft, line.id, () => line);
  if (isFull(draft)) return draft;
  const lines = [...draft.lines];
  const last = linesOf(draft, line.productId).at(-1);
  lines.splice(last ? lines.indexOf(last) + 1 : lines.length, 0, line);
  return withLines(draft, lines);
}

/** A line on the same terms for another batch. It starts with whatever was just taken off this one. */
export function nextBatchLine(before: GoodsLine, after: GoodsLine, id: string) {
  const rest = dec(before.qty).minus(after.qty);
  return {...withBatch(after), id, qty: rest.gt(ZERO) ? rest.toString() : '1'};
}

/** A counted product's lines become one for each batch, which start as the count's other lines did. */
export function countByBatch(
  draft: Draft,
  line: GoodsLine,
  held: readonly Batch[],
  newLineId: () => string,
): Draft {
  const batches = held.filter(({qty}) => ZERO.lt(qty));
  // A count of an earlier day has other books than today's batches.
  const fromBooks =
    draft.filledFrom !== 'zero' &&
    sum(batches, ({qty}) => qty).eq(line.bookQty ?? ZERO);
  const apart = batches.map(batch => ({
    ...withBatch(line, batch),
    id: newLineId(),
    unit: line.baseUnit,
    factor: '1',
    qty: fromBooks ? dec(batch.qty).toString() : '0',
  }));
  return {
    ...draft,
    lines: draft.lines.flatMap(one => {
      if (one.id === line.id) return apart;
      return one.productId === line.productId ? [] : one;
    }),
  };
}

/** The lines that bring in goods which have expired, and which nobody has been asked about. */
export const receivedExpired = (draft: Draft, today: Day) =>
  receives(draft)
    ? draft.lines.filter(
        ({expiresOn, takenExpired}) =>
          expiresOn && expiresOn < (draft.date ?? today) && !takenExpired,
      )
    : [];

/** Of these lines of a purchase, those that brought the batch. */
export const linesBringing = <Line extends {sourceLine: number}>(
  lines: readonly Line[],
  purchase: Pick<PostedDocument, 'lines'>,
  batch: HeldBatch,
) =>
  lines.filter(({sourceLine}) => {
    const line = purchase.lines[sourceLine];
    return (
      line?.productId === batch.productId &&
      line.batches?.some(one => batchKey(one) === batchKey(batch))
    );
  });

/** Narrows the return of a whole purchase to what is held of one batch, on the terms of the lines that brought it. */
export function returnOfBatch(
  whole: Draft,
  purchase: Pick<PostedDocument, 'lines'>,
  product: Product,
  batch: HeldBatch,
): Draft {
  const blank = {...whole, lines: []};
  const tally = whole.sourceTally;
  if (!tally) return blank;
  const lines = linesBringing(tally.lines, purchase, batch);
  const line = productLine({id: '0', product, batch});
  const held = dec(batch.qty);
  const {unit, factor} =
    lines.find(sold => isZero(held.mod(sold.factor))) ?? line;
  const qty = held.div(factor).toString();
  return addAsSold(blank, {...tally, lines}, {...line, unit, factor, qty});
}
