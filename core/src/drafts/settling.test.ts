import {expect, test} from 'vitest';
import {bank, cafe, draftOf} from '../../../test/support/sampleDrafts';
import {setPartner, setRefund} from './header';
import {putMoneyLine} from './lines';
import {paymentProblems} from './request';
import {nextMoneyLine, setRoundOff} from './settling';

const owing = {receivable: '97.60'};
const typed = (amount, category = null) => ({id: amount, amount, category});
const receiptOf = (...moneyLines) => draftOf('receipt', {moneyLines});
const fill = (draft, partner = owing) =>
  putMoneyLine(draft, nextMoneyLine(draft, 'debt', partner));
const amounts = draft => draft.moneyLines.map(line => line.amount);

test.each([
  ['receipt', false, owing],
  ['payment', false, {payable: '97.60', receivable: '5'}],
  ['payment', true, {receivable: '-97.60', payable: '50'}],
  ['receipt', true, {payable: '-97.60'}],
])(
  'example 29: on a %s (refund: %s) the filled-in amount follows the round-off',
  (type, refund, partner) => {
    let draft = fill(draftOf(type, {refund}), partner);
    expect(amounts(draft)).toEqual(['97.60']);
    for (const [waived, amount] of [
      ['0.60', '97.00'],
      ['0.1', '97.50'],
      ['0', '97.60'],
    ]) {
      draft = setRoundOff(draft, waived, partner);
      expect(amounts(draft)).toEqual([amount]);
    }
  },
);

test('what is filled in allows for amounts and a round-off, but not for other income', () => {
  const income = typed('10', {id: 'scrap', name: 'Scrap'});
  const draft = setRoundOff(receiptOf(typed('12'), income), '0.60', owing);
  expect(amounts(fill(draft))).toEqual(['12', '10', '85.00']);
  expect(amounts(fill(draftOf('general_expense'), {payable: '50'}))).toEqual([
    '0.00',
  ]);
});

test('a typed amount stays, unless it is the whole debt', () => {
  const rounded = amount =>
    setRoundOff(receiptOf(typed(amount)), '0.60', owing);
  expect(amounts(rounded('50'))).toEqual(['50']);
  expect(amounts(setRoundOff(rounded('97'), '0', owing))).toEqual(['97']);
  expect(amounts(rounded('97.6'))).toEqual(['97.00']);
});

test('a round-off must leave something to pay', () => {
  const problems = waived =>
    paymentProblems(setRoundOff(fill(receiptOf()), waived, owing), null);
  expect(problems('97.59')).toEqual({});
  expect(problems('97.60')).toEqual({waived: 'too_large'});
});

test('another partner brings their own debt, and keeps what was typed', () => {
  const part = receiptOf(typed('12'));
  const line = {...nextMoneyLine(part, 'debt', owing), account: bank};
  const draft = setRoundOff(putMoneyLine(part, line), '0.60', owing);
  const moved = setPartner(draft, {...cafe, receivable: '20.00'});
  expect(moved).toMatchObject({
    waived: '0',
    moneyLines: [{amount: '12'}, {amount: '8.00', account: bank}],
  });
  expect(amounts(setRefund(moved, true))).toEqual(['12']);
});
