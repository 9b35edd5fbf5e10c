import type {FieldProblems} from '../checks/problems';
import type {Company} from '../company/company';
import {sumByProduct} from '../documents/byProduct';
import {pricePerUnit, sameRate, type Terms} from '../documents/rates';
import type {DocumentType} from '../documents/types';
import type {LineRate} from '../drafts/draft';
import {dec, min, ONE, PLACES, ZERO, type Decimal} from '../numbers/decimal';
import {basePack, unitsOf} from '../records/packs';
import {can} from '../roles/permissions';
import type {Roles} from '../roles/roles';
import type {Pricing} from './pricing';
import {afterDiscount, standingOffer, type PricedProduct} from './salePrice';

/** The share by which someone may go below the agreed or list price on that type, or null for any. */
export const priceLimitOf = (
  {priceLimit}: Partial<Pick<Company, 'priceLimit'>>,
  roles: Roles,
  type: DocumentType = 'sale',
) =>
  priceLimit && type === 'sale' && !can(roles, 'setPrices') ? priceLimit : null;

export interface SoldLine extends Terms {
  productId: string;
  unit: string;
  qty: string;
  taxRate: LineRate | null;
  /** The price that an order gave it. That was checked when the order was written. */
  ordered?: Terms;
}

interface Sale {
  taxIncluded: boolean;
  cardDiscount?: string | null;
  lines: readonly SoldLine[];
}

/** What converting a price between kinds of tax may have rounded away. */
const ROUNDING = dec('0.0002');

const UP = 3;

/**
 * For each line that is beyond the seller's limit, by its place, the lowest that it may be
 * sold at after discount. A member card's discount comes on top of the limit.
 */
export function linesBelowLimit(
  {taxIncluded, cardDiscount, lines}: Sale,
  products: ReadonlyMap<string, PricedProduct>,
  pricingOf: (productId: string) => Pricing | undefined,
) {
  const unitsOn = ({qty, factor}: SoldLine) => dec(qty).times(factor);
  const totals = sumByProduct(lines, unitsOn);

  const lowest = new Map<number, string>();
  lines.forEach((line, index) => {
    const product = products.get(line.productId);
    const pricing = pricingOf(line.productId);
    if (!product || !pricing?.priceLimit) return;
    if (line.ordered && sameRate(line, line.ordered)) return;
    // A broken pack is at its pack's price.
    const size = line.priceFactor ?? line.factor;
    const packs = unitsOf(product).filter(({factor}) => dec(factor).eq(size));
    const pack =
      packs.find(({unit}) => unit === line.unit) ??
      packs[0] ??
      basePack(product);
    const sold = {product, pack, taxIncluded, taxRate: line.taxRate};
    const priceAt = (units: Decimal) =>
      afterDiscount(standingOffer(pricing, {...sold, units}));
    // The cases and the loose units of one order reach a break together.
    const floor = min(priceAt(unitsOn(line)), priceAt(totals.get(product.id)!))
      .times(ONE.minus(pricing.priceLimit))
      .times(ONE.minus(cardDiscount ?? ZERO));
    if (pricePerUnit(line).times(pack.factor).plus(ROUNDING).lt(floor))
      lowest.set(
        index,
        floor.times(size).div(pack.factor).toFixed(PLACES.price, UP),
      );
  });
  return lowest;
}

export const limitProblems = (
  lowest: ReadonlyMap<number, string>,
): FieldProblems =>
  Object.fromEntries(
    [...lowest.keys()].map(at => [`lines.${at}.price`, 'below_price_limit']),
  );
