import {partnerRules} from '@stockslip/core/records/partners';
import {productRules} from '@stockslip/core/records/products';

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
  narrowed: false,
  warehouses: [],
  accounts: [],
  categories: [],
  taxRates: [],
  priceLists: [],
  specialPrices: [],
  productGroups: [],
  entryConfigs: [],
  staff: [],
  partners: [],
  products: [],
  stock: [],
  orders: [],
  repricings: [],
  lastPrices: [],
  cursor: 'end',
  remaining: 0,
  ...fields,
});
