import type {SqliteDatabase} from '../devices/sqlite';
import {readLists, readMemo, readRecords} from './reads';
import {KEYS_OUTDATED} from './schema';
import {writeRecords} from './writes';

const PAGE = 1000;

/** Stores the records again under today's keys, with no server. If it is cut short, it starts over at the next opening. */
export async function rebuildOutdatedKeys(db: SqliteDatabase) {
  if (!(await readMemo(db, KEYS_OUTDATED))) return;

  for (const table of ['products', 'partners']) {
    let last: string | undefined = '';
    while (last !== undefined) {
      const records: {id: string}[] = await readRecords(
        db,
        `select record from ${table} where id > ? order by id limit ${PAGE}`,
        [last],
      );
      last = records.at(-1)?.id;
      if (last) await db.batch(writeRecords({[table]: records}));
    }
  }
  await db.batch([
    ...writeRecords(await readLists(db)),
    {sql: 'delete from memos where key = ?', params: [KEYS_OUTDATED]},
  ]);
}
