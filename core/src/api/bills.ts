import {z} from 'zod';
import {openBills, settler} from '../bills/bill';
import * as field from '../checks/fields';
import {byId, listQuery} from './paging';
import {defineRoutes} from './route';

/** The most partners whose bills are asked for in one call. */
export const PARTNERS_AT_ONCE = 40;

const side = z.enum(['receivable', 'payable']);

const billSearch = listQuery.extend({
  side: side.default('receivable'),
  to: field.day.optional().describe('As they stood at the end of this day'),
  amount: field.amount.optional().describe('Only those with this much open'),
});
export type BillSearch = z.output<typeof billSearch>;

const partnersBills = openBills.extend({partnerId: z.string(), side});
export type PartnersBills = z.output<typeof partnersBills>;

export const billsRoutes = defineRoutes({
  listOpenBills: {
    method: 'GET',
    path: '/partners/:id/bills',
    summary: 'A partner’s open bills and opening debt, oldest first',
    access: 'seeReceivables',
    narrowedBy: 'partner kind',
    params: byId,
    query: billSearch,
    reply: openBills.extend({next: z.string().nullable()}),
  },
  listBillsToKeep: {
    method: 'GET',
    path: '/bills',
    summary: 'The oldest open bills of several partners, to keep on a device',
    access: 'seeReceivables',
    query: z.object({
      partnerIds: z
        .string()
        .describe('Separated by commas')
        .transform(ids => ids.split(','))
        .pipe(z.array(field.id).max(PARTNERS_AT_ONCE)),
    }),
    reply: z.object({items: z.array(partnersBills)}),
  },
  listSettlers: {
    method: 'GET',
    path: '/documents/:id/settled-by',
    summary: 'The receipts, payments and returns that went to a bill',
    access: 'seeReceivables',
    narrowedBy: 'document type',
    params: byId,
    reply: z.object({items: z.array(settler)}),
  },
});
