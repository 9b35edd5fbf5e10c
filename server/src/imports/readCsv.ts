import {isUtf8} from 'node:buffer';
import type {ImportKind} from '@stockslip/core/imports/fields';
import {LIMITS, type Encoding} from '@stockslip/core/imports/limits';
import {
  best,
  familiarity,
  isFilled,
  tooManyRows,
  type Line,
} from '@stockslip/core/imports/table';
import {unreadable} from '@stockslip/core/imports/wording';
import iconv from 'iconv-lite';
import Papa from 'papaparse';

const SEPARATORS = [',', ';', '\t', '|'];
const SAMPLE_LENGTH = 64 * 1024;

/** Papa's own guess is misled by a title or by decimal commas, so headings that we know have the first say. */
function separatorOf(kind: ImportKind, text: string) {
  const sample = text.slice(0, SAMPLE_LENGTH);
  const split = (delimiter?: string) =>
    Papa.parse<string[]>(sample, {delimiter, skipEmptyLines: 'greedy'});
  return best([split().meta.delimiter, ...SEPARATORS], separator =>
    familiarity(
      kind,
      split(separator).data.map((cells, row) => ({row, cells})),
    ),
  );
}

export function readCsv(
  kind: ImportKind,
  bytes: Buffer,
  encoding: Encoding = 'utf-8',
) {
  // Not TextDecoder, which in Node 20 loses Windows-1252's euro sign and curly quotes.
  const text = iconv.decode(bytes, encoding).replace(/\r\n?/g, '\n');
  // UTF-16 decodes without error in the other encodings, so it is known by its zero bytes.
  if ((encoding === 'utf-8' && !isUtf8(bytes)) || text.includes('\0'))
    throw unreadable('encoding');

  const lines: Line[] = [];
  let row = 0;
  Papa.parse<string[]>(text, {
    delimiter: separatorOf(kind, text),
    // The fast mode splits the whole text before it gives the first row.
    fastMode: false,
    step({data: cells, errors}) {
      row++;
      if (errors.some(({type}) => type === 'Quotes'))
        throw unreadable('broken_quotes', {row});
      if (cells.some(isFilled)) lines.push({row, cells});
      if (lines.length > LIMITS.headRows + LIMITS.rows) throw tooManyRows();
    },
  });
  return lines;
}
