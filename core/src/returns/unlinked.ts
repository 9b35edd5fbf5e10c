import {z} from 'zod';
import type {DescribeProduct} from '../books/stockChecks';
import {exactQty} from '../documents/amounts';
import {byProduct} from '../documents/byProduct';
import {isPricedLine, type DocumentLine} from '../documents/lines';
import {netRate, type Terms} from '../documents/rates';
import {documentTypes, type DocumentType} from '../documents/types';
import {dec, fixed, max, min, round, sum, ZERO} from '../numbers/decimal';
import {can} from '../roles/permissions';
import type {Roles} from '../roles/roles';
import {refuseExcess, type ReturnLimits} from './excess';

/** What one customer, or the walk-ins together, bought of a product. */
export const boughtSchema = z.object({
  productId: z.string(),
  /** In the product's own unit. Like `amount`, it is net of all their returns. */
  qty: z.string(),
  amount: z.string(),
  /** The terms of the highest net price that they were charged. */
  dearest: z.object({
    factor: z.string(),
    price: z.string(),
    priceFactor: z.string().nullable(),
    discount: z.string(),
  }),
});
export type Bought = z.output<typeof boughtSchema>;

type TradeLine = Terms & {productId: string; qty: string};

/** A line of a sale or sale return that is not voided, or several on the same terms. */
export type TradedLine = TradeLine & {type: DocumentType; discount: string};

export const SOLD_AND_TAKEN_BACK: DocumentType[] = ['sale', 'sale_return'];

/**
 * Whether a post may take back only what its customer has bought. A return to a
 * supplier has no such limit: it pays nothing out, and may be of opening stock.
 */
export const isLimitedToPurchases = (
  {type, sourceId}: {type: DocumentType; sourceId?: string | null},
  roles: Roles,
) => type === 'sale_return' && !sourceId && !can(roles, 'takeBackAnything');

// Summed before rounding, so that how the goods were split into lines changes nothing.
const qtyOf = ({qty, factor}: TradeLine) => exactQty(qty, factor);
const worthOf = (line: TradeLine) => qtyOf(line).times(netRate(line));

export function boughtFrom(traded: readonly TradedLine[]): Bought[] {
  return [...byProduct(traded)].flatMap(([productId, lines]) => {
    const sold = lines.filter(({type}) => documentTypes[type].bills === 1);
    const returned = lines.filter(({type}) => documentTypes[type].bills === -1);
    if (sold.length === 0) return [];
    const net = (figure: typeof qtyOf) =>
      max(sum(sold, figure).minus(sum(returned, figure)), ZERO);
    const {factor, price, priceFactor, discount} = sold.reduce((a, b) =>
      netRate(b).gt(netRate(a)) ? b : a,
    );
    return {
      productId,
      qty: fixed(net(qtyOf), 'qty'),
      amount: fixed(round(net(worthOf), 'value'), 'amount'),
      dearest: {factor, price, priceFactor, discount},
    };
  });
}

/**
 * The bounds that one product's lines of a return pass, if they do. Beside the
 * highest price there is the sum, or one dear unit would reprice a thousand cheap ones.
 */
export function limitsExceeded(
  lines: readonly TradeLine[],
  bought: Bought | undefined,
): ReturnLimits | undefined {
  if (!bought) return {qty: ZERO, rate: ZERO};
  const bounds = {qty: dec(bought.qty), rate: netRate(bought.dearest)};
  const qty = sum(lines, qtyOf);
  if (round(qty, 'qty').gt(bought.qty)) return bounds;
  const fits =
    lines.every(line => netRate(line).lte(bounds.rate)) &&
    round(round(sum(lines, worthOf), 'value'), 'amount').lte(bought.amount);
  if (fits) return undefined;
  return {...bounds, rate: min(bounds.rate, dec(bought.amount).div(qty))};
}

export function refuseUnbought(
  lines: readonly DocumentLine[],
  bought: readonly Bought[],
  describe: DescribeProduct,
) {
  const boughtOf = new Map(bought.map(one => [one.productId, one]));
  const passed = new Map<string, ReturnLimits>();
  for (const [productId, group] of byProduct(lines.filter(isPricedLine))) {
    const bounds = limitsExceeded(group, boughtOf.get(productId));
    if (bounds) passed.set(productId, bounds);
  }
  refuseExcess(
    'Only the owner may take back more than was bought, or at a higher price',
    passed,
    describe,
  );
}
