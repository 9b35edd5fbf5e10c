import {dec, fixed, isZero, sum, ZERO} from '../numbers/decimal';
import type {RecordRules, StoredRecord} from '../records/rules';
import {differences} from './differences';
import type {ImportField} from './fields';
import type {Opening} from './importer';
import {destinationsUsed, type PlanContext, type RowPlan} from './plan';
import {
  OUTCOMES,
  type ImportTotals,
  type Outcome,
  type PreviewRow,
} from './preview';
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
  const that = (outcome: Outcome) =>
    ordered.filter(rowPlan => rowPlan.outcome === outcome);
  const [created, changed] = [that('created'), that('changed')];

  const {groups, suppliers} = mentioned.neededBy(
    rowPlans.map(({after}) => after),
  );
  const names = mentioned.names();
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
    rows: OUTCOMES.flatMap(outcome =>
      that(outcome).slice(0, SHOWN_OF_EACH_OUTCOME),
    )
      .sort(byRow)
      .map(shown),
    identityChanges: changed.flatMap(({row, outcome, before, after}) => {
      const changes = differences(before ?? after, after, IDENTITY);
      return changes.length > 0
        ? {row, outcome, name: rules.nameOf(before ?? after), changes}
        : [];
    }),
    accepted: rowPlans.length,
    created: created.length,
    changed: changed.length,
    unchanged: that('unchanged').length,
    leftOut: faults.rowCount,
    totals: {
      records: created.length + changed.length,
      ...(groups.length > 0 && {groups: groups.length}),
      ...(suppliers.length > 0 && {suppliers: suppliers.length}),
      ...totalsOf(rowPlans.flatMap(({openings}) => openings)),
    },
    problems: faults
      .list()
      .sort(byRow)
      .map(problem => worded(problem, language)),
    notes: ordered.flatMap(({row, notes}) =>
      notes.map(note => worded({row, ...note}, language)),
    ),
  };
}
