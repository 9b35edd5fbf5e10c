import type {PartnersBills} from '@stockslip/core/api/bills';
import type {Catalogue} from './catalogue';
import {oneAtATime} from './oneAtATime';
import type {Puller} from './puller';
import type {WatchPosts} from './waiting';

/** Lets the slip of a sale be drawn first, and a run of sales share one request. */
const WAIT_MS = 3000;

interface Options {
  catalogue: Catalogue;
  puller: Puller;
  /** Whether the user takes or makes payments. */
  isWanted(): boolean;
  fetchBills(partnerIds: string[]): Promise<PartnersBills[]>;
  watchPosts: WatchPosts;
  onFailure(error: unknown): void;
}

/** After a pull, fetches the open bills of the partners that it changed, for use with no signal. Returns a function that stops it. */
export function keepBills({
  catalogue,
  puller,
  isWanted,
  fetchBills,
  watchPosts,
  onFailure,
}: Options) {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let stopped = false;

  async function fetchOutdated() {
    timer = undefined;
    while (!stopped && isWanted()) {
      const asked = await catalogue.outdatedBills();
      if (asked.length === 0) return;
      const isClear = watchPosts();
      const items = await fetchBills(asked.map(one => one.partnerId));
      if ((await isClear()) && !stopped)
        await catalogue.storeBills(asked, items);
    }
  }
  const run = oneAtATime(() => fetchOutdated().catch(onFailure));

  const ignorePulls = puller.subscribe(() => {
    const {pulledAt, progress, error} = puller.status();
    if (pulledAt && progress === null && !error)
      timer ??= setTimeout(run, WAIT_MS);
  });

  return () => {
    stopped = true;
    clearTimeout(timer);
    ignorePulls();
  };
}
