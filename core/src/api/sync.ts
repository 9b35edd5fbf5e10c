import {z} from 'zod';
import {
  account,
  category,
  entryConfig,
  partner,
  product,
  warehouse,
} from './records';
import {defineRoutes} from './route';
import {stockLevel} from './stock';

const changes = z.object({
  /** The phone must empty its copy before storing this page: its roles changed, or the database may have been restored. */
  reset: z.boolean(),
  warehouses: z.array(warehouse),
  accounts: z.array(account),
  categories: z.array(category),
  /** All of them, changed or not, on the first page of each pull. */
  entryConfigs: z.array(entryConfig),
  staff: z.array(
    z.object({
      id: z.string(),
      name: z.string(),
      active: z.boolean(),
      pinyin: z.string().optional(),
    }),
  ),
  partners: z.array(partner),
  products: z.array(product),
  stock: z.array(stockLevel),
  /** Stored with this page, and sent with the next pull. */
  cursor: z.string(),
  /** About how many rows are still to come. At 0 the phone is up to date. */
  remaining: z.number(),
});
export type Changes = z.output<typeof changes>;

export const syncRoutes = defineRoutes({
  pullChanges: {
    method: 'GET',
    path: '/sync',
    summary: 'What changed in the catalogue since a cursor',
    access: 'staff',
    // This cursor names the transactions that were under way, so it can be long.
    query: z.object({cursor: z.string().max(12_000).optional()}),
    reply: changes,
  },
});
