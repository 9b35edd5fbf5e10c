import {expect, test} from 'vitest';
import {expiryAsTyped, readExpiry, writtenOrderIn} from './typedExpiry';

const TODAY = '2027-01-11';

test.each([
  ['dmy', '150327', '2027-03-15'],
  ['dmy', '50327', '2027-03-05'],
  ['dmy', '5.3.27', '2027-03-05'],
  ['dmy', '15032027', '2027-03-15'],
  ['dmy', '15 Mar 2027', '2027-03-15'],
  ['dmy', '2027-03-15', '2027-03-15'],
  ['dmy', '20270315', '2027-03-15'],
  ['dmy', '0228', '2028-02-29'],
  ['dmy', '327', '2027-03-31'],
  ['dmy', '032027', '2027-03-31'],
  ['dmy', '3/27', '2027-03-31'],
  ['dmy', 'dic 2027', '2027-12-31'],
  ['mdy', '031527', '2027-03-15'],
  ['mdy', '5/3/27', '2027-05-03'],
  ['ymd', '270315', '2027-03-15'],
  ['ymd', '2703', '2027-03-31'],
  ['ymd', '202703', '2027-03-31'],
  ['ymd', '2027年3月15日', '2027-03-15'],
  ['ymd', '03/2027', '2027-03-31'],
  ['dmy', '310227', undefined],
  ['dmy', '1503', undefined],
  ['dmy', '1203', undefined],
  ['dmy', '031527', undefined],
  ['dmy', '150372', undefined],
  ['dmy', '1.2.3.4', undefined],
  ['dmy', 'soon', undefined],
  ['dmy', '', undefined],
] as const)('in the order %s, %j is %s', (order, text, day) => {
  expect(readExpiry(text, order, TODAY)).toBe(day);
});

test.each([
  ['en-GB', 'dmy'],
  ['es', 'dmy'],
  ['en-US', 'mdy'],
  ['zh-CN', 'ymd'],
] as const)('%s writes %s, and reads back what it wrote', (locale, order) => {
  expect(writtenOrderIn(locale)).toBe(order);
  const typed = expiryAsTyped('2027-03-04', order);
  expect(readExpiry(typed, order, TODAY)).toBe('2027-03-04');
});
