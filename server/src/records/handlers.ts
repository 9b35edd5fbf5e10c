import type {RecordRoutes} from '@stockslip/core/api/records';
import * as field from '@stockslip/core/checks/fields';
import {
  revise,
  type Revision,
  type StoredRecord,
} from '@stockslip/core/records/rules';
import {sql} from 'kysely';
import {randomUUID} from 'node:crypto';
import {z} from 'zod';
import {logRevisions} from '../activity/log';
import type {Caller} from '../auth/caller';
import {lockBooks, whoAndWhenOf} from '../books/lock';
import type {Context} from '../context';
import {readCursor, toPage} from '../db/cursor';
import {run, statement, transaction} from '../db/transaction';
import {sortNameOf} from './pinyin';
import {requireRepeat} from './repeats';
import {matches, sortNameKey} from './search';
import {found, storeRecords} from './store';
import type {Edit, RecordTable} from './table';

const sortKey = z.tuple([sortNameKey, field.id]);

// A new record has no row to lock yet, so this is what makes a repeat wait for the first try.
const lockId = statement(
  'select pg_advisory_xact_lock(uuid_hash($1), uuid_hash($2))',
);

/** Answers the four routes that every kind of record has. */
export function serveKind<
  Whole extends Seen,
  Seen extends StoredRecord,
  Changes,
>(
  {serve, db, pool, clock}: Context,
  routes: NoInfer<RecordRoutes<Seen, Changes>>,
  table: RecordTable<Whole, Seen, Changes>,
) {
  const {rules} = table;

  async function store(edit: Edit, revision: Revision<Whole>) {
    const {tx, caller} = edit;
    await storeRecords(tx, table, caller.companyId, [revision]);
    await table.afterEdit?.(edit, revision);
    await table.afterChanges?.(edit, [revision]);
    await logRevisions(edit, table, [revision]);
    const rows = await tx.run(table.find, [
      caller.companyId,
      [revision.after.id],
    ]);
    return rules.seenBy(caller.roles, found(rows));
  }

  /** An edit may reach the books, whose lock always comes before a record's. */
  const editing = (
    caller: Caller,
    id: string,
    work: (edit: Edit, stored: Whole[]) => Promise<Seen>,
  ) =>
    transaction(pool, async tx => {
      const now = clock();
      await lockBooks(tx, whoAndWhenOf(caller, now), {});
      await tx.run(lockId, [caller.companyId, id]);
      const stored = await tx.run(table.lock, [caller.companyId, [id]]);
      return work({tx, caller, now}, stored);
    });

  serve(routes.list, async ({query, caller}) => {
    const last = readCursor(query.cursor, sortKey);
    // Finding the ids first lets an index answer the search by itself.
    const ids = sql`
      select id from ${sql.table(table.name)}
      where company_id = ${caller.companyId}
        and ${matches('search', rules.queryForms(query.q ?? ''))}
        and ${last ? sql`(sort_name, id) > (${sql.join(last)})` : sql`true`}
      order by sort_name, id limit ${query.limit + 1}`;
    const {rows} = await sql<Whole>`
      ${table.select} where company_id = ${caller.companyId} and id = any(array(${ids}))
      order by sort_name, id`.execute(db);
    return toPage(
      rows.map(record => rules.seenBy(caller.roles, record)),
      query.limit,
      record => [sortNameOf(rules.nameOf(record)), record.id],
    );
  });

  serve(routes.get, async ({params, caller}) => {
    const rows = await run(pool, table.find, [caller.companyId, [params.id]]);
    return rules.seenBy(caller.roles, found(rows));
  });

  serve(routes.create, ({body, caller, reply}) => {
    const {roles} = caller;
    const revision = revise<Whole, Seen, Changes>(
      rules,
      roles,
      body.id ?? randomUUID(),
      body,
    );
    return editing(caller, revision.after.id, async (edit, [stored]) => {
      if (!stored) return store(edit, revision);
      requireRepeat(rules, roles, stored, body);
      reply.code(200);
      return rules.seenBy(roles, stored);
    });
  });

  serve(routes.update, ({params, body, caller}) =>
    editing(caller, params.id, (edit, stored) =>
      store(edit, revise(rules, caller.roles, found(stored), body)),
    ),
  );
}
