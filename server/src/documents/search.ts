import type {DocumentSearch} from '@stockslip/core/api/documents';
import {day} from '@stockslip/core/api/fields';
import type {DocumentSummary} from '@stockslip/core/documents/document';
import {
  requireReader,
  visibleSummary,
} from '@stockslip/core/documents/visibility';
import {readableTypes} from '@stockslip/core/roles/permissions';
import {containsPattern, searchWords} from '@stockslip/core/text/search';
import {sql} from 'kysely';
import {z} from 'zod';
import type {Caller} from '../auth/caller';
import {readCursor, toPage} from '../db/cursor';
import type {Db} from '../db/database';
import {documentColumns, fromRow} from './columns';

const sortKey = z.tuple([day, z.int()]);

function numberHolds(part: string) {
  const text = part.toUpperCase();
  if (!/^[A-Z]{0,2}\d*$/.test(text)) return sql`false`;
  // A prefix stands only at the start, where the index can find it.
  return sql`d.number like ${/^[A-Z]{2}/.test(text) ? `${text}%` : `%${text}%`}`;
}

const partnerMatches = (companyId: string, q: string) =>
  sql`d.partner_id in (select id from partners where company_id = ${companyId} and search like all(${searchWords(q).map(containsPattern)}))`;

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
  const filters = [
    sql`d.company_id = ${companyId}`,
    type ? sql`d.type = ${type}` : sql`d.type = any(${readableTypes(roles)})`,
    from && sql`d.date >= ${from}`,
    to && sql`d.date <= ${to}`,
    partnerId && sql`d.partner_id = ${partnerId}`,
    sourceId && sql`d.source_id = ${sourceId}`,
    status && sql`d.status = ${status}`,
    number && numberHolds(number),
    q && sql`(${numberHolds(q)} or ${partnerMatches(companyId, q)})`,
    after && sql`(d.date, d.seq) < (${after[0]}, ${after[1]})`,
  ].filter(Boolean);
  const {rows} = await sql<DocumentSummary & {seq: number}>`
    select d.number, d.seq::float8, ${sql.raw(documentColumns.from('d'))} from documents d
    where ${sql.join(filters, sql` and `)}
    order by d.date desc, d.seq desc limit ${limit + 1}`.execute(db);
  const {items, next} = toPage(rows, limit, row => [row.date, row.seq]);
  return {
    items: items.map(({seq, ...row}) => visibleSummary(fromRow(row), roles)),
    next,
  };
}
