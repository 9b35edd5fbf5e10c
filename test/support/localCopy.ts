import initSqlite from '@sqlite.org/sqlite-wasm';
import {partnerRules} from '@stockslip/core/records/partners';
import {productRules} from '@stockslip/core/records/products';
import {wasmDatabase} from '../../dev/browser/sqlite/wasmDatabase';

const engine = await initSqlite();

/** A phone's SQLite, whose files last as long as this object does. */
export function memorySqlite() {
  const files = new Map();
  return {
    async open(name) {
      if (!files.has(name)) files.set(name, new engine.oo1.DB(':memory:'));
      return wasmDatabase(files.get(name));
    },
  };
}

export const aProduct = (id, fields = {}) => ({
  ...productRules.blank,
  id,
  code: id,
  name: id,
  unit: 'pc',
  ...fields,
});

export const aPartner = (id, fields = {}) => ({
  ...partnerRules.blank,
  id,
  name: id,
  ...fields,
});

export const aLevel = (productId, warehouseId, qty) => ({
  productId,
  warehouseId,
  qty,
  updatedAt: '2027-01-07T10:00:00.000Z',
});

export const aPage = (fields = {}) => ({
  reset: false,
  warehouses: [],
  accounts: [],
  categories: [],
  entryConfigs: [],
  staff: [],
  partners: [],
  products: [],
  stock: [],
  cursor: 'end',
  remaining: 0,
  ...fields,
});
