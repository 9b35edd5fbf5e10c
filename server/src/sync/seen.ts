import type {Changes} from '@stockslip/core/api/sync';
import {orderKindsReadBy} from '@stockslip/core/orders/kinds';
import {accountRules, type WholeAccount} from '@stockslip/core/records/lists';
import {
  partnerRules,
  type WholePartner,
} from '@stockslip/core/records/partners';
import {
  productRules,
  type WholeProduct,
} from '@stockslip/core/records/products';
import {stockSeenBy, type HeldStock} from '@stockslip/core/records/stock';
import {can, canPost} from '@stockslip/core/roles/permissions';
import {withPinyin} from '../records/pinyin';
import type {Sight} from './cursors';

type Lists = Omit<
  Changes,
  'reset' | 'narrowed' | 'cursor' | 'remaining' | 'position'
>;

interface WholeLists extends Omit<
  Lists,
  'accounts' | 'partners' | 'products' | 'stock'
> {
  accounts: WholeAccount[];
  partners: WholePartner[];
  products: WholeProduct[];
  stock: HeldStock[];
}

const spelt = <Row extends {name: string}>(rows: Row[]) =>
  rows.map(row => withPinyin(row, row.name));

/** What a pull or a push may show. Every list is named, so that a new one cannot reach everyone unnoticed. */
export function listsSeenBy(
  {roles, ownAccountId}: Sight,
  whole: WholeLists,
): Lists {
  const seesPrices = can(roles, 'seeCustomerPrices');
  const orderKinds = orderKindsReadBy(roles);
  return {
    warehouses: spelt(whole.warehouses),
    accounts: spelt(whole.accounts).map(account =>
      accountRules.seenBy(roles, account, {ownAccountId}),
    ),
    categories: spelt(whole.categories),
    taxRates: spelt(whole.taxRates),
    priceLists: seesPrices ? spelt(whole.priceLists) : [],
    productGroups: spelt(whole.productGroups),
    entryConfigs: whole.entryConfigs,
    staff: whole.staff,
    partners: spelt(whole.partners).map(one => partnerRules.seenBy(roles, one)),
    products: spelt(whole.products).map(one => productRules.seenBy(roles, one)),
    stock: whole.stock.map(held => stockSeenBy(roles, held)),
    orders: whole.orders.filter(({kind}) => orderKinds.includes(kind)),
    specialPrices: seesPrices ? whole.specialPrices : [],
    repricings: whole.repricings,
    lastPrices: whole.lastPrices.filter(({type}) => canPost(roles, type)),
  };
}
