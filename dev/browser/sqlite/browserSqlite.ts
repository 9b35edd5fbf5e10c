import {wrap} from 'comlink';
import type {Sqlite, SqliteDatabase} from '../../../app/src/devices/sqlite';
import type {OpenDatabase} from './worker';

const openInWorker = wrap<OpenDatabase>(
  new Worker(new URL('./worker.ts', import.meta.url), {type: 'module'}),
);

/** As on a phone, queries run off the app's thread and the files outlive a restart. */
export const browserSqlite: Sqlite = {
  async open(name) {
    const db = await openInWorker(name);
    return {
      query: ((sql, params) =>
        db.query(sql, params)) as SqliteDatabase['query'],
      batch: statements => db.batch(statements),
      close: () => db.close(),
    };
  },
};
