import type {Closing} from '@stockslip/core/api/documents';
import type {Staff} from '@stockslip/core/api/staff';
import type {Company} from '@stockslip/core/company/company';
import type {DocumentType} from '@stockslip/core/documents/types';
import type {EntryConfig} from '@stockslip/core/records/entryConfig';
import {
  accountRules,
  categoryRules,
  warehouseRules,
} from '@stockslip/core/records/lists';
import {
  memberCardRules,
  type CardAdjustment,
} from '@stockslip/core/records/memberCards';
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

/** Everything that the in-memory server holds for one company. */
export function createCompany(
  settings: Pick<Company, 'id' | 'name' | 'currency' | 'timeZone'>,
  language: Language,
  now: Date,
) {
  const profile: Company = {
    ...settings,
    waiveLimit: '1.00',
    backdateDays: 14,
    scaleLabels: 'none',
    closedThrough: null,
    createdAt: now.toISOString(),
  };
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
    books: new MemoryBooks(records, configOf),
    /** The staff id of each user who has joined. */
    members: new Map<string, string>(),
    /** Each staff member's unused invite code. */
    invites: new Map<string, string>(),
    photos: new Map<string, Uint8Array>(),
    cardAdjustments: new Map<string, CardAdjustment>(),
    /** Newest first, like `closings`. */
    warnings: [] as Warning[],
    closings: [] as Closing[],
  };
}

export type MemoryCompany = ReturnType<typeof createCompany>;
