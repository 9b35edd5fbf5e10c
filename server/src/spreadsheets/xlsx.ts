import {once} from 'node:events';
import type {Writable} from 'node:stream';
import {setImmediate} from 'node:timers/promises';
import {PLACES} from '@stockslip/core/numbers/decimal';
import {
  isFigureColumn,
  titleRows,
  type SheetCell,
  type Spreadsheet,
  type SheetColumn,
} from '@stockslip/core/reports/sheet';
import type Excel from 'exceljs';

type Kind = SheetColumn['kind'];

/** Excel's limit, less room for the title and headings. Further rows go on to another worksheet. */
const MOST_ROWS = 1_048_560;

/**
 * exceljs does not wait for its compressor, which takes one piece for each turn
 * of the event loop. Given too few turns, the sheet piles up in memory.
 */
const ROWS_PER_TURN = 10;

const decimals = (places: number) => ({numFmt: `#,##0.${'0'.repeat(places)}`});

// exceljs knows a style by its identity, and works out any other afresh for each cell.
const STYLES: Record<Kind, Partial<Excel.Style>> = {
  text: {numFmt: '@'},
  date: {numFmt: 'yyyy-mm-dd', alignment: {horizontal: 'left'}},
  whole: {},
  qty: {},
  discount: {},
  amount: decimals(PLACES.amount),
  value: decimals(PLACES.amount),
  price: decimals(PLACES.price),
};

const BOLD = {name: 'Calibri', size: 11, bold: true};

function valueOf(cell: string, kind: Kind) {
  if (isFigureColumn(kind)) return Number(cell);
  // A column of dates also holds the word above its totals.
  return kind === 'date' && /^\d/.test(cell) ? new Date(cell) : cell;
}

function addWorksheet(
  book: Excel.Workbook,
  name: string,
  {title, columns}: Spreadsheet,
) {
  const above = titleRows(title);
  const worksheet = book.addWorksheet(name, {
    views: [{state: 'frozen', ySplit: above.length + 1}],
  });
  worksheet.columns = columns.map(({kind}) => ({
    width: kind === 'text' ? 24 : 16,
  }));
  for (const [index, cells] of above.entries()) {
    const row = worksheet.addRow(cells.filter(Boolean));
    if (index === 0) row.getCell(1).style = {font: {...BOLD, size: 14}};
    row.commit();
  }
  const row = worksheet.addRow(columns.map(column => column.heading));
  columns.forEach(({kind}, index) => {
    row.getCell(index + 1).style = {
      font: BOLD,
      alignment: {horizontal: isFigureColumn(kind) ? 'right' : 'left'},
    };
  });
  row.commit();
  return worksheet;
}

function addRow(
  worksheet: Excel.Worksheet,
  cells: SheetCell[],
  columns: Spreadsheet['columns'],
) {
  const row = worksheet.addRow([]);
  columns.forEach(({kind}, index) => {
    const content = cells[index];
    if (!content) return;
    const cell = row.getCell(index + 1);
    cell.value = valueOf(content, kind);
    cell.style = STYLES[kind];
  });
  row.commit();
}

export async function writeXlsx(sheet: Spreadsheet, out: Writable) {
  const {name, columns, batches} = sheet;
  // exceljs neither waits for a slow reader nor notices one that has left.
  const reader = new AbortController();
  const {signal} = reader;
  out.once('close', () => reader.abort());

  // Loaded at the first export, since it is a large part of the server's memory.
  const {default: excel} = await import('exceljs');
  const book = new excel.stream.xlsx.WorkbookWriter({
    stream: out,
    useStyles: true,
  });
  let worksheet = addWorksheet(book, name, sheet);
  let written = 0;
  for await (const rows of batches) {
    signal.throwIfAborted();
    for (const cells of rows) {
      if (written > 0 && written % MOST_ROWS === 0) {
        worksheet.commit();
        worksheet = addWorksheet(
          book,
          `${name} ${written / MOST_ROWS + 1}`,
          sheet,
        );
      }
      addRow(worksheet, cells, columns);
      if (++written % ROWS_PER_TURN === 0) await setImmediate();
    }
    if (out.writableNeedDrain) await once(out, 'drain', {signal});
  }
  await Promise.all([book.commit(), once(out, 'finish', {signal})]);
}
