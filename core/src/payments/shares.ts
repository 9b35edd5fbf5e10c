import {
  dec,
  isZero,
  max,
  min,
  sum,
  ZERO,
  type Decimal,
  type DecimalSource,
} from '../numbers/decimal';
import {toNearestStep} from './cash';

export interface WayToPay {
  amount: DecimalSource;
  accountId?: string | null;
  memberCardId?: string | null;
  /** It takes no more than is left to pay, as a card's balance does. */
  upTo?: boolean;
}

export interface HowPaid {
  accountId?: string | null;
  /** What goes through `accountId`. `full` is whatever is not rounded off or paid otherwise. */
  paid: string;
  /** A draft's, besides `paid`. */
  otherPayments?: readonly WayToPay[];
  /** All that was paid, in place of both. */
  payments?: readonly WayToPay[] | null;
  /** The step to which `full` is rounded. */
  cashStep?: string;
}

export type Tender = WayToPay & {amount: Decimal};

function limited(ways: readonly WayToPay[], due: Decimal): Tender[] {
  let left = due.minus(sum(ways, way => (way.upTo ? ZERO : way.amount)));
  return ways.map(way => {
    if (!way.upTo) return {...way, amount: dec(way.amount)};
    const amount = min(dec(way.amount), max(left, ZERO));
    left = left.minus(amount);
    return {...way, amount};
  });
}

/** Shares what is due among the ways in which it is paid. `rounding` is how much less than that the cash comes to. */
export function sharePayment(
  {accountId, paid, otherPayments, payments, cashStep}: HowPaid,
  due: Decimal,
): {tenders: Tender[]; rounding: Decimal} {
  if (payments?.length)
    return {tenders: limited(payments, due), rounding: ZERO};
  const inFull = paid === 'full';
  const others = otherPayments
    ? limited(otherPayments, inFull ? due : due.minus(paid))
    : [];
  const exact = inFull
    ? max(due.minus(sum(others, way => way.amount)), ZERO)
    : dec(paid);
  const amount = inFull && cashStep ? toNearestStep(exact, cashStep) : exact;
  return {
    tenders: [...others, {accountId, amount}].filter(
      way => !isZero(way.amount),
    ),
    rounding: amount === exact ? ZERO : exact.minus(amount),
  };
}
