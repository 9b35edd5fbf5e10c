import {z} from 'zod';
import {STANDINGS} from '../bills/bill';
import * as field from '../checks/fields';
import {
  DOCUMENT_STATUSES,
  documentSummary,
  postedDocument,
} from '../documents/document';
import {documentInput} from '../documents/input';
import {DOCUMENT_TYPES} from '../documents/types';
import {listSorts} from '../lists/sorting';
import {returnable} from '../returns/returnable';
import {boughtSchema} from '../returns/unlinked';
import {byId, listQuery, pageOf, tableQuery} from './paging';
import {defineRoutes} from './route';

const type = z.enum(DOCUMENT_TYPES);

const search = listQuery
  .extend(tableQuery(listSorts.documents))
  .extend(
    z
      .object({
        type,
        from: field.day,
        to: field.day,
        partnerId: field.id,
        sourceId: field.id,
        number: field.text(field.TEXT_LIMITS.code),
        status: z.enum(DOCUMENT_STATUSES),
        open: z
          .stringbool()
          .describe(
            'Bills that are not yet settled, or if false those that are',
          ),
        standing: z.enum(STANDINGS),
      })
      .partial().shape,
  )
  .refine(({from, to}) => !from || !to || from <= to, {
    path: ['to'],
    error: field.problem('reversed_range'),
  });
export type DocumentSearch = z.output<typeof search>;

/** What the documents of one type come to. Those that are voided are counted apart, and add nothing. */
const typeTotal = z.object({
  type,
  count: z.number(),
  voided: z.number(),
  tax: z.string(),
  paid: z.string(),
  total: z.string(),
  /** Where the search is by `open` or `standing`. */
  open: z.string().optional(),
});
export type TypeTotal = z.output<typeof typeTotal>;

const closing = z.object({
  closedThrough: z.string().nullable(),
  staffName: z.string(),
  createdAt: z.string(),
});

const byType = {access: 'staff', narrowedBy: 'document type'} as const;

export const documentsRoutes = defineRoutes({
  postDocument: {
    ...byType,
    method: 'POST',
    path: '/documents',
    summary: 'Post a document. A repeat answers 200 with the first result',
    body: documentInput,
    reply: postedDocument,
    status: 201,
  },
  listDocuments: {
    ...byType,
    method: 'GET',
    path: '/documents',
    summary: 'Search documents, newest first unless sorted',
    query: search,
    reply: pageOf(documentSummary).extend({
      totals: z.array(typeTotal).optional(),
    }),
  },
  getDocument: {
    ...byType,
    method: 'GET',
    path: '/documents/:id',
    summary: 'Read a document',
    params: byId,
    reply: postedDocument,
  },
  listReturnable: {
    ...byType,
    method: 'GET',
    path: '/documents/:id/returnable',
    summary:
      'What is left to return of a sale or purchase, as a return’s lines',
    params: byId,
    reply: returnable,
  },
  getBought: {
    ...byType,
    method: 'GET',
    path: '/bought',
    summary:
      'What a customer, or with none the walk-ins, bought of a product and has not returned',
    query: z.object({productId: field.id, partnerId: field.id.optional()}),
    reply: z.object({bought: boughtSchema.nullable()}),
  },
  voidDocument: {
    method: 'POST',
    path: '/documents/:id/void',
    summary: 'Void a document',
    access: 'voidDocuments',
    params: byId,
    body: z.object({reason: field.note}).nullish(),
    reply: postedDocument,
  },
  listClosings: {
    method: 'GET',
    path: '/closings',
    summary: 'Who closed and reopened the books, newest first',
    access: 'seeEverything',
    query: listQuery.omit({q: true}),
    reply: pageOf(closing),
  },
  closeBooks: {
    method: 'POST',
    path: '/closings',
    summary:
      'Close the books through a day. An earlier day, or null, reopens them',
    access: 'manageCompany',
    body: z.object({closedThrough: field.day.nullable()}),
    reply: closing,
    status: 201,
  },
});
