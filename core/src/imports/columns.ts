import {invalid} from '../checks/refusal';
import {codeKey} from '../records/rules';
import type {TaxRate} from '../records/schemas';
import type {Roles} from '../roles/roles';
import {
  FIELDS,
  maySet,
  PACK_FIELDS,
  type ImportField,
  type ImportKind,
} from './fields';
import {
  fieldsInTurn,
  isKnownHeading,
  patternsFor,
  type HeadingPattern,
} from './headings';
import type {ImportOptions} from './options';
import {placesIn, readingsOf} from './placesInHeadings';
import {mostly, sampleOf, saysSomething, type Sampled} from './samples';
import {best, textOf, type Table} from './table';
import {rateMatcher} from './taxRates';
import {
  hasDigit,
  hasLetter,
  isCode,
  isExpiry,
  isFigure,
  isName,
  WITH_OR_WITHOUT,
} from './values';
import {gistOf, wordsIn, type Gist} from './vocabulary';
import {quoted} from './wording';

/** Fields that take every column that fits. The others take the one that fits best. */
const REPEATABLE: ImportField[] = [
  'barcode',
  'spec',
  'variant',
  'groupId',
  'personName',
  'phone',
  'address',
  ...PACK_FIELDS,
];

/** Fields that may have a column for each shop or warehouse. */
const BY_PLACE: ImportField[] = [
  'stock',
  'stockValue',
  'minStock',
  'maxStock',
  'costPrice',
  'retailPrice',
  'wholesalePrice',
];

const isOpening = ({meanings}: Gist) => meanings.includes('opening');

const spelling = ({heading}: Sampled) =>
  wordsIn(heading)
    .map(({text}) => text.toLowerCase())
    .join(' ');

/** Beside `Qty out`, `Qty in` is what was received, and not what is left. */
function isInward(column: Sampled, columns: Sampled[]) {
  const own = spelling(column);
  const outward = own.replace(/\bin\b/, 'out');
  return (
    /\bin$|^in (?!stock)/.test(own) &&
    columns.some(other => spelling(other) === outward)
  );
}

