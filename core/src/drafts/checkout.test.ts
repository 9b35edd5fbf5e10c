import {expect, test} from 'vitest';
import {createDice} from '../../../test/support/dice';
import {
  bank,
  cafe,
  draftOf,
  idOf,
  store,
  tea,
  till,
  withProduct,
} from '../../../test/support/sampleDrafts';
import {wordingIn} from '../../../test/support/sampleSlips';
import {priceDocument} from '../documents/pricing';
import {pack, unpack} from '../handover/payload';
import {dec, isZero, sum} from '../numbers/decimal';
import {likelyNotes} from '../payments/notes';
import {draftSlip} from '../slips/draftSlip';
import {
  byCard,
  drawsOnCard,
  payLater,
  restBy,
  restByCard,
  withCashRounding,
  withPaid,
} from './checkout';
import {draftFigures} from './figures';
import {setMemberCard} from './header';
import {draftProblems, requestOf} from './request';

const accounts = [
  {...till, cash: true, active: true},
  {...bank, cash: false, active: true},
];
const card = {id: idOf(5), name: 'M-1', balance: '40.00'};
const rules = {requiredFields: [], waiveLimit: '0'};

const saleOf = (retailPrice, cashStep = null, fields = {}) =>
  withCashRounding(
    withProduct(draftOf('sale', {warehouse: store, account: till, ...fields}), {
      ...tea,
      retailPrice,
    }),
    {currency: 'USD', cashStep},
    accounts,
  );
const ways = draft =>
  draftFigures(draft).payments.map(({name, amount}) => `${name} ${amount}`);

test('a plain sale is sent as it always was', () => {
  expect(JSON.stringify(requestOf(saleOf('47.52')))).not.toMatch(
    /payments|tendered|rounding/,
  );
});

test('M1, through a hand-over and onto the slip', () => {
  const byBank = withPaid(
    saleOf('47.52', null, {account: bank}),
    '27.52',
    accounts,
  );
  const draft = withPaid(restBy(byBank, till), '50', accounts);
  expect(ways(draft)).toEqual(['Bank 27.52', 'Cash 20.00']);
  expect(draftProblems(draft, rules)).toEqual({});
  expect(requestOf({...draft, ...unpack(pack(draft))})).toEqual(
    requestOf(draft),
  );
  expect(
    JSON.stringify(draftSlip(draft, wordingIn('en'), '2027-01-07')),
  ).toMatch(
    /Paid \(Bank\).*27\.52.*Paid \(Cash\).*20\.00.*handed over.*50\.00.*Change.*30\.00/,
  );
});

test('only cash gives change, and the note lapses when the total passes it', () => {
  const draft = withPaid(saleOf('47.52'), '50', accounts);
  expect(draftFigures(draft)).toMatchObject({paid: '47.52', change: '2.48'});
  expect(
    draftFigures(withProduct(draft, {...tea, id: idOf(12), code: 'B'})),
  ).toMatchObject({paid: '55.52', tendered: null});
  const byBank = saleOf('47.52', null, {account: bank});
  expect(draftProblems(withPaid(byBank, '50', accounts), rules)).toEqual({
    paid: 'exceeds_total',
  });
  expect(draftFigures(withPaid(byBank, '50', accounts.slice(1))).change).toBe(
    '2.48',
  );
});

test.each([
  ['47.52', '0.05', {}, '47.50', '0.02'],
  ['47.53', '0.05', {}, '47.55', '-0.02'],
  ['47.50', '1.00', {}, '48.00', '-0.50'],
  ['0.02', '0.05', {}, '0.00', '0.02'],
  ['47.52', '0.05', {account: bank}, '47.52', '0.00'],
  ['47.52', '0.05', {partner: cafe}, '0.00', '0.00'],
  [
    '47.52',
    '0.05',
    {otherPayments: [{...bank, amount: '10.01'}]},
    '47.51',
    '0.01',
  ],
])(
  '%s in steps of %s with %j is paid as %s',
  (total, step, fields, paid, waived) => {
    const draft = saleOf(total, step, fields);
    expect(draftFigures(draft)).toMatchObject({total, paid, waived});
    expect(draftProblems(draft, rules)).toEqual({});
  },
);

test('a draft that waits keeps its step', () => {
  const waiting = {...saleOf('47.52', '0.05'), sendState: 'waiting'};
  expect(
    withCashRounding(waiting, {currency: 'USD', cashStep: '1.00'}, accounts),
  ).toBe(waiting);
});

test('a card pays what it can, or the part that was typed, or the rest of that', () => {
  const sale = saleOf('47.52');
  const part = withPaid(sale, '20', accounts);
  expect(ways(byCard(sale, card))).toEqual(['M-1 40.00', 'Cash 7.52']);
  expect(ways(byCard(saleOf('9'), card))).toEqual(['M-1 9.00']);
  expect(ways(byCard(part, card))).toEqual(['M-1 20.00', 'Cash 27.52']);
  expect(ways(restByCard(part, card))).toEqual(['M-1 27.52', 'Cash 20.00']);
  expect(draftFigures(payLater(byCard(sale, card))).owed).toBe('7.52');
  expect(drawsOnCard(byCard(sale, card))).toBe(true);
  expect(drawsOnCard(setMemberCard(byCard(sale, card), null))).toBe(false);
});

test('the likely notes', () => {
  expect(likelyNotes(dec('47.52'), 'USD')).toEqual(['48', '50', '60', '100']);
  expect(likelyNotes(dec('20'), 'GBP')).toEqual(['50']);
  expect(likelyNotes(dec('1280'), 'JPY')).toEqual([
    '1500',
    '2000',
    '5000',
    '10000',
  ]);
});

test('returning everything in any pieces gives back what was paid, in whole steps and never too soon', () => {
  const dice = createDice(21);
  const cents = (most: number) => ((1 + dice.below(most)) / 100).toFixed(2);
  for (let round = 0; round < 500; round++) {
    const cashStep = dice.one(['0.05', '0.10', '1.00']);
    const lines = Array.from({length: 1 + dice.below(8)}, () => ({
      amount: cents(dice.one([9, 900])),
    }));
    const terms = {paid: 'full', waived: '0', cashStep};
    const sale = priceDocument({...terms, type: 'sale', lines});
    const sums = (of: (typeof sale)[]) => ({
      total: sum(of, one => one.total).toFixed(),
      waived: sum(of, one => one.waived).toFixed(),
      rounding: sum(of, one => one.rounding).toFixed(),
      points: 0,
    });
    const returns: (typeof sale)[] = [];
    for (const line of lines) {
      const back = priceDocument(
        {...terms, type: 'sale_return', lines: [line]},
        {...sums([sale]), returned: sums(returns)},
      );
      returns.push(back);
      expect(isZero(back.paid.mod(cashStep)) && isZero(back.owed)).toBe(true);
      expect(sum(returns, one => one.paid).lte(sale.paid)).toBe(true);
    }
    expect(sums(returns)).toEqual(sums([sale]));
  }
});
