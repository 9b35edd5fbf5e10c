import type {BatchName} from '../batches/batch';

interface NamedProduct {
  productId: string;
  name: string;
  unit: string;
}

/** Quantities here are in the product's own unit. */
type AboutProducts<Facts> = {
  productIds: string[];
  products: (NamedProduct & Facts)[];
};

/** Why the books turn down a post or void, and what each refusal tells. */
export interface BookRefusals {
  /** With `countedOn`, it is short just before the count of that day. */
  insufficient_stock: AboutProducts<{
    warehouseId: string;
    available: string;
    countedOn?: string;
    /** Set where it is this batch that is short, and `available` is then the batch's. */
    batch?: BatchName;
  }>;
  /** `available` is what is still in date, and `expired` what the sale needs beyond that. */
  expired_stock: AboutProducts<{
    warehouseId: string;
    available: string;
    expired: string;
  }>;
  book_changed: AboutProducts<{bookQty: string}>;
  over_return: AboutProducts<{returnable: string; highestPrice: string}>;
  /** The van's other settlement. */
  already_settled: {id: string; number: string};
  /** `left` is the most that each bill can still be named for. */
  over_settled: {bills: {documentId: string; number: string; left: string}[]};
  id_reused: Record<never, never>;
  has_returns: {numbers: string[]};
  /** The figures are for those who may see what customers owe. */
  credit_limit: {limit?: string; available?: string};
  /** The card that would go below zero, and what it holds. */
  card_balance: {memberCardId: string; cardNo: string; balance: string};
  /** The document that has the reference already. */
  repeated_reference: {documentId: string; number: string; date: string};
  period_locked: {closedThrough: string};
  /** `limit` is the most later movements that one post or void values again. */
  too_far_back: {limit: number};
  undated_too_long: {limit: number};
}
