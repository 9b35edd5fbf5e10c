import {z} from 'zod';
import * as field from '../checks/fields';
import type {DocumentType} from '../documents/types';
import {dec, isDecimalText, ZERO} from '../numbers/decimal';
import {hasValidCheckDigit} from '../text/barcode';
import {linesWith, withLines} from './breaks';
import type {Draft, GoodsLine} from './draft';
import {isCount, withFigures, type LineFigures} from './lines';
import {withoutListDiscount} from './offeredPrices';

const percentOff = z
  .string()
  .transform(text =>
    isDecimalText(text) ? dec(text).div('100').toFixed() : text,
  )
  .pipe(field.discount);

/** A handheld scanner types into whatever is open, and an EAN-8 is short enough to pass for a quantity. */
const unscanned = z
  .string()
  .refine(
    text => !(/^\d{8,}$/.test(text) && hasValidCheckDigit(text.slice(-8))),
    field.problem('too_large'),
  );

/** Checks the figures that a user gives for a line. The discount is given in percent. */
export const figureRules = (type: DocumentType) => ({
  qty: unscanned.pipe(isCount(type) ? field.qty : field.positiveQty),
  price: field.price,
  discount: percentOff,
});

/** A line with the figures that a user gave. They stay when the partner changes, even if they are the suggested ones. */
export function withOwnFigures(
  given: GoodsLine,
  {qty, price, discount}: Partial<LineFigures>,
): GoodsLine {
  const line = price ? withoutListDiscount(given) : given;
  return {
    ...withFigures(line, {
      qty: qty ?? line.qty,
      price: price ?? line.price,
      discount: discount ?? line.discount,
    }),
    ...(price && {priceTyped: true, listPrice: null, last: null}),
    ...(discount && {discountedByHand: true}),
  };
}

/** A line as its sheet leaves it. A price or discount that was left alone follows the quantity. */
export function withEntered(
  draft: Draft,
  given: GoodsLine,
  {qty, price, discount}: Partial<LineFigures> & {qty: string},
): GoodsLine {
  const {lines} = withLines(draft, linesWith(draft, {...given, qty}));
  const sized = lines.find(({id}) => id === given.id)!;
  const keepsPrice = !price || dec(price).eq(sized.price);
  const line = keepsPrice ? sized : withoutListDiscount(sized);
  return withFigures(line, {
    qty,
    price: price ?? line.price,
    discount: discount ?? line.discount,
  });
}

/** Moves that much of a line to a new one above it, so that a change is only to the rest. */
export function setApart(
  draft: Draft,
  lineId: string,
  qty: string | undefined,
  newId: string,
): Draft {
  const lines = draft.lines.flatMap(line =>
    line.id === lineId && qty && ZERO.lt(qty) && dec(line.qty).gt(qty)
      ? [
          {...line, id: newId, qty},
          {...line, qty: dec(line.qty).minus(qty).toString()},
        ]
      : line,
  );
  return {...draft, lines};
}
