import {z} from 'zod';
import {dec, fixed, quotient, type Decimal} from '../numbers/decimal';

/** In place of a line's `taxRateId`: no rate, whatever its partner's or product's may be. */
export const NO_TAX_RATE = 'none';

/** What a document's lines at one rate come to. */
export const rateTotal = z.object({
  taxRateId: z.string(),
  name: z.string(),
  percent: z.string(),
  net: z.string(),
  tax: z.string(),
});
export type RateTotal = z.output<typeof rateTotal>;

type MayHaveRate = {taxRateId?: string | null} | null | undefined;

/** The rate of a line that names none: its partner's, or else its product's or category's. */
export const usualRateId = (partner: MayHaveRate, subject: MayHaveRate) =>
  partner?.taxRateId ?? subject?.taxRateId ?? null;

/** The rate that a posted line asks for: null for no rate, and undefined if it does not say. */
export const namedRateId = (line: MayHaveRate) =>
  line?.taxRateId === NO_TAX_RATE ? null : (line?.taxRateId ?? undefined);

/** The sum of those lines' amounts as they were entered. */
export const amountAtRate = (
  {net, tax}: Pick<RateTotal, 'net' | 'tax'>,
  taxIncluded?: boolean,
) => (taxIncluded ? dec(net).plus(tax) : dec(net));

export const highestFirst = <Rate extends {percent: string}>(
  rates: readonly Rate[],
) => [...rates].sort((a, b) => dec(b.percent).cmp(a.percent));

const HUNDRED = dec('100');

export const taxOn = (amount: Decimal, percent: string, included?: boolean) =>
  quotient(
    amount.times(percent),
    included ? HUNDRED.plus(percent) : HUNDRED,
    'amount',
  );

/** What a price before tax is multiplied by to include it. */
export const taxFactor = (percent: string) =>
  HUNDRED.plus(percent).div(HUNDRED);

/** A price before tax as one that includes it, or the other way round. */
export const convertPrice = (
  price: string,
  percent: string,
  toIncluded: boolean,
) =>
  fixed(
    toIncluded
      ? taxFactor(percent).times(price)
      : quotient(dec(price), taxFactor(percent), 'price'),
    'price',
  );
