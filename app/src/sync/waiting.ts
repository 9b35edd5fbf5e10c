import {
  withEffects,
  type BillEffect,
  type Effect,
} from '@stockslip/core/waiting/effects';
import type {SqlStatement} from '../devices/sqlite';
import {AMONG, readRecords, type Reader} from './reads';
import {
  ROWS,
  WAITING_TABLES,
  type RowOf,
  type WaitingTable,
} from './waitingRows';
import type {CatalogueRecords} from './writes';

// The copy's rows include the device's own waiting documents, so that no reader
// has to add them. A document stays in a row until the server sends that row
// again after it has been posted, when the server's figure has it instead.

/** A document of this device that some rows from the server do not include. */
export interface Counted {
  id: string;
  /** When it happened. */
  since: string;
  /** Changes when its draft is edited. */
  version: string;
  effects: Effect[];
  /** Absent until it is posted. Then, how many pulls have ended since. */
  pulls?: number;
}

/**
 * Called on asking the server for records. What it gives is called on getting
 * them, and resolves to false if a counted document was posted in between:
 * there is then no telling whether they include it, so they are asked for again.
 */
export type WatchPosts = () => () => Promise<boolean>;

type Records = Partial<CatalogueRecords>;

const keyOf = ({on, id}: Pick<Effect, 'on' | 'id'>) => `${on} ${id}`;

export const readCounted = (db: Reader) =>
  readRecords<Counted>(db, 'select record from waiting', []);

/** Writes only the documents that differ. */
export function writeCounted(
  before: readonly Counted[],
  after: readonly Counted[],
): SqlStatement[] {
  const stored = new Set(before);
  const kept = new Set(after.map(({id}) => id));
  const gone = before.filter(({id}) => !kept.has(id)).map(({id}) => id);
  const changed = after.filter(counted => !stored.has(counted));
  if (gone.length + changed.length === 0) return [];
  return [
    {
      sql: `delete from waiting where id ${AMONG}`,
      params: [JSON.stringify(gone)],
    },
    {
      sql: `insert or replace into waiting select value ->> 'id', value from json_each(?)`,
      params: [JSON.stringify(changed)],
    },
  ];
}

/** Each record's effects, in the order in which they happened. */
function byRecord(counted: readonly Counted[]) {
  const found = new Map<string, Effect[]>();
  const inTurn = [...counted].sort((a, b) => (a.since < b.since ? -1 : 1));
  for (const effect of inTurn.flatMap(({effects}) => effects)) {
    const others = found.get(keyOf(effect));
    if (others) others.push(effect);
    else found.set(keyOf(effect), [effect]);
  }
  return found;
}

/** These records with the waiting documents in them. */
export function withWaiting<Some extends Records>(
  records: Some,
  counted: readonly Counted[],
): Some {
  if (counted.length === 0) return records;
  return applied(records, counted);
}

function applied<Some extends Records>(
  records: Some,
  counted: readonly Counted[],
): Some {
  const effects = byRecord(counted);
  const rowsOf = <Table extends WaitingTable>(on: Table) =>
    ((records[on] ?? []) as RowOf<Table>[]).map(row =>
      withEffects(row, effects.get(keyOf({on, id: ROWS[on].idOf(row)})) ?? []),
    );
  return {
    ...records,
    ...Object.fromEntries(WAITING_TABLES.map(on => [on, rowsOf(on)])),
  };
}

/** The stored rows that those effects are on, as they are with just the `counted` documents in them. */
export async function rowsUnder(
  db: Reader,
  effects: readonly Effect[],
  counted: readonly Counted[],
) {
  const rows = await Promise.all(
    WAITING_TABLES.map(async table => {
      const ids = new Set(
        effects.flatMap(({on, id}) => (on === table ? id : [])),
      );
      return [table, ids.size > 0 ? await ROWS[table].read(db, [...ids]) : []];
    }),
  );
  return applied(Object.fromEntries(rows) as Records, counted);
}

/** Takes some effects from the posted documents, and forgets those that have none left. */
function without(
  counted: readonly Counted[],
  isOver: (effect: Effect, pulls: number) => boolean,
) {
  return counted.flatMap(document => {
    const {pulls} = document;
    if (pulls === undefined) return document;
    const effects = document.effects.filter(effect => !isOver(effect, pulls));
    if (effects.length === 0) return [];
    return effects.length < document.effects.length
      ? {...document, effects}
      : document;
  });
}

/** What is still to be counted once these records have come from the server. */
export function afterRecords(counted: readonly Counted[], records: Records) {
  if (counted.length === 0) return counted;
  const keysOf = <Table extends WaitingTable>(on: Table) =>
    ((records[on] ?? []) as RowOf<Table>[]).map(row =>
      keyOf({on, id: ROWS[on].idOf(row)}),
    );
  const sent = new Set(WAITING_TABLES.flatMap(keysOf));
  return without(counted, effect => sent.has(keyOf(effect)));
}

/** The same once these partners' bills have come. */
export const afterBills = (counted: readonly Counted[], partnerIds: string[]) =>
  without(counted, ({on, id}) => on === 'bills' && partnerIds.includes(id));

/**
 * The first pull to end after a post may have begun before it. After the second,
 * a row that was not sent is one that the document did not change. Bills that
 * are `outdated` have yet to be fetched.
 */
export const afterPull = (
  counted: readonly Counted[],
  outdated: ReadonlySet<string>,
) =>
  without(
    counted.map(document =>
      document.pulls === undefined || document.pulls >= 2
        ? document
        : {...document, pulls: document.pulls + 1},
    ),
    ({on, id}, pulls) => pulls >= 2 && !(on === 'bills' && outdated.has(id)),
  );

/** Nothing unless a waiting document bears on that partner's debt. */
export function billEffectsOn(counted: readonly Counted[], partnerId: string) {
  const effects = byRecord(counted);
  const [onDebt, onBills] = (['partners', 'bills'] as const).map(on =>
    effects.get(keyOf({on, id: partnerId})),
  );
  return onDebt || onBills ? ((onBills ?? []) as BillEffect[]) : undefined;
}
