import Papa from 'papaparse';
import type {FieldProblem} from '../checks/problems';
import {MOST_LINES} from '../documents/input';
import {lineCount, type Draft} from '../drafts/draft';
import type {LineFigures} from '../drafts/lines';
import {figureRules} from '../drafts/ownFigures';
import {Cells, layoutOf, type Column} from '../imports/cells';
import type {ImportField} from '../imports/fields';
import {isFilled, textOf, type Line} from '../imports/table';
import {isBareTotal} from '../imports/totalsAndHeadings';
import {PIECES} from '../imports/values';
import {dec, isZero, ONE, PLACES, round} from '../numbers/decimal';
import {
  fieldsByHeading,
  fieldsByPlace,
  type BatchField,
  type PastedField,
} from './columns';
import {batchReader, type DateHabits, type PastedBatch} from './batches';

type Figure = keyof LineFigures;

export interface BadFigure {
  cause: 'figure';
  field: Figure;
  /** `unclear` is for the likes of 1,234, and for a discount of 0.1, which may be a tenth. */
  problem: FieldProblem | 'unclear';
}

export interface PastedRow {
  /** Its place among the pasted rows, from 1. */
  row: number;
  /** Each code, barcode or name that it gives for its product. */
  names: string[];
  nameOrUnit?: string;
  /** Its other cells as they were written. */
  written: Partial<Record<Figure | 'unit' | BatchField, string>>;
  /** It counts only if the product is dated. */
  batch?: PastedBatch;
  /** Those of them that could be read, as a line holds them. */
  figures: Partial<LineFigures>;
  fault?: BadFigure | {cause: 'lost_digits'};
}

type Imported = Exclude<PastedField, BatchField>;

/** The importer's field whose cells are read in the same way. */
const READ_AS = {
  code: 'code',
  name: 'name',
  nameOrUnit: 'spec',
  unit: 'unit',
  qty: 'minStock',
  price: 'retailPrice',
  discount: 'discount',
} satisfies Record<Imported, ImportField>;

const BESIDE = {qty: PIECES, price: '', discount: /[%％]/} as const;

function linesIn(text: string): Line[] {
  const parse = (fastMode?: true) =>
    Papa.parse<string[]>(text, {delimiter: '\t', fastMode});
  const quoted = parse();
  // A spreadsheet copies "Best" tea as it stands, and the quote would swallow the rows below.
  const {data} = quoted.errors.length > 0 ? parse(true) : quoted;
  return data
    .map((cells, index) => ({row: index + 1, cells}))
    .filter(({cells}) => {
      const first = cells.find(isFilled);
      return first && !isBareTotal(textOf(first));
    });
}

function readRow(type: Draft['type'], line: Line, cells: Cells): PastedRow {
  const columnOf = (field: Imported) => cells.columns(READ_AS[field])[0];
  const asWritten = (column?: Column) =>
    (column && textOf(line.cells[column.index])) || undefined;
  const row: PastedRow = {
    row: line.row,
    names: [...cells.columns('code'), ...cells.columns('name')].flatMap(
      column => cells.codeAt(column) ?? asWritten(column) ?? [],
    ),
    nameOrUnit: asWritten(columnOf('nameOrUnit')),
    written: {unit: asWritten(columnOf('unit'))},
    figures: {},
  };
  if (cells.faults.splice(0).some(({code}) => code === 'lost_digits'))
    row.fault = {cause: 'lost_digits'};

  function read(field: Figure, column: Column) {
    const text = (row.written[field] = asWritten(column));
    const figure = cells.figureAt(column, PLACES.value, BESIDE[field]);
    const fault = cells.faults.pop()?.code;
    if (fault === 'unclear_number') return 'unclear';
    if (fault) return fault === 'too_many_decimals' ? fault : 'not_a_number';
    if (!figure) return field === 'qty' ? 'required' : undefined;
    const mayBeShare =
      field === 'discount' && !BESIDE.discount.test(column.heading + text);
    if (mayBeShare && !isZero(figure) && ONE.gt(dec(figure).abs()))
      return 'unclear';
    const {data, error} = figureRules(type)[field].safeParse(figure);
    if (data) row.figures[field] = data;
    return error?.issues[0]?.message as FieldProblem | undefined;
  }

  for (const field of ['qty', 'price', 'discount'] as const) {
    const column = columnOf(field);
    const problem = column && read(field, column);
    if (problem) row.fault ??= {cause: 'figure', field, problem};
  }
  return row;
}

/** Whether what stands in the discount's place is the quantity times the price. */
function endsInAmount(cells: Cells) {
  const [qty, price, last] = (['qty', 'price', 'discount'] as const).map(
    field => cells.figure(READ_AS[field], PLACES.value),
  );
  return (
    qty && price && last && round(dec(qty).times(price), 'amount').eq(last)
  );
}

type Pasted =
  | {rows: PastedRow[]; refusal?: undefined}
  | {refusal: 'too_many' | 'no_quantity' | 'rival_columns'};

/** Reads the text that a spreadsheet puts on the clipboard, for that draft. */
export function readPasted(
  draft: Draft,
  text: string,
  habits?: DateHabits,
): Pasted {
  const all = linesIn(text);
  const [first] = all;
  if (!first) return {rows: []};
  const headed = fieldsByHeading(first);
  const lines = headed ? all.slice(1) : all;
  // A count that was filled from its warehouse has lines for the rows already.
  const taken = draft.filledFrom ? 0 : lineCount(draft);
  if (taken + lines.length > MOST_LINES) return {refusal: 'too_many'};

  const fields = headed ?? fieldsByPlace(lines);
  const single = fields.filter(one => one && one !== 'code' && one !== 'name');
  if (new Set(single).size < single.length) return {refusal: 'rival_columns'};
  // A bare list means one of each. Beside other headings, one of them may be the quantity's.
  const bare = fields.every(one => one === 'code' || one === 'name');
  if (headed && !bare && !fields.includes('qty'))
    return {refusal: 'no_quantity'};

  const layout = layoutOf(
    fields.map((field, index) => ({
      index,
      heading: headed ? textOf(first.cells[index]) : '',
      field:
        field && field !== 'expiresOn' && field !== 'lot'
          ? READ_AS[field]
          : null,
      place: null,
      forbidden: false,
      example: '',
    })),
    lines,
  );
  const withAmount = lines.filter(
    line => !headed && layout.discount && endsInAmount(new Cells(layout, line)),
  );
  if (withAmount.length > lines.length / 2) delete layout.discount;
  const withItsBatch = habits && batchReader(fields, lines, habits);
  return {
    rows: lines.map(line => {
      const row = readRow(draft.type, line, new Cells(layout, line));
      const {written, batch} = withItsBatch?.(line, row.names) ?? {};
      return {...row, written: {...row.written, ...written}, batch};
    }),
  };
}
