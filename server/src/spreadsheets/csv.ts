import type {Writable} from 'node:stream';
import {pipeline} from 'node:stream/promises';
import type {Cell, Sheet} from '@stockslip/core/reports/sheet';
import Papa from 'papaparse';

// Without it, Excel reads the file in the computer's legacy code page.
const BYTE_ORDER_MARK = '\ufeff';

// What Excel would take for a formula. A plain negative number is not one.
const FORMULA = /^(?!-\d+(\.\d+)?$)[=+\-@\t\r]/;

const lines = (rows: Cell[][]) =>
  `${Papa.unparse(rows, {escapeFormulae: FORMULA})}\r\n`;

export const writeCsv = ({columns, batches}: Sheet, out: Writable) =>
  pipeline(async function* () {
    yield BYTE_ORDER_MARK + lines([columns.map(column => column.heading)]);
    for await (const rows of batches) if (rows.length > 0) yield lines(rows);
  }, out);
