import {discount} from '@stockslip/core/checks/fields';
import {dec, isDecimalText, isZero} from '@stockslip/core/numbers/decimal';
import {z} from 'zod';

/** Lets a form leave blank a figure that the server takes as zero. */
export const zeroIfBlank = (figure: z.ZodOptional<z.ZodType<string, string>>) =>
  z
    .string()
    .transform(text => text || '0')
    .pipe(figure.unwrap());

/** A stored amount or price as one would type it: "5.50" for "5.5000", and nothing for zero. */
export const moneyAsTyped = (figure?: string | null) =>
  !figure || isZero(figure) ? '' : figure.replace(/(\.\d\d\d*?)0+$/, '$1');

/** A stored quantity as one would type it: "24" for "24.000". */
export const qtyAsTyped = (qty?: string | null) =>
  qty ? dec(qty).toString() : null;

/** A discount typed as a percent. Text that is not a number is left as it is, so that the discount's own check reports it. */
export const typedDiscount = z
  .string()
  .transform(percent =>
    isDecimalText(percent)
      ? dec(percent).times('0.01').toFixed()
      : percent || '0',
  )
  .pipe(discount);

/** A stored share as one would type it: "5" for "0.050", and nothing for zero. */
export const percentAsTyped = (share = '0') =>
  isZero(share) ? '' : dec(share).times('100').toFixed();
