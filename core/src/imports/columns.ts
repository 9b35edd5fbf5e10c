import {invalid} from '../api/errors';
import type {ImportColumn, ImportOptions} from '../api/imports';
import {codeKey} from '../records/rules';
import type {Roles} from '../roles/roles';
import {isWord, plainHeadings} from './dialects';
import {
  FIELDS,
  maySet,
  PACK_FIELDS,
  type Field,
  type ImportKind,
} from './fields';
import {headingKey, isKnownHeading, knownHeadings} from './headings';
import {best, isFilled, textOf, type Table} from './table';
import {quoted} from './wording';

/** Fields that take every column that fits. The others take the one that fits best. */
const REPEATABLE: Field[] = [
  'barcode',
  'spec',
  'variant',
  'personName',
  'phone',
  'address',
  ...PACK_FIELDS,
];

/** Fields that may have a column for each shop or warehouse. */
const BY_PLACE: Field[] = [
  'stock',
  'stockValue',
  'minStock',
  'maxStock',
  'costPrice',
  'retailPrice',
  'wholesalePrice',
];

const IN_BRACKETS = /^(.+?)[[【](.+)[\]】]$/s;
const SQUARE_STOCK = /^(current quantity|cantidad actual) (.+)$/i;
const A_WAREHOUSE =
  /^((warehouse|store|shop|almac[eé]n|bodega|tienda|仓库|门店) ?\d+|(?!默认|所).+仓库?)$/i;
const SHORT_REMARK = /[(（][^)）]{0,20}[)）]/g;

/** One way to read a heading. */
interface Reading {
  key: string;
  place: string | null;
}

const reading = (words: string, place?: string): Reading => ({
  key: headingKey(words),
  place: place?.trim() ?? null,
});

/** The ways to read a column's heading, surest first. `places` are those that it may name without brackets. */
function readingsOf(
  kind: ImportKind,
  heading: string,
  example: string,
  places: string[],
): Reading[] {
  const whole = reading(heading);
  if (A_WAREHOUSE.test(heading))
    return isWord(example)
      ? [reading('warehouse')]
      : [reading('stock', heading)];
  const [, words, place] =
    IN_BRACKETS.exec(heading) ?? SQUARE_STOCK.exec(heading) ?? [];
  if (words) return [reading(words, place), reading(words)];
  // "Stock (min)" is no stock, and "Wholesale price" is not the price in a warehouse called Wholesale.
  if (isKnownHeading(kind, whole.key)) return [whole];
  const text = codeKey(heading);
  return [
    whole,
    ...places
      .filter(name => text.includes(codeKey(name)))
      .map(name => reading(text.replace(codeKey(name), '') || 'stock', name)),
    reading(heading.replace(SHORT_REMARK, '')),
  ];
}

interface Candidate extends ImportColumn {
  readings: Reading[];
}

/** Gives a field to the free columns whose headings fit it. */
function assign(
  kind: ImportKind,
  field: Field,
  free: Candidate[],
  chosen: Candidate[],
) {
  const known = knownHeadings(kind, field);
  const fits = free.flatMap(column => {
    const fit = column.readings.find(
      ({key, place}) =>
        known.includes(key) && (!place || BY_PLACE.includes(field)),
    );
    if (!fit) return [];
    const doubt =
      known.indexOf(fit.key) + (fit === column.readings[0] ? 0 : 0.5);
    return {column, place: fit.place, doubt};
  });
  const placed = fits.filter(fit => fit.place);
  const plain = fits.filter(fit => !fit.place);
  // Beside the stock of each place, a plain column is their total.
  const isTotal = placed.length > 0 && !field.endsWith('Price');
  const surest =
    chosen.length > 0 || isTotal ? undefined : best(plain, fit => -fit.doubt);
  const taken = REPEATABLE.includes(field)
    ? fits
    : [...placed, ...(surest ? [surest] : [])];
  for (const {column, place} of taken) Object.assign(column, {field, place});
}

/** Each column of stock needs a place of its own. Failing any other, its heading is one. */
function separateStock(columns: Candidate[]) {
  const stock = columns.filter(column => column.field === 'stock');
  const seen = new Set<string>();
  for (const column of stock.length > 1 ? stock : []) {
    column.place ??= column.heading;
    const key = codeKey(column.place);
    if (seen.has(key)) column.field = null;
    seen.add(key);
  }
}

interface Circumstances extends Pick<ImportOptions, 'mapping'> {
  roles: Roles;
  warehouseNames: string[];
}

/** What each column holds: as the user says, or else as its heading suggests. */
export function understandColumns(
  kind: ImportKind,
  {header, lines}: Table,
  {roles, warehouseNames, mapping = {}}: Circumstances,
): ImportColumn[] {
  const fields: readonly Field[] = FIELDS[kind];
  const headings = header.cells.map(textOf);
  for (const [index, field] of Object.entries(mapping))
    if (Number(index) >= headings.length || (field && !fields.includes(field)))
      throw invalid({[`mapping.${index}`]: 'invalid'});

  const places = [
    ...warehouseNames,
    ...headings.flatMap(heading => SQUARE_STOCK.exec(heading)?.[2] ?? []),
  ];
  const plainHeading = plainHeadings(kind, headings);
  const columns = headings.map((heading, index): Candidate => {
    const example = textOf(
      lines.find(({cells}) => isFilled(cells[index]))?.cells[index],
    );
    const readings = readingsOf(
      kind,
      plainHeading(index, example),
      example,
      places,
    );
    const field = mapping[index] ?? null;
    const named =
      field && BY_PLACE.includes(field)
        ? readings.find(({place}) => place)
        : undefined;
    return {
      index,
      heading,
      field,
      place: named?.place ?? null,
      forbidden: false,
      example: quoted(example),
      readings,
    };
  });

  for (const field of fields)
    assign(
      kind,
      field,
      columns.filter(column => !column.field && !(column.index in mapping)),
      columns.filter(column => column.field === field),
    );
  separateStock(columns);

  return columns.map(({readings, ...column}) =>
    column.field && !maySet(roles, kind, column.field)
      ? {...column, field: null, forbidden: true}
      : column,
  );
}
