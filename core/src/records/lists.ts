import {soundsLikeCash} from '../payments/cash';
import {can} from '../roles/permissions';
import {searchText} from '../text/search';
import {
  plainQueryForms,
  withChanges,
  type RecordRules,
  type WholeOf,
} from './rules';
import type {Account, Category, TaxRate, Warehouse} from './schemas';

/** What the short lists share: a record in one is little more than its name. */
export const named = {
  apply: withChanges,
  uniqueKeys: () => [],
  nameOf: ({name}: {name: string}) => name,
  searchText: ({name}: {name: string}) => searchText(name),
  queryForms: plainQueryForms,
};

export type WarehouseChanges = Partial<Omit<Warehouse, 'id'>>;

export const warehouseRules: RecordRules<
  Warehouse,
  Warehouse,
  WarehouseChanges
> = {
  ...named,
  blank: {active: true, name: ''},
  seenBy: (_, warehouse) => warehouse,
};

export type CategoryChanges = Partial<Omit<Category, 'id'>>;

export const categoryRules: RecordRules<Category, Category, CategoryChanges> = {
  ...named,
  blank: {active: true, name: '', kind: 'expense', taxRateId: null},
  seenBy: (_, category) => category,
};

/** Past expenses must not turn into income, so a category keeps its kind once a document names it. */
export const CATEGORY_IN_USE = {kind: 'in_use'} as const;

export const taxRateRules: RecordRules<
  TaxRate,
  TaxRate,
  Partial<Omit<TaxRate, 'id'>>
> = {
  ...named,
  blank: {active: true, name: '', percent: '0'},
  seenBy: (_, rate) => rate,
};

export type WholeAccount = WholeOf<Account>;
export type AccountChanges = Partial<Omit<Account, 'id' | 'balance'>>;

export const accountRules: RecordRules<WholeAccount, Account, AccountChanges> =
  {
    ...named,
    blank: {
      active: true,
      name: '',
      cash: false,
      openingBalance: '0.00',
      balance: '0.00',
    },
    apply: (account, changes) =>
      withChanges(
        account.name
          ? account
          : {...account, cash: soundsLikeCash(changes.name ?? '')},
        changes,
      ),
    // The bookkeeper sets opening balances. The accounts themselves are the owner's.
    mayEdit: (roles, {name, cash, active}, before) =>
      can(roles, 'manageCompany') ||
      (before !== undefined &&
        (name ?? before.name) === before.name &&
        (cash ?? before.cash) === before.cash &&
        (active ?? before.active) === before.active),
    seenBy(roles, account, own) {
      if (can(roles, 'seeFunds')) return account;
      const {openingBalance, balance, ...seen} = account;
      return own?.ownAccountId === account.id ? {...seen, balance} : seen;
    },
  };
