import {BLANK_LINE} from '../documents/lines';
import {orderKinds} from '../orders/kinds';
import type {Order} from '../orders/order';
import {orderWords} from '../orders/words';
import {taxByRate} from './document';
import {documentLines} from './documentLines';
import {labelled, present, type Labelled, type Printout} from './printout';
import {partyOf, type PrintoutWording} from './wording';

/** An order as the page that its customer or supplier is sent. */
export function orderPrintout(
  order: Order,
  wording: PrintoutWording,
): Printout {
  const {company, language, words, slip, report, format, taxName} = wording;
  const {kind, dueDate, taxes} = order;
  const own = orderWords[language];
  const forCustomer = kind === 'customer';
  const taxed = taxes.length > 0;
  const lines = order.lines.map(line => ({...BLANK_LINE, ...line}));

  return {
    language,
    title: own.sheets[kind],
    subtitle: order.number,
    stamp: order.status === 'closed' ? own.statuses.closed : undefined,
    company: partyOf(company, wording),
    partner: {
      label: forCustomer ? words.deliverTo : report.partners.payable,
      ...partyOf(
        {
          name: order.partnerName,
          address: order.partnerAddress,
          taxNumber: order.partnerTaxNumber,
        },
        wording,
      ),
    },
    facts: present<Labelled>(
      labelled(report.subjects.date, format.date(order.date)),
      dueDate && {label: own.due, value: format.date(dueDate), strong: true},
      labelled(words.yourReference, order.reference),
      labelled(words.deliverTo, !forCustomer && order.warehouseName),
      labelled(slip.staff, order.salespersonName),
    ),
    lines: documentLines(
      {type: orderKinds[kind].type, lines, taxes, cards: []},
      wording,
      true,
    ),
    breakdown: taxed ? taxByRate(order, wording) : undefined,
    remark:
      taxed && order.taxIncluded ? words.pricesInclude(taxName) : undefined,
    totals: present<Labelled>(
      taxed && labelled(words.net, format.amount(order.net)),
      taxed && labelled(taxName, format.amount(order.tax)),
      {label: report.total, value: format.money(order.total), strong: true},
    ),
    notes: present(labelled(slip.note, order.note)),
    blanks: [],
    footer: forCustomer ? own.notABill : words.quote(order.number),
  };
}
