import {documentTypes, type DocumentType} from '../documents/types';
import {dec, fixed, sum} from '../numbers/decimal';
import {lastPriceIn} from '../prices/lastPriceIn';
import {isBuying, type LastPrice, type LastPrices} from '../prices/lastPrices';
import {isBaseList} from '../prices/priceLists';
import type {Pricing} from '../prices/pricing';
import {
  afterDiscount,
  lastPaid,
  offerOn,
  plainOffer,
  standingOffer,
  type Offer,
  type Sold,
} from '../prices/salePrice';
import {packPrice} from '../records/packs';
import type {Pack, Product} from '../records/schemas';
import {linesWith} from './breaks';
import type {Draft, GoodsLine} from './draft';
import {orderedUnits} from './inspection';
import {atBreakFor, givenDiscount, stepOf, stepsOf} from './offeredPrices';
import {listPriceOn, taxInPrice} from './priceKinds';

export type {Pricing};

export type PricedFor = Pick<
  Draft,
  'type' | 'partner' | 'memberCard' | 'taxIncluded'
>;

export const isPriced = (type: DocumentType) =>
  documentTypes[type].line === 'priced';

export const isSelling = (type: DocumentType) =>
  isPriced(type) && !isBuying(type);

const newestFirst = (a: LastPrice, b: LastPrice) =>
  (a.turn ?? '') < (b.turn ?? '') ? 1 : -1;

const lastPriceOn = (draft: PricedFor, line: GoodsLine, last: LastPrice) =>
  lastPriceIn(
    last,
    line.factor,
    taxInPrice(draft, line),
    Boolean(documentTypes[draft.type].returns),
  );

function lastTerms(draft: PricedFor, line: GoodsLine, lastPrices?: LastPrices) {
  const {type, partner} = draft;
  const known = lastPrices?.[line.productId] ?? [];
  const inUnit = known.filter(
    ({unit, factor}) => unit === line.unit && dec(factor).eq(line.factor),
  );
  const own = inUnit.find(({partnerId}) => partnerId === partner?.id);
  if (own) {
    // A return gives back what was paid, whatever the goods would cost now.
    const asPaid = Boolean(documentTypes[type].returns);
    if (own.lapsed && !asPaid) return undefined;
    const discount = own.byCard && !asPaid ? '0' : own.discount;
    return {
      price: lastPriceOn(draft, line, own),
      last: {whose: 'partner', discount},
    } as const;
  }

  const [latest] = isBuying(type)
    ? [...(inUnit.length > 0 ? inUnit : known)].sort(newestFirst)
    : [];
  return (
    latest &&
    ({
      price: lastPriceOn(draft, line, latest),
      last: {whose: 'anyone', discount: latest.discount},
    } as const)
  );
}

/** For a line whose price no longer comes from its customer's prices. */
export const NOT_OFFERED = {offered: undefined, lastPaid: undefined};

function repriced(
  draft: PricedFor,
  line: GoodsLine,
  lastPrices?: LastPrices,
): GoodsLine {
  if (line.listPrice === null) return line;
  const {price, last} = lastTerms(draft, line, lastPrices) ?? {
    price: line.listPrice,
    last: null,
  };
  const discount = line.discountedByHand
    ? line.discount
    : givenDiscount(last, draft.memberCard);
  const same =
    !line.offered &&
    !line.lastPaid &&
    price === line.price &&
    line.priceFactor === null &&
    discount === line.discount &&
    last?.whose === line.last?.whose &&
    last?.discount === line.last?.discount;
  return same
    ? line
    : {...line, ...NOT_OFFERED, price, priceFactor: null, discount, last};
}

interface Goods {
  product: Product;
  pack: Pack;
}

const soldAlone = (
  {taxIncluded}: Pick<Draft, 'taxIncluded'>,
  line: GoodsLine,
  goods: Goods,
): Sold => ({
  ...goods,
  units: orderedUnits(line),
  taxIncluded,
  taxRate: line.taxRate,
});

/** What a line sells, in the quantity that it comes to with the draft's other lines of its product. */
export const soldOn = (draft: Draft, line: GoodsLine, goods: Goods): Sold => ({
  ...soldAlone(draft, line, goods),
  units: sum(
    linesWith(draft, line).filter(one => one.productId === line.productId),
    orderedUnits,
  ),
});

