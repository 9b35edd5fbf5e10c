import {routes} from '@stockslip/core/api/routes';
import {dayIn} from '@stockslip/core/dates/calendar';
import {WORDS} from '@stockslip/core/imports/wording';
import {dec, fixed, quotient} from '@stockslip/core/numbers/decimal';
import type {OrderLine, OrderRecord} from '@stockslip/core/orders/order';
import {orderWords} from '@stockslip/core/orders/words';
import {
  datedFileName,
  periodOfExport,
} from '@stockslip/core/reports/datedExport';
import type {Period} from '@stockslip/core/reports/periods';
import {sql} from 'kysely';
import type {BookContext} from '../context';
import {contentsOf, type ExportContext} from '../exports/sheet';
import {sheetDownload} from '../spreadsheets/download';

type Row = Omit<OrderRecord, 'lines'> & {line: OrderLine; place: number};

const delivered = ({deliveredUnits, factor}: OrderLine) =>
  fixed(quotient(dec(deliveredUnits), dec(factor), 'qty'), 'qty');

/** A row for each line of each order, oldest first. */
function ordersSheet(
  {db, companyId, language, words}: ExportContext,
  {from, to}: Period,
) {
  const {fields, headings} = words;
  const own = orderWords[language];
  const query = sql<Row>`(
    select number, date, kind, status, partner_name, warehouse_name, due_date, driver_name,
      salesperson_name, reference, note, total, line, place::int
    from orders, jsonb_array_elements(lines) with ordinality as each(line, place)
    where company_id = ${companyId} and date between ${from} and ${to} order by seq, place)`;

  return contentsOf(db, query, [
    [headings.number, 'text', row => row.number],
    [headings.date, 'date', row => row.date],
    [headings.type, 'text', row => own.kinds[row.kind]],
    [own.status, 'text', row => own.statuses[row.status]],
    [headings.partner, 'text', row => row.partnerName],
    [own.due, 'date', row => row.dueDate],
    [fields.code, 'text', row => row.line.code],
    [headings.item, 'text', row => row.line.name],
    [headings.qty, 'qty', row => row.line.qty],
    [own.delivered, 'qty', row => delivered(row.line)],
    [own.left, 'qty', row => row.line.left],
    [fields.unit, 'text', row => row.line.unit],
    [fields.packFactor, 'qty', row => row.line.factor],
    [headings.price, 'price', row => row.line.price],
    [fields.discount, 'discount', row => row.line.discount],
    [headings.amount, 'amount', row => row.line.amount],
    [headings.net, 'amount', row => row.line.net],
    // On its first line only, so that the column can be summed.
    [headings.total, 'amount', row => (row.place === 1 ? row.total : null)],
    [fields.warehouse, 'text', row => row.warehouseName],
    [own.driver, 'text', row => row.driverName],
    [headings.salesperson, 'text', row => row.salespersonName],
    [headings.reference, 'text', row => row.reference],
    [headings.note, 'text', row => row.note],
  ]);
}

export function serveOrdersExport({serve, pool, clock}: BookContext) {
  serve(routes.exportOrders, async ({query, caller, reply}) => {
    const {companyId, company} = caller;
    const {language} = query;
    const name = orderWords[language].orders;
    const period = periodOfExport(query);
    const today = dayIn(company.timeZone, clock());
    const fileName = datedFileName(name, query, today);
    return sheetDownload(pool, reply, {fileName, ...query}, async db => ({
      name,
      ...ordersSheet({db, companyId, language, words: WORDS[language]}, period),
    }));
  });
}
