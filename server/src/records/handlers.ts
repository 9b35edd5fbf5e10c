import {randomUUID} from 'node:crypto';
import * as field from '@stockslip/core/api/fields';
import {
  revise,
  sortName,
  type StoredRecord,
} from '@stockslip/core/records/rules';
import {sql} from 'kysely';
import {z} from 'zod';
import type {Caller} from '../auth/caller';
import {lockBooks, occasionOf} from '../books/lock';
import type {Context} from '../context';
import {readCursor, toPage} from '../db/cursor';
import {run, transaction} from '../db/transaction';
import {matches, sortNameKey} from './search';
import {found, storeRecords} from './store';
import type {RecordTable} from './table';

const sortKey = z.tuple([sortNameKey, field.id]);

type Asked<Parts> = Parts & {caller: Caller};
type One = {params: {id: string}};

/** The handlers of the four routes that every kind of record has. */
export function recordHandlers<
  Whole extends Seen,
  Seen extends StoredRecord,
  Changes,
>({db, pool, clock}: Context, table: RecordTable<Whole, Seen, Changes>) {
  const {rules} = table;

  async function list({
    query,
    caller,
  }: Asked<{query: z.output<typeof field.listQuery>}>) {
    const last = readCursor(query.cursor, sortKey);
    // Finding the ids first lets an index answer the search by itself.
    const ids = sql`
      select id from ${sql.table(table.name)}
      where company_id = ${caller.companyId}
        and ${matches('search', rules.readings(query.q ?? ''))}
        and ${last ? sql`(sort_name, id) > (${sql.join(last)})` : sql`true`}
      order by sort_name, id limit ${query.limit + 1}`;
    const {rows} = await sql<Whole>`
      ${table.select} where company_id = ${caller.companyId} and id = any(array(${ids}))
      order by sort_name, id`.execute(db);
    return toPage(
      rows.map(record => rules.seenBy(caller.roles, record)),
      query.limit,
      record => [sortName(rules.nameOf(record)), record.id],
    );
  }

  async function get({params, caller}: Asked<One>) {
    const rows = await run(pool, table.find, [caller.companyId, [params.id]]);
    return rules.seenBy(caller.roles, found(rows));
  }

  /** Creates a record, or changes the one that `params` names. */
  const save = ({
    params,
    body,
    caller,
  }: Asked<Partial<One> & {body: Changes}>) =>
    transaction(pool, async tx => {
      const {companyId, roles} = caller;
      const now = clock();
      const id = params?.id ?? randomUUID();
      // An edit may reach the books, whose lock always comes before a record's.
      await lockBooks(tx, occasionOf(caller, now), {});
      const stored =
        params && found(await tx.run(table.lock, [companyId, [id]]));
      const revision = revise(rules, roles, stored ?? id, body);
      await storeRecords(tx, table, companyId, [revision]);
      await table.afterEdit?.({tx, caller, now}, revision);
      return rules.seenBy(
        roles,
        found(await tx.run(table.find, [companyId, [id]])),
      );
    });

  return {list, get, save};
}
