import {OPENING_DAY} from '@stockslip/core/books/entries';
import type {Day} from '@stockslip/core/dates/calendar';
import type {Side} from '@stockslip/core/documents/types';
import type {Bill} from '@stockslip/core/warnings/ageing';
import {sql} from 'kysely';

interface Reach {
  side: Side;
  /** Bills are as they stood at the end of this day. */
  at: Day;
  /** How far to go back beyond the partner's credit days. */
  days: number;
}

/** The recent bills and the opening balance of the partner called `p`: core's `billsOf`, summed in SQL. */
export const billsOfPartner = ({side, at, days}: Reach) => sql<Bill[]>`(
  select coalesce(json_agg(json_build_object('agesFrom', ages_from, 'amount', amount::text)), '[]')
  from (
    select ages_from, sum(amount) as amount
    from (
      select min(e.ages_from) as ages_from, sum(e.billed - e.paid - e.waived) as amount
      from partner_entries e
      where e.company_id = p.company_id and e.partner_id = p.id and e.side = ${side}
        and (e.date = ${OPENING_DAY}
          or e.date between ${at}::date - (p.credit_days + ${days}) and ${at})
      group by coalesce(e.bill_id, e.document_id)
    ) bills
    where amount > 0 group by ages_from
  ) by_day
)`;
