import {isSecondLeg, type StockEntry} from '../books/entries';
import {placeOf, type Shortage} from '../books/replay';
import {groupBy} from '../collections/groups';
import {baseQty} from '../documents/amounts';
import {
  dec,
  fixed,
  isZero,
  max,
  min,
  sum,
  ZERO,
  type Decimal,
} from '../numbers/decimal';
import {
  batchKey,
  isExpired,
  negated,
  NO_DATE,
  summedByBatch,
  type Batch,
  type BatchName,
} from './batch';
import type {BatchEntry, OpeningBatches} from './entries';
import {drawFrom, leavingBy, firstThose} from './leaving';
import type {BatchLedger, Cause, Place} from './ledger';

export type Moved = Pick<
  StockEntry,
  | 'productId'
  | 'warehouseId'
  | 'documentId'
  | 'type'
  | 'date'
  | 'lineNo'
  | 'sourceId'
  | 'postingSign'
  | 'kind'
  | 'qty'
  | 'givenQty'
>;

export interface NamingLine extends Partial<BatchName> {
  productId: string | null;
  sourceLine: number | null;
  factor: string | null;
  countedQty: string | null;
}

/** What the stock entries of one post, void or opening do not say. */
export interface Occasion {
  lines?: readonly NamingLine[];
  replacesId?: string | null;
  /** For a count, the documents that happened after it and were posted before it. */
  laterIds?: readonly string[];
  openings?: readonly OpeningBatches[];
}

/** A sale that only expired batches could cover. */
export interface Expiry extends Place {
  /** What it could have had of good ones, and what it took of the others. */
  available: string;
  expired: string;
}

const undated = (qty: Decimal): Batch[] =>
  isZero(qty) ? [] : [{...NO_DATE, qty: fixed(qty, 'qty')}];
const totalOf = (batches: readonly Batch[]) => sum(batches, one => one.qty);
const datedOf = <Named extends Partial<BatchName>>(batches: readonly Named[]) =>
  batches.filter(one => one.expiresOn);
const less = (some: readonly Batch[], others: readonly Batch[]) =>
  summedByBatch([...some, ...others.map(negated)]);
const inPlace = (place: Place) => (other: Place) =>
  placeOf(other) === placeOf(place);

/**
 * Moves batches as one change's stock entries say. It always ends with sound
 * batches, and notes what it had to bend for the caller to refuse.
 */
export class BatchMove {
  readonly shortages: Shortage[] = [];
  readonly expiries: Expiry[] = [];
  private readonly start: number;
  /** What later counts gave back, by place, because this change explains what they missed. */
  private readonly found = new Map<string, Batch[]>();
  /** What their differences have still to change by. */
  private readonly pending = new Map<Moved, Decimal>();

  constructor(
    private readonly ledger: BatchLedger,
    private readonly occasion: Occasion,
  ) {
    this.start = ledger.written.length;
  }

  run(entries: readonly Moved[]) {
    const own = entries.filter(entry => entry.postingSign !== 0);
    for (const count of entries)
      if (count.postingSign === 0 && !isZero(count.qty))
        this.undoShortage(count, own.filter(inPlace(count)));
    if (own[0]?.postingSign === -1) this.reverse(own);
    else
      for (const entry of firstThose(own, one => this.lineOf(one)?.expiresOn))
        this.post(entry);
    for (const [count, qty] of this.pending) this.recount(count, qty);
    for (const [first] of groupBy(own, placeOf).values()) this.settle(first);
    return this;
  }

  private lineOf = ({lineNo}: Moved) => this.occasion.lines?.[lineNo];

  private causeOf(entry: Moved, kind: Cause['kind'] = entry.kind): Cause {
    const {productId, warehouseId, documentId, lineNo, sourceId} = entry;
    const {postingSign} = entry;
    const sourceLine =
      (sourceId ? this.lineOf(entry)?.sourceLine : null) ?? null;
    const where = {productId, warehouseId, documentId, lineNo};
    return {...where, sourceId, sourceLine, postingSign, kind};
  }

  private bookedFor = (entry: Place & Pick<Moved, 'documentId'>) =>
    this.ledger
      .entriesOf(entry.documentId, entry.productId)
      .filter(inPlace(entry));

  private noteShort(place: Place, name: BatchName, available: Decimal) {
    this.shortages.push({
      productId: place.productId,
      warehouseId: place.warehouseId,
      available: fixed(available, 'qty'),
      batch: {expiresOn: name.expiresOn, lot: name.lot},
    });
  }

  private post(entry: Moved) {
    if (entry.kind === 'open') this.open(entry);
    else if (entry.kind === 'count') this.count(entry);
    else if (isSecondLeg(entry.kind)) this.passOn(entry);
    else if (ZERO.lt(entry.qty)) this.comeIn(entry);
    else this.goOut(entry);
  }

  /** The second movement of a line moves the batches of its first. */
  private passOn(entry: Moved) {
    const first = this.ledger
      .entriesOf(entry.documentId, entry.productId)
      .filter(({lineNo}) => lineNo === entry.lineNo);
    this.ledger.write(this.causeOf(entry), first.map(negated));
  }

