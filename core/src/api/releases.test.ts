import {expect, test} from 'vitest';
import {isOlder, OLDEST_APP, OLDEST_SERVER, RELEASE} from './releases';

test.each([
  ['1.9.0', '1.10.0', true],
  ['1.10.0', '1.9.9', false],
  ['1.4.0', '1.4.0', false],
  ['1.4.0-beta', '1.4.1', true],
  ['1.9.9', '2.0.0', true],
  [undefined, '1.4.0', false],
  ['1.4.0', undefined, false],
  ['old', '1.4.0', false],
])('%s is older than %s: %s', (one, other, older) =>
  expect(isOlder(one, other)).toBe(older),
);

test('this release works with itself', () => {
  expect(isOlder(RELEASE, OLDEST_APP)).toBe(false);
  expect(isOlder(RELEASE, OLDEST_SERVER)).toBe(false);
});
