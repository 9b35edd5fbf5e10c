import {z} from 'zod';
import type {PriceKinds} from '../drafts/lineRates';
import {listIncludesTax} from '../drafts/priceKinds';
import {dec, isZero, PLACES} from '../numbers/decimal';
import type {BaseList} from '../prices/priceLists';
import type {SpecialPrice} from '../prices/specialPrices';
import {findUnit} from '../records/packs';
import type {Product} from '../records/schemas';
import {TO_THE_CENT, type Rounding} from './rounding';
import {isSpecial, OWN_PRICES, step, type PriceStep} from './steps';

/** A special price, with what is needed of its list or customer. */
export interface HolderPrice extends SpecialPrice {
  holderName: string;
  /** The list that its list starts from, or its customer's list does. */
  base: BaseList | null;
  /** The customer's own rate. */
  taxRateId: string | null;
}

export interface TaxKinds {
  company: PriceKinds;
  /** By the rate's id. */
  percents: ReadonlyMap<string | null, string>;
}

/** One of the prices that a product is sold at, as a step that changes nothing yet. */
export interface SellingPrice<Special extends HolderPrice = HolderPrice> {
  step: PriceStep;
  special?: Special;
  /** How many of the product's own unit it buys. */
  factor: string;
  /** The percent of tax that it holds. */
  taxPercent: string;
}

/** A step as it is shown. */
export const shownStep = z.object({
  step,
  /** The list or the customer whose price it is. */
  holderName: z.string().optional(),
  /** How many of the product's own unit the price buys. */
  factor: z.string().optional(),
  /** The percent of tax that the price holds. */
  taxPercent: z.string().optional(),
});
export type ShownStep = z.output<typeof shownStep>;

/** A product's retail and wholesale prices, even those at 0, and those of packs that have their own. */
export const ownPricesOf = (product: Product) =>
  OWN_PRICES.flatMap(field =>
    [{...product, unit: undefined, factor: '1'}, ...product.packs].flatMap(
      ({unit, factor, [field]: price}) =>
        price === null ? [] : {field, unit, factor, price},
    ),
  );

export function sellingPrices<Special extends HolderPrice>(
  product: Product,
  specials: readonly Special[],
  {company, percents}: TaxKinds,
): SellingPrice<Special>[] {
  const held = (included: boolean, rateId: string | null = null) =>
    (included && percents.get(rateId ?? product.taxRateId)) || '0';

  const own = ownPricesOf(product).map(({field, unit, factor, price}) => ({
    step: {field, unit, before: price, after: price},
    factor,
    taxPercent: held(listIncludesTax(company, field)),
  }));
  const others = specials.flatMap(special => {
    const {priceListId, partnerId, unit, fromQty, taxIncluded, price} = special;
    const pack = findUnit(product, unit);
    if (!pack) return [];
    const where = {priceListId, partnerId, unit, fromQty, taxIncluded};
    return {
      step: {
        field: 'specialPrice' as const,
        ...where,
        before: price,
        after: price,
      },
      special,
      factor: pack.factor,
      taxPercent: held(taxIncluded, special.taxRateId),
    };
  });
  return [...own, ...others];
}

export const shownAs = (
  {step, special, factor, taxPercent}: SellingPrice,
  after: string,
) => ({
  step: {...step, after},
  holderName: special?.holderName,
  factor,
  taxPercent,
});

/** The kind of figure that the step's price is stored as. */
export const figureKindOf = (step: PriceStep) =>
  isSpecial(step) ? 'price' : 'amount';

const TO_FOUR_PLACES: Rounding = {step: '0.0001'};

/**
 * The chosen rounding is for the product's own prices. On a break or an agreed
 * price it would swallow the saving, so those stay as exact as they were.
 */
export function roundingOf(step: PriceStep, chosen = TO_THE_CENT) {
  if (!isSpecial(step)) return chosen;
  const inCents = dec(step.before).round(PLACES.amount);
  return isZero(inCents.minus(step.before)) ? TO_THE_CENT : TO_FOUR_PLACES;
}
