import type {DocumentSearch, TypeTotal} from '@stockslip/core/api/documents';
import {dayIn} from '@stockslip/core/dates/calendar';
import type {DocumentSummary} from '@stockslip/core/documents/document';
import {SEQUENCE_DIGITS} from '@stockslip/core/documents/numbering';
import {DOCUMENT_TYPES, documentTypes} from '@stockslip/core/documents/types';
import {
  requireReader,
  visibleSummary,
} from '@stockslip/core/documents/visibility';
import {listSorts, sortingOf, type SortOf} from '@stockslip/core/lists/sorting';
import {deliversOrders} from '@stockslip/core/orders/kinds';
import {plainQueryForms} from '@stockslip/core/records/rules';
import {ownPlaceFor} from '@stockslip/core/roles/ownPlaces';
import {canRead} from '@stockslip/core/roles/permissions';
import {idsOfReference} from '@stockslip/core/waiting/reference';
import {sql, type RawBuilder} from 'kysely';
import type {Caller} from '../auth/caller';
import {
  filtersByOpen,
  openFilters,
  owingTable,
  withOpen,
} from '../bills/ofDocuments';
import type {Db} from '../db/database';
import {asWords, keyset, type SortKey} from '../db/keyset';
import {matches} from '../records/search';
import {documentColumns, fromRow} from './columns';

/** Each is followed by the date and the order of posting. */
const SORT_KEYS: Record<SortOf<'documents'>, SortKey[]> = {
  date: [],
  number: [['d.number', 'text']],
  type: [['d.type', 'text']],
  partner: [asWords('p.sort_name')],
  reference: [asWords('d.reference')],
  salesperson: [asWords('d.salesperson_name')],
  status: [['d.status', 'text']],
  tax: [['d.tax', 'numeric']],
  paid: [['d.paid', 'numeric']],
  total: [['d.total', 'numeric']],
};

/** The days on which a number may hold more digits than a sequence has: they lie in its date, or start at the date's end. */
function daysHolding(companyId: string, digits: string) {
  const endings = Array.from(
    {length: SEQUENCE_DIGITS},
    (_, index) => `%${digits.slice(0, -1 - index)}`,
  );
  return sql`
    select date from document_counters where company_id = ${companyId} group by date
    having to_char(date, 'YYYYMMDD') like any(${[`%${digits}%`, ...endings]}) or max(last) >= ${10 ** SEQUENCE_DIGITS}`;
}

function numberHolds(companyId: string, part: string) {
  const [text, letters = '', digits = ''] =
    /^([A-Z]{0,2})(\d*)$/.exec(part.toUpperCase()) ?? [];
  const hasPrefix = DOCUMENT_TYPES.some(type =>
    documentTypes[type].prefix.includes(letters),
  );
  if (!text || !hasPrefix) return sql`false`;
  // A prefix stands only at the start, where the index can find it.
  if (letters.length === 2) return sql`d.number like ${`${text}%`}`;
  const holds = sql`d.number like ${`%${text}%`}`;
  return digits.length > SEQUENCE_DIGITS
    ? sql`${holds} and d.date = any(array(${daysHolding(companyId, digits)}))`
    : holds;
}

const partnerMatches = (companyId: string, q: string) =>
  sql`d.partner_id in (select id from partners where company_id = ${companyId} and ${matches('search', plainQueryForms(q))})`;

const textMatches = (q: string) =>
  sql`d.search is not null and ${matches('d.search', plainQueryForms(q))}`;

/** The documents that `mayRead` gives the caller. */
function readableBy(caller: Caller) {
  // Told which types to leave out, a planner without statistics still expects many rows and reads by date.
  const hidden = DOCUMENT_TYPES.filter(type => !canRead(caller.roles, type));
  const own = hidden.flatMap(type => {
    const id = ownPlaceFor(caller, type);
    const ends =
      documentTypes[type].own === 'account'
        ? sql`d.account_id, d.to_account_id`
        : sql`d.warehouse_id, d.to_warehouse_id`;
    return id ? sql`d.type = ${type} and ${id} in (${ends})` : [];
  });
  if (hidden.includes('sale') && deliversOrders(caller.roles, 'customer'))
    own.push(sql`d.order_id is not null`);
  return sql`(${sql.join([sql`d.type <> all(${hidden})`, ...own], sql` or `)})`;
}

