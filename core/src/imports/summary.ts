import {batchText} from '../batches/batch';
import {dec, fixed, isZero, sum, ZERO} from '../numbers/decimal';
import type {RecordRules, StoredRecord} from '../records/rules';
import type {Language} from '../text/languages';
import {differences} from './differences';
import type {Faults} from './faults';
import type {ImportField} from './fields';
import type {Opening} from './importer';
import {destinationsUsed, type PlanContext, type RowPlan} from './plan';
import {
  OUTCOMES,
  type ImportTotals,
  type Outcome,
  type PreviewRow,
} from './preview';
import type {Finding} from './remarks';
import {worded} from './wording';

const SHOWN_OF_EACH_OUTCOME = 100;

/** What people and scanners know a record by, and whether they find it at all. */
const IDENTITY: ImportField[] = [
  'code',
  'cardNo',
  'barcode',
  'name',
  'holder',
  'active',
];

const byRow = (a: {row: number}, b: {row: number}) => a.row - b.row;

/** What these opening figures add to the books. A kind of figure that none of them has is absent. */
function totalsOf(openings: Opening[]): Omit<ImportTotals, 'records'> {
  const of = (field: Opening['field']) =>
    openings.filter(opening => opening.field === field);
  const total = (field: Opening['field']) =>
    of(field).length > 0
      ? sum(of(field), ({figure}) => figure).toFixed(field === 'points' ? 0 : 2)
      : undefined;
  const stock = of('stock');
  return {
    ...(stock.length > 0 && {
      units: fixed(
        sum(stock, ({figure, valueBefore}) => (valueBefore ? ZERO : figure)),
        'qty',
      ),
      stockValue: fixed(
        sum(stock, ({value = '0', valueBefore = '0'}) =>
          dec(value).minus(valueBefore),
        ),
        'amount',
      ),
      unitsWithoutCost: fixed(
        sum(stock, ({figure, value = '0'}) =>
          isZero(value) ? dec(figure).abs() : ZERO,
        ),
        'qty',
      ),
    }),
    receivable: total('receivable'),
    payable: total('payable'),
    balance: total('balance'),
    points: total('points'),
  };
}

/** How many there are of each outcome, and the first of each, which a preview shows. */
export function tally<Item extends {row: number; outcome: Outcome}>(
  ordered: Item[],
) {
  const that = (outcome: Outcome) =>
    ordered.filter(item => item.outcome === outcome);
  return {
    first: OUTCOMES.flatMap(outcome =>
      that(outcome).slice(0, SHOWN_OF_EACH_OUTCOME),
    ).sort(byRow),
    accepted: ordered.length,
    created: that('created').length,
    changed: that('changed').length,
    unchanged: that('unchanged').length,
  };
}

/** What is said of the rows that are left out, and of those that are accepted. */
export const remarksOn = (
  ordered: {row: number; notes: Finding[]}[],
  faults: Faults,
  language: Language,
) => ({
  leftOut: faults.rowCount,
  problems: faults
    .list()
    .sort(byRow)
    .map(problem => worded(problem, language)),
  notes: ordered.flatMap(({row, notes}) =>
    notes.map(note => worded({row, ...note}, language)),
  ),
});

/** What the row plans come to, as a preview tells it. */
export function summarise<
  Whole extends Seen,
  Seen extends StoredRecord,
  Changes,
>(
  rules: RecordRules<Whole, Seen, Changes>,
  rowPlans: RowPlan<Whole, Changes>[],
  {language, destinations, faults, mentioned}: PlanContext,
  warehouseNames: Map<string | undefined, string>,
) {
  const ordered = [...rowPlans].sort(byRow);
  const {first, ...counts} = tally(ordered);
  const changed = ordered.filter(({outcome}) => outcome === 'changed');

  const {groups, suppliers} = mentioned.neededBy(
    rowPlans.map(({after}) => after),
  );
  const names = mentioned.names(language);
  const byName = ({field, from, to}: PreviewRow['changes'][number]) => ({
    field,
    from: from && (names.get(from) ?? from),
    to: names.get(to) ?? to,
  });

  const shown = ({
    row,
    outcome,
    before,
    after,
    openings,
  }: RowPlan<Whole, Changes>): PreviewRow => ({
    row,
    outcome,
    name: rules.nameOf(after),
    changes: [
      ...(before
        ? differences(before, after)
        : differences(rules.blank, after).map(change => ({
            ...change,
            from: null,
          }))
      ).map(byName),
      ...openings.map(
        ({field, figure, place, warehouseId, value = '0', valueBefore}) =>
          valueBefore
            ? {
                field: 'stockValue' as const,
                place: warehouseNames.get(warehouseId),
                from: fixed(valueBefore, 'amount'),
                to: fixed(value, 'amount'),
              }
            : {
                field,
                place: place && warehouseNames.get(warehouseId),
                from: null,
                to: figure,
              },
      ),
      ...openings.flatMap(({place, warehouseId, batches = []}) =>
        batches.map(batch => ({
          field: 'expiresOn' as const,
          place: place && warehouseNames.get(warehouseId),
          from: null,
          to: `${batchText(batch)} × ${dec(batch.qty).toFixed()}`,
        })),
      ),
    ],
  });

  return {
    warehouses: destinationsUsed(rowPlans, destinations).map(
      ({place, isNew, warehouse: {id, name}}) => ({
        place,
        id: isNew ? null : id,
        name,
      }),
    ),
    rows: first.map(shown),
    identityChanges: changed.flatMap(({row, outcome, before, after}) => {
      const changes = differences(before ?? after, after, IDENTITY);
      return changes.length > 0
        ? {row, outcome, name: rules.nameOf(before ?? after), changes}
        : [];
    }),
    ...counts,
    totals: {
      records: counts.created + counts.changed,
      ...(groups.length > 0 && {groups: groups.length}),
      ...(suppliers.length > 0 && {suppliers: suppliers.length}),
      ...totalsOf(rowPlans.flatMap(({openings}) => openings)),
    },
    ...remarksOn(ordered, faults, language),
  };
}
