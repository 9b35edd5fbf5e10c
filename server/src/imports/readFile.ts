import {invalid, Refusal} from '@stockslip/core/checks/refusal';
import type {ImportKind} from '@stockslip/core/imports/fields';
import type {ImportOptions} from '@stockslip/core/imports/options';
import {best, familiarity, findTable} from '@stockslip/core/imports/table';
import {unreadable} from '@stockslip/core/imports/wording';
import {readCsv} from './readCsv';
import {openWorkbook} from './workbook/openWorkbook';

const ZIP = '504b0304';
/** The container of .xls files, and of any workbook with a password. */
const COMPOUND_FILE = 'd0cf11e0';

/** Of a workbook's sheets it takes the one asked for, or else the one whose headings are best known. */
async function readWorkbook(kind: ImportKind, bytes: Buffer, wanted?: string) {
  const sheets = [];
  for (const sheet of await openWorkbook(bytes)) {
    const head = await sheet.readHead();
    const known = head.length > 1 ? familiarity(kind, head) : -1;
    if (head.length > 0) sheets.push({...sheet, known});
  }
  const likeliest = best(sheets, ({known}) => known);
  const chosen = wanted ? sheets.find(({name}) => name === wanted) : likeliest;
  if (wanted && !chosen) throw invalid({sheet: 'invalid'});
  const enough = Math.min(2, likeliest?.known ?? 0);
  const namesOf = (some: {name: string}[]) => some.map(({name}) => name);
  return {
    lines: (await chosen?.readLines()) ?? [],
    sheet: chosen?.name,
    ignoredSheets: namesOf(sheets.filter(other => other !== chosen)),
    likelySheets: namesOf(sheets.filter(({known}) => known >= enough)),
  };
}

function blameFile(error: unknown): never {
  throw error instanceof Refusal ? error : unreadable('not_a_spreadsheet');
}

/** The table in a file. */
export async function readFile(
  kind: ImportKind,
  bytes: Buffer,
  {sheet, encoding}: ImportOptions,
) {
  const signature = bytes.toString('hex', 0, 4);
  if (signature === COMPOUND_FILE) throw unreadable('legacy_excel');
  if (signature !== ZIP) {
    const table = findTable(kind, readCsv(kind, bytes, encoding));
    return {table, sheet: undefined, ignoredSheets: [], likelySheets: []};
  }
  const {lines, ...sheets} = await readWorkbook(kind, bytes, sheet).catch(
    blameFile,
  );
  return {table: findTable(kind, lines), ...sheets};
}
