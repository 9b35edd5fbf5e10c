import {readFileSync} from 'node:fs';
import {beforeAll, expect, test} from 'vitest';
import {signIn} from '../support/company';
import {createDatabase, queryOnce} from '../support/database';
import {refusal} from '../support/refusal';
import {startServer} from '../support/server';

const dump = new URL(
  '../fixtures/databases/1.1.0/database.sql',
  import.meta.url,
);

// With the keys that 1.1.0 gave them. Of all these, only the saffron has ever been in stock.
const MORE_RECORDS = `
  set search_path = public;
  update products set barcode = '04252614', search = 'saf-1 04252614 saffron 藏红花';
  insert into products (company_id, code, name, unit, barcode, packs, active, sort_name, search)
  select id, code, given.name, 'pc', barcode, packs::jsonb, active, lower(given.name), lower(code || ' ' || given.name)
  from companies, (values
    ('A', 'Imported saffron', '042100005264', '[]', true),
    ('B', 'Old saffron', '0042100005264', '[]', false),
    ('C', 'Gum', '96385074',
      '[{"unit": "box", "factor": "9.000", "barcode": "00000096385074", "retailPrice": null, "wholesalePrice": null}]', true),
    ('D', '可乐', null, '[]', true),
    ('E', 'أرز', null, '[]', true)
  ) given (code, name, barcode, packs, active);
  insert into record_keys select company_id, 'code', lower(code), id from products on conflict do nothing;
  insert into record_keys
  select company_id, 'barcode', key, id from products join (values
    ('SAF-1', '04252614'), ('A', '00042100005264'), ('C', '96385074'), ('C', '00000096385074')
  ) given (code, key) using (code)`;

let server, owner;

beforeAll(async () => {
  const {url, drop} = await createDatabase();
  await queryOnce(url, readFileSync(dump, 'utf8') + MORE_RECORDS);
  server = await startServer(url);
  const [{address}] = await server.sql('select address from users');
  owner = await signIn(server, address);
  return () => server.stop().then(drop);
});

const find = async q => (await owner.listProducts({query: {q}})).items;
const codes = async q => (await find(q)).map(({code}) => code);

test('records stored by 1.1.0 are found and ordered by today’s rules', async () => {
  expect(await codes('')).toEqual(['C', 'A', 'D', 'B', 'SAF-1', 'E']);
  expect(await codes('kl')).toEqual(['D']);
  expect(await codes('zanghonghua')).toEqual(['SAF-1']);
  expect(await codes('ارز')).toEqual(['E']);
  expect(await codes('0100000096385074')).toEqual(['C']);
});

test('of two barcodes that turn out to be one, the product in use keeps it and the other’s is on record', async () => {
  expect(await find('saffron')).toMatchObject([
    {code: 'A', barcode: null},
    {code: 'B', barcode: '0042100005264'},
    {code: 'SAF-1', barcode: '04252614'},
  ]);
  const [gum] = await find('gum');
  expect(gum).toMatchObject({barcode: '96385074', packs: [{barcode: null}]});
  expect(
    await server.sql('select name, fields from changes order by name'),
  ).toEqual([
    {
      name: 'Gum',
      fields: [
        {field: 'barcode', of: 'box', before: '00000096385074', after: null},
      ],
    },
    {
      name: 'Imported saffron',
      fields: [{field: 'barcode', before: '042100005264', after: null}],
    },
  ]);

  await owner.updateProduct({params: {id: gum.id}, body: {retailPrice: '1'}});
  const [imported, old] = await find('saffron');
  for (const [{id}, body] of [
    [imported, {barcode: '042100005264'}],
    [old, {active: true}],
  ]) {
    expect(
      await refusal(owner.updateProduct({params: {id}, body})),
    ).toMatchObject({code: 'duplicate', name: 'Saffron 藏红花'});
  }
});
