import {composeLines, ratesOf} from '../books/compose';
import {withFormerPacks} from '../books/formerPacks';
import {referenceProblems, type RecordLookup} from '../books/references';
import type {FieldProblems} from '../checks/problems';
import {refuseProblems} from '../checks/refusal';
import {indexBy} from '../collections/groups';
import {sumByProduct} from '../documents/byProduct';
import type {DocumentInput} from '../documents/input';
import {isPricedLine, type PricedLine} from '../documents/lines';
import {priceDocument} from '../documents/pricing';
import {shapeProblems} from '../documents/shape';
import {NO_TAX_RATE, usualRateId} from '../documents/tax';
import {fixed, ZERO} from '../numbers/decimal';
import type {NewOrder, OrderChanges} from './input';
import {orderKinds} from './kinds';
import type {OrderLine, OrderRecord} from './order';
import {unitsOrdered, type Delivered} from './progress';

export type OrderInput = NewOrder & {id: string; salespersonId: string};

/** The sale or purchase, on credit, that would deliver the whole order. Orders are checked and priced as that. */
export const asDocumentInput = ({
  kind,
  dueDate,
  driverId,
  taxIncluded = false,
  ...order
}: OrderInput): DocumentInput => ({
  ...order,
  type: orderKinds[kind].type,
  taxIncluded,
  paid: '0.00',
  waived: '0.00',
  refund: false,
  checkReference: false,
  exceedCreditLimit: false,
});

/** The order as it would be written with those changes. */
export const withChanges = (
  order: OrderRecord,
  {revision, ...changes}: OrderChanges,
): OrderInput => ({
  id: order.id,
  kind: order.kind,
  partnerId: order.partnerId,
  warehouseId: order.warehouseId,
  dueDate: order.dueDate,
  driverId: order.driverId,
  salespersonId: order.salespersonId,
  taxIncluded: order.taxIncluded,
  reference: order.reference,
  note: order.note,
  lines: order.lines.map(line => ({
    productId: line.productId,
    unit: line.unit,
    factor: line.factor,
    qty: line.qty,
    price: line.price,
    priceFactor: line.priceFactor,
    discount: line.discount,
    taxRateId: line.taxRateId ?? NO_TAX_RATE,
  })),
  ...changes,
});

/** What an order already names may stay on it, though it has been deactivated since. */
function withoutFormerProblems(
  problems: FieldProblems,
  written: OrderInput,
  before: OrderRecord,
) {
  const named = new Set<unknown>([
    before.partnerId,
    before.warehouseId,
    before.driverId,
    ...before.lines.flatMap(line => [line.productId, line.taxRateId]),
  ]);
  return Object.fromEntries(
    Object.entries(problems).filter(([path, problem]) => {
      const [name = '', at, ofLine = ''] = path.split('.');
      const value = at
        ? Reflect.get(written.lines[Number(at)]!, ofLine)
        : Reflect.get(written, name);
      return problem !== 'inactive' || !value || !named.has(value);
    }),
  );
}

/** Checks an order against the records, and words and prices it. All of it is left until `withProgress` says otherwise. */
export function composeOrder(
  written: OrderInput,
  current: RecordLookup,
  before?: OrderRecord,
) {
  const input = asDocumentInput(written);
  const records = withFormerPacks(current, before?.lines);
  const lines = composeLines(input, records).filter(isPricedLine);
  const taxes = ratesOf(lines, input, records);
  const pricing = priceDocument({...input, lines, taxes});

  const driver = records.staff.get(written.driverId ?? '');
  const problems = {
    ...referenceProblems(input, records),
    ...shapeProblems(input, [], pricing),
  };
  if (written.driverId && !driver?.active)
    problems.driverId = driver ? 'inactive' : 'not_found';
  refuseProblems(
    before ? withoutFormerProblems(problems, written, before) : problems,
  );

  const partner = records.partners.get(written.partnerId)!;
  const formerLines = indexBy(before?.lines ?? [], line => line.productId);
  const followsRate = ({productId, taxRateId}: PricedLine) =>
    taxRateId === usualRateId(partner, records.products.get(productId)) ||
    formerLines(productId).some(
      was => was.followsRate && was.taxRateId === taxRateId,
    );
  return {
    id: written.id,
    kind: written.kind,
    partnerId: written.partnerId,
    partnerName: partner.name,
    partnerAddress: partner.address,
    partnerTaxNumber: partner.taxNumber,
    warehouseId: written.warehouseId,
    warehouseName: records.warehouses.get(written.warehouseId)!.name,
    salespersonId: written.salespersonId,
    salespersonName: records.staff.get(written.salespersonId)!.name,
    driverId: written.driverId ?? null,
    driverName: driver?.name ?? null,
    dueDate: written.dueDate ?? null,
    reference: written.reference ?? null,
    note: written.note ?? null,
    taxIncluded: input.taxIncluded,
    net: fixed(pricing.net, 'amount'),
    tax: fixed(pricing.tax, 'amount'),
    taxes: pricing.taxes,
    total: fixed(pricing.total, 'amount'),
    lines: lines.map((line, at): OrderLine => ({
      productId: line.productId,
      code: line.code,
      name: line.name,
      spec: line.spec,
      service: line.service,
      unit: line.unit,
      factor: line.factor,
      qty: line.qty,
      price: line.price,
      priceFactor: line.priceFactor,
      discount: line.discount,
      taxRateId: line.taxRateId,
      followsRate: followsRate(line),
      amount: line.amount,
      net: fixed(pricing.lines[at]!.net, 'amount'),
      tax: fixed(pricing.lines[at]!.tax, 'amount'),
      left: line.qty,
      leftUnits: fixed(unitsOrdered(line), 'qty'),
      deliveredUnits: '0.000',
    })),
  };
}

/** A product may not be lowered to less than was delivered of it. */
export function belowDeliveredProblems(
  before: OrderRecord,
  lines: readonly OrderLine[],
  delivered: readonly Delivered[],
) {
  const problems: FieldProblems = {};
  const gone = sumByProduct(delivered, some => some.units);
  const now = sumByProduct(lines, unitsOrdered);
  for (const [productId, was] of sumByProduct(before.lines, unitsOrdered)) {
    const units = now.get(productId) ?? ZERO;
    if (units.gte(was) || units.gte(gone.get(productId) ?? ZERO)) continue;
    const at = lines.findIndex(line => line.productId === productId);
    problems[at < 0 ? 'lines' : `lines.${at}.qty`] = 'below_delivered';
  }
  return problems;
}
