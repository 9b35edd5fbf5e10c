import type {Day} from '@stockslip/core/dates/calendar';
import type {Side} from '@stockslip/core/documents/types';
import {canSeeBalance} from '@stockslip/core/roles/permissions';
import type {Roles} from '@stockslip/core/roles/roles';
import type {LateBill} from '@stockslip/core/warnings/ageing';
import {sql, type RawBuilder} from 'kysely';

/** As the books stand, with whatever is dated tomorrow. */
export const AS_POSTED = 'infinity';

export const visibleSides = (roles: Roles) =>
  (['receivable', 'payable'] as const).filter(side =>
    canSeeBalance(roles, side),
  );

/**
 * The open bills of the partner called `p`, as rows of `id, date, turn, due_date,
 * open`. The function that works them out is in the migration 024-bills.sql.
 */
export const openBillsOf = (
  side: Side | RawBuilder<unknown>,
  at: Day = AS_POSTED,
  passed: RawBuilder<unknown> = sql`null`,
) =>
  sql`open_bills(p.company_id, p.id, ${side}, ${at}::date, passed => ${passed})`;

/** Those that are past due at the end of a day, summed by their dates. */
export const lateBillsOf = (side: Side, at: Day) => sql<LateBill[]>`(
  select coalesce(json_agg(json_build_object('date', date, 'payBy', due_date, 'open', open::text)), '[]')
  from (
    select date, due_date, sum(open) as open from ${openBillsOf(side, at)}
    where due_date < ${at} group by date, due_date
  ) by_day)`;

/** The open bills of every partner, or of one, on these sides. */
export const allOpenBills = (
  companyId: string,
  sides: readonly Side[],
  partnerId?: string,
) => sql`
  select bill.* from partners p,
    lateral (values ('receivable', receivable), ('payable', payable)) account(side, balance),
    lateral ${openBillsOf(sql`account.side`)} bill
  where p.company_id = ${companyId} and ${partnerId ? sql`p.id = ${partnerId}` : sql`true`}
    and account.side = any(${sides}) and account.balance > 0`;
