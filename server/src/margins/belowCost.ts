import {endOfDay, shiftDay, type Day} from '@stockslip/core/dates/calendar';
import {BELOW_COST_DAYS} from '@stockslip/core/margins/belowCost';
import {sql, type RawBuilder} from 'kysely';
import type {Caller} from '../auth/caller';

/** Documents that are posted together may take their places in another order than they were entered in. */
const POSTED_AT_ONCE = 50;

/**
 * The standing sales of the last days that took less for a product than it cost, latest
 * first, unless it has all come back. Its lines on one sale count together, so that a
 * free thirteenth is no loss. The days run from a sale's entry, which back-dating cannot move.
 */
export function salesBelowCost(
  {company}: Caller,
  today: Day,
  productId: RawBuilder<unknown>,
) {
  const since = endOfDay(
    company.timeZone,
    shiftDay(today, -BELOW_COST_DAYS - 1),
  );
  const entriesOf = (document: string) => sql`stock_entries
    where (company_id, product_id, date, seq) = (${company.id}, e.product_id, ${sql.ref(`${document}.date`)}, ${sql.ref(`${document}.seq`)})`;

  // The first condition on entries repeats that of their index, which few are in.
  return sql`
    select d.date, d.seq, sold.qty::text,
      round(sold.net / sold.qty, 4)::text as price, round(sold.cost / sold.qty, 4)::text as cost,
      json_build_object('id', d.id, 'number', d.number, 'partnerName', d.partner_name, 'salespersonName', d.salesperson_name) as sale
    from (
      select distinct on (seq) seq, product_id, document_id from stock_entries
      where kind = 'sell' and posting_sign >= 0 and net + value < 0
        and company_id = ${company.id} and product_id = ${productId} and seq >= (
          select min(seq) from (
            select seq from documents where company_id = ${company.id} and created_at >= ${since}
            order by created_at limit ${sql.lit(POSTED_AT_ONCE)}) earliest)
      order by seq desc
    ) e, lateral (
      select * from documents
      where company_id = ${company.id} and id = e.document_id and status = 'posted' and created_at >= ${since} offset 0
    ) d, lateral (
      select -sum(qty) as qty, sum(net) as net, -sum(value) as cost from ${entriesOf('d')}
    ) sold
    where sold.net < round(sold.cost, 2) and sold.qty > (
      select coalesce(sum(back.qty), 0) from documents r, lateral (select qty from ${entriesOf('r')}) back
      where r.company_id = ${company.id} and r.source_id = d.id)
    order by e.seq desc`;
}
