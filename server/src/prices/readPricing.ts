import {priceLimitOf} from '@stockslip/core/prices/priceLimit';
import {BASE_LIST_IDS} from '@stockslip/core/prices/priceLists';
import type {SpecialPrice} from '@stockslip/core/prices/specialPrices';
import type {Caller} from '../auth/caller';
import {statement, type Transaction} from '../db/transaction';
import {readEntryConfig} from '../records/entryConfigs';
import * as kinds from '../records/kinds';
import {readLastSalePrices} from '../sync/lastPrices';
import {priceLists} from './priceLists';
import {specialPriceColumns} from './specialPrices';

const findSpecialPrices = statement<SpecialPrice>(`
  select ${specialPriceColumns.from('s')} from unnest($3::uuid[]) wanted (id), lateral (
    select * from special_prices
    where company_id = $1 and product_id = wanted.id and holder_id = any($2) and price is not null offset 0) s`);

interface PricingWanted {
  partnerId?: string | null;
  /** Prices are read as for a customer on this list, in place of the partner's own. */
  priceListId?: string | null;
  productIds: readonly string[];
  /** Without them, what is offered is the agreed or list price. */
  withLastPrices?: boolean;
}

/** What `salePrice` takes, for those products. */
export async function readPricing(
  tx: Transaction,
  {companyId, company, roles}: Caller,
  {partnerId, productIds, withLastPrices, ...wanted}: PricingWanted,
) {
  const [[partner], {priceSource: source}, rates] = await Promise.all([
    partnerId ? tx.run(kinds.partners.find, [companyId, [partnerId]]) : [],
    readEntryConfig(tx.db, companyId, 'sale'),
    tx.db
      .selectFrom('taxRates')
      .select(['id', 'name', 'percent', 'active'])
      .where('companyId', '=', companyId)
      .execute(),
  ]);
  const listId = wanted.priceListId ?? partner?.priceListId;
  const holderIds = [partnerId, listId, ...Object.values(BASE_LIST_IDS)];
  const [[priceList], rows, lastPrices] = await Promise.all([
    listId ? tx.run(priceLists.find, [companyId, [listId]]) : [],
    tx.run(findSpecialPrices, [companyId, holderIds, productIds]),
    withLastPrices && partnerId && !listId && source === 'last'
      ? readLastSalePrices(tx.db, companyId, partnerId, productIds)
      : undefined,
  ]);
  const specialPrices: Record<string, SpecialPrice[]> = {};
  for (const row of rows) (specialPrices[row.productId] ??= []).push(row);
  return {
    company,
    source,
    partnerId,
    priceList,
    specialPrices,
    lastPrices,
    priceLimit: priceLimitOf(company, roles),
    tax: rates.length > 0 ? {company, rates, partner} : undefined,
  };
}
