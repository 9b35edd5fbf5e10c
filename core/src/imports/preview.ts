import {z} from 'zod';
import {PARTNER_KINDS} from '../records/schemas';
import {importField} from './options';
import {REMARK_CODES} from './remarks';

const column = z.object({
  index: z.number(),
  heading: z.string(),
  /** Null for a column that is ignored. */
  field: importField.nullable(),
  /** The shop or warehouse that the heading names. */
  place: z.string().nullable(),
  /** Ignored because the caller's roles may not set it. */
  forbidden: z.boolean(),
  example: z.string(),
});
export type ImportColumn = z.output<typeof column>;

const columnWithValues = z.object({
  index: z.number(),
  heading: z.string(),
  values: z.array(z.string()),
});

/** A field that has no column or a doubtful one, and the columns that could hold it. `mapping` answers it. */
const question = z.object({
  field: importField.extract([
    'name',
    'holder',
    'retailPrice',
    'costPrice',
    'stock',
    'packFactor',
    'balance',
  ]),
  columns: z.array(columnWithValues),
});
export type ImportQuestion = z.output<typeof question>;

/** A column that is not imported, though it could hold one of these fields. `mapping` puts it to use or rules it out. */
const leftOverColumn = columnWithValues.extend({fields: z.array(importField)});
export type LeftOverColumn = z.output<typeof leftOverColumn>;

const remark = z.object({
  /** As a spreadsheet numbers it. */
  row: z.number(),
  code: z.enum(REMARK_CODES),
  message: z.string(),
  column: z.string().optional(),
  value: z.string().optional(),
  other: z.string().optional(),
});
export type ImportRemark = z.output<typeof remark>;

export const OUTCOMES = ['created', 'changed', 'unchanged'] as const;
export type Outcome = (typeof OUTCOMES)[number];

const previewRow = z.object({
  row: z.number(),
  outcome: z.enum(OUTCOMES),
  name: z.string(),
  changes: z.array(
    z.object({
      field: importField,
      place: z.string().optional(),
      from: z.string().nullable(),
      to: z.string(),
    }),
  ),
});
export type PreviewRow = z.output<typeof previewRow>;

const total = z.string().optional();

/** What the import adds to the books. */
const totals = z.object({
  records: z.number(),
  /** The groups and suppliers that products name, and that are made for them. */
  groups: z.number().optional(),
  suppliers: z.number().optional(),
  units: total,
  stockValue: total,
  unitsWithoutCost: total,
  receivable: total,
  payable: total,
  balance: total,
  points: total,
});
export type ImportTotals = z.output<typeof totals>;

export const importPreview = z.object({
  /** Given by a commit that stored something. */
  importId: z.string().optional(),
  headerRow: z.number(),
  /** The rows that were read. Several may make one record. */
  rowCount: z.number(),
  /** A workbook's sheet that is read, those that are not, and all that look like such a list. */
  sheet: z.string().optional(),
  ignoredSheets: z.array(z.string()),
  likelySheets: z.array(z.string()),
  columns: z.array(column),
  questions: z.array(question),
  leftOver: z.array(leftOverColumn),
  /** Where stock goes. `place` is empty if the file names none, and `id` is null for a warehouse to be created. */
  warehouses: z.array(
    z.object({place: z.string(), id: z.string().nullable(), name: z.string()}),
  ),
  partnerKind: z.enum(PARTNER_KINDS).optional(),
  /** The first rows of each outcome. */
  rows: z.array(previewRow),
  /** Every stored record that gets another code, barcode or name, or is activated or deactivated. */
  identityChanges: z.array(previewRow),
  totals,
  accepted: z.number(),
  created: z.number(),
  changed: z.number(),
  unchanged: z.number(),
  leftOut: z.number(),
  /** Every fault of every row that is left out. */
  problems: z.array(remark),
  /** Whatever is not taken as written in a row that is accepted. */
  notes: z.array(remark),
});
export type ImportPreview = z.output<typeof importPreview>;

export const progress = z.object({
  stage: z.enum(['none', 'waiting', 'reading', 'checking', 'storing']),
  done: z.number(),
  total: z.number(),
});
export type ImportProgress = z.output<typeof progress>;
