import {
  ChangedElsewhere,
  type KeyValueStorage,
} from '@stockslip/app/src/devices/storage';
import {openDB, type IDBPDatabase} from 'idb';

const ITEMS = 'items';
type Schema = {[ITEMS]: {key: string; value: string}};

let opening: Promise<IDBPDatabase<Schema>> | undefined;

const database = () =>
  (opening ??= openDB<Schema>('stockslip', 1, {
    upgrade: db => db.createObjectStore(ITEMS),
    // A browser may close the connection of a tab in the background.
    terminated: () => (opening = undefined),
  }));

const otherTabs = new BroadcastChannel('storage');

/** Each item as this tab last read or wrote it. */
const known = new Map<string, string | null>();

async function write(key: string, value: string | null) {
  // Strict, since a draft must be on the disk before it is posted.
  const {store, done} = (await database()).transaction(ITEMS, 'readwrite', {
    durability: 'strict',
  });
  const stored = (await store.get(key)) ?? null;
  if (stored !== value) {
    if (value !== null && known.has(key) && known.get(key) !== stored)
      throw new ChangedElsewhere();
    await Promise.all([
      value === null ? store.delete(key) : store.put(value, key),
      done,
    ]);
    otherTabs.postMessage(key);
  }
  known.set(key, value);
}

/** IndexedDB, which all of a browser's tabs share, on plain HTTP too. */
export const storage: KeyValueStorage = {
  async getItem(key) {
    const value = (await (await database()).get(ITEMS, key)) ?? null;
    known.set(key, value);
    return value;
  },
  setItem: write,
  removeItem: key => write(key, null),
  getAllKeys: async () => (await database()).getAllKeys(ITEMS),
  watch(onChange) {
    otherTabs.addEventListener('message', ({data}) => onChange(data));
  },
};
