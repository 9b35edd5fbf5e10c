import {readFileSync} from 'node:fs';
import {expect, test} from 'vitest';
import {memorySqlite} from '../../../dev/browser/sqlite/memorySqlite';
import {aPage, aProduct} from '../../../test/support/localCopy';
import {createCatalogue} from './catalogue';

const COPY = new URL(
  '../../../test/fixtures/catalogue-1.2.0.sql',
  import.meta.url,
);

test('a copy left by 1.2.0 has the tax fields with no server, and then pulls the rates and services', async () => {
  const sqlite = memorySqlite();
  const statements = readFileSync(COPY, 'utf8').trim().split('\n');
  await (await sqlite.open('copy')).batch(statements.map(sql => ({sql})));

  const catalogue = createCatalogue(sqlite, 'copy');
  expect(await catalogue.load()).toEqual({
    cursor: null,
    pulledAt: '2027-01-07T10:00:00.000Z',
  });
  const {product: tea} = await catalogue.findByCode('tea');
  expect(tea).toMatchObject({
    retailPrice: '2.50',
    taxRateId: null,
    service: false,
  });
  expect(await catalogue.partner('cafe')).toMatchObject({
    receivable: '32.00',
    taxRateId: null,
    taxNumber: null,
    email: null,
  });
  expect(catalogue.lists()).toMatchObject({
    taxRates: [],
    categories: [{taxRateId: null}],
  });
  expect(await catalogue.hasServices()).toBe(false);

  const rate = {id: 'vat', name: 'Standard', percent: '20', active: true};
  await catalogue.storePage(
    aPage({
      taxRates: [rate],
      products: [
        {...tea, taxRateId: 'vat'},
        aProduct('delivery', {service: true, taxRateId: 'vat'}),
      ],
    }),
    '2027-01-08T10:00:00.000Z',
  );
  expect(catalogue.lists().taxRates).toEqual([rate]);
  expect(
    await catalogue.searchProducts({goodsOnly: true}, {limit: 9}),
  ).toMatchObject([{id: 'tea'}]);
  expect(await catalogue.countByTaxRate()).toEqual([
    {rateId: 'vat', products: 2, categories: 0, partners: 0},
  ]);
});
