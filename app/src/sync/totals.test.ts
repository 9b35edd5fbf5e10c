import {ORDERS} from '@stockslip/core/lists/sorting';
import {dec, sum} from '@stockslip/core/numbers/decimal';
import fc from 'fast-check';
import {expect, test} from 'vitest';
import {memorySqlite} from '../../../dev/browser/sqlite/memorySqlite';
import {
  aLevel,
  aPage,
  aPartner,
  aProduct,
} from '../../../test/support/localCopy';
import {createCatalogue} from './catalogue';

async function holding(records) {
  const catalogue = createCatalogue(memorySqlite(), 'copy');
  await catalogue.storePage(aPage(records), null);
  return catalogue;
}

/** One at a time, so that every order has to carry on from a row. */
async function paged(search, filter) {
  const found = [];
  for (;;) {
    const [next] = await search(filter, {limit: 1, after: found.at(-1)});
    if (!next) return found.map(({id}) => id).join('');
    found.push(next);
  }
}

const worth = (value, ...level) => ({...aLevel(...level), value});

test.each([
  [{sort: 'name'}, 'abcd'],
  [{sort: 'code'}, 'bdca'],
  [{sort: 'retailPrice'}, 'dbca'],
  [{sort: 'minStock'}, 'bdca'],
  [{sort: 'qty'}, 'cdba'],
  [{sort: 'qty', heldIn: 'van'}, 'cab'],
  [{sort: 'value'}, 'cdab'],
])('products are put in order by %j', async (filter, ascending) => {
  const {searchProducts} = await holding({
    products: [
      aProduct('a', {code: 'Z1', retailPrice: '100.0000', minStock: '10.000'}),
      aProduct('b', {code: 'a1', retailPrice: '9.5000'}),
      aProduct('c', {code: 'm2', retailPrice: '9.5000', minStock: '0.000'}),
      aProduct('d', {code: 'M1', retailPrice: '9.4999'}),
    ],
    stock: [
      worth('9.000000', 'a', 'store', '20.000'),
      worth('0.500000', 'a', 'van', '1.000'),
      worth('10.000000', 'b', 'van', '3.000'),
      worth('-0.100000', 'c', 'van', '-1.000'),
    ],
  });
  expect(
    await Promise.all(
      ORDERS.map(order => paged(searchProducts, {...filter, order})),
    ),
  ).toEqual([ascending, [...ascending].reverse().join('')]);
});

test('the stock’s value is exact, however large', async () => {
  const value = fc
    .bigInt({min: 1n - 10n ** 20n, max: 10n ** 20n - 1n})
    .map(millionths => dec(`${millionths}e-6`).toFixed(6));
  await fc.assert(
    fc.asyncProperty(fc.array(value), async values => {
      const catalogue = await holding({
        products: [
          ...values.map((_, at) => aProduct(`tea${at}`)),
          aProduct('jam'),
        ],
        stock: [
          ...values.flatMap((each, at) => [
            worth(each, `tea${at}`, 'store', '1.000'),
            worth('7.000000', `tea${at}`, 'van', '1.000'),
          ]),
          worth('5.000000', 'jam', 'store', '1.000'),
        ],
      });
      const filter = {q: 'tea', heldIn: 'store'};
      expect(await catalogue.countProducts(filter)).toBe(values.length);
      expect(await catalogue.stockValue(filter)).toBe(
        sum(values, each => each).toString(),
      );
    }),
    {seed: 18, numRuns: 25},
  );
});

test('partners are sorted by what they owe, and a credit lowers the total', async () => {
  const {searchPartners, partnerTotals} = await holding({
    partners: [
      aPartner('a', {kind: 'customer', receivable: '0.10'}),
      aPartner('b', {kind: 'customer', receivable: '-0.30'}),
      aPartner('c', {kind: 'both', receivable: '12.00', payable: '2.50'}),
      aPartner('d', {kind: 'supplier', payable: '4.00'}),
    ],
  });
  const filter = {kind: 'customer', sort: 'receivable'};
  expect(await paged(searchPartners, filter)).toBe('cab');
  expect(await partnerTotals(filter)).toEqual({
    count: 3,
    receivable: '11.8',
    payable: '2.5',
  });
});
