import {z} from 'zod';
import * as field from '../checks/fields';
import {listSorts} from '../lists/sorting';
import {reorder} from '../warnings/reorders';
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
    summary: 'What to buy to cover low stock, by last supplier',
    access: 'seeCost',
    reply: z.object({items: z.array(reorder)}),
  },
});
