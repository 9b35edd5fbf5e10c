// @op-engineering/op-sqlite, after functions.ts and OPBridge.cpp, over a real SQLite.
import {memorySqlite} from '../../dev/browser/sqlite/memorySqlite';

export function open({name}) {
  const opened = memorySqlite().open(name);
  return {
    execute: async (sql, params) => ({
      rows: await (await opened).query(sql, params),
    }),
    async executeBatch(commands) {
      if (commands.length === 0) throw new Error('No SQL commands provided');
      await (
        await opened
      ).batch(commands.map(([sql, params]) => ({sql, params})));
    },
    closeAsync: async () => (await opened).close(),
  };
}
