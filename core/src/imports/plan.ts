import {invalid} from '../api/errors';
import type {Outcome} from '../api/imports';
import {dec, isZero, ZERO} from '../numbers/decimal';
import {codeKey, revise, type StoredRecord} from '../records/rules';
import {settleClaims, type Claimant} from './claims';
import {differences} from './differences';
import type {Defaults, Entry, Importer, Opening, Standing} from './importer';
import {createMatcher, indexBy} from './matching';
import type {Destination} from './places';
import {LeftOut, type Finding} from './remarks';
import type {Sifter} from './sifter';

/** What an accepted row does. */
export interface Step<Whole, Changes> extends Claimant<Whole> {
  row: number;
  entry: Entry<Changes>;
  outcome: Outcome;
  /** The opening figures that it sets. */
  openings: Opening[];
  notes: Finding[];
}

export interface Circumstances extends Defaults {
  booksClosed: boolean;
  destinations: Map<string, Destination>;
  sifter: Sifter;
  newId(): string;
}

/** The stored records that rows may match or clash with, and their figures. */
export interface Stored<Whole> {
  records: Whole[];
  standings: Standing[];
}

const ledgerOf = ({warehouseId, field}: Opening) => warehouseId ?? field;

/** Two places may go to one warehouse. */
function addUp(openings: Opening[]) {
  if (openings.length < 2) return openings;
  const totals = new Map<string, Opening>();
  for (const opening of openings) {
    const other = totals.get(ledgerOf(opening));
    const total = (part: 'figure' | 'value') =>
      dec(opening[part] ?? ZERO)
        .plus(other?.[part] ?? ZERO)
        .toFixed();
    totals.set(
      ledgerOf(opening),
      other
        ? {...other, figure: total('figure'), value: total('value')}
        : opening,
    );
  }
  return [...totals.values()];
}

/** Whether a figure is what the books began with or hold now, so that passing over it loses nothing. */
function isInBooks(opening: Opening, standings: Standing[]) {
  const standing = standings.find(({of}) => of === ledgerOf(opening));
  const figure = dec(opening.figure);
  return (
    figure.eq(standing?.opening ?? ZERO) || figure.eq(standing?.present ?? ZERO)
  );
}

export type Planner<
  Whole extends Seen,
  Seen extends StoredRecord,
  Changes,
> = ReturnType<typeof createPlanner<Whole, Seen, Changes>>;

export function createPlanner<
  Whole extends Seen,
  Seen extends StoredRecord,
  Changes,
>(importer: Importer<Whole, Seen, Changes>, circumstances: Circumstances) {
  const {rules, identify} = importer;
  const {roles, booksClosed, destinations, sifter, newId} = circumstances;

  /** The opening figures that can be set, and why any other cannot. */
  function settleOpenings(
    entry: Entry<Changes>,
    record: Whole,
    standings: Standing[],
  ) {
    const notes = [...entry.notes];
    const given = addUp(
      entry.openings.flatMap(opening => {
        const {place, figure} = opening;
        const warehouseId = destinations.get(codeKey(place ?? ''))?.warehouse
          .id;
        if (place === undefined || warehouseId)
          return importer.open(
            {warehouseId, ...opening},
            record,
            circumstances,
          );
        if (!isZero(figure)) notes.push({code: 'no_warehouse', value: place});
        return [];
      }),
    );
    const openings = given.filter(opening => !isInBooks(opening, standings));
    if (openings.length === 0 || (standings.length === 0 && !booksClosed))
      return {openings, notes};
    notes.push({
      code: standings.length > 0 ? 'has_entries' : 'books_closed',
      value: openings.map(({figure}) => figure).join('; '),
    });
    return {openings: [], notes};
  }

  function stepFor(
    entry: Entry<Changes>,
    before: Whole | undefined,
    standings: Standing[],
  ): Step<Whole, Changes> {
    if (!before && !identify(entry.changes).name)
      throw invalid({[importer.nameField]: 'required'});
    const changes = before
      ? (importer.forStored?.(entry.changes, before, {
          ...circumstances,
          standings,
        }) ?? entry.changes)
      : importer.forNew(entry.changes, circumstances);
    const {after} = revise(rules, roles, before ?? newId(), changes);
    const {openings, notes} = settleOpenings(entry, after, standings);
    const isSame =
      before &&
      openings.length === 0 &&
      differences(before, after).length === 0;
    const outcome = isSame ? 'unchanged' : before ? 'changed' : 'created';
    return {row: entry.row, entry, outcome, before, after, openings, notes};
  }

  /** A step for each entry that can be accepted. No two touch one record or claim one key. */
  function plan(
    entries: Entry<Changes>[],
    {records, standings}: Stored<Whole>,
  ) {
    const match = createMatcher(
      entries.map(entry => identify(entry.changes)),
      records,
      identify,
    );
    const standingsOf = indexBy(standings, ({id}) => id);
    const rowOfRecord = new Map<Whole | undefined, number>();

    const steps = sifter.sift(entries, entry => {
      const before = match(identify(entry.changes));
      if (before && rowOfRecord.has(before))
        throw new LeftOut({
          code: 'repeated',
          value: rules.nameOf(before),
          other: String(rowOfRecord.get(before)),
        });
      const step = stepFor(entry, before, standingsOf(before?.id));
      if (before) rowOfRecord.set(before, entry.row);
      return step;
    });
    return settleClaims(rules, steps, records, sifter);
  }

  /** The same steps, against their records as they stand now that they are locked. */
  function replan(
    steps: Step<Whole, Changes>[],
    {records, standings}: Stored<Whole>,
  ) {
    const recordOf = new Map(records.map(record => [record.id, record]));
    const standingsOf = indexBy(standings, ({id}) => id);
    return sifter.sift(steps, ({entry, after: {id}, takesOver}) => ({
      ...stepFor(entry, recordOf.get(id), standingsOf(id)),
      takesOver,
    }));
  }

  return {plan, replan};
}

/** The destinations that these steps put stock in. */
export function destinationsUsed(
  steps: Step<unknown, unknown>[],
  destinations: Map<string, Destination>,
) {
  const used = new Set(steps.flatMap(({openings}) => openings.map(ledgerOf)));
  return [...destinations.values()].filter(({warehouse}) =>
    used.has(warehouse.id),
  );
}
