import {readdir, readFile} from 'node:fs/promises';
import {sql} from 'kysely';
import type pg from 'pg';
import {rebuildKeys} from '../records/rebuildKeys';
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

/** Applies all that are missing, or none. Of servers that start together, one does it and the rest wait. */
export async function migrate(pool: pg.Pool) {
  const migrations = await readMigrations();
  return transaction(pool, async tx => {
    const {db} = tx;
    await sql`select pg_advisory_xact_lock(hashtext('stockslip migrations'))`.execute(
      db,
    );
    await sql`create table if not exists migrations (
      name text primary key,
      applied_at timestamptz not null default now()
    )`.execute(db);
    const {rows} = await sql<{
      name: string;
    }>`select name from migrations`.execute(db);
    const applied = rows.map(row => row.name);

    const unknown = applied.find(
      name => !migrations.some(known => known.name === name),
    );
    if (unknown)
      throw new Error(
        `The database is newer than this server: it has had ${unknown}. Upgrade the server.`,
      );

    const missing = migrations.filter(({name}) => !applied.includes(name));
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
