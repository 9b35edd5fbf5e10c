import {expect, test} from 'vitest';
import {splitScan} from './scanInCell';

const RICE = '4006381333931';
const UNKNOWN = '5000112637922';
const isKnown = async code => [RICE, '1001', '931', '12'].includes(code);

test.each([
  ['a scan', 'qty', '', RICE, {own: '', code: RICE}],
  ['a scan after a figure', 'qty', '6', RICE, {own: '6', code: RICE}],
  ['an unknown scan', 'price', '2.5', UNKNOWN, {own: '2.5', code: UNKNOWN}],
  ['a slow scanner', 'qty', UNKNOWN, '', {own: '', code: UNKNOWN}],
  [
    'a slow scanner after a figure',
    'qty',
    `6${RICE}`,
    '',
    {own: '', code: `6${RICE}`},
  ],
  [
    'a scan with a pause in it',
    'qty',
    '4006381333',
    '931',
    {own: '', code: RICE},
  ],
  ['a short code', 'qty', '', '1001', {own: '', code: '1001'}],
  ['the same digits by hand', 'qty', '100', '1', {own: '1001'}],
  ['two quick keys', 'qty', '', '12', {own: '12'}],
  ['a price in rupiah', 'price', '1250000', '0', {own: '12500000'}],
])('%s in a cell', async (_name, column, slow, burst, parts) => {
  expect(await splitScan({text: slow + burst, burst}, column, isKnown)).toEqual(
    parts,
  );
});
