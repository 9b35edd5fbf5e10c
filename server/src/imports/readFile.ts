import type {ImportKind} from '@stockslip/core/imports/fields';
import {best, familiarity, findTable} from '@stockslip/core/imports/table';
import {unreadable} from '@stockslip/core/imports/wording';
import {readCsv} from './readCsv';
import {readWorkbook} from './readWorkbook';

const ZIP = '504b0304';
/** The container of .xls files, and of any workbook with a password. */
const COMPOUND_FILE = 'd0cf11e0';

/** The table in a file. Of a workbook's sheets, it takes the one whose headings are best known. */
export async function readFile(kind: ImportKind, bytes: Buffer) {
  const signature = bytes.toString('hex', 0, 4);
  if (signature === COMPOUND_FILE) throw unreadable('legacy_excel');
  if (signature !== ZIP)
    return {table: findTable(kind, readCsv(kind, bytes)), ignoredSheets: []};

  const sheets = (await readWorkbook(bytes)).filter(
    ({lines}) => lines.length > 0,
  );
  const chosen = best(sheets, ({lines}) => familiarity(kind, lines));
  return {
    table: findTable(kind, chosen?.lines ?? []),
    ignoredSheets: sheets
      .filter(sheet => sheet !== chosen)
      .map(({name}) => name),
  };
}
