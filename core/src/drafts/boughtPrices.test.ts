import {expect, test} from 'vitest';
import {
  cafe,
  draftOf,
  milk,
  withProduct,
} from '../../../test/support/sampleDrafts';
import {boughtFrom, limitsExceeded, type TradedLine} from '../returns/unlinked';
import {withinBought} from './boughtPrices';
import {draftFigures} from './figures';
import {setPartner} from './header';
import {changeLine, withFigures} from './lines';
import {priceOrigin} from './prices';

const bought = (...lines: Partial<TradedLine>[]) =>
  new Map(
    boughtFrom(
      lines.map(line => ({
        type: 'sale',
        productId: milk.id,
        qty: '1',
        factor: '1',
        price: '2.10',
        priceFactor: null,
        discount: '0',
        ...line,
      })),
    ).map(one => [one.productId, one]),
  );

function cartons(qty: string, price = '2.10') {
  const draft = withProduct(draftOf('sale_return'), milk);
  return changeLine(draft, draft.lines[0]!.id, line =>
    withFigures(line, {qty, price, discount: '0'}),
  );
}

test('a suggested price falls to the case’s rate that was paid, until the customer changes', () => {
  const aCase = bought({factor: '12', price: '22'});
  const lowered = withinBought(cartons('3'), aCase);
  expect(draftFigures(lowered).total).toBe('5.50');
  expect(priceOrigin(lowered.lines[0]!)).toBeNull();
  expect(withinBought(lowered, aCase)).toBe(lowered);
  expect(draftFigures(setPartner(lowered, cafe)).total).toBe('6.30');
});

test('goods bought at two prices come back for no more than they came to, which the server accepts', () => {
  const twice = bought({qty: '10', price: '1.80'}, {qty: '2'});
  const lowered = withinBought(cartons('12'), twice);
  expect(draftFigures(lowered).total).toBe('22.20');
  expect(limitsExceeded(lowered.lines, twice.get(milk.id))).toBeUndefined();
  expect(withinBought(lowered, twice)).toBe(lowered);
});

test('a price that was typed stays', () => {
  const typed = cartons('1', '9');
  expect(withinBought(typed, bought({}))).toBe(typed);
});
