import {OPENING_DAY} from '@stockslip/core/books/entries';
import {shiftDay} from '@stockslip/core/dates/calendar';
import type {Side} from '@stockslip/core/documents/types';
import {sql} from 'kysely';
import {matching, type ReportQuery, type ReportScope} from '../query';
import {debtsAt} from './debts';

const byPartner = {partnerId: 'partner_id'};

// The order of the index of unsettled bills, so that its part needs no sorting.
const newestFirst = sql`order by partner_id desc, date desc, turn desc`;

/** The bills and opening debts, with what nothing had been put against by name at the end of the range. */
function unsettledBills(scope: ReportScope, side: Side) {
  const {companyId, to} = scope;
  const opening = sql.ref(`opening_${side}`);
  const bills = sql`bill_side = ${side} and status = 'posted' and date <= ${to}`;
  return sql`
    with later as (
      select bill_id, sum(amount) as amount from bill_entries
      where ${matching(scope, byPartner)} and side = ${side} and date > ${to} group by bill_id
    )
    select * from (
      (select partner_id, date, turn, due_date, unsettled::numeric from documents
        where ${matching(scope, byPartner)} and ${bills} and unsettled > 0 and id not in (select bill_id from later)
        ${newestFirst})
      union all
      (select partner_id, date, turn, due_date, unsettled + amount
        from later, lateral (select * from documents where (company_id, id) = (${companyId}, bill_id) offset 0) bill
        where ${bills} and unsettled + amount > 0
        ${newestFirst})
      union all
      (select id as partner_id, ${OPENING_DAY}::date as date, 0::numeric as turn, credit_days + coalesce(opening_date, (
          select min(ages_from) from partner_entries
          where (company_id, partner_id, side, date) = (${companyId}, p.id, ${side}, ${OPENING_DAY}))), ${opening}::numeric
        from partners p where ${matching(scope, {partnerId: 'id'})} and ${opening} > 0
        ${newestFirst})
    ) bills ${newestFirst}`;
}

/**
 * Each partner's balance, and how much of it is late by more than each number of days, as `late_0` and so on.
 * It is what the function `open_bills` gives, in one pass for all partners: the balance stands on the newest bills.
 */
function lateDebts(scope: ReportScope, side: Side, ages: number[]) {
  const sums = ages.map(
    days =>
      sql`sum(open) filter (where due_date < ${shiftDay(scope.to, -days)}) as ${sql.ref(`late_${days}`)}`,
  );
  const figures = ages
    .map(days => sql.ref(`late_${days}`))
    .map(late => sql`coalesce(${late}, 0) as ${late}`);
  return sql`
    with debts as (${debtsAt(scope, side, scope.to)})
    select partner_id, balance, ${sql.join(figures)}
    from debts left join (
      select partner_id, ${sql.join(sums)} from (
        select partner_id, coalesce(due_date, date + credit_days) as due_date,
          least(unsettled, balance - newer) as open
        from (
          select *, sum(unsettled) over (partition by partner_id ${newestFirst} rows unbounded preceding) - unsettled as newer
          from (${unsettledBills(scope, side)}) bills
        ) bills
        join debts using (partner_id)
        where newer < balance and coalesce(due_date, date + credit_days) < ${scope.to} offset 0
      ) late group by partner_id
    ) late using (partner_id)`;
}

/** Credit, and a bill with no due date, is not due. */
export const debtAges =
  (side: Side) =>
  (scope: ReportScope): ReportQuery => ({
    rows: sql`
      select partner_id, balance, balance - late_0 as not_due,
        late_0 - late_30 as ${sql.ref('days1To30')}, late_30 - late_60 as ${sql.ref('days31To60')},
        late_60 - late_90 as ${sql.ref('days61To90')}, late_90 as ${sql.ref('over90')}
      from (${lateDebts(scope, side, [0, 30, 60, 90])}) debts`,
  });

export const partnerBalances = (scope: ReportScope): ReportQuery => ({
  rows: sql`
    select partner_id, coalesce(owing.balance, 0) as receivable, coalesce(owed.balance, 0) as payable,
      coalesce(late_0, 0) as overdue
    from (${lateDebts(scope, 'receivable', [0])}) owing
    full join (${debtsAt(scope, 'payable', scope.to)}) owed using (partner_id)`,
});
