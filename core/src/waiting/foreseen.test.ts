import {expect, test} from 'vitest';
import {
  draftOf,
  milk,
  store,
  withProduct,
} from '../../../test/support/sampleDrafts';
import {foreseenShortage} from './foreseen';

test('an empty van is short for a new sale, but not for the correction of an earlier one', () => {
  const today = '2027-01-07';
  const sale = {
    ...withProduct(draftOf('sale'), milk),
    warehouse: store,
    date: today,
  };
  const empty = new Map([[milk.id, {qty: '0'}]]);
  const foreseen = draft =>
    foreseenShortage(draft, empty, {today, allowNegative: false})?.code;
  expect(foreseen(sale)).toBe('insufficient_stock');
  expect(foreseen({...sale, replaces: {date: today}})).toBeUndefined();
});