  /** What a linked return's source moved and has not had back, its named line's first and "no date" last. */
  private returnable(entry: Moved) {
    const {sourceId, productId, sourceLine} = this.causeOf(entry);
    if (!sourceId) return [];
    const moves = ({kind}: BatchEntry) =>
      kind !== 'cover' && kind !== 'damaged_out';
    const went = this.ledger.entriesOf(sourceId, productId).filter(moves);
    const came = this.ledger.returnsOf(sourceId, productId).filter(moves);
    const leftOf = (entries: Batch[]) => {
      const net = summedByBatch(entries);
      const left = ZERO.lt(entry.qty) ? net.map(negated) : net;
      return firstThose(left, one => one.expiresOn);
    };
    const inAll = leftOf([...went, ...came]);
    const onLine = leftOf([
      ...went.filter(one => one.lineNo === sourceLine),
      ...came.filter(
        one => sourceLine !== null && one.sourceLine === sourceLine,
      ),
    ]).flatMap(one => {
      const same = inAll.filter(other => batchKey(other) === batchKey(one));
      return drawFrom(same, max(dec(one.qty), ZERO)).batches;
    });
    return [
      ...onLine,
      ...firstThose(less(inAll, onLine), one => one.expiresOn),
    ];
  }

  private comeIn(entry: Moved) {
    const line = this.lineOf(entry);
    const {batches, missing} = drawFrom(
      line?.expiresOn
        ? [{...this.ledger.spelled(entry, line), qty: entry.qty}]
        : this.returnable(entry),
      entry.qty,
    );
    this.ledger.write(
      this.causeOf(entry),
      summedByBatch([...batches, ...undated(dec(missing))]),
    );
  }

  /** What these goods are known to have been: those of the document corrected, or those that a later count missed. */
  private likely(entry: Moved) {
    const {replacesId} = this.occasion;
    const before = replacesId
      ? this.bookedFor({...entry, documentId: replacesId}).filter(
          ({postingSign, kind}) => postingSign === 1 && kind === entry.kind,
        )
      : [];
    const known =
      before.length > 0 ? before.map(negated) : this.found.get(placeOf(entry));
    return known ? summedByBatch([...known, ...this.bookedFor(entry)]) : [];
  }

  private goOut(entry: Moved) {
    const {ledger} = this;
    const cause = this.causeOf(entry);
    const line = this.lineOf(entry);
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
      if (!isZero(left)) this.noteShort(entry, name, wanted.minus(left));
    } else if (entry.sourceId) {
      const brought = this.returnable(entry);
      take(brought);
      const [gone] = datedOf(this.returnable(entry));
      if (gone && !isZero(left))
        this.noteShort(entry, gone, wanted.minus(left));
    } else take(this.likely(entry).filter(one => !isBad(one)));

