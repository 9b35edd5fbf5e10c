import type pg from 'pg';
import {queryBuilder, type Db} from './database';
import {planRenewer} from './plans';

type Scalar = string | number | boolean | Date | null | undefined;
export type Value = Scalar | readonly Scalar[];

/** SQL that each connection plans once. */
export interface Statement<Row, Values = Value[]> {
  name: string;
  text: string;
  timeoutMs?: number;
  valuesOf(values: Values): Value[];
  rowsOf(rows: pg.QueryResultRow[]): Row[];
}

/** For a statement that waits on no lock: past this, the database has gone silent. */
export const QUICK_MS = 8000;

let statements = 0;

/** For SQL that Kysely cannot build, so the row type is taken on trust. Call it at the top of a module. */
export const statement = <Row = never>(
  text: string,
  timeoutMs?: number,
): Statement<Row> => ({
  name: `s${++statements}`,
  text,
  timeoutMs,
  valuesOf: values => values,
  rowsOf: rows => rows as Row[],
});

export async function run<Row, Values>(
  on: pg.Pool | pg.PoolClient,
  {name, text, timeoutMs, valuesOf, rowsOf}: Statement<Row, Values>,
  given?: NoInfer<Values>,
) {
  const values = given ? valuesOf(given) : [];
  // pg copies this object slowly, field by field.
  const query = timeoutMs
    ? {name, text, query_timeout: timeoutMs}
    : {name, text};
  return rowsOf((await on.query(query, values)).rows);
}

/** Holds back what is sent until the code next waits, since a write to the socket costs more than most statements do. */
function sendAsOnePacket({connection: {stream}}: pg.PoolClient) {
  stream.cork();
  process.nextTick(() => stream.uncork());
}

/**
 * No statement waits for the reply to the one before, and they run in the order sent.
 * So those that do not await one another cost one round trip.
 */
export class Transaction {
  readonly #client: pg.PoolClient;
  readonly #renewPlans: () => void;
  #db?: Db;
  #committed?: Promise<void>;
  /** The first statement to fail. Those sent behind it, and the commit, fail only because of it. */
  failure?: unknown;
  #open = true;

  constructor(client: pg.PoolClient) {
    this.#client = client;
    this.#renewPlans = planRenewer(client);
  }

  // Work that outlives a failure must not reach a connection that is now someone else's.
  get #connection() {
    if (!this.#open) throw new Error('The transaction has ended.');
    this.#renewPlans();
    sendAsOnePacket(this.#client);
    return this.#client;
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

  run<Row, Values>(prepared: Statement<Row, Values>, values?: NoInfer<Values>) {
    return run(this.#connection, prepared, values).catch((error: unknown) => {
      this.failure ??= error;
      throw error;
    });
  }

  /** For a statement that always gives one row. */
  async one<Row, Values>(
    prepared: Statement<Row, Values>,
    values?: NoInfer<Values>,
  ) {
    const [row] = await this.run(prepared, values);
    if (!row) throw new Error('The statement gave no row.');
    return row;
  }

  /** Sends a write and goes on. If it fails, so does all that follows it, the commit included. */
  send<Values>(prepared: Statement<unknown, Values>, values?: NoInfer<Values>) {
    this.run(prepared, values).catch(() => {});
  }

  /** Sends the commit behind the last statement, to let go of the locks a round trip sooner. */
  async commitAfter<Result>(last: Promise<Result>) {
    const [result] = await Promise.all([last, this.commit()]);
    return result;
  }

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
  const tx = new Transaction(client);
  const start = async () => work(tx);
  let broken = false;
  try {
    const [, result] = await Promise.all([tx.run(BEGIN[mode]), start()]);
    await tx.commit();
    return result;
  } catch (error) {
    await tx.rollBack().catch(() => (broken = true));
    throw tx.failure ?? error;
  } finally {
    client.release(broken);
  }
}
