import {expect, test} from 'vitest';
import {periodBefore, periodOf} from './periods';

const text = ({from, to}) => `${from} ${to}`;

test.each([
  ['today', '2024-03-01', '2024-03-01 2024-03-01', '2024-02-29 2024-02-29'],
  ['yesterday', '2025-01-01', '2024-12-31 2024-12-31', '2024-12-30 2024-12-30'],
  ['thisWeek', '2025-03-09', '2025-03-03 2025-03-09', '2025-02-24 2025-03-02'],
  ['thisWeek', '2025-03-10', '2025-03-10 2025-03-10', '2025-03-03 2025-03-03'],
  ['thisMonth', '2025-03-31', '2025-03-01 2025-03-31', '2025-02-01 2025-02-28'],
  ['lastMonth', '2025-03-31', '2025-02-01 2025-02-28', '2025-01-01 2025-01-31'],
  ['thisYear', '2024-02-29', '2024-01-01 2024-02-29', '2023-01-01 2023-02-28'],
  [
    'lastQuarter',
    '2025-04-01',
    '2025-01-01 2025-03-31',
    '2024-10-01 2024-12-31',
  ],
  ['lastYear', '2025-12-31', '2024-01-01 2024-12-31', '2023-01-01 2023-12-31'],
] as const)(
  '%s on %s is %s, and is compared with %s',
  (preset, today, period, before) => {
    expect(text(periodOf(preset, today))).toBe(period);
    expect(text(periodBefore(periodOf(preset, today), preset))).toBe(before);
  },
);

test('chosen dates are compared with as many days just before them', () => {
  expect(text(periodBefore({from: '2025-03-10', to: '2025-03-12'}))).toBe(
    '2025-03-07 2025-03-09',
  );
});

test('whole months are compared with as many whole months', () => {
  expect(text(periodBefore({from: '2025-02-01', to: '2025-04-30'}))).toBe(
    '2024-11-01 2025-01-31',
  );
});
