import {documentTypes} from '../documents/types';
import type {Account, Warehouse} from '../records/schemas';
import {ownDefaults, type OwnPlaces} from '../roles/ownPlaces';
import {namedOf, type Draft} from './draft';

interface Lists {
  accounts: readonly Account[];
  warehouses: readonly Warehouse[];
}

/**
 * A copy or a return of someone else's trade happens where this person is: with
 * their own goods, and their own cash in place of another till's. What went by
 * bank still does, and a correction, a transfer and a count stay as they were.
 */
export function fromOwnPlaces(draft: Draft, person: OwnPlaces, lists: Lists) {
  if (draft.replaces || documentTypes[draft.type].own) return draft;
  const own = ownDefaults(person, lists);
  const warehouse = lists.warehouses.find(
    ({id}) => id === own.defaultWarehouseId,
  );
  const account = lists.accounts.find(({id}) => id === own.defaultAccountId);
  const isInCash = lists.accounts.some(
    ({id, cash}) => cash && id === draft.account?.id,
  );
  const isSplitOnIt = draft.otherPayments?.some(({id}) => id === account?.id);
  return {
    ...draft,
    ...(draft.warehouse && warehouse && {warehouse: namedOf(warehouse)}),
    ...(isInCash && account && !isSplitOnIt && {account: namedOf(account)}),
  };
}
