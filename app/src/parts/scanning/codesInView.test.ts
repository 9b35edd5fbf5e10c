import {afterEach, beforeEach, expect, test, vi} from 'vitest';
import {watchCodesInView} from './codesInView';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

const counted = (codes, frames) =>
  frames.filter(code => {
    vi.advanceTimersByTime(150);
    return code && codes.see(code);
  });

test('a code held in view counts once, though some frames miss it', () => {
  const frames = Array(50).fill(['a', null, null, 'a']).flat();
  expect(counted(watchCodesInView(vi.fn()), frames)).toEqual(['a']);
});

test('two labels side by side count once each', () => {
  const frames = Array(20).fill(['a', 'b']).flat();
  expect(counted(watchCodesInView(vi.fn()), frames)).toEqual(['a', 'b']);
});

test('so do two that take long turns at being the one that is read', () => {
  const frames = [...'abab'].flatMap(code => Array(15).fill(code));
  expect(counted(watchCodesInView(vi.fn()), frames)).toEqual(['a', 'b']);
});

test('items that follow each other briskly all count', () => {
  const frames = [...'ababa'].flatMap(code => [
    code,
    code,
    null,
    null,
    null,
    null,
  ]);
  expect(counted(watchCodesInView(vi.fn()), frames)).toEqual([...'ababa']);
});

test('a code taken away and shown again counts again', () => {
  const onAllGone = vi.fn();
  const frames = ['a', ...Array(6).fill(null), 'a'];
  expect(counted(watchCodesInView(onAllGone), frames)).toEqual(['a', 'a']);
  expect(onAllGone).toHaveBeenCalledOnce();
});

test('a busy moment does not make a held code count twice', () => {
  const codes = watchCodesInView(vi.fn());
  codes.see('a');
  vi.setSystemTime(Date.now() + 5000);
  vi.advanceTimersToNextTimer();
  expect(codes.see('a')).toBe(false);
});
