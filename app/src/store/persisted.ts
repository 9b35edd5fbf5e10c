import type {Reducer} from '@reduxjs/toolkit';
import {
  createMigrate,
  persistReducer,
  type MigrationManifest,
} from 'redux-persist';
import type {z} from 'zod';
import type {KeyValueStorage} from '../devices/storage';

interface Options {
  key: string;
  version: number;
  /** Each stored field is checked alone, so that a damaged one costs only itself. */
  schema: {shape: Record<string, z.ZodType>};
  storage: KeyValueStorage;
  /** Keyed by the version that each step leads to. */
  migrations?: MigrationManifest;
}

/** Keeps a slice on the phone. */
export function persisted<State extends object>(
  {key, version, schema, storage, migrations = {}}: Options,
  reducer: Reducer<State>,
) {
  // After a failed read redux-persist writes the defaults over what was stored,
  // so nothing is written until the user changes something.
  let changed = false;

  return persistReducer<State>(
    {
      key,
      version,
      timeout: 0,
      migrate: createMigrate(migrations),
      storage: {
        getItem: name => storage.getItem(name),
        removeItem: name => storage.removeItem(name),
        setItem: async (name, value) => {
          if (changed) await storage.setItem(name, value);
        },
      },
      stateReconciler: (stored: Record<string, unknown>, _before, defaults) => {
        const sound = Object.entries(schema.shape).flatMap(([field, rule]) => {
          const {success, data} = rule.safeParse(stored[field]);
          return success ? [[field, data]] : [];
        });
        return {...defaults, ...Object.fromEntries(sound)};
      },
    },
    (state, action) => {
      const next = reducer(state, action);
      changed ||= state !== undefined && next !== state;
      return next;
    },
  );
}
