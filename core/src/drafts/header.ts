import type {Day} from '../dates/calendar';
import {hasField} from '../documents/types';
import {defaultAmong, type EntryConfig} from '../records/entryConfig';
import {namedOf, type Draft, type Named} from './draft';
import {givenDiscount, withStep} from './offeredPrices';
import {reprice} from './prices';
import {refill, type Balances} from './settling';
import {unstamped} from './stamp';

type Choices = readonly (Named & {active: boolean})[];

export interface EntryLists {
  warehouses: Choices;
  accounts: Choices;
}

function preferred(choices: Choices, id: string | null) {
  const choice = defaultAmong(choices, id);
  return choice ? namedOf(choice) : null;
}

function onlyOther(choices: Choices, from: Named | null) {
  const [other, ...more] = choices.filter(
    ({id, active}) => active && id !== from?.id,
  );
  return other && more.length === 0 ? namedOf(other) : null;
}

/** Fills in a missing warehouse and account from the entry settings. Where there are just two, a transfer's destination is the other one. */
export function withDefaults(
  draft: Draft,
  config: Pick<EntryConfig, 'defaultWarehouseId' | 'defaultAccountId'>,
  {warehouses, accounts}: EntryLists,
): Draft {
  const warehouse = hasField(draft.type, 'warehouseId')
    ? (draft.warehouse ?? preferred(warehouses, config.defaultWarehouseId))
    : null;
  const account = hasField(draft.type, 'accountId')
    ? (draft.account ?? preferred(accounts, config.defaultAccountId))
    : null;
  const toWarehouse = hasField(draft.type, 'toWarehouseId')
    ? (draft.toWarehouse ?? onlyOther(warehouses, warehouse))
    : null;
  const toAccount = hasField(draft.type, 'toAccountId')
    ? (draft.toAccount ?? onlyOther(accounts, account))
    : null;
  const places = {warehouse, account, toWarehouse, toAccount};
  const names = Object.keys(places) as (keyof typeof places)[];
  return names.every(name => places[name] === draft[name])
    ? draft
    : {...draft, ...places};
}

/** Choosing another day forgets when Post was first tapped, so that the document comes last in that day. */
export const setDate = (draft: Draft, date: Day): Draft =>
  date === draft.date ? draft : {...unstamped(draft), date};

/** A correction as a new document, of today and by whoever posts it. */
export const asNewDocument = (draft: Draft, salesperson: Named): Draft => ({
  ...unstamped(draft),
  date: null,
  replaces: null,
  salesperson: namedOf(salesperson),
});

/** Changing the partner drops the prices and the debt that were filled in for the previous one. */
export const setPartner = (
  draft: Draft,
  partner: (Named & Balances) | null,
): Draft =>
  partner?.id === draft.partner?.id
    ? draft
    : refill(
        reprice({
          ...draft,
          partner: partner && namedOf(partner),
          bills: undefined,
        }),
        partner,
      );

/** A card gives its discount to every line that was not discounted by hand. */
export function setMemberCard(draft: Draft, card: Draft['memberCard']): Draft {
  const discount = card?.discount ?? '0';
  return {
    ...draft,
    otherPayments: draft.otherPayments?.filter(
      part => !part.byCard || part.id === card?.id,
    ),
    memberCard: card && {
      id: card.id,
      cardNo: card.cardNo,
      holder: card.holder,
      discount,
    },
    lines: draft.lines.map(line => {
      if (line.offered && line.listPrice !== null) return withStep(line, card);
      return line.discountedByHand
        ? line
        : {...line, discount: givenDiscount(line.last, card)};
    }),
  };
}

/** A refund is with the other kind of partner, and is never other income or a card's money. */
export function setRefund(draft: Draft, refund: boolean): Draft {
  const unnamed = setPartner(draft, null);
  const moneyLines = unnamed.moneyLines.map(line => ({
    ...line,
    category: null,
    card: undefined,
    taxRate: null,
  }));
  return {...unnamed, refund, moneyLines};
}
