import {createCatalogue, readCatalogue} from './catalogue';
import type {Target} from './client';
import {tradeUpToToday, type Demo, type DemoClock} from './days';
import {DEMO_OWNER, TAXED_OWNER} from './logins';
import {openShop} from './shop';
import {createThames} from './thames';
import {tradeAtThames} from './thamesTrade';
import {trade} from './trade';

const RIVERSIDE: Demo = {
  name: 'Riverside Wholesale',
  currency: 'USD',
  owner: DEMO_OWNER,
  createRecords: createCatalogue,
  async open(api, target, onPost) {
    const shop = await openShop(target, await readCatalogue(api), onPost);
    return day => trade({shop, ...day});
  },
};

const THAMES: Demo = {
  name: 'Thames Catering Supplies',
  currency: 'GBP',
  owner: TAXED_OWNER,
  createRecords: createThames,
  open: async (api, _, onPost) => day => tradeAtThames(api, day, onPost),
};

/** The main demo company, which has no tax. */
export const seedDemo = (target: Target, clock: DemoClock, days = 60) =>
  tradeUpToToday(RIVERSIDE, target, clock, days);

/** A smaller one with VAT, a delivery service and an accountant. */
export const seedTaxedDemo = (target: Target, clock: DemoClock, days = 45) =>
  tradeUpToToday(THAMES, target, clock, days);
