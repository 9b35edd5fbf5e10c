import {z} from 'zod';
import {fieldChange} from '../activity/changes';
import {ACTIONS, SUBJECTS, TOPICS} from '../activity/events';
import {MARKS} from '../activity/marks';
import * as field from '../checks/fields';
import {documentSummary} from '../documents/document';
import {listSorts} from '../lists/sorting';
import {listQuery, pageOf, tableQuery} from './paging';
import {defineRoutes} from './route';

const text = z.string();

const activityEvent = z.object({
  id: text,
  /** When it was entered, whatever date a document bears. */
  at: text,
  staffName: text,
  action: z.enum(ACTIONS),
  subject: z.enum(SUBJECTS),
  subjectId: text,
  /** A document's number, a record's name at the time, an import's kind, or the type whose entry settings changed. */
  name: text,
  marks: z.array(z.enum(MARKS)),
  fields: z.array(fieldChange),
  /** The reason for a void, or for adjusting a card. */
  note: text.nullable(),
  /** The import that made this change. */
  importId: text.nullable(),
  /** The change to many products that this was part of. */
  bulkChangeId: text.optional(),
  document: documentSummary
    .pick({
      type: true,
      date: true,
      total: true,
      partnerName: true,
      salespersonName: true,
    })
    .nullable(),
});
export type ActivityEvent = z.output<typeof activityEvent>;

const search = listQuery
  .omit({q: true})
  .extend(tableQuery(listSorts.activity))
  .extend(
    z
      .object({
        about: z.enum(TOPICS),
        marked: z.stringbool(),
        staffId: field.id,
        /** One record's own history, or all that an import did. */
        subjectId: field.id,
        /** The last day of entry. */
        to: field.day,
      })
      .partial().shape,
  );
export type ActivityQuery = z.input<typeof search>;

export const activityRoutes = defineRoutes({
  listActivity: {
    method: 'GET',
    path: '/activity',
    summary: 'Who entered and changed what, newest first',
    access: 'seeEverything',
    query: search,
    reply: pageOf(activityEvent).extend({
      totals: z.object({count: z.number()}).optional(),
    }),
  },
});
