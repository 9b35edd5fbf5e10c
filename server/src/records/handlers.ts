import type {RecordRoutes} from '@stockslip/core/api/records';
import {
  revise,
  type Revision,
  type StoredRecord,
} from '@stockslip/core/records/rules';
import {randomUUID} from 'node:crypto';
import {logRevisions} from '../activity/log';
import type {Caller} from '../auth/caller';
import {lockAllBooks, lockBooks, whoAndWhenOf} from '../books/lock';
import type {BookContext} from '../context';
import {run, statement, transaction} from '../db/transaction';
import {listRecords} from './list';
import {requireRepeat} from './repeats';
import {found, storeRecords} from './store';
import type {Edit, RecordTable} from './table';

// A new record has no row to lock yet, so this is what makes a repeat wait for the first try.
const lockId = statement(
  'select pg_advisory_xact_lock(uuid_hash($1), uuid_hash($2))',
);

type Routes<Seen, Changes> = Omit<RecordRoutes<Seen, Changes>, 'list'> &
  Partial<RecordRoutes<Seen, Changes>>;

/** Stores one record with all that follows from it, and puts it in Activity. */
export async function saveRevision<
  Whole extends Seen,
  Seen extends StoredRecord,
  Changes,
>(
  edit: Edit,
  table: RecordTable<Whole, Seen, Changes>,
  revision: Revision<Whole>,
) {
  await storeRecords(edit.tx, table, edit.caller.companyId, [revision]);
  await table.afterEdit?.(edit, revision);
  await table.afterChanges?.(edit, [revision]);
  await logRevisions(edit, table, [revision]);
}

/** Answers the four routes that every kind of record has, or three where its list is served apart. */
export function serveKind<
  Whole extends Seen,
  Seen extends StoredRecord,
  Changes,
>(
  {serve, db, pool, clock}: BookContext,
  routes: NoInfer<Routes<Seen, Changes>>,
  table: RecordTable<Whole, Seen, Changes>,
  /** A field that posts read with no lock. An edit that names it waits for them, and has the books alone. */
  {readByPosts}: {readByPosts?: NoInfer<keyof Changes>} = {},
) {
  const {rules} = table;

  async function store(edit: Edit, revision: Revision<Whole>) {
    const {tx, caller} = edit;
    await saveRevision(edit, table, revision);
    const rows = await tx.run(table.find, [
      caller.companyId,
      [revision.after.id],
    ]);
    return rules.seenBy(caller.roles, found(rows), caller);
  }

  /** An edit may reach the books, whose lock always comes before a record's. */
  const editing = (
    caller: Caller,
    id: string,
    work: (edit: Edit, stored: Whole[]) => Promise<Seen>,
    alone = false,
  ) =>
    transaction(pool, async tx => {
      const now = clock();
      if (alone) await lockAllBooks(tx, caller.companyId);
      await lockBooks(tx, whoAndWhenOf(caller, now), {});
      await tx.run(lockId, [caller.companyId, id]);
      const stored = await tx.run(table.lock, [caller.companyId, [id]]);
      return work({tx, caller, now}, stored);
    });

  if (routes.list)
    serve(routes.list, ({query, caller}) =>
      listRecords(db, table, caller, query),
    );

  serve(routes.get, async ({params, caller}) => {
    const rows = await run(pool, table.find, [caller.companyId, [params.id]]);
    return rules.seenBy(caller.roles, found(rows), caller);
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
    editing(
      caller,
      params.id,
      (edit, stored) =>
        store(edit, revise(rules, caller.roles, found(stored), body)),
      readByPosts && body[readByPosts] !== undefined,
    ),
  );
}
