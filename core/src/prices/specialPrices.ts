import {z} from 'zod';
import * as field from '../checks/fields';
import type {FieldProblems} from '../checks/problems';
import {fixed, isZero} from '../numbers/decimal';
import {findUnit} from '../records/packs';
import type {Product} from '../records/schemas';
import {isBaseList} from './priceLists';

const text = z.string();
const flag = z.literal([0, 1]);

/** A list's own price, or one agreed with a customer. Just one of the two ids is set. */
export const specialPrice = z.object({
  priceListId: text.nullable(),
  partnerId: text.nullable(),
  productId: text,
  unit: text,
  /** In the product's own unit, whatever `unit` is. At 0 it holds for any quantity. */
  fromQty: text,
  price: text,
  taxIncluded: z.boolean(),
});
export type SpecialPrice = z.output<typeof specialPrice>;

/** By product id. */
export type SpecialPrices = Readonly<Record<string, readonly SpecialPrice[]>>;

export type PriceHolder = Pick<SpecialPrice, 'priceListId' | 'partnerId'>;

export const holderIdOf = ({priceListId, partnerId}: PriceHolder) =>
  priceListId ?? partnerId ?? '';

/** A null price removes it. */
export type SpecialPriceChange = Omit<SpecialPrice, 'price'> & {
  price: string | null;
};

export const MOST_PRICES_AT_ONCE = 5000;

export const givenPrice = z.object({
  productId: field.id,
  price: field.price.nullable(),
  unit: field.optionalText(field.TEXT_LIMITS.unit),
  fromQty: field.qty.nullish(),
  /** Left out, it is as the list's, or as the customer's list's. */
  taxIncluded: z.boolean().optional(),
});
export type GivenPrice = z.output<typeof givenPrice>;

/** What tells one special price from another. */
export const specialPriceKey = (
  price: Omit<SpecialPrice, 'price' | 'taxIncluded'>,
) =>
  [
    holderIdOf(price),
    price.productId,
    fixed(price.fromQty, 'qty'),
    price.unit,
  ].join();

/** A request's prices with nothing left out, and what is wrong with them. */
export function readGivenPrices(
  holder: PriceHolder & {taxIncluded: boolean},
  prices: readonly GivenPrice[],
  products: ReadonlyMap<string, Pick<Product, 'unit' | 'packs'>>,
) {
  const problems: FieldProblems = {};
  const changes = new Map<string, SpecialPriceChange>();
  prices.forEach((given, index) => {
    const product = products.get(given.productId);
    const pack = product && findUnit(product, given.unit);
    const change = {
      ...holder,
      productId: given.productId,
      unit: pack?.unit ?? '',
      fromQty: given.fromQty ?? '0.000',
      price: given.price,
      taxIncluded: given.taxIncluded ?? holder.taxIncluded,
    };
    const key = specialPriceKey(change);
    const at = `prices.${index}`;
    if (!product) problems[`${at}.productId`] = 'not_found';
    else if (!pack) problems[`${at}.unit`] = 'invalid';
    else if (changes.has(key)) problems[`${at}.productId`] = 'repeated';
    // Their plain prices are the product's own.
    else if (isBaseList(holder.priceListId) && isZero(change.fromQty))
      problems[`${at}.fromQty`] = 'required';
    changes.set(key, change);
  });
  return {changes: [...changes.values()], problems};
}

/** One list's or customer's prices in a pull. There may be more of these than products, so they travel without field names. */
export const heldPrices = z.object({
  holderId: text,
  /** The holder is a customer. */
  agreed: z.boolean(),
  lines: z.array(
    z
      .tuple([text, text, text, text.nullable(), flag])
      .describe(
        'productId, unit, fromQty, price and taxIncluded. The price is null once it is removed',
      ),
  ),
});
export type HeldPrices = z.output<typeof heldPrices>;
