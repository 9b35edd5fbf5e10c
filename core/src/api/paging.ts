import {z} from 'zod';
import {anyText, id, TEXT_LIMITS} from '../checks/fields';
import {sortQuery, type SortOrder} from '../lists/sorting';

export const byId = z.object({id});

export const MOST_PER_PAGE = 200;

export const listQuery = z.object({
  q: anyText(TEXT_LIMITS.name).optional(),
  limit: z.coerce.number<number>().int().min(1).max(MOST_PER_PAGE).default(50),
  cursor: anyText(2000).optional(),
});
export type ListQuery = z.output<typeof listQuery>;

/** What else a list takes that is shown as a table. */
export const tableQuery = <Sort extends string>(
  sorts: Record<Sort, SortOrder>,
) => ({
  ...sortQuery(sorts),
  /** The reply also has `totals`, of everything that matches. */
  totals: z.stringbool().optional(),
});

export const pageOf = <Item extends z.ZodType>(item: Item) =>
  z.object({items: z.array(item), next: z.string().nullable()});

export interface Page<Item> {
  items: Item[];
  next: string | null;
}
