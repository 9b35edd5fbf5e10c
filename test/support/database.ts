import {randomBytes} from 'node:crypto';
import {userInfo} from 'node:os';
import pg from 'pg';

const server =
  process.env.DATABASE_URL ??
  `postgres://${encodeURIComponent(process.env.PGUSER ?? userInfo().username)}@127.0.0.1:5432`;

const addressOf = (name: string) =>
  Object.assign(new URL(server), {pathname: `/${name}`}).href;

/** Runs one statement on a connection of its own, and gives its rows. */
export async function queryOnce(url: string, text: string, values?: unknown[]) {
  const client = new pg.Client({
    connectionString: url,
    connectionTimeoutMillis: 10_000,
  });
  try {
    await client.connect();
    return (await client.query(text, values)).rows;
  } finally {
    await client.end();
  }
}

const maintenance = addressOf('postgres');

export const databaseExists = async (name: string) =>
  (
    await queryOnce(maintenance, 'select from pg_database where datname = $1', [
      name,
    ])
  ).length > 0;

/** A database, empty unless it is a copy, on the server that DATABASE_URL names or else on the local one. */
export async function createDatabase({
  name = `stockslip_test_${randomBytes(6).toString('hex')}`,
  template = 'template0',
} = {}) {
  await queryOnce(
    maintenance,
    `create database ${name} template ${template} encoding 'UTF8'`,
  ).catch(error => {
    throw new Error(
      `The tests cannot make a database on PostgreSQL at ${new URL(server).host} (${error.message || error.code}). ` +
        'Start PostgreSQL, or set DATABASE_URL to postgres://user:password@host:5432/postgres for a user who may create databases.',
    );
  });
  return {
    name,
    url: addressOf(name),
    async drop() {
      // "with (force)" fails for an ordinary user while autovacuum is in the database.
      await queryOnce(
        maintenance,
        'select pg_terminate_backend(pid) from pg_stat_activity where datname = $1 and usename = current_user',
        [name],
      );
      await queryOnce(maintenance, `drop database ${name}`);
    },
  };
}
