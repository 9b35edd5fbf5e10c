import type {Partner} from '../api/records';
import {lineAmount} from '../documents/amounts';
import {documentTypes, hasField, sideOf} from '../documents/types';
import {dec, fixed, max, sum, ZERO, type Decimal} from '../numbers/decimal';
import {linesToPost} from '../inspection/partial';
import type {Draft} from './draft';
import {oncePerLine} from './oncePerLine';

const amountOf = oncePerLine(lineAmount);

/** Nobody is there to owe the rest of a walk-in sale, so it starts as paid. */
export const isPaidInFull = ({paid, partner}: Draft) =>
  paid === 'full' || (paid === null && !partner);

function paidNow(draft: Draft, total: Decimal) {
  if (!hasField(draft.type, 'paid')) return total;
  if (isPaidInFull(draft)) return max(total.minus(draft.waived), ZERO);
  return dec(draft.paid ?? ZERO);
}

/** A draft's goods and sums as they would be posted, a partial inspection applied. */
export function draftFigures(draft: Draft) {
  const lines = linesToPost(draft);
  const total = sum([...lines, ...draft.moneyLines], amountOf);
  const paid = paidNow(draft, total);
  const owed = documentTypes[draft.type].bills
    ? total.minus(paid).minus(draft.waived)
    : ZERO;
  return {
    lines,
    total: fixed(total, 'amount'),
    paid: fixed(paid, 'amount'),
    waived: fixed(draft.waived, 'amount'),
    owed: fixed(owed, 'amount'),
  };
}
export type DraftFigures = ReturnType<typeof draftFigures>;

/** What posting would take out of each account, by the account's id. */
export function outgoings(draft: Draft, paid: string) {
  const taken = new Map<string, Decimal>();
  const row = documentTypes[draft.type];
  if (row.money !== 'out') return taken;

  const parts =
    row.line === 'settled' ? draft.moneyLines : [{account: null, amount: paid}];
  for (const part of parts) {
    const id = (part.account ?? draft.account)?.id;
    if (id && ZERO.lt(part.amount))
      taken.set(id, dec(part.amount).plus(taken.get(id) ?? ZERO));
  }
  return taken;
}

/** What a sale would leave of its customer's credit limit; below zero, by how much it passes it. */
export function creditLeft(
  {type}: Draft,
  {owed}: DraftFigures,
  {creditLimit, receivable}: Partner,
) {
  const {side, bills} = documentTypes[type];
  if (side !== 'receivable' || bills !== 1 || !creditLimit || !receivable)
    return undefined;
  return dec(creditLimit).minus(receivable).minus(owed);
}

/** What one more line of a receipt or payment would need to bring its partner's balance to zero. */
export function leftToSettle(
  draft: Draft,
  {total, waived}: DraftFigures,
  partner: Partner,
) {
  const side = documentTypes[draft.type].line === 'settled' && sideOf(draft);
  const balance = dec((side && partner[side]) || ZERO);
  const open = draft.refund ? balance.neg() : balance;
  return fixed(max(open.minus(total).minus(waived), ZERO), 'amount');
}
