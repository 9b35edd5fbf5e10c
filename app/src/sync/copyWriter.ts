import type {PartnersBills} from '@stockslip/core/api/bills';
import type {Changes} from '@stockslip/core/api/sync';
import type {Effect} from '@stockslip/core/waiting/effects';
import type {SqlStatement} from '../devices/sqlite';
import {partnersWithOutdatedBills, writeBills, type Outdated} from './bills';
import {aroundPage, eraseAll} from './editions';
import type {Reader} from './reads';
import {
  afterBills,
  afterPull,
  afterRecords,
  readCounted,
  rowsUnder,
  withWaiting,
  writeCounted,
  type Counted,
} from './waiting';
import {
  CATALOGUE_TABLES,
  writeRecords,
  type CatalogueRecords,
  type CatalogueTable,
} from './writes';

/** A document that waits on this device. Its effects are worked out only if it is not counted yet. */
export interface Waiting extends Pick<Counted, 'id' | 'since' | 'version'> {
  effects(): Promise<Effect[]>;
}

type Write = (
  statements: SqlStatement[],
  changed: readonly CatalogueTable[],
) => Promise<void>;

const tablesIn = (records: Partial<CatalogueRecords>) =>
  CATALOGUE_TABLES.filter(table => records[table]?.length);

const effectsIn = (counted: readonly Counted[]) =>
  counted.flatMap(({effects}) => effects);

/** Writes the copy's records, each with the device's waiting documents in it exactly once. */
export function createCopyWriter(db: Reader, write: Write) {
  let stored: readonly Counted[] | undefined;
  let last: Promise<unknown> = Promise.resolve();

  /** Each step reads what the one before it wrote. */
  function inTurn<Result>(
    step: (counted: readonly Counted[]) => Promise<Result>,
  ) {
    const run = async () => step((stored ??= await readCounted(db)));
    const result = last.then(run, run);
    last = result;
    return result;
  }

  async function commit(
    counted: readonly Counted[],
    statements: SqlStatement[],
    changed: readonly CatalogueTable[],
  ) {
    await write([...statements, ...writeCounted(stored!, counted)], changed);
    stored = counted;
  }

  async function recount(counted: readonly Counted[], effects: Effect[]) {
    const rows = await rowsUnder(db, effects, counted);
    await commit(counted, writeRecords(rows), tablesIn(rows));
  }

  async function endPull(before: readonly Counted[], removes: boolean) {
    const after = afterPull(before, await partnersWithOutdatedBills(db));
    const left = new Set(effectsIn(after));
    // A new edition drops the stock rows that only a waiting document had made.
    const redone = effectsIn(before).filter(one => removes || !left.has(one));
    await recount(after, redone);
  }

  return {
    /** A page and its cursor are stored together, so a pull that is cut short resumes without a gap. */
    storePage: (page: Changes, pulledAt: string | null) =>
      inTurn(async counted => {
        const {before, after, removes} = await aroundPage(db, page, pulledAt);
        const left = afterRecords(counted, page);
        await commit(
          left,
          [...before, ...writeRecords(withWaiting(page, left)), ...after],
          removes ? CATALOGUE_TABLES : tablesIn(page),
        );
        const lingers = removes || left.some(({pulls}) => pulls !== undefined);
        if (page.remaining === 0 && left.length > 0 && lingers)
          await endPull(left, removes);
      }),

    store: (records: Partial<CatalogueRecords>) =>
      inTurn(counted => {
        const left = afterRecords(counted, records);
        const statements = writeRecords(withWaiting(records, left));
        return commit(left, statements, tablesIn(records));
      }),

    storeBills: (asked: Outdated[], items: PartnersBills[]) =>
      inTurn(counted =>
        commit(
          afterBills(
            counted,
            asked.map(({partnerId}) => partnerId),
          ),
          writeBills(asked, items),
          counted.length > 0 ? ['partners'] : [],
        ),
      ),

    erase: () => inTurn(() => commit([], eraseAll, CATALOGUE_TABLES)),

    /** Makes these the documents that wait. One that has left them stays counted if it `isPosted`, until its rows are pulled. */
    countWaiting: (
      waiting: readonly Waiting[],
      isPosted: (id: string) => boolean,
    ) =>
      inTurn(async before => {
        const versions = new Map(waiting.map(one => [one.id, one.version]));
        const dropped: Counted[] = [];
        const kept = before.flatMap(counted => {
          if (counted.pulls !== undefined) return counted;
          if (isPosted(counted.id)) return {...counted, pulls: 0};
          if (versions.get(counted.id) === counted.version) return counted;
          dropped.push(counted);
          return [];
        });

        const known = new Set(kept.map(({id}) => id));
        const added: Counted[] = [];
        for (const {effects, ...one} of waiting)
          if (!known.has(one.id) && !isPosted(one.id))
            added.push({...one, effects: await effects()});
        const after = [...kept, ...added];
        if (writeCounted(before, after).length > 0)
          await recount(after, effectsIn([...dropped, ...added]));
      }),

    /** Runs a read once every write that was asked for has ended. */
    withCounted: inTurn,
  };
}
