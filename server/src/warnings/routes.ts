import {routes} from '@stockslip/core/api/routes';
import {dayIn} from '@stockslip/core/dates/calendar';
import {planReorders} from '@stockslip/core/warnings/reorders';
import {
  visibleWarningKinds,
  warningMessage,
} from '@stockslip/core/warnings/warnings';
import type {Caller} from '../auth/caller';
import {withExpiryFigures} from '../batches/warnings';
import type {Context} from '../context';
import {longRead} from '../db/longReads';
import {transaction} from '../db/transaction';
import {serveMargins} from '../margins/routes';
import {sharedRuns} from '../sharedRuns';
import {addUpWarnings, readWarnings} from './list';
import {countWarnings} from './queries';
import {refreshWarnings} from './refresh';
import {readOutlooks, readShortages} from './shortages';

export function serveWarnings(context: Context) {
  const {serve, db, pool, clock} = context;
  // A live event makes every phone ask at once. They share one refresh, so that each does not hold a database connection.
  const share = sharedRuns();
  const refresh = (caller: Caller) =>
    share(caller.companyId, () =>
      transaction(pool, tx => refreshWarnings(tx, caller, clock())),
    );

  serveMargins(context, refresh);

  serve(routes.listWarnings, async ({query, caller}) => {
    const {companyId, roles} = caller;
    const visible = visibleWarningKinds(roles);
    const kinds = visible.filter(kind => kind === (query.kind ?? kind));
    const wanted = {...query, companyId, kinds};
    await refresh(caller);
    const [{items, next}, counts, totals] = await Promise.all([
      readWarnings(db, wanted),
      countWarnings(db, companyId, visible),
      query.totals ? addUpWarnings(db, wanted) : undefined,
    ]);
    const listed = await withExpiryFigures(db, caller, clock(), items);
    return {
      items: listed.map(warning => ({
        ...warning,
        message: warningMessage(warning),
      })),
      next,
      counts,
      totals,
    };
  });

  serve(routes.listReorders, async ({caller, query}) => {
    const {companyId, company} = caller;
    if (company.usesOrders) {
      const today = dayIn(company.timeZone, clock());
      const {shortages, leftOut} = await longRead(
        pool,
        'report',
        companyId,
        db => readOutlooks(db, companyId, today, query.days),
      );
      return {items: planReorders(shortages), leftOut};
    }
    await refresh(caller);
    return {items: planReorders(await readShortages(db, companyId))};
  });
}
