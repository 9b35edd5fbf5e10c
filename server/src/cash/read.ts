import type {Turn} from '@stockslip/core/books/turns';
import type {CashCount} from '@stockslip/core/cash/cashCount';
import {explainCash, type CashMovement} from '@stockslip/core/cash/expected';
import type {DocumentSummary} from '@stockslip/core/documents/document';
import {DOCUMENT_TYPES, hasField} from '@stockslip/core/documents/types';
import {dec, fixed, type Decimal} from '@stockslip/core/numbers/decimal';
import {sql} from 'kysely';
import {placed} from '../books/turns';
import type {Db} from '../db/database';
import {balanceBefore, nearestCount, type AccountKey} from './ledger';

const MAY_REFUND = DOCUMENT_TYPES.filter(type => hasField(type, 'refund'));

/** What moved in an account between two turns. What the earlier count banked is not among it. */
async function readMovements(
  db: Db,
  {companyId, accountId}: AccountKey,
  previous: (Turn & {id: string}) | undefined,
  turn: Turn,
) {
  const from = previous?.date ?? turn.date;
  const within = sql`${placed('<', turn)} and ${previous ? placed('>', previous) : sql`true`}`;
  // Only the first and last day's entries need their documents to say where they stand.
  const {rows} = await sql<CashMovement>`
    select moved.*, (select name from staff where company_id = ${companyId} and id = staff_id) as name
    from (
      select e.type, coalesce(d.refund, false) as refund, e.amount * e.posting_sign > 0 as incoming, e.staff_id, sum(e.amount) as amount
      from account_entries e left join lateral (
        select refund, ${within} as within from documents d
        where (d.company_id, d.id) = (e.company_id, e.document_id)
          and (e.date in (${from}, ${turn.date}) or e.type = any(${MAY_REFUND}))
        offset 0
      ) d on true
      where e.company_id = ${companyId} and e.account_id = ${accountId} and e.date between ${from} and ${turn.date}
        and e.type <> 'cash_count' and d.within is not false
        and e.document_id is distinct from (
          select transfer_id from day_closings where company_id = ${companyId} and count_id = ${previous?.id ?? null})
      group by 1, 2, 3, 4
    ) moved order by name, staff_id`.execute(db);
  return rows;
}

export async function readExpectedCash(
  db: Db,
  account: AccountKey,
  turn: Turn,
  known?: Decimal,
) {
  const previous = await nearestCount(db, account, '<', turn);
  return explainCash(
    known ?? (await balanceBefore(db, account, turn)),
    await readMovements(db, account, previous, turn),
    previous
      ? {
          id: previous.id,
          number: previous.number,
          countedAt: previous.waitedSince ?? previous.createdAt.toISOString(),
          salespersonName: previous.salespersonName,
        }
      : null,
  );
}

export const findClosing = (db: Db, companyId: string, countId: string) =>
  db
    .selectFrom('dayClosings')
    .select(['transferId', 'pieces'])
    .where('companyId', '=', companyId)
    .where('countId', '=', countId)
    .executeTakeFirst();

async function readBooked(
  db: Db,
  companyId: string,
  {id, date}: DocumentSummary,
) {
  const {booked} = await db
    .selectFrom('accountEntries')
    .select(({fn}) => fn.sum<string>('amount').as('booked'))
    .where('companyId', '=', companyId)
    .where('type', '=', sql.lit('cash_count' as const))
    .where('date', '=', date)
    .where('documentId', '=', id)
    .executeTakeFirstOrThrow();
  return booked;
}

/** A voided count has nothing booked, so it is compared with what the account holds at its turn. */
export async function readCashCount(
  db: Db,
  companyId: string,
  count: DocumentSummary,
  turn: Turn,
): Promise<CashCount> {
  const counted = dec(count.total);
  const books = await readExpectedCash(
    db,
    {companyId, accountId: count.accountId!},
    turn,
    count.status === 'posted'
      ? counted.minus(await readBooked(db, companyId, count))
      : undefined,
  );
  const closing = await findClosing(db, companyId, count.id);
  const banked = await db
    .selectFrom('documents')
    .select(['id', 'number', 'toAccountName as accountName', 'total as amount'])
    .where('companyId', '=', companyId)
    .where('id', '=', closing?.transferId ?? null)
    .where('status', '=', 'posted')
    .$narrowType<{accountName: string}>()
    .executeTakeFirst();
  return {
    ...books,
    difference: fixed(counted.minus(books.expected), 'amount'),
    pieces: closing?.pieces ?? [],
    banked: banked ?? null,
  };
}
