import type {Day} from '@stockslip/core/dates/calendar';
import {
  MOST_REORDERED,
  type LastPurchase,
  type LowStock,
} from '@stockslip/core/warnings/reorders';
import {sql, type RawBuilder} from 'kysely';
import {turnIn} from '../books/turns';
import type {Db} from '../db/database';
import {percentOf} from '../documents/columns';
import {salesRates} from '../stock/salesRate';
import {totalHeld} from './refresh';

/** The last purchase of the product that the outer query calls `p`. Its supplier, `s`, is null unless they can still be bought from. */
const lastPurchaseWhere = (supplier: RawBuilder<unknown>) => sql`(
  select json_build_object(
    'partnerId', s.id, 'unit', l.unit, 'factor', l.factor::text,
    'price', l.price::text, 'discount', l.discount::text,
    'taxIncluded', d.tax_included, 'taxPercent', ${percentOf('l')})
  from stock_entries e
  join documents d on d.company_id = e.company_id and d.id = e.document_id
  join document_lines l
    on l.company_id = e.company_id and l.document_id = e.document_id and l.line_no = e.line_no
  left join partners s
    on s.company_id = e.company_id and s.id = e.partner_id and s.active and s.kind <> 'customer'
  where e.company_id = p.company_id and e.product_id = p.id and e.kind = 'buy'
    and d.status = 'posted' and l.price > 0 and l.price_factor is null and ${supplier}
  order by e.date desc, (${sql.raw(turnIn('e'))}, e.seq, e.line_no) desc limit 1
)`;

const usualSupplier = sql<string | null>`(
  select id from partners
  where company_id = p.company_id and id = p.supplier_id and active and kind <> 'customer')`;

const lastPurchase = sql<LastPurchase | null>`coalesce(
  case when p.supplier_id is not null then ${lastPurchaseWhere(sql`s.id = p.supplier_id`)} end,
  ${lastPurchaseWhere(sql`s.id is not null`)}, ${lastPurchaseWhere(sql`true`)})`;

type Row = LowStock['product'] &
  Pick<LowStock, 'qty' | 'last'> & {
    reserved: string;
    incoming: string;
    perDay: string;
    found: number;
  };

const buyingTerms = sql`
  p.id, p.unit, p.packs, p.cost_price, p.min_stock, p.max_stock, p.purchase_unit,
  ${usualSupplier} as supplier_id, ${lastPurchase} as last`;

/** The products that have a warning of low stock. */
export async function readShortages(db: Db, companyId: string) {
  const {rows} = await sql<Row>`
    select ${buyingTerms}, ${totalHeld} as qty
    from warnings w join products p on (p.company_id, p.id) = (w.company_id, w.ref_id)
    where w.company_id = ${companyId} and w.kind = 'low_stock' and not w.resolved
    order by p.sort_name`.execute(db);
  return rows.map(({qty, last, ...product}): LowStock => ({
    product,
    qty,
    last,
  }));
}

/**
 * The products whose free stock will not last so many days, or is below their minimum,
 * and how many less urgent ones were left out. Core then decides how much of each to order.
 */
export async function readOutlooks(
  db: Db,
  companyId: string,
  today: Day,
  days: number,
) {
  const {rows} = await sql<Row>`
    with levels as (
      select p.id, p.min_stock, coalesce(r.per_day, 0) as per_day,
        coalesce(s.qty, 0) as qty, coalesce(s.reserved, 0) as reserved, coalesce(s.incoming, 0) as incoming,
        greatest(p.min_stock, least(round(coalesce(r.per_day, 0) * ${days}::int), p.max_stock)) as wanted
      from products p
      left join (${salesRates({companyId, to: today})}) r on r.product_id = p.id
      left join (
        select product_id, sum(qty) as qty, sum(reserved) as reserved, sum(incoming) as incoming
        from stock where company_id = ${companyId} group by 1
      ) s on s.product_id = p.id
      where p.company_id = ${companyId} and p.active and not p.service
    ), urgent as (
      select *, count(*) over ()::int as found from levels
      where qty - reserved + incoming < wanted and (min_stock is not null or wanted > 0 or reserved > 0)
      order by reserved > qty + incoming desc, (qty - reserved + incoming) / greatest(wanted, 1), per_day desc, id
      limit ${MOST_REORDERED}
    )
    select ${buyingTerms}, qty, reserved, incoming, per_day, found
    from urgent, lateral (select * from products where company_id = ${companyId} and id = urgent.id offset 0) p
    order by p.sort_name`.execute(db);
  return {
    shortages: rows.map(
      ({
        qty,
        last,
        reserved,
        incoming,
        perDay,
        found,
        ...product
      }): LowStock => ({
        product,
        qty,
        last,
        outlook: {reserved, incoming, perDay, days},
      }),
    ),
    leftOut: (rows[0]?.found ?? 0) - rows.length,
  };
}
