import {gatherLines} from '@stockslip/core/imports/gatherLines';
import {LIMITS} from '@stockslip/core/imports/limits';
import {isFilled, type Line} from '@stockslip/core/imports/table';
import {unreadable} from '@stockslip/core/imports/wording';
import {decodeXML} from 'entities';
import {posix} from 'node:path';
import {formatsInto} from './formats';
import {openParts, unprefixed, type Parts} from './parts';
import {rowsTo, type Shared} from './rows';
import {sharedTextsInto} from './texts';

/** The paths of a workbook's parts, by the id that it gives them, and by their kind. */
async function readPaths(parts: Parts) {
  const byId = new Map<string | undefined, string>();
  const byKind = new Map<string, string>();
  await parts.read('xl/_rels/workbook.xml.rels', {
    open(tag, attributes) {
      if (tag !== 'Relationship') return;
      const {Id, Type = '', Target = ''} = attributes();
      const path = posix.resolve('/xl', decodeXML(Target)).slice(1);
      const kind = posix.basename(Type);
      if (kind === 'worksheet') byId.set(Id, path);
      else if (parts.has(path)) byKind.set(kind, path);
    },
  });
  return {byId, byKind};
}

async function readContents(parts: Parts) {
  const {byId, byKind} = await readPaths(parts);
  const sheets: {name: string; path: string}[] = [];
  let dayZero = Date.UTC(1899, 11, 30);
  await parts.read('xl/workbook.xml', {
    open(tag, attributes) {
      if (tag === 'workbookPr' && /1|true/.test(attributes().date1904 ?? ''))
        dayZero = Date.UTC(1904, 0, 1);
      if (tag !== 'sheet') return;
      const {name = '', ...others} = attributes();
      const id = Object.keys(others).find(key => unprefixed(key) === 'id');
      const path = byId.get(others[id ?? '']);
      if (path && sheets.push({name: decodeXML(name), path}) > LIMITS.sheets)
        throw unreadable('too_many_sheets', {most: LIMITS.sheets});
    },
  });
  return {
    sheets,
    dayZero,
    texts: byKind.get('sharedStrings'),
    styles: byKind.get('styles'),
  };
}

/** A workbook's sheets, each read only when it is asked for. Its size is checked before any is unpacked. */
export async function openWorkbook(bytes: Buffer) {
  const parts = await openParts(bytes);
  const {sheets, dayZero, texts = '', styles = ''} = await readContents(parts);
  parts.requireWithin(LIMITS.unpackedBytes, [
    texts,
    styles,
    ...sheets.map(({path}) => path),
  ]);
  parts.requireWithin(LIMITS.sharedTextBytes, [texts]);

  const shared: Shared = {texts: [], formats: []};
  if (texts) await parts.read(texts, sharedTextsInto(shared.texts));
  if (styles) await parts.read(styles, formatsInto(shared.formats, dayZero));

  /** The rows that may hold the header. No limit applies, since this may be a sheet that nobody wants. */
  async function readHead(path: string) {
    const head: Line[] = [];
    const hasEnough = () => head.length >= LIMITS.headRows;
    const rows = rowsTo(
      (row, cells) => cells.some(isFilled) && head.push({row, cells}),
      shared,
      'skip',
    );
    await parts.read(path, {...rows, hasEnough});
    return head;
  }

  async function readLines(path: string) {
    const lines = gatherLines();
    await parts.read(
      path,
      rowsTo((row, cells) => lines.add(row, cells, Infinity), shared, 'refuse'),
    );
    return lines.finish();
  }

  return sheets.map(({name, path}) => ({
    name,
    readHead: () => readHead(path),
    readLines: () => readLines(path),
  }));
}
