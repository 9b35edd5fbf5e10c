import {randomUUID} from 'node:crypto';
import {openPool} from '@stockslip/server/db/database';
import {isDatabaseAway} from '@stockslip/server/db/errors';
import {migrate} from '@stockslip/server/db/migrate';
import {run, statement, transaction} from '@stockslip/server/db/transaction';
import {beforeAll, expect, inject, test} from 'vitest';

const pool = openPool(inject('databaseUrl'), 1);
const add = statement('insert into users (address) values ($1)');
const find = statement('select from users where address = $1');
const divide = statement('select 1 / $1::int as share');

beforeAll(async () => {
  await migrate(pool);
  return () => pool.end();
});

test('a failure among statements sent with their commit stores none, and spoils no later one', async () => {
  const address = randomUUID();
  const attempt = divisor =>
    transaction(pool, tx =>
      Promise.all([
        tx.run(add, [address]),
        tx.run(divide, [divisor]),
        tx.run(find, [address]),
        tx.commit(),
      ]),
    );
  await expect(attempt(0)).rejects.toMatchObject({code: '22012'});
  expect(await run(pool, find, [address])).toHaveLength(0);
  await attempt(1);
  expect(await run(pool, find, [address])).toHaveLength(1);
});

test('a swallowed failure is not taken for a commit', async () => {
  const work = tx => tx.run(divide, [0]).catch(() => 'fine');
  await expect(transaction(pool, work)).rejects.toMatchObject({code: '22012'});
});

test('a write that was sent and not awaited fails its transaction', async () => {
  const work = async tx => tx.send(divide, [0]);
  await expect(transaction(pool, work)).rejects.toMatchObject({code: '22012'});
});

test('a transaction that has ended runs nothing more', async () => {
  const ended = await transaction(pool, async tx => tx);
  expect(() => ended.run(divide, [1])).toThrow('has ended');
  await expect(
    ended.db.selectFrom('users').select('id').execute(),
  ).rejects.toThrow('has ended');
});

test('a database that has gone silent counts as away', async () => {
  const stuck = statement('select pg_sleep(1)', 10);
  expect(await run(pool, stuck).catch(isDatabaseAway)).toBe(true);
  expect(await run(pool, divide, [1])).toEqual([{share: 1}]);
});
