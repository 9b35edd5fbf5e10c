import {fixed, isZero, sum, type Decimal} from '../numbers/decimal';
import {CASH_FLOWS, flowOf, type ExpectedCash} from './cashCount';

/** The sum of one person's like entries in an account. */
export type CashMovement = Parameters<typeof flowOf>[0] & {
  staffId: string;
  name: string;
  amount: string;
};

const total = (movements: readonly CashMovement[]) =>
  fixed(
    sum(movements, ({amount}) => amount),
    'amount',
  );

const isAny = ({amount}: {amount: string}) => !isZero(amount);

/** Explains a balance by the movements that led up to it. */
export function explainCash(
  expected: Decimal,
  movements: readonly CashMovement[],
  previous: ExpectedCash['previous'],
): ExpectedCash {
  const names = new Map(movements.map(({staffId, name}) => [staffId, name]));
  return {
    opening: fixed(expected.minus(total(movements)), 'amount'),
    previous,
    flows: CASH_FLOWS.map(flow => ({
      flow,
      amount: total(movements.filter(each => flowOf(each) === flow)),
    })).filter(isAny),
    people: [...names]
      .map(([id, name]) => ({
        name,
        amount: total(movements.filter(({staffId}) => staffId === id)),
      }))
      .filter(isAny),
    expected: fixed(expected, 'amount'),
  };
}
