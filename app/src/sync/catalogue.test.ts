import {stockWarning} from '@stockslip/core/warnings/warnings';
import fc from 'fast-check';
import {describe, expect, test, vi} from 'vitest';
import {memorySqlite} from '../../../dev/browser/sqlite/memorySqlite';
import {
  aLevel,
  aPage,
  aPartner,
  aProduct,
} from '../../../test/support/localCopy';
import {createCatalogue} from './catalogue';
import {fileNameOf} from './schema';
import {qtyIn} from './stockLevels';

async function holding(records, sqlite = memorySqlite()) {
  const catalogue = createCatalogue(sqlite, 'copy');
  await catalogue.storePage(aPage(records), null);
  return catalogue;
}

const ids = records => records.map(({id}) => id);
const found = async (catalogue, filter) =>
  ids(await catalogue.searchProducts(filter, {limit: 100}));

const crate = {
  unit: 'case',
  factor: '24.000',
  barcode: '10012345678902',
  retailPrice: null,
  wholesalePrice: null,
};

describe('searching products', () => {
  const products = [
    aProduct('cafe', {name: 'Café Crème', code: 'CF-001', spec: '250 g'}),
    aProduct('tea', {name: '西湖龙井茶', code: 'T-1', packs: [crate]}),
    aProduct('juice', {name: "O'Neil 100% juice", barcode: '036000291452'}),
    aProduct('old', {name: 'Cafe latte', active: false}),
  ];

  test.each([
    ['CREME', ['cafe']],
    ['fé cr', ['cafe']],
    ['250 café', ['cafe']],
    ['ｃｆ-00', ['cafe']],
    ['井', ['tea']],
    ['2345678', ['tea']],
    ['0036000291452', ['juice']],
    ['%', ['juice']],
    ["o'n", ['juice']],
    ['_', []],
    ['  ', ['cafe', 'juice', 'tea']],
  ])('“%s” finds %j', async (q, expected) => {
    expect(await found(await holding({products}), {q})).toEqual(expected);
  });

  test('inactive products are found only when asked for', async () => {
    const catalogue = await holding({products});
    expect(await found(catalogue, {q: 'caf', active: false})).toEqual(['old']);
    expect(await found(catalogue, {q: 'caf', active: 'any'})).toHaveLength(2);
  });

  test.each([1, 2, 3])(
    'pages of %i give each match once, the exact code first',
    async limit => {
      const catalogue = await holding({
        products: [
          aProduct('A1', {name: 'Mango'}),
          aProduct('A10', {name: 'Apple'}),
          aProduct('A11', {name: 'Pear'}),
          aProduct('A12', {name: 'Pear'}),
          aProduct('B1', {name: 'Fig'}),
        ],
      });
      const seen = [];
      for (let page; page?.length !== 0; seen.push(...page)) {
        const after = seen.at(-1);
        page = await catalogue.searchProducts({q: 'a1'}, {limit, after});
      }
      expect(ids(seen)).toEqual(['A1', 'A10', 'A11', 'A12']);
    },
  );

  test('a warehouse lists what it holds, shortfalls included', async () => {
    const catalogue = await holding({
      products: ['a', 'b', 'c', 'd'].map(id => aProduct(id)),
      stock: [
        aLevel('a', 'van', '0.001'),
        aLevel('b', 'van', '0.000'),
        aLevel('c', 'van', '-2.000'),
        aLevel('d', 'shop', '9.000'),
      ],
    });
    expect(ids(await catalogue.heldIn('van', 10))).toEqual(['a', 'c']);
  });

  test('“low” agrees with the low-stock warning', async () => {
    const qty = fc.integer({min: -20, max: 20}).map(n => (n / 10).toFixed(3));
    const cases = fc.sample(
      fc.tuple(fc.option(qty), fc.array(qty, {maxLength: 3})),
      {seed: 5, numRuns: 400},
    );
    const catalogue = await holding({
      products: cases.map(([minStock], n) => aProduct(`p${n}`, {minStock})),
      stock: cases.flatMap(([, held], n) =>
        held.map((qty, place) => aLevel(`p${n}`, `w${place}`, qty)),
      ),
    });
    const all = await catalogue.searchProducts({}, {limit: 400});
    const warned = all.filter(
      product =>
        stockWarning(product, qtyIn(product.stock))?.kind === 'low_stock',
    );
    expect(warned.length).toBeGreaterThan(50);
    expect(await catalogue.searchProducts({low: true}, {limit: 400})).toEqual(
      warned,
    );
  });
});

