import {z} from 'zod';
import * as field from '../checks/fields';
import {defineRoutes} from './route';

export const MOST_NUMBERS_ASKED = 100;

export const documentNumber = z.object({id: z.string(), number: z.string()});
export type DocumentNumber = z.output<typeof documentNumber>;

/** A draft passes between phones with no server, which is asked only whether it has been posted. */
export const handoverRoutes = defineRoutes({
  listDocumentNumbers: {
    method: 'GET',
    path: '/document-numbers',
    summary: 'Which of these ids, separated by commas, have been posted',
    access: 'staff',
    narrowedBy: 'document type',
    query: z.object({
      ids: z
        .string()
        .transform(list => list.split(','))
        .pipe(z.array(field.id).max(MOST_NUMBERS_ASKED)),
    }),
    reply: z.object({items: z.array(documentNumber)}),
  },
});
