import {factorOf, type RecordLookup} from '../books/references';
import {aboutProducts, describeFrom} from '../books/stockChecks';
import type {FieldProblems} from '../checks/problems';
import {Refusal, refuseProblems} from '../checks/refusal';
import {indexBy} from '../collections/groups';
import {sumByProduct} from '../documents/byProduct';
import type {DocumentInput, LineInput} from '../documents/input';
import {
  isPricedLine,
  type DocumentLine,
  type PricedLine,
} from '../documents/lines';
import {atRateOf, sameRate, type Terms} from '../documents/rates';
import {NO_TAX_RATE, usualRateId} from '../documents/tax';
import {dec, fixed, isZero, ZERO} from '../numbers/decimal';
import type {Roles} from '../roles/roles';
import {orderKinds, writesOrders} from './kinds';
import type {OrderLine, OrderRecord} from './order';
import {unitsOrdered} from './progress';

/** The order that a post delivers. A correction for the same partner keeps that of the document it replaces, unless it says null. */
export function orderIdOf(
  {orderId, partnerId}: DocumentInput,
  replaced?: {orderId: string | null; partnerId: string | null},
) {
  if (orderId !== undefined || !replaced) return orderId;
  return partnerId === replaced.partnerId ? replaced.orderId : null;
}

/** A delivery is with its order's partner, and by default from its warehouse and credited to its salesperson. */
export const withOrderHeader = (
  input: DocumentInput,
  order?: OrderRecord,
): DocumentInput =>
  order
    ? {
        ...input,
        orderId: order.id,
        partnerId: input.partnerId ?? order.partnerId,
        warehouseId: input.warehouseId ?? order.warehouseId,
        salespersonId:
          input.salespersonId ??
          (input.replacesId ? undefined : order.salespersonId),
      }
    : input;

/** Tax is that of the day of delivery. Only a rate that was chosen for the line stays, while it is in use. */
const takesUsualRate = (
  {taxRateId, followsRate}: OrderLine,
  {taxRates}: RecordLookup,
) => followsRate || (taxRateId !== null && !taxRates.get(taxRateId)?.active);

function withOrderedTerms(
  line: LineInput,
  ordered: readonly OrderLine[],
  records: RecordLookup,
): LineInput {
  const product = records.products.get(line.productId ?? '');
  const unit = line.unit ?? product?.unit;
  const open = ordered.filter(({leftUnits}) => !isZero(leftUnits));
  const like = [...open, ...ordered].filter(
    ({price}) => !line.price || dec(price).eq(line.price),
  );
  const inUnit = like.find(one => one.unit === unit);
  const source = inUnit ?? like[0] ?? ordered[0];
  if (!source || !product) return line;

  const factor = line.factor ?? inUnit?.factor ?? factorOf(product, line);
  return {
    ...line,
    factor,
    ...(!line.price && factor && atRateOf(source, factor)),
    discount: line.discount ?? like[like.indexOf(source)]?.discount,
    taxRateId:
      line.taxRateId ??
      (takesUsualRate(source, records)
        ? undefined
        : (source.taxRateId ?? NO_TAX_RATE)),
  };
}

/** Gives each line the price, discount and rate that it leaves out, and then the order also says whether prices hold tax. */
export function atOrderPrices(
  input: DocumentInput,
  order: OrderRecord,
  records: RecordLookup,
): DocumentInput {
  const linesOf = indexBy(order.lines, line => line.productId);
  const statesAll = input.lines.every(line => line.price && line.taxRateId);
  return {
    ...input,
    taxIncluded: statesAll ? input.taxIncluded : order.taxIncluded,
    lines: input.lines.map(line =>
      withOrderedTerms(line, linesOf(line.productId), records),
    ),
  };
}

