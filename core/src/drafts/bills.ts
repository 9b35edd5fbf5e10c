import {MOST_NAMED} from '../bills/bill';
import type {BookRefusals} from '../books/refusals';
import {documentTypes, type DocumentType} from '../documents/types';
import {dec, fixed, isZero, min, ZERO} from '../numbers/decimal';
import type {Draft, TickedBill} from './draft';
import {priceDraft} from './figures';
import {putMoneyLine} from './lines';
import {nextMoneyLine, settlingLines} from './settling';

export const settlingTypeOf = (bill: DocumentType): DocumentType =>
  documentTypes[bill].side === 'receivable' ? 'receipt' : 'payment';

export const canNameBills = ({type, refund, partner}: Draft) =>
  documentTypes[type].line === 'settled' && !refund && partner !== null;

/** What the draft takes off its partner's debt: the money, and what is rounded off. */
export const amountSettled = (draft: Draft) =>
  priceDraft(draft).debt.owed.neg();

/** The amount goes to the ticked bills, oldest first. Whatever is over is unnamed. */
export function sharesOfBills(draft: Draft) {
  if (!draft.bills) return [];
  let left = amountSettled(draft);
  return draft.bills.map(bill => {
    const amount = left.gt(ZERO) ? min(left, dec(bill.open)) : ZERO;
    left = left.minus(amount);
    return {...bill, amount: fixed(amount, 'amount')};
  });
}

/** The opening debt needs no naming, since it is the first that an unnamed amount settles. */
export const namedBillsOf = (draft: Draft) =>
  sharesOfBills(draft).flatMap(({documentId, number, reference, amount}) =>
    documentId && number && !isZero(amount)
      ? {documentId, number, reference, amount}
      : [],
  );

const ageOf = ({documentId, date, number}: TickedBill) =>
  documentId ? `${date} ${number}` : '';

/**
 * Makes these the ticked bills. An amount that was typed is the money in hand,
 * and stays. Otherwise the amount becomes what the bills come to.
 */
export function tickBills(
  draft: Draft,
  ticked: readonly TickedBill[],
  lineId: string,
): Draft {
  const bills = ticked
    .map(({documentId, number, reference, date, open}) => ({
      documentId,
      number,
      reference,
      date,
      open,
    }))
    .sort((a, b) => (ageOf(a) < ageOf(b) ? -1 : 1))
    .slice(0, MOST_NAMED);
  const next = {...draft, bills: bills.length > 0 ? bills : undefined};
  const lines = settlingLines(draft);
  const filled = lines.find(line => line.filledIn);
  if (!filled && lines.length > 0) return next;

  const moneyLines = draft.moneyLines.filter(line => line !== filled);
  const typed = {...next, moneyLines, waived: '0'};
  const line = nextMoneyLine(typed, filled?.id ?? lineId, null);
  return line.filledIn
    ? putMoneyLine(typed, {...line, account: filled?.account ?? null})
    : typed;
}

/** After `over_settled`: the money stays as it is, and each bill takes only what it has left. */
export function withBillsLeft(
  draft: Draft,
  over: BookRefusals['over_settled']['bills'],
): Draft {
  const bills = draft.bills?.flatMap(bill => {
    const open =
      over.find(one => one.documentId === bill.documentId)?.left ?? bill.open;
    return isZero(open) ? [] : {...bill, open};
  });
  return {
    ...draft,
    bills: bills?.length ? bills : undefined,
    moneyLines: draft.moneyLines.map(line => ({...line, filledIn: false})),
  };
}
