import type {WhoAndWhen} from '@stockslip/core/books/change';
import {
  anchorOf,
  turnOf,
  whenOf,
  type Replaced,
  type Turn,
} from '@stockslip/core/books/turns';
import type {DocumentInput} from '@stockslip/core/documents/input';
import {sql} from 'kysely';
import type {Transaction} from '../db/transaction';
import {turnColumns} from './columns';

/** `anchorOf` in SQL, for a row of `documents` or `stock_entries`. */
export const anchorIn = (table: string) =>
  `coalesce(${table}.after_seq, ${table}.seq)`;

/** The expressions that sort such rows as `compareTurns` does, but for `seq`. A correction ties with what it replaces. */
export const turnIn = (table: string) =>
  `${table}.date, ${anchorIn(table)}, coalesce(${table}.waited_since, '-infinity')`;

/** Whether the document or stock entry `d` comes before or after a turn. */
export const placed = (side: '<' | '>', turn: Turn) => sql<boolean>`
  (${sql.raw(turnIn('d'))}, d.seq) ${sql.raw(side)} (
    ${turn.date}::date, ${anchorOf(turn)}::bigint, ${turn.waitedSince ?? '-infinity'}::timestamptz, ${turn.seq}::bigint)`;

export const findReplaced = (tx: Transaction, companyId: string, id: string) =>
  tx.db
    .selectFrom('documents as d')
    .select([
      'number',
      'type',
      'status',
      'salespersonId',
      'partnerId',
      'orderId',
      'memberCardId',
      'memberCardDiscount',
    ])
    .select(turnColumns.of('d'))
    .where('companyId', '=', companyId)
    .where('id', '=', id)
    .executeTakeFirst();

/** A post's place in time. It costs a statement only if the post waited. */
export async function findTurn(
  tx: Transaction,
  whoAndWhen: WhoAndWhen,
  request: DocumentInput,
  seq: number,
  {replaced, source}: {replaced?: Replaced; source?: Turn},
) {
  const companyId = whoAndWhen.company.id;
  const when = whenOf(request, whoAndWhen, replaced);
  const before = when.waitedSince
    ? await tx.db
        .selectFrom('documents as d')
        .select(
          sql
            .raw<number>(`coalesce(max(${anchorIn('d')}), 0)::float8`)
            .as('lastBefore'),
        )
        .where('companyId', '=', companyId)
        .where('date', '=', when.date)
        .where(sql`coalesce(waited_since, created_at)`, '<=', when.waitedSince)
        .executeTakeFirst()
    : undefined;
  return turnOf(when, seq, {lastBefore: before?.lastBefore, replaced, source});
}
