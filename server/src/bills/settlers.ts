import type {Settler} from '@stockslip/core/bills/bill';
import {OPENING_DAY} from '@stockslip/core/books/entries';
import type {Side} from '@stockslip/core/documents/types';
import {sum, type Decimal} from '@stockslip/core/numbers/decimal';
import {sql, type RawBuilder} from 'kysely';
import type {Db} from '../db/database';
import {standingEntries} from './entries';

export interface SettledBill {
  companyId: string;
  id: string;
  partnerId: string;
  side: Side;
  open: string;
}

/**
 * Bill entries, each cut to what its bill could take. Returns come first, and
 * then payments by date, so that it is the last payment whose excess is unnamed.
 */
const takenBy = (companyId: string, which: RawBuilder<unknown>) => sql`
  select e.document_id, e.date, case when b.status = 'voided' or b.unsettled is null then 0 else
    greatest(0, least(e.amount, b.unsettled + sum(e.amount) over (
      partition by e.bill_id order by d.source_id is not null, d.date desc, d.turn desc))) end as amount
  from (${standingEntries(companyId, which)}) e,
    lateral (select * from documents where (company_id, id) = (${companyId}, e.bill_id) offset 0) b,
    lateral (select * from documents where (company_id, id) = (${companyId}, e.document_id) offset 0) d`;

const described = (
  companyId: string,
  parts: RawBuilder<unknown>,
  named: boolean,
) => sql<Settler>`
  select part.document_id, d.type, d.number, d.date, part.amount, ${named}::boolean as named
  from (${parts}) part
  left join lateral (select * from documents where (company_id, id) = (${companyId}, part.document_id) offset 0) d on true
  where part.amount > 0 order by d.date nulls first, d.turn`;

/** Lays the partner's unnamed credit end to end beside their bills, both oldest first, and gives what lies beside this one. */
function unnamedParts({companyId, id, partnerId, side, open}: SettledBill) {
  const ofPartner = sql`partner_id = ${partnerId} and side = ${side}`;
  return sql`
    with stretch as (
      select older.sum as start, older.sum + bill.unsettled - ${open} as finish
      from documents bill, lateral (
        select coalesce(sum(unsettled), 0) + (
          select greatest(0, coalesce(sum(owed), 0)) from partner_entries
          where company_id = ${companyId} and ${ofPartner} and date = ${OPENING_DAY}) as sum
        from documents
        where company_id = ${companyId} and partner_id = ${partnerId} and bill_side = ${side}
          and unsettled > 0 and status = 'posted' and (date, turn) < (bill.date, bill.turn)
      ) older
      where bill.company_id = ${companyId} and bill.id = ${id}
    ), credits as (
      select date, document_id, sum(amount) as amount
      from (
        select document_id, date, -owed as amount from partner_entries
        where company_id = ${companyId} and ${ofPartner} and (bill_id = document_id) is not true
        union all
        select document_id, date, -amount from (${takenBy(companyId, ofPartner)}) taken
      ) parts
      group by date, document_id having sum(amount) > 0
    ), days as (
      select date, sum(sum(amount)) over (order by date) - sum(amount) as start, sum(amount) as amount
      from credits group by date
    ), beside as (
      -- Only the days that reach the bill are put in order, since that takes a look-up for each document.
      select document_id, c.amount, d.start + sum(c.amount) over (
        partition by date order by (select turn from documents where (company_id, id) = (${companyId}, document_id))) as finish
      from stretch s, days d join credits c using (date)
      where d.start < s.finish and d.start + d.amount > s.start
    )
    select document_id, least(c.finish, s.finish) - greatest(c.finish - c.amount, s.start) as amount
    from beside c, stretch s where c.finish > s.start and c.finish - c.amount < s.finish`;
}

/** `owed` is what the bill added to its partner's debt. */
export async function readSettlers(db: Db, bill: SettledBill, owed: Decimal) {
  const {companyId, id, open} = bill;
  const byName = takenBy(companyId, sql`bill_id = ${id}`);
  const {rows} = await described(companyId, byName, true).execute(db);
  if (
    sum(rows, row => row.amount)
      .plus(open)
      .gte(owed)
  )
    return rows;
  const unnamed = described(companyId, unnamedParts(bill), false);
  return [...rows, ...(await unnamed.execute(db)).rows];
}
