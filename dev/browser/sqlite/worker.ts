import initSqlite from '@sqlite.org/sqlite-wasm';
import {expose, proxy} from 'comlink';
import {wasmDatabase} from './wasmDatabase';

/** Long enough for the page before a reload to let go of the files. */
const WAIT_FOR_FILES_MS = 3000;
/** A database, its journal and a temporary file. */
const FILES_PER_DATABASE = 3;

/** Only one tab at a time can hold the browser's private files. It keeps them until it closes. */
const claimFiles = () =>
  new Promise<boolean>(resolve => {
    const signal = AbortSignal.timeout(WAIT_FOR_FILES_MS);
    navigator.locks
      .request('sqlite-files', {signal}, () => {
        resolve(true);
        return new Promise<never>(() => {});
      })
      .catch(() => resolve(false));
  });

async function start() {
  const [sqlite, claimed] = await Promise.all([initSqlite(), claimFiles()]);
  return {sqlite, pool: claimed && (await sqlite.installOpfsSAHPoolVfs({}))};
}

const started = start();

async function open(name: string) {
  const {sqlite, pool} = await started;
  // A second tab pulls a copy of its own, which lasts as long as the tab does.
  if (!pool) return proxy(wasmDatabase(new sqlite.oo1.DB(':memory:')));
  await pool.reserveMinimumCapacity(pool.getFileCount() + FILES_PER_DATABASE);
  const db = new pool.OpfsSAHPoolDb(`/${name}`);
  // In a private window each read or write crosses to another process, so make them few and large.
  db.exec('pragma page_size = 65536');
  return proxy(wasmDatabase(db));
}

export type OpenDatabase = typeof open;

expose(open);
