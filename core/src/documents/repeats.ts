import {Refusal} from '../checks/refusal';
import {isZero} from '../numbers/decimal';
import type {DocumentInput, LineInput} from './input';
import {namedRateId} from './tax';

const stated = (fields: Record<string, unknown>) =>
  Object.keys(fields)
    .filter(name => fields[name] != null && fields[name] !== false)
    .sort()
    .map(name => [name, fields[name]]);

const lineContent = (line: LineInput) =>
  stated(
    Object.assign({}, line, {
      discount: line.discount && isZero(line.discount) ? null : line.discount,
      taxRateId: namedRateId(line),
    }),
  );

/**
 * What a post says, in a form that is equal for a repeat. Its hash is stored,
 * so a field added later must not change it while that field is left out.
 */
export const contentOf = ({
  exceedCreditLimit,
  exceedOrder,
  checkReference,
  pricedFor,
  waitedSeconds,
  taxes,
  payments,
  settles,
  lines,
  ...header
}: DocumentInput) =>
  JSON.stringify([
    stated(
      Object.assign(
        header,
        taxes?.length ? {taxes} : null,
        settles?.length ? {settles} : null,
        payments?.length ? {payments: payments.map(stated)} : null,
      ),
    ),
    lines.map(lineContent),
  ]);

export const idReused = () =>
  new Refusal(
    'id_reused',
    'A different document was already posted with this id',
  );
