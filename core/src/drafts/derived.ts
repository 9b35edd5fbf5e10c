import type {DocumentSummary, PostedDocument} from '../documents/document';
import {perRecord} from '../documents/header';
import {
  enteredQty,
  isAmountLine,
  isProductLine,
  type AmountLine,
  type DocumentLine,
  type ProductLine,
} from '../documents/lines';
import {priceDocument} from '../documents/pricing';
import {
  DOCUMENT_TYPES,
  documentTypes,
  hasField,
  type DocumentType,
} from '../documents/types';
import {dec, fixed, isZero, ZERO} from '../numbers/decimal';
import {cardNoOf} from '../payments/payments';
import type {Product} from '../records/schemas';
import type {Returnable, ReturnableLine} from '../returns/returnable';
import {
  emptyDraft,
  type Draft,
  type DraftOrigin,
  type GoodsLine,
  type MoneyLine,
  type Named,
} from './draft';
import {withBatch} from './lineBatches';
import {NO_RATE, rateAmong, ratesAsPosted} from './lineRates';
import {lineBarcodes} from './lines';
import {linesLeftOver} from './partialDelivery';
import {asOtherPayments} from './payment';
import {asSold} from './returns';
import {unstamped} from './stamp';
import {statedAmong} from './statedTaxes';

type EnteredGoods = Omit<ReturnableLine, 'sourceLine'> &
  Partial<Pick<GoodsLine, 'priceFactor' | 'sourceLine'>>;
type Products = ReadonlyMap<string, Product>;

const named = (id: string | null, name: string | null | undefined) =>
  id ? {id, name: name ?? ''} : null;

/** The type of a return against that type, if it can be returned. */
export const returnTypeOf = (type: DocumentType) =>
  DOCUMENT_TYPES.find(other => documentTypes[other].returns === type);

export function goodsLine(
  {
    productId,
    code,
    name,
    unit,
    factor,
    qty,
    price,
    priceFactor = null,
    discount,
    sourceLine = null,
  }: EnteredGoods,
  index: number,
  products: Products,
): GoodsLine {
  const product = products.get(productId);
  return {
    id: String(index),
    productId,
    code,
    name,
    spec: product?.spec ?? null,
    service: product?.service ?? false,
    ...(product?.dated && {dated: true}),
    unit,
    baseUnit: product?.unit ?? unit,
    factor,
    barcodes: product ? lineBarcodes(product) : [],
    qty,
    price,
    priceFactor,
    priceTyped: false,
    listPrice: null,
    listedAs: null,
    last: null,
    discount,
    discountedByHand: false,
    bookQty: null,
    sourceLine,
    ...NO_RATE,
  };
}

const enteredGoods = (line: ProductLine): EnteredGoods => ({
  ...line,
  qty: enteredQty(line),
  price: line.price ?? '0',
  discount: line.discount ?? '0',
});

const rateOn = ({taxes}: DocumentSummary, {taxRateId}: DocumentLine) =>
  rateAmong(ratesAsPosted(taxes), taxRateId);

const moneyLine = (
  line: AmountLine,
  index: number,
  document: PostedDocument,
  accounts: readonly Named[],
): MoneyLine => ({
  id: String(index),
  amount: line.amount,
  category: named(line.categoryId, line.name),
  account:
    line.accountId === document.accountId
      ? null
      : named(
          line.accountId,
          accounts.find(({id}) => id === line.accountId)?.name,
        ),
  card: named(line.memberCardId, cardNoOf(line, document)) ?? undefined,
  filledIn: false,
  taxRate: rateOn(document, line),
  followsRate: false,
});

/** Who a document was with and where, which both its copy and its return share. */
const partiesOf = (document: DocumentSummary) => ({
  ...perRecord('', record =>
    named(document[`${record}Id`], document[`${record}Name`]),
  ),
  memberCard: document.memberCardId
    ? {
        id: document.memberCardId,
        cardNo: document.memberCardNo ?? '',
        holder: '',
        discount: document.memberCardDiscount ?? '0',
      }
    : null,
});

const salespersonOf = (document: DocumentSummary): Named => ({
  id: document.salespersonId,
  name: document.salespersonName,
});

