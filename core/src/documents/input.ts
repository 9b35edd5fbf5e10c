import {z} from 'zod';
import {MOST_NAMED} from '../bills/bill';
import * as field from '../checks/fields';
import {WRITE_OFF_REASONS} from '../losses/reasons';
import {MOST_PAYMENTS, paymentInput} from '../payments/payments';
import {perRecord} from './header';
import {NO_TAX_RATE} from './tax';
import {DOCUMENT_TYPES} from './types';

export const MOST_LINES = 5000;

export const LONGEST_WAIT_SECONDS = 366 * 24 * 60 * 60;

const line = z.object({
  productId: field.id.nullish(),
  /** A pack's unit. Left out, it is the product's own. */
  unit: field.text(field.TEXT_LIMITS.unit).nullish(),
  /** The pack's size as the caller knows it, so that a pack redefined since is refused, unless the post waited or is a correction. */
  factor: field.positiveQty.nullish(),
  qty: field.positiveQty.nullish(),
  price: field.price.nullish(),
  /** How many of the product's own unit the price is for. Left out, the price is for the line's unit. */
  priceFactor: field.positiveQty.nullish(),
  discount: field.discount.nullish(),
  /** On a linked return, the source's line that it takes back, from 0. With no price it is worth its share of that line. */
  sourceLine: z
    .int()
    .min(0)
    .max(MOST_LINES - 1)
    .nullish(),
  /** On a sales return: its goods are written off as they come back. */
  damaged: z.boolean().nullish(),
  /** The batch of a dated product that it brings, takes or counts. */
  expiresOn: field.day.nullish(),
  lot: field.optionalText(field.TEXT_LIMITS.code),
  countedQty: field.qty.nullish(),
  /** The stock that the counter was shown, in the product's own unit. */
  bookQty: field.signedQty.nullish(),
  /** Only a cash count's may be 0. */
  amount: field.amount.nullish(),
  accountId: field.id.nullish(),
  categoryId: field.id.nullish(),
  /** The card that a receipt's line tops up, or a payment's pays out. */
  memberCardId: field.id.nullish(),
  /** Left out, it is the partner's, or else the product's or category's. */
  taxRateId: z.union([field.id, z.literal(NO_TAX_RATE)]).nullish(),
});

/** The form of a post. What each type needs of it is checked in `shape.ts`. */
export const documentInput = z.object({
  id: field.id,
  type: z.enum(DOCUMENT_TYPES),
  /** Left out, it is the replaced document's, or else the day of the first Post in the company's time zone. */
  date: field.day.nullish(),
  /** How long ago Post was first tapped, by the caller's own clock. A repeat may differ in it. */
  waitedSeconds: z.number().min(0).max(LONGEST_WAIT_SECONDS).nullish(),
  /** The voided document that this one corrects. */
  replacesId: field.id.nullish(),
  ...perRecord('Id', () => field.id.nullish()),
  salespersonId: field.id.nullish(),
  memberCardId: field.id.nullish(),
  sourceId: field.id.nullish(),
  /** The order that a sale or purchase delivers. What its lines leave out, they take from the order. */
  orderId: field.id.nullish(),
  /** Confirms delivering more than the order has left. */
  exceedOrder: z.boolean().optional(),
  paid: field.amount.default('0.00'),
  /** All that is paid, in place of `paid` and `accountId`. */
  payments: z.array(paymentInput).max(MOST_PAYMENTS).nullish(),
  /** The cash handed over for a sale. It and the change are printed, and move nothing. */
  tendered: field.positiveAmount.nullish(),
  /** Below zero only where cash is rounded up. */
  waived: field.signedAmount.default('0.00'),
  /** The part of `waived` that takes the cash to the company's nearest step. */
  rounding: field.signedAmount.nullish(),
  refund: z.boolean().default(false),
  /** Why a write-off's goods leave. */
  reason: z.enum(WRITE_OFF_REASONS).nullish(),
  /** Whether its prices and amounts include tax. A linked return follows its source. */
  taxIncluded: z.boolean().default(false),
  /** The tax that a supplier's invoice states for a rate, where that is not what would be worked out. */
  taxes: z
    .array(z.object({taxRateId: field.id, tax: field.amount}))
    .max(MOST_LINES)
    .nullish(),
  /** Ignored. Release 1.4.0 sends it with a short delivery, and such a sale may still be waiting on a device. */
  pricedFor: z
    .array(z.object({productId: field.id, qty: field.positiveQty}))
    .max(MOST_LINES)
    .nullish(),
  /** The bills that a receipt or payment is for. The rest of it settles the oldest first. */
  settles: z
    .array(z.object({documentId: field.id, amount: field.positiveAmount}))
    .max(MOST_NAMED)
    .nullish(),
  /** The other side's number for it, such as a supplier's invoice or a customer's order. */
  reference: field.optionalText(field.TEXT_LIMITS.code),
  /** Asks for a refusal if the supplier's invoice of that reference has been entered already. */
  checkReference: z.boolean().default(false),
  note: field.note,
  /** The owner's confirmation of a sale past the customer's credit limit. */
  exceedCreditLimit: z.boolean().default(false),
  lines: z.array(line).min(1).max(MOST_LINES),
});

export type DocumentRequest = z.input<typeof documentInput>;
export type DocumentInput = z.output<typeof documentInput>;
export type LineInput = z.output<typeof line>;
