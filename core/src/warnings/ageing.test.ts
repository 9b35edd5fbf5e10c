import fc from 'fast-check';
import {expect, test} from 'vitest';
import {shiftDay} from '../dates/calendar';
import {billsOf, overdueOf} from './ageing';

const TODAY = '2027-03-15';

test('what is overdue is what paying off the oldest bills first would leave', () => {
  const bill = fc.record({
    age: fc.nat(60),
    amount: fc.integer({min: 1, max: 99}),
  });
  const property = fc.property(
    fc.array(bill),
    fc.nat(400),
    fc.nat(60),
    (bills, received, creditDays) => {
      let unspent = received;
      let expected = 0;
      for (const {age, amount} of [...bills].sort((a, b) => b.age - a.age)) {
        const settled = Math.min(amount, unspent);
        unspent -= settled;
        if (age > creditDays) expected += amount - settled;
      }
      const debt = {
        balance: String(
          bills.reduce((all, {amount}) => all + amount, -received),
        ),
        bills: bills.map(({age, amount}) => ({
          agesFrom: shiftDay(TODAY, -age),
          amount: String(amount),
        })),
      };
      expect(overdueOf(debt, creditDays, TODAY).toString()).toBe(
        String(expected),
      );
      expect(overdueOf(debt, null, TODAY).toString()).toBe('0');
    },
  );
  fc.assert(property, {seed: 5});
});

test('a bill keeps its own date, and what a return gives back beyond it is no bill', () => {
  const entry = (documentId, billId, agesFrom, billed, paid = '0') => ({
    documentId,
    billId,
    agesFrom,
    owed: String(billed - Number(paid)),
  });
  const bills = billsOf([
    entry('return', 'sale', '2027-03-10', '-30'),
    entry('sale', 'sale', '2027-03-01', '100', '20'),
    entry('cash sale', 'cash sale', '2027-03-02', '50', '50'),
    entry('its return', 'cash sale', '2027-03-03', '-10'),
    entry('receipt', null, '2027-03-04', '0', '5'),
  ]);
  expect(bills.map(({agesFrom, amount}) => `${agesFrom} ${amount}`)).toEqual([
    '2027-03-01 50',
  ]);
});
