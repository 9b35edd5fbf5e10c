import type {Holding} from '../books/entries';
import {placeOf} from '../books/replay';
import {dec, fixed, sum, ZERO, type Decimal} from '../numbers/decimal';
import {codeKey} from '../records/rules';
import {batchKey, NO_DATE, type Batch, type BatchName} from './batch';
import type {BatchChange, BatchEntry, BatchFacts} from './entries';

export type Place = Pick<Holding, 'productId' | 'warehouseId'>;

/** An entry but for its batch. */
export type Cause = Omit<BatchEntry, keyof Batch>;

function file<Item>(lists: Map<string, Item[]>, key: string, item: Item) {
  const list = lists.get(key);
  if (list) list.push(item);
  else lists.set(key, [item]);
}

const spellingKey = (place: Place, name: BatchName) =>
  placeOf(place) + codeKey(batchKey(name));

/** Some products' batches and their entries, part-way through a change. */
export class BatchLedger {
  readonly written: BatchEntry[] = [];
  private readonly places = new Map<string, Map<string, Batch>>();
  private readonly first: BatchFacts['held'];
  private spellings?: Map<string, BatchName>;
  private readonly byDocument = new Map<string, BatchEntry[]>();
  private readonly bySource = new Map<string, BatchEntry[]>();

  constructor(
    {held, unread = [], earlier}: Omit<BatchFacts, 'productIds'>,
    holdings: readonly (Place & {qty: string})[],
  ) {
    this.first = held;
    for (const one of held) this.batchesIn(one).set(batchKey(one), one);
    for (const holding of holdings) {
      const dated = sum(this.batchesIn(holding).values(), one => one.qty);
      this.add(holding, NO_DATE, dec(holding.qty).minus(dated));
    }
    for (const rest of unread) this.add(rest, NO_DATE, dec(rest.qty).neg());
    for (const entry of earlier) this.index(entry);
  }

  private batchesIn(place: Place) {
    const key = placeOf(place);
    let batches = this.places.get(key);
    if (!batches) this.places.set(key, (batches = new Map()));
    return batches;
  }

  private index(entry: BatchEntry) {
    const {documentId, sourceId, productId} = entry;
    file(this.byDocument, documentId + productId, entry);
    if (sourceId) file(this.bySource, sourceId + productId, entry);
  }

  held = (place: Place) => [...this.batchesIn(place).values()];

  qtyOf = (place: Place, name: BatchName) =>
    dec(this.batchesIn(place).get(batchKey(name))?.qty ?? ZERO);

  /** A lot is one lot whatever its letter case, and keeps the spelling that it came with. */
  spelled(place: Place, {expiresOn = null, lot = null}: Partial<BatchName>) {
    this.spellings ??= new Map(
      this.first.map(one => [spellingKey(one, one), one]),
    );
    const key = spellingKey(place, {expiresOn, lot});
    const name = {expiresOn, lot: this.spellings.get(key)?.lot ?? lot};
    this.spellings.set(key, name);
    return name;
  }

  /** With no document, the product's opening entries are among them. */
  entriesOf = (documentId: string | null, productId: string) =>
    this.byDocument.get(documentId + productId) ?? [];

  returnsOf = (sourceId: string, productId: string) =>
    this.bySource.get(sourceId + productId) ?? [];

  /** Changes a quantity with no entry. */
  add(place: Place, {expiresOn, lot}: BatchName, change: Decimal) {
    const name = {expiresOn, lot};
    const qty = fixed(this.qtyOf(place, name).plus(change), 'qty');
    this.batchesIn(place).set(batchKey(name), {expiresOn, lot, qty});
  }

  write(cause: Cause, batches: readonly Batch[]) {
    for (const {expiresOn, lot, qty} of batches) {
      const entry = {...cause, expiresOn, lot, qty};
      this.add(cause, entry, dec(qty));
      this.index(entry);
      this.written.push(entry);
    }
  }

  change(): BatchChange {
    const touched = new Map(
      this.written
        .filter(entry => entry.expiresOn)
        .map(entry => [placeOf(entry) + batchKey(entry), entry]),
    );
    const held = [...touched.values()].map(entry => ({
      productId: entry.productId,
      warehouseId: entry.warehouseId,
      expiresOn: entry.expiresOn,
      lot: entry.lot,
      qty: fixed(this.qtyOf(entry, entry), 'qty'),
    }));
    return {entries: this.written, held};
  }
}
