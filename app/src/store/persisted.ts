import {createAction, type Reducer} from '@reduxjs/toolkit';
import {
  createMigrate,
  persistReducer,
  type MigrationManifest,
} from 'redux-persist';
import {z} from 'zod';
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

/** Another tab of the browser has stored a slice. */
export const storedElsewhere = createAction<{key: string; stored: object}>(
  'storedElsewhere',
);

/** A stored list in which a damaged item costs only itself. */
export const soundItems = <Item>(item: z.ZodType<Item>) =>
  z
    .array(z.unknown())
    .transform(items => items.flatMap(one => item.safeParse(one).data ?? []));

/** Keeps a slice on the phone. */
export function persisted<State extends object>(
  {key, version, schema, storage, migrations = {}}: Options,
  reducer: Reducer<State>,
) {
  // After a failed read redux-persist writes the defaults over what was stored,
  // so nothing is written until the user changes something.
  let changed = false;

  function withSound(stored: object, others: State): State {
    const sound = Object.entries(schema.shape).flatMap(([field, rule]) => {
      const {success, data} = rule.safeParse(Reflect.get(stored, field));
      return success ? [[field, data]] : [];
    });
    return {...others, ...Object.fromEntries(sound)};
  }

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
      stateReconciler: (stored, _before, defaults) =>
        withSound(stored, defaults),
    },
    (state, action) => {
      if (
        state &&
        storedElsewhere.match(action) &&
        action.payload.key === key
      ) {
        // Written back, it would pass between the tabs for ever.
        changed = false;
        return withSound(action.payload.stored, state);
      }
      const next = reducer(state, action);
      changed ||= state !== undefined && next !== state;
      return next;
    },
  );
}
