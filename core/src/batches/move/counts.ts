import {placeOf} from '../../books/replay';
import {baseQty} from '../../documents/amounts';
import {dec, fixed, max, min, ZERO, type Decimal} from '../../numbers/decimal';
import {
  batchKey,
  datedOf,
  isExpired,
  less,
  negated,
  NO_DATE,
  summedByBatch,
  totalOf,
  undated,
  type Batch,
} from '../batch';
import {drawFrom, firstThose, leavingBy} from '../leaving';
import type {Place} from '../ledger';
import {returnable} from './goods';
import type {BatchMove, Moved} from './state';

/** A difference with no batch named: a shortage leaves by soonest expiry, and a surplus has no date. */
function differenceBy(move: BatchMove, place: Place, qty: Decimal) {
  if (qty.gte(ZERO)) return undated(qty);
  const short = leavingBy(move.ledger.held(place), {qty: qty.neg()});
  return summedByBatch(
    [...short.batches, ...undated(dec(short.missing))].map(negated),
  );
}

export function postCount(move: BatchMove, entry: Moved) {
  const {lines = [], laterIds = []} = move.occasion;
  const counted = lines
    .filter(line => line.productId === entry.productId && line.expiresOn)
    .map(line => ({
      ...move.ledger.spelled(entry, line),
      qty: baseQty(line.countedQty ?? '0', line.factor).toFixed(),
    }));
  const cause = move.causeOf(entry, counted[0] ? 'batch_count' : 'count');
  // Even with no difference, so that it is known later how this was counted.
  move.ledger.write(cause, [{...NO_DATE, qty: fixed(ZERO, 'qty')}]);
  if (counted.length === 0)
    return move.ledger.write(cause, differenceBy(move, entry, dec(entry.qty)));

  const since = laterIds.flatMap(documentId =>
    move.bookedFor({...entry, documentId}),
  );
  const today = summedByBatch([...counted, ...since]).filter(one =>
    ZERO.lt(one.qty),
  );
  const dated = datedOf(less(today, move.ledger.held(entry)));
  move.writeWithRest(cause, dated, entry.qty);
}

/** What a count missed, with the batches that this change is about to take first. */
function likeliestFirst(
  move: BatchMove,
  missed: Batch[],
  own: readonly Moved[],
) {
  const [first] = own;
  if (!first) return missed;
  const named =
    first.postingSign === -1
      ? move.bookedFor(first)
      : [
          ...own.flatMap(entry => move.lineOf(entry) ?? []),
          ...returnable(move, first),
        ];
  const keys = new Set(datedOf(named).map(batchKey));
  const isGood = (one: Batch) =>
    first.type !== 'sale' || !isExpired(one, first.date);
  // Where nothing is known to take them, the shortage is undone from its end.
  const takes = first.postingSign === 1 && first.kind !== 'open';
  const ordered = takes ? firstThose(missed, isGood) : missed.reverse();
  return firstThose(ordered, one => keys.has(batchKey(one)));
}

/** A later count's shortage that shrinks is put back before anything leaves. */
export function undoShortage(
  move: BatchMove,
  count: Moved,
  own: readonly Moved[],
) {
  const booked = move.bookedFor(count).filter(({kind}) => kind !== 'cover');
  const [first] = booked;
  const qty = dec(count.qty);
  // It is from before the product was dated.
  if (!first && qty.gt(ZERO)) return move.ledger.add(count, NO_DATE, qty);

  const missed = likeliestFirst(move, summedByBatch(booked).map(negated), own);
  const most = first?.kind === 'batch_count' ? qty : min(qty, totalOf(missed));
  const {batches} = drawFrom(missed, max(most, ZERO));
  if (first) move.ledger.write(move.causeOf(count, first.kind), batches);
  if (batches.length > 0) move.found.set(placeOf(count), batches);
  move.pending.set(count, qty.minus(totalOf(batches)));
}

/** What a count found batch by batch stays true, whatever changes before it. */
export function recount(move: BatchMove, count: Moved, qty: Decimal) {
  const kind = move.bookedFor(count)[0]?.kind;
  if (kind === 'batch_count') {
    const moved = move.writtenIn(count);
    const dated = datedOf(less([], moved));
    return move.writeWithRest(move.causeOf(count, kind), dated, qty);
  }
  if (kind)
    move.ledger.write(move.causeOf(count), differenceBy(move, count, qty));
  else move.ledger.add(count, NO_DATE, qty);
}