function withBuyingPrice(
  draft: PricedFor,
  line: GoodsLine,
  {product, pack}: Goods,
  {source, tax, lastPrices}: Pricing,
) {
  const field = source === 'last' ? 'costPrice' : (`${source}Price` as const);
  const price = packPrice(product, pack, field);
  const listPrice = listPriceOn(draft, line, {product, field, price}, tax);
  return repriced(draft, {...line, listedAs: field, listPrice}, lastPrices);
}

function withSellingPrice(
  draft: PricedFor,
  line: GoodsLine,
  goods: Goods,
  pricing: Pricing,
): GoodsLine {
  const sold = soldAlone(draft, line, goods);
  const plain = plainOffer(pricing, sold);
  const listed: GoodsLine = {
    ...line,
    ...NOT_OFFERED,
    listedAs: `${plain.source}Price`,
    listPrice: plain.price,
  };
  const isReturn = Boolean(documentTypes[draft.type].returns);
  if (isReturn && lastTerms(draft, listed, pricing.lastPrices))
    return repriced(draft, listed, pricing.lastPrices);

  const steps = stepsOf(pricing, sold, isReturn ? standingOffer : offerOn);
  const list = pricing.priceList;
  const listName = list && !isBaseList(list.id) ? list.name : undefined;
  const priced = atBreakFor(
    {...listed, listName, offered: {steps, at: -1}},
    sold.units,
    draft.memberCard,
  );
  // `listedAs` and `last` say all there is of a plain price, and a long draft stays small.
  const isPlain =
    steps.length === 1 && (priced.last || steps[0]?.source === plain.source);
  const last = !priced.last && !isReturn && lastPaid(pricing, sold);
  return {
    ...priced,
    offered: isPlain ? undefined : priced.offered,
    lastPaid: last ? fixed(afterDiscount(last.offer), 'price') : undefined,
  };
}

/** A line at the price and discount that its partner and the entry settings give for its unit and quantity. */
export function withSuggestedPrice(
  draft: PricedFor,
  line: GoodsLine,
  goods: Goods,
  pricing: Pricing,
): GoodsLine {
  if (!isPriced(draft.type)) return line;
  const own = {...line, priceTyped: false};
  return isBuying(draft.type)
    ? withBuyingPrice(draft, own, goods, pricing)
    : withSellingPrice(draft, own, goods, {
        ...pricing,
        partnerId: draft.partner?.id,
      });
}

/** Gives every line that was not priced by hand its last price, or else the product's own. */
export function reprice(draft: Draft, lastPrices?: LastPrices): Draft {
  const lines = draft.lines.map(line => repriced(draft, line, lastPrices));
  return lines.every((line, index) => line === draft.lines[index])
    ? draft
    : {...draft, lines};
}

/** Whose price a line has. A typed one is named only where it took the place of a list's or an agreed one. */
export function priceOrigin(line: GoodsLine) {
  const source = stepOf(line)?.source;
  if (!source)
    return line.listPrice === null ? null : (line.last?.whose ?? line.listedAs);
  if (line.priceTyped) return 'typed';
  if (source === 'last') return 'partner';
  return source === 'retail' || source === 'wholesale'
    ? (`${source}Price` as const)
    : source;
}

const ORIGINS = {
  agreed: 'agreed',
  list: 'list',
  last: 'partner',
  retail: 'retailPrice',
  wholesale: 'wholesalePrice',
} as const;

/** A line keeps the price that it was given, so its list may have another by now. */
export function hasOffer(line: GoodsLine, offer: Offer) {
  const given = stepOf(line) ?? {
    price: line.price,
    discount: line.last?.discount ?? '0',
  };
  return (
    ORIGINS[offer.source] === priceOrigin(line) &&
    afterDiscount(offer).eq(afterDiscount(given))
  );
}

/** What the customer last paid, where that is not what the app now suggests. */
export function otherLastPrice(line: GoodsLine) {
  const {lastPaid: paid, listPrice} = line;
  if (!paid || listPrice === null) return undefined;
  const now = afterDiscount(stepOf(line) ?? {price: listPrice, discount: '0'});
  return fixed(now, 'price') === paid ? undefined : paid;
}
