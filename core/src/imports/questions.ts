import type {ColumnChoices} from './columns';
import {FIGURES, maySet, type ImportField, type ImportKind} from './fields';
import {withoutRemarks} from './headings';
import type {ImportQuestion, LeftOverColumn} from './preview';
import {mostly, saysSomething, type Sampled} from './samples';
import {
  hasLetter,
  isFigure,
  NO_FIGURE,
  WITH_OR_WITHOUT,
  type CellTest,
} from './values';
import {gistOf} from './vocabulary';
import {quoted} from './wording';

/** The fields to ask about if no column has them, each with the fields that can replace it. */
const VITAL: Record<ImportKind, [ImportQuestion['field'], ...ImportField[]][]> =
  {
    products: [
      ['name'],
      ['retailPrice'],
      ['costPrice', 'stockValue'],
      ['stock'],
    ],
    partners: [
      ['name', 'personName'],
      ['balance', 'receivable', 'payable'],
    ],
    cards: [['holder', 'personName'], ['balance']],
    prices: [],
  };

const MONEY =
  /\b(price|cost|list|retail|wholesale|offer|value|balance|owed|overdue|receivable|payable)\b/;
const COUNT = /\b(stock|qty|available|balance)\b/;
/** A figure with one of these words is no money or stock, unless its heading also says that it is. */
const OTHER_FIGURE =
  /\b(unrelated|expiry|dated|department|shelf|email|sku|reference|number|spec|size|tax|discount|active|inactive|status|published|kind|category|group|address|day|term|point|min|max|reorder|order)\b/;
/** With one of these it is neither, whatever else its heading says. */
const NO_AMOUNT = /\b(code|id|barcode|phone|option|percent|whether)\b/;
const STOCK_LIMIT = /\b(min|max|reorder|order|alert)\b/;

