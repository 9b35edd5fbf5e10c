import {rateAmong, usualRate, type PriceKinds} from '../drafts/lineRates';
import {holdingTax, listIncludesTax, taxInPrice} from '../drafts/priceKinds';
import type {LineRate} from '../drafts/draft';
import {dec, fixed, isZero, ONE, type Decimal} from '../numbers/decimal';
import {basePack, findUnit, packPrice} from '../records/packs';
import type {Pack, Product} from '../records/schemas';
import {lastPriceIn} from './lastPriceIn';
import type {PriceOrigin} from './origins';
import {
  BASE_LIST_IDS,
  baseListOf,
  isBaseList,
  type BaseList,
} from './priceLists';
import type {Pricing} from './pricing';
import {holderIdOf} from './specialPrices';

export type PricedProduct = Pick<
  Product,
  'id' | 'unit' | 'packs' | 'retailPrice' | 'wholesalePrice' | 'taxRateId'
>;

/** What is sold, and how its line states a price. */
export interface Sold {
  product: PricedProduct;
  pack: Pack;
  /** The line's quantity in the product's own unit. */
  units: Decimal;
  taxIncluded: boolean;
  taxRate: LineRate | null;
}

export interface Offer {
  price: string;
  discount: string;
  source: PriceOrigin;
  /** The quantity break that gives it, in the product's own unit, or 0. */
  fromQty: string;
}

const NONE = '0';

export const afterDiscount = ({
  price,
  discount,
}: Pick<Offer, 'price' | 'discount'>) => ONE.minus(discount).times(price);

const lower = (a: Offer, b: Offer) =>
  afterDiscount(b).lt(afterDiscount(a)) ? b : a;

/** A stored price as the line would state it. An agreed one holds the customer's own rate, and any other the product's. */
function stated(
  {tax}: Pricing,
  sold: Sold,
  price: string,
  {included, agreed}: {included?: boolean; agreed?: boolean},
) {
  if (!tax) return price;
  const usual = agreed
    ? usualRate(tax, sold.product)
    : rateAmong(tax.rates, sold.product.taxRateId);
  const held = taxInPrice(
    {taxIncluded: Boolean(included)},
    {taxRate: usual ?? sold.taxRate},
  );
  return holdingTax(price, held, taxInPrice(sold, sold));
}

/** The holder's price for that unit at the highest break that the line reaches. */
function reached(pricing: Pricing, sold: Sold, holderId: string, unit: string) {
  return pricing.specialPrices?.[sold.product.id]
    ?.filter(
      row =>
        holderIdOf(row) === holderId &&
        row.unit === unit &&
        sold.units.gte(row.fromQty),
    )
    .sort((a, b) => dec(b.fromQty).cmp(a.fromQty))[0];
}

/** What a list or an agreement asks, where `otherwise` is the price without it. */
function heldBy(
  pricing: Pricing,
  sold: Sold,
  holderId: string,
  source: PriceOrigin,
  otherwise: Offer,
): Offer {
  const offerFor = (unit: string, times: string): Offer | undefined => {
    const row = reached(pricing, sold, holderId, unit);
    if (!row) return undefined;
    const whole = fixed(dec(row.price).times(times), 'price');
    const kind = {included: row.taxIncluded, agreed: source === 'agreed'};
    const price = stated(pricing, sold, whole, kind);
    return {price, discount: NONE, source, fromQty: row.fromQty};
  };
  const {product, pack} = sold;
  const own = offerFor(pack.unit, '1');
  const loose =
    pack.unit === product.unit
      ? undefined
      : offerFor(product.unit, pack.factor);
  if (!loose) return own ?? otherwise;
  // A product with no price yet is not free.
  if (!own) return isZero(otherwise.price) ? loose : lower(loose, otherwise);
  // A break counts base units, so packs reach it too.
  return dec(loose.fromQty).gt(own.fromQty) ? lower(own, loose) : own;
}

/** The product's own retail or wholesale price. A product with only one of them is sold at it. */
export function plainOffer(
  pricing: Pricing,
  sold: Sold,
  base = baseListOf(pricing.priceList, pricing.source),
): Offer & {source: BaseList} {
  const priceIn = (list: BaseList) =>
    packPrice(sold.product, sold.pack, `${list}Price`);
  const other = base === 'retail' ? 'wholesale' : 'retail';
  const source =
    isZero(priceIn(base)) && !isZero(priceIn(other)) ? other : base;
  const included =
    pricing.tax && listIncludesTax(pricing.tax.company, `${source}Price`);
  const price = stated(pricing, sold, priceIn(source), {included});
  return {price, discount: NONE, source, fromQty: NONE};
}