/** `U$S` and `Stock (EUR)` count no units. */
const IN_MONEY = /\p{Sc}|\b(usd|eur|gbp|mxn|inr|cny|rmb)\b|[(（]元/iu;

/** Figures under `Each`, `1 kg` or `Case` may be its price, where those under `Units` are a count. */
function mayBeItsPrice(column: Sampled) {
  const measure = column.gist.meanings.join();
  return (
    column.values.length > 0 &&
    (measure === 'unit' || measure === 'pack') &&
    !/[a-z]s\b/i.test(column.heading) &&
    mostly(column, isFigure)
  );
}

/** Under a bare `No.`, small numbers that go up by one only count the rows. */
const countsRows = ({gist, values}: Sampled) =>
  gist.meanings.join() === 'number' &&
  /^\d{1,3}\.?$/.test(values.find(hasDigit) ?? '') &&
  values.filter((value, at) => Number(value) !== Number(values[at - 1]) + 1)
    .length <= Math.ceil(values.length / 2);

/** Whether a column's cells, and the other columns, bear out a pattern that its heading fits. */
function bearsOut(
  column: Sampled,
  columns: Sampled[],
  {field, holds, isExact, rank, beside, unless, harmless}: HeadingPattern,
  {hasUnknown}: Gist,
) {
  const isNeighbour = (other: Sampled) =>
    other !== column &&
    // A value that goes with the selling price is not what the stock cost.
    other.field !== 'retailPrice' &&
    saysSomething(other) &&
    other.gist.meanings.some(meaning => meaning === beside) &&
    other.gist.meanings.every(meaning =>
      [beside, 'stock', 'balance', 'total', ...harmless].includes(meaning),
    );
  if (beside && !columns.some(isNeighbour)) return false;
  if (unless && columns.some(({gist}) => gist.meanings.includes(unless)))
    return false;
  // Credit days are counted from the date, so a due date would be late twice over.
  if (field === 'openingDate' && /\bdue\b/.test(spelling(column))) return false;
  // A list price is no price list, and "Tax excluded" says the opposite of "Tax included".
  if (field === 'priceListId' && /^(list price|precio)/.test(spelling(column)))
    return false;
  if (
    field === 'taxIncluded' &&
    /\b(ex|without|sin\b)|不含/.test(spelling(column))
  )
    return false;
  if (mayBeItsPrice(column)) return false;
  if (
    field === 'stock' &&
    (isInward(column, columns) || IN_MONEY.test(column.heading))
  )
    return false;
  if (field === 'costQty' && !columns.some(({field}) => field === 'costPrice'))
    return false;

  // A batch is some stock with a date. Under such a heading may also stand a shelf life, or a yes or no.
  const has = (wanted: ImportField) =>
    columns.some(one => one.field === wanted);
  if (field === 'lot') return has('expiresOn');
  if (field === 'expiresOn')
    return (
      has('stock') &&
      (column.values.length === 0 || column.values.some(isExpiry))
    );

  // What the stock began at is not what today's is worth.
  const isValued = (other: Sampled) =>
    other.field === 'stock' && isOpening(other.gist) === isOpening(column.gist);
  if (field === 'stockValue' && !columns.some(isValued)) return false;

  const {values} = column;
  if (!holds || values.length === 0) return true;
  // One matching cell is enough, or a lone "Supplier" among many "Retail" and "Trade" would become a customer.
  if (field === 'kind') return values.some(holds);
  // A number may be a count, as in "# Variants". Codes differ about as often as names do.
  if (field === 'code' && column.gist.meanings.includes('number')) {
    if (countsRows(column)) return false;
    const names = new Set(
      columns.find(other => other.field === 'name')?.values,
    );
    if (new Set(values).size * 3 <= Math.min(names.size, values.length))
      return false;
  }
  const isDoubtful = hasUnknown || (isExact && rank > 0);
  if (!isDoubtful) return holds !== isFigure || values.some(hasDigit);
  const mustDiffer = holds === isCode || (holds === isName && hasUnknown);
  return (
    mostly(column, holds) &&
    (!mustDiffer || new Set(values).size * 3 > values.length)
  );
}

/** Of the columns that fit a field, the one with the least doubt gets it. */
function doubtOf(column: Sampled, pattern: HeadingPattern, read: Gist) {
  const {field, holds, meanings, rank} = pattern;
  const saysWhoseName = field === 'name' && meanings.length > 1;
  const reasons: [boolean, number][] = [
    [read.hasUnknown, saysWhoseName ? 2 : 100],
    [holds === isFigure && column.values.length === 0, 75],
    // Our opening figure is the old program's current balance, not its opening balance.
    [isOpening(read), 50],
    [field.endsWith('Price') && !saysSomething(column), 20],
    [holds === isName && !mostly(column, hasLetter), 4],
    [read.meanings.length > meanings.length, 0.5],
  ];
  return reasons.reduce(
    (doubt, [applies, penalty]) => doubt + (applies ? penalty : 0),
    rank,
  );
}

const WHOLE_PERCENT = /^[1-9]\d?\s?%?$/;

/** Under a bare `VAT` may stand an amount, so there the cells must look like rates. A company without rates reads none. */
function holdsRates(column: Sampled, rates: TaxRate[]) {
  if (rates.length === 0 || WITH_OR_WITHOUT.test(column.heading)) return false;
  const ratesMeantBy = rateMatcher(rates);
  const isRate = (text: string) =>
    WHOLE_PERCENT.test(text) || Boolean(ratesMeantBy(text)[0]);
  return (
    column.gist.meanings.some(word => word === 'rate' || word === 'percent') ||
    (column.values.some(isRate) &&
      mostly(column, text => isRate(text) || ratesMeantBy(text).length > 0))
  );
}

interface Fit {
  column: Sampled;
  place: string | null;
  doubt: number;
}

/** Gives a field to the columns that fit it. `isTaken` if the user has given it to one. */
function assign(field: ImportField, fits: Fit[], isTaken: boolean) {
  const surestIn = (place: string | null) =>
    best(
      fits.filter(fit => fit.place === place),
      fit => -fit.doubt,
    ) ?? [];
  const places = new Set(fits.map(({place}) => place));
  // Beside the stock of each place, a plain column is their total.
  if (isTaken || (places.size > 1 && !field.endsWith('Price')))
    places.delete(null);
  const taken = REPEATABLE.includes(field)
    ? fits
    : [...places].flatMap(surestIn);
  for (const {column, place} of taken) Object.assign(column, {field, place});
}

/** Each column of stock needs a place of its own. Failing any other, its heading is one. */
function separateStock(columns: Sampled[]) {
  const stock = columns.filter(column => column.field === 'stock');
  const seen = new Set<string>();
  for (const column of stock.length > 1 ? stock : []) {
    column.place ??= column.heading;
    const key = codeKey(column.place);
    if (seen.has(key)) column.field = null;
    seen.add(key);
  }
}

/** Of several columns of groups, as in `Department, Category`, the wider is the group and the next the sub-group. */
function separateGroups(columns: Sampled[], mapping: object) {
  const fineness = ({values, index, gist}: Sampled) => {
    if (index in mapping) return 0;
    if (values.length === 0) return 3;
    return gist.meanings.includes('department') ? 1 : 2;
  };
  const [, ...finer] = columns
    .filter(({field}) => field === 'groupId')
    .sort((a, b) => fineness(a) - fineness(b) || a.index - b.index);
  for (const column of finer)
    column.field =
      column.values.length === 0 ||
      columns.some(({field}) => field === 'subGroup')
        ? null
        : 'subGroup';
}

/** What the user has said of the columns, and the roles that limit what they may hold. */
export interface ColumnChoices extends Pick<ImportOptions, 'mapping'> {
  roles: Roles;
}

/** What each column holds: as the user says, or else as its heading and its cells suggest. */
export function understandColumns(
  kind: ImportKind,
  {header, lines}: Table,
  {
    roles,
    warehouseNames,
    taxRates = [],
    isPriceList = () => false,
    mapping = {},
  }: ColumnChoices & {
    warehouseNames: string[];
    taxRates?: TaxRate[];
    isPriceList?(name: string): boolean;
  },
): Sampled[] {
  const fields: readonly ImportField[] = FIELDS[kind];
  for (const [index, field] of Object.entries(mapping))
    if (
      Number(index) >= header.cells.length ||
      (field && !fields.includes(field))
    )
      throw invalid({[`mapping.${index}`]: 'invalid'});

  const columns = header.cells.map(textOf).map((heading, index): Sampled => {
    const values = sampleOf(lines, index);
    const headsList =
      !(index in mapping) &&
      isPriceList(heading) &&
      !isKnownHeading(kind, heading);
    return {
      index,
      heading,
      field: mapping[index] ?? (headsList ? 'price' : null),
      place: null,
      forbidden: false,
      example: quoted(values[0] ?? ''),
      values,
      gist: gistOf(heading),
    };
  });
  const has = (field: ImportField) =>
    columns.some(column => column.field === field);

  const places = placesIn(columns, warehouseNames);
  const possible = columns.flatMap(column => {
    const readings = readingsOf(kind, column.heading, places);
    if (column.field && BY_PLACE.includes(column.field))
      column.place = readings[0]?.place ?? null;
    return (column.index in mapping ? [] : readings).flatMap(read =>
      patternsFor(kind, read)
        .filter(({field}) => !read.place || BY_PLACE.includes(field))
        .map(pattern => ({column, pattern, read})),
    );
  });

  for (const field of fieldsInTurn(kind)) {
    const fits = new Map<Sampled, Fit>();
    for (const {column, pattern, read} of possible) {
      if (pattern.field !== field || column.field || fits.has(column)) continue;
      if (!bearsOut(column, columns, pattern, read)) continue;
      if (field === 'taxRateId' && !holdsRates(column, taxRates)) continue;
      const doubt = doubtOf(column, pattern, read);
      fits.set(column, {column, place: read.place, doubt});
    }
    assign(field, [...fits.values()], has(field));
    // With no size there is no pack, and its columns are free for other fields.
    if (field === 'packRetailPrice' && !has('packFactor'))
      for (const column of columns)
        if (column.field?.startsWith('pack') && !(column.index in mapping))
          column.field = null;
  }
  separateStock(columns);
  separateGroups(columns, mapping);

  return columns.map(column =>
    column.field && !maySet(roles, kind, column.field)
      ? {...column, field: null, forbidden: true}
      : column,
  );
}
