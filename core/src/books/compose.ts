import {lineAmount} from '../documents/amounts';
import type {DocumentLine, UnnumberedDocument} from '../documents/document';
import type {DocumentInput, LineInput} from '../documents/input';
import {paidOf} from '../documents/shape';
import {documentTypes} from '../documents/types';
import {fixed, sum, ZERO, type Decimal} from '../numbers/decimal';
import type {WhoAndWhen} from './change';
import {factorOf, type Records} from './references';
import type {ReturnSource} from './returns';
import type {Replaced, Turn} from './turns';

function composeLine(
  line: LineInput,
  input: DocumentInput,
  records: Records,
): DocumentLine {
  const {
    productId = null,
    categoryId = null,
    qty = null,
    price = null,
    countedQty = null,
  } = line;
  const accountId =
    documentTypes[input.type].line === 'settled'
      ? (line.accountId ?? input.accountId ?? null)
      : null;
  const product = records.products.get(productId ?? '');
  const named =
    product ??
    records.categories.get(categoryId ?? '') ??
    records.accounts.get(accountId ?? input.toAccountId ?? '');
  const factor = product && factorOf(product, line);
  const composed = {
    productId,
    categoryId,
    accountId,
    code: product?.code ?? null,
    name: named?.name ?? '',
    spec: product?.spec ?? null,
    unit: line.unit ?? product?.unit ?? null,
    factor: factor ? fixed(factor, 'qty') : null,
    qty,
    price,
    priceFactor: line.priceFactor ?? null,
    discount: price && fixed(line.discount ?? ZERO, 'discount'),
    sourceLine: line.sourceLine ?? null,
    baseQty: null,
    countedQty,
    bookQty: null,
    amount: line.amount ?? '0',
  };
  composed.amount = fixed(lineAmount(composed), 'amount');
  return composed;
}

function pointsOf({type, memberCardId}: DocumentInput, total: Decimal) {
  const wholeUnits = Number(total.toFixed(0, 0));
  return memberCardId && wholeUnits
    ? wholeUnits * (documentTypes[type].points ?? 0)
    : 0;
}

/** A document's lines, and what they come to. */
export interface Bill {
  lines: DocumentLine[];
  total: Decimal;
  waived: string;
  points: number;
}

export function composeBill(input: DocumentInput, records: Records): Bill {
  const lines = input.lines.map(line => composeLine(line, input, records));
  const total = sum(lines, line => line.amount);
  return {lines, total, waived: input.waived, points: pointsOf(input, total)};
}

/** A checked post as the document that will be stored, with every name as it is now. */
export function composeDocument(
  input: DocumentInput,
  {date, waitedSince}: Turn,
  {lines, total, waived, points}: Bill,
  {
    records,
    source,
    replaced,
    staff,
    now,
  }: WhoAndWhen & {
    records: Records;
    source?: ReturnSource;
    replaced?: Replaced;
  },
): UnnumberedDocument {
  const {
    id,
    type,
    refund,
    note = null,
    partnerId = null,
    warehouseId = null,
    toWarehouseId = null,
    accountId = null,
    toAccountId = null,
    memberCardId = null,
    sourceId = null,
    replacesId = null,
  } = input;
  const nameOf = (
    kind: 'partners' | 'warehouses' | 'accounts' | 'staff',
    recordId?: string | null,
  ) => records[kind].get(recordId ?? '')?.name ?? null;
  const card = records.memberCards.get(memberCardId ?? '');
  return {
    id,
    type,
    date,
    status: 'posted',
    partnerId,
    partnerName: nameOf('partners', partnerId),
    warehouseId,
    warehouseName: nameOf('warehouses', warehouseId),
    toWarehouseId,
    toWarehouseName: nameOf('warehouses', toWarehouseId),
    accountId,
    accountName: nameOf('accounts', accountId),
    toAccountId,
    toAccountName: nameOf('accounts', toAccountId),
    salespersonId: input.salespersonId ?? staff.id,
    salespersonName: nameOf('staff', input.salespersonId) ?? staff.name,
    memberCardId,
    memberCardNo: card?.cardNo ?? null,
    // A correction's lines carry what the card gave then.
    memberCardDiscount:
      replaced && replaced.memberCardId === memberCardId
        ? replaced.memberCardDiscount
        : (card?.discount ?? null),
    sourceId,
    sourceNumber: source?.document.number ?? null,
    replacesId,
    replacesNumber: replaced?.number ?? null,
    refund,
    total: fixed(total, 'amount'),
    paid: fixed(paidOf(input, total), 'amount'),
    waived,
    points,
    note,
    createdBy: staff.id,
    createdByName: staff.name,
    createdAt: now.toISOString(),
    waitedSince,
    voidedAt: null,
    voidedByName: null,
    voidReason: null,
    lines,
  };
}
