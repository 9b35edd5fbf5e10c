import {dec, max, min, ZERO} from '../../numbers/decimal';
import {datedOf, less, negated, summedByBatch, totalOf} from '../batch';
import {drawFrom} from '../leaving';
import {inPlace, type BatchMove, type Moved} from './state';

/** Opening stock takes the batches stated for it, or else keeps those it had as far as its quantity allows. */
export function postOpening(move: BatchMove, entry: Moved) {
  const had = datedOf(
    summedByBatch(move.bookedFor(entry).filter(({kind}) => kind === 'open')),
  );
  const stated = move.occasion.openings?.find(inPlace(entry))?.batches;
  const excess = totalOf(had).minus(max(dec(entry.givenQty), ZERO));
  const stillHeld = had.map(one => ({
    ...one,
    qty: min(dec(one.qty), move.ledger.qtyOf(entry, one)).toFixed(),
  }));
  const dated = stated
    ? datedOf(less(stated, had))
    : drawFrom(stillHeld, max(excess, ZERO)).batches.map(negated);
  move.writeWithRest(move.causeOf(entry), dated, entry.qty);
}
