import type {Writable} from 'node:stream';
import {pipeline} from 'node:stream/promises';
import {dec} from '@stockslip/core/numbers/decimal';
import {
  isFigureColumn,
  titleRows,
  type SheetCell,
  type Spreadsheet,
} from '@stockslip/core/reports/sheet';
import Papa from 'papaparse';

// Without it, Excel reads the file in the computer's legacy code page.
const BYTE_ORDER_MARK = '\ufeff';

// What Excel would take for a formula. A plain negative number is not one.
const FORMULA = /^(?!-\d+([.,]\d+)?$)[=+\-@\t\r]/;

// LibreOffice splits cells at both commas and semicolons unless told otherwise.
const needsQuotes = (cell: SheetCell) => /[,;]/.test(cell ?? '');

/** A figure with any number of places but three, since 4.000 and 1.125 are thousands in much of the world. */
const unmistakable = (figure: string) =>
  /\.\d{3}$/.test(figure)
    ? dec(figure)
        .toFixed()
        .replace(/\.\d{3}$/, '$&0')
    : figure;

/** A spreadsheet that writes 2,50 expects semicolons between the cells. */
export function writeCsv(
  {title, columns, batches}: Spreadsheet,
  out: Writable,
  decimalSign = '.',
) {
  const lines = (rows: SheetCell[][]) =>
    `${Papa.unparse(rows, {
      delimiter: decimalSign === ',' ? ';' : ',',
      escapeFormulae: FORMULA,
      quotes: needsQuotes,
    })}\r\n`;
  const figures = columns.map(({kind}) => isFigureColumn(kind));
  const written = (cells: SheetCell[]) =>
    cells.map((cell, index) =>
      cell && figures[index]
        ? unmistakable(cell).replace('.', decimalSign)
        : cell,
    );

  return pipeline(async function* () {
    yield (
      BYTE_ORDER_MARK +
      lines([...titleRows(title), columns.map(({heading}) => heading)])
    );
    for await (const rows of batches)
      if (rows.length > 0) yield lines(rows.map(written));
  }, out);
}
