// AsyncStorage. On Android a row larger than SQLite's cursor window is written, and never read.
import {Platform} from './reactNative';

const CURSOR_WINDOW = 2 * 1024 * 1024;
const rows = new Map();

export default {
  async getItem(key) {
    if (
      Platform.OS === 'android' &&
      Buffer.byteLength(rows.get(key) ?? '') > CURSOR_WINDOW
    ) {
      throw new Error('Row too big to fit into CursorWindow');
    }
    return rows.get(key) ?? null;
  },
  setItem: async (key, value) => void rows.set(key, value),
  removeItem: async key => void rows.delete(key),
  getAllKeys: async () => [...rows.keys()],
};
