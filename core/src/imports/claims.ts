import {indexBy} from '../collections/groups';
import type {
  RecordRules,
  Revision,
  StoredRecord,
  UniqueKey,
} from '../records/rules';
import type {Faults} from './faults';
import type {Finding} from './remarks';

/** A row that wants its record's codes and barcodes. */
export interface Claimant<Whole> extends Revision<Whole> {
  row: number;
  /** The keys, by `keyName`, that it takes from records whose own rows give them up. */
  takesOver?: string[];
}

export const keyName = ({scope, key}: UniqueKey) => `${scope} ${key}`;

/** The rows whose keys will be theirs alone once they are all stored. The others are left out. */
export function settleClaims<
  Whole extends Seen,
  Seen extends StoredRecord,
  Changes,
  Row extends Claimant<Whole>,
>(
  rules: RecordRules<Whole, Seen, Changes>,
  rows: Row[],
  stored: Whole[],
  faults: Faults,
) {
  const keysOf = (record: Whole) => rules.uniqueKeys(record).map(keyName);
  const holders = new Map(
    stored.flatMap(record => keysOf(record).map(key => [key, record])),
  );
  const takeovers = (stored.length > 0 ? rows : []).flatMap(taker =>
    rules.uniqueKeys(taker.after).flatMap(key => {
      const holder = holders.get(keyName(key));
      return holder && holder !== taker.before ? {taker, key, holder} : [];
    }),
  );
  const takeoversFrom = indexBy(takeovers, ({holder}) => holder.id);
  const isSound = ({row}: Row) => !faults.has(row);
  const rowsOf = indexBy(rows.filter(isSound), ({before}) => before?.id);

  const clash = (code: Finding['code'], {field}: UniqueKey, other: string) => ({
    code,
    column: faults.headingOf(field),
    other,
  });
  const taken = ({taker, key, holder}: (typeof takeovers)[number]) =>
    [taker, clash('taken', key, rules.nameOf(holder))] as const;

  /** A row that is left out gives nothing up, so the rows that counted on it follow it. */
  function leaveOut(...first: readonly [Row, Finding]) {
    const queue = [first];
    for (const [claimant, finding] of queue) {
      const wasSound = isSound(claimant);
      faults.add(claimant.row, finding);
      if (!wasSound) continue;
      for (const next of takeoversFrom(claimant.before?.id))
        queue.push(taken(next));
    }
  }

  for (const takeover of takeovers) {
    const {taker, key, holder} = takeover;
    const [giver] = rowsOf(holder.id);
    if (!giver || keysOf(giver.after).includes(keyName(key)))
      leaveOut(...taken(takeover));
    else (taker.takesOver ??= []).push(keyName(key));
  }

  const firstWith = new Map<string, Row>();
  for (const claimant of rows) {
    const keys = rules.uniqueKeys(claimant.after);
    const name = rules.nameOf(claimant.after);
    for (const key of keys) {
      const first = firstWith.get(keyName(key));
      // A faulty second row of one record has no further fault in having its keys.
      if (first && (isSound(claimant) || rules.nameOf(first.after) !== name))
        leaveOut(claimant, clash('shared_key', key, String(first.row)));
    }
    if (isSound(claimant))
      for (const key of keys) firstWith.set(keyName(key), claimant);
  }
  return rows.filter(isSound);
}
