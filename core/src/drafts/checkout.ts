import {documentTypes} from '../documents/types';
import {dec, fixed, isZero, min, ZERO} from '../numbers/decimal';
import {cashStepOf, EVERY_CENT, type CashSettings} from '../payments/cash';
import {givesChange, roundsCash} from '../payments/payments';
import type {Account} from '../records/schemas';
import {
  isLocked,
  isWaiting,
  namedOf,
  type Draft,
  type Named,
  type OtherPayment,
} from './draft';
import {isPaidInFull, priceDraft} from './figures';
import {otherPaymentsOf} from './payment';

type Accounts = readonly Pick<Account, 'id' | 'cash' | 'active'>[];

/** A draft follows the company's cash rounding until Post is tapped, and then keeps its figures. */
export function withCashRounding(
  draft: Draft,
  company: CashSettings,
  accounts: Accounts,
): Draft {
  if (!roundsCash(draft.type) || isLocked(draft) || isWaiting(draft))
    return draft;
  const step = cashStepOf(company);
  const accountIds = accounts.filter(({cash}) => cash).map(({id}) => id);
  const cashRounding = step === EVERY_CENT ? undefined : {step, accountIds};
  return JSON.stringify(cashRounding) === JSON.stringify(draft.cashRounding)
    ? draft
    : {...draft, cashRounding};
}

/** Where no account is marked as cash, any of them may be the till. */
export function offersChange({type, account}: Draft, accounts: Accounts) {
  if (!account || !givesChange(type)) return false;
  const tills = accounts.filter(({cash, active}) => cash && active);
  return tills.length === 0 || tills.some(({id}) => id === account.id);
}

export const inFull = (draft: Draft): Draft => ({
  ...draft,
  paid: 'full',
  tendered: undefined,
});

/** What would finish the payment through the draft's own account. */
export const leftToPay = (draft: Draft) => priceDraft(inFull(draft)).onAccount;

/** Takes the figure that was typed as paid. More cash than is due pays in full, and the rest is change. */
export function withPaid(draft: Draft, amount: string, accounts: Accounts) {
  const {onAccount: due, rounding, roundingShare} = priceDraft(inFull(draft));
  const unrounded = due.plus(rounding).minus(roundingShare);
  const asTyped: Draft = {...draft, paid: amount, tendered: undefined};
  if (isZero(unrounded) || isZero(amount) || unrounded.eq(amount))
    return asTyped;
  if (due.eq(amount)) return inFull(draft);
  return due.lt(amount) && offersChange(draft, accounts)
    ? {...inFull(draft), tendered: amount}
    : asTyped;
}

/** Leaves the rest on credit. A return then refunds nothing at all. */
export const payLater = (draft: Draft): Draft => ({
  ...draft,
  paid: '0',
  tendered: undefined,
  otherPayments:
    documentTypes[draft.type].bills === 1 ? draft.otherPayments : undefined,
});

export const withoutPart = (draft: Draft, id: string): Draft => ({
  ...draft,
  otherPayments: otherPaymentsOf(draft).filter(part => part.id !== id),
});

const withPart = (draft: Draft, part: OtherPayment): Draft => ({
  ...draft,
  otherPayments: [...withoutPart(draft, part.id).otherPayments!, part],
});

/** The figure typed as paid, where it leaves something that could be paid another way. */
export function firstPart(draft: Draft) {
  if (isPaidInFull(draft)) return undefined;
  const {onAccount, owed} = priceDraft(draft);
  return ZERO.lt(onAccount) && ZERO.lt(owed) ? onAccount : undefined;
}

/** Keeps what was typed as a part of its own, and pays the rest through another account. */
export function restBy(draft: Draft, account: Named): Draft {
  const amount = firstPart(draft);
  if (!amount || !draft.account) return draft;
  const part = {...draft.account, byCard: false, upTo: false};
  return {
    ...inFull(withPart(draft, {...part, amount: fixed(amount, 'amount')})),
    account: namedOf(account),
  };
}

interface Card extends Named {
  balance: string;
}

/** A card pays no more than it holds, and takes a refund of any size. */
function cardPart(draft: Draft, {id, name, balance}: Card, wanted?: string) {
  const pays = documentTypes[draft.type].bills === 1;
  const amount = pays
    ? min(dec(wanted ?? balance), dec(balance))
    : (wanted ?? priceDraft(draft).total);
  return {id, name, byCard: true, upTo: true, amount: fixed(amount, 'amount')};
}

/** The card takes the figure that was typed, or else all that it can, and the draft's account the rest. */
export const byCard = (draft: Draft, card: Card): Draft =>
  inFull(withPart(draft, cardPart(draft, card, firstPart(draft)?.toFixed())));

export const restByCard = (draft: Draft, card: Card): Draft =>
  withPart(draft, cardPart(draft, card, priceDraft(draft).owed.toFixed()));

/** Whether it takes money off a card, which only the server can allow. */
export const drawsOnCard = (draft: Draft) =>
  [...priceDraft(draft).cardMoves.values()].some(amount => amount.lt(ZERO));
