import {z} from 'zod';
import * as field from '../checks/fields';
import {DOCUMENT_TYPES} from '../documents/types';
import {ORDERS} from '../lists/sorting';
import {WRITE_OFF_REASONS} from '../losses/reasons';
import {FILTERS, REPORT_FIGURES, SORTS} from './columns';

const anyOf = <Key extends string, Value extends z.ZodType>(
  keys: readonly Key[],
  value: Value,
) =>
  z
    .object(
      Object.fromEntries(keys.map(key => [key, value])) as Record<Key, Value>,
    )
    .partial();

const figures = anyOf(REPORT_FIGURES, z.string());
export type ReportFigures = z.output<typeof figures>;

const text = z.string();

/** Which of these a row has depends on its report's subjects and figures. */
const row = z
  .object({
    date: text,
    documentId: text,
    number: text,
    type: z.enum(DOCUMENT_TYPES),
    /** Whether a receipt or payment gave credit back. */
    refund: z.boolean(),
    productId: text,
    productCode: text,
    productName: text,
    unit: text,
    /** Null, like the name, for a walk-in. */
    partnerId: text.nullable(),
    partnerName: text.nullable(),
    warehouseId: text,
    warehouseName: text,
    accountId: text,
    accountName: text,
    categoryId: text.nullable(),
    categoryName: text.nullable(),
    /** Null, like the name and the percent, for the lines that have no rate. */
    taxRateId: text.nullable(),
    taxRateName: text.nullable(),
    percent: text.nullable(),
    reason: z.enum(WRITE_OFF_REASONS),
    /** Null for a product that was never sold. */
    lastSold: text.nullable(),
    /** The line's price as on its slip, for `pricePer` of the product's own unit. All four are null on a cost correction. */
    price: text.nullable(),
    pricePer: text.nullable(),
    discount: text.nullable(),
    priceWithTax: z.boolean().nullable(),
    /** True where the row is a cost correction, and no sale. */
    correction: z.boolean(),
  })
  .partial()
  .extend(figures.shape);
export type ReportRow = z.output<typeof row>;

/** `label` is a date in a trend chart, and a row's name in a share chart. */
const point = z.object({label: text.nullable(), value: text});
export type ChartPoint = z.output<typeof point>;

export const reportPage = z.object({
  rows: z.array(row),
  totals: figures,
  /** Covers the whole range, as the totals do. */
  chart: z.array(point),
  next: text.nullable(),
});
export type ReportPage = z.output<typeof reportPage>;

export const reportSelection = z
  .object({
    from: field.day,
    to: field.day,
    sort: z.enum(SORTS),
    order: z.enum(ORDERS),
  })
  .partial()
  .extend(anyOf(FILTERS, field.id).shape);
export type ReportSelection = z.output<typeof reportSelection>;
