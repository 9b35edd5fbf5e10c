import {z} from 'zod';
import {EXPORTS} from '../imports/fields';
import {LIMITS} from '../imports/limits';
import {importOptions} from '../imports/options';
import {importPreview, progress} from '../imports/preview';
import {byId, listQuery, pageOf} from './paging';
import {defineRoutes, type Access} from './route';
import {datedSheetQuery, sheetQuery} from './sheetQuery';

const pastImport = z.object({
  id: z.string(),
  kind: z.enum(['products', 'partners', 'cards', 'prices']),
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
  /** The first few records that an undo would keep. `taken` means that another record now has its old code or barcode, `named` that a product or a price refers to it, and `gone` that its old group, supplier or price list is out of use. */
  keptRecords: z.array(
    z.object({
      name: z.string(),
      reason: z.enum([
        'used',
        'changed',
        'taken',
        'inactive_rate',
        'named',
        'gone',
      ]),
    }),
  ),
});
export type UndoState = z.output<typeof undoState>;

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
    query: importOptions,
    uploadLimit: LIMITS.bytes,
    reply: importPreview,
  }) as const;

export const importsRoutes = defineRoutes({
  importProducts: importRoute('products', 'products', 'editProducts'),
  importPartners: {
    ...importRoute('partners', 'partners', 'staff'),
    narrowedBy: 'partner kind',
  },
  importMemberCards: importRoute('cards', 'member cards', 'useMemberCards'),
  importPrices: importRoute(
    'prices',
    'list prices and agreed prices',
    'setPrices',
  ),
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
    access: 'seeEverything',
    query: listQuery
      .omit({q: true})
      .extend({kind: pastImport.shape.kind.optional()}),
    reply: pageOf(pastImport),
  },
  getImport: {
    method: 'GET',
    path: '/imports/:id',
    summary: 'An import, and what undoing it would do',
    access: 'seeEverything',
    params: byId,
    slow: true,
    reply: undoState,
  },
  undoImport: {
    method: 'POST',
    path: '/imports/:id/undo',
    summary: 'Undo an import, but for the records used or changed since',
    access: 'manageCompany',
    params: byId,
    slow: true,
    reply: undoState,
  },
  exportDocuments: {
    method: 'GET',
    path: '/exports/documents',
    summary:
      'Every line of the documents of some dates, or of all, as a spreadsheet',
    access: 'readAllDocuments',
    query: datedSheetQuery,
    download: true,
  },
  exportAll: {
    method: 'GET',
    path: '/exports/:name',
    summary: 'All the records of one kind, as a spreadsheet',
    access: 'seeEverything',
    params: z.object({name: z.enum(EXPORTS).exclude(['documents'])}),
    query: sheetQuery,
    download: true,
  },
});
