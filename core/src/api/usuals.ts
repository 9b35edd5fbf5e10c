import {z} from 'zod';
import {usual} from '../usuals/usual';
import {defineRoutes} from './route';
import {pullQuery} from './sync';

const usualsPage = z.object({
  /** For the types that the caller posts. Each replaces what was sent before, also when it has no lines. */
  items: z.array(usual),
  /** Stored with this page, and sent with the next call. */
  cursor: z.string(),
  more: z.boolean(),
});
export type UsualsPage = z.output<typeof usualsPage>;

export const usualsRoutes = defineRoutes({
  pullUsuals: {
    method: 'GET',
    path: '/sync/usuals',
    summary:
      'What each partner regularly buys or brings, where that may have changed since a cursor',
    access: 'staff',
    query: pullQuery,
    reply: usualsPage,
  },
});
