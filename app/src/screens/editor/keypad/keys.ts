import {dec, isZero, type DecimalSource} from '@stockslip/core/numbers/decimal';
import {z} from 'zod';

export type Key = `${number}` | 'point' | 'back';

export const LONGEST_FIGURE = 16;

export function afterKey(text: string, key: Key) {
  if (key === 'back') return text.slice(0, -1);
  if (text.length >= LONGEST_FIGURE) return text;
  if (key !== 'point') return text === '0' ? key : text + key;
  return /\D/.test(text) ? text : `${text || '0'}.`;
}

/** Checks a figure as it was typed by one of core's field rules. */
export const typed = (rule: z.ZodType<string, string>, whenBlank = '') =>
  z
    .string()
    .transform(text => text.replace(/\.$/, '') || whenBlank)
    .pipe(rule);

/** A figure as one would type it: no spare zeros, and nothing at all for zero. */
export const asTyped = (figure: DecimalSource) =>
  isZero(figure) ? '' : dec(figure).toFixed();