    const rest = next();
    write(rest.filter(one => !isBad(one)));
    write(undated(min(left, this.surplusToCome(entry))));
    take(rest.filter(isBad));
    write(undated(left));
    if (!isZero(expired)) this.noteExpired(entry, expired);
  }

  /** What a later count will put in "no date", less what was taken ahead of that. */
  private surplusToCome(place: Place) {
    const counts = [...this.pending].filter(([count]) => inPlace(place)(count));
    const taken = min(this.ledger.qtyOf(place, NO_DATE), ZERO);
    return max(sum(counts, ([, qty]) => qty).plus(taken), ZERO);
  }

  private noteExpired(entry: Moved, expired: Decimal) {
    const {productId, warehouseId, date} = entry;
    const isGood = (one: Batch) => !isExpired(one, date) && one.expiresOn;
    const taken = this.bookedFor(entry).filter(one => !isExpired(one, date));
    const good = totalOf(this.ledger.held(entry).filter(isGood))
      .plus(this.ledger.qtyOf(entry, NO_DATE))
      .minus(totalOf(taken));
    const noted = this.expiries.find(inPlace(entry));
    if (noted) noted.expired = fixed(expired.plus(noted.expired), 'qty');
    else
      this.expiries.push({
        productId,
        warehouseId,
        available: fixed(max(good, ZERO), 'qty'),
        expired: fixed(expired, 'qty'),
      });
  }

  /** A difference with no batch named: a shortage leaves by soonest expiry, and a surplus has no date. */
  private differenceBy(place: Place, qty: Decimal) {
    if (qty.gte(ZERO)) return undated(qty);
    const short = leavingBy(this.ledger.held(place), {qty: qty.neg()});
    return summedByBatch(
      [...short.batches, ...undated(dec(short.missing))].map(negated),
    );
  }

  /** Writes these changes of dated batches, and whatever else of `qty` under "no date". */
  private writeWithRest(cause: Cause, dated: Batch[], qty: Decimal | string) {
    const rest = undated(dec(qty).minus(totalOf(dated)));
    this.ledger.write(cause, [...rest, ...dated]);
  }

  private count(entry: Moved) {
    const {lines = [], laterIds = []} = this.occasion;
    const counted = lines
      .filter(line => line.productId === entry.productId && line.expiresOn)
      .map(line => ({
        ...this.ledger.spelled(entry, line),
        qty: baseQty(line.countedQty ?? '0', line.factor).toFixed(),
      }));
    const cause = this.causeOf(entry, counted[0] ? 'batch_count' : 'count');
    // Even with no difference, so that it is known later how this was counted.
    this.ledger.write(cause, [{...NO_DATE, qty: fixed(ZERO, 'qty')}]);
    if (counted.length === 0)
      return this.ledger.write(cause, this.differenceBy(entry, dec(entry.qty)));

    const since = laterIds.flatMap(documentId =>
      this.bookedFor({...entry, documentId}),
    );
    const today = summedByBatch([...counted, ...since]).filter(one =>
      ZERO.lt(one.qty),
    );
    const dated = datedOf(less(today, this.ledger.held(entry)));
    this.writeWithRest(cause, dated, entry.qty);
  }

  /** What a count missed, with the batches that this change is about to take first. */
  private likeliestFirst(missed: Batch[], own: readonly Moved[]) {
    const [first] = own;
    if (!first) return missed;
    const named =
      first.postingSign === -1
        ? this.bookedFor(first)
        : [
            ...own.flatMap(entry => this.lineOf(entry) ?? []),
            ...this.returnable(first),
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
  private undoShortage(count: Moved, own: readonly Moved[]) {
    const booked = this.bookedFor(count).filter(({kind}) => kind !== 'cover');
    const [first] = booked;
    const qty = dec(count.qty);
    // It is from before the product was dated.
    if (!first && qty.gt(ZERO)) return this.ledger.add(count, NO_DATE, qty);

    const missed = this.likeliestFirst(summedByBatch(booked).map(negated), own);
    const most =
      first?.kind === 'batch_count' ? qty : min(qty, totalOf(missed));
    const {batches} = drawFrom(missed, max(most, ZERO));
    if (first) this.ledger.write(this.causeOf(count, first.kind), batches);
    if (batches.length > 0) this.found.set(placeOf(count), batches);
    this.pending.set(count, qty.minus(totalOf(batches)));
  }

  /** What a count found batch by batch stays true, whatever changes before it. */
  private recount(count: Moved, qty: Decimal) {
    const kind = this.bookedFor(count)[0]?.kind;
    if (kind === 'batch_count') {
      const moved = this.ledger.written
        .slice(this.start)
        .filter(inPlace(count));
      const dated = datedOf(less([], moved));
      return this.writeWithRest(this.causeOf(count, kind), dated, qty);
    }
    if (kind)
      this.ledger.write(this.causeOf(count), this.differenceBy(count, qty));
    else this.ledger.add(count, NO_DATE, qty);
  }

  private open(entry: Moved) {
    const had = datedOf(
      summedByBatch(this.bookedFor(entry).filter(({kind}) => kind === 'open')),
    );
    const stated = this.occasion.openings?.find(inPlace(entry))?.batches;
    const excess = totalOf(had).minus(max(dec(entry.givenQty), ZERO));
    const stillHeld = had.map(one => ({
      ...one,
      qty: min(dec(one.qty), this.ledger.qtyOf(entry, one)).toFixed(),
    }));
    const dated = stated
      ? datedOf(less(stated, had))
      : drawFrom(stillHeld, max(excess, ZERO)).batches.map(negated);
    this.writeWithRest(this.causeOf(entry), dated, entry.qty);
  }

  /** A document from before its product was dated has no entries, and goes back to "no date". */
  private reverse(own: readonly Moved[]) {
    for (const entries of groupBy(own, placeOf).values()) {
      const [place] = entries;
      const booked = this.bookedFor(place);
      for (const entry of booked) {
        const cause = {
          ...entry,
          postingSign: entry.postingSign ? -1 : 0,
        } as const;
        this.ledger.write(cause, [negated(entry)]);
      }
      const unbooked = sum(entries, one => one.qty).plus(totalOf(booked));
      this.ledger.add(place, NO_DATE, unbooked);
    }
  }

  /** Leaves no dated batch below zero, and "no date" only where nothing else is held. */
  private settle(entry: Moved) {
    const {ledger} = this;
    const cause: Cause = {
      ...this.causeOf(entry, 'cover'),
      documentId: entry.postingSign === 1 ? entry.documentId : null,
      sourceId: null,
      sourceLine: null,
      postingSign: 0,
    };
    const moved = summedByBatch(
      datedOf(ledger.written.slice(this.start).filter(inPlace(entry))),
    );
    for (const one of moved) {
      const qty = ledger.qtyOf(entry, one);
      if (qty.gte(ZERO)) continue;
      this.noteShort(entry, one, qty.minus(one.qty));
      this.writeWithRest(cause, [{...one, qty: fixed(qty.neg(), 'qty')}], ZERO);
    }
    const owed = ledger.qtyOf(entry, NO_DATE).neg();
    if (owed.lte(ZERO)) return;
    const {batches} = leavingBy(ledger.held(entry), {qty: owed});
    this.writeWithRest(cause, batches.map(negated), ZERO);
  }
}
