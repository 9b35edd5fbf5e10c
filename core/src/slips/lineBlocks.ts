import {byProduct} from '../documents/byProduct';
import {documentTypes, type LineKind} from '../documents/types';
import {lossWords} from '../losses/words';
import {dec, isZero, ONE, ZERO} from '../numbers/decimal';
import {batchesOn, printedBatch} from './batchLines';
import {blocksOf, row, type Block} from './blocks';
import type {SlipContent, SlipLine, Wording} from './content';
import {slipLabels} from './labels';
import {lineName} from './paymentRows';
import {linePercents} from './taxRows';

type Writer = (
  lines: SlipLine[],
  wording: Wording,
  percentOf: (line: SlipLine) => string,
) => Block[];

/** Many shops tell their products apart by the spec alone. */
export const nameWithSpec = ({name, spec}: Pick<SlipLine, 'name' | 'spec'>) =>
  spec ? `${name} (${spec})` : name;

const nameRow = (line: SlipLine, note = '') => row(nameWithSpec(line), note);

/** "bag", or for a pack "case of 24". */
export const unitText = (
  {unit, factor}: SlipLine,
  {language, format}: Wording,
) =>
  unit && factor && !ONE.eq(factor)
    ? slipLabels[language].pack(unit, format.qty(factor))
    : unit;

/** "5 bag", or "2 case of 24". */
export function quantityText(line: SlipLine, wording: Wording) {
  const figure = wording.format.qty(line.countedQty ?? line.qty ?? '0');
  return line.unit ? `${figure} ${unitText(line, wording)}` : figure;
}

/** "1.20", or for a broken pack "22.00/24". */
export function priceText({price, priceFactor}: SlipLine, {format}: Wording) {
  const figure = format.price(price ?? '0');
  return priceFactor ? `${figure}/${format.qty(priceFactor)}` : figure;
}

export const differenceText = (qty: string, {format}: Wording) =>
  (dec(qty).gt(ZERO) ? '+' : '') + format.qty(qty);

const batchRows = (line: SlipLine, wording: Wording) =>
  batchesOn(line, wording).map(batch => {
    const name = printedBatch(batch, wording);
    return row(batch.share ? `${batch.share}: ${name}` : name, '', {
      indent: true,
    });
  });

const priced: Writer = (lines, wording, percentOf) =>
  lines.flatMap(line => {
    const {format} = wording;
    const percent = dec(line.discount ?? ZERO).times('100');
    const discount = isZero(percent)
      ? ''
      : ` -${format.qty(percent.toString())}%`;
    const detail = `${quantityText(line, wording)} x ${priceText(line, wording)}${discount}`;
    return [
      nameRow(line, percentOf(line)),
      ...(line.damaged
        ? [row(lossWords[wording.language].reasons.damaged, '', {indent: true})]
        : []),
      row(detail, format.amount(line.amount), {indent: true}),
      ...batchRows(line, wording),
    ];
  });

// A transfer's slip travels with the goods, so it leaves their cost out.
const moved: Writer = (lines, wording) =>
  lines.flatMap(line => [
    row(nameWithSpec(line), quantityText(line, wording)),
    ...batchRows(line, wording),
  ]);

const counted: Writer = (lines, wording) => {
  const labels = slipLabels[wording.language];
  // A count compares the sum of a product's lines with the books.
  const products = [...byProduct(lines).values()].flatMap(group => {
    const [first] = group;
    const found = group.map(line => quantityText(line, wording)).join(' + ');
    const book = first.bookQty
      ? ` (${labels.book} ${wording.format.qty(first.bookQty)})`
      : '';
    const difference = first.qty ? differenceText(first.qty, wording) : '';
    const byBatch = group.flatMap(line =>
      batchesOn(line, wording).map(batch =>
        row(
          `${quantityText(line, wording)}: ${printedBatch(batch, wording)}`,
          '',
          {indent: true},
        ),
      ),
    );
    return [
      nameRow(first),
      row(found + book, difference, {indent: true}),
      ...byBatch,
    ];
  });
  const compared = lines.some(line => line.qty);
  return blocksOf(
    row(labels.counted, compared ? labels.difference : '', {bold: true}),
    products,
  );
};

const amounts: Writer = (lines, {format}, percentOf) =>
  lines.map(line =>
    row(`${line.name} ${percentOf(line)}`.trim(), format.amount(line.amount)),
  );

const writers: Record<LineKind, Writer> = {
  priced,
  moved,
  counted,
  settled: amounts,
  spent: amounts,
  plain: (lines, ...rest) => (lines.length > 1 ? amounts(lines, ...rest) : []),
};

export const lineBlocks = (content: SlipContent, wording: Wording) =>
  writers[documentTypes[content.type].line](
    content.cards?.length
      ? content.lines.map(line => ({
          ...line,
          name: lineName(line, content, slipLabels[wording.language]),
        }))
      : content.lines,
    wording,
    linePercents(content, wording),
  );
