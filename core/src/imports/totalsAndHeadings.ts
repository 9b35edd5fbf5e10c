import type {Column, Layout} from './cells';
import {FIGURES, PLACING_FIELDS} from './fields';
import {bareFigure, readFigure} from './figures';
import {groupsIn, isNil} from './stockGroups';
import {isFilled, textOf, type Line} from './table';
import {A_WORD, DEBIT_OR_CREDIT, isFigure} from './values';
import {gistOf} from './vocabulary';

const TOTAL =
  '(?:(?:grand |gran |sub[- ]?)?total(?:s|es)?|suma?|[合总小共]\\s*计)';
const BARE_TOTAL = new RegExp(`^${TOTAL}( general)?\\s*[:：]?$`, 'i');
const SUM = `(?:${TOTAL}|balance|due|outstanding|saldo|余额|欠款)`;
const WITH_TOTAL = new RegExp(`^${SUM}(?![a-z])|(?<![a-z])${SUM}[:：]?$`, 'i');
/** "Total for Ana", below Ana's rows. */
const TOTAL_OF = new RegExp(`^${TOTAL}(?: for| del?)?[\\s:：-]+(.+)`, 'i');
/** "Vendor (3)", above its three rows. */
const COUNTED = /\((\d+)\)$/;

const MARKED = /\(\d+\)$|[:：]$|^[-=*【]/;

const CAPTION = /[:：]/;
/** A sentence, a caption such as "Printed by:", a date or a page's number. */
const NO_NAME =
  /^(\S+\s+){4}\S|[:：!！。]|^[-=*]|\d[-/.]\d+[-/.]\d|^(page|p[aá]g(ina|\.)?|第)\s*\d/i;

export const isBareTotal = (text: string) => BARE_TOTAL.test(text);

const width = (line?: Line) => line?.cells.filter(isFilled).length ?? 0;
const isInCapitals = (text = '') =>
  /\p{Lu}{3}/u.test(text) && !/\p{Ll}/u.test(text);

function namesKind(label: string) {
  const {meanings, hasUnknown} = gistOf(label);
  return !hasUnknown && /^(customer|supplier)$/.test(meanings.join());
}

type Suspects = Map<
  Line,
  {label: string; isHeading: boolean; isProven?: boolean}
>;

/** The lone texts and captions below a list's last figure, from its total or from the first that reads like no name. */
function* footerOf(lines: Line[], figures: Column[], suspects: Suspects) {
  const hasFigure = ({cells}: Line) =>
    figures.some(({index}) => isFigure(textOf(cells[index])));
  const end = lines
    .map(figures.length > 0 ? hasFigure : line => width(line) > 1)
    .lastIndexOf(true);
  const last = lines[end];
  if (!last) return;
  let hasBegun = suspects.get(last)?.isHeading === false;
  for (const line of lines.slice(end + 1)) {
    const texts = line.cells.filter(isFilled).map(textOf);
    const [first = '', second] = texts;
    const isText = second ? CAPTION.test(first) : A_WORD.test(first);
    hasBegun ||= isText && NO_NAME.test(first);
    if (isText && hasBegun) yield [line, texts.join(' ')] as const;
  }
}

/**
 * The rows that seem to sum up the rows above, to head those below or to close the list. Such a
 * row has one label and no code or phone, but so may "Total Energies", so there must be a further sign.
 */
