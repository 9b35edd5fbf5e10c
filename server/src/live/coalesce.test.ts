import {afterEach, beforeEach, expect, test, vi} from 'vitest';
import {coalesce} from './coalesce';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

test('a burst is sent once at its start and once after the gap, for each key', () => {
  const sent = [];
  const {call} = coalesce(200, key => sent.push(key));
  ['a', 'a', 'b', 'a'].forEach(call);
  vi.advanceTimersByTime(199);
  expect(sent).toEqual(['a', 'b']);
  vi.runAllTimers();
  expect(sent).toEqual(['a', 'b', 'a']);
  call('a');
  expect(sent).toEqual(['a', 'b', 'a', 'a']);
});

test('flushing sends what waits and leaves no timer', () => {
  const sent = [];
  const {call, flush} = coalesce(200, key => sent.push(key));
  ['a', 'a', 'b'].forEach(call);
  flush();
  expect(sent).toEqual(['a', 'b', 'a']);
  expect(vi.getTimerCount()).toBe(0);
});
