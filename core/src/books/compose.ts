import {lineAmount} from '../documents/amounts';
import type {UnnumberedDocument} from '../documents/document';
import {dueDateOf} from '../documents/dueDate';
import type {DocumentInput, LineInput} from '../documents/input';
import {
  BLANK_LINE,
  withFields,
  type AmountLine,
  type DocumentLine,
  type ProductLine,
} from '../documents/lines';
import type {PricedDocument, RateToApply} from '../documents/pricing';
import {namedRateId, usualRateId} from '../documents/tax';
import {documentTypes} from '../documents/types';
import {fixed, ONE, ZERO} from '../numbers/decimal';
import type {WhoAndWhen} from './change';
import {composePayments} from './payments';
import {factorOf, type RecordLookup} from './references';
import type {ReturnSource} from './returns';
import type {Replaced, Turn} from './turns';

function rateIdOf(
  line: LineInput,
  {partnerId}: DocumentInput,
  records: RecordLookup,
  subject?: {taxRateId: string | null},
) {
  const named = namedRateId(line);
  return named === undefined
    ? usualRateId(records.partners.get(partnerId ?? ''), subject)
    : named;
}

function amountLine(
  line: LineInput,
  input: DocumentInput,
  records: RecordLookup,
): AmountLine {
  const {categoryId = null} = line;
  const accountId =
    documentTypes[input.type].line === 'settled'
      ? (line.accountId ?? input.accountId ?? null)
      : null;
  const category = records.categories.get(categoryId ?? '');
  const named =
    category ?? records.accounts.get(accountId ?? input.toAccountId ?? '');
  return {
    ...BLANK_LINE,
    categoryId,
    accountId,
    memberCardId: line.memberCardId ?? null,
    name: named?.name ?? '',
    taxRateId: category ? rateIdOf(line, input, records, category) : null,
    amount: fixed(lineAmount(line), 'amount'),
  };
}

function productLine(
  line: LineInput,
  input: DocumentInput,
  records: RecordLookup,
): ProductLine {
  const productId = line.productId ?? '';
  const product = records.products.get(productId);
  const goods = withFields(BLANK_LINE, {
    productId,
    code: product?.code ?? '',
    name: product?.name ?? '',
    spec: product?.spec ?? null,
    unit: line.unit ?? product?.unit ?? '',
    factor: fixed((product && factorOf(product, line)) ?? ONE, 'qty'),
  });
  const kind = documentTypes[input.type].line;
  if (line.expiresOn)
    Object.assign(goods, {expiresOn: line.expiresOn, lot: line.lot ?? null});
  if (kind === 'counted') return {...goods, countedQty: line.countedQty ?? '0'};
  const qty = line.qty ?? '0';
  if (kind === 'moved') return {...goods, qty};
  const priced = withFields(goods, {
    qty,
    price: line.price ?? '0',
    priceFactor: line.priceFactor ?? null,
    discount: fixed(line.discount ?? ZERO, 'discount'),
    sourceLine: line.sourceLine ?? null,
    service: product?.service ?? false,
    // A service has no goods to write off.
    damaged: line.damaged === true && !product?.service,
    taxRateId: rateIdOf(line, input, records, product),
  });
  priced.amount = fixed(lineAmount(priced), 'amount');
  return priced;
}

/**
 * A post's lines with their names and amounts. The post is checked afterwards,
 * against what they come to, so whatever a line lacks is blank for now.
 */
export function composeLines(input: DocumentInput, records: RecordLookup) {
  const compose = documentTypes[input.type].stock ? productLine : amountLine;
  return input.lines.map((line): DocumentLine => compose(line, input, records));
}

/** The rates that these lines have, each with any tax that the post states for it. */
export function ratesOf(
  lines: readonly DocumentLine[],
  {taxes}: DocumentInput,
  records: RecordLookup,
): RateToApply[] {
  return [...new Set(lines.map(line => line.taxRateId))].flatMap(taxRateId => {
    const rate = taxRateId && records.taxRates.get(taxRateId);
    if (!rate) return [];
    const stated = taxes?.find(each => each.taxRateId === taxRateId);
    return {
      taxRateId,
      name: rate.name,
      percent: rate.percent,
      tax: stated?.tax,
    };
  });
}

const nameOf = (
  records: {get(id: string): {name: string} | undefined},
  id?: string | null,
) => records.get(id ?? '')?.name ?? null;

/** A checked post as the document that will be stored, with every name as it is now. */
export function composeDocument(
  input: DocumentInput,
  {date, waitedSince}: Turn,
  lines: DocumentLine[],
  pricing: PricedDocument,
  {
    company,
    records,
    source,
    replaced,
    order,
    staff,
    now,
  }: WhoAndWhen & {
    records: RecordLookup;
    source?: ReturnSource;
    replaced?: Replaced;
    order?: {number: string};
  },
): UnnumberedDocument {
  const {
    id,
    type,
    refund,
    taxIncluded,
    partnerId = null,
    warehouseId = null,
    toWarehouseId = null,
    accountId = null,
    toAccountId = null,
    reference = null,
    reason = null,
    note = null,
    memberCardId = null,
    sourceId = null,
    replacesId = null,
  } = input;
  const {net, tax, taxes, total, paid, waived, points} = pricing;
  const partner = records.partners.get(partnerId ?? '');
  const card = records.memberCards.get(memberCardId ?? '');
  // Field by field: behind a spread, each would cost many times as much.
  return {
    id,
    type,
    date,
    status: 'posted',
    partnerId,
    partnerName: partner?.name ?? null,
    warehouseId,
    warehouseName: nameOf(records.warehouses, warehouseId),
    toWarehouseId,
    toWarehouseName: nameOf(records.warehouses, toWarehouseId),
    accountId,
    accountName: nameOf(records.accounts, accountId),
    toAccountId,
    toAccountName: nameOf(records.accounts, toAccountId),
    partnerAddress: partner?.address ?? null,
    partnerTaxNumber: partner?.taxNumber ?? null,
    companyName: company.name,
    companyAddress: company.address,
    companyTaxNumber: company.taxNumber,
    salespersonId: input.salespersonId ?? staff.id,
    salespersonName: nameOf(records.staff, input.salespersonId) ?? staff.name,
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
    orderId: input.orderId ?? null,
    orderNumber: order?.number ?? null,
    refund,
    reason,
    taxIncluded,
    net: fixed(net, 'amount'),
    tax: fixed(tax, 'amount'),
    taxes,
    total: fixed(total, 'amount'),
    paid: fixed(paid, 'amount'),
    payments: composePayments(input, records),
    tendered: input.tendered ?? null,
    change: pricing.change && fixed(pricing.change, 'amount'),
    waived: fixed(waived, 'amount'),
    rounding: fixed(pricing.rounding, 'amount'),
    cards: [],
    points,
    dueDate: dueDateOf(type, date, partner),
    settles: [],
    reference,
    note,
    createdBy: staff.id,
    createdByName: staff.name,
    createdAt: now.toISOString(),
    waitedSince,
    voidedAt: null,
    voidedByName: null,
    voidReason: null,
    lines: pricing.lines.map((figures, lineNo) =>
      withFields(lines[lineNo]!, {
        net: fixed(figures.net, 'amount'),
        tax: fixed(figures.tax, 'amount'),
      }),
    ),
  };
}
