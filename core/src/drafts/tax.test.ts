import fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import {
  cafe,
  draftOf,
  idOf,
  milk,
  store,
  tea,
  withProduct,
} from '../../../test/support/sampleDrafts';
import {countTyped} from '../inspection/counting';
import {finishInspection, progressOf, withMode} from '../inspection/progress';
import {inspectionAfterEdit} from '../inspection/reopen';
import {dec} from '../numbers/decimal';
import {basePack} from '../records/packs';
import {withinBought} from './boughtPrices';
import {restDraft} from './derived';
import {draftFigures, setStatedTaxes} from './figures';
import {ratesOffered} from './lineRates';
import {
  changeLine,
  removeLine,
  restoreLine,
  stepLine,
  withFigures,
} from './lines';
import {holdingTax, setTaxIncluded, startsTaxIncluded} from './priceKinds';
import {draftProblems, requestOf} from './request';
import {
  withChosenRate,
  withRatesInStep,
  withRatesOfCopy,
  withUsualRates,
} from './usualRates';
import {addWeighed} from './weighed';

const [standard, raised, exempt] = ['20', '21', '0'].map((percent, at) => ({
  id: idOf(20 + at),
  name: `${percent}%`,
  percent,
  active: true,
}));
const company = {retailIncludesTax: true, wholesaleIncludesTax: false};
const mug = {
  ...tea,
  taxRateId: standard.id,
  retailPrice: '12',
  wholesalePrice: '8',
  costPrice: '5',
};
const delivery = {...milk, service: true, packs: []};

const pricingWith = ({source = 'last', lastPrices, ...tax} = {}) => ({
  source,
  lastPrices,
  tax: {company, rates: [standard, raised, exempt], ...tax},
});
const recordsWith = (product, tax?) => ({
  products: new Map([[product.id, product]]),
  categories: [],
  pricing: pricingWith(tax),
});
const withMug = (type, fields, pricing?) =>
  withProduct(draftOf(type, fields), mug, {pricing: pricingWith(pricing)});
const typed = (draft, price) =>
  changeLine(draft, draft.lines[0].id, line =>
    withFigures(line, {...line, price}),
  );
const terms = ({lines: [{price, taxRate}]}) => [
  Number(price),
  taxRate?.percent,
];

test.each([
  ['sale', 'last', true],
  ['sale', 'wholesale', false],
  ['purchase', 'retail', false],
  ['cash_expense', 'last', true],
  ['receipt', 'last', true],
  ['payment', 'last', false],
])('a %s at %s prices includes tax: %s', (type, source, included) => {
  expect(startsTaxIncluded(type, source, company)).toBe(included);
});

describe('a price is converted on a document of the other kind', () => {
  test.each([
    ['sale', 'retail', 12, 10],
    ['sale', 'wholesale', 9.6, 8],
    ['purchase', 'last', 6, 5],
  ])('on a %s at %s prices', (type, source, ...prices) => {
    expect(
      [true, false].map(
        taxIncluded => terms(withMug(type, {taxIncluded}, {source}))[0],
      ),
    ).toEqual(prices);
  });

  test.each([
    ['sale', 1, '20', false, 0.8333],
    ['sale', 0, '20', true, 1.2],
    ['sale', 1, '5', true, 1.1429],
    ['sale_return', 1, '5', true, 1.1428],
    ['sale', null, null, false, 1],
  ])(
    'a %s after one at 1.00 (included %s, at %s)',
    (type, was, taxPercent, taxIncluded, price) => {
      const last = {
        partnerId: cafe.id,
        unit: 'tin',
        factor: '1',
        price: '1',
        discount: '0',
        taxIncluded: was,
        taxPercent,
      };
      const lastPrices = {[mug.id]: [last]};
      expect(
        terms(withMug(type, {partner: cafe, taxIncluded}, {lastPrices})),
      ).toEqual([price, '20']);
    },
  );

  test('a scale’s price label', () => {
    const addition = {lineId: 'a', product: mug, pack: basePack(mug)};
    const label = {qty: '0.25', price: '12'};
    const draft = addWeighed(draftOf('sale'), addition, label, pricingWith());
    expect(draftFigures(draft)).toMatchObject({net: '2.50', total: '3.00'});
    expect(terms(setTaxIncluded(draft, true))).toEqual([12, '20']);
  });

  test('a removed line that is put back after the switch', () => {
    const before = withMug('sale', {taxIncluded: true});
    const [{id}] = before.lines;
    const switched = setTaxIncluded(removeLine(before, id), false);
    expect(terms(restoreLine(switched, before, id))).toEqual([10, '20']);
  });

  test('but a typed one stays', () => {
    const draft = typed(withMug('purchase', {}), '7.20');
    expect(draftFigures(setTaxIncluded(draft, true))).toMatchObject({
      net: '6.00',
      total: '7.20',
    });
  });

  test('and there and back, a shelf price is as it was', () => {
    fc.assert(
      fc.property(fc.nat(1e6), fc.nat(1e5), (cents, thousandths) => {
        const price = dec(`${cents}e-2`).toFixed(4);
        const percent = dec(`${thousandths}e-3`).toFixed();
        expect(holdingTax(holdingTax(price, percent, '0'), '0', percent)).toBe(
          price,
        );
      }),
      {seed: 3},
    );
  });
});

