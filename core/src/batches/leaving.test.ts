import {expect, test} from 'vitest';
import {batchesOf} from './batch';
import {leavingBy, linesLeavingBy} from './leaving';

const held = batchesOf({
  qty: '10.5',
  batches: [
    {expiresOn: '2027-03-14', lot: 'X', qty: '3'},
    {expiresOn: '2027-03-15', lot: 'A', qty: '2'},
    {expiresOn: '2027-06-01', lot: 'B', qty: '5'},
  ],
});
const shown = ({batches}) =>
  batches.map(({lot, qty}) => `${lot} ${Number(qty)}`).join();

test('“no date” leaves first, and a sale takes expired batches last', () => {
  expect(shown(leavingBy(held, {qty: '4'}))).toBe('null 0.5,X 3,A 0.5');
  const sale = leavingBy(held, {qty: '4'}, '2027-03-15');
  expect([shown(sale), sale.expired]).toEqual(['null 0.5,A 2,B 1.5', false]);
  expect(leavingBy(held, {qty: '11'}, '2027-03-15')).toMatchObject({
    expired: true,
    missing: '0.500',
  });
});

test('a line that names a batch is served before those above it', () => {
  const lines = [{qty: '2'}, {qty: '3', expiresOn: '2027-03-15', lot: 'a'}];
  const [plain, named] = linesLeavingBy(held, lines, '2027-03-15');
  expect(shown(plain)).toBe('null 0.5,B 1.5');
  expect([shown(named), named.missing]).toEqual(['A 2', '1.000']);
});
