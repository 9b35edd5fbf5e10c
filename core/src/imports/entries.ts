import type {ImportColumn} from '../api/imports';
import {codeKey, type StoredRecord} from '../records/rules';
import type {Language} from '../text/languages';
import {Cells, type Layout} from './cells';
import type {Entry, Importer} from './importer';
import {identityKey} from './matching';
import {LeftOut} from './remarks';
import type {Sifter} from './sifter';
import {isFilled, textOf, type Line} from './table';

const TOTAL = /^((grand |sub)?total(s|es| general)?|合计|总计|小计)[:：]?$/i;

/** Leaves out a row that only looks like a record: a total, or the header over again. */
function requireRecord(
  {cells}: Line,
  width: number,
  used: ImportColumn[],
  naming: ImportColumn[],
) {
  if (cells.slice(width).some(isFilled))
    throw new LeftOut({code: 'extra_cells'});
  const names = naming.map(({index}) => cells[index]).filter(isFilled);
  const isTotal = names.length === 1 && TOTAL.test(textOf(names[0]));
  const saysNothing =
    used.length > 0 &&
    used.every(
      ({index, heading}) =>
        !isFilled(cells[index]) || textOf(cells[index]) === heading,
    );
  if (isTotal || saysNothing) throw new LeftOut({code: 'not_a_record'});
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

interface Reading {
  /** How many columns the header has. */
  width: number;
  layout: Layout;
  language: Language;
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
  {width, layout, language, sifter, onRow}: Reading,
) {
  const {nameField, codes} = importer;
  const used = Object.values(layout).flat();
  const naming = used.filter(
    ({field}) =>
      field === nameField || field === codes?.field || field === 'barcode',
  );
  const read = importer.reader(language);
  const entries = new Map<string, Entry<Changes>>();

  sifter.sift(lines, (line, index) => {
    onRow(index);
    requireRecord(line, width, used, naming);
    const cells = new Cells(layout, line);
    const entry = {row: line.row, ...read(cells), notes: cells.notes};
    const identity = importer.identify(entry.changes);
    const value = identity.code ?? identity.barcode ?? identity.name;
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
