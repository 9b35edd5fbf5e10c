import {act, createElement, useState} from 'react';
import {create} from 'react-test-renderer';
import {afterEach, beforeEach, expect, test, vi} from 'vitest';
import {SCANNER_GAP_MS} from '../../devices/keyboardScans';
import {useHeldKeys} from './useHeldKeys';

beforeEach(() => {
  vi.useFakeTimers();
  vi.stubGlobal('IS_REACT_ACT_ENVIRONMENT', true);
});
afterEach(() => {
  vi.useRealTimers();
  vi.unstubAllGlobals();
});

function openField() {
  const told = [];
  let field;
  function Screen() {
    const [value, setValue] = useState('');
    field = useHeldKeys(value, text => {
      told.push(text);
      setValue(text);
    });
    return null;
  }
  act(() => void create(createElement(Screen)));
  const wait = ms => act(() => void vi.advanceTimersByTime(ms));
  return {
    told,
    wait,
    text: () => field.text,
    put: text => act(() => field.put(text)),
    type(keys, gap) {
      for (const key of keys) {
        wait(gap);
        act(() => field.type(field.text + key));
      }
    },
  };
}

test('a person’s keys reach the screen at once', () => {
  const field = openField();
  field.type('t5a', 120);
  expect(field.told).toEqual(['t', 't5', 't5a']);
});

test('a scanner’s keys stay in the field, and are dropped when their code is taken', () => {
  const field = openField();
  field.type('4006381333931', 10);
  expect(field.text()).toBe('4006381333931');
  field.put('');
  field.wait(1000);
  expect([field.text(), field.told]).toEqual(['', ['']]);
});

test.each([
  ['4', ['4']],
  ['4006', ['4006']],
  ['A-12', ['A', 'A-12']],
])('%s, with no return key, is searched for after a pause', (keys, told) => {
  const field = openField();
  field.type(keys, 10);
  field.wait(SCANNER_GAP_MS);
  expect([field.text(), field.told]).toEqual([keys, told]);
});
