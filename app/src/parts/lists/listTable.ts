import {
  sortingOf,
  type listSorts,
  type Sorting,
  type SortOf,
  type SortOrder,
} from '@stockslip/core/lists/sorting';
import type {ListProps} from '../../components/lists/ListFrame';
import type {SortProps} from '../../components/table/HeadRow';
import type {Opened} from './useDetail';

/** What a list's screen hands to its table, which adds the columns and the totals. */
export type ListTableProps<
  Row,
  List extends keyof typeof listSorts,
> = ListProps<Row> &
  SortProps<SortOf<List>> &
  Partial<Opened> & {onOpen: (row: Row) => void};

export const sortable = <Sort extends string>(
  sorts: Record<Sort, SortOrder>,
  view: Partial<Sorting<NoInfer<Sort>>>,
  onSort: (sorting: Sorting<NoInfer<Sort>>) => void,
): SortProps<Sort> => ({sorts, sorting: sortingOf(sorts, view), onSort});

export const idOf = ({id}: {id: string}) => id;
