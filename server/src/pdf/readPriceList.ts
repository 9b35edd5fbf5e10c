import type {PriceListOptions} from '@stockslip/core/api/printouts';
import {invalid, refuseProblems} from '@stockslip/core/checks/refusal';
import {groupBy} from '@stockslip/core/collections/groups';
import type {Company} from '@stockslip/core/company/company';
import {dayIn} from '@stockslip/core/dates/calendar';
import {priceListName} from '@stockslip/core/prices/priceLists';
import {
  MOST_LISTED_PRODUCTS,
  priceListTooLong,
  type PriceListFigures,
} from '@stockslip/core/printouts/priceList';
import {groupTree} from '@stockslip/core/records/productGroups';
import {noSuchRecord} from '@stockslip/core/records/rules';
import type {Caller} from '../auth/caller';
import type {Transaction} from '../db/transaction';
import {readPricing} from '../prices/readPricing';
import {partners} from '../records/kinds';
import {groupAndChildren, readGroups} from '../records/productGroups';
import {found} from '../records/store';

export interface PriceListJob extends PriceListOptions {
  figures: PriceListFigures;
  company: Company;
}

async function readProducts(
  {db}: Transaction,
  companyId: string,
  groupId?: string,
) {
  const all = db
    .selectFrom('products')
    .select([
      'id',
      'code',
      'name',
      'spec',
      'unit',
      'packs',
      'retailPrice',
      'wholesalePrice',
      'taxRateId',
      'groupId',
    ])
    .where('companyId', '=', companyId)
    .where('active', '=', true)
    .orderBy('sortName')
    .orderBy('id')
    .limit(MOST_LISTED_PRODUCTS + 1);
  const products = await (
    groupId
      ? all.where('groupId', 'in', groupAndChildren(companyId, groupId))
      : all
  ).execute();
  if (products.length > MOST_LISTED_PRODUCTS)
    throw priceListTooLong(MOST_LISTED_PRODUCTS, 'products');
  return products;
}

/** The prices of one list, or those of one customer. No last price is among them, since it is no offer. */
export async function readPriceList(
  tx: Transaction,
  caller: Caller,
  whose: {partnerId?: string; priceListId?: string},
  {groupId, language}: PriceListOptions,
  now: Date,
): Promise<PriceListFigures> {
  const {companyId, company} = caller;
  const customer = whose.partnerId
    ? found(await tx.run(partners.find, [companyId, [whose.partnerId]]))
    : undefined;
  if (customer?.kind === 'supplier') throw invalid({id: 'wrong_kind'});
  const groups = await readGroups(tx.db, companyId);
  if (groupId && !groups.some(({id}) => id === groupId))
    refuseProblems({groupId: 'not_found'});

  const products = await readProducts(tx, companyId, groupId);
  const productIds = products.map(({id}) => id);
  const pricing = await readPricing(tx, caller, {...whose, productIds});
  const {priceList} = pricing;
  const name =
    customer?.name ?? (priceList && priceListName(priceList, language));
  if (!name) throw noSuchRecord();

  const {inOrder, labelOf} = groupTree(groups);
  const shown = new Set<string | null>(inOrder.map(({id}) => id));
  const byGroup = groupBy(products, product =>
    shown.has(product.groupId) ? product.groupId : null,
  );
  return {
    name,
    customer: customer && {name, address: customer.address},
    date: dayIn(company.timeZone, now),
    pricing,
    groups: [...shown, null].map(id => ({
      name: id ? labelOf(id) : undefined,
      products: byGroup.get(id) ?? [],
    })),
  };
}
