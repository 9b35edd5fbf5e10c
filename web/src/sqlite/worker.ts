import initSqlite, {
  type Database,
  type SAHPoolUtil,
  type Sqlite3Static,
} from '@sqlite.org/sqlite-wasm';
import type {SqliteDatabase} from '@stockslip/app/src/devices/sqlite';
import {expose, proxy} from 'comlink';
import {askForCopy, offerCopies} from './copies';
import {FOLDER} from './folder';
import {wasmDatabase} from './wasmDatabase';

// Only one tab at a time can hold the browser's private files. Any other works
// on a copy in memory, which it takes from that tab and keeps fresh by its own
// pulls. When the files come free, the next tab moves its copy into them.

/** After this, the tab that holds the files is taken to be asleep. */
const PATIENCE_MS = 3000;
/** A database, its journal and a temporary file. */
const FILES_PER_DATABASE = 3;

/** Resolves once the files are this worker's. They stay so until it ends. */
const claimFiles = (signal: AbortSignal) =>
  new Promise<true>(resolve => {
    navigator.locks
      .request(FOLDER, {signal}, () => {
        resolve(true);
        return new Promise<never>(() => {});
      })
      .catch(() => {});
  });

function inMemory({oo1, capi, wasm}: Sqlite3Static, bytes?: Uint8Array) {
  const db = new oo1.DB(':memory:');
  if (!bytes?.length) return db;
  const {length} = bytes;
  const flags =
    capi.SQLITE_DESERIALIZE_FREEONCLOSE | capi.SQLITE_DESERIALIZE_RESIZEABLE;
  const data = wasm.allocFromTypedArray(bytes);
  return db.checkRc(
    capi.sqlite3_deserialize(db, 'main', data, length, length, flags),
  );
}

async function onFile(
  sqlite: Sqlite3Static,
  pool: SAHPoolUtil,
  name: string,
  from?: Database,
): Promise<SqliteDatabase> {
  const bytesOf = sqlite.capi.sqlite3_js_db_export;
  await pool.reserveMinimumCapacity(pool.getFileCount() + FILES_PER_DATABASE);
  if (from) {
    pool.unlink(`/${name}`);
    // A tab that closed while writing left this, and it would be rolled back into the new file.
    pool.unlink(`/${name}-journal`);
    await pool.importDb(`/${name}`, bytesOf(from));
  }
  const db = new pool.OpfsSAHPoolDb(`/${name}`);
  // In a private window each read or write crosses to another process, so make them few and large.
  db.exec('pragma page_size = 65536');
  offerCopies(name, () => bytesOf(db));
  return {
    ...wasmDatabase(db),
    async close() {
      db.close();
      pool.pauseVfs();
    },
  };
}

/** Nothing where the browser withholds its files, as Firefox and Safari do in a private window. */
const openPool = (sqlite: Sqlite3Static) =>
  sqlite.installOpfsSAHPoolVfs({directory: FOLDER}).catch(() => undefined);

/** Works in memory until the files are claimed, and on them afterwards. */
function untilClaimed(
  sqlite: Sqlite3Static,
  name: string,
  copy: Database,
  claimed: Promise<unknown>,
): SqliteDatabase {
  const settings: string[] = [];
  let current = Promise.resolve(wasmDatabase(copy));

  async function move(memory: SqliteDatabase) {
    const pool = await openPool(sqlite);
    if (!pool) return memory;
    const file = await onFile(sqlite, pool, name, copy);
    for (const setting of settings) await file.query(setting);
    copy.close();
    return file;
  }
  void claimed.then(() => {
    current = current.then(memory => move(memory).catch(() => memory));
  });

  return {
    async query(sql, params) {
      if (/^pragma \w+ =/.test(sql)) settings.push(sql);
      return (await current).query(sql, params);
    },
    batch: async statements => (await current).batch(statements),
    close: async () => (await current).close(),
  };
}

async function open(name: string) {
  const starting = initSqlite();
  const forThisVisit = async () => wasmDatabase(inMemory(await starting));
  if (!isSecureContext) return forThisVisit();

  const claiming = new AbortController();
  const claimed = claimFiles(claiming.signal);
  const claimedInTime = Promise.race([
    claimed,
    new Promise<false>(resolve => setTimeout(resolve, PATIENCE_MS, false)),
  ]);
  const [sqlite, copy] = await Promise.all([
    starting,
    askForCopy(name, claimedInTime),
  ]);

  if (copy) return untilClaimed(sqlite, name, inMemory(sqlite, copy), claimed);
  if (await claimedInTime) {
    const pool = await openPool(sqlite);
    return pool ? onFile(sqlite, pool, name) : forThisVisit();
  }
  // What was not copied from the file must never replace it.
  claiming.abort();
  return forThisVisit();
}

const openForPage = async (name: string) => proxy(await open(name));

export type OpenDatabase = typeof openForPage;

expose(openForPage);
