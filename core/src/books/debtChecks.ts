import type {FieldProblems} from '../checks/problems';
import {invalid, Refusal} from '../checks/refusal';
import type {DocumentInput} from '../documents/input';
import type {DocumentLine} from '../documents/lines';
import {priceDocument} from '../documents/pricing';
import {documentTypes, sideOf} from '../documents/types';
import {
  dec,
  fits,
  fixed,
  isZero,
  max,
  ZERO,
  type Decimal,
} from '../numbers/decimal';
import {can} from '../roles/permissions';
import type {WhoAndWhen} from './change';
import type {PartnerEntry} from './entries';
import type {RecordFacts} from './references';

/** Whether what a receipt waives counts together with its partner's others of that day. */
export const sharesWaiveLimit = (
  {type, partnerId, waived}: DocumentInput,
  {staff}: WhoAndWhen,
) =>
  documentTypes[type].line === 'settled' &&
  Boolean(partnerId) &&
  !isZero(waived) &&
  !can(staff.roles, 'waiveAnyAmount');

export function waiveProblems(
  waived: Decimal,
  waivedThatDay: string | undefined,
  {company: {waiveLimit}, staff}: WhoAndWhen,
): FieldProblems {
  if (can(staff.roles, 'waiveAnyAmount')) return {};
  if (waived.gt(waiveLimit)) return {waived: 'over_waive_limit'};
  return waivedThatDay && waived.plus(waivedThatDay).gt(waiveLimit)
    ? {waived: 'over_daily_waive_limit'}
    : {};
}

/**
 * While a receipt waited, others may have settled the debt that it rounds off.
 * Its money is still taken, and it forgives only what is left to forgive.
 */
export function waivedWithinDebt(
  input: DocumentInput,
  lines: readonly DocumentLine[],
  partner?: RecordFacts['partners'],
) {
  const {type, waived, waitedSeconds, refund} = input;
  const side = documentTypes[type].line === 'settled' && sideOf(input);
  if (!side || !waitedSeconds || !partner || refund || ZERO.gte(waived))
    return waived;
  const {debt} = priceDocument({...input, lines, taxes: []});
  const left = max(ZERO, dec(partner[side]).minus(debt.paid));
  return left.lt(waived) ? fixed(left, 'amount') : waived;
}

/** The partner's balance around an entry, or a refusal if it may not go there. */
export function checkedBalance(
  input: DocumentInput,
  entry: PartnerEntry,
  partner: RecordFacts['partners'],
  {staff}: WhoAndWhen,
) {
  const before = dec(partner[entry.side]);
  const after = before.plus(entry.owed);
  if (!fits(after, 'amount')) throw invalid({lines: 'too_large'});
  if (input.refund && after.gt(ZERO))
    throw invalid({partnerId: 'exceeds_credit'});
  // A bill's own round-off is bounded by its total, whatever the balance.
  const forgives = !documentTypes[input.type].bills && ZERO.lt(entry.waived);
  if (forgives && after.lt(ZERO)) throw invalid({waived: 'exceeds_debt'});

  const limit = entry.side === 'receivable' ? partner.creditLimit : null;
  const confirmed =
    input.exceedCreditLimit && can(staff.roles, 'exceedCreditLimit');
  if (limit && after.gt(before) && after.gt(limit) && !confirmed) {
    // A keeper who delivers an order is not told what its customer owes.
    if (!can(staff.roles, 'seeReceivables'))
      throw new Refusal(
        'credit_limit',
        `${partner.name} has too little credit left`,
      );
    const available = fixed(max(ZERO, dec(limit).minus(before)), 'amount');
    throw new Refusal(
      'credit_limit',
      `${partner.name} has ${available} of credit left`,
      {limit, available},
    );
  }
  return {
    balanceBefore: fixed(before, 'amount'),
    balanceAfter: fixed(after, 'amount'),
  };
}