export function refuseOtherOrder(input: DocumentInput, order?: OrderRecord) {
  if (!order) return refuseProblems({orderId: 'not_found'});
  if (orderKinds[order.kind].type !== input.type)
    refuseProblems({orderId: 'wrong_kind'});
  if (input.partnerId !== order.partnerId)
    refuseProblems({partnerId: 'differs_from_order'});
}

type Sold = Terms & {productId: string; taxRateId: string | null};

/** Makes the function that finds the order's line whose price a line has. */
export function orderedAt(
  order: OrderRecord,
  {taxIncluded}: {taxIncluded: boolean},
) {
  const linesOf = indexBy(order.lines, line => line.productId);
  return (line: Sold) =>
    linesOf(line.productId).find(
      ordered =>
        sameRate(ordered, line) &&
        (taxIncluded === order.taxIncluded || !line.taxRateId),
    );
}

/** What someone who cannot otherwise sell may not put on a delivery. */
function offOrderProblems(
  input: DocumentInput,
  lines: readonly PricedLine[],
  order: OrderRecord,
  records: RecordLookup,
) {
  const problems: FieldProblems = {};
  const orderedLine = orderedAt(order, input);
  lines.forEach((line, at) => {
    const ordered = orderedLine(line);
    const usual = usualRateId(
      records.partners.get(order.partnerId),
      records.products.get(line.productId),
    );
    if (!ordered) problems[`lines.${at}.price`] = 'differs_from_order';
    else if (
      line.taxRateId !== ordered.taxRateId &&
      !(line.taxRateId === usual && takesUsualRate(ordered, records))
    )
      problems[`lines.${at}.taxRateId`] = 'differs_from_order';
  });
  return problems;
}

/** The products of which more is delivered than is left. Freight and the like need not have been ordered. */
export function excessOver(
  order: Pick<OrderRecord, 'lines'>,
  lines: readonly Pick<
    PricedLine,
    'productId' | 'qty' | 'factor' | 'service'
  >[],
) {
  const left = sumByProduct(order.lines, line => line.leftUnits);
  const counted = lines.filter(one => !one.service || left.has(one.productId));
  return [...sumByProduct(counted, unitsOrdered)].flatMap(
    ([productId, units]) => {
      const most = left.get(productId) ?? ZERO;
      return units.gt(most) ? {productId, left: fixed(most, 'qty')} : [];
    },
  );
}

function overDelivery(
  {number}: OrderRecord,
  products: {productId: string; name: string; unit: string; left: string}[],
) {
  const {list, details} = aboutProducts(
    products,
    ({left}) => `${dec(left).toFixed()} left`,
  );
  return new Refusal(
    'over_delivery',
    `More than is left of ${number}: ${list}`,
    {
      number,
      ...details,
    },
  );
}

export type DeliveryMarks = Record<'overOrder' | 'offOrder', boolean>;

/**
 * Refuses what a delivery may not do. One that waited has already happened,
 * whatever became of its order meanwhile, so this only says what Activity should mark.
 */
export function checkDelivery(
  input: DocumentInput,
  composed: readonly DocumentLine[],
  order: OrderRecord,
  {records, staff}: {records: RecordLookup; staff: {roles: Roles}},
): DeliveryMarks {
  const lines = composed.filter(isPricedLine);
  const sells = writesOrders(staff.roles, order.kind);
  if (!sells && input.memberCardId)
    refuseProblems({memberCardId: 'not_allowed'});
  if (!sells && input.payments?.some(way => way.memberCardId))
    refuseProblems({payments: 'not_allowed'});

  const offOrder = sells ? {} : offOrderProblems(input, lines, order, records);
  const excess = excessOver(order, lines);
  if (!input.waitedSeconds) {
    refuseProblems(offOrder);
    const describe = describeFrom(records.products);
    if (excess.length > 0 && !input.exceedOrder)
      throw overDelivery(
        order,
        excess.map(over => ({...over, ...describe(over.productId)})),
      );
  }
  return {
    overOrder: excess.length > 0,
    offOrder: Object.keys(offOrder).length > 0,
  };
}
