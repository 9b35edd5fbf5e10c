import {randomUUID} from 'node:crypto';
import {EDITOR_TYPES} from '@stockslip/core/documents/types';
import {
  BASE_LIST_IDS,
  BASE_LIST_NAMES,
  BASE_LISTS,
} from '@stockslip/core/prices/priceLists';
import {
  starterCategories,
  starterEntryConfig,
  starters,
} from '@stockslip/core/records/starters';
import type {Language} from '@stockslip/core/text/languages';
import type {Db} from '../db/database';
import {keysOfName} from './pinyin';

export async function addStarterRecords(
  db: Db,
  companyId: string,
  language: Language,
) {
  const {warehouse, account} = starters[language];
  const first = {warehouseId: randomUUID(), accountId: randomUUID()};
  const named = (name: string) => ({
    companyId,
    name,
    ...keysOfName(name),
  });
  const categories = starterCategories(language).map(({name, kind}) => ({
    ...named(name),
    kind,
  }));
  const priceLists = BASE_LISTS.map(base => ({
    ...named(BASE_LIST_NAMES.en[base]),
    id: BASE_LIST_IDS[base],
    base,
    discount: '0',
  }));
  const configs = EDITOR_TYPES.map(type => ({
    companyId,
    ...starterEntryConfig(type, first),
  }));
  await Promise.all([
    db
      .insertInto('warehouses')
      .values({...named(warehouse), id: first.warehouseId})
      .execute(),
    db
      .insertInto('accounts')
      .values({...named(account), id: first.accountId, cash: true})
      .execute(),
    db.insertInto('categories').values(categories).execute(),
    db.insertInto('priceLists').values(priceLists).execute(),
  ]);
  await db.insertInto('entryConfigs').values(configs).execute();
}
