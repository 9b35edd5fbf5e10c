import type {FieldProblem} from '../checks/problems';
import type {ApiError, RefusalDetails} from '../checks/refusal';
import {dec} from '../numbers/decimal';
import {boundsAsTold} from '../returns/excess';
import type {Draft} from './draft';
import {sharesOf} from './figures';
import {isCount, unitsByProduct} from './lines';
import {linesToPost} from './partialDelivery';

/** A draft as it was when it was turned down, and why. */
export interface Refused {
  draft: Draft;
  error: ApiError;
}

type ProductRefusal = 'insufficient_stock' | 'book_changed' | 'over_return';

export type LineObjection =
  | {kind: 'field'; field: string; problem: FieldProblem}
  | {
      [Code in ProductRefusal]: {
        kind: Code;
      } & RefusalDetails[Code]['products'][number];
    }[ProductRefusal];

/** For each field of the request, the parts of a draft whose change may answer an objection to it. */
const ANSWERED_BY = {
  date: ['date'],
  partnerId: ['partner', 'paid', 'waived', 'source', 'moneyLines'],
  warehouseId: ['warehouse'],
  toWarehouseId: ['warehouse', 'toWarehouse'],
  accountId: ['account', 'paid'],
  toAccountId: ['account', 'toAccount'],
  salespersonId: ['salesperson'],
  memberCardId: ['memberCard'],
  sourceId: ['source'],
  note: ['note'],
  paid: ['paid', 'lines', 'moneyLines', 'inspection'],
  waived: ['waived', 'paid', 'lines', 'inspection'],
  lines: ['lines', 'moneyLines', 'inspection'],
} satisfies Record<string, (keyof Draft)[]>;

export type ObjectedField = keyof typeof ANSWERED_BY;
type FieldObjections = Partial<Record<ObjectedField, FieldProblem>>;

export interface Objections {
  fields: FieldObjections;
  /** By line id. */
  lines: ReadonlyMap<string, LineObjection>;
  /** A refusal that is about no one field or line. */
  whole?: ApiError;
}

const NO_OBJECTIONS: Objections = {fields: {}, lines: new Map()};

function fieldObjections(draft: Draft, refused: Refused) {
  const objections: FieldObjections = {};
  for (const field of Object.keys(ANSWERED_BY) as ObjectedField[]) {
    const problem = refused.error.fields?.[field];
    const stands = ANSWERED_BY[field].every(
      part => draft[part] === refused.draft[part],
    );
    if (problem && stands) objections[field] = problem;
  }
  return objections;
}

type ObjectionToLine = [lineId: string, objection: LineObjection];

function lineFieldObjections(
  draft: Draft,
  refused: Refused,
): ObjectionToLine[] {
  const sent = [...linesToPost(refused.draft), ...refused.draft.moneyLines];
  const written = [...refused.draft.lines, ...refused.draft.moneyLines];
  const unchanged = new Set([...draft.lines, ...draft.moneyLines]);

  return Object.entries(refused.error.fields ?? {}).flatMap(
    ([path, problem]): ObjectionToLine[] => {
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

function productObjections({error}: Refused) {
  switch (error.code) {
    case 'insufficient_stock':
      return error.products.map(facts => ({kind: error.code, ...facts}));
    case 'book_changed':
      return error.products.map(facts => ({kind: error.code, ...facts}));
    case 'over_return':
      return error.products.map(facts => ({kind: error.code, ...facts}));
    default:
      return [];
  }
}

function productObjectionsStillTrue(
  draft: Draft,
  refused: Refused,
): ObjectionToLine[] {
  const byProduct = new Map(
    productObjections(refused).map(facts => [facts.productId, facts]),
  );
  if (byProduct.size === 0) return [];
  const units = unitsByProduct(linesToPost(draft));
  const asRefused = new Set(refused.draft.lines);
  const inPlace =
    draft.warehouse?.id === refused.draft.warehouse?.id &&
    draft.date === refused.draft.date;

  return draft.lines.flatMap((line): ObjectionToLine[] => {
    const objection = byProduct.get(line.productId);
    const wanted = units.get(line.productId);
    if (!objection || !wanted) return [];

    const stands = () => {
      switch (objection.kind) {
        case 'insufficient_stock':
          // A count falls short by being too low, not too high.
          return (
            inPlace &&
            (isCount(draft.type)
              ? asRefused.has(line)
              : wanted.gt(objection.available))
          );
        case 'book_changed':
          return (
            inPlace &&
            !dec(objection.bookQty).eq(line.bookQty ?? objection.bookQty)
          );
        case 'over_return':
          return (
            draft.partner === refused.draft.partner &&
            draft.source === refused.draft.source &&
            draft.sourceTally === refused.draft.sourceTally &&
            (asRefused.has(line) || wanted.gt(objection.returnable))
          );
      }
    };
    return draft === refused.draft || stands() ? [[line.id, objection]] : [];
  });
}

/** A linked return knows what its source has left, and says so before it is sent. */
function foreseenObjections(draft: Draft): ObjectionToLine[] {
  const passed = sharesOf(draft)?.passed;
  if (!passed?.size) return [];
  return draft.lines.flatMap(
    ({id, productId, name, baseUnit: unit}): ObjectionToLine[] => {
      const bounds = passed.get(id);
      const product = {productId, name, unit};
      return bounds
        ? [[id, {kind: 'over_return', ...product, ...boundsAsTold(bounds)}]]
        : [];
    },
  );
}

/** Puts each part of a refusal beside its field or line, and drops those answered since. */
export function objectionsTo(draft: Draft, refused?: Refused): Objections {
  const foreseen = foreseenObjections(draft);
  if (!refused)
    return foreseen.length > 0
      ? {fields: {}, lines: new Map(foreseen)}
      : NO_OBJECTIONS;
  const fields = fieldObjections(draft, refused);
  const lines = new Map([
    ...lineFieldObjections(draft, refused),
    ...productObjectionsStillTrue(draft, refused),
    ...foreseen,
  ]);
  const unplaced =
    draft === refused.draft &&
    lines.size === 0 &&
    Object.keys(fields).length === 0;
  return {fields, lines, whole: unplaced ? refused.error : undefined};
}
