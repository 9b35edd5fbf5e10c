import {setTimeout as sleep} from 'node:timers/promises';
import {expect, test, vi} from 'vitest';
import {sharedRuns} from './sharedRuns';

test('all who ask during a run share one more, even if the first fails', async () => {
  const share = sharedRuns();
  let fail;
  const first = share('a', () => new Promise((_, reject) => (fail = reject)));
  await vi.waitFor(() => expect(fail).toBeDefined());

  const job = vi.fn(async () => {});
  const later = [share('a', job), share('a', job), share('a', job)];
  await share('b', async () => {});
  expect(job).not.toHaveBeenCalled();

  fail(new Error('lost'));
  await expect(first).rejects.toThrow('lost');
  await Promise.all(later);
  expect(job).toHaveBeenCalledOnce();
  await share('a', job);
  expect(job).toHaveBeenCalledTimes(2);
});

test('one who asks alone never waits, and the run after a shared one does', async () => {
  const share = sharedRuns(2000);
  let runs = 0;
  const ask = () => share('report', async () => ++runs);
  for (const expected of [1, 2]) expect(await ask()).toBe(expected);
  expect(await Promise.all([ask(), ask()])).toEqual([3, 3]);
  const late = Promise.race([ask(), sleep(50, 'resting')]);
  expect(await late).toBe('resting');
});
