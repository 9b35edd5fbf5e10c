import type {FieldProblems} from '../checks/problems';
import {fits, isZero, min, ZERO} from '../numbers/decimal';
import {paymentShapeProblems} from '../payments/shape';
import type {EntryConfig} from '../records/entryConfig';
import {HEADER_FIELDS} from './header';
import type {DocumentInput} from './input';
import type {PricedDocument} from './pricing';
import {amountAtRate, namedRateId} from './tax';
import {
  documentTypes,
  hasField,
  lineKinds,
  takesDamaged,
  type LineField,
} from './types';

/**
 * What is wrong with a document for its type, as far as can be told without
 * the books. The phone runs this before sending, and the server on arrival.
 */
export function shapeProblems(
  input: DocumentInput,
  requiredFields: EntryConfig['requiredFields'],
  pricing: PricedDocument,
): FieldProblems {
  const problems = {
    ...statedTaxProblems(input, pricing),
    ...moneyProblems(input, pricing),
    ...paymentShapeProblems(input, pricing),
    ...headerProblems(input),
    ...lineProblems(input),
  };
  for (const field of requiredFields) {
    const applies = field === 'note' || hasField(input.type, field);
    if (applies && !input[field]) problems[field] = 'required';
  }
  return problems;
}

function headerProblems(input: DocumentInput) {
  const problems: FieldProblems = {};
  const {type} = input;
  for (const field of HEADER_FIELDS) {
    if (field === 'paid' || field === 'waived') continue;
    const given = field === 'taxes' ? input.taxes?.length : input[field];
    if (given && !hasField(type, field)) problems[field] = 'not_allowed';
  }
  for (const field of [
    'warehouseId',
    'toWarehouseId',
    'toAccountId',
    'reason',
  ] as const) {
    if (!input[field] && hasField(type, field)) problems[field] = 'required';
  }
  if (input.toWarehouseId && input.toWarehouseId === input.warehouseId)
    problems.toWarehouseId ??= 'must_differ';
  if (input.toAccountId && input.toAccountId === input.accountId)
    problems.toAccountId ??= 'must_differ';
  return problems;
}

function lineProblems({type, lines, refund, sourceId}: DocumentInput) {
  const problems: FieldProblems = {};
  const row = documentTypes[type];
  const {required, optional} = lineKinds[row.line];
  const allowed = new Set<string>([
    ...required,
    ...optional,
    'taxRateId',
  ] satisfies LineField[]);
  if (!row.category || refund) allowed.delete('categoryId');
  if (refund) allowed.delete('memberCardId');
  if (row.stock) allowed.add('expiresOn').add('lot');
  if (sourceId) allowed.add('sourceLine');
  if (takesDamaged(type)) allowed.add('damaged');

  lines.forEach((line, index) => {
    const asSold = line.sourceLine != null && !line.priceFactor;
    for (const field of required) {
      if (line[field] == null && !(asSold && field === 'price'))
        problems[`lines.${index}.${field}`] = 'required';
    }
    if (line.amount && isZero(line.amount) && row.money !== 'count')
      problems[`lines.${index}.amount`] = 'not_positive';
    // Goods, income and expenses bear tax. Settling a debt does not.
    const taxable = row.line === 'priced' || Boolean(line.categoryId);
    if (namedRateId(line) && !taxable)
      problems[`lines.${index}.taxRateId`] = 'not_allowed';
    if (line.lot && !line.expiresOn && row.stock)
      problems[`lines.${index}.expiresOn`] = 'required';
    if (line.memberCardId && line.categoryId)
      problems[`lines.${index}.categoryId`] = 'not_allowed';
    for (const [field, value] of Object.entries(line)) {
      if (value != null && value !== false && !allowed.has(field))
        problems[`lines.${index}.${field}`] = 'not_allowed';
    }
  });
  return problems;
}

function moneyProblems(
  input: DocumentInput,
  {total, paid, waived, rounding, owed}: PricedDocument,
) {
  const problems: FieldProblems = {};
  const {type, lines} = input;
  const row = documentTypes[type];

  if (!fits(total, 'amount')) problems.lines = 'too_large';
  if (!isZero(input.paid) && !paid.eq(input.paid))
    problems.paid = 'not_allowed';
  if (!isZero(waived) && !hasField(type, 'waived'))
    problems.waived = 'not_allowed';
  const named = input.accountId ?? input.payments?.length;
  if (!isZero(paid) && !named && lines.some(line => !line.accountId))
    problems.accountId = 'required';

  if (row.money === 'count') {
    if (!input.accountId) problems.accountId = 'required';
    if (lines.length > 1) problems.lines = 'too_many';
  }

  if (row.bills) {
    if (paid.plus(min(rounding, ZERO)).gt(total))
      problems.paid = 'exceeds_total';
    else if (owed.lt(ZERO)) problems.waived ??= 'exceeds_total';
    else if (owed.gt(ZERO) && !input.partnerId)
      problems.partnerId = 'required_on_credit';
  } else if (row.line === 'settled' && !input.partnerId) {
    // Only other income and a card's money need nobody to have owed them.
    if (
      !isZero(waived) ||
      lines.some(line => !line.categoryId && !line.memberCardId)
    )
      problems.partnerId = 'required';
  }
  return problems;
}

function statedTaxProblems(
  {taxes, taxIncluded}: DocumentInput,
  pricing: PricedDocument,
) {
  const problems: FieldProblems = {};
  const seen = new Set<string>();
  taxes?.forEach(({taxRateId, tax}, index) => {
    const rate = pricing.taxes.find(used => used.taxRateId === taxRateId);
    if (!rate) problems[`taxes.${index}.taxRateId`] = 'not_found';
    else if (seen.has(taxRateId))
      problems[`taxes.${index}.taxRateId`] = 'repeated';
    else if (amountAtRate(rate, taxIncluded).lt(tax))
      problems[`taxes.${index}.tax`] = 'too_large';
    seen.add(taxRateId);
  });
  return problems;
}
