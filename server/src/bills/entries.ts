import type {BookChange} from '@stockslip/core/books/change';
import type {BillEntry, PartnerEntry} from '@stockslip/core/books/entries';
import {
  isMoneyTaken,
  type BillFacts,
  type NamingFacts,
} from '@stockslip/core/books/naming';
import type {PostedDocument} from '@stockslip/core/documents/document';
import type {DocumentInput} from '@stockslip/core/documents/input';
import {documentTypes, sideOf} from '@stockslip/core/documents/types';
import {ZERO} from '@stockslip/core/numbers/decimal';
import {sql, type RawBuilder} from 'kysely';
import {columns} from '../db/columns';
import type {Db} from '../db/database';
import {prepare, type Params} from '../db/prepare';
import type {Transaction} from '../db/transaction';

const billEntryColumns = columns<BillEntry>({
  partnerId: 'uuid',
  side: 'text',
  billId: 'uuid',
  documentId: 'uuid',
  date: 'date',
  amount: 'numeric',
});

// The partner's lock guards these bills' rows.
const enter = prepare(
  (
    _,
    $: Params<{companyId: string; entries: string; billIds: string[]}>,
  ) => sql`
  with entered as (
    ${billEntryColumns.insertInto('bill_entries', $.companyId, $.entries)}
    returning bill_id, amount)
  update documents d
  set unsettled = unsettled - (select sum(amount) from entered where bill_id = d.id)
  where company_id = ${$.companyId} and id = any(${$.billIds}) and unsettled is not null`,
);

export function storeBillEntries(
  tx: Transaction,
  companyId: string,
  {billEntries}: BookChange,
) {
  if (!billEntries?.length) return;
  tx.send(enter, {
    companyId,
    entries: billEntryColumns.json(billEntries),
    billIds: billEntries.map(entry => entry.billId),
  });
}

/** The columns of a document that adds to a partner's debt. */
export const asBill = (debt?: PartnerEntry) =>
  debt?.partnerId && ZERO.lt(debt.owed)
    ? {billSide: debt.side, unsettled: debt.owed}
    : undefined;

/** The entries that have not been reversed, one for each document and bill. */
export const standingEntries = (
  companyId: string,
  which: RawBuilder<unknown>,
) => sql<BillEntry>`
  select partner_id, side, bill_id, document_id, date, sum(amount) as amount
  from bill_entries where company_id = ${companyId} and ${which}
  group by partner_id, side, bill_id, document_id, date having sum(amount) <> 0`;

/** What a document has against bills, which its void must take back. */
export async function readOwnEntries(
  db: Db,
  companyId: string,
  {id, partnerId, date, sourceId, settles}: PostedDocument,
) {
  if (!sourceId && settles.length === 0) return [];
  const own = sql`partner_id = ${partnerId} and date = ${date} and document_id = ${id}`;
  return (await standingEntries(companyId, own).execute(db)).rows;
}

type StoredBill = Omit<BillFacts, 'side' | 'correction'>;

const BILL = sql`d.id, d.type, d.refund, d.number, d.reference, d.partner_id, d.status, coalesce(d.unsettled, 0) as unsettled`;

const withSide = (bill: StoredBill): BillFacts => ({
  ...bill,
  side: sideOf(bill),
});

/** A bill, those that it corrects, and the partner's corrections of any of them. Each may be voided and corrected again. */
const versionsOf = (
  companyId: string,
  id: string,
  partnerId: string | null,
) => sql`(
  with recursive corrected as (
    select id, replaces_id from documents where (company_id, id) = (${companyId}, ${id})
    union all
    select d.id, d.replaces_id from corrected c join documents d on (d.company_id, d.id) = (${companyId}, c.replaces_id)
  ), corrections as materialized (
    select id, replaces_id from documents
    where company_id = ${companyId} and partner_id = ${partnerId} and replaces_id is not null
  ), versions as (
    select id from corrected
    union
    select c.id from corrections c join versions v on c.replaces_id = v.id
  )
  select * from documents where company_id = ${companyId} and id = any(array(select id from versions)))`;

async function findCorrection(db: Db, companyId: string, voided: StoredBill) {
  const {id, partnerId} = voided;
  const {rows} = await sql<StoredBill>`
    select ${BILL} from ${versionsOf(companyId, id, partnerId)} d
    where status = 'posted' and partner_id = ${partnerId} order by seq limit 1`.execute(
    db,
  );
  return rows[0] && withSide(rows[0]);
}

async function readBills(db: Db, companyId: string, input: DocumentInput) {
  const ids = input.settles?.map(({documentId}) => documentId);
  const {rows} = await sql<StoredBill>`
    select ${BILL} from unnest(${ids}::uuid[]) wanted(id),
      lateral (select * from documents where (company_id, id) = (${companyId}, wanted.id) offset 0) d`.execute(
    db,
  );
  const bills = rows.map(withSide);
  for (const bill of bills)
    if (bill.status === 'voided' && isMoneyTaken(input))
      bill.correction = await findCorrection(db, companyId, bill);
  return new Map(bills.map(bill => [bill.id, bill]));
}

/** Only a post that names bills, or corrects one, costs a statement. */
export async function readNamingFacts(
  tx: Transaction,
  companyId: string,
  input: DocumentInput,
): Promise<NamingFacts | undefined> {
  const {type, settles, replacesId, partnerId} = input;
  if (settles?.length) return {bills: await readBills(tx.db, companyId, input)};
  if (!replacesId || !partnerId || documentTypes[type].bills !== 1) return;
  const versions = versionsOf(companyId, replacesId, partnerId);
  const against = standingEntries(
    companyId,
    sql`bill_id = any(array(select id from ${versions} d where status = 'voided'))`,
  );
  return {againstReplaced: (await against.execute(tx.db)).rows};
}
