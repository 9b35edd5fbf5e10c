import type {ListQuery} from '@stockslip/core/api/paging';
import type {SortOrder} from '@stockslip/core/lists/sorting';
import type {StoredRecord} from '@stockslip/core/records/rules';
import {sql, type RawBuilder} from 'kysely';
import type {Caller} from '../auth/caller';
import type {Db} from '../db/database';
import {keyset, type SortKey} from '../db/keyset';
import {matches, pageOfMatches} from './search';
import type {RecordTable} from './table';

const BY_NAME: SortKey[] = [
  ['sort_name', 'text'],
  ['id', 'uuid'],
];

/** A page of records, in the order of any keys that come `first` and then of their names. */
export async function listRecords<
  Whole extends Seen,
  Seen extends StoredRecord,
  Changes,
>(
  db: Db,
  {name, rules, select}: RecordTable<Whole, Seen, Changes>,
  caller: Caller,
  query: ListQuery,
  first: SortKey[] = [],
  order: SortOrder = 'asc',
) {
  const {companyId, roles} = caller;
  const paging = keyset([...first, ...BY_NAME], order, query);
  const records = sql`${sql.table(name)} where company_id = ${companyId} and ${paging.rest}`;
  const forms = rules.queryForms(query.q ?? '');
  const pageOf = (rows: RawBuilder<unknown>) =>
    sql`select id, ${paging.columns} from (${rows}) matching ${paging.inOrder}`;
  // Finding the ids first lets an index answer the search by itself.
  const found =
    first.length === 0 && order === 'asc'
      ? pageOfMatches(records, forms, pageOf, query.limit + 1)
      : pageOf(sql`select * from ${records} and ${matches('search', forms)}`);
  const {rows} = await sql<Whole>`
    select * from (${found}) found, lateral (${select} where company_id = ${companyId} and id = found.id limit 1) record
    ${paging.inOrder}`.execute(db);
  const {items, next} = paging.toPage(rows);
  return {
    items: items.map(record => rules.seenBy(roles, record, caller)),
    next,
  };
}
