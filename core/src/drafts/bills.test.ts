import {expect, test} from 'vitest';
import {tickBills} from './bills';
import {emptyDraft} from './draft';
import {setPartner} from './header';
import {requestOf} from './request';
import {setRoundOff} from './settling';

const receipt = {
  ...emptyDraft({
    id: 'draft',
    type: 'receipt',
    owner: {server: '', companyId: '', staffId: ''},
    salesperson: {id: 'sam', name: 'Sam'},
    savedAt: '2027-03-15T12:00:00Z',
  }),
  partner: {id: 'cafe', name: 'Café'},
};
const bill = (documentId, date, open) => ({
  documentId,
  number: documentId,
  reference: null,
  date,
  open,
});
const [opening, march, april] = [
  bill(null, '2027-05-01', '10.00'),
  bill('march', '2027-03-01', '97.60'),
  bill('april', '2027-04-01', '20.00'),
];
const sent = draft => {
  const {lines, settles = []} = requestOf(draft);
  return [
    lines.map(line => line.amount).join(),
    ...settles.map(one => `${one.documentId} ${one.amount}`),
  ];
};

test('the amount follows the ticks, and what is rounded off still settles the bill', () => {
  const ticked = tickBills(receipt, [march], 'line');
  expect(sent(setRoundOff(ticked, '0.60', null))).toEqual([
    '97.00',
    'march 97.60',
  ]);
  expect(sent(tickBills(ticked, [april, march], 'other'))).toEqual([
    '117.60',
    'march 97.60',
    'april 20.00',
  ]);
  expect(tickBills(ticked, [], 'other').moneyLines).toEqual([]);
  expect(
    sent(setPartner(ticked, {id: 'deli', name: 'Deli', receivable: '5'})),
  ).toEqual(['5.00']);
});

test('a typed amount stays, and goes to the opening debt and then the oldest', () => {
  const [line] = tickBills(receipt, [april], 'line').moneyLines;
  const typed = {
    ...receipt,
    moneyLines: [{...line, amount: '50', filledIn: false}],
  };
  const ticked = tickBills(typed, [april, march, opening], 'other');
  expect(sent(ticked)).toEqual(['50', 'march 40.00']);
});
