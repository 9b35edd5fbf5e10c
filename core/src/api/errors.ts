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
  'over_waive_limit',
  'over_daily_waive_limit',
  'over_backdate_limit',
  'differs_from_source',
  'before_source',
  'voided',
  'below_minimum',
  'repeated',
  'not_an_address',
] as const;

export type FieldProblem = (typeof FIELD_PROBLEMS)[number];

/** Keyed by the field's path, such as `paid` or `lines.2.qty`. */
export type FieldProblems = Record<string, FieldProblem>;

interface NamedProduct {
  productId: string;
  name: string;
  unit: string;
}

/** Quantities here are in the product's own unit. */
type AboutProducts<Facts> = {
  productIds: string[];
  products: (NamedProduct & Facts)[];
};

type NoDetails = Record<never, never>;

export interface RefusalDetails {
  invalid: {fields: FieldProblems};
  /** `cause` is one of the importer's own codes. */
  unreadable_file: {cause: string; values?: Record<string, string | number>};
  unauthorized: NoDetails;
  wrong_code: NoDetails;
  forbidden: NoDetails;
  sign_up_closed: NoDetails;
  not_found: NoDetails;
  /** `name` is that of the record which already has the value. */
  duplicate: {field: string; id: string; name: string};
  last_owner: NoDetails;
  /** With `countedOn`, it is short just before the count of that day. */
  insufficient_stock: AboutProducts<{
    warehouseId: string;
    available: string;
    countedOn?: string;
  }>;
  book_changed: AboutProducts<{bookQty: string}>;
  over_return: AboutProducts<{returnable: string; highestPrice: string}>;
  id_reused: NoDetails;
  has_returns: {numbers: string[]};
  credit_limit: {limit: string; available: string};
  period_locked: {closedThrough: string};
  /** `limit` is the most later movements that one post or void values again. */
  too_far_back: {limit: number};
  photos_full: {limitMb: number};
  too_large: NoDetails;
  rate_limited: {retryAfter: number};
  /** The whole server has sent as many as it may in a day. */
  sms_used_up: {retryAfter: number};
  internal: NoDetails;
  unavailable: NoDetails;
  /** The mail server or SMS endpoint refused, failed or was too slow. */
  code_not_sent: NoDetails;
}

export type RefusalCode = keyof RefusalDetails;

const STATUS: Record<RefusalCode, number> = {
  invalid: 400,
  unreadable_file: 400,
  unauthorized: 401,
  wrong_code: 401,
  forbidden: 403,
  sign_up_closed: 403,
  not_found: 404,
  duplicate: 409,
  last_owner: 409,
  insufficient_stock: 409,
  book_changed: 409,
  over_return: 409,
  id_reused: 409,
  has_returns: 409,
  credit_limit: 409,
  period_locked: 409,
  too_far_back: 409,
  photos_full: 409,
  too_large: 413,
  rate_limited: 429,
  sms_used_up: 429,
  internal: 500,
  unavailable: 503,
  code_not_sent: 503,
};

/** The `error` of a reply. */
export type ApiError = {
  [Code in RefusalCode]: {
    code: Code;
    message: string;
    fields?: FieldProblems;
  } & RefusalDetails[Code];
}[RefusalCode];

type DetailsArgument<Code extends RefusalCode> =
  NoDetails extends RefusalDetails[Code]
    ? [details?: {fields?: FieldProblems}]
    : [details: RefusalDetails[Code]];

/** A request that is turned down, having changed nothing. */
export class Refusal<Code extends RefusalCode = RefusalCode> extends Error {
  readonly code: Code;
  readonly status: number;
  readonly body: {error: ApiError};

  constructor(
    code: Code,
    message: string,
    ...[details]: DetailsArgument<Code>
  ) {
    super(message);
    this.code = code;
    this.status = STATUS[code];
    this.body = {error: {code, message, ...details} as ApiError};
  }
}

const MOST_FIELDS_IN_MESSAGE = 10;

const describe = (fields: FieldProblems) =>
  Object.entries(fields)
    .slice(0, MOST_FIELDS_IN_MESSAGE)
    .map(([path, problem]) => `${path}: ${problem.replace(/_/g, ' ')}`)
    .join('; ');

export const invalid = (fields: FieldProblems) =>
  new Refusal('invalid', describe(fields), {fields});

/** Refuses if there is any problem. An id that names nothing in this company makes it a 404. */
export function refuseProblems(fields: FieldProblems) {
  const problems = Object.values(fields);
  if (problems.includes('not_found'))
    throw new Refusal('not_found', describe(fields), {fields});
  if (problems.length > 0) throw invalid(fields);
}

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

/** The parsed value, or an `invalid` refusal that names each bad field. */
export function parseOrRefuse<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const result = schema.safeParse(input, {error: problemOf});
  if (!result.success) throw invalid(fieldProblems(result.error.issues));
  return result.data;
}
