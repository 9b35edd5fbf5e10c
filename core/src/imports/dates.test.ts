import {expect, test} from 'vitest';
import {orderShown, readDay} from './dates';

test.each(
  `2026-03-14|2026/3/14|2026.03.14|20260314|2026年3月14日|26年3月14日|2026-03-14T09:30:00Z|14/03/2026|3/14/2026 9:30 PM
  14.3.26|14-Mar-26|14 March 2026|March 14th, 2026|Sat, Mar. 14, 2026|14 de marzo de 2026|sábado, 14 de marzo del 2026|46095|'2026-03-14`.split(
    /\||\n */,
  ),
)('%s is 14 March 2026', text => {
  expect(readDay(text)).toEqual(['2026-03-14']);
});

test.each([
  '31/02/2026',
  'March 2026',
  '14/03',
  'last week',
  '2026',
  '120.50',
  '14 Foo 2026',
])('%s is no day', text => expect(readDay(text)).toEqual([]));

test('a date that reads both ways goes by its column, if that shows an order', () => {
  expect(readDay('01/02/2026')).toEqual(['2026-02-01', '2026-01-02']);
  expect(readDay('01/02/2026', 'monthFirst')).toEqual(['2026-01-02']);
  expect(orderShown(['01/02/2026', '13/02/2026', '2026-02-13'])).toBe(
    'dayFirst',
  );
  expect(orderShown(['13/02/2026', '02/13/2026'])).toBeUndefined();
});
