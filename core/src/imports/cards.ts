import {invalid} from '../checks/refusal';
import {dec, fits, ONE, PLACES, ZERO} from '../numbers/decimal';
import {CODE_PREFIXES} from '../records/generatedCodes';
import {memberCardRules, type MemberCardChanges} from '../records/memberCards';
import {codeKey} from '../records/rules';
import {newMemberCard, type MemberCard} from '../records/schemas';
import {phoneKey, type Cells} from './cells';
import {parseRest} from './faults';
import type {Importer} from './importer';

const cardRow = newMemberCard.partial();

const PERCENT = /[%％]/;

/** The share taken off, from 10%, 10, 0.1, or the Chinese 9折, which states the tenths that are paid. */
function discountOf(cells: Cells) {
  const [column] = cells.columns('discount');
  const figure = cells.figureAt(column, PLACES.discount, /[%％折]/);
  if (!column || !figure) return undefined;
  const text = cells.textAt(column) ?? '';
  const value = dec(figure);
  if (text.includes('折'))
    return ONE.minus(value.div(value.gt('10') ? '100' : '10')).toFixed();
  if (PERCENT.test(text)) return value.div('100').toFixed();

  // A workbook holds 10% as 0.1, whatever the heading says.
  const share = value.lt(ONE) ? value : value.div('100');
  // A bare 0.95, 95 or 9.5 is as often what is paid as what is taken off.
  const mayBePaid =
    share.gte('0.5') ||
    value.eq(ONE) ||
    (value.gt(ONE) && column.heading.includes('折'));
  const isUnclear = PERCENT.test(column.heading)
    ? value.gte('0.5') && value.lt(ONE)
    : mayBePaid;
  if (isUnclear) return cells.fault('unclear_discount', column);
  return share.toFixed();
}

function read(cells: Cells) {
  const {fields, problems} = parseRest(cardRow, {
    cardNo: cells.code('cardNo'),
    holder: cells.names('holder').name,
    phone: cells.phone(),
    level: cells.text('level'),
    discount: discountOf(cells),
  });
  return {
    changes: {active: cells.active(), ...fields},
    openings: (['points', 'balance'] as const).flatMap(field => {
      const figure = cells.figure(
        field,
        field === 'points' ? 0 : PLACES.amount,
      );
      return figure ? {field, figure} : [];
    }),
    problems,
  };
}

export const cardImporter: Importer<MemberCard, MemberCard, MemberCardChanges> =
  {
    rules: memberCardRules,
    nameField: 'holder',
    codes: {field: 'cardNo', prefix: CODE_PREFIXES.card},
    reader: () => read,
    identify: ({cardNo, holder, phone}) => ({
      code: cardNo,
      name: holder,
      detail: phoneKey(phone ?? ''),
    }),
    keys: {cardNo: ({cardNo}) => (cardNo ? [codeKey(cardNo)] : [])},
    forNew: (changes, {newCode}) => ({
      ...changes,
      cardNo: changes.cardNo ?? newCode(),
    }),
    open(opening) {
      const {field, figure} = opening;
      if (!fits(figure, 'amount')) throw invalid({[field]: 'too_large'});
      if (field === 'balance' && ZERO.gt(figure))
        throw invalid({balance: 'negative'});
      return opening;
    },
  };
