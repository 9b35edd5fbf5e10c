import {documentTypes, type DocumentType} from '../documents/types';
import {dec, isZero} from '../numbers/decimal';
import {lastPriceIn} from '../prices/lastPriceIn';
import {isBuying, type LastPrice, type LastPrices} from '../prices/lastPrices';
import type {Pricing} from '../prices/pricing';
import {packPrice, type PriceField} from '../records/packs';
import type {Pack, Product} from '../records/schemas';
import type {Draft, GoodsLine} from './draft';
import {listPriceOn, taxInPrice} from './priceKinds';

export type {Pricing};

export type PricedFor = Pick<
  Draft,
  'type' | 'partner' | 'memberCard' | 'taxIncluded'
>;

export const isPriced = (type: DocumentType) =>
  documentTypes[type].line === 'priced';

/** Where a price is looked for, in order. A product with only one selling price is sold at it. */
function priceFields(type: DocumentType, {source}: Pricing): PriceField[] {
  const chosen = source === 'wholesale' ? 'wholesalePrice' : 'retailPrice';
  if (isBuying(type)) return [source === 'last' ? 'costPrice' : chosen];
  return [chosen, chosen === 'retailPrice' ? 'wholesalePrice' : 'retailPrice'];
}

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

/** Showing a card never costs a customer the better discount that they had last time. */
export function givenDiscount(
  last: GoodsLine['last'],
  card: Draft['memberCard'],
) {
  const discount = card?.discount ?? '0';
  return last && dec(last.discount).gt(discount) ? last.discount : discount;
}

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
    price === line.price &&
    line.priceFactor === null &&
    discount === line.discount &&
    last?.whose === line.last?.whose &&
    last?.discount === line.last?.discount;
  return same ? line : {...line, price, priceFactor: null, discount, last};
}

/** A line at the price and discount that the entry settings suggest for its unit. */
export function withSuggestedPrice(
  draft: PricedFor,
  line: GoodsLine,
  {product, pack}: {product: Product; pack: Pack},
  pricing: Pricing,
): GoodsLine {
  if (!isPriced(draft.type)) return line;
  const offers = priceFields(draft.type, pricing).map(field => {
    const listed = {product, field, price: packPrice(product, pack, field)};
    return {
      listedAs: field,
      listPrice: listPriceOn(draft, line, listed, pricing.tax),
    };
  });
  const offer = offers.find(({listPrice}) => !isZero(listPrice)) ?? offers[0];
  return repriced(draft, {...line, ...offer}, pricing.lastPrices);
}

/** Gives every line that was not priced by hand its last price, or else the list's. */
export function reprice(draft: Draft, lastPrices?: LastPrices): Draft {
  const lines = draft.lines.map(line => repriced(draft, line, lastPrices));
  return lines.every((line, index) => line === draft.lines[index])
    ? draft
    : {...draft, lines};
}

/** Whose price a line has, if the app filled it in. */
export const priceOrigin = ({listPrice, last, listedAs}: GoodsLine) =>
  listPrice === null ? null : (last?.whose ?? listedAs);
