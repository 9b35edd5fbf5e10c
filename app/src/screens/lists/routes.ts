import type {Screens} from '../../navigation/types';

export type ListsParams = {
  Warehouses: undefined;
  Accounts: undefined;
  Categories: undefined;
  EntryConfig: undefined;
};

export const listsScreens: Partial<Screens<ListsParams>> = {};
