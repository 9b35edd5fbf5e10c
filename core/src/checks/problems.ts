import type {z} from 'zod';

/** What can be wrong with one field. The app words each in the user's language. */
const FIELD_PROBLEMS = [
  'required',
  'invalid',
  'unknown',
  'not_allowed',
  'not_found',
  'inactive',
  'in_use',
  'last_active',
  'too_long',
  'too_many',
  'too_large',
  'too_small',
  'not_a_number',
  'too_many_decimals',
  'negative',
  'not_positive',
  'not_a_date',
  'future_date',
  'reversed_range',
  'must_differ',
  'wrong_kind',
  'exceeds_total',
  'exceeds_credit',
  'required_on_credit',
  'exceeds_debt',
  'not_cash_rounding',
  'card_needs_signal',
  'over_waive_limit',
  'over_daily_waive_limit',
  'over_backdate_limit',
  'differs_from_source',
  'differs_from_order',
  'below_delivered',
  'before_source',
  'voided',
  'below_minimum',
  'repeated',
  'not_an_address',
  'not_an_email',
  'over_100_percent',
  'has_no_stock',
  'needs_goods',
  'holds_stock',
  'rate_in_use',
  'list_in_use',
  'below_price_limit',
  'group_in_use',
  'too_deep',
  'not_a_unit',
] as const;

export type FieldProblem = (typeof FIELD_PROBLEMS)[number];

/** Keyed by the field's path, such as `paid` or `lines.2.qty`. */
export type FieldProblems = Record<string, FieldProblem>;

export const MOST_FIELDS_IN_MESSAGE = 10;

export const isFieldProblem = (text: unknown): text is FieldProblem =>
  FIELD_PROBLEMS.some(problem => problem === text);

/** Zod's error map: gives each of its built-in checks a `FieldProblem` as its message. */
export function problemOf(issue: z.core.$ZodRawIssue): FieldProblem {
  if (issue.input == null || issue.input === '') return 'required';
  if (issue.code === 'too_small')
    return issue.origin === 'array' ? 'required' : 'too_small';
  if (issue.code !== 'too_big') return 'invalid';
  if (issue.origin === 'string') return 'too_long';
  return issue.origin === 'array' ? 'too_many' : 'too_large';
}

export function fieldProblems(issues: readonly z.core.$ZodIssue[]) {
  const fields: FieldProblems = {};
  for (const issue of issues) {
    const {path, message} = issue;
    if (issue.code === 'unrecognized_keys')
      for (const key of issue.keys.slice(0, MOST_FIELDS_IN_MESSAGE))
        fields[[...path, key].join('.')] = 'unknown';
    else
      fields[path.join('.') || 'body'] ??= isFieldProblem(message)
        ? message
        : 'invalid';
  }
  return fields;
}