/** Looser than a figure, so that a currency or a unit that we do not know hides no column. `A01` is a code. */
const mayBeFigure: CellTest = text =>
  /^(?![A-Z]+0\d)\D{0,5}\d[\d\s.,'’]*[^\d%]{0,8}$/.test(text);

/** Any column of figures could hold money or stock, unless its heading says that it holds something else. */
function couldHold(field: ImportField, column: Sampled) {
  const {heading, gist, values} = column;
  if (field === 'name' || field === 'holder')
    return values.some(value => hasLetter(value) && !isFigure(value));
  const says = (words: RegExp) => words.test(gist.meanings.join(' '));
  if (says(NO_AMOUNT) || !saysSomething(column)) return false;
  const isMoney = says(MONEY) || (says(/tax/) && WITH_OR_WITHOUT.test(heading));
  const isCount = says(COUNT) && !says(STOCK_LIMIT);
  if (!isMoney && !isCount)
    return (
      !says(OTHER_FIGURE) &&
      mostly(column, text => mayBeFigure(text) || NO_FIGURE.test(text))
    );
  const wantsCount = field === 'stock' || field === 'costQty';
  return (wantsCount ? isCount : isMoney) && values.some(mayBeFigure);
}

/** Whether a figure's column was taken in spite of a word that we do not know. */
const isGuess = ({field, heading, place}: Sampled) =>
  FIGURES.some(figure => figure === field) &&
  !place &&
  gistOf(withoutRemarks(heading)).hasUnknown;

/** Fewer rows than this may well be one of each. */
const ROWS_TO_JUDGE_BY = 5;

/** A quantity that is mostly one figure, and is not called stock, may be what each price is for, or a rate. */
const isUnlikelyStock = (column: Sampled) =>
  column.field === 'stock' &&
  !column.place &&
  !/stock|current|available|balance|opening/.test(
    column.gist.meanings.join(),
  ) &&
  column.values.length >= ROWS_TO_JUDGE_BY &&
  [...new Set(column.values)].some(
    usual => /[1-9]/.test(usual) && mostly(column, value => value === usual),
  );

/** Names that most of the rows lack, or one name for them all, where no other column makes up for it. */
const isUnlikelyName = ({field, values}: Sampled, columns: Sampled[]) =>
  field === 'name' &&
  !columns.some(
    other => other.field === 'handle' || other.field === 'personName',
  ) &&
  (columns.some(
    other => other.field && other.values.length > values.length * 2,
  ) ||
    (values.length >= ROWS_TO_JUDGE_BY && new Set(values).size === 1));

/** Beside a pack's size, with no unit and nothing else about the pack, a price may be for one or for all. */
function packQuestion(columns: Sampled[], mapping: object): ImportQuestion[] {
  const [size, other] = columns.filter(
    ({field}) => field === 'unit' || field?.startsWith('pack'),
  );
  const isUnclear = columns.some(
    ({field, gist}) =>
      field?.endsWith('Price') && !/unit|rate|pack/.test(gist.meanings.join()),
  );
  return size?.field === 'packFactor' &&
    !(size.index in mapping) &&
    !other &&
    isUnclear
    ? [{field: 'packFactor', columns: [shown(size)]}]
    : [];
}

/** Where a list has no names, its records can go by their numbers. */
const isNumbering = ({gist, values}: Sampled) =>
  values.length > 0 && /\b(number|code|id)\b/.test(gist.meanings.join());

/** On a supplier's list, the price is our cost. */
const isBarePrice = ({field, gist}: Sampled) =>
  field === 'retailPrice' &&
  !/retail|selling|sale|regular|list/.test(gist.meanings.join());

const VALUES_SHOWN = 3;

const shown = ({index, heading, values}: Sampled) => ({
  index,
  heading,
  values: [...new Set(values)].slice(0, VALUES_SHOWN).map(quoted),
});

/** The vital fields that have no column or only a guess, each with the columns that could hold it. */
export function questionsAbout(
  kind: ImportKind,
  columns: Sampled[],
  {roles, mapping = {}}: ColumnChoices,
): ImportQuestion[] {
  const unused = columns.filter(
    ({field, forbidden, index}) => !field && !forbidden && !(index in mapping),
  );
  const questions = VITAL[kind].flatMap(fields => {
    const [field] = fields;
    const held = columns.find(({field}) => field && fields.includes(field));
    if (!maySet(roles, kind, field)) return [];
    const taken = held?.field === field && !(held.index in mapping) && held;
    const isUnlikely = taken && isUnlikelyStock(taken);
    const lacksNames = taken && isUnlikelyName(taken, columns);
    const guess =
      taken && (isUnlikely || lacksNames || isGuess(taken)) && taken;
    if (held && !guess) return [];
    // A wholesaler may have the names under Model, and a text for a few items under Description.
    const specs = columns.filter(({field}) => lacksNames && field === 'spec');
    const offered = [...specs, ...unused].filter(column =>
      couldHold(field, column),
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
    return {field, columns: offered.map(shown)};
  });
  return [...questions, ...packQuestion(columns, mapping)];
}

/** The fields that a column left over may be put to. */
function usesIn(
  kind: ImportKind,
  has: (field: ImportField) => boolean,
): ImportField[] {
  if (kind === 'prices') return ['price'];
  if (kind !== 'products')
    return has('receivable') || has('payable')
      ? ['receivable', 'payable']
      : ['balance'];
  const uses: ImportField[] = [
    'retailPrice',
    'wholesalePrice',
    'costPrice',
    'stock',
  ];
  if (has('stock')) uses.push('stockValue');
  if (has('costPrice')) uses.push('costQty');
  return uses;
}

/** Every column that could hold a price, cost, stock or debt, and that is neither imported nor ruled out by the user. */
export function leftOverIn(
  kind: ImportKind,
  columns: Sampled[],
  {roles, mapping = {}}: ColumnChoices,
): LeftOverColumn[] {
  const uses = usesIn(kind, field =>
    columns.some(column => column.field === field && column.values.length > 0),
  ).filter(field => maySet(roles, kind, field));
  return columns.flatMap(column => {
    // Beside a receivable or a payable, a plain balance is not read.
    const isRead =
      column.field === 'balance' ? uses.includes('balance') : column.field;
    if (isRead || column.forbidden || column.index in mapping) return [];
    const fields = uses.filter(field => couldHold(field, column));
    return fields.length > 0 ? {...shown(column), fields} : [];
  });
}
