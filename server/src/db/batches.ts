import {setImmediate} from 'node:timers/promises';
import {sql, type Expression} from 'kysely';
import type {Db} from './database';

// Few enough that writing them never keeps a sale waiting for long.
const BATCH_ROWS = 200;

/** A query's rows through a cursor, so that few are in memory at once. `db` must be in a transaction. */
export async function* readInBatches<Row>(
  db: Db,
  query: Expression<Row>,
  size = BATCH_ROWS,
) {
  await sql`declare batches no scroll cursor for ${query}`.execute(db);
  function askForBatch() {
    const asked = sql<Row>`fetch ${sql.lit(size)} from batches`.execute(db);
    // A reader that leaves early never awaits it.
    asked.catch(() => {});
    return asked;
  }

  let {rows} = await askForBatch();
  while (rows.length === size) {
    // Once this has been sent, PostgreSQL works on it while we work on the one before.
    const next = askForBatch();
    await setImmediate();
    yield rows;
    ({rows} = await next);
  }
  if (rows.length > 0) yield rows;
  await sql`close batches`.execute(db);
}
