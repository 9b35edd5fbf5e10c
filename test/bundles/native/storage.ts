// What outlasts a run of the app, and the system's sheets that read and write it.
import {memorySqlite} from '../../../dev/browser/sqlite/memorySqlite';
import * as picker from '../../fakes/documentPicker';
import {File} from '../../fakes/fileSystem';
import * as keychain from '../../fakes/keychain';
import share from '../../fakes/share';

export function createStorage() {
  const rows = new Map();
  const sqlite = memorySqlite();
  keychain.entries.clear();

  const later = work => (input, done) =>
    setImmediate(() => done(null, work(input)));

  return {
    rows,
    modules: {
      RNCAsyncStorage: {
        multiGet: later(keys => keys.map(key => [key, rows.get(key) ?? null])),
        multiSet: later(pairs => pairs.forEach(pair => rows.set(...pair))),
        multiRemove: later(keys => keys.forEach(key => rows.delete(key))),
        getAllKeys: done => done(null, [...rows.keys()]),
      },
      RNKeychainManager: {
        getGenericPasswordForOptions: keychain.getGenericPassword,
        resetGenericPasswordForOptions: keychain.resetGenericPassword,
        setGenericPasswordForOptions: (options, name, secret) =>
          keychain.setGenericPassword(name, secret, options),
      },
      RNDocumentPicker: picker,
      RNShare: share,
      OPSQLite: {},
    },
    sqlite: {
      open({name}) {
        const opened = sqlite.open(name);
        return {
          execute: async (sql, params) => ({
            rows: await (await opened).query(sql, params),
          }),
          executeBatch: async commands =>
            (await opened).batch(
              commands.map(([sql, params]) => ({sql, params})),
            ),
          flushPendingReactiveQueries() {},
          close() {},
        };
      },
    },
    fileSystem: {
      cacheDirectory: 'file:///cache/',
      FileSystemFile: class extends File {
        validatePath() {}
      },
      FileSystemDirectory: class extends File {
        validatePath() {}
      },
    },
  };
}
