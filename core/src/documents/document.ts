import {z} from 'zod';
import {cashCount} from '../cash/cashCount';
import {namedBill} from '../bills/bill';
import {WRITE_OFF_REASONS} from '../losses/reasons';
import {cardAfter, postedPayment} from '../payments/payments';
import {perRecord} from './header';
import {documentLine} from './lines';
import {rateTotal} from './tax';
import {DOCUMENT_TYPES} from './types';

const text = z.string();
const maybe = text.nullable();

export const DOCUMENT_STATUSES = ['posted', 'voided'] as const;

/** Names and addresses are kept as they were at posting, so that a reprint never changes. */
export const documentSummary = z.object({
  id: text,
  type: z.enum(DOCUMENT_TYPES),
  number: text,
  date: text,
  status: z.enum(DOCUMENT_STATUSES),
  ...perRecord('Id', () => maybe),
  ...perRecord('Name', () => maybe),
  partnerAddress: maybe,
  partnerTaxNumber: maybe,
  /** Null on a document from before 1.3.0, which kept neither party's details. */
  companyName: maybe,
  companyAddress: maybe,
  companyTaxNumber: maybe,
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
  /** The order that it delivers. */
  orderId: maybe,
  orderNumber: maybe,
  refund: z.boolean(),
  /** Why a write-off's goods left. */
  reason: z.enum(WRITE_OFF_REASONS).nullable(),
  taxIncluded: z.boolean(),
  net: text,
  tax: text,
  taxes: z.array(rateTotal),
  total: text,
  paid: text,
  /** Empty where it was posted with just `paid` and `accountId`. */
  payments: z.array(postedPayment),
  tendered: maybe,
  change: maybe,
  waived: text,
  /** The part of `waived` that is cash rounding: below zero where the cash was rounded up. */
  rounding: text,
  cards: z.array(cardAfter),
  /** Points earned, or below zero given back. */
  points: z.number(),
  /** The partner's balance around this document. Absent with no partner, or for roles that may not see it. */
  balanceBefore: text.optional(),
  balanceAfter: text.optional(),
  /** On a bill, its date plus the credit days that its partner had then. */
  dueDate: maybe,
  /** What is still to pay of a bill today. Absent on other documents, and for roles that may not see the debt. */
  open: text.optional(),
  /** While some is open, its due date. If it has none, its date plus the partner's present credit days. */
  payBy: maybe.optional(),
  /** The bills that a receipt or payment named. */
  settles: z.array(namedBill),
  reference: maybe,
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
  /** Only on a cash count. */
  cashCount: cashCount.optional(),
});
export type PostedDocument = z.output<typeof postedDocument>;

/** A document that has passed every check and waits only for its number. */
export type UnnumberedDocument = Omit<PostedDocument, 'number'>;
