import {expect, test} from 'vitest';
import {
  bank,
  cafe,
  draftOf,
  milk,
  tea,
  withProduct,
} from '../../../test/support/sampleDrafts';
import {neededBefore} from './precedence';

const of = (id, type, product, partner = null, hour = 9) =>
  withProduct(
    draftOf(type, {
      id,
      partner,
      waitingSince: hour && `2027-01-07T0${hour}:00:00.000Z`,
    }),
    product,
  );

const waiting = [
  of('bought', 'purchase', milk, null, 1),
  of('walk-in', 'sale', tea, null, 2),
  of('café', 'sale', milk, cafe, 3),
  of('other', 'sale', tea, bank, 4),
];
const needed = draft => neededBefore(draft, waiting).map(({id}) => id);

test('a new document waits only for those that it builds on', () => {
  expect(needed(of('new', 'sale', tea, null, 0))).toEqual([]);
  expect(needed(of('new', 'sale', tea, cafe, 0))).toEqual(['bought', 'café']);
  expect(needed(of('new', 'count', tea, null, 0))).toEqual([
    'walk-in',
    'other',
  ]);
});

test('a waiting one does not wait for what came after it', () => {
  expect(needed(waiting[0])).toEqual([]);
  expect(needed(waiting[2])).toEqual(['bought']);
});
