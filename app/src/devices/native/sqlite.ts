import {open, type SQLBatchTuple} from '@op-engineering/op-sqlite';
import type {Sqlite, SqlValue} from '../sqlite';

export const sqlite: Sqlite = {
  async open(name) {
    const database = open({name});
    return {
      async query<Row>(sql: string, params: readonly SqlValue[] = []) {
        const {rows} = await database.execute(sql, [...params]);
        return rows as Row[];
      },
      async batch(statements) {
        // op-sqlite takes an empty batch for a mistake.
        if (statements.length === 0) return;
        await database.executeBatch(
          statements.map(({sql, params = []}): SQLBatchTuple => [
            sql,
            [...params],
          ]),
        );
      },
      close: () => database.closeAsync(),
    };
  },
};