/** The retail or wholesale price, with that list's breaks. */
export function baseOffer(
  pricing: Pricing,
  sold: Sold,
  base = baseListOf(pricing.priceList, pricing.source),
) {
  const plain = plainOffer(pricing, sold, base);
  return [...new Set([plain.source, base])].reduce<Offer>(
    (offer, list) => heldBy(pricing, sold, BASE_LIST_IDS[list], list, offer),
    plain,
  );
}

/** The price on the customer's list, or with none on the list that the entry settings name. */
export function listOffer(pricing: Pricing, sold: Sold): Offer {
  const list = pricing.priceList;
  const base = baseOffer(pricing, sold);
  if (!list || isBaseList(list.id)) return base;
  return heldBy(pricing, sold, list.id, 'list', {
    ...base,
    discount: list.discount,
    source: 'list',
  });
}

/** The agreed price, or else the list's. The limit on staff is measured from this. */
export function standingOffer(pricing: Pricing, sold: Sold) {
  const listed = listOffer(pricing, sold);
  return pricing.partnerId
    ? heldBy(pricing, sold, pricing.partnerId, 'agreed', listed)
    : listed;
}

/** The quantities from which the product's price may differ, lowest first. The first is 0. */
export function breaksOf({specialPrices}: Pricing, productId: string) {
  const breaks = (specialPrices?.[productId] ?? [])
    .filter(({fromQty}) => !isZero(fromQty))
    .map(({fromQty}) => dec(fromQty).toString());
  return [NONE, ...new Set(breaks)].sort((a, b) => dec(a).cmp(b));
}

/** What the customer last paid in that unit, and when, even if it has lapsed. */
export function lastPaid(pricing: Pricing, sold: Sold) {
  const {product, pack} = sold;
  const last = pricing.lastPrices?.[product.id]?.find(
    ({partnerId, unit, factor}) =>
      partnerId === pricing.partnerId &&
      unit === pack.unit &&
      dec(factor).eq(pack.factor),
  );
  if (!last) return undefined;
  const offer: Offer = {
    price: lastPriceIn(last, pack.factor, taxInPrice(sold, sold)),
    discount: last.byCard ? NONE : last.discount,
    source: 'last',
    fromQty: NONE,
  };
  return {offer, date: last.date, lapsed: Boolean(last.lapsed)};
}

/** The last price, unless it has lapsed, is beyond the seller's limit, or a quantity break says otherwise. */
function lastOffer(pricing: Pricing, sold: Sold, standing: Offer) {
  const last = lastPaid(pricing, sold);
  if (!last || last.lapsed) return standing;
  const paid = afterDiscount(last.offer);
  const {priceLimit} = pricing;
  if (
    priceLimit &&
    paid.lt(ONE.minus(priceLimit).times(afterDiscount(standing)))
  )
    return standing;
  const cameOfABreak = breaksOf(pricing, sold.product.id).some(fromQty => {
    if (isZero(fromQty)) return false;
    const then = standingOffer(pricing, {...sold, units: dec(fromQty)});
    return !isZero(then.fromQty) && paid.eq(afterDiscount(then));
  });
  if (cameOfABreak) return standing;
  return isZero(standing.fromQty) ? last.offer : lower(standing, last.offer);
}

/** The first of: the customer's agreed price, their list's, and that of the entry settings' source. */
export function offerOn(pricing: Pricing, sold: Sold) {
  const standing = standingOffer(pricing, sold);
  const settled = standing.source === 'agreed' || pricing.priceList;
  return settled || pricing.source !== 'last'
    ? standing
    : lastOffer(pricing, sold, standing);
}

/** Whether a sale's prices include tax, which follows the customer's list. */
export const saleIncludesTax = (
  {priceList, source}: Pick<Pricing, 'priceList' | 'source'>,
  company: PriceKinds,
) => listIncludesTax(company, `${baseListOf(priceList, source)}Price`);

/** What a new sale's line is filled in with, before any member card. `qty` is in `unit`, which is the product's own if left out. */
export function salePrice(
  pricing: Pricing & {company: PriceKinds},
  {
    product,
    unit,
    qty = '1',
  }: {product: PricedProduct; unit?: string | null; qty?: string},
) {
  const pack = findUnit(product, unit) ?? basePack(product);
  const taxIncluded = saleIncludesTax(pricing, pricing.company);
  const {price, discount, source} = offerOn(pricing, {
    product,
    pack,
    units: dec(qty).times(pack.factor),
    taxIncluded,
    taxRate: usualRate(pricing.tax, product),
  });
  return {
    price: fixed(price, 'price'),
    discount: fixed(discount, 'discount'),
    source,
    taxIncluded,
  };
}
