import type {DocumentSearch} from '@stockslip/core/api/documents';
import {day} from '@stockslip/core/checks/fields';
import type {DocumentSummary} from '@stockslip/core/documents/document';
import {SEQUENCE_DIGITS} from '@stockslip/core/documents/numbering';
import {DOCUMENT_TYPES, documentTypes} from '@stockslip/core/documents/types';
import {
  requireReader,
  visibleSummary,
} from '@stockslip/core/documents/visibility';
import {plainQueryForms} from '@stockslip/core/records/rules';
import {readableTypes} from '@stockslip/core/roles/permissions';
import {sql, type RawBuilder} from 'kysely';
import {z} from 'zod';
import type {Caller} from '../auth/caller';
import {readCursor, toPage} from '../db/cursor';
import type {Db} from '../db/database';
import {matches} from '../records/search';
import {documentColumns, fromRow} from './columns';

const sortKey = z.tuple([day, z.int()]);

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

export async function searchDocuments(
  db: Db,
  {companyId, roles}: Caller,
  {
    q,
    type,
    from,
    to,
    partnerId,
    sourceId,
    number,
    status,
    cursor,
    limit,
  }: DocumentSearch,
) {
  if (type) requireReader(roles, type);
  const after = readCursor(cursor, sortKey);
  // Told which types to leave out, a planner without statistics still expects many rows and reads by date.
  const readable = readableTypes(roles);
  const hidden = DOCUMENT_TYPES.filter(each => !readable.includes(each));
  const filters = [
    sql`d.company_id = ${companyId}`,
    type ? sql`d.type = ${type}` : sql`d.type <> all(${hidden})`,
    from && sql`d.date >= ${from}`,
    to && sql`d.date <= ${to}`,
    partnerId && sql`d.partner_id = ${partnerId}`,
    sourceId && sql`d.source_id = ${sourceId}`,
    status && sql`d.status = ${status}`,
    number && numberHolds(companyId, number),
    after && sql`(d.date, d.seq) < (${after[0]}, ${after[1]})`,
  ].filter(Boolean);
  const newest = (...more: RawBuilder<unknown>[]) => sql`(
    select d.number, d.seq::float8, ${sql.raw(documentColumns.from('d'))} from documents d
    where ${sql.join([...filters, ...more], sql` and `)}
    order by d.date desc, d.seq desc limit ${limit + 1})`;
  // Asked apart, the number, the partner and the text can each use an index.
  const found = q
    ? sql`${newest(numberHolds(companyId, q))} union ${newest(partnerMatches(companyId, q))}
        union ${newest(textMatches(q))} order by date desc, seq desc`
    : newest();
  const {rows} = await found
    .$castTo<DocumentSummary & {seq: number}>()
    .execute(db);
  const {items, next} = toPage(rows, limit, row => [row.date, row.seq]);
  return {
    items: items.map(({seq, ...row}) => visibleSummary(fromRow(row), roles)),
    next,
  };
}
