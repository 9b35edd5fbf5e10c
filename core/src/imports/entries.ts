import {batchKey} from '../batches/batch';
import {TEXT_LIMITS} from '../checks/fields';
import {codeKey, type StoredRecord} from '../records/rules';
import {Cells} from './cells';
import type {Faults} from './faults';
import {FIGURES} from './fields';
import type {ReadRow, Importer, FileFacts, Opening} from './importer';
import {identityKey} from './matching';
import type {ImportOptions} from './options';
import {onePrice, PRICES, type Prices} from './prices';
import {LeftOut, type Finding} from './remarks';
import {isFilled, textOf, type Line} from './table';
import {findTotalsAndHeadings, isBareTotal} from './totalsAndHeadings';
import {A_WORD} from './values';

/** Leaves out a ruled line, the header over again, or a row that does not fit under it. */
function requireRecord({cells}: Line, headings: string[]) {
  const saysSomething = cells.some(
    (cell, index) =>
      A_WORD.test(textOf(cell)) && textOf(cell) !== headings[index],
  );
  if (!saysSomething) throw new LeftOut({code: 'not_a_record'});
  if (cells.slice(headings.length).some(isFilled))
    throw new LeftOut({code: 'extra_cells'});
}

function isAlike(a: unknown, b: unknown, butFor: readonly string[]) {
  const rest = (field: string, value: unknown) =>
    butFor.includes(field) ? undefined : value;
  return JSON.stringify(a, rest) === JSON.stringify(b, rest);
}

type Joined = Prices & {openingDate?: string; dated?: boolean};

/** Adds a further row of a record to its first. */
function join(
  first: ReadRow<unknown>,
  further: ReadRow<unknown>,
  choice: ImportOptions['prices'],
) {
  first.openings.push(...further.openings);
  first.notes.push(...further.notes);
  const [kept, other] = [first.changes, further.changes] as [Joined, Joined];
  // A debt that is the sum of several invoices ages from the oldest.
  if (other.openingDate && other.openingDate < (kept.openingDate ?? '9999'))
    kept.openingDate = other.openingDate;
  if (other.dated) kept.dated ??= true;
  for (const field of PRICES)
    if (other[field])
      kept[field] = onePrice([kept[field], other[field]], choice, first.notes);
}

const partOf = ({place = '', batches = []}: Opening) =>
  `${codeKey(place)}\n${batches.map(batchKey).join()}`;

const hasBatch = ({batches}: Opening) => batches !== undefined;

/** Whether a row only repeats an earlier one in order to give its stock in another warehouse or batch. */
function addsPlace<Changes>(
  first: ReadRow<Changes>,
  {changes, openings}: ReadRow<Changes>,
) {
  const taken = new Set(first.openings.map(partOf));
  const byBatch = openings.some(hasBatch) || first.openings.some(hasBatch);
  return (
    openings.length > 0 &&
    openings.every(one => (one.place || byBatch) && !taken.has(partOf(one))) &&
    // Each warehouse may have its own cost and shelf.
    isAlike(changes, first.changes, ['costPrice', 'shelf', 'dated'])
  );
}

interface RowOptions
  extends FileFacts, Pick<ImportOptions, 'totalsAndHeadings' | 'repeats'> {
  faults: Faults;
  onRow(index: number): void;
}

/** What a file's rows say, with one entry for each record. A faulty row has one too, so that its other faults are found. */
export function readEntries<
  Whole extends Seen,
  Seen extends StoredRecord,
  Changes,
>(
  importer: Importer<Whole, Seen, Changes>,
  lines: Line[],
  {faults, onRow, totalsAndHeadings, repeats, ...file}: RowOptions,
) {
  const {layout, headings} = file;
  const read = importer.reader(file);
  const suspects = findTotalsAndHeadings(lines, layout);
  const entries: ReadRow<Changes>[] = [];
  const firstWith = new Map<string, ReadRow<Changes>>();
  let section = '';
  const figures = FIGURES.flatMap(field => layout[field] ?? []);
  const spoilsText = ({code, column}: Finding) =>
    (code === 'lost_digits' || code === 'became_date') &&
    !figures.some(({heading}) => heading === column);

  const lastNumberOf = new Map<ReadRow<Changes>, number>();
  /** A repeat as a record of its own, such as "Hinge (2)". The first keeps the code and the barcode. */
  function numbered(entry: ReadRow<Changes>, first: ReadRow<Changes>) {
    const number = (lastNumberOf.get(first) ?? 1) + 1;
    lastNumberOf.set(first, number);
    const {name, barcode} = entry.identity;
    const changes = {
      ...entry.changes,
      [importer.nameField]: name && `${name} (${number})`,
      ...(importer.codes && {[importer.codes.field]: undefined}),
      ...(barcode &&
        barcode === first.identity.barcode && {barcode: undefined}),
    };
    const identity = importer.identify(changes);
    if (identity.name && identity.name.length > TEXT_LIMITS.name)
      faults.addProblems(entry.row, {[importer.nameField]: 'too_long'});
    return {...entry, changes, identity};
  }

  faults.tryEach(lines, (line, index) => {
    onRow(index);
    const {row} = line;
    const suspect = suspects.get(line);
    // Where headings name the records, a row below one's total is not that record's.
    if (suspect && !layout.name && !layout.personName) section = '';
    // The rows above have all that it says, so nothing is left out.
    if (suspect?.isProven) return;
    if (suspect && isBareTotal(suspect.label))
      throw new LeftOut({code: 'not_a_record'});
    if (suspect && totalsAndHeadings !== 'add') {
      if (suspect.isHeading) section = suspect.label;
      throw new LeftOut({code: 'total_or_heading', value: suspect.label});
    }
    requireRecord(line, headings);

    const cells = new Cells(layout, line);
    const {changes, ifNew, mentions, openings, problems} = read(cells, section);
    const identity = importer.identify(changes);
    const entry: ReadRow<Changes> = {
      row,
      changes,
      ifNew,
      mentions,
      identity,
      openings,
      notes: cells.notes,
    };
    for (const fault of cells.faults)
      if (spoilsText(fault)) (entry.spoiled ??= []).push(fault);
      else faults.add(row, fault);
    faults.addProblems(row, problems);

    const key = faults.has(row) ? undefined : identityKey(identity);
    const first = key && firstWith.get(key);
    if (!first) {
      if (key) firstWith.set(key, entry);
      entries.push(entry);
    } else if (repeats === 'sum') {
      join(first, entry, file.prices);
      if (!isAlike(changes, first.changes, [...PRICES, 'openingDate', 'dated']))
        first.notes.push({code: 'summed', other: String(row)});
    } else if (addsPlace(first, entry)) {
      join(first, entry, file.prices);
      if (!first.openings.some(hasBatch))
        first.notes.push({
          code: 'joined',
          value: openings[0]?.place,
          other: String(row),
        });
    } else if (repeats === 'number') {
      entries.push(numbered(entry, first));
    } else {
      const {code, barcode, name} = identity;
      const value = code ?? barcode ?? name;
      faults.add(row, {code: 'repeated', value, other: String(first.row)});
    }
  });
  return entries;
}
