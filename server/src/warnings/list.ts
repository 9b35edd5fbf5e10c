import type {ListQuery} from '@stockslip/core/api/paging';
import {
  listSorts,
  sortingOf,
  type Sorting,
  type SortOf,
} from '@stockslip/core/lists/sorting';
import {fixed} from '@stockslip/core/numbers/decimal';
import {productRules} from '@stockslip/core/records/products';
import type {Warning, WarningKind} from '@stockslip/core/warnings/warnings';
import {sql} from 'kysely';
import {isoTime} from '../db/columns';
import type {Db} from '../db/database';
import {keyset, type SortKey} from '../db/keyset';
import {matches} from '../records/search';

type Sort = SortOf<'warnings'>;

interface Wanted extends ListQuery, Partial<Sorting<Sort>> {
  companyId: string;
  kinds: WarningKind[];
  partnerId?: string;
}

const SORT_KEYS: Record<Sort, SortKey[]> = {
  since: [],
  name: [['subject.sort_name', 'text']],
  kind: [['w.kind', 'text']],
  // Money and quantities cannot be compared, so each kind stays together.
  figure: [
    ['w.kind collate "C"', 'text'],
    ['w.figure', 'numeric'],
  ],
};

/** The warnings are put in order first, so that unless it is by name, only the page's names are looked up. */
function ownOrder(wanted: Wanted) {
  const {sort, order} = sortingOf(listSorts.warnings, wanted);
  const keys = sort === 'name' ? [] : SORT_KEYS[sort].map(([key]) => key);
  return sql.raw([...keys, 'w.seq'].map(key => `${key} ${order}`).join());
}

const openWarnings = (wanted: Wanted) => sql`
  (
    select * from warnings w
    where company_id = ${wanted.companyId} and not resolved and kind = any(${wanted.kinds})
      and ${wanted.partnerId ? sql`ref_id = ${wanted.partnerId}` : sql`true`}
    order by ${ownOrder(wanted)}
  ) w, lateral (
    select name, sort_name, unit, spec, search from products where company_id = w.company_id and id = w.ref_id
    union all
    select name, sort_name, null, null, search from partners where company_id = w.company_id and id = w.ref_id
  ) subject
  where ${matches('subject.search', productRules.queryForms(wanted.q ?? ''))}`;

export async function readWarnings(db: Db, wanted: Wanted) {
  const {sort, order} = sortingOf(listSorts.warnings, wanted);
  const paging = keyset(
    [...SORT_KEYS[sort], ['w.seq', 'bigint']],
    order,
    wanted,
  );
  const {rows} = await sql<Omit<Warning, 'message'>>`
    select w.id, w.kind, w.ref_id, w.figure, w."limit", subject.name, subject.unit, subject.spec,
      ${sql.raw(isoTime('w.created_at'))} as created_at, ${paging.columns}
    from ${openWarnings(wanted)} and ${paging.rest} ${paging.inOrder}`.execute(
    db,
  );
  return paging.toPage(rows);
}

export async function addUpWarnings(db: Db, wanted: Wanted) {
  const {rows} = await sql<{overdue: string | null}>`
    select sum(w.figure) as overdue from ${openWarnings(wanted)} and w.kind = 'overdue'
  `.execute(db);
  return {overdue: fixed(rows[0]?.overdue ?? '0', 'amount')};
}
