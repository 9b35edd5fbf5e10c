import {z} from 'zod';
import {rateTotal} from '../documents/tax';
import {isDecimalText, ZERO} from '../numbers/decimal';

const figure = z.string().refine(isDecimalText);
const divisor = z.string().refine(text => isDecimalText(text) && ZERO.lt(text));

const sums = z.object({
  total: figure,
  waived: figure,
  /** Absent where no cash was rounded. */
  rounding: figure.optional(),
  points: z.int(),
});

const taxed = z.object({net: figure, tax: figure});

const soldLine = z.object({
  /** Its place in its document, from 0. */
  sourceLine: z.int(),
  productId: z.string(),
  unit: z.string(),
  factor: divisor,
  qty: divisor,
  price: figure,
  priceFactor: divisor.nullable(),
  discount: figure,
  amount: figure,
  taxRateId: z.string().optional(),
  returned: z.object({
    /** Quantity × factor, not rounded. Shares go by this. */
    exactQty: figure,
    /** What that moved in stock. */
    baseQty: figure,
    /** How much of the line's amount that used up. */
    amount: figure,
  }),
});
export type SoldLine = z.output<typeof soldLine>;

/** What a sale or purchase came to, and how much of it has come back: all that a further return's figures depend on. */
export const tallySchema = sums.extend({
  returned: sums,
  /** Absent, like `taxes` and each line's rate, where there is no tax. */
  taxIncluded: z.boolean().optional(),
  taxes: z
    .array(rateTotal.extend({...taxed.shape, returned: taxed}))
    .optional(),
  lines: z.array(soldLine),
});
export type Tally = z.output<typeof tallySchema>;
