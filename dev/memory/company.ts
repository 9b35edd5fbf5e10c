import type {Staff} from '@stockslip/core/api/staff';
import type {RecordLookup} from '@stockslip/core/books/references';
import {company, type Company} from '@stockslip/core/company/company';
import type {DocumentType} from '@stockslip/core/documents/types';
import type {EntryConfig} from '@stockslip/core/records/entryConfig';
import {
  accountRules,
  categoryRules,
  warehouseRules,
} from '@stockslip/core/records/lists';
import {memberCardRules} from '@stockslip/core/records/memberCards';
import {partnerRules} from '@stockslip/core/records/partners';
import {productRules} from '@stockslip/core/records/products';
import {
  starterCategories,
  starterEntryConfig,
  starters,
} from '@stockslip/core/records/starters';
import type {Language} from '@stockslip/core/text/languages';
import type {Warning} from '@stockslip/core/warnings/warnings';
import {MemoryBooks} from './books';
import {RecordStore} from './recordStore';

/** The books may ask for any kind of record. Of a kind that is not kept here, there are none. */
const withNoOthers = <Kept extends object>(kept: Kept) =>
  new Proxy(kept, {
    get: (_, kind) => Reflect.get(kept, kind) ?? new Map(),
  }) as Kept & Omit<RecordLookup, keyof Kept>;

/** Everything that the in-memory server holds for one company. */
export function createCompany(
  settings: Pick<Company, 'id' | 'name' | 'currency' | 'timeZone'>,
  language: Language,
  now: Date,
) {
  const profile = company.parse({
    ...settings,
    waiveLimit: '1.00',
    closedThrough: null,
    createdAt: now.toISOString(),
  });
  const records = {
    products: new RecordStore(productRules),
    partners: new RecordStore(partnerRules),
    warehouses: new RecordStore(warehouseRules),
    accounts: new RecordStore(accountRules),
    categories: new RecordStore(categoryRules),
    memberCards: new RecordStore(memberCardRules),
    staff: new Map<string, Staff>(),
  };
  const first = {
    warehouseId: records.warehouses.add({name: starters[language].warehouse}),
    accountId: records.accounts.add({name: starters[language].account}),
  };
  for (const category of starterCategories(language))
    records.categories.add(category);

  const entryConfigs = new Map<DocumentType, EntryConfig>();
  const configOf = (type: DocumentType) =>
    entryConfigs.get(type) ?? starterEntryConfig(type, first);

  return {
    profile,
    records,
    entryConfigs,
    configOf,
    books: new MemoryBooks(withNoOthers(records), configOf),
    /** The staff id of each user who has joined. */
    members: new Map<string, string>(),
    /** Each staff member's unused invite code. */
    invites: new Map<string, string>(),
    /** Newest first. */
    warnings: [] as Warning[],
  };
}

export type MemoryCompany = ReturnType<typeof createCompany>;
