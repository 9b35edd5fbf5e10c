import {PARTNERS_AT_ONCE} from '@stockslip/core/api/bills';
import type {Push} from '@stockslip/core/api/sync';
import {dayIn, type Day} from '@stockslip/core/dates/calendar';
import {canPost, canSeeBalance} from '@stockslip/core/roles/permissions';
import {
  NO_WARNINGS,
  visibleWarningKinds,
  type WarningCounts,
} from '@stockslip/core/warnings/warnings';
import {sql} from 'kysely';
import type {Caller} from '../auth/caller';
import {readBillsToKeep} from '../bills/list';
import type {Db} from '../db/database';
import type {Sight} from '../sync/cursors';
import {
  changedBetween,
  leadsTo,
  markNow,
  momentOf,
  type SyncMark,
} from '../sync/marks';
import {readPage, upTo} from '../sync/pull';
import {listsSeenBy} from '../sync/seen';

/** Where a company stood when its devices were last told. */
export interface Standing {
  mark: SyncMark;
  /** Changes whenever the company's settings or entry settings are written. */
  settings: string;
}

export async function readStanding(
  db: Db,
  companyId: string,
): Promise<Standing> {
  const [mark, {settings}] = await Promise.all([
    markNow(db, companyId),
    db
      .selectFrom('companies')
      .select(
        sql<string>`concat_ws(' ', xmin, (
          select string_agg(xmin::text, ' ' order by type) from entry_configs where company_id = ${companyId}))`.as(
          'settings',
        ),
      )
      .where('id', '=', companyId)
      .executeTakeFirstOrThrow(),
  ]);
  return {mark, settings};
}

/** All that changed in between, as the owner sees it. It gives nothing where devices have to ask for themselves. */
export async function readNews(
  db: Db,
  anyone: Caller,
  was: Standing,
  now: Standing,
  time: Date,
) {
  if (!leadsTo(was.mark, now.mark) || was.settings !== now.settings)
    return undefined;
  const caller: Caller = {...anyone, roles: ['owner']};
  const changed = changedBetween(was.mark, now.mark);
  const [{lists, counts}, documents] = await Promise.all([
    readPage({db, caller, changed, whole: false}),
    db
      .selectFrom('documents')
      .select([
        sql<Day | null>`min(date)`.as('earliest'),
        sql<string[] | null>`array_agg(distinct salesperson_id)`.as('sellers'),
      ])
      .where('companyId', '=', caller.companyId)
      .where(changed)
      .executeTakeFirstOrThrow(),
  ]);
  const partnerIds = lists.partners.map(({id}) => id);
  if (counts.length > 0 || partnerIds.length > PARTNERS_AT_ONCE)
    return undefined;
  const today = dayIn(caller.company.timeZone, time);
  return {
    since: was.mark,
    now: now.mark,
    lists: {...lists, entryConfigs: []},
    bills:
      partnerIds.length > 0
        ? await readBillsToKeep(db, caller, partnerIds, today)
        : [],
    earliest: documents.earliest,
    sellers: new Set(documents.sellers),
  };
}
export type News = NonNullable<Awaited<ReturnType<typeof readNews>>>;

export function pushOf(
  news: News,
  allWarnings: WarningCounts,
  sight: Sight,
  own: boolean,
): Push {
  const {roles} = sight;
  const warnings: WarningCounts = {...NO_WARNINGS};
  for (const kind of visibleWarningKinds(roles))
    if (allWarnings[kind]) warnings[kind] = allWarnings[kind];
  return {
    since: momentOf(news.since),
    page: {
      reset: false,
      narrowed: false,
      ...listsSeenBy(sight, news.lists),
      ...upTo(news.now, sight),
    },
    bills: news.bills.filter(
      ({side}) => canPost(roles, 'receipt') && canSeeBalance(roles, side),
    ),
    warnings,
    earliest: news.earliest,
    own,
  };
}
