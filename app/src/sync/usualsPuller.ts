import type {UsualsPage} from '@stockslip/core/api/usuals';
import type {Clock} from '../devices/devices';
import type {Catalogue} from './catalogue';
import {oneAtATime} from './oneAtATime';
import type {Puller} from './puller';

/** Habits change slowly, so they are not asked for with every pull. */
const GAP_MS = 5 * 60_000;

interface Options {
  catalogue: Catalogue;
  puller: Puller;
  clock: Clock;
  fetchPage(cursor?: string): Promise<UsualsPage>;
  onFailure(error: unknown): void;
}

export type UsualsPuller = ReturnType<typeof createUsualsPuller>;

/** Brings partners' usuals to the phone, after the records that selling cannot do without. */
export function createUsualsPuller({
  catalogue,
  puller,
  clock,
  fetchPage,
  onFailure,
}: Options) {
  const listeners = new Set<() => void>();
  let askedAt = -Infinity;
  let stopped = false;

  async function pullPages() {
    askedAt = clock.now().getTime();
    for (let more = true; more && !stopped;) {
      const cursor = await catalogue.usualsCursor();
      const page = await fetchPage(cursor);
      if (stopped) return;
      // The copy was erased meanwhile, since its user's roles changed.
      if (cursor !== (await catalogue.usualsCursor())) continue;
      await catalogue.storeUsuals(page);
      if (page.items.length > 0) for (const listener of listeners) listener();
      more = page.more;
    }
  }

  const pull = oneAtATime(() => pullPages().catch(onFailure));

  const ignorePulls = puller.subscribe(() => {
    const {pulledAt, progress, error} = puller.status();
    // What was missed with no signal is asked for as soon as it is back.
    if (error) askedAt = -Infinity;
    const due = Math.abs(clock.now().getTime() - askedAt) >= GAP_MS;
    if (due && pulledAt && progress === null && !error) void pull();
  });

  return {
    /** It never rejects. */
    pull,
    subscribe(listener: () => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    stop() {
      stopped = true;
      ignorePulls();
    },
  };
}
