import {isZero} from '../numbers/decimal';
import {isPartDelivered} from '../orders/due';
import {orderKindOf, orderKinds} from '../orders/kinds';
import type {Order} from '../orders/order';
import {orderWords} from '../orders/words';
import {blocksOf, row, rule, text, type Slip} from './blocks';
import type {SlipContent, Wording} from './content';
import {fact, stamp, sumBlocks} from './documentSlip';
import {slipLabels} from './labels';
import {lineBlocks, nameWithSpec, quantityText} from './lineBlocks';

/** An order's slip, from what the document that delivers it whole would say. Without the order itself, it is a draft's. */
export function promiseSlip(
  content: SlipContent,
  wording: Wording,
  order?: Order,
): Slip {
  const labels = slipLabels[wording.language];
  const words = orderWords[wording.language];
  const kind = orderKindOf(content.type)!;
  const {number, date, partnerName, note} = content;
  const rest = order && isPartDelivered(order) ? order.lines : [];

  return {
    title: words.kinds[kind],
    blocks: blocksOf(
      !order && stamp(words.notSent),
      order?.status === 'closed' && stamp(words.statuses.closed.toUpperCase()),
      number ? row(number, date) : text(date),
      partnerName && row(partnerName, ''),
      kind === 'customer' &&
        order?.partnerAddress &&
        text(order.partnerAddress),
      fact(words.due, content.dueDate),
      fact(words.driver, order?.driverName),
      fact(labels.reference, content.reference),
      kind === 'supplier' && fact(labels.warehouse, content.warehouseName),
      rule,
      lineBlocks(content, wording),
      rule,
      sumBlocks(content, wording),
      rule,
      rest.length > 0 && [
        text(words.toCome, {bold: true}),
        ...rest
          .filter(line => !isZero(line.leftUnits))
          .map(line =>
            row(
              nameWithSpec(line),
              quantityText({...line, qty: line.left}, wording),
            ),
          ),
        rule,
      ],
      fact(labels.staff, content.salespersonName),
      note && text(`${labels.note}: ${note}`),
      text(words.notABill, {center: true}),
    ),
  };
}

export function orderSlip(order: Order, wording: Wording) {
  const {status, ...said} = order;
  const {type} = orderKinds[order.kind];
  return promiseSlip({...said, type, paid: '0', waived: '0'}, wording, order);
}
