import {z} from 'zod';
import {
  dec,
  fits,
  fixed,
  isDecimalText,
  ONE,
  round,
  ZERO,
  type Decimal,
  type FigureKind,
} from '../numbers/decimal';
import type {FieldProblem} from './problems';

/** Lets the compiler check a schema's message. */
export const problem = (code: FieldProblem) => code;

const LONGEST_FIGURE = 40;

type Bound = (value: Decimal) => FieldProblem | undefined;

const anySign: Bound = () => undefined;
const fromZero: Bound = value => (value.lt(ZERO) ? 'negative' : undefined);
const aboveZero: Bound = value => (value.gt(ZERO) ? undefined : 'not_positive');

function figureProblem(text: string, kind: FigureKind, bound: Bound) {
  if (!isDecimalText(text)) return problem('not_a_number');
  if (text.length > LONGEST_FIGURE) return problem('too_large');
  const value = dec(text);
  if (!fits(value, kind)) return problem('too_large');
  return round(value, kind).eq(value)
    ? bound(value)
    : problem('too_many_decimals');
}

/** A decimal string, given back with its kind's full number of places. */
const figure = (kind: FigureKind, bound: Bound) =>
  z.string().transform((text, context) => {
    const message =
      text === '' ? problem('required') : figureProblem(text, kind, bound);
    if (!message) return fixed(text, kind);
    context.issues.push({code: 'custom', message, input: text});
    return z.NEVER;
  });

export const amount = figure('amount', fromZero);
export const positiveAmount = figure('amount', aboveZero);
export const signedAmount = figure('amount', anySign);
export const price = figure('price', fromZero);
export const qty = figure('qty', fromZero);
export const positiveQty = figure('qty', aboveZero);
export const signedQty = figure('qty', anySign);
export const discount = figure('discount', value =>
  value.gt(ONE) ? 'too_large' : fromZero(value),
);

/** From 0 to 100 with up to three decimals, given back in its shortest form: "20", "5.5". */
export const percent = figure('qty', value =>
  value.gt('100') ? 'over_100_percent' : fromZero(value),
).transform(text => dec(text).abs().toString());

export const id = z.guid().toLowerCase();

export const day = z.iso
  .date({
    error: issue => problem(issue.input == null ? 'required' : 'not_a_date'),
  })
  .refine(text => text >= '1900', problem('not_a_date'));

// PostgreSQL stores neither a NUL nor half of a surrogate pair.
const UNSTORABLE = /[\0\ud800-\udfff]/u;

export const anyText = (longest: number) =>
  z
    .string()
    .trim()
    .max(longest)
    .refine(text => !UNSTORABLE.test(text), problem('invalid'));

export const text = (longest: number) => anyText(longest).min(1);

/** Text that may be left out. Blank means the same as null. */
export const optionalText = (longest: number) =>
  anyText(longest)
    .transform(value => value || null)
    .nullish();

export const TEXT_LIMITS = {name: 200, code: 64, unit: 20, note: 1000} as const;

export const name = text(TEXT_LIMITS.name);
export const note = optionalText(TEXT_LIMITS.note);

export const email = optionalText(254).refine(
  address => !address || z.regexes.email.test(address),
  problem('not_an_email'),
);
