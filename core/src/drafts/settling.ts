import {documentTypes, sideOf} from '../documents/types';
import {dec, fixed, isZero, max, sum, ZERO} from '../numbers/decimal';
import type {Partner} from '../records/schemas';
import type {Draft, MoneyLine} from './draft';
import {putMoneyLine} from './lines';

export type Balances =
  Pick<Partner, 'receivable' | 'payable'> | null | undefined;

/** What a receipt or payment has to settle: the ticked bills, or else the partner's debt, or on a refund their credit. */
export function debtToSettle(draft: Draft, partner: Balances) {
  if (draft.bills) return sum(draft.bills, bill => bill.open);
  const side = documentTypes[draft.type].line === 'settled' && sideOf(draft);
  const balance = dec((side && partner?.[side]) || ZERO);
  return max(draft.refund ? balance.neg() : balance, ZERO);
}

/** A line with a category is other income, and one with a card is money held. Neither settles anything. */
export const settlingLines = (draft: Draft) =>
  draft.moneyLines.filter(line => !line.category && !line.card);

const leftToSettle = (draft: Draft, partner: Balances) =>
  debtToSettle(draft, partner)
    .minus(sum(settlingLines(draft), line => line.amount))
    .minus(draft.waived);

/** A new line, filled in with what would bring the partner's balance to zero. */
export function nextMoneyLine(
  draft: Draft,
  id: string,
  partner: Balances,
): MoneyLine {
  const amount = fixed(max(leftToSettle(draft, partner), ZERO), 'amount');
  return {
    id,
    amount,
    category: null,
    account: null,
    filledIn: !isZero(amount),
    taxRate: null,
    followsRate: true,
  };
}

/**
 * What is rounded off comes out of the amount that was filled in, and goes back
 * into it. A typed amount is the money in hand and stays, unless it is the whole debt.
 */
export function setRoundOff(
  draft: Draft,
  waived: string,
  partner: Balances,
): Draft {
  const paysAll = isZero(draft.waived) && isZero(leftToSettle(draft, partner));
  const line = settlingLines(draft)
    .filter(({filledIn}) => filledIn || paysAll)
    .at(-1);
  if (!line) return {...draft, waived};
  const amount = dec(line.amount).plus(draft.waived).minus(waived);
  return putMoneyLine(
    {...draft, waived},
    {...line, amount: fixed(amount, 'amount'), filledIn: true},
  );
}

/** After a change of partner, puts their debt in the place of the last one's and of what was rounded off it. */
export function refill(draft: Draft, partner: Balances): Draft {
  const old = draft.moneyLines.find(line => line.filledIn);
  if (!old) return draft;
  const moneyLines = draft.moneyLines.filter(line => !line.filledIn);
  const typed = {...draft, moneyLines, waived: '0'};
  const line = nextMoneyLine(typed, old.id, partner);
  return line.filledIn
    ? putMoneyLine(typed, {...line, account: old.account})
    : typed;
}