function filtersOf(caller: Caller, search: DocumentSearch, now: Date) {
  const {companyId, company} = caller;
  const {type, from, to, partnerId, sourceId, number, status} = search;
  if (type) requireReader(caller, type);
  const filters = [
    sql`d.company_id = ${companyId}`,
    type && sql`d.type = ${type}`,
    !(type && canRead(caller.roles, type)) && readableBy(caller),
    from && sql`d.date >= ${from}`,
    to && sql`d.date <= ${to}`,
    partnerId && sql`d.partner_id = ${partnerId}`,
    sourceId && sql`d.source_id = ${sourceId}`,
    status && sql`d.status = ${status}`,
    number && numberHolds(companyId, number),
    ...openFilters(caller, search, dayIn(company.timeZone, now)),
  ];
  return sql.join(filters.filter(Boolean), sql` and `);
}

/** The ways in which a document may match what was typed. */
function waysToMatch(companyId: string, q?: string) {
  if (!q) return [sql`true`];
  const ids = idsOfReference(q);
  return [
    numberHolds(companyId, q),
    partnerMatches(companyId, q),
    textMatches(q),
    // Looked up first, or an order by date would have every document read.
    ...(ids
      ? [
          sql`d.id = any(array(select id from documents where company_id = ${companyId} and id between ${ids.first} and ${ids.last}))`,
        ]
      : []),
  ];
}

export async function searchDocuments(
  db: Db,
  caller: Caller,
  search: DocumentSearch,
  now: Date,
) {
  const {companyId, roles} = caller;
  const filters = filtersOf(caller, search, now);
  const {sort, order} = sortingOf(listSorts.documents, search);
  const paging = keyset(
    [...SORT_KEYS[sort], ['d.date', 'date'], ['d.seq', 'bigint']],
    order,
    search,
  );
  // PostgreSQL drops the join where nothing sorts by it.
  const first = (match: RawBuilder<unknown>) => sql`(
    select d.id, ${paging.columns} from documents d
    left join partners p on p.company_id = d.company_id and p.id = d.partner_id
    where ${filters} and ${paging.rest} and ${match} ${paging.inOrder})`;
  // Asked apart, the number, the partner and the text can each use an index.
  const {rows} = await sql<DocumentSummary>`
    ${owingTable(caller, search)}
    select * from (${sql.join(waysToMatch(companyId, search.q).map(first), sql` union `)}) found,
      lateral (
        select d.number, ${sql.raw(documentColumns.from('d'))} from documents d
        where d.company_id = ${companyId} and d.id = found.id limit 1
      ) document
    ${paging.inOrder}`.execute(db);
  const {items, next} = paging.toPage(rows);
  return {
    items: await withOpen(
      db,
      caller,
      items.map(row => visibleSummary(fromRow(row), roles)),
    ),
    next,
    totals: search.totals
      ? await addUp(db, caller, search, filters)
      : undefined,
  };
}

async function addUp(
  db: Db,
  caller: Caller,
  search: DocumentSearch,
  filters: RawBuilder<unknown>,
) {
  const posted = sql`filter (where d.status = 'posted')`;
  const sums = ['tax', 'paid', 'total'].map(
    figure =>
      sql`coalesce(sum(${sql.ref(figure)}) ${posted}, 0.00) as ${sql.ref(figure)}`,
  );
  const byOpen = filtersByOpen(search);
  if (byOpen) sums.push(sql`coalesce(sum(owing.open), 0.00) as open`);
  const {rows} = await sql<TypeTotal>`
    ${owingTable(caller, search)}
    select d.type, count(*) ${posted}::int as count,
      (count(*) - count(*) ${posted})::int as voided, ${sql.join(sums)}
    from documents d ${byOpen ? sql`left join owing on owing.id = d.id` : sql``}
    where ${filters} and (${sql.join(waysToMatch(caller.companyId, search.q), sql` or `)})
    group by d.type`.execute(db);
  return DOCUMENT_TYPES.flatMap(type => rows.filter(row => row.type === type));
}

/** No index serves these, since one for each would slow every post. */
export const readsEveryMatch = (search: DocumentSearch) =>
  search.totals || (search.sort ?? 'date') !== 'date' || filtersByOpen(search);
