import fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import {lineAmount} from '../documents/amounts';
import {inspectedUnits, orderedUnits} from '../drafts/inspection';
import {linesLeftOver, linesToPost} from '../drafts/partialDelivery';
import {dec, sum} from '../numbers/decimal';
import {
  countScan,
  countTap,
  countTyped,
  itemOnOrder,
  typedCountSchema,
} from './counting';
import {finishInspection, progressOf, withMode} from './progress';
import {inspectionAfterEdit, inspectionAfterUndo} from './reopen';

const CAN = '036000291452';
const CASE = '10036000291459';
const RICE = 'RICE-LABEL';

const cans = (id, qty) => ({
  id,
  productId: 'cola',
  code: 'CO-1',
  name: 'Cola',
  unit: 'can',
  baseUnit: 'can',
  factor: '1',
  barcodes: [
    {barcode: CAN, factor: '1'},
    {barcode: CASE, factor: '24.000'},
  ],
  qty,
  price: '0.50',
  listPrice: '0.50',
  discount: '0',
});
const cases = (id, qty) => ({
  ...cans(id, qty),
  unit: 'case',
  factor: '24.000',
  price: '10.00',
});
const rice = (id, qty) => ({
  ...cans(id, qty),
  productId: 'rice',
  code: 'RI-1',
  unit: 'kg',
  baseUnit: 'kg',
  barcodes: [{barcode: RICE, factor: '1'}],
});

const orderOf = (...lines) => ({lines, inspection: null});
const scan = (order, code) => countScan(order, itemOnOrder(order, code));
const after = (order, count) => ({
  ...order,
  inspection: count.inspection ?? order.inspection,
});
const scanned = (order, ...codes) =>
  codes.reduce((now, code) => after(now, scan(now, code)), order);
const times = (count, code) => Array(count).fill(code);
const finished = (order, mode = 'partial') => ({
  ...order,
  inspection: finishInspection({
    ...order,
    inspection: withMode(order.inspection, mode),
  }),
});
const goods = lines => lines.map(({qty, unit}) => `${qty} ${unit}`);

describe('scanning', () => {
  test('knows a barcode in each of its forms, and the product’s code', () => {
    const order = scanned(
      orderOf(cans('a', '5')),
      CAN,
      `0${CAN}`,
      `00${CAN}`,
      ' co-1 ',
    );
    expect(order.inspection.inspected).toEqual({a: '4'});
  });

  test('refuses what is not on the order', () => {
    const order = orderOf(cans('a', '5'));
    expect(scan(order, RICE)).toEqual({result: 'not_on_order'});
    expect(countScan(order, {productId: 'rice', factor: '1'})).toEqual({
      result: 'not_on_order',
    });
  });

  test('refuses one more than was ordered', () => {
    const count = scan(scanned(orderOf(cans('a', '2')), CAN, CAN), CAN);
    expect([count.result, count.toGo.toString()]).toEqual(['too_many', '0']);
  });

  test('counts a case as its cans, and refuses a case that does not fit', () => {
    const order = scanned(orderOf(cans('a', '30')), CASE);
    expect(order.inspection.inspected).toEqual({a: '24'});
    expect(scan(order, CASE).toGo.toString()).toBe('6');
  });

  test('fills a case can by can', () => {
    const order = scanned(orderOf(cases('a', '1')), ...times(24, CAN));
    expect(finished(order, 'normal').inspection.state).toBe('complete');
  });

  test('prefers the line in the unit scanned', () => {
    const order = scanned(orderOf(cans('a', '30'), cases('b', '1')), CASE, CAN);
    expect(order.inspection.inspected).toEqual({a: '1', b: '24'});
  });

  test('spreads a case over several lines of one product', () => {
    const order = scanned(
      orderOf(cans('a', '20'), rice('b', '9'), cans('c', '10')),
      CASE,
    );
    expect(order.inspection.inspected).toEqual({a: '20', c: '4'});
  });
});

describe('tapping and typing', () => {
  test('a tap adds one of the line’s unit, then what is left, then nothing', () => {
    const line = cases('a', '1.5');
    const once = after(orderOf(line), countTap(orderOf(line), line));
    const twice = after(once, countTap(once, line));
    expect(once.inspection.inspected).toEqual({a: '24'});
    expect(twice.inspection.inspected).toEqual({a: '36'});
    expect(countTap(twice, line).result).toBe('too_many');
  });

  test('a typed count is cases and loose cans, blank meaning none', () => {
    const schema = typedCountSchema(cases('a', '2'), 'too many');
    expect(schema.parse({qty: '1', loose: '5'}).units.toString()).toBe('29');
    expect(schema.parse({qty: '', loose: ''}).units.toString()).toBe('0');
  });

  test.each([
    ['2', '1', 'too many'],
    ['-1', '', 'negative'],
    ['one', '', 'not_a_number'],
    ['1', '0.0001', 'too_many_decimals'],
  ])('%s cases and "%s" cans of 2 cases is %s', (qty, loose, problem) => {
    const {error} = typedCountSchema(cases('a', '2'), 'too many').safeParse({
      qty,
      loose,
    });
    expect(error.issues.map(issue => issue.message)).toEqual([problem]);
  });

  test('a count is never set above what was ordered', () => {
    const line = rice('a', '2.5');
    expect(countTyped(orderOf(line), line, dec('2.501')).result).toBe(
      'too_many',
    );
  });
});

