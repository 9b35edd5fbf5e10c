import {fieldChanges, type FieldChange} from '../activity/changes';
import {groupBy} from '../collections/groups';
import {lineAmount} from '../documents/amounts';
import {fixed, sum} from '../numbers/decimal';
import type {OrderRecord} from './order';

const headerOf = (order: OrderRecord) => ({
  deliveryDate: order.dueDate,
  driver: order.driverName,
  orderWarehouse: order.warehouseName,
  salesperson: order.salespersonName,
  reference: order.reference,
  note: order.note,
  total: order.total,
});

const goodsOf = ({lines}: OrderRecord) =>
  [...groupBy(lines, ({name, unit}) => `${name} (${unit})`)].map(
    ([unit, own]) => ({
      unit,
      orderedQty: fixed(
        sum(own, line => line.qty),
        'qty',
      ),
      orderedAmount: fixed(sum(own, lineAmount), 'amount'),
    }),
  );

/** What Activity shows of a new order, and of an edit also each product that changed. */
export const orderFieldChanges = (
  before: OrderRecord | undefined,
  after: OrderRecord,
): FieldChange[] =>
  before
    ? fieldChanges(
        {...headerOf(before), packs: goodsOf(before)},
        {...headerOf(after), packs: goodsOf(after)},
      )
    : fieldChanges(undefined, headerOf(after));
