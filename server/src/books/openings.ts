import {OPENING_DAY} from '@stockslip/core/books/entries';
import {
  planOpeningBalances,
  planOpeningStock,
  type OpeningStock,
} from '@stockslip/core/books/openings';
import {shiftDay} from '@stockslip/core/dates/calendar';
import type {Side} from '@stockslip/core/documents/types';
import type {Caller} from '../auth/caller';
import {statement, type Transaction} from '../db/transaction';
import {distinctIds, lockBooks, occasionOf} from './lock';
import {openStockHistory} from './stockHistory';
import {storeChange} from './store';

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
  const [occasion, partnersNow, accountsNow] = await Promise.all([
    lockBooks(tx, occasionOf(caller, now), {partnerIds}),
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
    occasion,
  );
  await storeChange(tx, occasion, change);
}

/** Sets what products began with, and values whatever has moved since again. */
export async function setOpeningStock(
  tx: Transaction,
  caller: Caller,
  now: Date,
  openings: readonly OpeningStock[],
) {
  const productIds = distinctIds(openings.map(opening => opening.productId));
  const [occasion, readStock] = await Promise.all([
    lockBooks(tx, occasionOf(caller, now), {productIds}),
    openStockHistory(
      tx,
      caller.companyId,
      productIds,
      shiftDay(OPENING_DAY, 1),
    ),
  ]);
  await storeChange(
    tx,
    occasion,
    planOpeningStock(openings, {...occasion, stock: await readStock()}),
  );
}
