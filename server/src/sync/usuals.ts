import type {UsualsPage} from '@stockslip/core/api/usuals';
import * as field from '@stockslip/core/checks/fields';
import {shiftDay, type Day} from '@stockslip/core/dates/calendar';
import {REMEMBERED_TYPES} from '@stockslip/core/prices/lastPrices';
import {canPost} from '@stockslip/core/roles/permissions';
import {
  HABIT_DAYS,
  LOOKED_AT,
  usualLines,
  type PastDocument,
  type Usual,
} from '@stockslip/core/usuals/usual';
import {sql} from 'kysely';
import {z} from 'zod';
import type {Caller} from '../auth/caller';
import {writeCursor} from '../db/cursor';
import type {Db} from '../db/database';
import {canResume, readKeptCursor, viewerOf} from './cursors';
import {changedBetween, mark, markNow, type SyncMark} from './marks';

export const PARTNERS_PER_PAGE = 100;

/** As in a pull, a round may take several pages, and the next starts from when it began. */
const usualsCursor = z.object({
  viewer: z.string(),
  since: mark.nullable(),
  round: z.object({began: mark, after: field.id}).optional(),
});

interface Scope {
  companyId: string;
  types: Usual['type'][];
  today: Day;
  since: SyncMark | null;
  now: SyncMark;
  after?: string;
}

type History = Pick<Usual, 'type' | 'partnerId'> & {past: PastDocument[]};

async function readHistories(
  db: Db,
  {companyId, types, today, since, now, after}: Scope,
) {
  const partners = since
    ? sql`select distinct partner_id as id from documents
        where company_id = ${companyId} and type = any(${types}) and partner_id is not null
          and ${changedBetween(since, now)} offset 0`
    : sql`select id from partners where company_id = ${companyId}`;
  // Anything older could count only towards a usual that has lapsed.
  const earliest = shiftDay(today, -2 * HABIT_DAYS);

  // What was given free is left out, or it would be offered at a price.
  const lines = sql`
    select coalesce(json_agg(json_build_object(
      'productId', product_id, 'unit', unit,
      'factor', trim_scale(factor)::text, 'qty', trim_scale(qty)::text) order by first), '[]')
    from (
      select product_id, unit, max(factor) as factor, sum(qty) as qty, min(line_no) as first
      from document_lines
      where company_id = ${companyId} and document_id = d.id and amount > 0
      group by product_id, unit) l`;

  const query = sql<History>`
    select p.id as partner_id, t.type, (
      select coalesce(json_agg(json_build_object('date', d.date, 'lines', (${lines}))
        order by d.date desc, d.seq desc), '[]')
      from (
        -- "is true" keeps the planner to the partner's index, and off the type's.
        select id, date, seq from documents
        where company_id = ${companyId} and partner_id = p.id and date >= ${earliest}
          and (type = t.type and status = 'posted') is true
        order by date desc, seq desc limit ${LOOKED_AT}) d) as past
    from (
      select id from (${partners}) every where ${after ? sql`id > ${after}` : true}
      order by id limit ${PARTNERS_PER_PAGE}
    ) p, unnest(${types}::text[]) t(type)
    order by p.id`;
  return (await query.execute(db)).rows;
}

/**
 * Usuals are not stored, so a sale does not pay for them. They are worked out
 * here, for the partners whose documents changed. `db` must read from one snapshot.
 */
export async function pullUsuals(
  db: Db,
  caller: Caller,
  today: Day,
  cursor?: string,
): Promise<UsualsPage> {
  const {companyId, roles} = caller;
  const now = await markNow(db, companyId);
  const viewer = viewerOf(caller);
  const was = readKeptCursor(cursor, usualsCursor, caller);
  const at = was && canResume(was, viewer, now) ? was : undefined;
  const {since = null, round} = at ?? {};
  const types = REMEMBERED_TYPES.filter(type => canPost(roles, type));

  const scope = {companyId, types, today, since, now, after: round?.after};
  const histories = await readHistories(db, scope);
  const last = histories[PARTNERS_PER_PAGE * types.length - 1];
  const began = round?.began ?? now;
  return {
    items: histories.map(({past, ...whose}) => ({
      ...whose,
      lastOn: past[0]?.date ?? null,
      lines: usualLines(past),
    })),
    cursor: writeCursor(
      last
        ? {viewer, since, round: {began, after: last.partnerId}}
        : {viewer, since: began},
    ),
    more: Boolean(last),
  };
}
