import {z} from 'zod';
import {roundUp, type Rounding} from '../bulk/rounding';
import {
  figureKindOf,
  roundingOf,
  shownAs,
  type SellingPrice,
} from '../bulk/sellingPrices';
import {isSpecial, priceStep} from '../bulk/steps';
import {dec, fixed, isZero} from '../numbers/decimal';
import {marginOf} from '../prices/margin';
import {isBaseList, type PriceList} from '../prices/priceLists';
import type {Product} from '../records/schemas';
import {costRisenFrom, type CostHistory} from './costs';

const text = z.string();
const margins = {marginBefore: text.nullable(), marginNow: text.nullable()};

const squeezedPrice = z.object({
  /** Its `after` gives the old margin back. */
  step: priceStep,
  holderName: text.optional(),
  factor: text,
  taxPercent: text,
  /** Of the product's own unit, when this price was set. */
  costBefore: text,
  ...margins,
});
export type SqueezedPrice = z.output<typeof squeezedPrice>;

/** A product whose cost has risen since some of its prices were set. */
export const squeeze = z.object({
  productId: text,
  name: text,
  unit: text,
  /** The lowest of its prices' `costBefore`. */
  costBefore: text,
  cost: text,
  purchase: z.object({documentId: text, number: text, date: text}),
  lines: z.array(squeezedPrice),
  /** The lists that follow a squeezed retail or wholesale price. */
  following: z.array(z.object({priceListId: text, price: text, ...margins})),
});
export type Squeeze = z.output<typeof squeeze>;

type Costed = Pick<SqueezedPrice, 'factor' | 'taxPercent'>;

/** `cost` is for the product's own unit. */
export const marginAt = (
  {factor = '1', taxPercent}: Partial<Costed>,
  price: string,
  cost: string | null | undefined,
  discount?: string,
) =>
  marginOf({
    price,
    discount,
    taxPercent,
    cost: cost && dec(cost).times(factor),
  });

/** The lowest price that gives the old margin back. */
export const restoringPrice = (
  {step, costBefore}: Pick<SqueezedPrice, 'step' | 'costBefore'>,
  cost: string,
  rounding?: Rounding,
) =>
  fixed(
    roundUp(
      dec(step.before).times(cost).div(costBefore),
      roundingOf(step, rounding),
    ),
    figureKindOf(step),
  );

function followingLists(
  lines: readonly SqueezedPrice[],
  prices: readonly SellingPrice[],
  {unit, retailPrice, wholesalePrice}: Product,
  cost: string,
  lists: readonly PriceList[],
) {
  const plain = {retailPrice, wholesalePrice};
  return lists.flatMap(({id, base, discount}) => {
    const hasOwn = prices.some(
      ({special}) =>
        special?.priceListId === id &&
        special.unit === unit &&
        isZero(special.fromQty),
    );
    // A product with only one of the two prices is sold at it.
    const line = lines.find(
      ({step}) =>
        !isSpecial(step) &&
        !step.unit &&
        (step.field === `${base}Price` || isZero(plain[`${base}Price`])),
    );
    if (!line || hasOwn || isBaseList(id)) return [];
    const price = line.step.before;
    return {
      priceListId: id,
      price: fixed(dec(price).minus(dec(price).times(discount)), 'price'),
      marginBefore: marginAt(line, price, line.costBefore, discount),
      marginNow: marginAt(line, price, cost, discount),
    };
  });
}

/** `setSeq` is each price's place in posting order. A product that is no longer traded squeezes nothing. */
export function squeezeOf(
  product: Product,
  history: CostHistory,
  prices: readonly (SellingPrice & {setSeq: number})[],
  lists: readonly PriceList[],
): Squeeze | undefined {
  const [latest] = history.recent;
  if (!latest || !product.active) return undefined;
  const {cost, documentId, number, date} = latest;
  const lines = prices.flatMap(price => {
    const {step} = price;
    const costBefore = costRisenFrom(history, price.setSeq);
    if (!costBefore || isZero(step.before)) return [];
    return {
      ...shownAs(price, restoringPrice({step, costBefore}, cost)),
      costBefore,
      marginBefore: marginAt(price, step.before, costBefore),
      marginNow: marginAt(price, step.before, cost),
    };
  });
  const [costBefore] = lines
    .map(line => line.costBefore)
    .sort((a, b) => dec(a).cmp(b));
  if (!costBefore) return undefined;
  return {
    productId: product.id,
    name: product.name,
    unit: product.unit,
    costBefore,
    cost,
    purchase: {documentId, number, date},
    lines,
    following: followingLists(lines, prices, product, cost, lists),
  };
}
