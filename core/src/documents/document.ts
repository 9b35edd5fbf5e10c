import {z} from 'zod';
import {DOCUMENT_TYPES} from './types';

const text = z.string();
const maybe = text.nullable();

const documentLine = z.object({
  productId: maybe,
  categoryId: maybe,
  accountId: maybe,
  code: maybe,
  /** The product's name, or else the category's, or else the account's, when it was posted. */
  name: text,
  spec: maybe,
  unit: maybe,
  factor: maybe,
  /** On a count, the difference from the books in the product's own unit, on its first line. */
  qty: maybe,
  price: maybe,
  /** How many of the product's own unit the price is for, as on a broken pack. Null where it is for the line's unit. */
  priceFactor: maybe,
  discount: maybe,
  /** On a linked return, the source's line that it named, from 0. */
  sourceLine: z.int().nullable(),
  /** On a linked return, its share of the stock that the source moved. Any other line moves quantity × factor, rounded. */
  baseQty: maybe,
  countedQty: maybe,
  /** On a count, what the books held, in the product's own unit, on its first line. */
  bookQty: maybe,
  amount: text,
  /** The stock cost of one unit of the line. Absent for roles that may not see it. */
  cost: text.optional(),
});
export type DocumentLine = z.output<typeof documentLine>;

export const DOCUMENT_STATUSES = ['posted', 'voided'] as const;

/** Names are kept as they were at posting, so that a reprint never changes. */
export const documentSummary = z.object({
  id: text,
  type: z.enum(DOCUMENT_TYPES),
  number: text,
  date: text,
  status: z.enum(DOCUMENT_STATUSES),
  partnerId: maybe,
  partnerName: maybe,
  warehouseId: maybe,
  warehouseName: maybe,
  toWarehouseId: maybe,
  toWarehouseName: maybe,
  accountId: maybe,
  accountName: maybe,
  toAccountId: maybe,
  toAccountName: maybe,
  salespersonId: text,
  salespersonName: text,
  memberCardId: maybe,
  memberCardNo: maybe,
  /** What the card gave when this was posted. */
  memberCardDiscount: maybe,
  sourceId: maybe,
  sourceNumber: maybe,
  /** The voided document that it corrects. */
  replacesId: maybe,
  replacesNumber: maybe,
  refund: z.boolean(),
  total: text,
  paid: text,
  waived: text,
  /** Points earned, or below zero given back. */
  points: z.number(),
  /** The partner's balance around this document. Absent with no partner, or for roles that may not see it. */
  balanceBefore: text.optional(),
  balanceAfter: text.optional(),
  note: maybe,
  createdBy: text,
  createdByName: text,
  createdAt: text,
  /** When Post was first tapped, if it waited. A correction that takes another's place has that one's. */
  waitedSince: maybe,
  voidedAt: maybe,
  voidedByName: maybe,
  voidReason: maybe,
});
export type DocumentSummary = z.output<typeof documentSummary>;

export const postedDocument = documentSummary.extend({
  lines: z.array(documentLine),
});
export type PostedDocument = z.output<typeof postedDocument>;

/** A document that has passed every check and waits only for its number. */
export type UnnumberedDocument = Omit<PostedDocument, 'number'>;
