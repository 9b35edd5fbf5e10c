import {expect, test, vi} from 'vitest';
import {sqlite} from './sqlite';

vi.mock(
  '@op-engineering/op-sqlite',
  () => import('../../../../test/fakes/opSqlite'),
);

const insert = (...params) => ({
  sql: 'insert into products values (?, ?)',
  params,
});

async function open() {
  const database = await sqlite.open('catalogue.db');
  await database.batch([
    {sql: 'create table products (code text primary key, spec text)'},
    insert('007', null),
  ]);
  return database;
}

test('rows come back by column name', async () => {
  const database = await open();
  expect(
    await database.query('select * from products where code = ?', ['007']),
  ).toEqual([{code: '007', spec: null}]);
});

test('a batch that fails stores nothing', async () => {
  const database = await open();
  await expect(
    database.batch([insert('008', 'new'), insert('007', 'again')]),
  ).rejects.toThrow(/UNIQUE/);
  expect(await database.query('select code from products')).toEqual([
    {code: '007'},
  ]);
});

test('an empty batch is no failure', async () => {
  await expect((await open()).batch([])).resolves.toBeUndefined();
});
