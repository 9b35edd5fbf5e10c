import type {DocumentSearch} from '@stockslip/core/api/documents';
import {ownDebtOf, type Standing} from '@stockslip/core/bills/bill';
import {dayIn, type Day} from '@stockslip/core/dates/calendar';
import type {DocumentSummary} from '@stockslip/core/documents/document';
import {typesBilling} from '@stockslip/core/documents/groups';
import {documentTypes, sideOf} from '@stockslip/core/documents/types';
import {dec, fixed, max, min, ZERO} from '@stockslip/core/numbers/decimal';
import {canSeeBalance} from '@stockslip/core/roles/permissions';
import type {Roles} from '@stockslip/core/roles/roles';
import {sql} from 'kysely';
import type {Caller} from '../auth/caller';
import type {Db} from '../db/database';
import {allOpenBills, AS_POSTED, visibleSides} from './open';

type Reader = Pick<Caller, 'companyId' | 'roles'>;

const NOTHING = fixed(ZERO, 'amount');

/** Whether it is a bill, on a side whose balances these roles may see. */
function showsOpen(document: DocumentSummary, roles: Roles) {
  const {bills, side} = documentTypes[document.type];
  return bills === 1 && side && canSeeBalance(roles, side);
}

/** Adds `open` and `payBy` to the bills among these. A partner's are read only as far back as the oldest here. */
export async function withOpen<Summary extends DocumentSummary>(
  db: Db,
  {companyId, roles}: Reader,
  documents: Summary[],
): Promise<Summary[]> {
  const onCredit = documents
    .filter(one => showsOpen(one, roles) && one.status === 'posted')
    .filter(one => ownDebtOf(one).gt(ZERO))
    .map(({id, partnerId, date, type}) => ({
      id,
      partnerId,
      date,
      side: sideOf({type}),
    }));
  const {rows} = onCredit[0]
    ? await sql<{id: string; open: string; payBy: Day | null}>`
        select bill.id, bill.open, bill.due_date as pay_by
        from (
          select "partnerId", side, min(date) as since, array_agg(id) as ids
          from json_to_recordset(${JSON.stringify(onCredit)}) as given(id uuid, "partnerId" uuid, date date, side text),
            lateral (select from documents where (company_id, id) = (${companyId}, given.id) and unsettled > 0 offset 0) unsettled
          group by 1, 2
        ) account, open_bills(${companyId}, "partnerId", side, ${AS_POSTED}, since) bill
        where bill.id = any(ids)`.execute(db)
    : {rows: []};
  const found = new Map(rows.map(({id, ...figures}) => [id, figures]));
  return documents.map(one =>
    showsOpen(one, roles)
      ? {...one, open: NOTHING, payBy: null, ...found.get(one.id)}
      : one,
  );
}

export const withOwnOpen = async <Summary extends DocumentSummary>(
  db: Db,
  reader: Reader,
  document: Summary,
) => (await withOpen(db, reader, [document]))[0]!;

/** The same for a document just posted, with no reading. Today's bill is its partner's newest unless it waited, so the balance stands on it first. */
export function asNewestBill<Summary extends DocumentSummary>(
  document: Summary,
  {company, roles}: Caller,
  now: Date,
): Summary | undefined {
  if (!showsOpen(document, roles)) return document;
  const {balanceAfter, date, dueDate, replacesId} = document;
  if (!balanceAfter)
    return Object.assign(document, {open: NOTHING, payBy: null});
  if (replacesId || date < dayIn(company.timeZone, now)) return undefined;
  const open = max(ZERO, min(ownDebtOf(document), dec(balanceAfter)));
  return Object.assign(document, {
    open: fixed(open, 'amount'),
    payBy: open.gt(ZERO) ? dueDate : null,
  });
}

type Wanted = Pick<DocumentSearch, 'open' | 'standing' | 'partnerId'>;

export const filtersByOpen = ({open, standing}: Wanted) =>
  open !== undefined || standing !== undefined;

/** The caller's open bills, as a table `owing`, for a search that filters by them. */
export const owingTable = ({companyId, roles}: Reader, wanted: Wanted) =>
  filtersByOpen(wanted)
    ? sql`with owing as materialized (
        select id, due_date, open from (${allOpenBills(companyId, visibleSides(roles), wanted.partnerId)}) bills where id is not null)`
    : sql``;

/** Conditions on the document `d`. They overlap, so that a late bill is also found as part paid. */
export function openFilters({roles}: Reader, wanted: Wanted, today: Day) {
  const sides = visibleSides(roles);
  const types = typesBilling(1).filter(type =>
    sides.some(side => side === documentTypes[type].side),
  );
  const among = (which = sql`true`) =>
    sql`d.type = any(${types}) and exists(select from owing o where o.id = d.id and ${which})`;
  const conditions: Record<Standing, unknown> = {
    late: among(sql`o.due_date < ${today}`),
    due: among(sql`(o.due_date < ${today}) is not true`),
    part_paid: among(sql`o.open < d.total - d.waived`),
    paid: sql`d.type = any(${types}) and d.status = 'posted' and not exists(select from owing o where o.id = d.id)`,
  };
  return [
    wanted.open !== undefined && (wanted.open ? among() : conditions.paid),
    wanted.standing && conditions[wanted.standing],
  ];
}
