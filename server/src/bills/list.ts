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
type Page = Parameters<typeof keyset>[2];

/** The opening debt comes first, whatever day it ages from. */
const OLDEST_FIRST = [
  [`case when b.id is null then '1900-01-01' else b.date end`, 'date'],
  ['b.turn', 'numeric'],
] as const;

const DOCUMENT = sql`select * from documents where (company_id, id) = (p.company_id, b.id)`;

/** The same order for bills alone, which an index has. */
const BY_DATE = [['b.date', 'date'], OLDEST_FIRST[1]] as const;

/**
 * One row, of a page of the open bills of the partner `p` and the totals of all. Only the page's
 * documents are looked up, and of a stretch that is wholly open, only those that may be on the page.
 */
function billsAndTotals(
  {side, to, today}: {side: Sql; to?: Day; today: Day},
  page: Page,
  wanted: Sql = sql`true`,
) {
  const paging = keyset(OLDEST_FIRST, 'asc', page);
  const byDate = keyset(BY_DATE, 'asc', page);
  return sql`(
  with stretch as materialized (select wholly_open(p.company_id, p.id, ${side}, ${to ? null : today}::date) as s),
  older as materialized (select b.* from stretch, ${openBillsOf(side, to, sql`s`)} b),
  bills as (
    select * from older
    union all
    select id, date, turn, due_date, open from (
      select *, ${byDate.columns} from (
        select id, date, turn, coalesce(due_date, date + p.credit_days) as due_date, unsettled as open from documents
        where (company_id, partner_id, bill_side) = (p.company_id, p.id, ${side}) and unsettled > 0 and status = 'posted'
          and (select (s).bills > 0 from stretch)
          and (date, turn) >= ((select (s).date from stretch), (select (s).turn from stretch))
      ) b where ${byDate.rest} and ${wanted} ${byDate.inOrder}) newer)
  select
    (select json_build_object('count', sum(bills), 'open', (sum(open) + 0.00)::text, 'overdue', (coalesce(sum(overdue), 0) + 0.00)::text) from (
      select count(*) as bills, coalesce(sum(open), 0) as open, sum(open) filter (where due_date < ${to ?? today}) as overdue from older
      union all
      select (s).bills, (s).open, (s).overdue from stretch) parts) as totals,
    (select coalesce(json_agg(item), '[]') from (
      select b.id as "documentId", d.type, d.number, d.reference, b.date, b.due_date as "payBy", b.open::text, b.key0, b.key1::text,
        coalesce(d.total, case ${side} when 'receivable' then p.opening_receivable else p.opening_payable end)::text as total
      from (select *, ${paging.columns} from bills b where ${paging.rest} and ${wanted} ${paging.inOrder}) b
      left join lateral (${DOCUMENT} offset 0) d on true order by b.key0, b.key1
    ) item) as items)`;
}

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
    select found.* from partners p, lateral ${billsAndTotals(asked, search, matching(search))} found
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
  const page = {limit: MOST_NAMED};
  const paging = keyset(OLDEST_FIRST, 'asc', page);
  const {rows} = await sql<PartnersBills>`
    select p.id as partner_id, account.side, found.* from partners p,
      lateral (values ('receivable', receivable), ('payable', payable)) account(side, balance),
      lateral ${billsAndTotals({side: sql`account.side`, today}, page)} found
    where p.company_id = ${companyId} and p.id = any(${partnerIds})
      and account.side = any(${visibleSides(roles)}) and account.balance > 0`.execute(
    db,
  );
  return rows.map(row => ({...row, items: paging.toPage(row.items).items}));
}
