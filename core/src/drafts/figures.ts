import {lineAmount} from '../documents/amounts';
import {documentTypes, hasField} from '../documents/types';
import {linesToPost} from '../inspection/partial';
import {dec, fixed, max, sum, ZERO, type Decimal} from '../numbers/decimal';
import type {Partner} from '../records/schemas';
import type {Draft, GoodsLine} from './draft';
import {oncePerLine} from './oncePerLine';
import {returnFigures} from './returnFigures';

const amountOf = oncePerLine(lineAmount);

/** Null unless the draft is a linked return. */
export const sharesOf = oncePerLine(
  ({sourceTally, lines}: Draft) =>
    sourceTally && returnFigures(sourceTally, lines),
);

/** What a line of that draft will be booked at. */
export const amountOn = (draft: Draft, line: GoodsLine) =>
  sharesOf(draft)?.amounts.get(line.id) ?? amountOf(line);

/** Nobody is there to owe the rest of a walk-in sale, so it starts as paid. */
export const isPaidInFull = ({paid, partner}: Draft) =>
  paid === 'full' || (paid === null && !partner);

function paidNow(draft: Draft, total: Decimal, waived: Decimal) {
  if (!hasField(draft.type, 'paid')) return total;
  if (isPaidInFull(draft)) return max(total.minus(waived), ZERO);
  return dec(draft.paid ?? ZERO);
}

/** A draft's goods and sums as they would be posted, a partial inspection applied. */
export function draftFigures(draft: Draft) {
  const lines = linesToPost(draft);
  const shares = sharesOf(draft);
  const total = shares?.total ?? sum([...lines, ...draft.moneyLines], amountOf);
  const waived = max(dec(draft.waived), shares?.waived ?? ZERO);
  const paid = paidNow(draft, total, waived);
  const owed = documentTypes[draft.type].bills
    ? total.minus(paid).minus(waived)
    : ZERO;
  return {
    lines,
    shares,
    total: fixed(total, 'amount'),
    paid: fixed(paid, 'amount'),
    waived: fixed(waived, 'amount'),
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
