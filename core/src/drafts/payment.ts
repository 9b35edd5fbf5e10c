import type {PricedDocument} from '../documents/pricing';
import {fixed, isZero, ZERO} from '../numbers/decimal';
import type {PostedPayment} from '../payments/payments';
import type {Draft, OtherPayment} from './draft';

/** The draft's own account takes the rest, so a part that names it says nothing. */
export const otherPaymentsOf = ({otherPayments = [], account}: Draft) =>
  otherPayments.filter(({id}) => id !== account?.id);

/** What `priceDocument` needs to know of a draft's payment, besides `paid`. */
export function howPaid(draft: Draft) {
  const {cashRounding, account, tendered} = draft;
  const inCash = account && cashRounding?.accountIds.includes(account.id);
  return {
    tendered,
    cashStep: inCash ? cashRounding?.step : undefined,
    otherPayments: otherPaymentsOf(draft).map(({id, byCard, amount, upTo}) => ({
      [byCard ? 'memberCardId' : 'accountId']: id,
      amount,
      upTo,
    })),
  };
}

/** A draft's payment as its document will state it. */
export function paymentFigures(draft: Draft, pricing: PricedDocument) {
  const {tenders, onAccount, change, rounding, roundingShare} = pricing;
  const split = tenders.some(
    way => way.accountId !== draft.account?.id || way.memberCardId,
  );
  const places = [draft.account, ...(draft.otherPayments ?? [])];
  const withChange = change?.gt(ZERO) && !isZero(onAccount);
  return {
    payments: (split ? tenders : []).map(
      ({amount, accountId = null, memberCardId = null}): PostedPayment => ({
        amount: fixed(amount, 'amount'),
        accountId,
        memberCardId,
        name:
          places.find(place => place?.id === (memberCardId ?? accountId))
            ?.name ?? '',
      }),
    ),
    onAccount: fixed(onAccount, 'amount'),
    tendered: withChange ? fixed(draft.tendered!, 'amount') : null,
    change: withChange ? fixed(change!, 'amount') : null,
    roundedOff: fixed(pricing.roundedOff, 'amount'),
    rounding: fixed(rounding, 'amount'),
    /** It has cash rounding of its own, beyond any share of its source's. */
    roundsCash: !rounding.eq(roundingShare),
  };
}

/** A posted document's payments as a draft's. Those by card follow the total, and on a refund all do. */
export function asOtherPayments(
  payments: readonly PostedPayment[],
  accountId: string | null,
  upTo: boolean,
): OtherPayment[] | undefined {
  if (payments.length === 0) return undefined;
  return (
    payments
      .filter(way => way.memberCardId ?? way.accountId !== accountId)
      .map(({amount, accountId, memberCardId, name}) => ({
        id: (memberCardId ?? accountId)!,
        name,
        byCard: memberCardId !== null,
        amount,
        upTo: upTo || memberCardId !== null,
      }))
      // A card's money goes back first, so that a refund never turns it into cash.
      .sort((a, b) => Number(b.byCard) - Number(a.byCard))
  );
}
