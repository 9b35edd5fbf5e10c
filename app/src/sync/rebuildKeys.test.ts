import {readFileSync} from 'node:fs';
import {expect, test} from 'vitest';
import {memorySqlite} from '../../../dev/browser/sqlite/memorySqlite';
import {aPartner, aProduct} from '../../../test/support/localCopy';
import {createCatalogue} from './catalogue';

const TABLES = new URL(
  '../../../test/fixtures/catalogue-v1.sql',
  import.meta.url,
);

const row = (table, ...params) => ({
  sql: `insert into ${table} values (${params.map(() => '?')})`,
  params,
});
const productRow = (id, fields) => {
  const record = aProduct(id, fields);
  return row(
    'products',
    id,
    1,
    record.name,
    record.name,
    null,
    JSON.stringify(record),
  );
};

test('a copy left by 1.1.0 is brought up to date with no server, and serves until it has been pulled again', async () => {
  const sqlite = memorySqlite();
  const old = await sqlite.open('copy');
  await old.batch([
    ...readFileSync(TABLES, 'utf8')
      .trim()
      .split('\n')
      .map(sql => ({sql})),
    row('progress', 1, 'here', '2027-01-07T10:00:00.000Z'),
    ...Array.from({length: 1500}, (_, count) => productRow(`a${count}`)),
    productRow('gum', {barcode: '96385074'}),
    row('product_codes', 'gum', 'barcode', '96385074'),
    productRow('rice', {name: 'أرز'}),
    // The older app pulled this one after the server was upgraded.
    productRow('cola', {name: '可乐', pinyin: 'ke le'}),
    row(
      'partners',
      'p',
      1,
      'أحمد',
      'أحمد',
      'customer',
      JSON.stringify(aPartner('p', {name: 'أحمد'})),
    ),
  ]);

  const catalogue = createCatalogue(sqlite, 'copy');
  expect(await catalogue.load()).toMatchObject({
    cursor: null,
    pulledAt: '2027-01-07T10:00:00.000Z',
  });
  for (const code of ['96385074', '00000096385074'])
    expect((await catalogue.findByCode(code)).product.id).toBe('gum');
  for (const [q, id] of [
    ['ارز', 'rice'],
    ['kl', 'cola'],
  ])
    expect(await catalogue.searchProducts({q}, {limit: 9})).toMatchObject([
      {id},
    ]);
  expect(await catalogue.searchPartners({q: 'احمد'}, {limit: 9})).toHaveLength(
    1,
  );
  expect((await catalogue.counts()).products).toBe(1503);
});
