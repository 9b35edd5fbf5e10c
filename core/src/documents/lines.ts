import {z} from 'zod';
import {batch} from '../batches/batch';

const text = z.string();
const maybe = text.nullable();
const none = z.null();

/** Every line has every field, and those that are not of its kind are null. */
const blankLine = z.object({
  productId: none,
  categoryId: none,
  accountId: none,
  memberCardId: none,
  code: none,
  /** The product's name, or else the category's, or else the account's, when it was posted. */
  name: text,
  spec: none,
  unit: none,
  factor: none,
  qty: none,
  price: none,
  priceFactor: none,
  discount: none,
  sourceLine: none,
  baseQty: none,
  countedQty: none,
  bookQty: none,
  service: z.literal(false),
  damaged: z.literal(false),
  taxRateId: none,
  /** With tax or without, as the document's `taxIncluded` says. */
  amount: text,
  net: text,
  /** Its share of its rate's tax. */
  tax: text,
  /** The batch that a goods line named. Both are absent if it named none. */
  expiresOn: text.optional(),
  lot: maybe.optional(),
  /** Only for a dated product: the batches that it moved, or on a count their differences. */
  batches: z.array(batch).optional(),
});

export const BLANK_LINE: z.output<typeof blankLine> = {
  productId: null,
  categoryId: null,
  accountId: null,
  memberCardId: null,
  code: null,
  name: '',
  spec: null,
  unit: null,
  factor: null,
  qty: null,
  price: null,
  priceFactor: null,
  discount: null,
  sourceLine: null,
  baseQty: null,
  countedQty: null,
  bookQty: null,
  service: false,
  damaged: false,
  taxRateId: null,
  amount: '0.00',
  net: '0.00',
  tax: '0.00',
};

const productLine = blankLine.extend({
  productId: text,
  code: text,
  spec: maybe,
  unit: text,
  factor: text,
  /** The stock cost of one unit of the line. Absent for roles that may not see it. */
  cost: text.optional(),
});

/** A line of a transfer or a write-off. */
const movedLine = productLine.extend({qty: text});
export type MovedLine = z.output<typeof movedLine>;

/** A line of a sale, a purchase or a return. */
export const pricedLine = movedLine.extend({
  price: text,
  /** How many of the product's own unit the price is for, as on a broken pack. Null where it is for the line's unit. */
  priceFactor: maybe,
  discount: text,
  /** On a linked return, the source's line that it named, from 0. */
  sourceLine: z.int().nullable(),
  /** On a linked return, its share of the stock that the source moved. Any other line moves quantity × factor, rounded. */
  baseQty: maybe,
  service: z.boolean(),
  /** On a sales return, its goods were written off as they came back. */
  damaged: z.boolean(),
  taxRateId: maybe,
});
export type PricedLine = z.output<typeof pricedLine>;

/** A line of a count. The books are compared on a product's first line, in its own unit. */
const countedLine = productLine.extend({
  countedQty: text,
  /** What the books held. */
  bookQty: maybe,
  /** What was counted less what the books held. */
  qty: maybe,
});
export type CountedLine = z.output<typeof countedLine>;

/** A line of a receipt, a payment, an expense or a fund transfer. */
const amountLine = blankLine.extend({
  categoryId: maybe,
  accountId: maybe,
  /** The card that it tops up or pays out. */
  memberCardId: maybe,
  taxRateId: maybe,
});
export type AmountLine = z.output<typeof amountLine>;

export const documentLine = z.union([
  pricedLine,
  movedLine,
  countedLine,
  amountLine,
]);
export type DocumentLine = z.output<typeof documentLine>;
export type ProductLine = PricedLine | MovedLine | CountedLine;

type WithFields<Line, Fields> = Line extends unknown
  ? Omit<Line, keyof Fields> & Fields
  : never;

/** `{...line, ...fields}`, in a fraction of the time. */
export const withFields = <Line extends object, Fields extends object>(
  line: Line,
  fields: Fields,
): WithFields<Line, Fields> => Object.assign({...line}, fields) as never;

export const isProductLine = (line: DocumentLine) => line.productId !== null;
export const isPricedLine = (line: DocumentLine) => line.price !== null;
export const isCountedLine = (line: DocumentLine) => line.countedQty !== null;
export const isAmountLine = (line: DocumentLine) => line.productId === null;

/** The quantity that was moved or counted, in the line's unit. */
export const enteredQty = (line: ProductLine) =>
  isCountedLine(line) ? line.countedQty : line.qty;
