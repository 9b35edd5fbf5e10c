import {afterEach, beforeEach, expect, test, vi} from 'vitest';
import {inGroups} from './queue';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

/** A job is a word, and claims its letters. Each group takes `ms`. */
function counter(ms = 5) {
  const groups = [];
  const join = inGroups(jobs => {
    groups.push(jobs.join(' '));
    const done = new Promise(resolve => setTimeout(resolve, ms));
    return jobs.map(async job => {
      await done;
      if (job === 'x') throw new Error('refused');
      return job.toUpperCase();
    });
  });
  const send = (jobs, kind = 'sale') =>
    Promise.all(
      jobs.map(job => join(kind, [...job], job).catch(error => error.message)),
    );
  return {groups, send};
}

test('a job starts at once, and those that come meanwhile go together, each with its own outcome', async () => {
  const {groups, send} = counter();
  const outcomes = send(['a', 'c', 'x', 'd']);
  expect(groups).toEqual(['a']);
  await vi.runAllTimersAsync();
  expect(groups).toEqual(['a', 'c x d']);
  expect(await outcomes).toEqual(['A', 'C', 'refused', 'D']);
});

test('jobs that claim the same thing, or very much, are kept apart', async () => {
  const {groups, send} = counter();
  const long = 'z'.repeat(201);
  send(['a', 'cd', 'de', long, 'f']);
  await vi.runAllTimersAsync();
  expect(groups).toEqual(['a', 'cd f', 'de', long]);
});

test('a fifth group waits, but not long for those that are stuck, and never for another kind', async () => {
  const {groups, send} = counter(60_000);
  send(['a1', 'a2', 'a3', 'a4', 'a5']);
  await vi.advanceTimersByTimeAsync(10);
  send(['b'], 'receipt');
  expect(groups).toEqual(['a1', 'a2', 'a3', 'a4', 'b']);
  await vi.advanceTimersByTimeAsync(50);
  expect(groups.at(-1)).toBe('a5');
});
