import type {Screens} from '../../navigation/types';
import {AccountsScreen} from './AccountsScreen';
import {CategoriesScreen} from './CategoriesScreen';
import {EntryConfigScreen} from './EntryConfigScreen';
import {WarehousesScreen} from './WarehousesScreen';

export type ListsParams = {
  Warehouses: undefined;
  Accounts: undefined;
  Categories: undefined;
  EntryConfig: undefined;
};

export const listsScreens: Screens<ListsParams> = {
  Warehouses: WarehousesScreen,
  Accounts: AccountsScreen,
  Categories: CategoriesScreen,
  EntryConfig: EntryConfigScreen,
};
