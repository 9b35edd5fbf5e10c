import {text as boundedText, TEXT_LIMITS} from '../checks/fields';
import type {Day} from '../dates/calendar';
import {dec} from '../numbers/decimal';
import {phoneDigits} from '../records/phones';
import {fold} from '../text/search';
import {orderShown, readDay, type DateOrder} from './dates';
import {FIGURES, type ImportField} from './fields';
import {bareFigure, readFigure, signsShown, type DecimalSign} from './figures';
import type {ImportColumn} from './preview';
import type {Finding, RemarkCode} from './remarks';
import {isFilled, textOf, type Line} from './table';
import type {RateMatcher} from './taxRates';
import {NO, NO_FIGURE, NO_LABEL, YES} from './values';
import {wordsIn} from './vocabulary';

export interface Column extends ImportColumn {
  decimalSign?: DecimalSign;
  inCents?: boolean;
  dateOrder?: DateOrder;
}

export type Layout = Partial<Record<ImportField, Column[]>>;

const MONEY = /[pP]rice$|^(stockValue|creditLimit|receivable|payable|balance)$/;
const IN_CENTS =
  /(?<!\b(and|with|without|no|dollars|euros|pounds|y|con|sin|pesos) )\b(cents|pence|centavos)$/i;

/** Whether a column of money is headed like `cost_cents`, and has only whole numbers. */
const isInCents = ({field, heading, index}: ImportColumn, lines: Line[]) =>
  MONEY.test(field ?? '') &&
  IN_CENTS.test(
    wordsIn(heading)
      .map(({text}) => text)
      .join(' '),
  ) &&
  !lines.some(({cells}) => /[.,]\d\d?\b/.test(textOf(cells[index])));

/** The columns of each field, each with the decimal sign that its figures use, or the order of its dates. */
export function layoutOf(
  columns: ImportColumn[],
  lines: Line[],
  stated?: DecimalSign,
  dateOrder?: DateOrder,
) {
  const shown = columns.map(({field, index}) =>
    field && FIGURES.includes(field)
      ? signsShown(
          lines
            .map(({cells}) => cells[index])
            .filter(cell => typeof cell === 'string'),
        )
      : [],
  );
  const [usual, other] = new Set(shown.flat());
  const layout: Layout = {};
  for (const column of columns) {
    if (!column.field) continue;
    const [own, rival] = shown[column.index] ?? [];
    // Beside prices such as 2.50 nobody writes a thousand as 1.000, nor as 1,000 beside 2,50.
    const likeTheRest = () =>
      !other &&
      FIGURES.some(field => field === column.field) &&
      !lines.some(({cells}) =>
        textOf(cells[column.index]).includes(usual === '.' ? ',' : '.'),
      );
    const decimalSign =
      (rival ? undefined : own) ??
      stated ??
      (likeTheRest() ? usual : undefined);
    (layout[column.field] ??= []).push({
      ...column,
      decimalSign,
      inCents: isInCents(column, lines),
      dateOrder:
        column.field === 'openingDate' || column.field === 'expiresOn'
          ? (orderShown(lines.map(({cells}) => textOf(cells[column.index]))) ??
            dateOrder)
          : undefined,
    });
  }
  return layout;
}

const NO_COLUMNS: readonly Column[] = [];

const WORKED_OUT: Column['field'][] = [
  'stock',
  'stockValue',
  'costPrice',
  'points',
];

