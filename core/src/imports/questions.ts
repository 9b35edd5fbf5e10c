import type {Roles} from '../roles/roles';
import {FIGURES, maySet, type Field, type ImportKind} from './fields';
import {withoutRemarks} from './headings';
import type {ImportOptions} from './options';
import type {ImportQuestion} from './preview';
import {mostly, saysSomething, type Sampled} from './samples';
import {hasLetter, isFigure, type Look} from './values';
import {gistOf} from './vocabulary';
import {quoted} from './wording';

/** What no list should lose unasked: each field, and those that do as well in its place. */
const VITAL: Record<ImportKind, [ImportQuestion['field'], ...Field[]][]> = {
  products: [
    ['name'],
    ['retailPrice'],
    ['wholesalePrice'],
    ['costPrice', 'stockValue'],
    ['stock'],
  ],
  partners: [
    ['name', 'personName'],
    ['balance', 'receivable', 'payable'],
  ],
  cards: [['holder', 'personName'], ['balance']],
};

/** Words that show a column of figures to be no price, stock or debt, unless one of the next is there too. */
const OTHER_FIGURES =
  /\b(unrelated|code|sku|reference|number|id|barcode|spec|size|option|tax|percent|discount|whether|active|inactive|status|published|kind|category|group|phone|address|day|term|point|min|max|reorder|order|level)\b/;
const MONEY = /\b(price|cost|list|balance|owed|receivable|payable)\b/;
const NO_MONEY = /\b(qty|day)\b/;
/** All that the heading of a second selling price says, as in `Price B` or `Tarifa 2`. */
const PRICE_LEVEL = ['price', 'selling', 'level', 'unit'];

/** Looser than a figure, so that a currency or a unit that we do not know hides no column. `A01` is a code. */
const mayBeFigure: Look = text =>
  /^(?![A-Z]+0\d)\D{0,5}\d[\d\s.,'’]*[^\d%]{0,8}$/.test(text);

const hasFigures = (column: Sampled) =>
  saysSomething(column) && mostly(column, mayBeFigure);

function couldHold(field: Field, column: Sampled) {
  if (field === 'name' || field === 'holder')
    return column.values.some(value => hasLetter(value) && !isFigure(value));
  if (field === 'wholesalePrice')
    return (
      hasFigures(column) &&
      column.gist.meanings.includes('price') &&
      column.gist.meanings.every(meaning => PRICE_LEVEL.includes(meaning))
    );
  const meanings = column.gist.meanings.join(' ');
  if (field !== 'stock' && NO_MONEY.test(meanings)) return false;
  const isMoney = MONEY.test(meanings);
  return (
    hasFigures(column) &&
    (isMoney ? field !== 'stock' : !OTHER_FIGURES.test(meanings))
  );
}

/** Where stock has a column for each place, whether an unused one is headed in the same way. */
function isAnotherPlace({field, heading, place}: Sampled, column: Sampled) {
  if (field !== 'stock' || !place) return false;
  const [start = ''] = heading.split(place);
  if (start && column.heading.startsWith(start)) return hasFigures(column);
  // Without brackets the place is only a guess: "Stock blocked" may stand beside the real stock.
  return (
    !/[[【]/.test(start) && column.gist.hasUnknown && couldHold(field, column)
  );
}

/** Whether a figure's column was taken in spite of a word that we do not know. */
const isGuess = ({field, heading, place}: Sampled) =>
  FIGURES.some(figure => figure === field) &&
  !place &&
  gistOf(withoutRemarks(heading)).hasUnknown;

/** Fewer rows than this may well be one of each. */
const ROWS_TO_JUDGE_BY = 5;

/** A quantity that is mostly 1, and is not called stock, may be what each price is for. */
const mayBePricedQuantity = (column: Sampled) =>
  column.field === 'stock' &&
  !column.place &&
  !/stock|current|available|balance|opening/.test(
    column.gist.meanings.join(),
  ) &&
  column.values.length >= ROWS_TO_JUDGE_BY &&
  mostly(column, value => /^1([.,]00?)?$/.test(value));

/** Where a list has no names, its records can go by their numbers. */
const isNumbering = ({gist, values}: Sampled) =>
  values.length > 0 && /\b(number|code|id)\b/.test(gist.meanings.join());

/** On a supplier's list, the price is our cost. */
const isBarePrice = ({field, gist}: Sampled) =>
  field === 'retailPrice' &&
  !/retail|selling|sale|regular|list/.test(gist.meanings.join());

const VALUES_SHOWN = 3;

/** The vital fields that have no column or only a guess, each with the columns that could hold it. */
export function questionsAbout(
  kind: ImportKind,
  columns: Sampled[],
  {roles, mapping = {}}: Pick<ImportOptions, 'mapping'> & {roles: Roles},
): ImportQuestion[] {
  const unused = columns.filter(
    ({field, forbidden, index}) => !field && !forbidden && !(index in mapping),
  );
  return VITAL[kind].flatMap(fields => {
    const [field] = fields;
    const held = columns.find(({field}) => field && fields.includes(field));
    if (!maySet(roles, kind, field)) return [];
    const hasPrice = columns.some(({field}) => field === 'retailPrice');
    if (field === 'wholesalePrice' && !hasPrice) return [];
    const taken = held?.field === field && !(held.index in mapping) && held;
    const isUnlikely = taken && mayBePricedQuantity(taken);
    const guess = taken && (isUnlikely || isGuess(taken)) && taken;
    const offered = unused.filter(column =>
      held && !guess ? isAnotherPlace(held, column) : couldHold(field, column),
    );
    if (field === 'name' && !held && offered.length === 0)
      offered.push(...unused.filter(isNumbering));
    if (offered.length === 0 && !isUnlikely) return [];
    if (guess) offered.unshift(guess);
    if (field === 'costPrice')
      offered.push(
        ...columns.filter(
          column => !(column.index in mapping) && isBarePrice(column),
        ),
      );
    return {
      field,
      columns: offered.map(({index, heading, values}) => ({
        index,
        heading,
        values: [...new Set(values)].slice(0, VALUES_SHOWN).map(quoted),
      })),
    };
  });
}
