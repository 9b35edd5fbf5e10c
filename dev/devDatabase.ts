import {userInfo} from 'node:os';
import pg from 'pg';

const NO_SUCH_DATABASE = '3D000';

const user = process.env.PGUSER ?? userInfo().username;

export const databaseUrl =
  process.env.DATABASE_URL ??
  `postgres://${encodeURIComponent(user)}@127.0.0.1:5432/stockslip_dev`;

export async function runSql(
  statement: string,
  connectionString = databaseUrl,
) {
  const client = new pg.Client({
    connectionString,
    connectionTimeoutMillis: 5000,
  });
  try {
    await client.connect();
    await client.query(statement);
  } finally {
    await client.end();
  }
}

async function createIfMissing(address: string) {
  const url = new URL(address);
  try {
    await runSql('select', address);
  } catch (error) {
    if (!(error instanceof pg.DatabaseError && error.code === NO_SUCH_DATABASE))
      throw error;
    const name = pg.escapeIdentifier(decodeURIComponent(url.pathname.slice(1)));
    url.pathname = '/postgres';
    await runSql(
      `create database ${name} template template0 encoding 'UTF8'`,
      url.href,
    );
  }
}

function reasonOf({message, code = ''}: Error & {code?: string}) {
  if (/password/i.test(message))
    return 'PostgreSQL wants a password, or refused the one it was given.';
  if (code === 'ERR_INVALID_URL') return 'DATABASE_URL is not an address.';
  if (code.startsWith('E') || /timeout/i.test(message))
    return `PostgreSQL cannot be reached (${message || code}). Is it running?`;
  return `PostgreSQL says: ${message}.`;
}

/** Makes sure that the database exists, or else says what to set. */
export const prepareDatabase = (address = databaseUrl) =>
  createIfMissing(address).catch((error: Error) => {
    throw new Error(
      `${reasonOf(error)}\nSet DATABASE_URL for a user who owns the database or may create it:\n\n` +
        '  DATABASE_URL=postgres://user:password@127.0.0.1:5432/stockslip_dev npm run dev',
    );
  });
