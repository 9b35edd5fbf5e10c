import {describe, expect, test} from 'vitest';
import {draftOf, idOf, milk} from '../../../test/support/sampleDrafts';
import {pack, unpack} from '../handover/payload';
import {fillCount, keepCount, keepDifference} from './count';
import {setDate} from './header';
import {stepLine} from './lines';
import {stampAfterEdit, stamped, waitedSeconds} from './stamp';

const NOW = '2027-01-07T09:00:00.000Z';
const EARLIER = '2027-01-05T17:00:00.000Z';
const time = {
  tappedAt: new Date(NOW),
  today: '2027-01-07',
  firstDay: '2026-06-01',
};

test.each([
  ['a first Post', null, false, null, '2027-01-07', NOW],
  ['one that waited', '2027-01-05', true, EARLIER, '2027-01-05', EARLIER],
  ['a chosen day', '2001-01-01', false, null, '2001-01-01', NOW],
  [
    'a chosen day that waited',
    '2001-01-01',
    false,
    EARLIER,
    '2001-01-01',
    EARLIER,
  ],
  ['a day stamped by 1.1.0', '2027-01-05', true, null, '2027-01-05', NOW],
  [
    'a slow clock',
    '2001-01-01',
    true,
    '2001-01-01T00:00:00Z',
    '2027-01-07',
    NOW,
  ],
  [
    'a fast clock',
    '2099-01-01',
    true,
    '2099-01-01T00:00:00Z',
    '2027-01-07',
    NOW,
  ],
  [
    'a slow clock and a chosen day',
    '2027-01-05',
    false,
    '2001-01-01T00:00:00Z',
    '2027-01-05',
    NOW,
  ],
])(
  'the day and moment of %s',
  (_, date, dateStamped, waitingSince, day, moment) => {
    expect(
      stamped(draftOf('sale', {date, dateStamped, waitingSince}), time),
    ).toMatchObject({date: day, waitingSince: moment});
  },
);

test('a wait is never below zero, though the clock be set back', () => {
  const draft = draftOf('sale', {waitingSince: NOW});
  expect(waitedSeconds(draft, new Date('2027-01-07T09:01:30.5Z'))).toBe(90.5);
  expect(waitedSeconds(draft, new Date(EARLIER))).toBe(0);
});

describe('after a wait', () => {
  const waited = {date: '2027-01-05', dateStamped: true, waitingSince: EARLIER};
  const neither = {date: null, dateStamped: false, waitingSince: null};
  const count = fillCount(
    draftOf('count', waited),
    [{lineId: 'a', product: milk, onHand: '10'}],
    'books',
  );
  const van = {id: idOf(90), name: 'Van'};

  test.each([
    ['a new quantity', draft => stepLine(draft, 'a', -1), neither],
    ['another warehouse', draft => ({...draft, warehouse: van}), neither],
    ['a note', draft => ({...draft, note: 'Top shelf'}), waited],
    ['keeping the count', draft => keepCount(draft, milk.id, '7'), waited],
    [
      'keeping the difference',
      draft => keepDifference(draft, milk.id, '7'),
      waited,
    ],
  ])('%s on a count', (_, edit, stamp) => {
    expect(stampAfterEdit(count, edit(count))).toMatchObject(stamp);
  });

  test('a sale that is changed still happened then', () => {
    const sale = {...count, type: 'sale'};
    expect(stampAfterEdit(sale, stepLine(sale, 'a', -1))).toMatchObject(waited);
  });

  test('the phone that it is handed to posts it as of then', () => {
    expect(unpack(pack(count))).toMatchObject(waited);
  });

  test('choosing another day lets go of the moment', () => {
    expect(setDate(count, '2027-01-06')).toMatchObject({
      ...neither,
      date: '2027-01-06',
    });
    expect(setDate(count, '2027-01-05')).toBe(count);
  });
});
