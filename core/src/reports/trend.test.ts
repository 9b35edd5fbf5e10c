import {expect, test} from 'vitest';
import {changeFrom, trendBars} from './trend';

function barsOf(days: Record<string, string>, from: string, to: string) {
  const points = Object.entries(days).map(([label, value]) => ({label, value}));
  const {barPeriod, bars} = trendBars(points, {from, to});
  return [barPeriod, ...bars.map(bar => `${bar.start} ${bar.value.toFixed()}`)];
}

test('a quiet day keeps its bar', () => {
  expect(barsOf({'2025-03-02': '-4'}, '2025-03-01', '2025-03-03')).toEqual([
    'day',
    '2025-03-01 0',
    '2025-03-02 -4',
    '2025-03-03 0',
  ]);
});

test('more than a month is gathered into weeks that start on Monday', () => {
  const days = {'2025-03-02': '1', '2025-03-03': '2', '2025-03-09': '4'};
  expect(barsOf(days, '2025-03-01', '2025-04-01').slice(0, 4)).toEqual([
    'week',
    '2025-03-01 1',
    '2025-03-03 6',
    '2025-03-10 0',
  ]);
});

test('a year has twelve bars', () => {
  const [barPeriod, ...bars] = barsOf(
    {'2024-12-01': '1', '2024-12-31': '2'},
    '2024-01-01',
    '2024-12-31',
  );
  expect([barPeriod, bars.length, bars.at(-1)]).toEqual([
    'month',
    12,
    '2024-12-01 3',
  ]);
});

test('a period of many years is cut to those with trade', () => {
  const days = {'1996-07-04': '1', '1998-12-06': '2'};
  expect(barsOf(days, '1900-01-01', '2999-12-31')).toEqual([
    'year',
    '1996-07-04 1',
    '1997-01-01 0',
    '1998-01-01 2',
  ]);
});

test('a smaller loss is a rise, and nothing is a share of zero', () => {
  expect(changeFrom('-10', '-5')?.toFixed()).toBe('0.5');
  expect(changeFrom('0', '5')).toBeNull();
});
