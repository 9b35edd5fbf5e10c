import {z} from 'zod';
import {heldBatch} from '../batches/batch';
import {recalledBatch} from '../batches/recall';
import * as field from '../checks/fields';
import {listQuery, pageOf} from './paging';
import {defineRoutes} from './route';
import {sheetQuery} from './sheetQuery';

const batchesQuery = listQuery.omit({q: true}).extend({
  productId: field.id.optional(),
  warehouseId: field.id.optional(),
});
export type BatchesQuery = z.output<typeof batchesQuery>;

const expiringBatch = heldBatch.extend({
  expiresOn: z.string(),
  /** At the warehouse's average cost. Absent for roles that may not see cost. */
  value: z.string().optional(),
  /** The last purchase that brought it. Absent for roles that do not read purchases. */
  purchase: z
    .object({
      id: z.string(),
      number: z.string(),
      partnerId: z.string().nullable(),
      partnerName: z.string().nullable(),
      lineNo: z.int(),
    })
    .nullish(),
});
export type ExpiringBatch = z.output<typeof expiringBatch>;

/** It needs a lot, a date, or both. */
const recallQuery = z.object({
  lot: field.text(field.TEXT_LIMITS.code).optional(),
  expiresOn: field.day.optional(),
  productId: field.id.optional(),
});
export type RecallQuery = z.output<typeof recallQuery>;

export const batchesRoutes = defineRoutes({
  listBatches: {
    method: 'GET',
    path: '/batches',
    summary: 'The batches in which dated products stand, soonest first',
    access: 'staff',
    query: batchesQuery,
    reply: pageOf(heldBatch),
  },
  listExpiring: {
    method: 'GET',
    path: '/batches/expiring',
    summary: 'The batches that have expired or soon will, soonest first',
    access: 'staff',
    query: batchesQuery,
    reply: pageOf(expiringBatch),
  },
  getRecall: {
    method: 'GET',
    path: '/recall',
    summary: 'Who supplied a lot, who got it, and what is left where',
    access: 'staff',
    query: recallQuery,
    reply: z.object({items: z.array(recalledBatch)}),
  },
  exportRecall: {
    method: 'GET',
    path: '/recall/export',
    summary: 'The same as a spreadsheet',
    access: 'staff',
    query: recallQuery.extend(sheetQuery.shape),
    download: true,
  },
});
