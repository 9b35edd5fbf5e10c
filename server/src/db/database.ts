import {userInfo} from 'node:os';
import {
  CamelCasePlugin,
  Kysely,
  PostgresDialect,
  type PostgresDialectConfig,
} from 'kysely';
import pg from 'pg';
import type {BooksTables} from './tables/books';
import type {IdentityTables} from './tables/identity';
import type {RecordsTables} from './tables/records';

export type Tables = IdentityTables & RecordsTables & BooksTables;
export type Db = Kysely<Tables>;

// pg leaves numerics as text, but would turn a calendar date into a moment.
const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.DATE, text => text);

class CamelCase extends CamelCasePlugin {
  /** For a row that did not come through Kysely. */
  toFields = (row: pg.QueryResultRow) => this.mapRow(row);
}

export const camelCase = new CamelCase();

export const queryBuilder = (pool: PostgresDialectConfig['pool']): Db =>
  new Kysely({dialect: new PostgresDialect({pool}), plugins: [camelCase]});

const CONNECT_MS = 5000;
const SETTINGS = `
  -- Frees the locks of a server whose machine has vanished.
  set idle_in_transaction_session_timeout = '60s';
  -- Compiling a report's query takes longer than running it.
  set jit = off;
  set datestyle = ISO`;

const setUp = {text: SETTINGS, query_timeout: CONNECT_MS};

export function openPool(url: string, size = 10) {
  // For an address with no user psql asks the system, where pg looks only at $USER.
  if (!url.includes('@'))
    pg.defaults.user ??= process.env.PGUSER ?? userInfo().username;
  const pool = new pg.Pool({
    connectionString: url,
    max: size,
    types,
    pipeline: true,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
    connectionTimeoutMillis: CONNECT_MS,
    // A connection keeps its prepared statements, so it is worth keeping.
    idleTimeoutMillis: 600_000,
    // PgBouncer refuses a connection that asks for these as it opens.
    onConnect: client => client.query(setUp),
    application_name: 'stockslip',
  });
  // With no listener, a lost connection would end the process. Its queries fail by
  // themselves, and the pool opens another.
  const ignore = () => {};
  pool.on('error', ignore).on('connect', client => client.on('error', ignore));
  return pool;
}
