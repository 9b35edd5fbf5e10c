import {invalid} from '@stockslip/core/checks/refusal';
import type {ImportKind} from '@stockslip/core/imports/fields';
import type {ImportOptions} from '@stockslip/core/imports/options';
import {best, familiarity, findTable} from '@stockslip/core/imports/table';
import {unreadable} from '@stockslip/core/imports/wording';
import {readCsv} from './readCsv';
import {readWorkbook} from './readWorkbook';

const ZIP = '504b0304';
/** The container of .xls files, and of any workbook with a password. */
const COMPOUND_FILE = 'd0cf11e0';

/** The table in a file. Of a workbook's sheets it takes the one asked for, or else the one whose headings are best known. */
export async function readFile(
  kind: ImportKind,
  bytes: Buffer,
  {sheet, encoding}: ImportOptions,
) {
  const signature = bytes.toString('hex', 0, 4);
  if (signature === COMPOUND_FILE) throw unreadable('legacy_excel');
  if (signature !== ZIP) {
    const table = findTable(kind, readCsv(kind, bytes, encoding));
    return {table, ignoredSheets: [], likelySheets: []};
  }

  const sheets = (await readWorkbook(bytes))
    .filter(({lines}) => lines.length > 0)
    .map(({name, lines}) => ({
      name,
      lines,
      known: lines.length > 1 ? familiarity(kind, lines) : -1,
    }));
  const likeliest = best(sheets, ({known}) => known);
  const chosen = sheet ? sheets.find(({name}) => name === sheet) : likeliest;
  if (sheet && !chosen) throw invalid({sheet: 'invalid'});
  const enough = Math.min(2, likeliest?.known ?? 0);
  const namesOf = (some: typeof sheets) => some.map(({name}) => name);
  return {
    table: findTable(kind, chosen?.lines ?? []),
    sheet: chosen?.name,
    ignoredSheets: namesOf(sheets.filter(other => other !== chosen)),
    likelySheets: namesOf(sheets.filter(({known}) => known >= enough)),
  };
}
