import type {MovementKind} from '../books/entries';
import type {Batch, BatchName, HeldBatch} from './batch';

/** What a movement did to one batch. Entries are in the order of posting, and are never worked out again. */
export interface BatchEntry extends HeldBatch {
  /** Null on opening stock, and on a `cover` that follows from it or from a void. */
  documentId: string | null;
  lineNo: number;
  /** On a linked return, its source, and the line of that which it named. */
  sourceId: string | null;
  sourceLine: number | null;
  /** 1 when posted, -1 when voided, 0 when a count's difference changes. */
  postingSign: 1 | 0 | -1;
  /** A `batch_count` went batch by batch. A `cover` made up for "no date" being below zero. */
  kind: MovementKind | 'batch_count' | 'cover';
}

/** What a change to dated products needs to know of them. */
export interface BatchFacts {
  productIds: ReadonlySet<string>;
  /** Their batches without "no date". */
  held: readonly HeldBatch[];
  /** What stands in later batches, where the change cannot reach them and they were left out. */
  unread?: readonly Omit<HeldBatch, keyof BatchName>[];
  /** The entries of the documents that it refers to or works out again, and of their returns. */
  earlier: readonly BatchEntry[];
}

export interface BatchChange {
  entries: BatchEntry[];
  /** The batches that changed, as they now stand. */
  held: HeldBatch[];
}

export interface OpeningBatches {
  productId: string;
  warehouseId: string;
  /** Left out, the dates that it had stay as far as the quantity allows. */
  batches?: readonly Batch[];
}
