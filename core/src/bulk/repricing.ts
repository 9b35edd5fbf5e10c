import {z} from 'zod';
import * as field from '../checks/fields';
import {dec, fits, fixed, isZero, ONE, type Decimal} from '../numbers/decimal';
import {priceAtMargin} from '../prices/margin';
import {rounding, roundNearest, roundUp} from './rounding';
import {
  figureKindOf,
  roundingOf,
  shownAs,
  type SellingPrice,
} from './sellingPrices';
import {isSpecial, OWN_PRICES} from './steps';

export const WAYS = ['raise', 'lower', 'margin'] as const;

/** `lists` are the own prices and breaks of the lists that start from the chosen prices. */
export const TARGETS = [...OWN_PRICES, 'lists', 'agreed'] as const;
export type Target = (typeof TARGETS)[number];

export const priceRule = z
  .strictObject({
    way: z.enum(WAYS),
    percent: field.qty,
    targets: z.array(z.enum(TARGETS)).min(1).max(TARGETS.length),
    rounding: rounding.optional(),
  })
  .refine(
    ({way, percent}) => dec(percent).lt(way === 'raise' ? '10000' : '100'),
    {
      path: ['percent'],
      error: field.problem('too_large'),
      when: ({issues}) => issues.length === 0,
    },
  );
export type PriceRule = z.output<typeof priceRule>;

const baseFieldOf = ({step, special}: SellingPrice) =>
  isSpecial(step)
    ? special?.base && (`${special.base}Price` as const)
    : step.field;

const isPlain = ({step}: SellingPrice) => !isSpecial(step) && !step.unit;

function isTarget(price: SellingPrice, targets: readonly Target[]) {
  const {step} = price;
  if (!isSpecial(step)) return targets.includes(step.field);
  if (step.partnerId) return targets.includes('agreed');
  const bases = OWN_PRICES.filter(field => targets.includes(field));
  const follows =
    bases.length === 0 || bases.some(base => base === baseFieldOf(price));
  return targets.includes('lists') && follows;
}

/**
 * The margin is that of the plain retail or wholesale price. A pack, a break
 * or a special price moves in proportion to it, and so keeps its saving.
 */
function toMargin(
  price: SellingPrice,
  chosen: readonly SellingPrice[],
  cost: string,
  rule: PriceRule,
) {
  const margin = dec(rule.percent).div('100');
  const needed = ({factor, taxPercent}: SellingPrice) =>
    priceAtMargin(dec(cost).times(factor), margin, taxPercent);
  const {step} = price;
  const steps = roundingOf(step, rule.rounding);
  const plain = chosen.filter(one => isPlain(one) && !isZero(one.step.before));
  const leader =
    plain.find(one => one.step.field === baseFieldOf(price)) ??
    (isSpecial(step) ? plain[0] : undefined);
  if (!leader || leader === price) return roundUp(needed(price), steps);
  const led = roundUp(needed(leader), roundingOf(leader.step, rule.rounding));
  if (led.eq(leader.step.before)) return dec(step.before);
  const exact = led.times(step.before).div(leader.step.before);
  return roundNearest(exact, steps, step.before);
}

function byPercent({step}: SellingPrice, {way, percent, rounding}: PriceRule) {
  const share = dec(percent).div('100');
  const times = way === 'raise' ? ONE.plus(share) : ONE.minus(share);
  return roundNearest(
    times.times(step.before),
    roundingOf(step, rounding),
    step.before,
  );
}

/** The steps that reprice one product, or why there can be none. `cost` is net, for its own unit. */
export function reprice(
  prices: readonly SellingPrice[],
  cost: string | null,
  rule: PriceRule,
) {
  const targeted = prices.filter(price => isTarget(price, rule.targets));
  const priced = targeted.filter(({step}) => !isZero(step.before));
  // A price of 0 means that there is none. A margin fills it in only where nothing else was asked for.
  const chosen =
    rule.way === 'margin' && !priced.some(({step}) => !isSpecial(step))
      ? targeted.filter(price => isPlain(price) || priced.includes(price))
      : priced;
  if (chosen.length === 0) return 'noPrice';

  const stepsTo = (priceOf: (price: SellingPrice) => Decimal) =>
    chosen.flatMap(price => {
      const after = priceOf(price);
      const kind = figureKindOf(price.step);
      return after.eq(price.step.before) || !fits(after, kind)
        ? []
        : shownAs(price, fixed(after, kind));
    });
  if (rule.way !== 'margin') return stepsTo(price => byPercent(price, rule));
  return cost
    ? stepsTo(price => toMargin(price, chosen, cost, rule))
    : 'noCost';
}
