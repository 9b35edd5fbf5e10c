import {z} from 'zod';
import type {DescribeProduct} from '../books/stockChecks';
import {exactQty} from '../documents/amounts';
import {byProduct} from '../documents/byProduct';
import type {UnnumberedDocument} from '../documents/document';
import {isPricedLine} from '../documents/lines';
import {pricePerUnit, type Terms} from '../documents/rates';
import {taxFactor} from '../documents/tax';
import {documentTypes, type DocumentType} from '../documents/types';
import {dec, fixed, max, min, ONE, round, sum, ZERO} from '../numbers/decimal';
import {can} from '../roles/permissions';
import type {Roles} from '../roles/roles';
import {refuseExcess, type ReturnLimits} from './excess';

/** What one customer, or the walk-ins together, bought of a product. */
export const boughtSchema = z.object({
  productId: z.string(),
  /** In the product's own unit. Like `amount`, it is less all their returns. */
  qty: z.string(),
  /** With its tax. */
  amount: z.string(),
  /** The terms of the highest price that they were charged, after discount and with tax. */
  dearest: z.object({
    factor: z.string(),
    price: z.string(),
    priceFactor: z.string().nullable(),
    discount: z.string(),
    addedTax: z.string().optional(),
  }),
});
export type Bought = z.output<typeof boughtSchema>;

type TaxedTerms = Terms & {
  /** The percent of tax that comes on top of the price, if any does. */
  addedTax?: string | null;
};

type TradeLine = TaxedTerms & {productId: string; qty: string};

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

const withTax = ({addedTax}: TaxedTerms) => taxFactor(addedTax ?? '0');

/** A return is held to what was paid, so that neither its price nor its rate can give back more. */
const paidPerUnit = (terms: TaxedTerms) =>
  pricePerUnit(terms).times(withTax(terms));

// Summed before rounding, so that how the goods were split into lines changes nothing.
const qtyOf = ({qty, factor}: TradeLine) => exactQty(qty, factor);
const worthOf = (line: TradeLine) => qtyOf(line).times(paidPerUnit(line));

export function boughtFrom(traded: readonly TradedLine[]): Bought[] {
  return [...byProduct(traded)].flatMap(([productId, lines]) => {
    const sold = lines.filter(({type}) => documentTypes[type].bills === 1);
    const returned = lines.filter(({type}) => documentTypes[type].bills === -1);
    if (sold.length === 0) return [];
    const net = (figure: typeof qtyOf) =>
      max(sum(sold, figure).minus(sum(returned, figure)), ZERO);
    const {factor, price, priceFactor, discount, addedTax} = sold.reduce(
      (a, b) => (paidPerUnit(b).gt(paidPerUnit(a)) ? b : a),
    );
    return {
      productId,
      qty: fixed(net(qtyOf), 'qty'),
      amount: fixed(round(net(worthOf), 'value'), 'amount'),
      dearest: {
        factor,
        price,
        priceFactor,
        discount,
        ...(addedTax && {addedTax}),
      },
    };
  });
}

/**
 * The bounds that one product's lines of a return pass, if they do. Beside the
 * highest price there is the sum, or one dear unit would reprice a thousand cheap ones.
 * The highest price is of the lines' own kind, with tax or without.
 */
export function limitsExceeded(
  lines: readonly TradeLine[],
  bought: Bought | undefined,
): ReturnLimits | undefined {
  if (!bought) return {qty: ZERO, rate: ZERO};
  const dearest = paidPerUnit(bought.dearest);
  const added = lines.map(withTax).reduce(max, ONE);
  const bounds = {qty: dec(bought.qty), rate: dearest.div(added)};
  const qty = sum(lines, qtyOf);
  if (round(qty, 'qty').gt(bought.qty)) return bounds;
  const fits =
    lines.every(line => paidPerUnit(line).lte(dearest)) &&
    round(round(sum(lines, worthOf), 'value'), 'amount').lte(bought.amount);
  if (fits) return undefined;
  return {
    ...bounds,
    rate: min(bounds.rate, dec(bought.amount).div(qty.times(added))),
  };
}

export function refuseUnbought(
  {lines, taxes, taxIncluded}: UnnumberedDocument,
  bought: readonly Bought[],
  describe: DescribeProduct,
) {
  const boughtOf = new Map(bought.map(one => [one.productId, one]));
  const added = new Map(
    taxIncluded ? [] : taxes.map(rate => [rate.taxRateId, rate.percent]),
  );
  const returned = lines
    .filter(isPricedLine)
    .map(line => ({...line, addedTax: added.get(line.taxRateId ?? '')}));
  const passed = new Map<string, ReturnLimits>();
  for (const [productId, group] of byProduct(returned)) {
    const bounds = limitsExceeded(group, boughtOf.get(productId));
    if (bounds) passed.set(productId, bounds);
  }
  refuseExcess(
    'Only the owner may take back more than was bought, or at a higher price',
    passed,
    describe,
  );
}
