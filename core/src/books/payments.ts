import type {FieldProblems} from '../checks/problems';
import {invalid, Refusal} from '../checks/refusal';
import type {DocumentInput} from '../documents/input';
import type {PricedDocument} from '../documents/pricing';
import {dec, fits, fixed, isZero, ZERO} from '../numbers/decimal';
import {cashStepOf, toNearestStep, type CashSettings} from '../payments/cash';
import type {CardAfter, PostedPayment} from '../payments/payments';
import type {CardEntry} from './entries';
import type {RecordLookup} from './references';

/** A split document's own account is that of its cash, from which its change and rounding are worked out. */
export function withCashAccount(
  input: DocumentInput,
  {accounts}: RecordLookup,
): DocumentInput {
  if (!input.payments?.length) return input;
  const named = [input, ...[...input.payments].reverse()].flatMap(
    ({accountId}) => accountId ?? [],
  );
  const accountId = named.find(id => accounts.get(id)?.cash) ?? named[0];
  return {...input, accountId};
}

/** Whether a post may have been rounded to a step that the company has since left. */
export const mayHaveFormerStep = ({rounding, waitedSeconds}: DocumentInput) =>
  Boolean(rounding && waitedSeconds);

/** Cash rounding counts against no limit, so it must be just what the company's step gives. */
export function roundingProblems(
  input: DocumentInput,
  {rounding, roundingShare, onAccount, owed}: PricedDocument,
  {accounts}: RecordLookup,
  company: CashSettings,
  formerSteps: readonly (string | null)[] = [],
): FieldProblems {
  if (rounding.eq(roundingShare)) return {};
  const due = onAccount.plus(rounding).minus(roundingShare);
  const inCash =
    accounts.get(input.accountId ?? '')?.cash || mayHaveFormerStep(input);
  const toAStep = [company.cashStep, ...formerSteps].some(cashStep =>
    toNearestStep(due, cashStepOf({...company, cashStep})).eq(onAccount),
  );
  return inCash && toAStep && ZERO.lt(due) && isZero(owed)
    ? {}
    : {[input.rounding ? 'rounding' : 'waived']: 'not_cash_rounding'};
}

export const composePayments = (
  {payments}: DocumentInput,
  {accounts, memberCards}: RecordLookup,
): PostedPayment[] =>
  payments?.map(({amount, accountId = null, memberCardId = null}) => ({
    amount,
    accountId,
    memberCardId,
    name:
      memberCards.get(memberCardId ?? '')?.cardNo ??
      accounts.get(accountId ?? '')?.name ??
      '',
  })) ?? [];

/** What these entries leave on their cards, or a refusal if a card does not hold enough. */
export const checkedCards = (
  entries: readonly CardEntry[],
  {memberCards}: RecordLookup,
): CardAfter[] =>
  entries.map(({cardId: memberCardId, amount}) => {
    const {cardNo, balance} = memberCards.get(memberCardId)!;
    const after = dec(balance).plus(amount);
    if (!fits(after, 'amount')) throw invalid({lines: 'too_large'});
    if (after.lt(ZERO))
      throw new Refusal('card_balance', `Card ${cardNo} holds ${balance}`, {
        memberCardId,
        cardNo,
        balance,
      });
    return {memberCardId, cardNo, balance: fixed(after, 'amount')};
  });
