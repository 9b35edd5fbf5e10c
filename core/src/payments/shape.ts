import type {FieldProblems} from '../checks/problems';
import type {DocumentInput} from '../documents/input';
import type {PricedDocument} from '../documents/pricing';
import {hasField} from '../documents/types';
import {isZero} from '../numbers/decimal';
import {givesChange, roundsCash} from './payments';

function splitProblems({type, payments}: DocumentInput): FieldProblems {
  if (!payments?.length) return {};
  if (!hasField(type, 'paid')) return {payments: 'not_allowed'};
  const problems: FieldProblems = {};
  const seen = new Set<unknown>();
  payments.forEach(({accountId, memberCardId}, index) => {
    const path = `payments.${index}.${memberCardId ? 'memberCardId' : 'accountId'}`;
    const id = memberCardId ?? accountId;
    if (!id) problems[path] = 'required';
    else if (memberCardId && (accountId || !hasField(type, 'memberCardId')))
      problems[path] = 'not_allowed';
    else if (seen.has(id)) problems[path] = 'repeated';
    seen.add(id);
  });
  return problems;
}

/** What is wrong with how a document is paid, as far as can be told without the books. */
export function paymentShapeProblems(
  input: DocumentInput,
  {onAccount, rounding}: PricedDocument,
) {
  const problems = splitProblems(input);
  const {type, tendered, waived} = input;
  if (tendered && (!givesChange(type) || isZero(onAccount)))
    problems.tendered = 'not_allowed';
  else if (tendered && onAccount.gt(tendered)) problems.tendered = 'too_small';

  if (!roundsCash(type) && !isZero(rounding))
    problems[input.rounding ? 'rounding' : 'waived'] = input.rounding
      ? 'not_allowed'
      : 'negative';
  else if (input.rounding && rounding.gt(waived)) problems.waived = 'too_small';
  return problems;
}
