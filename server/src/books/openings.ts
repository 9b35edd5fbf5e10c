import {OPENING_DAY} from '@stockslip/core/books/entries';
import {
  planOpeningBalances,
  planOpeningStock,
  type OpeningStock,
} from '@stockslip/core/books/openings';
import {lastIn} from '@stockslip/core/books/turns';
import type {Side} from '@stockslip/core/documents/types';
import type {Caller} from '../auth/caller';
import {countsIn, readBatchFacts} from '../batches/facts';
import {productsInBatches} from '../batches/openings';
import {addRecounts} from '../cash/recount';
import {anyOf} from '../db/columns';
import type {Transaction} from '../db/transaction';
import {distinctIds, lockBooks, whoAndWhenOf} from './lock';
import {findHoldings, historyReader} from './stockHistory';
import {storeChange} from './store';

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
  const whoAndWhen = await lockBooks(tx, whoAndWhenOf(caller, now), {
    partnerIds,
  });
  const partnersNow = await tx.db
    .selectFrom('partners')
    .select([
      'id',
      'openingReceivable as receivable',
      'openingPayable as payable',
    ])
    .where('companyId', '=', caller.companyId)
    .where('id', '=', anyOf(partnerIds))
    .execute();
  const accountsNow = await tx.db
    .selectFrom('accounts')
    .select(['id', 'openingBalance as balance'])
    .where('companyId', '=', caller.companyId)
    .where('id', '=', anyOf([...accounts.keys()]))
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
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
  await addRecounts(tx, caller.companyId, lastIn(OPENING_DAY, 0), change);
  storeChange(tx, caller.companyId, now, change);
}

/** Sets what products began with, and values whatever has moved since again. */
export async function setOpeningStock(
  tx: Transaction,
  caller: Caller,
  now: Date,
  openings: readonly OpeningStock[],
) {
  const productIds = distinctIds(openings.map(opening => opening.productId));
  const whoAndWhen = await lockBooks(tx, whoAndWhenOf(caller, now), {
    productIds,
  });
  const holdings = await tx.run(findHoldings, {
    companyId: caller.companyId,
    productIds,
  });
  const readStock = historyReader(tx, caller.companyId, holdings);
  const stock = await readStock(productIds, OPENING_DAY);
  const dated = await productsInBatches({tx, caller, now}, productIds);
  const batches =
    dated.length > 0
      ? await readBatchFacts(tx, caller.companyId, dated, {
          documentIds: countsIn(stock),
          openings: true,
        })
      : undefined;
  const change = planOpeningStock(openings, {...whoAndWhen, stock, batches});
  storeChange(tx, caller.companyId, now, change);
  return change;
}
