import {z} from 'zod';

export const ORDERS = ['asc', 'desc'] as const;
export type SortOrder = (typeof ORDERS)[number];

export interface Sorting<Sort extends string> {
  sort: Sort;
  order: SortOrder;
}

/** What each list can be put in order by, and which way that runs unless told. Its first is the list's own order. */
export const listSorts = {
  documents: {
    date: 'desc',
    number: 'asc',
    type: 'asc',
    partner: 'asc',
    reference: 'asc',
    salesperson: 'asc',
    status: 'desc',
    tax: 'desc',
    paid: 'desc',
    total: 'desc',
  },
  products: {
    name: 'asc',
    code: 'asc',
    costPrice: 'desc',
    wholesalePrice: 'desc',
    retailPrice: 'desc',
    minStock: 'desc',
    qty: 'desc',
    value: 'desc',
  },
  partners: {
    name: 'asc',
    kind: 'asc',
    creditDays: 'desc',
    creditLimit: 'desc',
    receivable: 'desc',
    payable: 'desc',
  },
  cards: {
    holder: 'asc',
    cardNo: 'asc',
    level: 'asc',
    discount: 'desc',
    points: 'desc',
    balance: 'desc',
  },
  drafts: {
    saved: 'desc',
    type: 'asc',
    partner: 'asc',
    status: 'desc',
    lines: 'desc',
    total: 'desc',
  },
  warnings: {since: 'desc', name: 'asc', kind: 'asc', figure: 'desc'},
  orders: {
    due: 'asc',
    number: 'desc',
    partner: 'asc',
    driver: 'asc',
    total: 'desc',
  },
  activity: {at: 'desc'},
} as const satisfies Record<string, Record<string, SortOrder>>;

export type SortOf<List extends keyof typeof listSorts> = string &
  keyof (typeof listSorts)[List];

const namesOf = <Sort extends string>(sorts: Record<Sort, SortOrder>) =>
  Object.keys(sorts) as [Sort, ...Sort[]];

/** How an order is asked for, in the API and in a screen's address. */
export const sortQuery = <Sort extends string>(
  sorts: Record<Sort, SortOrder>,
) => ({
  sort: z.enum(namesOf(sorts)).optional(),
  order: z.enum(ORDERS).optional(),
});

/** Fills in whatever of an order was not asked for. */
export function sortingOf<Sort extends string>(
  sorts: Record<Sort, SortOrder>,
  asked: Partial<Sorting<NoInfer<Sort>>>,
): Sorting<Sort> {
  const {sort = namesOf(sorts)[0], order = sorts[sort]} = asked;
  return {sort, order};
}
