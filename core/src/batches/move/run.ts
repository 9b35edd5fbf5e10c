import {isSecondLeg} from '../../books/entries';
import {placeOf} from '../../books/replay';
import {groupBy} from '../../collections/groups';
import {fixed, isZero, sum, ZERO} from '../../numbers/decimal';
import {datedOf, negated, NO_DATE, summedByBatch, totalOf} from '../batch';
import {firstThose, leavingBy} from '../leaving';
import type {BatchLedger, Cause} from '../ledger';
import {postCount, recount, undoShortage} from './counts';
import {comeIn, goOut, passOn} from './goods';
import {postOpening} from './openings';
import {BatchMove, inPlace, type Moved, type Occasion} from './state';

function post(move: BatchMove, entry: Moved) {
  if (entry.kind === 'open') postOpening(move, entry);
  else if (entry.kind === 'count') postCount(move, entry);
  else if (isSecondLeg(entry.kind)) passOn(move, entry);
  else if (ZERO.lt(entry.qty)) comeIn(move, entry);
  else goOut(move, entry);
}

/** A document from before its product was dated has no entries, and goes back to "no date". */
function reverse(move: BatchMove, own: readonly Moved[]) {
  for (const entries of groupBy(own, placeOf).values()) {
    const [place] = entries;
    const booked = move.bookedFor(place);
    for (const entry of booked) {
      const cause = {
        ...entry,
        postingSign: entry.postingSign ? -1 : 0,
      } as const;
      move.ledger.write(cause, [negated(entry)]);
    }
    const unbooked = sum(entries, one => one.qty).plus(totalOf(booked));
    move.ledger.add(place, NO_DATE, unbooked);
  }
}

/** Leaves no dated batch below zero, and "no date" only where nothing else is held. */
function settle(move: BatchMove, entry: Moved) {
  const {ledger} = move;
  const cause: Cause = {
    ...move.causeOf(entry, 'cover'),
    documentId: entry.postingSign === 1 ? entry.documentId : null,
    sourceId: null,
    sourceLine: null,
    postingSign: 0,
  };
  const moved = summedByBatch(datedOf(move.writtenIn(entry)));
  for (const one of moved) {
    const qty = ledger.qtyOf(entry, one);
    if (qty.gte(ZERO)) continue;
    move.noteShort(entry, one, qty.minus(one.qty));
    move.writeWithRest(cause, [{...one, qty: fixed(qty.neg(), 'qty')}], ZERO);
  }
  const owed = ledger.qtyOf(entry, NO_DATE).neg();
  if (owed.lte(ZERO)) return;
  const {batches} = leavingBy(ledger.held(entry), {qty: owed});
  move.writeWithRest(cause, batches.map(negated), ZERO);
}

/**
 * Moves batches as one change's stock entries say. It always ends with sound
 * batches, and gives what it had to bend for the caller to refuse.
 */
export function moveBatches(
  ledger: BatchLedger,
  entries: readonly Moved[],
  occasion: Occasion,
) {
  const move = new BatchMove(ledger, occasion);
  const own = entries.filter(entry => entry.postingSign !== 0);
  for (const count of entries)
    if (count.postingSign === 0 && !isZero(count.qty))
      undoShortage(move, count, own.filter(inPlace(count)));
  if (own[0]?.postingSign === -1) reverse(move, own);
  else
    for (const entry of firstThose(own, one => move.lineOf(one)?.expiresOn))
      post(move, entry);
  for (const [count, qty] of move.pending) recount(move, count, qty);
  for (const [first] of groupBy(own, placeOf).values()) settle(move, first);
  return {shortages: move.shortages, expiries: move.expiries};
}
