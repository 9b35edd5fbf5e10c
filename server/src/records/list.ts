import type {ListQuery} from '@stockslip/core/api/paging';
import type {SortOrder} from '@stockslip/core/lists/sorting';
import type {StoredRecord} from '@stockslip/core/records/rules';
import {sql} from 'kysely';
import type {Caller} from '../auth/caller';
import type {Db} from '../db/database';
import {keyset, type SortKey} from '../db/keyset';
import {matches} from './search';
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
  // Finding the ids first lets an index answer the search by itself.
  const {rows} = await sql<Whole>`
    select * from (
      select id, ${paging.columns} from ${sql.table(name)}
      where company_id = ${companyId} and ${paging.rest}
        and ${matches('search', rules.queryForms(query.q ?? ''))}
      ${paging.inOrder}
    ) found, lateral (${select} where company_id = ${companyId} and id = found.id limit 1) record
    ${paging.inOrder}`.execute(db);
  const {items, next} = paging.toPage(rows);
  return {
    items: items.map(record => rules.seenBy(roles, record, caller)),
    next,
  };
}
