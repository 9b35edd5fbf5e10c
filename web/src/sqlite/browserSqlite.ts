import type {Sqlite, SqliteDatabase} from '@stockslip/app/src/devices/sqlite';
import {wrap} from 'comlink';
import {FOLDER} from './folder';
import type {OpenDatabase} from './worker';

const failureOf = (worker: Worker) =>
  new Promise<never>((_, reject) =>
    worker.addEventListener('error', () =>
      reject(new Error('SQLite could not be loaded.')),
    ),
  );

/** As on a phone, queries run off the app's thread. Each database has a worker, which ends with it. */
export const browserSqlite: Sqlite = {
  async open(name) {
    const worker = new Worker(new URL('./worker.ts', import.meta.url), {
      type: 'module',
    });
    const db = await Promise.race([
      wrap<OpenDatabase>(worker)(name),
      failureOf(worker),
    ]).catch((error: unknown) => {
      worker.terminate();
      throw error;
    });
    return {
      query: ((sql, params) =>
        db.query(sql, params)) as SqliteDatabase['query'],
      batch: statements => db.batch(statements),
      close: () => db.close().finally(() => worker.terminate()),
    };
  },

  async deleteAll() {
    if (!isSecureContext) return;
    await navigator.locks.request(FOLDER, async () => {
      const root = await navigator.storage.getDirectory();
      for await (const name of root.keys())
        if (name === FOLDER) await root.removeEntry(name, {recursive: true});
    });
  },
};
