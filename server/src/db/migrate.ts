import {readdir, readFile} from 'node:fs/promises';
import {sql} from 'kysely';
import type pg from 'pg';
import {rebuildKeys} from '../records/rebuildKeys';
import type {Db} from './database';
import {transaction} from './transaction';

// The build copies the folder beside the bundle.
const FOLDER = new URL('migrations/', import.meta.url);

export async function readMigrations() {
  const names = (await readdir(FOLDER)).filter(name => name.endsWith('.sql'));
  return Promise.all(
    names.sort().map(async name => ({
      name,
      text: await readFile(new URL(name, FOLDER), 'utf8'),
    })),
  );
}

async function missingMigrations(db: Db) {
  const migrations = await readMigrations();
  const {rows} = await sql<{name: string}>`select name from migrations`.execute(
    db,
  );
  const applied = rows.map(row => row.name);

  const unknown = applied.find(
    name => !migrations.some(known => known.name === name),
  );
  if (unknown)
    throw new Error(
      `The database is newer than this server: it has had ${unknown}. Upgrade the server.`,
    );
  return migrations.filter(({name}) => !applied.includes(name));
}

/** For the operator's commands. They migrate nothing, since an older dump may have been restored for an older server. */
export async function requireMigrated(db: Db) {
  const {rows} =
    await sql`select where to_regclass('migrations') is not null`.execute(db);
  if (rows.length === 0)
    throw new Error('DATABASE_URL names a database with no books in it.');
  if ((await missingMigrations(db)).length > 0)
    throw new Error(
      'The database is from an older release, and must be migrated first. Start this server on it once, and then run this again.',
    );
}

/** Applies all that are missing, or none. Of servers that start together, one does it and the rest wait. */
export async function migrate(pool: pg.Pool) {
  return transaction(pool, async tx => {
    const {db} = tx;
    await sql`select pg_advisory_xact_lock(hashtext('stockslip migrations'))`.execute(
      db,
    );
    await sql`create table if not exists migrations (
      name text primary key,
      applied_at timestamptz not null default now()
    )`.execute(db);
    const missing = await missingMigrations(db);
    for (const {name, text} of missing) {
      await sql.raw(text).execute(db);
      await sql`insert into migrations (name) values (${name})`.execute(db);
    }
    // Last, since it is today's code and needs today's tables.
    if (missing.some(({name}) => name.endsWith('-record-keys.sql')))
      await rebuildKeys(tx);
    return missing.map(({name}) => name);
  });
}
