import initSqlite, {type Database} from '@sqlite.org/sqlite-wasm';
import type {Sqlite} from '../../../app/src/devices/sqlite';
import {wasmDatabase} from '../../../web/src/sqlite/wasmDatabase';

const engine = await initSqlite();

/** The same SQLite under Node, for tests. Its files last as long as the object does. */
export function memorySqlite(): Sqlite {
  const files = new Map<string, Database>();
  return {
    async open(name) {
      const db = files.get(name) ?? new engine.oo1.DB(':memory:');
      files.set(name, db);
      return wasmDatabase(db);
    },
  };
}
