import type {CashCount, Counted} from '../cash/cashCount';
import {
  countedRows,
  expectedRows,
  peopleRows,
  type CashRow,
} from '../cash/rows';
import {cashWords} from '../cash/words';
import {blocksOf, row, rule, text} from './blocks';
import type {Wording} from './content';

type Words = Pick<Wording, 'language' | 'format'>;

const cashRowBlocks = (rows: CashRow[], {format}: Words) =>
  rows.map(({label, amount, weight}) =>
    row(label, format.amount(amount), {
      bold: weight === 'strong',
      indent: weight === 'detail',
    }),
  );

/** A count, from what was there at the start to what stays. Its own slip and the day-end slip both hold this. */
export function cashCountBlocks(
  counted: string,
  count: CashCount | Counted,
  wording: Words,
) {
  const found = cashRowBlocks(countedRows(counted, count, wording), wording);
  if (!('expected' in count)) return found;
  const words = cashWords[wording.language];
  const people = cashRowBlocks(peopleRows(count), wording);
  return blocksOf(
    count.previous && row(words.since, count.previous.number),
    cashRowBlocks(expectedRows(count, wording), wording),
    people.length > 0 && [text(words.people), ...people],
    rule,
    found,
  );
}
