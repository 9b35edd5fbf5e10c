import {OUTCOMES, type Outcome, type PreviewRow} from '../api/imports';
import {codeKey, type RecordRules, type StoredRecord} from '../records/rules';
import {differences} from './differences';
import {destinationsUsed, type Circumstances, type Step} from './plan';
import {worded} from './wording';

const SHOWN_OF_EACH_OUTCOME = 100;

const byRow = (a: {row: number}, b: {row: number}) => a.row - b.row;

/** What the steps come to, as a preview tells it. */
export function summarise<
  Whole extends Seen,
  Seen extends StoredRecord,
  Changes,
>(
  rules: RecordRules<Whole, Seen, Changes>,
  steps: Step<Whole, Changes>[],
  {language, destinations, sifter: {problems}}: Circumstances,
) {
  const ordered = [...steps].sort(byRow);
  const that = (outcome: Outcome) =>
    ordered.filter(step => step.outcome === outcome);

  const shown = ({
    row,
    outcome,
    before,
    after,
    openings,
  }: Step<Whole, Changes>): PreviewRow => ({
    row,
    outcome,
    name: rules.nameOf(after),
    changes: [
      ...(before
        ? differences(before, after)
        : differences(rules.blank, after).map(change => ({
            ...change,
            from: null,
          }))),
      ...openings.map(({field, figure, place}) => ({
        field,
        place: place && destinations.get(codeKey(place))?.warehouse.name,
        from: null,
        to: figure,
      })),
    ],
  });

  return {
    warehouses: destinationsUsed(steps, destinations).map(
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
    accepted: steps.length,
    created: that('created').length,
    changed: that('changed').length,
    unchanged: that('unchanged').length,
    leftOut: problems.length,
    problems: [...problems]
      .sort(byRow)
      .map(problem => worded(problem, language)),
    notes: ordered.flatMap(({row, notes}) =>
      notes.map(note => worded({row, ...note}, language)),
    ),
  };
}
