import {z} from 'zod';
import {ALL_FIELDS} from '../imports/fields';
import {ENCODINGS, LIMITS} from '../imports/limits';
import {DECISIONS, REMARK_CODES} from '../imports/remarks';
import {LANGUAGES} from '../text/languages';
import * as field from './fields';
import {PARTNER_KINDS} from './records';
import {defineRoutes, type Access} from './route';
import {sheetQuery} from './sheetQuery';

const importField = z.enum(ALL_FIELDS);
const language = z.enum(LANGUAGES).default('en');

/** The body is the file, so anything with a structure travels in the query, as JSON. */
const asJson = <Schema extends z.ZodType>(schema: Schema, meaning: string) =>
  z
    .string()
    .describe(meaning)
    .transform((text, context): unknown => {
      try {
        return JSON.parse(text);
      } catch {
        context.issues.push({
          code: 'custom',
          message: field.problem('invalid'),
          input: text,
        });
        return z.NEVER;
      }
    })
    .pipe(schema);

const importQuery = z.object({
  commit: z.stringbool().default(false),
  language,
  mapping: asJson(
    z.record(z.string().regex(/^\d+$/), importField.nullable()),
    'JSON: the field of each column that was misread, by index, or null to ignore it',
  ).optional(),
  warehouses: asJson(
    z.record(z.string(), field.id.nullable()),
    'JSON: the warehouse id for a place that the file names, or null to create one',
  ).optional(),
  /** Decides figures such as 1,234 where their column does not. */
  decimalSign: z.enum(['.', ',']).optional(),
  /** For rows that state no kind. */
  partnerKind: z.enum(PARTNER_KINDS).optional(),
  /** Shown in the list of imports. */
  fileName: field.text(field.TEXT_LIMITS.note).optional(),
  sheet: z.string().optional(),
  encoding: z.enum(ENCODINGS).optional(),
  /** For rows that have the code, barcode or name of an earlier row. */
  repeats: z.enum(DECISIONS.repeats.answers).optional(),
  /** For rows that resemble a stored record, but have another code, barcode or address. */
  lookalikes: z.enum(DECISIONS.lookalikes.answers).optional(),
  /** For rows that have a stored record's name, but another specification or phone. */
  namesakes: z.enum(DECISIONS.namesakes.answers).optional(),
  /** For rows that call an inactive record active. */
  inactive: z.enum(DECISIONS.inactive.answers).optional(),
  totalsAndHeadings: z.enum(DECISIONS.totalsAndHeadings.answers).optional(),
});
export type ImportOptions = z.output<typeof importQuery>;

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

/** A field that has no column or a doubtful one, and the columns that could hold it. `mapping` answers it. */
const question = z.object({
  field: importField.extract([
    'name',
    'holder',
    'retailPrice',
    'costPrice',
    'wholesalePrice',
    'stock',
    'balance',
  ]),
  columns: z.array(
    z.object({
      index: z.number(),
      heading: z.string(),
      values: z.array(z.string()),
    }),
  ),
});
export type ImportQuestion = z.output<typeof question>;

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
  units: total,
  stockValue: total,
  unitsWithoutCost: total,
  receivable: total,
  payable: total,
  balance: total,
  points: total,
});
export type ImportTotals = z.output<typeof totals>;

const preview = z.object({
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
export type ImportPreview = z.output<typeof preview>;

const pastImport = z.object({
  id: z.string(),
  kind: z.enum(['products', 'partners', 'cards']),
  fileName: z.string().nullable(),
  staffName: z.string(),
  createdAt: z.string(),
  created: z.number(),
  changed: z.number(),
  undone: z.boolean(),
});
export type PastImport = z.output<typeof pastImport>;

const undoState = pastImport.extend({
  toRemove: z.number(),
  toRestore: z.number(),
  kept: z.number(),
  /** The first of them. `taken` means that another record now has its old code or barcode. */
  keptRecords: z.array(
    z.object({name: z.string(), reason: z.enum(['used', 'changed', 'taken'])}),
  ),
});
export type UndoState = z.output<typeof undoState>;

const progress = z.object({
  stage: z.enum(['none', 'waiting', 'reading', 'checking', 'storing']),
  done: z.number(),
  total: z.number(),
});
export type ImportProgress = z.output<typeof progress>;

export const EXPORTS = [
  'products',
  'stock',
  'partners',
  'cards',
  'documents',
] as const;
export type ExportName = (typeof EXPORTS)[number];

const importRoute = <Who extends Access>(
  kind: string,
  what: string,
  access: Who,
) =>
  ({
    method: 'POST',
    path: `/imports/${kind}`,
    summary: `Preview a CSV or .xlsx file of ${what}, or with \`commit\` store it`,
    access,
    query: importQuery,
    uploadLimit: LIMITS.bytes,
    reply: preview,
  }) as const;

export const importsRoutes = defineRoutes({
  importProducts: importRoute('products', 'products', 'editProducts'),
  importPartners: {
    ...importRoute('partners', 'partners', 'staff'),
    narrowedBy: 'partner kind',
  },
  importMemberCards: importRoute('cards', 'member cards', 'useMemberCards'),
  getImportProgress: {
    method: 'GET',
    path: '/imports/progress',
    summary: 'How far this server is with the caller’s import',
    access: 'staff',
    reply: progress,
  },
  listImports: {
    method: 'GET',
    path: '/imports',
    summary: 'The imports that stored something, newest first',
    access: 'manageCompany',
    query: field.listQuery
      .omit({q: true})
      .extend({kind: pastImport.shape.kind.optional()}),
    reply: field.pageOf(pastImport),
  },
  getImport: {
    method: 'GET',
    path: '/imports/:id',
    summary: 'An import, and what undoing it would do',
    access: 'manageCompany',
    params: field.byId,
    slow: true,
    reply: undoState,
  },
  undoImport: {
    method: 'POST',
    path: '/imports/:id/undo',
    summary: 'Undo an import, but for the records used or changed since',
    access: 'manageCompany',
    params: field.byId,
    slow: true,
    reply: undoState,
  },
  exportAll: {
    method: 'GET',
    path: '/exports/:name',
    summary: 'All the records of one kind, as a spreadsheet',
    access: 'manageCompany',
    params: z.object({name: z.enum(EXPORTS)}),
    query: sheetQuery,
    download: true,
  },
});
