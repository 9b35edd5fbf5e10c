import {batchKey} from '../batches/batch';
import type {FieldProblem} from '../checks/problems';
import type {ApiError, RefusalDetails} from '../checks/refusal';
import {groupBy} from '../collections/groups';
import {dec} from '../numbers/decimal';
import {limitsAsText} from '../returns/excess';
import type {Draft, GoodsLine} from './draft';
import {sharesOf} from './figures';
import {isCount, unitsByProduct} from './lines';
import {linesToPost} from './partialDelivery';

/** A draft as it was when it was turned down, and why. */
export interface Refused {
  draft: Draft;
  error: ApiError;
}

type ProductRefusal =
  'insufficient_stock' | 'expired_stock' | 'book_changed' | 'over_return';

export type LineError =
  | {kind: 'field'; field: string; problem: FieldProblem}
  | {kind: 'below_limit'; lowest: string}
  | {
      [Code in ProductRefusal]: {
        kind: Code;
      } & RefusalDetails[Code]['products'][number];
    }[ProductRefusal];

const IN_TOTAL = [
  'lines',
  'moneyLines',
  'inspection',
  'taxIncluded',
  'statedTaxes',
] as const;

/** For each field of the request, the parts of a draft whose change may fix its error. */
const FIXED_BY = {
  date: ['date'],
  partnerId: [
    'partner',
    'paid',
    'otherPayments',
    'waived',
    'source',
    'moneyLines',
  ],
  warehouseId: ['warehouse'],
  toWarehouseId: ['warehouse', 'toWarehouse'],
  accountId: ['account', 'paid'],
  toAccountId: ['account', 'toAccount'],
  salespersonId: ['salesperson'],
  memberCardId: ['memberCard'],
  sourceId: ['source'],
  reference: ['reference'],
  reason: ['reason'],
  note: ['note'],
  paid: ['paid', 'otherPayments', ...IN_TOTAL],
  waived: ['waived', 'paid', 'otherPayments', ...IN_TOTAL],
  lines: [...IN_TOTAL],
} satisfies Record<string, (keyof Draft)[]>;

export type ErrorField = keyof typeof FIXED_BY;
type HeaderErrors = Partial<Record<ErrorField, FieldProblem>>;

export interface InlineErrors {
  fields: HeaderErrors;
  /** By line id. */
  lines: ReadonlyMap<string, LineError>;
  /** A refusal that is about no one field or line. */
  whole?: ApiError;
}

const NO_ERRORS: InlineErrors = {fields: {}, lines: new Map()};

function headerErrors(draft: Draft, refused: Refused) {
  const inlineErrors: HeaderErrors = {};
  for (const field of Object.keys(FIXED_BY) as ErrorField[]) {
    const problem = refused.error.fields?.[field];
    const stands = FIXED_BY[field].every(
      part => draft[part] === refused.draft[part],
    );
    if (problem && stands) inlineErrors[field] = problem;
  }
  return inlineErrors;
}

type ErrorOnLine = [lineId: string, inlineError: LineError];

function lineFieldErrors(draft: Draft, refused: Refused): ErrorOnLine[] {
  const sent = [...linesToPost(refused.draft), ...refused.draft.moneyLines];
  const written = [...refused.draft.lines, ...refused.draft.moneyLines];
  const unchanged = new Set([...draft.lines, ...draft.moneyLines]);

  return Object.entries(refused.error.fields ?? {}).flatMap(
    ([path, problem]): ErrorOnLine[] => {
      const [list, index, field] = path.split('.');
      const sentLine = list === 'lines' ? sent[Number(index)] : undefined;
      if (!sentLine || !field) return [];
      // The loose units of a broken pack are sent as a line that the draft lacks.
      const line =
        written.find(({id}) => id === sentLine.id) ??
        refused.draft.lines.find(
          ({productId}) =>
            'productId' in sentLine && productId === sentLine.productId,
        );
      return line && unchanged.has(line)
        ? [[line.id, {kind: 'field', field, problem}]]
        : [];
    },
  );
}

