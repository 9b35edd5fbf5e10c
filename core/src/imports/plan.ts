import {indexBy} from '../collections/groups';
import {isZero} from '../numbers/decimal';
import {codeKey, revise, type StoredRecord} from '../records/rules';
import {settleClaims, type Claimant} from './claims';
import {differences} from './differences';
import type {Faults} from './faults';
import type {
  Defaults,
  Importer,
  LedgerBalance,
  Opening,
  ReadRow,
} from './importer';
import {matchRows, type Match} from './matching';
import type {MentionFinder} from './mentions';
import {addUp, ledgerOf, settleOpenings} from './openings';
import type {ImportOptions} from './options';
import type {Destination} from './places';
import type {Outcome} from './preview';
import type {Decision, Finding} from './remarks';
import {withoutRetyped} from './retyping';

/** What an accepted row does. */
export interface RowPlan<Whole, Changes> extends Claimant<Whole> {
  row: number;
  entry: ReadRow<Changes>;
  keepsIdentity?: boolean;
  outcome: Outcome;
  /** The opening figures that it sets. */
  openings: Opening[];
  notes: Finding[];
}

export interface PlanContext extends Defaults, Pick<ImportOptions, Decision> {
  booksClosed: boolean;
  destinations: Map<string, Destination>;
  faults: Faults;
  mentioned: MentionFinder;
  newId(): string;
}

/** The stored records that rows may match or clash with, and their figures. */
export interface Stored<Whole> {
  records: Whole[];
  ledgerBalances: LedgerBalance[];
}

/** Spread over a row's changes, these keep the stored record's code, name and address. */
const OWN_IDENTITY = {
  code: undefined,
  cardNo: undefined,
  barcode: undefined,
  name: undefined,
  holder: undefined,
  address: undefined,
};

export type Planner<
  Whole extends Seen,
  Seen extends StoredRecord,
  Changes,
> = ReturnType<typeof createPlanner<Whole, Seen, Changes>>;

export function createPlanner<
  Whole extends Seen,
  Seen extends StoredRecord,
  Changes,
>(importer: Importer<Whole, Seen, Changes>, context: PlanContext) {
  const {rules, identify} = importer;
  const {roles, booksClosed, destinations, faults, mentioned, newId} = context;

  /** A row's opening figures, each in its ledger. Stock for a warehouse that cannot be made is noted instead. */
  function openingsOf(
    entry: ReadRow<Changes>,
    record: Whole,
    notes: Finding[],
  ) {
    const open = (opening: Opening) => importer.open(opening, record, context);
    const parts = entry.openings.flatMap(opening => {
      const {place, figure} = opening;
      const warehouseId = destinations.get(codeKey(place ?? ''))?.warehouse.id;
      if (place === undefined || warehouseId)
        return open({warehouseId, ...opening});
      if (!isZero(figure)) notes.push({code: 'no_warehouse', value: place});
      return [];
    });
    const sums = addUp(parts);
    // A sum may be too large though none of its parts is.
    return sums.length < parts.length ? sums.map(open) : sums;
  }

  function changesFor(
    entry: ReadRow<Changes>,
    {record, keepsIdentity}: Match<Whole>,
    ledgerBalances: LedgerBalance[],
  ) {
    if (record) {
      const changes = withoutRetyped(
        keepsIdentity ? {...entry.changes, ...OWN_IDENTITY} : entry.changes,
        record,
      );
      return (
        importer.forStored?.(changes, record, ledgerBalances, context) ??
        changes
      );
    }
    for (const lost of entry.spoiled ?? [])
      if (lost.code !== 'lost_digits' || context.lostDigits !== 'without')
        faults.add(entry.row, lost);
    if (!entry.identity.name)
      faults.addProblems(entry.row, {[importer.nameField]: 'required'});
    return importer.forNew({...entry.changes, ...entry.ifNew}, context);
  }

  function planRow(
    entry: ReadRow<Changes>,
    match: Match<Whole>,
    ledgerBalances: LedgerBalance[],
  ): RowPlan<Whole, Changes> {
    const {row} = entry;
    const {record: before, keepsIdentity, note} = match;
    const changes = changesFor(entry, match, ledgerBalances);
    const notes = entry.notes.concat(note ?? []);
    let {after} = revise(rules, roles, before ?? newId(), changes);
    const resolved =
      entry.mentions &&
      importer.resolve?.(entry.mentions, after, mentioned, notes);
    if (resolved && Object.values(resolved).some(Boolean))
      after = rules.apply(after, resolved);
    for (const lost of entry.spoiled ?? [])
      notes.push({...lost, code: before ? 'left_as_stored' : 'unknown_word'});
    // A file that was exported before the record was deactivated still says that it is active.
    if (
      before &&
      !before.active &&
      after.active &&
      context.inactive !== 'reactivate'
    ) {
      after.active = false;
      notes.push({code: 'stays_inactive', value: rules.nameOf(before)});
    }

    const changed = before ? differences(before, after) : [];
    const settled = settleOpenings(openingsOf(entry, after, notes), {
      ledgerBalances,
      booksClosed,
      newCost: changed.find(({field}) => field === 'costPrice')?.to,
    });
    const {openings} = settled;
    notes.push(...settled.notes);
    const isSame = changed.length + openings.length === 0;
    const outcome = before ? (isSame ? 'unchanged' : 'changed') : 'created';
    return {row, entry, keepsIdentity, outcome, before, after, openings, notes};
  }

  /** A row plan for each entry that can be accepted. No two touch one record or claim one key. */
  function plan(
    entries: ReadRow<Changes>[],
    {records, ledgerBalances}: Stored<Whole>,
  ) {
    const identities = entries.map(({identity}) => identity);
    const matches = matchRows(identities, records, identify, context);
    const balancesOf = indexBy(ledgerBalances, ({id}) => id);
    const rowOfRecord = new Map<Whole, number>();

    const rowPlans = faults.tryEach(entries, entry => {
      const match = matches.get(entry.identity) ?? {};
      const {record, fault} = match;
      if (fault) faults.add(entry.row, fault);
      // A faulty row may only have meant to give the record's stock in another warehouse.
      if (record && rowOfRecord.has(record) && !faults.has(entry.row))
        faults.add(entry.row, {
          code: 'same_record',
          value: rules.nameOf(record),
          other: String(rowOfRecord.get(record)),
        });
      const rowPlan = planRow(entry, match, balancesOf(record?.id));
      if (record && !faults.has(entry.row)) rowOfRecord.set(record, entry.row);
      return rowPlan;
    });
    return settleClaims(rules, rowPlans, records, faults);
  }

  /** The same row plans, against their records as they stand now that they are locked. */
  function replan(
    rowPlans: RowPlan<Whole, Changes>[],
    {records, ledgerBalances}: Stored<Whole>,
  ) {
    const recordOf = new Map(records.map(record => [record.id, record]));
    const balancesOf = indexBy(ledgerBalances, ({id}) => id);
    return faults.tryEach(
      rowPlans,
      ({entry, after: {id}, keepsIdentity, takesOver}) => ({
        ...planRow(
          entry,
          {record: recordOf.get(id), keepsIdentity},
          balancesOf(id),
        ),
        takesOver,
      }),
    );
  }

  return {plan, replan};
}

/** The destinations that these row plans put stock in. */
export function destinationsUsed(
  rowPlans: RowPlan<unknown, unknown>[],
  destinations: Map<string, Destination>,
) {
  const used = new Set(
    rowPlans.flatMap(({openings}) => openings.map(ledgerOf)),
  );
  return [...destinations.values()].filter(({warehouse}) =>
    used.has(warehouse.id),
  );
}
