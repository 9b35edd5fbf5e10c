import type {WhoAndWhen} from '@stockslip/core/books/change';
import {
  turnOf,
  whenOf,
  type Replaced,
  type Turn,
} from '@stockslip/core/books/turns';
import type {DocumentInput} from '@stockslip/core/documents/input';
import {statement, type Transaction} from '../db/transaction';
import {turnColumns} from './columns';

/** `anchorOf` in SQL, for a row of `documents` or `stock_entries`. */
export const anchorIn = (table: string) =>
  `coalesce(${table}.after_seq, ${table}.seq)`;

/** The expressions that sort such rows as `compareTurns` does, but for `seq`. A correction ties with what it replaces. */
export const turnIn = (table: string) =>
  `${table}.date, ${anchorIn(table)}, coalesce(${table}.waited_since, '-infinity')`;

const selectReplaced = statement<Replaced>(`
  select number, type, status, salesperson_id as "salespersonId", member_card_id as "memberCardId",
    member_card_discount::text as "memberCardDiscount", ${turnColumns.from('d')}
  from documents d where company_id = $1 and id = $2`);

const selectLastBefore = statement<{lastBefore: number}>(`
  select coalesce(max(${anchorIn('d')}), 0)::float8 as "lastBefore" from documents d
  where company_id = $1 and date = $2 and coalesce(waited_since, created_at) <= $3`);

export const findReplaced = async (
  tx: Transaction,
  companyId: string,
  id: string,
) => (await tx.run(selectReplaced, [companyId, id]))[0];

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
  const [before] = when.waitedSince
    ? await tx.run(selectLastBefore, [companyId, when.date, when.waitedSince])
    : [];
  return turnOf(when, seq, {lastBefore: before?.lastBefore, replaced, source});
}