describe('finishing', () => {
  const threeOfFive = scanned(
    orderOf(cans('a', '5'), rice('b', '2')),
    CAN,
    CAN,
    CAN,
  );

  test('normal mode needs every line, and partial mode needs something', () => {
    expect(finished(threeOfFive, 'normal').inspection).toBeNull();
    expect(finished(orderOf(cans('a', '5'))).inspection).toBeNull();
    expect(progressOf(threeOfFive).shortLines).toBe(2);
  });

  test('a partial finish posts what was inspected and leaves the rest over', () => {
    const order = finished(threeOfFive);
    expect(goods(linesToPost(order))).toEqual(['3 can']);
    expect(goods(linesLeftOver(order))).toEqual(['2 can', '2 kg']);
  });

  test('an unfinished inspection changes nothing', () => {
    expect(linesToPost(threeOfFive)).toBe(threeOfFive.lines);
    expect(linesLeftOver(threeOfFive)).toEqual([]);
  });

  test('a broken case is posted as loose cans at the case’s rate', () => {
    const order = finished(
      scanned(orderOf(cases('a', '2')), CASE, ...times(5, CAN)),
    );
    expect(goods(linesToPost(order))).toEqual(['1 case', '5 can']);
    expect(sum(linesToPost(order), lineAmount).toString()).toBe('12.08');
    expect(goods(linesLeftOver(order))).toEqual(['19 can']);
  });

  test('going back to normal mode takes a partial finish back', () => {
    expect(withMode(finished(threeOfFive).inspection, 'normal').state).toBe(
      'in_progress',
    );
  });
});

describe('editing an inspected order', () => {
  const order = finished(
    scanned(orderOf(cans('a', '2'), rice('b', '1')), CAN, CAN, RICE),
  );
  const [cola, other] = order.lines;

  test('a new price, discount or order of lines leaves it finished', () => {
    const lines = [other, {...cola, qty: '2.000', price: '9', discount: '0.1'}];
    expect(inspectionAfterEdit(order, lines)).toBe(order.inspection);
  });

  test.each([
    ['a higher quantity', [cans('a', '3'), other], {a: '2', b: '1'}],
    ['a larger unit', [cases('a', '2'), other], {a: '2', b: '1'}],
    ['a quantity below the count', [cans('a', '1'), other], {b: '1'}],
    ['another product', [rice('a', '2'), other], {b: '1'}],
    ['an added line', [cola, other, rice('c', '1')], {a: '2', b: '1'}],
    ['a removed line', [cola], {a: '2'}],
  ])('%s reopens it', (_change, lines, inspected) => {
    expect(inspectionAfterEdit(order, lines)).toEqual({
      mode: 'partial',
      state: 'in_progress',
      inspected,
    });
  });

  test.each([
    ['nothing else', cola, {a: '2'}, 'complete'],
    ['a higher quantity', cans('a', '3'), {a: '2'}, 'in_progress'],
    ['a lower count', cola, {a: '1'}, 'in_progress'],
  ])(
    'undoing a removal after %s gives the line its count back',
    (_, kept, inspected, state) => {
      const inspection = {mode: 'partial', state: 'in_progress', inspected};
      expect(
        inspectionAfterUndo({lines: [kept, other], inspection}, order, 'b'),
      ).toEqual({mode: 'partial', state, inspected: {...inspected, b: '1'}});
    },
  );
});

test('whatever is scanned, no unit is lost, invented or counted past the order', () => {
  const line = fc.tuple(
    fc.constantFrom(cans, cases, rice),
    fc.constantFrom('1', '2', '2.5', '0.125', '30'),
  );
  const codes = fc.array(fc.constantFrom(CAN, CASE, RICE), {maxLength: 40});

  fc.assert(
    fc.property(
      fc.array(line, {minLength: 1, maxLength: 5}),
      codes,
      (seeds, codes) => {
        let order = orderOf(
          ...seeds.map(([make, qty], at) => make('a' + '+'.repeat(at), qty)),
        );
        let accepted = 0;
        for (const code of codes) {
          const count = scan(order, code);
          if (count.result === 'counted') accepted += code === CASE ? 24 : 1;
          order = after(order, count);
        }
        fc.pre(accepted > 0);

        for (const line of order.lines) {
          expect(
            inspectedUnits(order.inspection, line).lte(orderedUnits(line)),
          ).toBe(true);
        }
        const posted = linesToPost(finished(order));
        const rest = linesLeftOver(finished(order));
        const units = lines => sum(lines, orderedUnits).toString();
        expect(units(posted)).toBe(String(accepted));
        expect(units([...posted, ...rest])).toBe(units(order.lines));
        expect(new Set(rest.map(line => line.id)).size).toBe(rest.length);
      },
    ),
    {seed: 5, numRuns: 150},
  );
});
