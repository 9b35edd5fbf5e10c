import type {Turn} from '@stockslip/core/books/turns';
import {dec} from '@stockslip/core/numbers/decimal';
import {sql} from 'kysely';
import {turnColumns} from '../books/columns';
import {placed, turnIn} from '../books/turns';
import type {Db} from '../db/database';

export interface AccountKey {
  companyId: string;
  accountId: string;
}

/** An account's nearest count on one side of a turn, of those that are not voided. */
export function nearestCount(
  db: Db,
  {companyId, accountId}: AccountKey,
  side: '<' | '>',
  turn: Turn,
) {
  const order = side === '<' ? 'desc' : 'asc';
  return db
    .selectFrom('documents as d')
    .select([
      'id',
      'number',
      'accountId',
      'salespersonId',
      'salespersonName',
      'createdAt',
    ])
    .select(turnColumns.of('d'))
    .where('companyId', '=', companyId)
    .where('type', '=', sql.lit('cash_count' as const))
    .where('date', `${side}=`, turn.date)
    .where('accountId', '=', accountId)
    .where('status', '=', 'posted')
    .where(placed(side, turn))
    .orderBy('d.date', order)
    .orderBy(sql.raw(`(${turnIn('d')}, d.seq)`), order)
    .limit(1)
    .executeTakeFirst();
}

/** What the books hold in an account just before a turn. It works back from today's balance, since a count is seldom old. */
export async function balanceBefore(
  db: Db,
  {companyId, accountId}: AccountKey,
  turn: Turn,
) {
  const {balance} = await db
    .selectFrom('accounts')
    .select(
      sql<string>`balance - (
        select coalesce(sum(amount), 0) from account_entries e
        where company_id = ${companyId} and account_id = ${accountId} and date >= ${turn.date}
          and (date > ${turn.date} or document_id in (
            select id from documents d where company_id = ${companyId} and date = ${turn.date} and not ${placed('<', turn)}))
      )`.as('balance'),
    )
    .where('companyId', '=', companyId)
    .where('id', '=', accountId)
    .executeTakeFirstOrThrow();
  return dec(balance);
}
