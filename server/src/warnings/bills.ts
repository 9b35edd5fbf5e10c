import {OPENING_DAY} from '@stockslip/core/books/entries';
import type {Day} from '@stockslip/core/dates/calendar';
import type {Side} from '@stockslip/core/documents/types';
import type {UnpaidBill} from '@stockslip/core/warnings/ageing';
import {sql} from 'kysely';

interface BillRange {
  side: Side;
  /** Bills are as they stood at the end of this day. */
  at: Day;
  /** How far to go back beyond the partner's credit days. */
  days: number;
}

/** The recent bills and the opening balance of the partner called `p`: core's `billsOf`, summed in SQL. */
export function billsOfPartner({side, at, days}: BillRange) {
  const entries = sql`
    select coalesce(bill_id, document_id) as bill, ages_from, owed as amount
    from partner_entries where company_id = p.company_id and partner_id = p.id and side = ${side}`;
  return sql<UnpaidBill[]>`(
    select coalesce(json_agg(json_build_object('agesFrom', ages_from, 'amount', amount::text)), '[]')
    from (
      select ages_from, sum(amount) as amount
      from (
        select min(ages_from) as ages_from, sum(amount) as amount
        from (
          ${entries} and date = ${OPENING_DAY}
          union all
          ${entries} and date between ${at}::date - (p.credit_days + ${days}) and ${at}
        ) entries
        group by bill
      ) bills
      where amount > 0 group by ages_from
    ) by_day
  )`;
}
