import {sql, type Expression} from 'kysely';
import type {Db} from './database';

// Few enough that writing them never keeps a sale waiting for long.
const BATCH_ROWS = 200;

/** A query's rows through a cursor, so that only one batch is in memory. `db` must be in a transaction. */
export async function* readInBatches<Row>(
  db: Db,
  query: Expression<Row>,
  size = BATCH_ROWS,
) {
  await sql`declare batches no scroll cursor for ${query}`.execute(db);
  const fetch = sql<Row>`fetch ${sql.lit(size)} from batches`;
  for (;;) {
    const {rows} = await fetch.execute(db);
    if (rows.length > 0) yield rows;
    if (rows.length < size) break;
  }
  await sql`close batches`.execute(db);
}
