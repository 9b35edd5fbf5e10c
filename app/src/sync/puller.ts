import type {Changes, Position, Push} from '@stockslip/core/api/sync';
import {ROWS_PER_ORDER} from '@stockslip/core/orders/order';
import {PRICES_PER_ROW} from '@stockslip/core/prices/lastPrices';
import type {Clock} from '../devices/devices';
import type {Catalogue} from './catalogue';
import {oneAtATime} from './oneAtATime';
import type {PullProgress} from './reads';
import type {WatchPosts} from './waiting';
import {
  CATALOGUE_TABLES,
  type CatalogueRecords,
  type CatalogueTable,
} from './writes';

export interface SyncStatus extends Pick<PullProgress, 'pulledAt'> {
  /** From 0 to 1 during a pull of several pages, and otherwise null. */
  progress: number | null;
  /** Why the last pull failed, if it did. */
  error?: unknown;
}

interface PullerOptions {
  catalogue: Catalogue;
  clock: Clock;
  fetchPage(cursor?: string): Promise<Changes>;
  watchPosts?: WatchPosts;
  /** Whether the user takes or makes payments. */
  keepsBills?(): boolean;
  onFailure(error: unknown): void;
}

export type Puller = ReturnType<typeof createPuller>;

export type EditableTable = Exclude<
  CatalogueTable,
  'stock' | 'staff' | 'specialPrices' | 'repricings' | 'lastPrices'
>;
export type RecordOf<T extends EditableTable> = CatalogueRecords[T][number];

/** Counts a page's rows the way that the server counts `remaining`, so that progress is right. */
function rowsIn(page: Changes) {
  let rows = 0;
  for (const table of CATALOGUE_TABLES) {
    if (table === 'lastPrices' || table === 'specialPrices')
      for (const {lines} of page[table]) rows += lines.length / PRICES_PER_ROW;
    else rows += page[table].length * (table === 'orders' ? ROWS_PER_ORDER : 1);
  }
  return rows;
}

/** Keeps the phone's copy of the records up to date with the server. */
export function createPuller({
  catalogue,
  clock,
  fetchPage,
  watchPosts,
  keepsBills,
  onFailure,
}: PullerOptions) {
  const listeners = new Set<() => void>();
  const pageWatchers = new Set<(page: Changes) => void>();
  let status: SyncStatus = {pulledAt: null, progress: null};
  let stored: (PullProgress & {position?: Position}) | undefined;
  let lastTurn: Promise<unknown> = Promise.resolve();
  let stopped = false;

  function report(next: SyncStatus) {
    status = next;
    for (const listener of listeners) listener();
  }

  function fail(error: unknown) {
    if (stopped) return;
    if (!status.error) onFailure(error);
    report({pulledAt: status.pulledAt, progress: null, error});
  }

  async function load() {
    stored = await catalogue.load();
    report({pulledAt: stored.pulledAt, progress: null});
    return stored;
  }

  async function store(page: Changes, pulledAt: string | null) {
    for (const watcher of pageWatchers) watcher(page);
    await catalogue.storePage(page, pulledAt);
    stored = {cursor: page.cursor, pulledAt, position: page.position};
  }

  const ask = async (cursor?: string) => ({
    cursor,
    askedAt: clock.now().toISOString(),
    isClear: watchPosts?.(),
    page: await fetchPage(cursor),
  });

  type Asked = Awaited<ReturnType<typeof ask>>;

  async function pullPages() {
    const start = stored ?? (await load());
    let {pulledAt} = start;
    let received = 0;
    let asking = stopped ? undefined : ask(start.cursor ?? undefined);
    while (asking) {
      const {cursor, askedAt, isClear, page}: Asked = await asking;
      const mayStore = !isClear || (await isClear());
      if (stopped) return;
      if (!mayStore) {
        asking = ask(cursor);
        continue;
      }
      // The next page travels while this one is stored. If it fails, the next `await asking` throws.
      asking = page.remaining > 0 ? ask(page.cursor) : undefined;
      asking?.catch(() => {});

      if (page.narrowed) pulledAt = null;
      if (!asking) pulledAt = askedAt;
      // Last prices come after all the records, and stock need not wait for them.
      else if (page.lastPrices.length > 0) pulledAt ??= askedAt;
      await store(page, pulledAt);

      received += rowsIn(page);
      const progress = asking ? received / (received + page.remaining) : null;
      report({pulledAt, progress});
    }
  }

  async function storePush({since, page, bills}: Push) {
    const at = stored?.position;
    const {track, moment} = page.position;
    if (status.error || at?.track !== track || at.moment < since) return false;
    // A pull has overtaken it.
    if (at.moment > moment) return true;

    // Only a page that is asked for is known to be later than a waiting document's post.
    await watchPosts?.()();
    const counts = await catalogue.withCounted(async all => all.length > 0);
    if (counts || stopped) return false;

    const pulledAt = clock.now().toISOString();
    await store(page, pulledAt);
    if (keepsBills?.() && page.partners.length > 0) {
      const sent = (await catalogue.outdatedBills()).filter(({partnerId}) =>
        page.partners.some(({id}) => id === partnerId),
      );
      await catalogue.storeBills(sent, bills);
    }
    report({pulledAt, progress: null});
    return true;
  }

  /** Pulls and pushes take turns. The step must not reject. */
  const inTurn = <Result>(step: () => Promise<Result>) =>
    (lastTurn = lastTurn.then(step)) as Promise<Result>;

  const pull = oneAtATime(() => inTurn(() => pullPages().catch(fail)));

  return {
    /** Opens what the phone already holds. Like `pull`, it tells of a failure through the status. */
    load: () => load().catch(fail),
    pull,
    /** Stores a push if it follows on from the copy. If this gives false, a pull is needed. */
    take: (push: Push) => inTurn(() => storePush(push).catch(() => false)),

    /**
     * Stores the record that a save answers with, so that it shows at once. If a
     * pull brought that record meanwhile, the pulled one stands: it may be the
     * newer, and would not be sent again, while an older one is soon replaced.
     */
    async storeSaved<T extends EditableTable>(
      table: T,
      saving: Promise<RecordOf<T>>,
    ) {
      const pulled = new Set<string>();
      const watcher = (page: Changes) => {
        for (const record of page[table]) pulled.add(record.id);
      };
      pageWatchers.add(watcher);
      const record = await saving.finally(() => pageWatchers.delete(watcher));
      if (!stopped && !pulled.has(record.id))
        await catalogue.store({[table]: [record]}).catch(fail);
      void pull();
      return record;
    },

    status: () => status,
    subscribe(listener: () => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    stop() {
      stopped = true;
    },
  };
}
