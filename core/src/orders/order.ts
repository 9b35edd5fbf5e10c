import {z} from 'zod';
import {documentSummary} from '../documents/document';
import {pricedLine} from '../documents/lines';
import {ORDER_KINDS} from './kinds';

const text = z.string();
const maybe = text.nullable();

export const ORDER_STATUSES = ['open', 'done', 'closed'] as const;

const orderLine = pricedLine
  .pick({
    productId: true,
    code: true,
    name: true,
    spec: true,
    service: true,
    unit: true,
    factor: true,
    qty: true,
    price: true,
    priceFactor: true,
    discount: true,
    taxRateId: true,
    amount: true,
    net: true,
    tax: true,
  })
  .extend({
    /** Its rate was its partner's or product's, so it is delivered at the one that they have by then. */
    followsRate: z.boolean(),
    /** In the line's unit, rounded where a pack is broken. Nothing is left of a closed order. */
    left: text,
    /** These two are exact, in the product's own unit. More can be delivered than was ordered. */
    leftUnits: text,
    deliveredUnits: text,
  });
export type OrderLine = z.output<typeof orderLine>;

const delivery = documentSummary.pick({
  id: true,
  number: true,
  date: true,
  status: true,
  total: true,
});

/** A promise to or from a partner. It moves no stock and no money. */
export const order = documentSummary
  .pick({
    id: true,
    number: true,
    date: true,
    partnerAddress: true,
    partnerTaxNumber: true,
    salespersonId: true,
    salespersonName: true,
    taxIncluded: true,
    net: true,
    tax: true,
    taxes: true,
    total: true,
    reference: true,
    note: true,
    createdByName: true,
    createdAt: true,
  })
  .extend({
    kind: z.enum(ORDER_KINDS),
    status: z.enum(ORDER_STATUSES),
    /** Goes up with each edit. */
    revision: z.int(),
    partnerId: text,
    partnerName: text,
    warehouseId: text,
    warehouseName: text,
    dueDate: maybe,
    driverId: maybe,
    driverName: maybe,
    lines: z.array(orderLine),
    /** The documents that name it, oldest first, with the voided ones. */
    deliveries: z.array(delivery),
  });
export type Order = z.output<typeof order>;

/** What the order itself keeps. */
export type OrderRecord = Omit<Order, 'deliveries'>;

/** On a page of a pull, an order with its lines takes the room of this many records. */
export const ROWS_PER_ORDER = 16;