export function findTotalsAndHeadings(lines: Line[], layout: Layout) {
  const columns = Object.values(layout).flat();
  const figures = columns.filter(({field}) => field && FIGURES.includes(field));
  const placing = columns.filter(({field}) =>
    PLACING_FIELDS.includes(field ?? ''),
  );
  const texts = columns.filter(
    column => !figures.includes(column) && !placing.includes(column),
  );
  const textsAt = (wanted: {index: number}[], {cells}: Line) =>
    wanted
      .map(({index}) => cells[index])
      .filter(isFilled)
      .map(textOf);
  function textsOf(line: Line) {
    const own = textsAt(texts.length > 0 ? texts : [{index: 0}], line);
    return own.length > 0 ? own : textsAt(placing, line);
  }
  const labels = lines.map(line => {
    const [label = '', other] = textsOf(line);
    return other ? '' : label;
  });

  const allLabels = new Set(labels);
  const totalled = new Set(labels.map(label => TOTAL_OF.exec(label)?.[1]));

  // A price list that begins with a lone word, and whose other rows are all full.
  const isInSections =
    Boolean(layout.retailPrice ?? layout.costPrice ?? layout.stock) &&
    width(lines[0]) === 1 &&
    lines.every(
      (line, at) =>
        width(line) > 2 || (width(line) === 1 && width(lines[at + 1]) > 2),
    );

  function isHeading(line: Line, label: string, at: number) {
    const next = lines[at + 1];
    if (!next) return false;
    const count = COUNTED.exec(label)?.[1];
    const end = at + Number(count) + 1;
    const isGroup =
      end === lines.length ||
      [COUNTED, WITH_TOTAL].some(pattern => pattern.test(labels[end] ?? ''));
    if (isGroup) return true;
    if (width(line) > 1 || width(next) === 1) return false;
    if (!layout.name && totalled.has(label)) return true;
    const standsOut =
      isInCapitals(label) &&
      (width(next) > 2 || !textsOf(next).every(isInCapitals));
    return isInSections || standsOut || MARKED.test(label) || namesKind(label);
  }

  // Floats will do, since these sums only tell a total from a record.
  const figuresOf = ({cells}: Line, wanted = figures) =>
    wanted.map(({index, decimalSign = '.'}) => {
      const text = textOf(cells[index]).replace(DEBIT_OR_CREDIT, '');
      return Number(readFigure(bareFigure(text), decimalSign)[0] ?? 0);
    });
  const overall = figures.map(() => 0);
  let ofSection = [...overall];
  let rowsInSection = 0;
  let rowsOverall = 0;

  const isTotal = (line: Line, label: string, at: number) =>
    WITH_TOTAL.test(label) &&
    (!gistOf(label).hasUnknown ||
      (TOTAL_OF.test(label) && allLabels.has(label.replace(TOTAL_OF, '$1'))) ||
      figures.some(
        ({field, index}) =>
          field?.endsWith('Price') &&
          !isFilled(line.cells[index]) &&
          isFilled(lines[at - 1]?.cells[index]),
      ) ||
      figuresOf(line).some(
        (figure, nth) =>
          figure !== 0 &&
          (rowsInSection !== 1 || !figures[nth]?.field?.endsWith('Price')) &&
          [overall, ofSection].some(sums => isNil(figure - (sums[nth] ?? 0))),
      ));

  /** Whether every figure that it has is the sum of several rows. A price alone may be that by chance. */
  function addsUp(line: Line, sums: number[], rows: number) {
    const own = figuresOf(line);
    return (
      rows > 1 &&
      own.some(
        (figure, nth) => figure && !figures[nth]?.field?.endsWith('Price'),
      ) &&
      own.every((figure, nth) => !figure || isNil(figure - (sums[nth] ?? 0)))
    );
  }

  const [stock, worth] = [layout.stock?.[0], layout.stockValue?.[0]];
  const groups = new Set(
    stock &&
      worth &&
      groupsIn(
        (labels[0] ? lines : []).map(line => {
          const [qty = 0, value = 0] = figuresOf(line, [stock, worth]);
          return {qty, value};
        }),
      ),
  );

  const found: Suspects = new Map();
  const needsSums = labels.some(label => WITH_TOTAL.test(label));
  lines.forEach((line, at) => {
    const label = labels[at];
    const sumsUp = label && (isBareTotal(label) || isTotal(line, label, at));
    if (label && (sumsUp || groups.has(at) || isHeading(line, label, at))) {
      const isProven =
        isBareTotal(label) &&
        (addsUp(line, overall, rowsOverall) ||
          addsUp(line, ofSection, rowsInSection));
      found.set(line, {label, isHeading: !sumsUp, isProven});
      ofSection = figures.map(() => 0);
      rowsInSection = 0;
    } else if (needsSums) {
      rowsInSection++;
      rowsOverall++;
      figuresOf(line).forEach((figure, nth) => {
        for (const sums of [overall, ofSection])
          sums[nth] = (sums[nth] ?? 0) + figure;
      });
    }
  });
  for (const [line, label] of footerOf(lines, figures, found))
    found.set(line, {label, isHeading: false});
  return found;
}
