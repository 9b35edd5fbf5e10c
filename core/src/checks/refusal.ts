import type {z} from 'zod';
import type {BookRefusals} from '../books/refusals';
import type {BulkRefusals} from '../bulk/refusals';
import type {SignInRefusals} from '../company/refusals';
import type {OrderRefusals} from '../orders/refusals';
import type {PrintoutRefusals} from '../printouts/refusals';
import type {RecordRefusals} from '../records/refusals';
import {
  fieldProblems,
  MOST_FIELDS_IN_MESSAGE,
  problemOf,
  type FieldProblems,
} from './problems';

type NoDetails = Record<never, never>;

/** Every refusal's code and details: each area's own, and here those that any request may meet. */
export interface RefusalDetails
  extends
    BookRefusals,
    BulkRefusals,
    OrderRefusals,
    PrintoutRefusals,
    RecordRefusals,
    SignInRefusals {
  invalid: {fields: FieldProblems};
  /** `cause` is one of the importer's own codes. */
  unreadable_file: {cause: string; values?: Record<string, string | number>};
  unauthorized: NoDetails;
  forbidden: NoDetails;
  not_found: NoDetails;
  too_large: NoDetails;
  rate_limited: {retryAfter: number};
  internal: NoDetails;
  unavailable: NoDetails;
  /** The contract has this, but the server that was asked does not. */
  not_supported: NoDetails;
  app_too_old: NoDetails;
  server_too_old: NoDetails;
}

export type RefusalCode = keyof RefusalDetails;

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
    ? [details?: {fields?: FieldProblems} & RefusalDetails[Code]]
    : [details: RefusalDetails[Code]];

/** A request that is turned down, having changed nothing. */
export class Refusal<Code extends RefusalCode = RefusalCode> extends Error {
  readonly code: Code;
  readonly body: {error: ApiError};

  constructor(
    code: Code,
    message: string,
    ...[details]: DetailsArgument<Code>
  ) {
    super(message);
    this.code = code;
    this.body = {error: {code, message, ...details} as ApiError};
  }
}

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

/** The parsed value, or an `invalid` refusal that names each bad field. */
export function parseOrRefuse<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const result = schema.safeParse(input, {error: problemOf});
  if (!result.success) throw invalid(fieldProblems(result.error.issues));
  return result.data;
}
