import type {RecallQuery} from '@stockslip/core/api/batches';
import {
  MOST_DOCUMENTS_SHOWN,
  MOST_RECALLED,
  type RecalledBatch,
} from '@stockslip/core/batches/recall';
import {invalid} from '@stockslip/core/checks/refusal';
import type {DocumentType} from '@stockslip/core/documents/types';
import {canRead} from '@stockslip/core/roles/permissions';
import {sql} from 'kysely';
import type {Caller} from '../auth/caller';
import type {Db} from '../db/database';

/** The entries, called `e`, of the batch called `b`. */
const ownEntries = sql`
  (e.company_id, e.expires_on, e.product_id) = (b.company_id, b.expires_on, b.product_id)
  and e.lot is not distinct from b.lot`;

/** `sign` makes what was bought or sold a quantity above zero. "offset 0" keeps it as one look-up a document. */
const tradersOf = (types: DocumentType[], sign: 1 | -1, shown: number) => sql`(
  select coalesce(json_agg(json_build_object(
    'partnerId', p.id, 'name', p.name, 'contact', p.contact, 'phone', p.phone, 'email', p.email,
    'qty', qty::text, 'returned', returned::numeric(20, 3)::text,
    'documents', documents, 'documentCount', document_count
  ) order by qty desc, p.sort_name), '[]')
  from (
    select partner_id, sum(qty) as qty, -sum(least(qty, 0)) as returned, count(*) as document_count,
      json_agg(json_build_object('id', id, 'type', type, 'number', number, 'date', date, 'qty', qty::text) order by place)
        filter (where place <= ${shown}) as documents
    from (
      select d.id, d.type, d.number, d.date, d.partner_id, moved.qty,
        row_number() over (partition by d.partner_id order by d.date desc, d.seq desc) as place
      from (
        select document_id, sum(qty) * ${sql.lit(sign)} as qty from batch_entries e
        where ${ownEntries} and e.kind not in ('cover', 'damaged_out') group by document_id
      ) moved, lateral (
        select * from documents where company_id = b.company_id and id = moved.document_id offset 0
      ) d
      where d.status = 'posted' and d.type = any(${types})
    ) traded group by partner_id
  ) traders left join partners p on (p.company_id, p.id) = (b.company_id, partner_id))`;

const whatIsLeft = sql`(
  select coalesce(json_agg(json_build_object('warehouseId', w.id, 'name', w.name, 'qty', held.qty::text) order by w.sort_name), '[]')
  from batches held join warehouses w on (w.company_id, w.id) = (held.company_id, held.warehouse_id)
  where (held.company_id, held.product_id, held.expires_on, held.lot) = (b.company_id, b.product_id, b.expires_on, coalesce(b.lot, '')))`;

const untraced = sql`(
  select greatest(-sum(qty), 0)::numeric(20, 3) from batch_entries e where ${ownEntries} and e.kind = 'cover')`;

/** Every batch of a dated product with that lot or date, with up to `shown` documents for each partner. */
export async function readRecall(
  db: Db,
  {companyId, roles}: Caller,
  {lot, expiresOn, productId}: RecallQuery,
  shown = MOST_DOCUMENTS_SHOWN,
) {
  if (!lot && !expiresOn) throw invalid({lot: 'required'});
  const filters = [
    sql`e.company_id = ${companyId} and e.expires_on is not null`,
    lot &&
      sql`lower(e.lot collate "default") = lower(${lot}) and e.lot is not null`,
    expiresOn && sql`e.expires_on = ${expiresOn}`,
    productId && sql`e.product_id = ${productId}`,
  ].filter(Boolean);
  const columns = [
    sql`b.product_id, p.code, p.name, p.unit, b.expires_on, b.lot`,
    sql`${whatIsLeft} as left, ${untraced} as untraced`,
    canRead(roles, 'purchase') &&
      sql`${tradersOf(['purchase', 'purchase_return'], 1, shown)} as suppliers`,
    canRead(roles, 'sale') &&
      sql`${tradersOf(['sale', 'sale_return'], -1, shown)} as customers`,
  ].filter(Boolean);

  // A batch that only voided documents name was never there.
  const {rows} = await sql<RecalledBatch>`
    select ${sql.join(columns)} from (
      select e.company_id, e.product_id, e.expires_on, e.lot from batch_entries e
      where ${sql.join(filters, sql` and `)}
        and e.product_id in (select id from products where company_id = ${companyId} and dated)
      group by 1, 2, 3, 4 having sum(e.posting_sign) > 0 limit ${MOST_RECALLED + 1}
    ) b join products p on (p.company_id, p.id) = (b.company_id, b.product_id)
    order by p.sort_name, p.id, b.expires_on, b.lot`.execute(db);
  if (rows.length > MOST_RECALLED) throw invalid({productId: 'required'});
  return rows;
}
