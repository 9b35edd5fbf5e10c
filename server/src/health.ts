import {routes} from '@stockslip/core/api/routes';
import {Refusal} from '@stockslip/core/checks/refusal';
import type {Context} from './context';
import {QUICK_MS, run, statement} from './db/transaction';

/** Anyone may ask, and every device does while the server is away. */
const ROOM_TRUSTED_MS = 2000;

const ping = statement<{readOnly: boolean}>(
  `select current_setting('transaction_read_only')::boolean as "readOnly"`,
  QUICK_MS,
);

/**
 * Makes PostgreSQL write a temporary file of 1 MB beside the tables, which needs no
 * privilege and leaves nothing behind. A row would not do: it may fit in a page that exists.
 */
export const WRITE_A_FILE = `
  select count(*)
  from (select set_config('work_mem', '64kB', true), set_config('temp_tablespaces', '', true) offset 0) settings,
    lateral unnest(array_fill(repeat(settings::text, 100), array[1000]))`;

const writeAFile = statement(WRITE_A_FILE, QUICK_MS);

export function serveHealth({serve, pool}: Context) {
  let room = {until: 0, found: Promise.resolve<unknown>(undefined)};

  serve(routes.health, async () => {
    const [state] = await run(pool, ping);
    // Hosted databases turn read-only when their disk is nearly full.
    if (state?.readOnly)
      throw new Refusal(
        'unavailable',
        'The database only reads. It is a standby, or its disk is full.',
      );
    const now = performance.now();
    if (now > room.until)
      room = {until: now + ROOM_TRUSTED_MS, found: run(pool, writeAFile)};
    await room.found;
    return {status: 'ok' as const};
  });
}
