import type {Sorting, SortOrder} from '@stockslip/core/lists/sorting';

/** What a table can be put in order by, and which way each starts. */
export type Sorts<Sort extends string> = Partial<Record<Sort, SortOrder>>;

export const ARROWS = {asc: 'arrow-up', desc: 'arrow-down'} as const;
const REVERSED = {asc: 'desc', desc: 'asc'} as const;

/** The sorting after a press on a heading. A second press reverses it. */
export const pressed = <Sort extends string>(
  now: Sorting<Sort>,
  sort: Sort,
  firstOrder: SortOrder,
): Sorting<Sort> => ({
  sort,
  order: sort === now.sort ? REVERSED[now.order] : firstOrder,
});
