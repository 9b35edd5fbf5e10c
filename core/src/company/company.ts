import {z} from 'zod';
import * as field from '../checks/fields';
import {isTimeZone} from '../dates/calendar';
import {isCurrency} from '../numbers/currencies';
import {SCALE_LABELS} from '../scales/labels';

export const company = z.object({
  id: z.string(),
  name: z.string(),
  currency: z.string(),
  timeZone: z.string(),
  /** The most that staff other than the owner and bookkeeper may round off. */
  waiveLimit: z.string(),
  /** How many days back those staff may date a document. The default is for a company that 1.1.0 stored on a phone. */
  backdateDays: z.int().default(14),
  /** What the figure on a scale's label is. */
  scaleLabels: z.enum(SCALE_LABELS).default('none'),
  /** What the country calls the tax, such as VAT. */
  taxName: z.string().nullable().default(null),
  retailIncludesTax: z.boolean().default(true),
  wholesaleIncludesTax: z.boolean().default(false),
  /** The rate that the app gives a new product. */
  defaultTaxRateId: z.string().nullable().default(null),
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

export const companyChanges = z
  .object({
    name: field.name,
    currency,
    timeZone,
    waiveLimit: field.amount,
    // Never 0, which would refuse a sale that is on its way at midnight.
    backdateDays: z.int().min(1).max(9999),
    scaleLabels: z.enum(SCALE_LABELS),
    ...taxSettings.shape,
  })
  .partial();