describe('finding a product by a scanned code', () => {
  const cola = aProduct('cola', {barcode: '036000291452', packs: [crate]});

  test.each(['036000291452', '0036000291452', '00036000291452', ' COLA '])(
    '“%s” is one unit',
    async code => {
      const catalogue = await holding({products: [cola]});
      expect(await catalogue.findByCode(code)).toEqual({
        product: cola,
        pack: null,
      });
    },
  );

  test('a case’s barcode is a case', async () => {
    const catalogue = await holding({products: [cola]});
    expect((await catalogue.findByCode(crate.barcode)).pack).toEqual(crate);
  });

  test('a barcode wins over another product’s code', async () => {
    const catalogue = await holding({products: [aProduct(cola.barcode), cola]});
    expect((await catalogue.findByCode(cola.barcode)).product.id).toBe('cola');
  });

  test('a barcode follows a change, and finds a deactivated product until an active one takes it', async () => {
    const catalogue = await holding({products: [cola]});
    await catalogue.store({products: [{...cola, barcode: '777'}]});
    expect(await catalogue.findByCode(cola.barcode)).toBeNull();
    expect((await catalogue.findByCode('777')).product.id).toBe('cola');
    await catalogue.store({
      products: [{...cola, barcode: '777', active: false}],
    });
    expect((await catalogue.findByCode('777')).product.active).toBe(false);
    await catalogue.store({products: [aProduct('777')]});
    expect((await catalogue.findByCode('777')).product.id).toBe('777');
  });
});

test('partners are found by kind, name and phone number', async () => {
  const catalogue = await holding({
    partners: [
      aPartner('both', {kind: 'both'}),
      aPartner('customer', {name: 'Cañada', phone: '(020) 7946-0958'}),
      aPartner('supplier', {kind: 'supplier'}),
    ],
  });
  const partners = async filter =>
    ids(await catalogue.searchPartners(filter, {limit: 10}));
  expect(await partners({kind: 'supplier'})).toEqual(['both', 'supplier']);
  expect(await partners({q: 'ANAD'})).toEqual(['customer']);
  expect(await partners({q: '+44 20 7946 0958'})).toEqual(['customer']);
  expect(await partners({q: '+44 20 7946 0958', kind: 'supplier'})).toEqual([]);
});

test('the largest figures come back digit for digit', async () => {
  const level = {
    ...aLevel('p', 'w', '99999999999.999'),
    value: '99999999999999.999999',
  };
  const product = aProduct('p', {code: '007', costPrice: '9999999999.9990'});
  const catalogue = await holding({products: [product], stock: [level]});
  expect(await catalogue.product('p')).toEqual({...product, stock: [level]});
});

test('a page that cannot be stored leaves neither records nor its cursor', async () => {
  const catalogue = await holding({cursor: 'first'});
  const broken = aPage({
    products: [aProduct('p')],
    partners: [aPartner('no kind', {kind: null})],
    cursor: 'second',
  });
  await expect(catalogue.storePage(broken, null)).rejects.toThrow(/NOT NULL/);
  expect(await catalogue.product('p')).toBeNull();
  expect((await catalogue.load()).cursor).toBe('first');
});

test('losing a role takes away all that was there, and tells every watcher', async () => {
  const catalogue = await holding({
    products: [aProduct('p', {costPrice: '5.0000'})],
    partners: [aPartner('s', {payable: '10.00'})],
    accounts: [{id: 'a', name: 'Bank', active: true, balance: '900.00'}],
    stock: [aLevel('p', 'w', '1.000')],
  });
  const onChange = vi.fn();
  catalogue.watch(['partners'], onChange);

  await catalogue.storePage(aPage({reset: true, narrowed: true}), null);

  expect(onChange).toHaveBeenCalledOnce();
  expect(await catalogue.counts()).toEqual({
    products: 0,
    partners: 0,
    stocked: 0,
  });
  expect(catalogue.lists().accounts).toEqual([]);
});

test('each server, company and staff member has a file of their own', () => {
  const owner = {address: 'https://a.example', companyId: 'c', staffId: 's'};
  const names = [
    owner,
    {...owner, address: 'https://b.example'},
    {...owner, companyId: 'd'},
    {...owner, staffId: 't'},
  ].map(fileNameOf);
  expect(new Set(names).size).toBe(4);
  expect(fileNameOf({...owner})).toBe(names[0]);
});

test('a record that holds something is found though it is deactivated or of the other kind', async () => {
  const catalogue = await holding({
    products: [
      aProduct('new'),
      ...['empty', 'held', 'short'].map(id => aProduct(id, {active: false})),
    ],
    stock: [
      aLevel('empty', 'van', '0.000'),
      aLevel('held', 'van', '0.001'),
      aLevel('short', 'shop', '-2.000'),
    ],
    partners: [
      aPartner('buyer', {receivable: '5.00'}),
      aPartner('gone', {kind: 'supplier', active: false}),
      aPartner('landlord', {payable: '450.00'}),
      aPartner('overpaid', {kind: 'supplier', active: false, payable: '-0.01'}),
      aPartner('seller', {kind: 'supplier'}),
      aPartner('unseen', {payable: undefined}),
    ],
  });
  const active = 'orHolding';
  expect(await found(catalogue, {active})).toEqual(['held', 'new', 'short']);
  expect(await found(catalogue, {active, q: 'empt'})).toEqual([]);
  expect(await found(catalogue, {active, q: 'empty'})).toEqual(['empty']);
  expect(ids(await catalogue.heldIn('van', 10))).toEqual(['held']);

  const suppliers = async filter =>
    ids(
      await catalogue.searchPartners(
        {kind: 'supplier', ...filter},
        {limit: 10},
      ),
    );
  expect(await suppliers({})).toEqual(['seller']);
  expect(await suppliers({active})).toEqual(['landlord', 'overpaid', 'seller']);
});
