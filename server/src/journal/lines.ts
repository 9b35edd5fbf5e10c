import {OPENING_DAY} from '@stockslip/core/books/entries';
import type {Day} from '@stockslip/core/dates/calendar';
import {
  ADJUSTING_TYPES,
  BUYING_TYPES,
  SELLING_TYPES,
} from '@stockslip/core/documents/groups';
import type {BookAccount} from '@stockslip/core/journal/accounts';
import {sql} from 'kysely';
import {cashCountEntries} from '../reports/queries/funds';
import {categoryLines} from '../reports/queries/vouchers';
import {ofType, type ReportScope} from '../reports/query';

export interface JournalLine {
  date: Day;
  /** Null on the opening figures. */
  number: string | null;
  /** The account's key. */
  account: string;
  partnerName: string | null;
  /** Above zero for a debit, and below for a credit. */
  amount: string;
}

const key = (account: BookAccount) => sql.lit(account);

/**
 * What each document comes to in each ledger, debits first. A document that was
 * valued again is summed with its revaluations, and a voided one sums to nothing.
 * The opening figures come first, if they are given a day. A day's adjustments
 * of member cards come last, with `cardsEntry` for a number.
 */
export function journalLines(
  scope: ReportScope,
  openingDay: Day | null,
  cardsEntry: string,
) {
  const {companyId, from, to} = scope;
  const chosen = sql`company_id = ${companyId} and date between ${openingDay ? OPENING_DAY : from} and ${to}`;

  const money = sql`
    select document_id, null::uuid as partner_id, account_id::text as account, sum(amount) as amount
    from account_entries
    where ${chosen} and account_id = any(array(select id from accounts where company_id = ${companyId}))
    group by document_id, account_id`;

  const counts = sql`
    select document_id, null, ${key('cashShort')}, -sum(amount) from ${cashCountEntries(scope)} group by document_id`;

  const debts = sql`
    select document_id, partner_id, account, case side when 'receivable' then amount else -amount end
    from (
      select document_id, partner_id, side, sum(owed) as owed, sum(waived) as waived
      from partner_entries where ${chosen} group by document_id, partner_id, side
    ) sums, lateral (values
      (case side when 'receivable' then ${key('receivables')} else ${key('payables')} end, owed),
      (${key('roundedOff')}, waived)
    ) line (account, amount)`;

  const tax = sql`
    select document_id, null, case side when 'sales' then ${key('salesTax')} else ${key('purchasesTax')} end,
      case side when 'sales' then -sum(tax) else sum(tax) end
    from tax_entries where ${chosen} group by document_id, side`;

  const cards = sql`
    select document_id, null, ${key('cardBalances')}, -sum(amount)
    from card_entries where ${chosen} and type <> 'adjustment' group by document_id`;

  const cardAdjustments = sql`
    select null, null, account, amount, date
    from (
      select date, sum(amount) as added from card_entries where ${chosen} and date >= ${from} and type = 'adjustment' group by date
    ) days, lateral (values (${key('cardAdjustments')}, added), (${key('cardBalances')}, -added)) line (account, amount)`;

  // Whatever of a purchase the stock could not carry is a cost correction.
  const goods = sql`
    select document_id, null, account, amount
    from (
      select document_id, type, round(sum(value), 2) as value,
        coalesce(sum(net) filter (where ${ofType(SELLING_TYPES)}), 0) as sold,
        coalesce(sum(net) filter (where ${ofType(BUYING_TYPES)}), 0) as bought
      from stock_entries where ${chosen} group by document_id, type
    ) sums, lateral (values
      (${key('sales')}, -sold),
      (${key('stock')}, value),
      (case when ${ofType(ADJUSTING_TYPES)} then ${key('stockLosses')} else ${key('cost')} end,
        case when document_id is not null then bought - value end)
    ) line (account, amount)`;

  const categories = (kind: 'expense' | 'income') => sql`
    select document_id, null, category_id::text, sum(amount) * ${sql.lit(kind === 'expense' ? 1 : -1)}
    from (${categoryLines(scope, kind)}) lines group by document_id, category_id`;

  return sql<JournalLine>`
    with booked as (
      ${sql.join([money, counts, debts, tax, cards, goods, categories('expense'), categories('income')], sql` union all `)})
    select coalesce(d.date, adjusted_on, ${openingDay}) as date,
      case when adjusted_on is null then d.number else ${cardsEntry} end as number, line.account, p.name as partner_name, line.amount
    from (
      select *, null::date as adjusted_on from booked
      union all
      ${cardAdjustments}
      union all
      select null, null, ${key('opening')}, -sum(amount), null from booked where document_id is null
    ) line
    left join documents d on d.company_id = ${companyId} and d.id = line.document_id and d.date between ${from} and ${to}
    left join partners p on p.company_id = ${companyId} and p.id = coalesce(line.partner_id, d.partner_id)
    where line.amount <> 0
    order by 1, adjusted_on nulls first, d.seq nulls first, line.amount < 0, abs(line.amount) desc, line.account, p.id`;
}
