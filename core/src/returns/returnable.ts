import {z} from 'zod';
import type {ReturnSource} from '../books/returns';
import type {DescribeProduct} from '../books/stockChecks';
import {baseQty} from '../documents/amounts';
import {isPricedLine} from '../documents/lines';
import {plainPrice} from '../documents/rates';
import {dec, fixed, isZero, ONE, sum, ZERO} from '../numbers/decimal';
import {paymentsOn, postedPayment} from '../payments/payments';
import {qtyLeft, SoldLines} from './shares';
import {tallySchema, type SoldLine, type Tally} from './tally';

const returnableLine = z.object({
  productId: z.string(),
  unit: z.string(),
  factor: z.string(),
  price: z.string(),
  code: z.string(),
  name: z.string(),
  qty: z.string(),
  discount: z.string(),
  sourceLine: z.int(),
});
export type ReturnableLine = z.output<typeof returnableLine>;

export const returnable = z.object({
  items: z.array(returnableLine),
  tally: tallySchema,
  /** Where it was paid in several ways or by card: what can still go back each way. */
  payments: z.array(postedPayment).optional(),
});
export type Returnable = z.output<typeof returnable>;

type SourceAndReturns = Omit<ReturnSource, 'entries'>;

const NOTHING_RETURNED = {exactQty: '0', baseQty: '0.000', amount: '0.00'};

const soldLinesOf = ({lines}: ReturnSource['document']) =>
  lines.flatMap((line, sourceLine): SoldLine[] => {
    if (!isPricedLine(line)) return [];
    const {productId, unit, factor, qty, price, priceFactor, discount, amount} =
      line;
    const terms = {unit, factor, qty, price, priceFactor, discount, amount};
    const rate = line.taxRateId && {taxRateId: line.taxRateId};
    return [
      {sourceLine, productId, ...terms, ...rate, returned: NOTHING_RETURNED},
    ];
  });

function taxesOf({document: {taxIncluded, taxes}, returns}: SourceAndReturns) {
  if (taxes.length === 0) return undefined;
  const givenBack = returns.flatMap(one => one.taxes);
  return {
    taxIncluded,
    taxes: taxes.map(rate => {
      const own = givenBack.filter(one => one.taxRateId === rate.taxRateId);
      const given = (figure: 'net' | 'tax') =>
        fixed(
          sum(own, one => one[figure]),
          'amount',
        );
      return {...rate, returned: {net: given('net'), tax: given('tax')}};
    }),
  };
}

const anyRounding = (rounding: string) => !isZero(rounding) && {rounding};

/** Of each way in which a split document was paid, what has not gone back that way. */
const paymentsLeft = ({document, returns}: SourceAndReturns) =>
  document.payments.flatMap(({amount, ...way}) => {
    const refunded = sum(returns.flatMap(paymentsOn), back =>
      back.accountId === way.accountId && back.memberCardId === way.memberCardId
        ? back.amount
        : ZERO,
    );
    const left = dec(amount).minus(refunded);
    return ZERO.lt(left) ? {...way, amount: fixed(left, 'amount')} : [];
  });

export function tallyOf({document, returns}: SourceAndReturns): Tally {
  const sold = new SoldLines(
    document.status === 'posted' ? soldLinesOf(document) : [],
  );
  const returned = returns.flatMap(({lines}) => lines).filter(isPricedLine);
  // Lines that name none go last, so that they take no place that another has named.
  for (const named of [true, false]) {
    for (const line of returned) {
      if (named !== (line.sourceLine !== null)) continue;
      sold.takeAsBooked(line, {
        baseQty: dec(line.baseQty ?? baseQty(line.qty, line.factor)),
        amount: dec(line.amount),
      });
    }
  }
  const given = (figure: 'total' | 'waived' | 'rounding') =>
    fixed(
      sum(returns, one => one[figure]),
      'amount',
    );
  return {
    total: document.total,
    waived: document.waived,
    ...anyRounding(document.rounding),
    points: document.points,
    returned: {
      total: given('total'),
      waived: given('waived'),
      ...anyRounding(given('rounding')),
      points: returns.reduce((points, one) => points - one.points, 0),
    },
    ...taxesOf({document, returns}),
    lines: sold.all(),
  };
}

/** What is left of a line, in its own unit unless a pack has been broken. */
function remainder(sold: SoldLine, baseUnit: string) {
  const {unit, factor} = sold;
  if (isZero(sold.returned.exactQty)) return {unit, factor, qty: sold.qty};
  const left = qtyLeft(sold);
  return isZero(left.mod(factor))
    ? {unit, factor, qty: fixed(left.div(factor), 'qty')}
    : {unit: baseUnit, factor: fixed(ONE, 'qty'), qty: fixed(left, 'qty')};
}

/** The lines of a return of everything that is left. Each `price` is the highest that its line could state. */
export function returnableOf(
  source: SourceAndReturns,
  describe: DescribeProduct,
): Returnable {
  const tally = tallyOf(source);
  const items = tally.lines
    .filter(sold => !isZero(qtyLeft(sold)))
    .map((sold): ReturnableLine => {
      const {sourceLine, productId, discount} = sold;
      const {code, name} = source.document.lines[sourceLine]!;
      const left = remainder(sold, describe(productId).unit);
      const price = plainPrice(sold, left.factor);
      return {
        sourceLine,
        productId,
        code: code ?? '',
        name,
        ...left,
        price,
        discount,
      };
    });
  const payments = paymentsLeft(source);
  return {items, tally, ...(payments.length > 0 && {payments})};
}
