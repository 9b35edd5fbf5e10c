import {documentTypes, hasField} from '../documents/types';
import type {Draft, Named} from './draft';
import {draftFigures} from './figures';
import type {EntryLists} from './header';
import type {Refused} from './inlineErrors';
import {linesToPost} from './partialDelivery';

const unlessDeactivated = (place: Named | null, all: EntryLists['accounts']) =>
  all.some(({id, active}) => id === place?.id && !active) ? null : place;

/**
 * Clears the warehouses and accounts that a copy or return took over, where they
 * have since been deactivated. A count or transfer may still start from one, and
 * a correction keeps them all, since it tells where goods and money really went.
 */
export function withoutDeactivatedPlaces(
  draft: Draft,
  {warehouses, accounts}: EntryLists,
): Draft {
  if (draft.replaces) return draft;
  const {type, warehouse, account} = draft;
  return {
    ...draft,
    warehouse:
      documentTypes[type].line === 'priced'
        ? unlessDeactivated(warehouse, warehouses)
        : warehouse,
    toWarehouse: unlessDeactivated(draft.toWarehouse, warehouses),
    account: hasField(type, 'toAccountId')
      ? account
      : unlessDeactivated(account, accounts),
    toAccount: unlessDeactivated(draft.toAccount, accounts),
    otherPayments: draft.otherPayments?.filter(part =>
      unlessDeactivated(part, accounts),
    ),
    moneyLines: draft.moneyLines.map(line => ({
      ...line,
      account: unlessDeactivated(line.account, accounts),
    })),
  };
}

/** The records that a draft was refused for because they are deactivated, or gone. */
export function namesRefused(
  {draft, error}: Refused,
  why: 'inactive' | 'not_found',
) {
  const header: Record<string, string | undefined> = {
    partnerId: draft.partner?.name,
    warehouseId: draft.warehouse?.name,
    toWarehouseId: draft.toWarehouse?.name,
    accountId: draft.account?.name,
    toAccountId: draft.toAccount?.name,
    memberCardId: draft.memberCard?.cardNo,
  };
  const goods = linesToPost(draft);

  function nameAt(path: string) {
    const [list, index, field] = path.split('.');
    if (list === 'payments')
      return draftFigures(draft).payments[Number(index)]?.name;
    const money = draft.moneyLines[Number(index)];
    if (field === 'productId') return goods[Number(index)]?.name;
    if (field === 'taxRateId')
      return (goods[Number(index)] ?? money)?.taxRate?.name;
    if (field === 'accountId') return money?.account?.name;
    if (field === 'memberCardId') return money?.card?.name;
    if (field === 'categoryId') return money?.category?.name;
    return header[path];
  }

  const names = Object.entries(error.fields ?? {}).flatMap(([path, problem]) =>
    problem === why ? (nameAt(path) ?? []) : [],
  );
  return [...new Set(names)];
}
