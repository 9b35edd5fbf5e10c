import {Refusal} from '../checks/refusal';
import {isZero} from '../numbers/decimal';
import type {DocumentInput} from './input';

const stated = (fields: Record<string, unknown>) =>
  Object.keys(fields)
    .filter(name => fields[name] != null && fields[name] !== false)
    .sort()
    .map(name => [name, fields[name]]);

/**
 * What a post says, in a form that is equal for a repeat. Its hash is stored,
 * so a field added later must not change it while that field is left out.
 */
export const contentOf = ({
  exceedCreditLimit,
  waitedSeconds,
  lines,
  ...header
}: DocumentInput) =>
  JSON.stringify([
    stated(header),
    lines.map(line =>
      stated(
        line.discount && isZero(line.discount)
          ? {...line, discount: null}
          : line,
      ),
    ),
  ]);

export const idReused = () =>
  new Refusal(
    'id_reused',
    'A different document was already posted with this id',
  );
