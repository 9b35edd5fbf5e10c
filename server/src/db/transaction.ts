import type pg from 'pg';
import {queryBuilder, type Db} from './database';
import {planRenewer} from './plans';

type Scalar = string | number | boolean | Date | null | undefined;
export type Value = Scalar | readonly Scalar[];

/** SQL that each connection plans once. Its rows keep the column names that it gives them. */
export interface Statement<Row> {
  name: string;
  text: string;
  timeoutMs?: number;
  /** Never set: it carries the type. */
  row?: Row;
}

/** For a statement that waits on no lock: past this, the database has gone silent. */
export const QUICK_MS = 8000;

let statements = 0;

/** Call it once for each text, at the top of a module. */
export const statement = <Row = never>(
  text: string,
  timeoutMs?: number,
): Statement<Row> => ({
  name: `s${++statements}`,
  text,
  timeoutMs,
});

export async function run<Row>(
  on: pg.Pool | pg.PoolClient,
  {name, text, timeoutMs}: Statement<Row>,
  values: Value[] = [],
) {
  const query = {name, text, values, query_timeout: timeoutMs};
  const {rows} = await on.query(query);
  return rows as Row[];
}

/**
 * On a busy server, what is sent in one turn leaves in one packet, since a write to the socket
 * costs more than most statements do. On an idle one PostgreSQL may as well start at once.
 */
function batching(pool: pg.Pool, client: pg.PoolClient) {
  const {stream} = client.connection;
  const isBusy = pool.totalCount - pool.idleCount > 1;
  if (isBusy && !stream.writableCorked) {
    stream.cork();
    process.nextTick(() => stream.uncork());
  }
  return client;
}

/**
 * Statements are sent without waiting for one another and run in the order
 * sent, so those that are awaited together cost one round trip.
 */
export class Transaction {
  readonly #pool: pg.Pool;
  readonly #client: pg.PoolClient;
  readonly #renewPlans: () => void;
  #db?: Db;
  #committed?: Promise<void>;
  /** The first statement to fail. Those sent behind it, and the commit, fail only because of it. */
  failure?: unknown;
  #open = true;

  constructor(pool: pg.Pool, client: pg.PoolClient) {
    this.#pool = pool;
    this.#client = client;
    this.#renewPlans = planRenewer(client);
  }

  // Work that outlives a failure must not reach a connection that is now someone else's.
  get #connection() {
    if (!this.#open) throw new Error('The transaction has ended.');
    this.#renewPlans();
    return batching(this.#pool, this.#client);
  }

  /** The query builder, inside this transaction. */
  get db() {
    return (this.#db ??= queryBuilder({
      connect: async () => ({
        query: this.#client.query.bind(this.#connection),
        release() {},
      }),
      async end() {},
    }));
  }

  run<Row>(prepared: Statement<Row>, values?: Value[]) {
    return run(this.#connection, prepared, values).catch((error: unknown) => {
      this.failure ??= error;
      throw error;
    });
  }

  /** For a statement that always gives one row. */
  async one<Row>(prepared: Statement<Row>, values?: Value[]) {
    const [row] = await this.run(prepared, values);
    if (!row) throw new Error('The statement gave no row.');
    return row;
  }

  /** Await it together with the last statements, to let go of their locks a round trip sooner. */
  commit() {
    this.#committed ??= this.#connection.query('commit').then(({command}) => {
      if (command !== 'COMMIT') throw new Error('The transaction had failed.');
    });
    this.#open = false;
    return this.#committed;
  }

  async rollBack() {
    this.#open = false;
    await this.#client.query('rollback');
  }
}

const BEGIN = {
  write: statement('begin isolation level read committed', QUICK_MS),
  snapshot: statement(
    'begin isolation level repeatable read read only',
    QUICK_MS,
  ),
};

/** Commits when `work` returns, and rolls back when it throws. A snapshot reads one moment's data throughout. */
export async function transaction<Result>(
  pool: pg.Pool,
  work: (tx: Transaction) => Promise<Result>,
  mode: keyof typeof BEGIN = 'write',
) {
  const client = await pool.connect();
  const tx = new Transaction(pool, client);
  const start = async () => work(tx);
  let broken = false;
  try {
    const [, result] = await Promise.all([
      run(batching(pool, client), BEGIN[mode]),
      start(),
    ]);
    await tx.commit();
    return result;
  } catch (error) {
    await tx.rollBack().catch(() => (broken = true));
    throw tx.failure ?? error;
  } finally {
    client.release(broken);
  }
}
