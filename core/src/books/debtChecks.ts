import {invalid, Refusal, type FieldProblems} from '../api/errors';
import type {DocumentInput} from '../documents/input';
import {dec, fits, fixed, max, ZERO} from '../numbers/decimal';
import {can} from '../roles/permissions';
import type {Occasion} from './change';
import type {PartnerEntry} from './entries';
import {balanceChange} from './money';
import type {RecordFacts} from './references';

export const waiveProblems = (
  waived: string,
  {company, staff}: Occasion,
): FieldProblems =>
  dec(waived).gt(company.waiveLimit) && !can(staff.roles, 'waiveAnyAmount')
    ? {waived: 'over_waive_limit'}
    : {};

/** The partner's balance around an entry, or a refusal if it may not go there. */
export function checkedBalance(
  input: DocumentInput,
  entry: PartnerEntry,
  partner: RecordFacts['partners'],
  {staff}: Occasion,
) {
  const before = dec(partner[entry.side]);
  const after = before.plus(balanceChange(entry));
  if (!fits(after, 'amount')) throw invalid({lines: 'too_large'});
  if (input.refund && after.gt(ZERO))
    throw invalid({partnerId: 'exceeds_credit'});

  const limit = entry.side === 'receivable' ? partner.creditLimit : null;
  const confirmed =
    input.exceedCreditLimit && can(staff.roles, 'exceedCreditLimit');
  if (limit && after.gt(before) && after.gt(limit) && !confirmed) {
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
