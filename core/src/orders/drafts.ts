import type {FieldProblems} from '../checks/problems';
import {sameRate} from '../documents/rates';
import {NO_TAX_RATE} from '../documents/tax';
import {goodsLine} from '../drafts/derived';
import {emptyDraft, type Draft, type DraftOrigin} from '../drafts/draft';
import {setMemberCard} from '../drafts/header';
import {rateAmong, ratesAsPosted} from '../drafts/lineRates';
import {cutLines, linesToPost} from '../drafts/partialDelivery';
import {dec, fixed, type DecimalSource} from '../numbers/decimal';
import type {Product} from '../records/schemas';
import {orderKindOf, orderKinds} from './kinds';
import type {Order, OrderLine} from './order';
import {unitsOrdered, type Delivered} from './progress';

type Origin = Omit<DraftOrigin, 'type'>;
type Products = ReadonlyMap<string, Product>;

/** The whole order as a draft. Each line's id is its place on the order, from 0. */
const draftOf = (origin: Origin, order: Order, products: Products): Draft => ({
  ...emptyDraft({...origin, type: orderKinds[order.kind].type}),
  partner: {id: order.partnerId, name: order.partnerName},
  warehouse: {id: order.warehouseId, name: order.warehouseName},
  salesperson: {id: order.salespersonId, name: order.salespersonName},
  taxIncluded: order.taxIncluded,
  reference: order.reference ?? '',
  note: order.note ?? '',
  lines: order.lines.map((line, index) => {
    const {factor, price, priceFactor, discount} = line;
    return {
      ...goodsLine({...line, qty: dec(line.qty).toString()}, index, products),
      taxRate: rateAmong(ratesAsPosted(order.taxes), line.taxRateId),
      followsRate: line.followsRate,
      discountedByHand: true,
      ordered: {factor, price, priceFactor, discount},
    };
  }),
});

/**
 * The sale or purchase that delivers what is left of an order, at its prices.
 * `unitsOf` gives another amount of a line, such as what was picked, in the product's own unit.
 */
export function deliveryDraft(
  origin: Origin,
  order: Order,
  products: Products,
  unitsOf: (line: OrderLine, index: number) => DecimalSource = line =>
    line.leftUnits,
): Draft {
  const whole = draftOf(origin, order, products);
  return {
    ...whole,
    delivers: {id: order.id, number: order.number},
    // On a purchase it is the number of the supplier's invoice, which is new with each delivery.
    reference: order.kind === 'customer' ? whole.reference : '',
    lines: cutLines(whole.lines, ({id}) =>
      dec(unitsOf(order.lines[Number(id)]!, Number(id))),
    ),
  };
}

/** Makes a sale's or purchase's draft that of a new order, on which nothing is paid. */
export const asOrderDraft = (
  draft: Draft,
  dueDate: string | null = null,
): Draft => ({
  ...(draft.memberCard ? setMemberCard(draft, null) : draft),
  ordering: {dueDate},
  date: null,
  paid: '0',
  otherPayments: undefined,
  tendered: undefined,
  waived: '0',
  statedTaxes: [],
  inspection: null,
});

/** A plain sale or purchase that has not yet happened, and that no other device knows. */
export const mayBecomeOrder = (draft: Draft) =>
  orderKindOf(draft.type) !== undefined &&
  !(draft.ordering ?? draft.delivers ?? draft.replaces ?? draft.waitingSince) &&
  draft.exchanged.length === 0;

/** A draft that changes an order. */
export function editingDraft(
  origin: Origin,
  order: Order,
  products: Products,
): Draft {
  const {id, number, revision, dueDate} = order;
  return {
    ...asOrderDraft(draftOf(origin, order, products)),
    ordering: {dueDate, edits: {id, number, revision}},
  };
}

/** What an order's draft says. The same draft always gives the same, which makes sending it again safe. */
export const orderContentsOf = (draft: Draft) => ({
  warehouseId: draft.warehouse?.id ?? '',
  dueDate: draft.ordering?.dueDate ?? null,
  salespersonId: draft.salesperson.id,
  taxIncluded: draft.taxIncluded,
  reference: draft.reference,
  note: draft.note,
  lines: draft.lines.map(line => ({
    productId: line.productId,
    unit: line.unit,
    factor: line.factor,
    qty: line.qty,
    price: line.price,
    priceFactor: line.priceFactor,
    discount: line.discount,
    taxRateId: line.taxRate?.id ?? NO_TAX_RATE,
  })),
});

/** What a draft will have delivered once it is posted. */
export const deliveredBy = (draft: Draft): Delivered[] =>
  linesToPost(draft).map(line => ({
    ...line,
    units: fixed(unitsOrdered(line), 'qty'),
  }));

/** The lines of a delivery that no longer have their order's prices, which a keeper may not post. */
export const offOrderProblems = (draft: Draft): FieldProblems =>
  Object.fromEntries(
    linesToPost(draft).flatMap((line, at) =>
      line.ordered && sameRate(line, line.ordered)
        ? []
        : [[`lines.${at}.price`, 'differs_from_order']],
    ),
  );
