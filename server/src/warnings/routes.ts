import {routes} from '@stockslip/core/api/routes';
import {planReorders} from '@stockslip/core/warnings/reorders';
import {
  visibleWarningKinds,
  warningMessage,
} from '@stockslip/core/warnings/warnings';
import {z} from 'zod';
import type {Caller} from '../auth/caller';
import type {Context} from '../context';
import {readCursor, toPage} from '../db/cursor';
import {transaction} from '../db/transaction';
import {countWarnings, readShortages, readWarnings} from './queries';
import {refreshWarnings} from './refresh';
import {sharedRuns} from './sharedRuns';

export function serveWarnings({serve, db, pool, clock}: Context) {
  // A live event makes every phone ask at once. They share one refresh, so that each does not hold a database connection.
  const share = sharedRuns();
  const refresh = (caller: Caller) =>
    share(caller.companyId, () =>
      transaction(pool, tx => refreshWarnings(tx.db, caller, clock())),
    );

  serve(
    routes.listWarnings,
    async ({query: {q, kind, partnerId, limit, cursor}, caller}) => {
      const before = readCursor(cursor, z.int());
      const visible = visibleWarningKinds(caller.roles);
      const kinds = visible.filter(each => !kind || each === kind);
      await refresh(caller);
      const [rows, counts] = await Promise.all([
        readWarnings(db, caller.companyId, {
          kinds,
          q,
          partnerId,
          before,
          limit: limit + 1,
        }),
        countWarnings(db, caller.companyId, visible),
      ]);
      const {items, next} = toPage(rows, limit, ({seq}) => Number(seq));
      return {
        items: items.map(({seq, ...warning}) => ({
          ...warning,
          message: warningMessage(warning),
        })),
        next,
        counts,
      };
    },
  );

  serve(routes.listReorders, async ({caller}) => {
    await refresh(caller);
    return {items: planReorders(await readShortages(db, caller.companyId))};
  });
}
