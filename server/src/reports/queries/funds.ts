import {sql} from 'kysely';
import {
  carriedOver,
  matching,
  type ReportQuery,
  type ReportScope,
} from '../query';

// The ledger's key has the account before the date, so it is read account by account.
const openingFunds = (scope: ReportScope) => sql`
  select id as account_id, balance - (
    select coalesce(sum(amount), 0) from account_entries
    where company_id = ${scope.companyId} and account_id = accounts.id and date >= ${scope.from}
  ) as balance
  from accounts where ${matching(scope, {accountId: 'id'})}`;

/** The entries of cash counts within the range. Above zero, the cash was over. */
export const cashCountEntries = ({companyId, from, to}: ReportScope) => sql`
  account_entries where company_id = ${companyId} and type = 'cash_count' and date between ${from} and ${to}`;

// A count that was worked out again is taken as it now stands: money out if short, and in if over.
const entriesOfAccount = (scope: ReportScope) => sql`(
  select id, date, document_id, amount, posting_sign from account_entries
  where company_id = ${scope.companyId} and account_id = openings.account_id
    and date between ${scope.from} and ${scope.to} and type <> 'cash_count'
  union all
  select min(id), date, document_id, sum(amount), sum(posting_sign)::smallint
  from ${cashCountEntries(scope)} and account_id = openings.account_id group by date, document_id
) entries`;

// A void reverses both the amount and the posting sign, so it falls in the column that it takes back from.
const flows = sql`
  coalesce(sum(amount) filter (where (amount > 0) = (posting_sign > 0)), 0) as "in",
  coalesce(-sum(amount) filter (where (amount > 0) <> (posting_sign > 0)), 0) as "out"`;

const change = sql`("in" - "out")`;

const fundsByDay = (scope: ReportScope) =>
  sql`lateral (select date, ${flows} from ${entriesOfAccount(scope)} group by date having sum(posting_sign) > 0) moved`;

/** An account that did not move is shown once, on the last day, so that no balance is missing. */
export const dailyFunds = (scope: ReportScope): ReportQuery => ({
  openings: openingFunds(scope),
  rows: sql`
    select *, closing - ${change} as opening
    from (
      select date, account_id, "in", "out",
        balance + sum(${change}) over (partition by account_id order by date) as closing
      from (
        select account_id, balance, coalesce(date, ${scope.to}) as date,
          coalesce("in", 0) as "in", coalesce("out", 0) as "out"
        from openings left join ${fundsByDay(scope)} on true
      ) days
    ) balances`,
  totals: carriedOver(change),
});

export const accountStatement = (scope: ReportScope): ReportQuery => ({
  openings: openingFunds(scope),
  rows: sql`
    select *, (select partner_id from documents where company_id = ${scope.companyId} and id = document_id)
    from (
      select moved.*, balance + sum(${change}) over (order by date, place) as balance
      from openings, lateral (
        select date, document_id, min(id) as place, ${flows}
        from ${entriesOfAccount(scope)} group by date, document_id having sum(posting_sign) > 0
      ) moved
    ) balances`,
  days: sql`select moved.* from openings, ${fundsByDay(scope)}`,
  totals: carriedOver(change),
});
