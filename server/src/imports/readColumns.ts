import {layoutOf} from '@stockslip/core/imports/cells';
import {understandColumns} from '@stockslip/core/imports/columns';
import {Faults} from '@stockslip/core/imports/faults';
import {LIMITS} from '@stockslip/core/imports/limits';
import {leftOverIn, questionsAbout} from '@stockslip/core/imports/questions';
import {unreadable} from '@stockslip/core/imports/wording';
import type {Job} from './job';
import {readFile} from './readFile';

/** What the company has that a heading or a cell may name. */
type Known = Omit<Parameters<typeof understandColumns>[2], 'roles' | 'mapping'>;

function requireFewEnoughFigures(rows: number, all: {field: unknown}[]) {
  const columns = all.filter(
    ({field}) => field === 'stock' || field === 'price',
  ).length;
  const most = Math.floor(LIMITS.figures / columns);
  if (rows > most) throw unreadable('too_many_figures', {columns, most});
}

/** A file's rows, and what its columns hold. `shape` is what a preview says of that. */
export async function readColumns(
  {kind, bytes, caller: {roles}, options}: Job,
  known: Known,
) {
  const {mapping, decimalSign, language} = options;
  const {table, ...sheets} = await readFile(
    kind,
    Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length),
    options,
  );
  const {title, header, lines, passedOver} = table;
  const columns = understandColumns(kind, table, {roles, mapping, ...known});
  requireFewEnoughFigures(lines.length, columns);
  const layout = layoutOf(columns, lines, decimalSign, options.dateOrder);
  const faults = new Faults(layout, language);
  for (const {row} of passedOver) faults.add(row, {code: 'above_headings'});
  return {
    title,
    lines,
    layout,
    faults,
    shape: {
      ...sheets,
      headerRow: header.row,
      rowCount: lines.length + passedOver.length,
      columns: columns.map(({values, gist, ...column}) => column),
      questions: questionsAbout(kind, columns, {roles, mapping}),
      leftOver: leftOverIn(kind, columns, {roles, mapping}),
    },
  };
}
