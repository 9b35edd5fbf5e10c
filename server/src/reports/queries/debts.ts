import {shiftDay, type Day} from '@stockslip/core/dates/calendar';
import {typesBilling} from '@stockslip/core/documents/groups';
import type {Side} from '@stockslip/core/documents/types';
import {sql} from 'kysely';
import {
  carriedOver,
  matching,
  ofType,
  within,
  type ReportQuery,
  type ReportScope,
} from '../query';

const byEntry = {partnerId: 'partner_id', salespersonId: 'staff_id'};

export const debtEntries = (scope: ReportScope, side: Side) =>
  sql`partner_entries where ${within(scope, byEntry)} and side = ${side}`;

/** Each partner's balance at the end of a day: today's, less what has moved since. */
export const debtsAt = (scope: ReportScope, side: Side, day: Day) => sql`
  select * from (
    select id as partner_id, credit_days, ${sql.ref(side)} - coalesce(moved, 0) as balance
    from partners left join (
      select partner_id as id, sum(owed) as moved from partner_entries
      where ${matching(scope, byEntry)} and side = ${side} and date > ${day} group by 1
    ) since using (id)
    where ${matching(scope, {partnerId: 'id'})}
  ) debts where balance <> 0`;

const openingDebts = (scope: ReportScope, side: Side) =>
  debtsAt(scope, side, shiftDay(scope.from, -1));

const changes = sql`sum(billed) as added, sum(paid + waived) as settled`;
const change = sql`(added - settled)`;

export const salesCollections = (scope: ReportScope): ReportQuery => ({
  rows: sql`
    select partner_id, sum(billed) as sales, sum(paid) as collected, sum(waived) as waived
    from ${debtEntries(scope, 'receivable')} group by partner_id`,
});

export const receivablesLedger = (scope: ReportScope): ReportQuery => ({
  rows: sql`
    select *, closing - sales + returns + receipts + waived as opening
    from (
      select partner_id, coalesce(sales, 0) as sales, coalesce(returns, 0) as returns,
        coalesce(receipts, 0) as receipts, coalesce(waived, 0) as waived, coalesce(balance, 0) as closing
      from (
        select partner_id, sum(paid) as receipts, sum(waived) as waived,
          sum(billed) filter (where ${ofType(typesBilling(1))}) as sales,
          -sum(billed) filter (where ${ofType(typesBilling(-1))}) as returns
        from ${debtEntries(scope, 'receivable')} group by partner_id
      ) moved full join (${debtsAt(scope, 'receivable', scope.to)}) closings using (partner_id)
    ) ledger`,
});

export const dailyDebts =
  (side: Side) =>
  (scope: ReportScope): ReportQuery => ({
    openings: openingDebts(scope, side),
    rows: sql`
    select *, closing - ${change} as opening
    from (
      select *, sum(${change}) over (partition by partner_id order by date nulls first) as closing
      from (
        select date, partner_id, ${changes} from ${debtEntries(scope, side)}
        group by partner_id, date having sum(posting_sign) > 0
        union all
        select null, partner_id, balance, 0 from openings
      ) moved
    ) days where date is not null`,
    totals: carriedOver(change),
  });

export const partnerStatement =
  (side: Side) =>
  (scope: ReportScope): ReportQuery => ({
    openings: openingDebts(scope, side),
    rows: sql`
    select moved.*, coalesce(balance, 0) + sum(${change}) over (order by date, place) as balance
    from (
      select date, document_id, min(id) as place, ${changes}
      from ${debtEntries(scope, side)} group by date, document_id having sum(posting_sign) > 0
    ) moved left join openings on true`,
    totals: carriedOver(change),
  });