function paidAsOn(document: PostedDocument) {
  const {type, paid, payments, accountId, sourceId} = document;
  const {owed, onAccount, roundedOff} = priceDocument(document);
  const pays = hasField(type, 'paid') && !isZero(paid);
  return {
    paid: pays ? (isZero(owed) ? 'full' : fixed(onAccount, 'amount')) : null,
    otherPayments: asOtherPayments(payments, accountId, false),
    // A linked return's share of what its source waived is worked out again, as is cash rounding.
    waived: sourceId ? '0' : fixed(roundedOff, 'amount'),
  };
}

/** A split sale that left nothing owing is refunded as it was paid, whoever it was with. */
function refundAsOn(
  {payments, paid, waived, total, accountId}: DocumentSummary,
  left: Returnable['payments'] = [],
) {
  return payments.length > 0 && dec(paid).plus(waived).eq(total)
    ? {paid: 'full', otherPayments: asOtherPayments(left, accountId, true)}
    : undefined;
}

const asCorrection = (document: DocumentSummary) => ({
  date: document.date,
  replaces: {id: document.id, number: document.number, date: document.date},
  salesperson: salespersonOf(document),
  reference: document.reference ?? '',
  ...(document.orderId && {
    delivers: {id: document.orderId, number: document.orderNumber ?? ''},
  }),
  tendered: document.tendered ?? undefined,
  ...(document.settles.length > 0 && {
    bills: document.settles.map(({amount, ...bill}) => ({
      ...bill,
      date: document.date,
      open: amount,
    })),
  }),
  statedTaxes: hasField(document.type, 'taxes')
    ? statedAmong(document.taxes, document.taxIncluded)
    : [],
});

/** The correction of a delivery keeps the prices that it had, as those of its order. */
function orderedTerms({orderId, status}: DocumentSummary, line: ProductLine) {
  const {factor, price, priceFactor, discount} = line;
  return orderId && status === 'voided' && price && discount
    ? {ordered: {factor, price, priceFactor, discount}}
    : undefined;
}

/** The document as it was entered, with an id of its own. It is undated, unless it corrects a voided one. */
export const copyDraft = (
  origin: DraftOrigin,
  document: PostedDocument,
  products: Products,
  accounts: readonly Named[],
): Draft => ({
  ...emptyDraft(origin),
  ...partiesOf(document),
  ...(document.sourceId && {salesperson: salespersonOf(document)}),
  ...(document.status === 'voided' && asCorrection(document)),
  source: document.sourceId
    ? {id: document.sourceId, number: document.sourceNumber ?? ''}
    : null,
  ...paidAsOn(document),
  refund: document.refund,
  ...(document.reason && {reason: document.reason}),
  taxIncluded: document.taxIncluded,
  note: document.note ?? '',
  lines: document.lines.filter(isProductLine).map((line, index) => ({
    ...withBatch(
      goodsLine(enteredGoods(line), index, products),
      // Another delivery or sale is of other batches.
      document.status === 'voided' || line.countedQty ? line : undefined,
    ),
    ...(line.damaged && {damaged: true as const}),
    ...orderedTerms(document, line),
    taxRate: rateOn(document, line),
    discountedByHand:
      document.sourceId !== null ||
      !dec(line.discount ?? ZERO).eq(document.memberCardDiscount ?? ZERO),
  })),
  moneyLines: document.lines
    .filter(isAmountLine)
    .map((line, index) => moneyLine(line, index, document, accounts)),
});

/** A return of all that is left to return of a sale or purchase, linked to it. */
export const returnDraft = (
  origin: DraftOrigin,
  document: DocumentSummary,
  {items, tally, payments}: Returnable,
  products: Products,
): Draft => ({
  ...emptyDraft(origin),
  ...partiesOf(document),
  salesperson: salespersonOf(document),
  source: {id: document.id, number: document.number},
  sourceTally: tally,
  ...refundAsOn(document, payments),
  taxIncluded: document.taxIncluded,
  lines: items.map((item, index) =>
    asSold(
      goodsLine(item, index, products),
      tally.lines[item.sourceLine]!,
      tally,
    ),
  ),
});

/** What a partial inspection left undelivered, as a draft of its own. The rest of a delivery stays on its order. */
export function restDraft(draft: Draft, id: string): Draft | undefined {
  const lines = linesLeftOver(draft);
  if (lines.length === 0 || draft.delivers) return undefined;
  return {
    ...unstamped(draft),
    id,
    date: null,
    replaces: null,
    paid: draft.paid === 'full' ? 'full' : null,
    otherPayments: undefined,
    tendered: undefined,
    waived: '0',
    lines,
    inspection: null,
    waited: undefined,
    sendState: 'unsent',
  };
}
