import type {Changes} from '@stockslip/core/api/sync';
import type {SqliteDatabase, SqlStatement} from '../devices/sqlite';
import {RECORD_TABLES} from './schema';

/** The edition counts the times that the server has sent everything again. Every row is marked with it as it is written. */
export const EDITION = '(select coalesce(max(edition), 0) from progress)';

export const eraseAll: SqlStatement[] = [
  ...RECORD_TABLES,
  'progress',
  'memos',
  'open_bills',
].map(table => ({sql: `delete from ${table}`}));

const beginEdition = {
  sql: 'update progress set edition = edition + 1, renewing = 1',
};

const endEdition = [
  ...RECORD_TABLES.map(
    table => `delete from ${table} where edition < ${EDITION}`,
  ),
  'update progress set renewing = 0',
].map(sql => ({sql}));

const writeProgress = (cursor: string, pulledAt: string | null) => ({
  sql: `insert into progress (id, cursor, pulled_at) values (1, ?, ?)
        on conflict (id) do update set cursor = excluded.cursor, pulled_at = excluded.pulled_at`,
  params: [cursor, pulledAt],
});

/**
 * What is written before and after a page's records. When everything is sent
 * again, it is written over the old copy, which goes on serving. Only with the
 * last page is it known which rows are gone: those still of an older edition.
 */
export async function aroundPage(
  db: Pick<SqliteDatabase, 'query'>,
  {reset, narrowed, cursor, remaining}: Changes,
  pulledAt: string | null,
) {
  const progress = writeProgress(cursor, pulledAt);
  if (narrowed) return {before: eraseAll, after: [progress], removes: true};

  const [stored] = await db.query<{cursor: string; renewing: 0 | 1}>(
    'select cursor, renewing from progress',
  );
  // An upgrade that needs everything again empties the cursor.
  const begins = reset || stored?.cursor === '';
  const ends = remaining === 0 && (begins || stored?.renewing === 1);
  return {
    before: begins ? [beginEdition] : [],
    after: ends ? [...endEdition, progress] : [progress],
    removes: ends,
  };
}
