import {z} from 'zod';
import * as field from '../checks/fields';
import {REPORT_NAMES} from '../reports/definitions';
import {reportPage, reportSelection} from '../reports/page';
import {listQuery} from './paging';
import {defineRoutes} from './route';
import {sheetQuery} from './sheetQuery';

const byReport = {
  method: 'GET',
  access: 'staff',
  narrowedBy: 'report',
  // Any text is let through, so that an unknown name is answered 404 with the list.
  params: z.object({name: z.string().meta({enum: REPORT_NAMES})}),
} as const;

const comparedWith = field.day
  .optional()
  .describe(
    'For profit-and-loss: the earlier period, if not the one just before',
  );

export const reportsRoutes = defineRoutes({
  getReport: {
    ...byReport,
    path: '/reports/:name',
    summary:
      'A page of a report or statement, with totals over its whole range',
    query: reportSelection.extend(listQuery.omit({q: true}).shape),
    reply: reportPage,
  },
  exportReport: {
    ...byReport,
    path: '/reports/:name/export',
    summary: 'A whole report or statement as a spreadsheet',
    query: reportSelection.extend(sheetQuery.shape).extend({
      beforeFrom: comparedWith,
      beforeTo: comparedWith,
    }),
    download: true,
  },
});
