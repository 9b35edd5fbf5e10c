import {z} from 'zod';
import {DOCUMENT_TYPES} from '../documents/types';
import {FIGURES, FILTERS, ORDERS, SORTS} from '../reports/columns';
import {REPORT_NAMES} from '../reports/definitions';
import * as field from './fields';
import {defineRoutes} from './route';
import {sheetQuery} from './sheetQuery';

const anyOf = <Key extends string, Value extends z.ZodType>(
  keys: readonly Key[],
  value: Value,
) =>
  z
    .object(
      Object.fromEntries(keys.map(key => [key, value])) as Record<Key, Value>,
    )
    .partial();

const figures = anyOf(FIGURES, z.string());
export type ReportFigures = z.output<typeof figures>;

const text = z.string();

/** Which of these a row has depends on its report's subjects and figures. */
const row = z
  .object({
    date: text,
    documentId: text,
    number: text,
    type: z.enum(DOCUMENT_TYPES),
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
    /** True where the row is a cost correction, and no sale. */
    correction: z.boolean(),
  })
  .partial()
  .extend(figures.shape);
export type ReportRow = z.output<typeof row>;

/** A day of a trend, or a row's name in a share. */
const point = z.object({label: text.nullable(), value: text});
export type ChartPoint = z.output<typeof point>;

const page = z.object({
  rows: z.array(row),
  totals: figures,
  /** Covers the whole range, as the totals do. */
  chart: z.array(point),
  next: text.nullable(),
});
export type ReportPage = z.output<typeof page>;

const selection = z
  .object({
    from: field.day,
    to: field.day,
    sort: z.enum(SORTS),
    order: z.enum(ORDERS),
  })
  .partial()
  .extend(anyOf(FILTERS, field.id).shape);
export type ReportSelection = z.output<typeof selection>;

const byReport = {
  method: 'GET',
  access: 'staff',
  narrowedBy: 'report',
  // Any text is let through, so that an unknown name is answered 404 with the list.
  params: z.object({name: z.string().meta({enum: REPORT_NAMES})}),
} as const;

export const reportsRoutes = defineRoutes({
  getReport: {
    ...byReport,
    path: '/reports/:name',
    summary:
      'A page of a report or statement, with totals over its whole range',
    query: selection.extend(field.listQuery.omit({q: true}).shape),
    reply: page,
  },
  exportReport: {
    ...byReport,
    path: '/reports/:name/export',
    summary: 'A whole report or statement as a spreadsheet',
    query: selection.extend(sheetQuery.shape),
    download: true,
  },
});
