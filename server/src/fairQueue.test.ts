import {setImmediate} from 'node:timers/promises';
import {expect, test} from 'vitest';
import {fairQueue} from './fairQueue';

test('companies alternate, however much the first has asked for', async () => {
  const queue = fairQueue({inAll: 1});
  const served = [];
  await Promise.all(
    [...'aaaabbc'].map(company =>
      queue.run(company, async () => {
        served.push(company);
        await setImmediate();
      }),
    ),
  );
  expect(served.join('')).toBe('abcabaa');
});

test('a company whose tasks hang leaves the other places free', async () => {
  const queue = fairQueue({inAll: 3, each: 2});
  let resolve;
  const promise = new Promise(done => (resolve = done));
  let begun = 0;
  const hung = [1, 2, 3, 4].map(() => queue.run('a', () => (begun++, promise)));

  expect(await queue.run('b', async () => 'served')).toBe('served');
  expect(begun).toBe(2);
  expect([queue.size('a'), queue.size('b'), queue.size()]).toEqual([4, 0, 4]);
  resolve();
  await Promise.all(hung);
  expect(queue.size()).toBe(0);
});

test('a task that fails gives up its place', async () => {
  const queue = fairQueue({inAll: 1});
  const failed = queue.run('a', () => Promise.reject(new Error('lost')));
  const next = queue.run('a', async () => 'served');
  await expect(failed).rejects.toThrow('lost');
  expect(await next).toBe('served');
});
