import type {ImportColumn} from '../api/imports';
import {codeKey, type StoredRecord} from '../records/rules';
import {Cells, type Layout} from './cells';
import type {Entry, Importer, Source} from './importer';
import {identityKey} from './matching';
import {LeftOut} from './remarks';
import type {Sifter} from './sifter';
import {isFilled, textOf, type Line} from './table';

const TOTAL = /^((grand |sub)?total(s|es| general)?|合计|总计|小计)[:：]?$/i;

const A_WORD = /[\p{L}\p{N}]/u;

/** Leaves out a row that only looks like a record: a total, a ruled line, or the header over again. */
function requireRecord(
  {cells}: Line,
  headings: string[],
  naming: ImportColumn[],
) {
  const names = naming.map(({index}) => cells[index]).filter(isFilled);
  const isTotal = names.length === 1 && TOTAL.test(textOf(names[0]));
  const saysSomething = cells.some(
    (cell, index) =>
      A_WORD.test(textOf(cell)) && textOf(cell) !== headings[index],
  );
  if (isTotal || !saysSomething) throw new LeftOut({code: 'not_a_record'});
  if (cells.slice(headings.length).some(isFilled))
    throw new LeftOut({code: 'extra_cells'});
}

/** Whether a row only repeats an earlier one in order to give its stock in another warehouse. */
function addsPlace<Changes>(
  first: Entry<Changes>,
  {changes, openings}: Entry<Changes>,
) {
  const taken = first.openings.map(({place}) => codeKey(place ?? ''));
  return (
    openings.length > 0 &&
    openings.every(({place}) => place && !taken.includes(codeKey(place))) &&
    JSON.stringify(changes) === JSON.stringify(first.changes)
  );
}

interface Reading extends Source {
  layout: Layout;
  sifter: Sifter;
  onRow(index: number): void;
}

/** What a file's rows say, with one entry for each record. */
export function readEntries<
  Whole extends Seen,
  Seen extends StoredRecord,
  Changes,
>(
  importer: Importer<Whole, Seen, Changes>,
  lines: Line[],
  {layout, sifter, onRow, ...source}: Reading,
) {
  const {nameField, codes} = importer;
  const naming = (
    [nameField, 'personName', codes?.field, 'barcode'] as const
  ).flatMap(field => (field && layout[field]) ?? []);
  const read = importer.reader(source);
  const entries = new Map<string, Entry<Changes>>();

  sifter.sift(lines, (line, index) => {
    onRow(index);
    requireRecord(line, source.headings, naming);
    const cells = new Cells(layout, line);
    const entry = {row: line.row, ...read(cells), notes: cells.notes};
    const identity = importer.identify(entry.changes);
    const {code, barcode, name, detail} = identity;
    const value =
      code ?? barcode ?? (name && detail ? `${name} · ${detail}` : name);
    if (!value)
      throw new LeftOut({
        code: 'required',
        column: sifter.headingOf(nameField),
      });

    const key = identityKey(identity);
    const first = entries.get(key);
    if (!first) entries.set(key, entry);
    else if (addsPlace(first, entry)) {
      first.openings.push(...entry.openings);
      first.notes.push(...entry.notes, {
        code: 'joined',
        value: entry.openings[0]?.place,
        other: String(entry.row),
      });
    } else
      throw new LeftOut({code: 'repeated', value, other: String(first.row)});
  });
  return [...entries.values()];
}
