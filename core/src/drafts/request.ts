import {fieldProblems, problemOf, type FieldProblems} from '../checks/problems';
import {perRecord} from '../documents/header';
import {documentInput, type DocumentRequest} from '../documents/input';
import {shapeProblems} from '../documents/shape';
import {NO_TAX_RATE} from '../documents/tax';
import {documentTypes, hasField, type LineKind} from '../documents/types';
import {dec, fixed, min, ZERO} from '../numbers/decimal';
import type {EntryConfig} from '../records/entryConfig';
import {namedBillsOf} from './bills';
import type {Draft, GoodsLine, MoneyLine} from './draft';
import {draftFigures, moneyRequest, priceDraft} from './figures';
import {batchRequest, datesLacking} from './lineBatches';

type LineRequest = DocumentRequest['lines'][number];

/** A line always names its rate, so that it is booked as it was shown, whatever the records say by then. */
const rateRequest = ({taxRate}: GoodsLine | MoneyLine) => ({
  taxRateId: taxRate?.id ?? NO_TAX_RATE,
});

function goodsRequest(
  kind: LineKind,
  line: GoodsLine,
  asSold?: ReadonlySet<string>,
): LineRequest {
  const {productId, unit, factor, qty, bookQty, sourceLine, damaged} = line;
  const goods = {productId, unit, factor, ...batchRequest(line)};
  if (kind === 'counted') return {...goods, countedQty: qty, bookQty};
  if (kind !== 'priced') return {...goods, qty};
  if (asSold?.has(line.id)) return {...goods, qty, sourceLine, damaged};
  return {
    ...goods,
    qty,
    price: line.price,
    priceFactor: line.priceFactor ?? undefined,
    discount: line.discount,
    sourceLine: sourceLine ?? undefined,
    damaged,
    ...rateRequest(line),
  };
}

/** The same draft always gives the same request, which is what makes sending it again safe. */
export function requestOf(draft: Draft): DocumentRequest {
  const figures = draftFigures(draft);
  const {lines, shares, taxes, stated, paid, payments} = figures;
  const rounding = figures.roundsCash ? figures.rounding : undefined;
  const kind = documentTypes[draft.type].line;
  return {
    id: draft.id,
    type: draft.type,
    date: draft.date,
    ...perRecord('Id', record => draft[record]?.id),
    salespersonId: draft.salesperson.id,
    memberCardId: draft.memberCard?.id,
    sourceId: draft.source?.id,
    replacesId: draft.replaces?.id,
    orderId: draft.delivers?.id,
    paid: hasField(draft.type, 'paid') ? paid : undefined,
    waived: fixed(dec(draft.waived).plus(rounding ?? ZERO), 'amount'),
    refund: draft.refund,
    reason: draft.reason,
    // Each is left out where it says nothing, so that what an earlier release sent is still a repeat.
    payments:
      payments.length > 0 ? payments.map(({name, ...way}) => way) : undefined,
    tendered: figures.tendered ?? undefined,
    rounding,
    taxIncluded: (draft.taxIncluded && taxes.length > 0) || undefined,
    taxes:
      stated.length > 0
        ? stated.map(({taxRateId, tax}) => ({taxRateId, tax}))
        : undefined,
    settles:
      draft.bills &&
      namedBillsOf(draft).map(({documentId, amount}) => ({documentId, amount})),
    reference: draft.reference.trim() || undefined,
    note: draft.note,
    lines: [
      ...lines.map(line => goodsRequest(kind, line, shares?.asSold)),
      ...draft.moneyLines.map(line => ({
        ...moneyRequest(line),
        ...rateRequest(line),
      })),
    ],
  };
}

export interface EntryRules {
  requiredFields: EntryConfig['requiredFields'];
  /** Null for staff who may round off any amount. */
  waiveLimit: string | null;
}

/** What the server would refuse that can be told without it, so also offline. */
export function draftProblems(
  draft: Draft,
  {requiredFields, waiveLimit}: EntryRules,
): FieldProblems {
  const parsed = documentInput.safeParse(requestOf(draft), {error: problemOf});
  if (!parsed.success) return fieldProblems(parsed.error.issues);

  const buysNoGoods =
    documentTypes[draft.type].stock === 'buy' &&
    draft.lines.every(line => line.service);
  return {
    ...(buysNoGoods && {lines: 'needs_goods'}),
    ...datesLacking(draft),
    ...paymentProblems(draft, waiveLimit),
    ...shapeProblems(
      parsed.data,
      draft.ordering ? [] : requiredFields,
      priceDraft(draft),
    ),
    ...(draft.ordering && !draft.partner && {partnerId: 'required'}),
  };
}

/** What is wrong with the amounts paid and rounded off, however unfinished the rest may be. */
export function paymentProblems(
  draft: Draft,
  waiveLimit: EntryRules['waiveLimit'],
): FieldProblems {
  const {total, paid, roundedOff, rounding, waivedShare, owed} =
    priceDraft(draft);
  if (paid.plus(min(rounding, ZERO)).gt(total)) return {paid: 'exceeds_total'};
  if (ZERO.gt(owed)) return {waived: 'exceeds_total'};
  // A round-off has used up the amount that it comes out of.
  if (draft.moneyLines.some(line => ZERO.gte(line.amount)))
    return {waived: 'too_large'};
  const own = roundedOff.minus(waivedShare);
  const overLimit = waiveLimit !== null && own.gt(waiveLimit);
  return overLimit ? {waived: 'over_waive_limit'} : {};
}
