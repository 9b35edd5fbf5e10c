import type {LastPurchase, LowStock} from '@stockslip/core/warnings/reorders';
import {
  NO_WARNINGS,
  type WarningCounts,
  type WarningKind,
} from '@stockslip/core/warnings/warnings';
import {sql, type RawBuilder} from 'kysely';
import {turnIn} from '../books/turns';
import type {Db} from '../db/database';
import {percentOf} from '../documents/columns';
import {totalHeld} from './refresh';

export async function countWarnings(
  db: Db,
  companyId: string,
  kinds: WarningKind[],
) {
  const rows = await db
    .selectFrom('warnings')
    .select(['kind', db.fn.countAll().as('count')])
    .where('companyId', '=', companyId)
    .where('kind', 'in', kinds)
    .where(sql<boolean>`not resolved`)
    .groupBy('kind')
    .execute();
  const counts: WarningCounts = {...NO_WARNINGS};
  for (const {kind, count} of rows) counts[kind] = Number(count);
  return counts;
}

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

export async function readShortages(
  db: Db,
  companyId: string,
): Promise<LowStock[]> {
  const rows = await db
    .selectFrom('warnings as w')
    .innerJoin('products as p', join =>
      join
        .onRef('p.companyId', '=', 'w.companyId')
        .onRef('p.id', '=', 'w.refId'),
    )
    .select(['p.id', 'unit', 'packs', 'costPrice', 'minStock', 'maxStock'])
    .select(['purchaseUnit', usualSupplier.as('supplierId')])
    .select([totalHeld.as('qty'), lastPurchase.as('last')])
    .where('w.companyId', '=', companyId)
    .where(sql<boolean>`w.kind = 'low_stock' and not w.resolved`)
    .orderBy('p.sortName')
    .execute();
  return rows.map(({qty, last, ...product}) => ({product, qty, last}));
}
