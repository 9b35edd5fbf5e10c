import fc from 'fast-check';
import {expect, test} from 'vitest';
import {emptyDraft} from '../drafts/draft';
import {inspectedUnits, unitsToGo} from '../drafts/inspection';
import {productLine, unitsByProduct} from '../drafts/lines';
import {linesToPost} from '../drafts/partialDelivery';
import {finishInspection} from '../inspection/progress';
import {sum} from '../numbers/decimal';
import {
  asPicking,
  changedOrders,
  followOrders,
  loadingLines,
  pick,
} from './drafts';
import {pickingRows} from './list';
import {
  acceptingMoreOf,
  receive,
  receiveBeyond,
  wasAccepted,
} from './receiving';

const TODAY = '2027-01-11';
const product = (id, fields) => ({
  id,
  code: id,
  name: id,
  unit: 'can',
  packs: [
    {unit: 'six', factor: '6.000'},
    {unit: 'case', factor: '24.000'},
  ],
  shelf: null,
  ...fields,
});
const cola = product('cola', {shelf: 'A10'});
const milk = product('milk', {shelf: 'A2', dated: true});
const salt = product('salt');
const products = new Map([cola, milk, salt].map(one => [one.id, one]));
const FACTORS = {can: '1', six: '6', case: '24'};
const order = (id, ...lines) => ({
  id,
  number: id,
  revision: 1,
  lines: lines.map(([{id: productId}, leftUnits, unit = 'can']) => ({
    productId,
    leftUnits,
    unit,
    factor: FACTORS[unit],
  })),
});
const draftOf = (type, ...lines) =>
  asPicking(
    {
      ...emptyDraft({type}),
      delivers: {id: 'o', number: 'o'},
      lines: lines.map(([one, qty, unit, price = '12'], at) =>
        productLine({id: String(at), product: one, qty, unit, price}),
      ),
    },
    [order('o')],
    products,
  );
const item = ({id}, factor) => ({productId: id, factor});
const posted = draft =>
  linesToPost({...draft, inspection: finishInspection(draft)}).map(
    ({productId, qty, unit, expiresOn}) =>
      [productId, qty, unit, expiresOn].filter(Boolean).join(' '),
  );
const MARCH = {expiresOn: '2027-03-01'};
const APRIL = {expiresOn: '2027-04-01', lot: 'B'};

test('a list keeps ordered packs, makes packs of loose units, and walks the shelves', () => {
  const rows = pickingRows(
    [
      order('a', [salt, '1'], [cola, '24', 'six'], [cola, '20']),
      order('b', [cola, '53', 'case'], [milk, '2'], [salt, '0']),
    ],
    products,
    new Map([['cola', {qty: '90'}]]),
    TODAY,
  );
  expect(rows.map(row => row.product.id)).toEqual(['milk', 'cola', 'salt']);
  expect(rows[1]).toMatchObject({
    units: '97',
    orders: 2,
    missing: '7',
    parts: [
      {qty: '3', unit: 'case'},
      {qty: '4', unit: 'six'},
      {qty: '1', unit: 'can'},
    ],
  });
});

test('a van is loaded with the soonest good batches, and never an expired one', () => {
  const batches = [
    {expiresOn: '2027-01-10', lot: null, qty: '5'},
    {expiresOn: TODAY, lot: null, qty: '7'},
    {...APRIL, qty: '48'},
  ];
  const rows = pickingRows(
    [order('a', [milk, '31'])],
    products,
    new Map([['milk', {qty: '60', batches}]]),
    TODAY,
  );
  expect(loadingLines(rows)).toMatchObject([
    {qty: '1', unit: 'six', expiresOn: TODAY},
    {qty: '1', unit: 'can', expiresOn: TODAY},
    {qty: '1', unit: 'case', ...APRIL},
  ]);
});

