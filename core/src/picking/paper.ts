import type {Batch} from '../batches/batch';
import {groupBy} from '../collections/groups';
import type {Day} from '../dates/calendar';
import {isZero} from '../numbers/decimal';
import type {OrderRecord} from '../orders/order';
import {orderWords} from '../orders/words';
import {labelled, present, type Printout} from '../printouts/printout';
import {partyOf, type PrintoutWording} from '../printouts/wording';
import {printedBatch} from '../slips/batchLines';
import {blocksOf, row, rule, signature, text, type Slip} from '../slips/blocks';
import type {Language} from '../text/languages';
import type {PickingRow} from './list';
import {pickingWords} from './words';

export interface PickingList {
  date: Day;
  /** All of one warehouse. */
  orders: readonly OrderRecord[];
  rows: readonly PickingRow[];
}

interface Voice {
  language: Language;
  format: {qty(figure: string): string; date(day: Day): string};
}

/** Such as "3 case + 5 can". */
const takeText = ({parts}: PickingRow, {format}: Voice) =>
  parts.map(({qty, unit}) => `${format.qty(qty)} ${unit}`).join(' + ');

/** Which batches to take, and what the shelf lacks. `units` words a quantity of the product's own unit. */
export function rowNotes(
  {product, batches, besideExpired, missing}: PickingRow,
  voice: Voice,
  units = (qty: string) => `${voice.format.qty(qty)} ${product.unit}`,
) {
  const words = pickingWords[voice.language];
  const batchNote = (batch: Batch) =>
    `${units(batch.qty)}: ${printedBatch(batch, voice, voice.format.date)}`;
  return present(
    ...batches.map(batchNote),
    besideExpired && words.notExpired,
    !isZero(missing) && words.short(units(missing)),
  );
}

const nameOf = ({product}: PickingRow) =>
  present(product.name, product.spec).join(' · ');

export function pickingSlip(
  {date, orders, rows}: PickingList,
  voice: Voice,
): Slip {
  const {language, format} = voice;
  const words = pickingWords[language];
  const shelves = [...groupBy(rows, ({product}) => product.shelf)];
  const shelved = shelves.some(([shelf]) => shelf);
  return {
    title: words.title,
    blocks: blocksOf(
      row(orders[0]?.warehouseName ?? '', format.date(date)),
      rule,
      ...shelves.flatMap(([shelf, own]) => [
        shelved &&
          text(shelf ? `${words.shelf} ${shelf}` : words.noShelf, {bold: true}),
        own.flatMap(one => [
          row(`[ ] ${nameOf(one)}`, takeText(one, voice)),
          ...rowNotes(one, voice).map(note => row(note, '', {indent: true})),
        ]),
      ]),
      rule,
      text(orderWords[language].orders, {bold: true}),
      orders.map(order => row(order.partnerName, order.number)),
      signature(words.pickedBy),
    ),
  };
}

export function pickingPrintout(
  {date, orders, rows}: PickingList,
  wording: PrintoutWording,
): Printout {
  const {company, language, format} = wording;
  const words = pickingWords[language];
  const ofOrders = orderWords[language];
  const shelved = rows.some(({product}) => product.shelf);
  const driven = orders.some(order => order.driverName);
  type Columns = Printout['lines']['columns'];

  return {
    language,
    title: words.title,
    subtitle: format.date(date),
    company: partyOf(company, wording),
    facts: present(
      labelled(words.warehouse, orders[0]?.warehouseName),
      labelled(ofOrders.orders, format.qty(String(orders.length))),
    ),
    lines: {
      columns: present<Columns[number]>(
        shelved && {heading: words.shelf, kind: 'text'},
        {heading: wording.words.code, kind: 'text'},
        {heading: wording.words.item, kind: 'main'},
        {heading: words.take, kind: 'figure'},
        {heading: words.inAll, kind: 'figure'},
        {heading: words.picked, kind: 'figure'},
      ),
      rows: rows.map(one => {
        const {shelf, code, unit} = one.product;
        const under = rowNotes(one, wording).join('\n');
        return [
          ...(shelved ? [shelf ?? ''] : []),
          code,
          under ? {text: nameOf(one), under} : nameOf(one),
          takeText(one, wording),
          `${format.qty(one.units)} ${unit}`,
          '______',
        ];
      }),
    },
    sequel: {
      columns: present<Columns[number]>(
        {heading: ofOrders.order, kind: 'text'},
        {heading: wording.words.deliverTo, kind: 'main'},
        {heading: ofOrders.due, kind: 'text'},
        driven && {heading: ofOrders.driver, kind: 'text'},
      ),
      rows: orders.map(({number, partnerName, note, dueDate, driverName}) => [
        number,
        note ? {text: partnerName, under: note} : partnerName,
        dueDate ? format.date(dueDate) : '',
        ...(driven ? [driverName ?? ''] : []),
      ]),
    },
    totals: [],
    notes: [],
    blanks: [words.pickedBy],
    footer: '',
  };
}
