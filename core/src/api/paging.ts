import {z} from 'zod';
import {anyText, id, TEXT_LIMITS} from '../checks/fields';

export const byId = z.object({id});

export const MOST_PER_PAGE = 200;

export const listQuery = z.object({
  q: anyText(TEXT_LIMITS.name).optional(),
  limit: z.coerce.number<number>().int().min(1).max(MOST_PER_PAGE).default(50),
  cursor: anyText(2000).optional(),
});

export const pageOf = <Item extends z.ZodType>(item: Item) =>
  z.object({items: z.array(item), next: z.string().nullable()});

export interface Page<Item> {
  items: Item[];
  next: string | null;
}
