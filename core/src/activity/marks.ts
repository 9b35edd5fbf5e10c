import type {Day} from '../dates/calendar';
import type {UnnumberedDocument} from '../documents/document';
import {documentTypes} from '../documents/types';
import {isZero} from '../numbers/decimal';
import type {ChangedField, FieldChange} from './changes';

/** Why something deserves the owner's look. */
export const MARKS = [
  'voided',
  'back_dated',
  'sent_late',
  'correction',
  'unlinked_return',
  'zero_price',
  'other_name',
  'opening_changed',
] as const;
export type Mark = (typeof MARKS)[number];

const marksWhere = (holds: Partial<Record<Mark, unknown>>) =>
  MARKS.filter(mark => holds[mark]);

interface Circumstances {
  today: Day;
  /** Whose document it returns or corrects, which makes it theirs too. */
  inheritedSalespersonId?: string;
}

export function documentMarks(
  document: UnnumberedDocument,
  {today, inheritedSalespersonId}: Circumstances,
) {
  const {type, date, sourceId, salespersonId, lines} = document;
  const {returns, line} = documentTypes[type];
  return marksWhere({
    back_dated: date < today,
    unlinked_return: returns && !sourceId,
    zero_price:
      line === 'priced' && !sourceId && lines.some(one => isZero(one.amount)),
    other_name:
      salespersonId !== document.createdBy &&
      salespersonId !== inheritedSalespersonId,
  });
}

const SELLING_PRICES: ChangedField[] = ['retailPrice', 'wholesalePrice'];

/** Changing one moves a debt, cash or stock with no document. */
const OPENINGS: ChangedField[] = [
  'openingReceivable',
  'openingPayable',
  'openingBalance',
  'openingStock',
];

/** For changes to a record that was already there. */
export const changeMarks = (fields: readonly FieldChange[]) =>
  marksWhere({
    zero_price: fields.some(
      ({field, after}) =>
        SELLING_PRICES.includes(field) && after && isZero(String(after)),
    ),
    opening_changed: fields.some(({field}) => OPENINGS.includes(field)),
  });
