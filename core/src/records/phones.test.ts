import {expect, test} from 'vitest';
import {contactQueryForms, phoneDigits} from './phones';

const finds = (typed, stored) =>
  contactQueryForms(typed).some(words =>
    words.every(word => phoneDigits(stored).includes(word)),
  );

test.each([
  [
    [
      '+44 20 7946 0958',
      '020 7946 0958',
      '0044 2079460958',
      '+44 (0)20 7946-0958',
      '442079460958',
    ],
  ],
  [['+1 (202) 555-0161', '202.555.0161', '1-202-555-0161']],
  [
    [
      '+86 138 0013 8000',
      '13800138000',
      '8613800138000',
      '１３８００１３８０００',
    ],
  ],
  [['+34 612 34 56 78', '612345678', '(+34) 612-345-678']],
])('each form of %j finds every other', forms => {
  for (const typed of forms)
    for (const stored of forms)
      expect(finds(typed, stored), `${typed} for ${stored}`).toBe(true);
});

test('another number is not found, even with the same groups of digits', () => {
  expect(finds('139 0013 8000', '138 0013 8000')).toBe(false);
  expect(finds('612 78 56 34', '612 34 56 78')).toBe(false);
  expect(finds('0012', '555 1234')).toBe(false);
  expect(finds('-', '555 1234')).toBe(false);
});
