import type {BatchFacts, OpeningBatches} from '../batches/entries';
import {planBatches} from '../batches/posting';
import type {Side} from '../documents/types';
import {dec, fixed, isZero, ZERO} from '../numbers/decimal';
import {NO_CHANGE, type BookChange, type WhoAndWhen} from './change';
import {OPENING_DAY} from './entries';
import {requireOpenPeriod, todayOf} from './periods';
import {
  replay,
  type NewMovement,
  type Shortage,
  type StockHistory,
} from './replay';
import {lastIn} from './turns';

/** An opening balance as it stands, and as it should. */
interface Reopened {
  id: string;
  from: string;
  to: string;
}

export interface OpeningStock extends OpeningBatches {
  qty: string;
  /** What the whole quantity is worth. */
  value: string;
}

const openingEntry = ({staff}: WhoAndWhen) =>
  ({
    documentId: null,
    type: 'opening',
    date: OPENING_DAY,
    staffId: staff.id,
  }) as const;

const differences = <Balance extends Reopened>(balances: readonly Balance[]) =>
  balances
    .map(balance => ({
      ...balance,
      amount: fixed(dec(balance.to).minus(balance.from), 'amount'),
    }))
    .filter(({amount}) => !isZero(amount));

/** Entries for the opening balances that change. Restating one as it stands is no change, even in closed books. */
export function planOpeningBalances(
  {
    partners = [],
    accounts = [],
  }: {
    partners?: readonly (Reopened & {side: Side})[];
    accounts?: readonly Reopened[];
  },
  whoAndWhen: WhoAndWhen,
): BookChange {
  const entry = {...openingEntry(whoAndWhen), postingSign: 1} as const;
  const nothing = fixed(ZERO, 'amount');
  const agesFrom = todayOf(whoAndWhen);
  const partnerEntries = differences(partners).map(({id, side, amount}) => ({
    ...entry,
    partnerId: id,
    side,
    billed: amount,
    paid: nothing,
    waived: nothing,
    owed: amount,
    billId: null,
    agesFrom,
  }));
  const accountEntries = differences(accounts).map(({id, amount}) => ({
    ...entry,
    accountId: id,
    amount,
  }));
  if (partnerEntries.length + accountEntries.length > 0)
    requireOpenPeriod(whoAndWhen, OPENING_DAY);
  return {...NO_CHANGE, partnerEntries, accountEntries};
}

/** `stock` has the products' entries dated after the opening. */
export function planOpeningStock(
  openings: readonly OpeningStock[],
  facts: WhoAndWhen & {seq: number; stock: StockHistory; batches?: BatchFacts},
): BookChange & {shortages: Shortage[]; shortBatches?: Shortage[]} {
  if (openings.length > 0) requireOpenPeriod(facts, OPENING_DAY);
  const added = openings.map(
    ({productId, warehouseId, qty, value}, lineNo): NewMovement => ({
      productId,
      warehouseId,
      lineNo,
      kind: 'open',
      givenQty: fixed(qty, 'qty'),
      givenValue: fixed(isZero(qty) ? ZERO : value, 'value'),
      costPrice: fixed(ZERO, 'price'),
      sourceId: null,
      partnerId: null,
      net: fixed(ZERO, 'amount'),
      ...openingEntry(facts),
      ...lastIn(OPENING_DAY, facts.seq),
    }),
  );
  const goods = replay(facts.stock, {added});
  const batches =
    facts.batches &&
    planBatches(facts.batches, facts.stock, goods.stockEntries, {openings});
  return {
    ...NO_CHANGE,
    ...goods,
    batches: batches?.change,
    shortBatches: batches?.shortages,
  };
}
