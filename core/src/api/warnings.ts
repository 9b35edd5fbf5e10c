import {z} from 'zod';
import * as field from '../checks/fields';
import {listSorts} from '../lists/sorting';
import {COVER_DAYS, reorder} from '../warnings/reorders';
import {warning, warningCounts, warningKind} from '../warnings/warnings';
import {listQuery, pageOf, tableQuery} from './paging';
import {defineRoutes} from './route';

export const warningsRoutes = defineRoutes({
  listWarnings: {
    method: 'GET',
    path: '/warnings',
    summary: 'Open warnings',
    access: 'staff',
    query: listQuery.extend({
      kind: warningKind.optional(),
      partnerId: field.id.optional(),
      ...tableQuery(listSorts.warnings),
    }),
    reply: pageOf(warning).extend({
      counts: warningCounts,
      totals: z.object({overdue: z.string()}).optional(),
    }),
  },
  listReorders: {
    method: 'GET',
    path: '/warnings/reorders',
    summary: 'What to buy to cover low stock, by usual or last supplier',
    access: 'seeCost',
    query: z.object({
      days: z.coerce
        .number<number>()
        .int()
        .min(0)
        .max(COVER_DAYS.most)
        .default(COVER_DAYS.usual)
        .describe('With orders on, the days of sales that stock should cover'),
    }),
    reply: z.object({
      items: z.array(reorder),
      /** With orders on, how many less urgent products found no room. */
      leftOut: z.int().optional(),
    }),
  },
});
