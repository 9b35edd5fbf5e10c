import {z} from 'zod';
import * as field from './fields';
import {defineRoutes} from './route';

export const WARNING_KINDS = ['low_stock', 'over_stock', 'overdue'] as const;
const kind = z.enum(WARNING_KINDS);

const warning = z.object({
  id: z.string(),
  kind,
  refId: z.string(),
  message: z.string(),
  createdAt: z.string(),
  /** The product's or partner's name. With the next three, it lets the app word the warning. */
  name: z.string(),
  /** The quantity in stock, or the amount overdue. */
  figure: z.string(),
  /** The minimum, the maximum, or the credit days. */
  limit: z.string(),
  unit: z.string().nullable(),
});
export type Warning = z.output<typeof warning>;

const reorder = z.object({
  /** The last supplier, or null for products never bought from one. */
  partnerId: z.string().nullable(),
  lines: z.array(
    z.object({
      productId: z.string(),
      qty: z.string(),
      price: z.string(),
      discount: z.string(),
      unit: z.string(),
      factor: z.string(),
    }),
  ),
});
export type Reorder = z.output<typeof reorder>;

export const warningsRoutes = defineRoutes({
  listWarnings: {
    method: 'GET',
    path: '/warnings',
    summary: 'Open warnings',
    access: 'staff',
    query: field.listQuery.extend({
      kind: kind.optional(),
      partnerId: field.id.optional(),
    }),
    reply: field.pageOf(warning).extend({counts: z.record(kind, z.number())}),
  },
  listReorders: {
    method: 'GET',
    path: '/warnings/reorders',
    summary: 'What to buy to cover low stock, by last supplier',
    access: 'seeCost',
    reply: z.object({items: z.array(reorder)}),
  },
});