describe('a line’s rate', () => {
  const sale = withMug('sale', {taxIncluded: true});
  const forExport = recordsWith(mug, {partner: {taxRateId: exempt.id}});
  const afterTheRise = recordsWith({...mug, taxRateId: raised.id});

  test('follows the partner, who then pays no tax, unless it was chosen by hand', () => {
    const exported = withUsualRates({...sale, partner: cafe}, forExport);
    expect(terms(exported)).toEqual([10, '0']);
    expect(
      withUsualRates({...exported, partner: null}, recordsWith(mug)),
    ).toEqual(sale);

    const chosen = changeLine(sale, sale.lines[0].id, line =>
      withChosenRate(sale, line, raised.id, mug, pricingWith()),
    );
    expect(terms(withUsualRates(chosen, forExport))).toEqual([12.1, '21']);
  });

  test('follows its product, except on a sale that waited or a draft from before there was tax', () => {
    expect(terms(withRatesInStep(sale, afterTheRise))).toEqual([12, '21']);
    const waited = {...sale, waitingSince: '2027-01-07T09:00:00.000Z'};
    const old = {
      ...sale,
      lines: [{...sale.lines[0], taxRate: null, followsRate: false}],
    };
    for (const draft of [waited, old])
      expect(withRatesInStep(draft, afterTheRise)).toBe(draft);
  });

  test('is today’s on a copy, and as it was on a correction', () => {
    const copy = {
      ...sale,
      lines: [{...sale.lines[0], listPrice: null, followsRate: false}],
    };
    expect(terms(withRatesOfCopy(copy, afterTheRise))).toEqual([12.1, '21']);
    const correction = {...copy, replaces: {id: idOf(9)}};
    expect(terms(withRatesOfCopy(correction, afterTheRise))).toEqual([
      12,
      '20',
    ]);
  });
});

test('a supplier’s tax holds only for the lines that it was entered for', () => {
  const stated = setStatedTaxes(withMug('purchase', {}), {
    [standard.id]: '1.01',
  });
  expect(draftFigures(stated)).toMatchObject({
    total: '6.01',
    paid: '6.01',
    statedLapsed: false,
  });
  expect(requestOf(stated).taxes).toEqual([
    {taxRateId: standard.id, tax: '1.01'},
  ]);

  for (const [changed, total] of [
    [stepLine(stated, stated.lines[0].id, 1), '12.00'],
    [setTaxIncluded(stated, true), '6.00'],
  ]) {
    expect(draftFigures(changed)).toMatchObject({total, statedLapsed: true});
    expect(requestOf(changed).taxes).toBeUndefined();
  }
});

test('a return with no link suggests no more than was paid with its tax', () => {
  const dearest = {
    factor: '1',
    price: '8',
    priceFactor: null,
    discount: '0',
    addedTax: '20',
  };
  const bought = new Map([[mug.id, {qty: '5', amount: '48', dearest}]]);
  expect(
    [true, false].map(
      taxIncluded =>
        terms(withinBought(withMug('sale_return', {taxIncluded}), bought))[0],
    ),
  ).toEqual([9.6, 8]);
});

describe('a service', () => {
  test('is not counted in an inspection, and is charged with the first delivery', () => {
    const goods = withProduct(withProduct(draftOf('sale'), tea), tea);
    const order = {
      ...withProduct(goods, delivery),
      inspection: withMode(null, 'partial'),
    };
    expect(progressOf(order)).toMatchObject({shortLines: 1, canFinish: false});

    const {inspection} = countTyped(order, order.lines[0], dec('1'));
    const done = {
      ...order,
      inspection: finishInspection({...order, inspection}),
    };
    expect(requestOf(done).lines.map(line => line.qty)).toEqual(['1', '1']);
    expect(restDraft(done, idOf(9)).lines).toMatchObject([
      {productId: tea.id, qty: '1'},
    ]);
    expect(inspectionAfterEdit(done, goods.lines)).toBe(done.inspection);
  });

  test('is bought only together with goods', () => {
    const alone = withProduct(
      draftOf('purchase', {partner: cafe, warehouse: store}),
      delivery,
    );
    const rules = {requiredFields: [], waiveLimit: null};
    expect(draftProblems(alone, rules)).toEqual({lines: 'needs_goods'});
    expect(draftProblems(withProduct(alone, tea), rules)).toEqual({});
  });
});

test('a line added to a correction is offered the deactivated rate of the others', () => {
  const lines = [standard, standard, raised, null].map(taxRate => ({taxRate}));
  expect(ratesOffered([raised, exempt], {lines, moneyLines: []})).toEqual([
    raised,
    exempt,
    standard,
  ]);
});
