import type {LastPrice} from '../api/documents';
import type {EntryConfig, Pack, Product} from '../api/records';
import {documentTypes, type DocumentType} from '../documents/types';
import {dec, fixed, isZero, ZERO} from '../numbers/decimal';
import {packPrice, type PriceField} from '../records/packs';
import type {Draft, GoodsLine} from './draft';

/** A partner's last prices, by product id. */
export type LastPrices = ReadonlyMap<string, LastPrice>;

export interface Pricing {
  source: EntryConfig['priceSource'];
  lastPrices?: LastPrices;
}

export const indexLastPrices = (prices: readonly LastPrice[]): LastPrices =>
  new Map(prices.map(price => [price.productId, price]));

export const isPriced = (type: DocumentType) =>
  documentTypes[type].line === 'priced';

/** Where a price is looked for, in order. A product with only one selling price is sold at it. */
function priceFields(type: DocumentType, {source}: Pricing): PriceField[] {
  const chosen = source === 'wholesale' ? 'wholesalePrice' : 'retailPrice';
  if (documentTypes[type].side === 'payable')
    return [source === 'last' ? 'costPrice' : chosen];
  return [chosen, chosen === 'retailPrice' ? 'wholesalePrice' : 'retailPrice'];
}

/** The same rate for a unit of another size. */
export const priceForFactor = (
  from: {price: string; factor: string},
  factor: string,
) => fixed(dec(from.price).times(factor).div(from.factor), 'price');

function lastPriceOf(
  productId: string,
  factor: string,
  lastPrices?: LastPrices,
) {
  const last = lastPrices?.get(productId);
  return last && priceForFactor(last, factor);
}

/** The price that the entry settings suggest for one unit of a product. */
export function suggestedPrice(
  type: DocumentType,
  product: Product,
  pack: Pack,
  pricing: Pricing,
): Pick<GoodsLine, 'price' | 'listPrice'> {
  if (!isPriced(type)) return {price: '0', listPrice: null};
  const listPrice =
    priceFields(type, pricing)
      .map(field => packPrice(product, pack, field))
      .find(price => !isZero(price)) ?? fixed(ZERO, 'price');
  const last = lastPriceOf(product.id, pack.factor, pricing.lastPrices);
  return {price: last ?? listPrice, listPrice};
}

/** Gives every line that was not priced by hand a partner's last price, or else the list's. */
export function reprice(draft: Draft, lastPrices?: LastPrices): Draft {
  const lines = draft.lines.map(line => {
    if (line.listPrice === null) return line;
    const price =
      lastPriceOf(line.productId, line.factor, lastPrices) ?? line.listPrice;
    return price === line.price ? line : {...line, price};
  });
  return lines.every((line, index) => line === draft.lines[index])
    ? draft
    : {...draft, lines};
}
