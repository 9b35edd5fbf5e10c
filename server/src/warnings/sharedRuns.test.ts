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
