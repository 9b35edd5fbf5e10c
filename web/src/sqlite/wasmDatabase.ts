import type {Database} from '@sqlite.org/sqlite-wasm';
import type {SqliteDatabase, SqlValue} from '@stockslip/app/src/devices/sqlite';

// The library refuses even an empty list for a statement with no parameters.
const bindings = (params?: readonly SqlValue[]) =>
  params?.length ? [...params] : undefined;

/** SQLite's own WebAssembly build, behind the interface that op-sqlite fills on a phone. */
export const wasmDatabase = (db: Database): SqliteDatabase => ({
  async query<Row>(sql: string, params?: readonly SqlValue[]) {
    return db.selectObjects(sql, bindings(params)) as Row[];
  },
  async batch(statements) {
    db.transaction(() => {
      for (const {sql, params} of statements)
        db.exec({sql, bind: bindings(params)});
    });
  },
  async close() {
    db.close();
  },
});
