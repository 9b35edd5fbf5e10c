import {invalid, Refusal} from '../checks/refusal';
import {dec, fits, fixed, isZero, ZERO} from '../numbers/decimal';
import {searchText} from '../text/search';
import {contactQueryForms, phoneDigits} from './phones';
import {uniqueKey, withChanges, type RecordRules} from './rules';
import type {MemberCard} from './schemas';

export type MemberCardChanges = Partial<
  Omit<MemberCard, 'id' | 'points' | 'balance'>
>;

export const memberCardRules: RecordRules<
  MemberCard,
  MemberCard,
  MemberCardChanges
> = {
  blank: {
    active: true,
    cardNo: '',
    holder: '',
    phone: null,
    level: null,
    discount: '0.000',
    points: 0,
    balance: '0.00',
  },
  apply: withChanges,
  uniqueKeys: card => [uniqueKey('cardNo', card.cardNo)],
  nameOf: card => card.holder,
  searchText: ({holder, cardNo, phone}) =>
    searchText(holder, cardNo, phoneDigits(phone)),
  queryForms: contactQueryForms,
  seenBy: (_, card) => card,
};

/** A card's balance after an adjustment. It is the holder's money, so it never goes below zero. */
export function adjustedBalance(balance: string, amount: string) {
  if (isZero(amount)) throw invalid({amount: 'required'});
  const after = dec(balance).plus(amount);
  if (after.lt(ZERO) || !fits(after, 'amount'))
    throw invalid({amount: 'too_large'});
  return fixed(after, 'amount');
}

export interface CardAdjustment {
  id: string;
  cardId: string;
  amount: string;
  note: string;
}

/** An id that was used before may only repeat what it did then. */
export function requireSameAdjustment(
  first: Pick<CardAdjustment, 'cardId' | 'amount'>,
  repeat: CardAdjustment,
) {
  if (first.cardId !== repeat.cardId || first.amount !== repeat.amount)
    throw new Refusal('id_reused', 'Another adjustment already has this id.');
}
