import {
  dec,
  isZero,
  max,
  min,
  quotient,
  round,
  ZERO,
  type Decimal,
  type DecimalSource,
} from '../numbers/decimal';
import type {CostMemory, MovementKind, StockEntry} from './entries';

/** What a warehouse holds of a product part-way through valuing its movements. */
export interface RunningHolding extends CostMemory {
  qty: Decimal;
  value: Decimal;
}

export const NOTHING_HELD: RunningHolding = {
  qty: ZERO,
  value: ZERO,
  idleCost: null,
  lowCost: null,
  highCost: null,
};

/** What a movement changes. */
export interface Effect {
  qty: Decimal;
  value: Decimal;
  correction: Decimal;
}

export function averageCost(
  held: {qty: DecimalSource; value: DecimalSource; idleCost: string | null},
  costPrice: string,
) {
  return isZero(held.qty)
    ? dec(held.idleCost ?? costPrice)
    : dec(held.value).div(held.qty);
}

/** Multiplies before dividing, so that the last unit takes exactly what is left. */
export const shareOf = (value: Decimal, part: Decimal, whole: Decimal) =>
  quotient(value.times(part), whole, 'value');

const SETTLED_PLACES = 14;

/**
 * A remembered unit cost stops at 20 places, which can leave a product just
 * short of an exact half. Rounding that error away first keeps it exact.
 */
const worthAt = (unitCost: string, qty: Decimal) =>
  round(qty.times(unitCost).round(SETTLED_PLACES), 'value');

function atAverage(
  held: RunningHolding,
  qty: Decimal,
  costPrice: string,
): Effect {
  const value = isZero(held.qty)
    ? worthAt(held.idleCost ?? costPrice, qty)
    : shareOf(held.value, qty, held.qty);
  return {qty, value, correction: ZERO};
}

/** A movement of a stated worth that leaves stock worth `left`. The rest is a cost correction. */
function leaving(
  held: RunningHolding,
  qty: Decimal,
  worth: Decimal,
  left: Decimal,
): Effect {
  const value = left.minus(held.value);
  return {qty, value, correction: worth.minus(value)};
}

interface Given {
  qty: Decimal;
  worth: Decimal | null;
  net: string;
  costPrice: string;
}

type Rule = (held: RunningHolding, given: Given) => Effect;

const goOut: Rule = (held, {qty, costPrice}) =>
  atAverage(held, qty.neg(), costPrice);

const comeIn: Rule = (held, {qty, worth, costPrice}) => {
  if (!worth) return atAverage(held, qty, costPrice);
  if (held.qty.gte(ZERO)) return {qty, value: worth, correction: ZERO};
  const after = held.qty.plus(qty);
  const left = after.gt(ZERO)
    ? shareOf(worth, after, qty)
    : shareOf(held.value, after, held.qty);
  return leaving(held, qty, worth, left);
};

/** The goods take their freight with them, but the supplier gives back only their net. */
const sendBack: Rule = (held, given) => {
  const worth = (given.worth ?? ZERO).neg();
  const after = held.qty.minus(given.qty);
  const left =
    after.gt(ZERO) && held.lowCost && held.highCost
      ? max(
          worthAt(held.lowCost, after),
          min(held.value.plus(worth), worthAt(held.highCost, after)),
        )
      : held.value.plus(goOut(held, given).value);
  return leaving(held, given.qty.neg(), dec(given.net), left);
};

const rules: Record<MovementKind, Rule> = {
  buy: comeIn,
  take_back: comeIn,
  move_in: comeIn,
  sell: goOut,
  discard: goOut,
  move_out: goOut,
  send_back: sendBack,
  damaged_in: (held, {qty, worth, costPrice}) =>
    worth
      ? {qty, value: worth, correction: ZERO}
      : atAverage(held, qty, costPrice),
  damaged_out: (_, {qty, worth}) => ({
    qty: qty.neg(),
    value: (worth ?? ZERO).neg(),
    correction: ZERO,
  }),
  count: (held, {qty, costPrice}) =>
    atAverage(held, qty.minus(held.qty), costPrice),
  service: (_, {worth}) => ({
    qty: ZERO,
    value: ZERO,
    correction: worth?.neg() ?? ZERO,
  }),
  open: (held, {qty, worth}) => ({
    qty: qty.minus(held.qty),
    value: (worth ?? ZERO).minus(held.value),
    correction: ZERO,
  }),
};

function advance(held: RunningHolding, effect: Effect): RunningHolding {
  const qty = held.qty.plus(effect.qty);
  const after: RunningHolding = {
    qty,
    value: held.value.plus(effect.value),
    idleCost: null,
    lowCost: null,
    highCost: null,
  };
  if (isZero(qty)) {
    after.idleCost = isZero(held.qty)
      ? held.idleCost
      : held.value.div(held.qty).toFixed();
  } else if (qty.gt(ZERO) && effect.qty.gt(ZERO)) {
    const unitCost = effect.value.plus(effect.correction).div(effect.qty);
    after.lowCost = min(unitCost, dec(held.lowCost ?? unitCost)).toFixed();
    after.highCost = max(unitCost, dec(held.highCost ?? unitCost)).toFixed();
  } else if (qty.gt(ZERO)) {
    after.lowCost = held.lowCost;
    after.highCost = held.highCost;
  }
  return after;
}

/** Damaged goods never join the stock, so nothing is remembered of their cost. */
const passThrough = (held: RunningHolding, effect: Effect): RunningHolding => ({
  ...held,
  qty: held.qty.plus(effect.qty),
  value: held.value.plus(effect.value),
});

/** Values one movement against the stock that it meets. */
export function valueMovement(
  held: RunningHolding,
  {
    kind,
    givenQty,
    givenValue,
    net,
    costPrice,
  }: Pick<StockEntry, 'kind' | 'givenQty' | 'givenValue' | 'net' | 'costPrice'>,
) {
  const given = {
    qty: dec(givenQty),
    worth: givenValue === null ? null : dec(givenValue),
    net,
    costPrice,
  };
  const effect = rules[kind](held, given);
  if (kind === 'damaged_in' || kind === 'damaged_out')
    return {effect, after: passThrough(held, effect)};
  // A corrected opening replaces the earlier one, so nothing of that is remembered.
  const after =
    kind === 'open'
      ? advance(NOTHING_HELD, rules.open(NOTHING_HELD, given))
      : advance(held, effect);
  return {effect, after};
}
