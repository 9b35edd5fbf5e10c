import {aboutProducts, type DescribeProduct} from '../books/stockChecks';
import {Refusal} from '../checks/refusal';
import {priceAtMost} from '../documents/rates';
import {dec, fixed, type Decimal} from '../numbers/decimal';

/** The most of a product that can be taken back, and the highest price after discount, both in its own unit. */
export interface ReturnLimits {
  qty: Decimal;
  rate: Decimal;
}

export const limitsAsText = ({qty, rate}: ReturnLimits) => ({
  returnable: fixed(qty, 'qty'),
  highestPrice: priceAtMost(rate),
});

/** Refuses a return that passes these products' bounds, if there are any. */
export function refuseExcess(
  heading: string,
  passed: ReadonlyMap<string, ReturnLimits>,
  describe: DescribeProduct,
) {
  if (passed.size === 0) return;
  const {list, details} = aboutProducts(
    [...passed].map(([productId, bounds]) => ({
      productId,
      ...describe(productId),
      ...limitsAsText(bounds),
    })),
    ({returnable, highestPrice}) =>
      `${dec(returnable).toFixed()} left, at up to ${highestPrice}`,
  );
  throw new Refusal('over_return', `${heading}: ${list}`, details);
}
