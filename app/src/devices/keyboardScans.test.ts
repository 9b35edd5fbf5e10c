import {expect, test} from 'vitest';
import {readKeyboardScans} from './keyboardScans';

const COLA = '5000112637922';
const RICE = '4006381333931';

function field({emptiesInTime = true, msPerKey = 5} = {}) {
  let now = 0;
  let text = '';
  const keys = readKeyboardScans(() => now);
  return typed => {
    for (const key of typed) {
      now += msPerKey;
      keys.change((text += key));
    }
    const entry = keys.submit(text);
    if (emptiesInTime) text = '';
    return entry;
  };
}

test.each([true, false])(
  'rapid scans stay apart when the field empties in time: %s',
  emptiesInTime => {
    const enter = field({emptiesInTime});
    const scans = [COLA, COLA, RICE, COLA];
    expect(scans.map(code => enter(code).code)).toEqual(scans);
  },
);

test.each([true, false])(
  'a second return key is no second scan when the field empties in time: %s',
  emptiesInTime => {
    const enter = field({emptiesInTime});
    enter(COLA);
    expect(enter('')).toEqual({kind: 'nothing'});
  },
);

test('a scanner that inserts the whole code at once can repeat it', () => {
  const keys = readKeyboardScans(() => 0);
  const insert = () => keys.submit(keys.change(COLA)).code;
  expect([insert(), insert()]).toEqual([COLA, COLA]);
});

test('letters are a code from a scanner, and a search from a person', () => {
  expect(field()('MILK')).toEqual({kind: 'code', code: 'MILK', byHand: false});
  expect(field({msPerKey: 250})('milk')).toEqual({kind: 'words'});
  expect(field({msPerKey: 250})('cups 250')).toEqual({kind: 'words'});
});

test('a person can type a code', () => {
  expect(field({msPerKey: 250})('CF-001')).toEqual({
    kind: 'code',
    code: 'CF-001',
    byHand: true,
  });
});
