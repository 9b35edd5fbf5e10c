import {expect, test} from 'vitest';
import {inShelfOrder} from './shelves';

test('shelves are walked by their numbers’ values, however they are written', () => {
  const shelves = [
    null,
    'B1',
    'a10',
    'A-2-10',
    'A 2.9',
    '12',
    'A02',
    '3',
    'A2',
  ];
  expect(inShelfOrder(shelves, shelf => shelf)).toEqual([
    '3',
    '12',
    'A02',
    'A2',
    'A 2.9',
    'A-2-10',
    'a10',
    'B1',
    null,
  ]);
});
