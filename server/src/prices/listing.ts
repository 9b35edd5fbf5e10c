import type {ListQuery} from '@stockslip/core/api/paging';
import type {NamedPrice} from '@stockslip/core/api/prices';
import {productRules} from '@stockslip/core/records/products';
import {plainQueryForms} from '@stockslip/core/records/rules';
import {sql} from 'kysely';
import type {Db} from '../db/database';
import {keyset, type SortKey} from '../db/keyset';
import {matches} from '../records/search';
import {specialPriceColumns} from './specialPrices';

const WITHIN: SortKey[] = [
  ['s.unit collate "C"', 'text'],
  ['s.from_qty', 'numeric'],
];

/** One holder's prices are searched and ordered by product, and one product's by holder. */
const LISTINGS = {
  holder: {
    keys: [
      ['p.sort_name', 'text'],
      ['p.id', 'uuid'],
    ],
    matching: (q: string) => matches('p.search', productRules.queryForms(q)),
  },
  product: {
    keys: [
      ['(s.partner_id is not null)::int', 'bigint'],
      ['h.sort_name', 'text'],
      ['s.holder_id', 'uuid'],
    ],
    matching: (q: string) => matches('h.search', plainQueryForms(q)),
  },
} satisfies Record<string, {keys: SortKey[]; matching: unknown}>;

export async function listSpecialPrices(
  db: Db,
  companyId: string,
  of: keyof typeof LISTINGS,
  id: string,
  query: ListQuery,
) {
  const {keys, matching} = LISTINGS[of];
  const paging = keyset([...keys, ...WITHIN], 'asc', query);
  const holders = (table: string) =>
    sql`select id, name, sort_name, search from ${sql.table(table)}
      where company_id = ${companyId} and ${of === 'holder' ? sql`id = ${id}` : sql`true`}`;
  const {rows} = await sql<NamedPrice>`
    select ${sql.raw(specialPriceColumns.from('s'))},
      p.code as product_code, p.name as product_name, h.name as holder_name, ${paging.columns}
    from special_prices s
      join products p on (p.company_id, p.id) = (s.company_id, s.product_id)
      join (${holders('price_lists')} union all ${holders('partners')}) h on h.id = s.holder_id
    where s.company_id = ${companyId} and ${sql.raw(`s.${of}_id`)} = ${id} and s.price is not null
      and ${matching(query.q ?? '')} and ${paging.rest}
    ${paging.inOrder}`.execute(db);
  return paging.toPage(rows);
}