const BARCODES: Column['field'][] = ['barcode', 'packBarcode'];
/** 4,006,381,333,931 or 4006381333931.00 */
const SHOWN_AS_NUMBER = /^(\d{1,3}(?:[\s.,']\d{3}){2,}|\d+)(?:[.,]00?)?$/;

/** Excel keeps this many digits of a number. */
const EXCEL_DIGITS = 15;
const SCIENTIFIC = /^\d([.,]\d+E\+?|E\+)\d+$/i;

/** What a spreadsheet shows for a formula that failed, or in a column that is too narrow. */
const ERROR_VALUE =
  /^#(N\/[AD]|[¡¿]?(REF|VALUE|VALOR|NAME|NOMBRE|DIV\/0|NUM|NULL|NULO|SPILL|CALC|ERROR)[!?]|#{3,})$/;

/** Enough of a phone number's end to know it with or without its prefixes. */
export const phoneKey = (phone: string) =>
  phoneDigits(phone).slice(-8).replace(/^0+/, '');

/** The apostrophe that keeps a cell from being a formula, and the invisible marks that come with pasted text. */
const UNSEEN = /^'(?=[=+\-@])|[\u200b\u200e\u200f\u202a-\u202e\ufeff]/g;
const HARD_SPACE = /[\u00a0\u202f]/g;

const LABELS = {
  name: boundedText(TEXT_LIMITS.name),
  code: boundedText(TEXT_LIMITS.code),
};

const SURNAME = /last|surname|family|apellido/i;

/** Reads one row's cells as values. One that is empty or cannot be read gives undefined, and the latter is a fault. */
export class Cells {
  readonly notes: Finding[] = [];
  readonly faults: Finding[] = [];
  readonly #layout: Layout;
  readonly #cells: Line['cells'];

  constructor(layout: Layout, {cells}: Line) {
    this.#layout = layout;
    this.#cells = cells;
  }

  columns(field: ImportField) {
    return this.#layout[field] ?? NO_COLUMNS;
  }

  finding(code: RemarkCode, {heading, index}: Column, other?: string): Finding {
    return {code, column: heading, value: this.#shown(index), other};
  }

  fault(code: RemarkCode, column: Column): undefined {
    this.faults.push(this.finding(code, column));
  }

  #shown(index: number) {
    return textOf(this.#cells[index])
      .replace(UNSEEN, '')
      .replace(HARD_SPACE, ' ');
  }

  textAt(column?: Column) {
    const cell = column && this.#cells[column.index];
    if (!column || !isFilled(cell)) return undefined;
    if (cell instanceof Date) return this.fault('became_date', column);
    const text = this.#shown(column.index);
    if (ERROR_VALUE.test(text)) return this.fault('error_value', column);
    return text || undefined;
  }

  /** Text in which every digit matters, such as a barcode or a phone number. */
  codeAt(column?: Column) {
    const text = this.textAt(column);
    if (!column || !text) return undefined;
    const cell = this.#cells[column.index];
    if (
      typeof cell === 'number'
        ? cell >= 10 ** EXCEL_DIGITS
        : SCIENTIFIC.test(text)
    )
      return this.fault('lost_digits', column);
    // Both '007 and ="007" are ways to make a spreadsheet keep the zeros.
    const code = text.replace(/^'(?=\d)|^="(.*)"$/, '$1');
    const digits =
      BARCODES.includes(column.field) && SHOWN_AS_NUMBER.exec(code)?.[1];
    return digits ? digits.replace(/\D/g, '') : code || undefined;
  }

  #spelledOut(text: string, column: Column) {
    const bare = bareFigure(text);
    if (NO_FIGURE.test(bare)) return undefined;
    const [figure, rival] = readFigure(bare, column.decimalSign);
    if (!figure || rival)
      return this.fault(rival ? 'unclear_number' : 'not_a_number', column);
    return figure;
  }

  /** `words` are those that may stand beside the figure, such as a percent sign. */
  figureAt(
    column: Column | undefined,
    places: number,
    words: RegExp | '' = '',
  ) {
    const text = this.textAt(column);
    if (!column || !text) return undefined;
    const cell = this.#cells[column.index];
    const isNumber = typeof cell === 'number';
    const figure = isNumber
      ? cell.toPrecision(EXCEL_DIGITS)
      : this.#spelledOut(text.replace(words, ''), column);
    if (!figure) return undefined;

    const exact = column.inCents ? dec(figure).times('0.01') : dec(figure);
    const rounded = exact.round(places);
    if (!rounded.eq(exact)) {
      // Spare places that a formula or a program worked out are rounded. Typed ones are a mistake.
      if (!isNumber && !WORKED_OUT.includes(column.field))
        return this.fault('too_many_decimals', column);
      this.notes.push(this.finding('rounded', column, rounded.toFixed()));
    }
    return rounded.toFixed();
  }

  /** A field's cell as a spreadsheet shows it. */
  shown(field: ImportField) {
    const [column] = this.columns(field);
    return column ? this.#shown(column.index) : '';
  }

  /** A day no later than `latest`. */
  day(field: ImportField, latest: Day) {
    const [column] = this.columns(field);
    if (!column || !isFilled(this.#cells[column.index])) return undefined;
    const text = this.#shown(column.index);
    if (NO_FIGURE.test(text)) return undefined;
    const [day, rival] = readDay(text, column.dateOrder);
    if (!day || rival)
      return this.fault(rival ? 'unclear_date' : 'not_a_date', column);
    return day > latest ? this.fault('future_date', column) : day;
  }

  /** Reads a value that is not worth losing the row for. If it cannot be read, that is only noted. */
  minor<Value>(read: () => Value) {
    const before = this.faults.length;
    const value = read();
    for (const fault of this.faults.splice(before))
      this.notes.push({...fault, code: 'unknown_word'});
    return value;
  }

  /** The first value among a field's columns. Any that differs from it is noted. */
  #first(
    field: ImportField,
    read: (column: Column) => string | undefined,
    keyOf = (value: string) => value,
  ) {
    let kept: string | undefined;
    for (const column of this.columns(field)) {
      const value = read(column);
      kept ??= value;
      if (value && kept && keyOf(value) !== keyOf(kept))
        this.notes.push(this.finding('one_kept', column, kept));
    }
    return kept;
  }

  text(field: ImportField) {
    return this.#first(field, column => this.textAt(column));
  }

  code(field: ImportField) {
    return this.#first(field, column => this.codeAt(column));
  }

  /** A name that only describes the record, such as its group's, and is not worth losing the row for. */
  label(field: ImportField, longest: keyof typeof LABELS = 'name') {
    const [column] = this.columns(field);
    if (!column) return undefined;
    return this.minor(() => {
      const text = this.textAt(column);
      if (!text || NO_LABEL.test(text)) return undefined;
      return (
        LABELS[longest].safeParse(text).data ?? this.fault('invalid', column)
      );
    });
  }

  phone() {
    return this.#first('phone', column => this.codeAt(column), phoneKey);
  }

  figure(field: ImportField, places: number, words?: RegExp) {
    return this.#first(field, column => this.figureAt(column, places, words));
  }

  figures(field: ImportField, places: number, words?: RegExp) {
    return this.columns(field).map(column =>
      this.figureAt(column, places, words),
    );
  }

  texts(field: ImportField) {
    return this.columns(field).flatMap(column => this.textAt(column) ?? []);
  }

  joined(field: ImportField, separator: string) {
    const parts = this.texts(field).map(text => text.replace(/,$/, ''));
    return parts.join(separator) || undefined;
  }

  /** The name in a field, and any person's that is given in parts. A lone surname completes the name. */
  names(field: ImportField) {
    const name = this.text(field);
    const person = this.joined('personName', ' ');
    const isSurname = this.columns('personName').every(({heading}) =>
      SURNAME.test(heading),
    );
    return name && person && isSurname
      ? {name: `${name} ${person}`}
      : {name: name ?? person, person};
  }

  /** The meaning whose pattern the cell matches, in any letter case and without accents. */
  choice<Meaning>(field: ImportField, meanings: [RegExp, Meaning][]) {
    const [column] = this.columns(field);
    const text = this.textAt(column);
    if (!column || !text) return undefined;
    const word = fold(text);
    const match = meanings.find(([pattern]) => pattern.test(word));
    if (!match) this.notes.push(this.finding('unknown_word', column));
    return match?.[1];
  }

  yesOrNo(field: ImportField) {
    return this.choice(field, [
      [YES, true],
      [NO, false],
    ]);
  }

  active() {
    return (
      this.yesOrNo('active') ??
      this.choice('inactive', [
        [YES, false],
        [NO, true],
      ])
    );
  }

  taxRateId(ratesMeantBy: RateMatcher) {
    const [column] = this.columns('taxRateId');
    const text = this.textAt(column);
    if (!column || !text) return undefined;
    const ids = ratesMeantBy(text);
    if (ids.length === 1) return ids[0];
    return this.fault(
      ids.length > 1 ? 'several_rates' : 'unknown_rate',
      column,
    );
  }
}
