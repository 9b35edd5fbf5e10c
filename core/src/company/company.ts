import {z} from 'zod';
import * as field from '../checks/fields';
import {isTimeZone} from '../dates/calendar';
import {isCurrency} from '../numbers/currencies';
import {CASH_STEPS} from '../payments/cash';
import {PAPER_SIZES} from '../printouts/printout';
import {SCALE_LABELS} from '../scales/labels';

const detail = z.string().nullable().default(null);

export const company = z.object({
  id: z.string(),
  name: z.string(),
  currency: z.string(),
  timeZone: z.string(),
  /** The most that staff other than the owner and bookkeeper may round off. */
  waiveLimit: z.string(),
  /** The step to which cash is rounded. Null until the owner chooses one: see `cashStepOf`. */
  cashStep: detail,
  /** How many days back those staff may date a document. The default is for a company that 1.1.0 stored on a phone. */
  backdateDays: z.int().default(14),
  /** The share by which those staff may sell below the agreed or list price. Null for any. */
  priceLimit: detail,
  /** Whether the app offers orders. Writing the first one turns it on. */
  usesOrders: z.boolean().default(false),
  /** How many days before a batch expires it is warned of. */
  expiryDays: z.int().default(30),
  /** What the figure on a scale's label is. */
  scaleLabels: z.enum(SCALE_LABELS).default('none'),
  /** What the country calls the tax, such as VAT. */
  taxName: z.string().nullable().default(null),
  retailIncludesTax: z.boolean().default(true),
  wholesaleIncludesTax: z.boolean().default(false),
  /** The rate that the app gives a new product. */
  defaultTaxRateId: z.string().nullable().default(null),
  address: detail,
  phone: detail,
  email: detail,
  taxNumber: detail,
  /** How to pay, as invoices say it. */
  paymentDetails: detail,
  /** Null until the owner chooses one. */
  paperSize: z.enum(PAPER_SIZES).nullable().default(null),
  logoUrl: detail,
  /** The last day of the closed period. */
  closedThrough: z.string().nullable(),
  createdAt: z.string(),
});
export type Company = z.output<typeof company>;

const timeZone = field.text(64).refine(isTimeZone, field.problem('invalid'));

const currency = z
  .string()
  .trim()
  .toUpperCase()
  .min(1)
  .refine(isCurrency, field.problem('invalid'))
  .describe('An ISO 4217 code');

export const newCompany = z.object({
  name: field.name,
  currency,
  timeZone,
  ownerName: field.name,
});

export const taxSettings = z.object({
  taxName: field.optionalText(20),
  retailIncludesTax: z.boolean(),
  wholesaleIncludesTax: z.boolean(),
  defaultTaxRateId: field.id.nullable(),
});

/** What invoices and statements say of the company. */
export const businessProfile = z.object({
  name: field.name,
  address: field.note,
  phone: field.optionalText(field.TEXT_LIMITS.code),
  email: field.email,
  taxNumber: field.optionalText(field.TEXT_LIMITS.code),
  paymentDetails: field.note,
  paperSize: z.enum(PAPER_SIZES),
});

const LETTER_CURRENCIES =
  'USD CAD MXN BZD CLP COP CRC DOP GTQ HNL NIO PAB PHP VES';

/** The size that the owner chose, or else the usual one where the company's currency is used. */
export const paperOf = ({paperSize, currency}: Company) =>
  paperSize ?? (LETTER_CURRENCIES.includes(currency) ? 'letter' : 'a4');

export const companyChanges = z
  .object({
    ...businessProfile.shape,
    currency,
    timeZone,
    waiveLimit: field.amount,
    cashStep: field.amount.refine(
      step => CASH_STEPS.includes(step),
      field.problem('invalid'),
    ),
    // Never 0, which would refuse a sale that is on its way at midnight.
    backdateDays: z.int().min(1).max(9999),
    priceLimit: field.discount.nullable(),
    expiryDays: z.int().min(0).max(3650),
    usesOrders: z.boolean(),
    scaleLabels: z.enum(SCALE_LABELS),
    ...taxSettings.shape,
  })
  .partial();
