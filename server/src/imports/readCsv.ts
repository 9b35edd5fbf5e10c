import {isUtf8} from 'node:buffer';
import type {ImportKind} from '@stockslip/core/imports/fields';
import {gatherLines, keptText} from '@stockslip/core/imports/gatherLines';
import {LIMITS, MEGABYTE, type Encoding} from '@stockslip/core/imports/limits';
import {best, familiarity} from '@stockslip/core/imports/table';
import {unreadable} from '@stockslip/core/imports/wording';
import iconv from 'iconv-lite';
import Papa from 'papaparse';

const SEPARATORS = [',', ';', '\t', '|'];
const SAMPLE_LENGTH = 64 * 1024;
/** Papa searches ahead to the end of what it is given, for each row that lacks a separator. */
const PIECE_LENGTH = 64 * 1024;

/** Papa's own guess is misled by a title or by decimal commas, so headings that we know have the first say. */
function separatorOf(kind: ImportKind, text: string) {
  const sample = text.slice(0, SAMPLE_LENGTH);
  const split = (delimiter?: string) =>
    Papa.parse<string[]>(sample, {delimiter, skipEmptyLines: 'greedy'});
  return best([split().meta.delimiter, ...SEPARATORS], separator =>
    familiarity(
      kind,
      split(separator)
        .data.slice(0, LIMITS.headRows)
        .map((cells, row) => ({
          row,
          cells: cells.slice(0, LIMITS.columns).map(keptText),
        })),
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

  const lines = gatherLines();
  let row = 0;
  let piecesOfRow = 0;
  const inPieces = {
    delimiter: separatorOf(kind, text),
    newline: '\n' as const,
    chunkSize: PIECE_LENGTH,
    chunk({data, errors}: Papa.ParseResult<string[]>) {
      piecesOfRow = data.length > 0 ? 0 : piecesOfRow + 1;
      if (piecesOfRow * PIECE_LENGTH > LIMITS.rowLength)
        throw unreadable('too_long_row', {
          row: row + 1,
          most: LIMITS.rowLength / MEGABYTE,
        });
      const broken = errors.find(({type}) => type === 'Quotes')?.row;
      for (const [index, cells] of data.entries()) {
        row++;
        if (index === broken) throw unreadable('broken_quotes', {row});
        lines.add(row, cells.map(keptText));
      }
      // Papa holds on to every piece's rows until the last has been read.
      data.length = 0;
    },
  };
  Papa.parse<string[]>(text, inPieces);
  return lines.finish();
}
