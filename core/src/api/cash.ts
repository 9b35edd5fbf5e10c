import {z} from 'zod';
import {expectedCash} from '../cash/cashCount';
import {closingInput} from '../cash/closing';
import {postedDocument} from '../documents/document';
import {byId} from './paging';
import {defineRoutes} from './route';

const byAccount = {access: 'staff', narrowedBy: 'document type'} as const;

export const cashRoutes = defineRoutes({
  getExpectedCash: {
    ...byAccount,
    method: 'GET',
    path: '/accounts/:id/expected',
    summary: 'What an account should hold now, and why',
    params: byId,
    reply: expectedCash.extend({
      /** Whose own account it is, if it is one person's. */
      holderId: z.string().nullable(),
    }),
  },
  closeDay: {
    ...byAccount,
    method: 'POST',
    path: '/day-closings',
    summary:
      'Count an account and bank some of it, both or neither. A repeat answers 200',
    body: closingInput,
    reply: postedDocument,
    status: 201,
  },
});
