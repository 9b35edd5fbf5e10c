import {placeOf} from '../../books/replay';
import {
  dec,
  fixed,
  isZero,
  max,
  min,
  sum,
  ZERO,
  type Decimal,
} from '../../numbers/decimal';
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
  type BatchName,
} from '../batch';
import type {BatchEntry} from '../entries';
import {drawFrom, firstThose, leavingBy} from '../leaving';
import type {Place} from '../ledger';
import {inPlace, type BatchMove, type Moved} from './state';

/** The second movement of a line moves the batches of its first. */
export function passOn(move: BatchMove, entry: Moved) {
  const first = move.ledger
    .entriesOf(entry.documentId, entry.productId)
    .filter(({lineNo}) => lineNo === entry.lineNo);
  move.ledger.write(move.causeOf(entry), first.map(negated));
}

/** What a linked return's source moved and has not had back, its named line's first and "no date" last. */
export function returnable(move: BatchMove, entry: Moved) {
  const {sourceId, productId, sourceLine} = move.causeOf(entry);
  if (!sourceId) return [];
  const moves = ({kind}: BatchEntry) =>
    kind !== 'cover' && kind !== 'damaged_out';
  const went = move.ledger.entriesOf(sourceId, productId).filter(moves);
  const came = move.ledger.returnsOf(sourceId, productId).filter(moves);
  const leftOf = (entries: Batch[]) => {
    const net = summedByBatch(entries);
    const left = ZERO.lt(entry.qty) ? net.map(negated) : net;
    return firstThose(left, one => one.expiresOn);
  };
  const inAll = leftOf([...went, ...came]);
  const onLine = leftOf([
    ...went.filter(one => one.lineNo === sourceLine),
    ...came.filter(one => sourceLine !== null && one.sourceLine === sourceLine),
  ]).flatMap(one => {
    const same = inAll.filter(other => batchKey(other) === batchKey(one));
    return drawFrom(same, max(dec(one.qty), ZERO)).batches;
  });
  return [...onLine, ...firstThose(less(inAll, onLine), one => one.expiresOn)];
}

export function comeIn(move: BatchMove, entry: Moved) {
  const line = move.lineOf(entry);
  const {batches, missing} = drawFrom(
    line?.expiresOn
      ? [{...move.ledger.spelled(entry, line), qty: entry.qty}]
      : returnable(move, entry),
    entry.qty,
  );
  move.ledger.write(
    move.causeOf(entry),
    summedByBatch([...batches, ...undated(dec(missing))]),
  );
}

/** What these goods are known to have been: those of the document corrected, or those that a later count missed. */
function likely(move: BatchMove, entry: Moved) {
  const {replacesId} = move.occasion;
  const before = replacesId
    ? move
        .bookedFor({...entry, documentId: replacesId})
        .filter(
          ({postingSign, kind}) => postingSign === 1 && kind === entry.kind,
        )
    : [];
  const known =
    before.length > 0 ? before.map(negated) : move.found.get(placeOf(entry));
  return known ? summedByBatch([...known, ...move.bookedFor(entry)]) : [];
}

/** What a later count will put in "no date", less what was taken ahead of that. */
function surplusToCome(move: BatchMove, place: Place) {
  const counts = [...move.pending].filter(([count]) => inPlace(place)(count));
  const taken = min(move.ledger.qtyOf(place, NO_DATE), ZERO);
  return max(sum(counts, ([, qty]) => qty).plus(taken), ZERO);
}

function noteExpired(move: BatchMove, entry: Moved, expired: Decimal) {
  const {productId, warehouseId, date} = entry;
  const isGood = (one: Batch) => !isExpired(one, date) && one.expiresOn;
  const taken = move.bookedFor(entry).filter(one => !isExpired(one, date));
  const good = totalOf(move.ledger.held(entry).filter(isGood))
    .plus(move.ledger.qtyOf(entry, NO_DATE))
    .minus(totalOf(taken));
  const noted = move.expiries.find(inPlace(entry));
  if (noted) noted.expired = fixed(expired.plus(noted.expired), 'qty');
  else
    move.expiries.push({
      productId,
      warehouseId,
      available: fixed(max(good, ZERO), 'qty'),
      expired: fixed(expired, 'qty'),
    });
}

export function goOut(move: BatchMove, entry: Moved) {
  const {ledger} = move;
  const cause = move.causeOf(entry);
  const line = move.lineOf(entry);
  const soldOn = entry.type === 'sale' ? entry.date : undefined;
  const isBad = (one: Batch) => soldOn && isExpired(one, soldOn);
  const wanted = dec(entry.qty).neg();
  let left = wanted;
  let expired = ZERO;

  const write = (batches: Batch[]) => {
    ledger.write(cause, batches.map(negated));
    left = left.minus(totalOf(batches));
    expired = expired.plus(totalOf(batches.filter(isBad)));
  };
  const take = (offers: readonly Batch[]) => {
    for (const offer of offers) {
      const qty = min(dec(offer.qty), ledger.qtyOf(entry, offer)).toFixed();
      write(drawFrom([{...offer, qty}], left).batches);
    }
  };
  const next = (named?: Partial<BatchName>) =>
    isZero(left)
      ? []
      : leavingBy(ledger.held(entry), {...named, qty: left}, soldOn).batches;

  if (line?.expiresOn) {
    const name = {expiresOn: line.expiresOn, lot: line.lot ?? null};
    write(next(name));
    if (!isZero(left)) move.noteShort(entry, name, wanted.minus(left));
  } else if (entry.sourceId) {
    const brought = returnable(move, entry);
    take(brought);
    const [gone] = datedOf(returnable(move, entry));
    if (gone && !isZero(left)) move.noteShort(entry, gone, wanted.minus(left));
  } else take(likely(move, entry).filter(one => !isBad(one)));

  const rest = next();
  write(rest.filter(one => !isBad(one)));
  write(undated(min(left, surplusToCome(move, entry))));
  take(rest.filter(isBad));
  write(undated(left));
  if (!isZero(expired)) noteExpired(move, entry, expired);
}
