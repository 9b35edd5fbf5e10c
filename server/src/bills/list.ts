import type {BillSearch, PartnersBills} from '@stockslip/core/api/bills';
import {
  MOST_NAMED,
  type OpenBill,
  type OpenBills,
} from '@stockslip/core/bills/bill';
import type {Day} from '@stockslip/core/dates/calendar';
import {noSuchRecord} from '@stockslip/core/records/rules';
import {sql, type RawBuilder} from 'kysely';
import type {Caller} from '../auth/caller';
import type {Db} from '../db/database';
import {keyset} from '../db/keyset';
import {openBillsOf, visibleSides} from './open';

type Sql = RawBuilder<unknown>;

/** The opening debt comes first, whatever day it ages from. */
const OLDEST_FIRST = [
  [`case when b.id is null then '1900-01-01' else b.date end`, 'date'],
  ['b.seq', 'bigint'],
] as const;

const DOCUMENT = sql`select * from documents where (company_id, id) = (p.company_id, b.id)`;

/** One row, of a page of the open bills of the partner `p` and the totals of all. Only the page's documents are looked up. */
const billsAndTotals = (
  {side, to, today}: {side: Sql; to?: Day; today: Day},
  paging: ReturnType<typeof keyset>,
  wanted: Sql = sql`true`,
) => sql`(
  with bills as materialized (select * from ${openBillsOf(side, to)})
  select
    (select json_build_object('count', count(*), 'open', coalesce(sum(open), 0.00)::text,
      'overdue', coalesce(sum(open) filter (where due_date < ${to ?? today}), 0.00)::text) from bills) as totals,
    (select coalesce(json_agg(item), '[]') from (
      select b.id as "documentId", d.type, d.number, d.reference, b.date, b.due_date as "payBy", b.open::text, b.key0, b.key1,
        coalesce(d.total, case ${side} when 'receivable' then p.opening_receivable else p.opening_payable end)::text as total
      from (select *, ${paging.columns} from bills b where ${paging.rest} and ${wanted} ${paging.inOrder}) b
      left join lateral (${DOCUMENT} offset 0) d on true ${paging.inOrder}
    ) item) as items)`;

function matching({q, amount}: Pick<BillSearch, 'q' | 'amount'>) {
  const text = q?.trim().toLowerCase();
  const conditions = [
    sql`true`,
    amount && sql`b.open = ${amount}`,
    text &&
      sql`exists(${DOCUMENT} and strpos(lower(concat_ws(' ', number, reference, total, b.open)), ${text}) > 0 offset 0)`,
  ];
  return sql.join(conditions.filter(Boolean), sql` and `);
}

export async function readOpenBills(
  db: Db,
  companyId: string,
  partnerId: string,
  search: BillSearch,
  today: Day,
) {
  const paging = keyset(OLDEST_FIRST, 'asc', search);
  const asked = {side: sql`${search.side}::text`, to: search.to, today};
  const {rows} = await sql<OpenBills>`
    select found.* from partners p, lateral ${billsAndTotals(asked, paging, matching(search))} found
    where p.company_id = ${companyId} and p.id = ${partnerId}`.execute(db);
  if (!rows[0]) throw noSuchRecord();
  return {...paging.toPage<OpenBill>(rows[0].items), totals: rows[0].totals};
}

/** Each side on which one of these partners has a debt that the caller may see. */
export async function readBillsToKeep(
  db: Db,
  {companyId, roles}: Caller,
  partnerIds: string[],
  today: Day,
) {
  const paging = keyset(OLDEST_FIRST, 'asc', {limit: MOST_NAMED});
  const {rows} = await sql<PartnersBills>`
    select p.id as partner_id, account.side, found.* from partners p,
      lateral (values ('receivable', receivable), ('payable', payable)) account(side, balance),
      lateral ${billsAndTotals({side: sql`account.side`, today}, paging)} found
    where p.company_id = ${companyId} and p.id = any(${partnerIds})
      and account.side = any(${visibleSides(roles)}) and account.balance > 0`.execute(
    db,
  );
  return rows.map(row => ({...row, items: paging.toPage(row.items).items}));
}