test('two batches that are scanned by turns make two lines, and the rest stays on order', () => {
  let draft = draftOf('purchase', [milk, '20', 'case']);
  for (const batch of [MARCH, APRIL, MARCH, APRIL, MARCH])
    ({draft} = receive(draft, item(milk, '24'), batch));
  expect(posted(draft)).toEqual([
    'milk 3 case 2027-03-01',
    'milk 2 case 2027-04-01',
  ]);
  expect(unitsByProduct(draft.lines).get('milk').toString()).toBe('480');
});

test('more than was ordered is bought at the order’s price, and posting asks only if the order has changed since', () => {
  let draft = draftOf('purchase', [cola, '1', 'case']);
  ({draft} = receive(draft, item(cola, '6')));
  expect(receive(draft, item(cola, '24')).count.result).toBe('too_many');
  ({draft} = receiveBeyond(acceptingMoreOf(draft, 'cola'), item(cola, '24')));
  expect(draft.lines).toMatchObject([
    {qty: '1', unit: 'case', price: '12'},
    {qty: '6', unit: 'can', price: '12', priceFactor: '24.000'},
  ]);
  const refusal = left => ({
    code: 'over_delivery',
    products: [{productId: 'cola', left}],
  });
  expect(wasAccepted(draft, refusal('24.000'))).toBe(true);
  expect(wasAccepted(draft, refusal('0.000'))).toBe(false);
  ({draft} = receiveBeyond(draft, {...item(cola, '26'), size: '24'}));
  expect(posted(draft)).toEqual(['cola 2 case', 'cola 8 can']);
});

test('a picked batch is named for just what was scanned of it', () => {
  let draft = draftOf('sale', [milk, '10']);
  ({draft} = pick(draft, item(milk, '1'), APRIL));
  ({draft} = pick(draft, item(milk, '1')));
  ({draft} = pick(draft, item(milk, '1'), APRIL));
  expect(posted(draft)).toEqual(['milk 2 can 2027-04-01', 'milk 1 can']);
});

test('when an order changes, counts are kept and the surplus is put back, or kept if it came from a supplier', () => {
  for (const [type, kept] of [
    ['sale', ['cola 1 case']],
    ['purchase', ['cola 1 case', 'cola 1 case', 'salt 2 can']],
  ]) {
    let draft = draftOf(type, [cola, '3', 'case'], [salt, '2']);
    ({draft} = receive(draft, item(cola, '48')));
    ({draft} = receive(draft, item(salt, '2')));
    expect(changedOrders(draft, [order('o')])).toEqual([]);
    expect(changedOrders(draft, [{...order('o'), revision: 2}])).toHaveLength(
      1,
    );

    const fresh = draftOf(type, [cola, '1', 'case', '11'], [milk, '4']);
    const followed = followOrders(draft, fresh);
    expect(followed.surplus.map(({units}) => String(units))).toEqual([
      '24',
      '2',
    ]);
    expect(posted(followed.draft)).toEqual(kept);
    expect(followed.draft.lines[1].price).toBe('11');
  }
});

test('whatever is scanned in, each batch is posted with just what came of it', () => {
  const scans = fc.array(
    fc.tuple(fc.constantFrom('1', '6', '24'), fc.constantFrom(MARCH, APRIL)),
    {minLength: 1, maxLength: 12},
  );
  fc.assert(
    fc.property(scans, all => {
      let draft = draftOf(
        'purchase',
        [milk, '2', 'case'],
        [milk, '7', 'can', '1'],
      );
      for (const [factor, batch] of all)
        ({draft} = receiveBeyond(draft, item(milk, factor), batch));
      const {lines, inspection} = draft;
      expect(new Set(lines.map(({id}) => id)).size).toBe(lines.length);
      expect(lines.every(one => unitsToGo(inspection, one).gte('0'))).toBe(
        true,
      );
      for (const batch of [MARCH, APRIL])
        expect(
          sum(
            lines.filter(one => one.expiresOn === batch.expiresOn),
            one => inspectedUnits(inspection, one),
          ).toString(),
        ).toBe(
          sum(
            all.filter(([, own]) => own === batch),
            ([factor]) => factor,
          ).toString(),
        );
    }),
    {seed: 1, numRuns: 300},
  );
});
