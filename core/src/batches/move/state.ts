import type {StockEntry} from '../../books/entries';
import {placeOf, type Shortage} from '../../books/replay';
import {dec, fixed, type Decimal} from '../../numbers/decimal';
import {totalOf, undated, type Batch, type BatchName} from '../batch';
import type {OpeningBatches} from '../entries';
import type {BatchLedger, Cause, Place} from '../ledger';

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

export const inPlace = (place: Place) => (other: Place) =>
  placeOf(other) === placeOf(place);

/** One post, void or opening, part-way through moving its batches. */
export class BatchMove {
  readonly shortages: Shortage[] = [];
  readonly expiries: Expiry[] = [];
  /** What later counts gave back, by place, because this change explains what they missed. */
  readonly found = new Map<string, Batch[]>();
  /** What their differences have still to change by. */
  readonly pending = new Map<Moved, Decimal>();
  private readonly start: number;

  constructor(
    readonly ledger: BatchLedger,
    readonly occasion: Occasion,
  ) {
    this.start = ledger.written.length;
  }

  /** The entries that this change has made there so far. */
  writtenIn = (place: Place) =>
    this.ledger.written.slice(this.start).filter(inPlace(place));

  lineOf = ({lineNo}: Moved) => this.occasion.lines?.[lineNo];

  causeOf(entry: Moved, kind: Cause['kind'] = entry.kind): Cause {
    const {productId, warehouseId, documentId, lineNo, sourceId} = entry;
    const {postingSign} = entry;
    const sourceLine =
      (sourceId ? this.lineOf(entry)?.sourceLine : null) ?? null;
    const where = {productId, warehouseId, documentId, lineNo};
    return {...where, sourceId, sourceLine, postingSign, kind};
  }

  bookedFor = (entry: Place & Pick<Moved, 'documentId'>) =>
    this.ledger
      .entriesOf(entry.documentId, entry.productId)
      .filter(inPlace(entry));

  noteShort(place: Place, name: BatchName, available: Decimal) {
    this.shortages.push({
      productId: place.productId,
      warehouseId: place.warehouseId,
      available: fixed(available, 'qty'),
      batch: {expiresOn: name.expiresOn, lot: name.lot},
    });
  }

  /** Writes these changes of dated batches, and whatever else of `qty` under "no date". */
  writeWithRest(cause: Cause, dated: Batch[], qty: Decimal | string) {
    const rest = undated(dec(qty).minus(totalOf(dated)));
    this.ledger.write(cause, [...rest, ...dated]);
  }
}
