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

test('jobs start at once until three are under way, and the rest go together, each with its own outcome', async () => {
  const {groups, send} = counter();
  const outcomes = send(['1', '2', '3', 'c', 'x', 'd']);
  expect(groups).toEqual(['1', '2', '3']);
  await vi.runAllTimersAsync();
  expect(groups).toEqual(['1', '2', '3', 'c x d']);
  expect(await outcomes).toEqual(['1', '2', '3', 'C', 'refused', 'D']);
});

test('jobs that claim the same thing, or very much, are kept apart', async () => {
  const {groups, send} = counter();
  const long = 'z'.repeat(201);
  send(['1', '2', '3', 'cd', 'de', long, 'f']);
  await vi.runAllTimersAsync();
  expect(groups).toEqual(['1', '2', '3', 'cd f', 'de', long]);
});

test('no job waits for another kind, nor long for a group that is stuck', async () => {
  const {groups, send} = counter(60_000);
  send(['1', '2', '3', 'c']);
  send(['d'], 'receipt');
  expect(groups).toEqual(['1', '2', '3', 'd']);
  await vi.advanceTimersByTimeAsync(50);
  expect(groups).toEqual(['1', '2', '3', 'd', 'c']);
});
