import fc from 'fast-check';
import {expect, test} from 'vitest';
import {dec, sum} from '../numbers/decimal';
import {priceDocument} from './pricing';
import {convertPrice} from './tax';

const taxes = ['0', '5.5', '8.875', '21', '100'].map(percent => ({
  taxRateId: percent,
  name: '',
  percent,
}));
const cents = amount => BigInt(dec(amount).times('100').toFixed(0));

const line = fc.record({
  amount: fc
    .oneof(fc.nat(5), fc.nat(1e9))
    .map(whole => dec(`${whole}e-2`).toFixed(2)),
  taxRateId: fc.constantFrom(null, ...taxes.map(rate => rate.taxRateId)),
  service: fc.boolean(),
  qty: fc.constantFrom('1', '0.375', '24'),
});

test('each rate’s tax is rounded once, and its lines and the goods’ costs add up to the cent', () => {
  const property = fc.property(
    line,
    fc.array(line),
    fc.boolean(),
    (first, rest, taxIncluded) => {
      const lines = [{...first, service: false}, ...rest];
      const document = {
        type: 'purchase',
        paid: '0',
        waived: '0',
        taxIncluded,
        taxes,
        lines,
      } as const;
      const priced = priceDocument(document);

      for (const {taxRateId, percent, tax} of priced.taxes) {
        const own = [...lines.keys()].filter(
          at => lines[at].taxRateId === taxRateId,
        );
        const amount = cents(sum(own, at => lines[at].amount));
        const part = BigInt(Number(percent) * 1000);
        const whole = 100_000n + (taxIncluded ? part : 0n);
        expect(cents(tax)).toBe((2n * amount * part + whole) / (2n * whole));
        expect(sum(own, at => priced.lines[at].tax).toFixed(2)).toBe(tax);
        for (const at of own.filter(() => amount > 0n)) {
          const roundedDown = (cents(tax) * cents(lines[at].amount)) / amount;
          expect([0n, 1n]).toContain(cents(priced.lines[at].tax) - roundedDown);
        }
      }
      const summed = figure => cents(sum(priced.lines, one => one[figure]));
      expect(['billed', 'net', 'stockCost'].map(summed)).toEqual(
        [priced.total, priced.net, priced.net].map(cents),
      );
      // A void prices the stored document again.
      expect(priceDocument({...document, taxes: priced.taxes})).toEqual(priced);
    },
  );
  fc.assert(property, {seed: 16931, numRuns: 300});
});

test('a price is converted to four decimals', () => {
  expect([
    convertPrice('8', '20', true),
    convertPrice('1.99', '21', false),
  ]).toEqual(['9.6000', '1.6446']);
});
