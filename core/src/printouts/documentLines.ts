import type {PostedDocument} from '../documents/document';
import {
  enteredQty,
  isCountedLine,
  isProductLine,
  type DocumentLine,
} from '../documents/lines';
import {documentTypes} from '../documents/types';
import {lossWords} from '../losses/words';
import {isZero} from '../numbers/decimal';
import {batchesOn, printedBatch} from '../slips/batchLines';
import {differenceText, priceText, unitText} from '../slips/lineBlocks';
import {lineName} from '../slips/paymentRows';
import {percentText} from '../slips/taxRows';
import {present, type PrintedTable, type TableCell} from './printout';
import type {PrintoutWording} from './wording';

type Column = PrintedTable['columns'][number];

const column = (
  kind: Column['kind'],
  heading: string,
  cell: (line: DocumentLine) => TableCell | false | null | undefined,
) => ({kind, heading, cell});

function item(line: DocumentLine, wording: PrintoutWording): TableCell {
  const {name, code, spec, damaged} = line;
  const facts = present(
    code,
    spec,
    damaged && lossWords[wording.language].reasons.damaged,
  ).join(' · ');
  const batches = batchesOn(line, wording).map(batch =>
    present(
      batch.share,
      printedBatch(batch, wording, wording.format.date),
    ).join(': '),
  );
  const under = present(facts, ...batches).join('\n');
  return under ? {text: name, under} : name;
}

/** The table of a document's lines. Discounts and rates get a column only where a line has one. */
export function documentLines(
  {
    type,
    lines,
    taxes,
    cards,
  }: Pick<PostedDocument, 'type' | 'lines' | 'taxes' | 'cards'>,
  wording: PrintoutWording,
  withMoney: boolean,
): PrintedTable {
  const {words, slip, report, format} = wording;
  const {line: kind, stock} = documentTypes[type];
  const percents = new Map(
    taxes.map(rate => [rate.taxRateId, percentText(rate.percent, wording)]),
  );

  const goods = [
    column(
      'figure',
      kind === 'counted' ? slip.counted : report.figures.qty,
      line => isProductLine(line) && format.qty(enteredQty(line)),
    ),
    column('text', report.unit, line => unitText(line, wording)),
  ];
  const comparison = [
    column(
      'figure',
      words.inBooks,
      ({bookQty}) => bookQty && format.qty(bookQty),
    ),
    column(
      'figure',
      slip.difference,
      line =>
        isCountedLine(line) && line.qty && differenceText(line.qty, wording),
    ),
  ];
  const discountOf = ({discount}: DocumentLine) =>
    discount && !isZero(discount) && format.percent(discount, 2);
  const money = present(
    kind === 'priced' &&
      column('figure', words.price, line => priceText(line, wording)),
    lines.some(discountOf) && column('figure', words.discount, discountOf),
    taxes.length > 0 &&
      column('figure', wording.taxName, ({taxRateId}) =>
        percents.get(taxRateId ?? ''),
      ),
    column('figure', report.figures.amount, ({amount}) =>
      format.amount(amount),
    ),
  );

  const columns = present(
    [
      column('main', words.item, line =>
        item({...line, name: lineName(line, {type, cards}, slip)}, wording),
      ),
    ],
    stock && goods,
    kind === 'counted' && comparison,
    withMoney && money,
  ).flat();
  return {
    columns: columns.map(({cell, ...rest}) => rest),
    rows: lines
      .filter(line => withMoney || !line.service)
      .map(line => columns.map(({cell}) => cell(line) || '')),
  };
}