function productErrors({error}: Refused) {
  switch (error.code) {
    case 'insufficient_stock':
      return error.products.map(facts => ({kind: error.code, ...facts}));
    case 'expired_stock':
      return error.products.map(facts => ({kind: error.code, ...facts}));
    case 'book_changed':
      return error.products.map(facts => ({kind: error.code, ...facts}));
    case 'over_return':
      return error.products.map(facts => ({kind: error.code, ...facts}));
    default:
      return [];
  }
}

type ProductError = ReturnType<typeof productErrors>[number];

/** A line that names a batch is not at fault when another batch is short. */
const isAbout = (line: GoodsLine, error: ProductError) =>
  error.kind !== 'insufficient_stock' ||
  !error.batch ||
  !line.expiresOn ||
  batchKey(error.batch) === batchKey(line);

function productErrorsStillTrue(draft: Draft, refused: Refused): ErrorOnLine[] {
  const errors: ProductError[] = productErrors(refused);
  const byProduct = groupBy(errors, facts => facts.productId);
  if (byProduct.size === 0) return [];
  const units = unitsByProduct(linesToPost(draft));
  const asRefused = new Set(refused.draft.lines);
  const inPlace =
    draft.warehouse?.id === refused.draft.warehouse?.id &&
    draft.date === refused.draft.date;

  return draft.lines.flatMap((line): ErrorOnLine[] => {
    const inlineError = byProduct
      .get(line.productId)
      ?.find(error => isAbout(line, error));
    const wanted = units.get(line.productId);
    if (!inlineError || !wanted) return [];

    const stands = () => {
      switch (inlineError.kind) {
        case 'insufficient_stock':
          // A count falls short by being too low, not too high.
          return (
            inPlace &&
            (isCount(draft.type) || inlineError.batch
              ? asRefused.has(line)
              : wanted.gt(inlineError.available))
          );
        case 'expired_stock':
          return (
            inPlace &&
            (line.expiresOn
              ? asRefused.has(line)
              : wanted.gt(inlineError.available))
          );
        case 'book_changed':
          return (
            inPlace &&
            !dec(inlineError.bookQty).eq(line.bookQty ?? inlineError.bookQty)
          );
        case 'over_return':
          return (
            draft.partner === refused.draft.partner &&
            draft.source === refused.draft.source &&
            draft.sourceTally === refused.draft.sourceTally &&
            (asRefused.has(line) || wanted.gt(inlineError.returnable))
          );
      }
    };
    return draft === refused.draft || stands() ? [[line.id, inlineError]] : [];
  });
}

/** A linked return knows what its source has left, and says so before it is sent. */
function foreseenErrors(draft: Draft): ErrorOnLine[] {
  const passed = sharesOf(draft)?.passed;
  if (!passed?.size) return [];
  return draft.lines.flatMap(
    ({id, productId, name, baseUnit: unit}): ErrorOnLine[] => {
      const bounds = passed.get(id);
      const product = {productId, name, unit};
      return bounds
        ? [[id, {kind: 'over_return', ...product, ...limitsAsText(bounds)}]]
        : [];
    },
  );
}

/** Puts each part of a refusal beside its field or line, and drops those fixed since. */
export function inlineErrorsOf(draft: Draft, refused?: Refused): InlineErrors {
  const foreseen = foreseenErrors(draft);
  if (!refused)
    return foreseen.length > 0
      ? {fields: {}, lines: new Map(foreseen)}
      : NO_ERRORS;
  const fields = headerErrors(draft, refused);
  const lines = new Map([
    ...lineFieldErrors(draft, refused),
    ...productErrorsStillTrue(draft, refused),
    ...foreseen,
  ]);
  const unplaced =
    draft === refused.draft &&
    lines.size === 0 &&
    Object.keys(fields).length === 0;
  return {fields, lines, whole: unplaced ? refused.error : undefined};
}
