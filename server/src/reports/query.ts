import type {DocumentType} from '@stockslip/core/documents/types';
import {
  FILTERS,
  type Figure,
  type Filter,
} from '@stockslip/core/reports/columns';
import type {ReportRequest} from '@stockslip/core/reports/request';
import {sql, type RawBuilder} from 'kysely';
import type {Db} from '../db/database';
import {isInGroup} from '../records/productGroups';

export type Sql = RawBuilder<unknown>;

export type ReportScope = ReportRequest & {companyId: string};

/** What is particular to one report. Naming, rounding, sorting, paging and totalling are done for all alike. */
export interface ReportQuery {
  /** A table that the other parts read as `openings`, with a `balance` before the range in each row. */
  openings?: Sql;
  /** One row of sums over the whole range, which the totals read as `whole`. */
  whole?: Sql;
  /** The ids of its subjects and its unrounded figures. Rows of documents add `place`, their posting order. */
  rows: Sql;
  /** The same figures by `date`, where that is quicker to total than the rows are. The rows may read it as `days`. */
  days?: Sql;
  /** The totals that are not plain sums. */
  totals?: Partial<Record<Figure, Sql>>;
}

export type QueryOf = (
  scope: ReportScope,
  db: Db,
) => ReportQuery | Promise<ReportQuery>;

/** The column that each filter narrows. */
type Columns = Partial<Record<Filter, string>>;

export function matching({companyId, filters}: ReportScope, columns: Columns) {
  const narrowed = FILTERS.flatMap(filter => {
    const [column, id] = [columns[filter], filters[filter]];
    if (!column || !id) return [];
    return filter === 'groupId'
      ? isInGroup(column, companyId, id)
      : sql`${sql.ref(column)} = ${id}`;
  });
  return sql.join([sql`company_id = ${companyId}`, ...narrowed], sql` and `);
}

/** The types are written as literals, which the planner can match to an index and its statistics. */
export const ofType = (types: DocumentType[]) =>
  sql`type in (${sql.join(types.map(sql.lit))})`;

export const within = (scope: ReportScope, columns: Columns) =>
  sql`${matching(scope, columns)} and date between ${scope.from} and ${scope.to}`;

/** A report's `days` in order, as `day`. Where rows are summed a day at a time, a page by date reads only its own. */
export const eachDay = ({order}: ReportScope, columns = sql`date`) =>
  sql`(select ${columns} from days order by date ${sql.raw(order)}) day`;

/** The range's opening, and its closing after the summed `change`. */
export function carriedOver(change: Sql) {
  const opening = sql`(select coalesce(sum(balance), 0) from openings)`;
  const closing = sql`${opening} + coalesce(sum(${change}), 0)`;
  return {opening, closing, balance: closing};
}
