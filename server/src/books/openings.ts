import {OPENING_DAY} from '@stockslip/core/books/entries';
import {
  planOpeningBalances,
  planOpeningStock,
  type OpeningStock,
} from '@stockslip/core/books/openings';
import type {Side} from '@stockslip/core/documents/types';
import type {Caller} from '../auth/caller';
import {readParts} from '../db/parts';
import {statement, type Transaction} from '../db/transaction';
import {distinctIds, lockBooks, whoAndWhenOf} from './lock';
import {historyReader, holdingsOf} from './stockHistory';
import {storeChanges} from './store';

const findPartnerOpenings = statement<{id: string} & Record<Side, string>>(`
  select id, opening_receivable as receivable, opening_payable as payable
  from partners where company_id = $1 and id = any($2)`);

const lockAccountOpenings = statement<{id: string; balance: string}>(`
  select id, opening_balance as balance from accounts
  where company_id = $1 and id = any($2) order by id for no key update`);

export interface OpeningBalances {
  partners?: ({id: string} & Partial<Record<Side, string>>)[];
  accounts?: {id: string; balance?: string}[];
}

const byId = <Row extends {id: string}>(rows: Row[] = []) =>
  new Map(rows.map(row => [row.id, row]));

/** Sets opening balances by appending the differences. A figure that is left out stays as it is. */
export async function setOpeningBalances(
  tx: Transaction,
  caller: Caller,
  now: Date,
  wanted: OpeningBalances,
) {
  const partners = byId(wanted.partners);
  const accounts = byId(wanted.accounts);
  const partnerIds = [...partners.keys()];
  const [whoAndWhen, partnersNow, accountsNow] = await Promise.all([
    lockBooks(tx, whoAndWhenOf(caller, now), {partnerIds}),
    tx.run(findPartnerOpenings, [caller.companyId, partnerIds]),
    tx.run(lockAccountOpenings, [caller.companyId, [...accounts.keys()]]),
  ]);
  const change = planOpeningBalances(
    {
      partners: partnersNow.flatMap(({id, ...from}) =>
        (['receivable', 'payable'] as const).map(side => ({
          id,
          side,
          from: from[side],
          to: partners.get(id)?.[side] ?? from[side],
        })),
      ),
      accounts: accountsNow.map(({id, balance}) => ({
        id,
        from: balance,
        to: accounts.get(id)?.balance ?? balance,
      })),
    },
    whoAndWhen,
  );
  await storeChanges(tx, caller.companyId, now, [change]);
}

/** Sets what products began with, and values whatever has moved since again. */
export async function setOpeningStock(
  tx: Transaction,
  caller: Caller,
  now: Date,
  openings: readonly OpeningStock[],
) {
  const productIds = distinctIds(openings.map(opening => opening.productId));
  const [whoAndWhen, {holdings}] = await Promise.all([
    lockBooks(tx, whoAndWhenOf(caller, now), {productIds}),
    readParts(tx, caller.companyId, {holdings: holdingsOf(productIds)}),
  ]);
  const readStock = historyReader(tx, caller.companyId, holdings);
  const stock = await readStock(productIds, OPENING_DAY);
  const change = planOpeningStock(openings, {...whoAndWhen, stock});
  await storeChanges(tx, caller.companyId, now, [change]);
  return change;
}
