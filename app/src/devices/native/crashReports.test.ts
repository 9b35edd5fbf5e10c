import {afterEach, expect, test, vi} from 'vitest';
import {fakeCrashlytics} from '../../../../test/fakes/crashlytics';
import {startCrashReports} from './crashReports';

afterEach(() => void vi.unstubAllGlobals());

function start(options) {
  const {library, ErrorUtils, uploads} = fakeCrashlytics(options);
  const redBox = vi.fn();
  ErrorUtils.setGlobalHandler(redBox);
  vi.stubGlobal('ErrorUtils', ErrorUtils);
  const {record} = startCrashReports(() => library);
  return {
    record,
    uploads,
    redBox,
    crash: thrown => ErrorUtils.getGlobalHandler()(thrown, true),
  };
}

test('failed posts and prints are reported by their cause', () => {
  const {record, uploads} = start();
  record({kind: 'post_failed', status: 503});
  record({kind: 'post_failed', status: null});
  record({kind: 'print_failed', reason: 'unreachable'});
  expect(uploads.map(upload => upload.message)).toEqual([
    'post_failed: 503',
    'post_failed: no answer',
    'print_failed: unreachable',
  ]);
});

test.each([
  ['a message', new TypeError('Harbour Café owes 312.40')],
  [
    'a message shaped like a stack',
    new Error('note\n    at Harbour (Café:1:2)'),
  ],
  ['an error’s name', Object.assign(new Error(), {name: 'Harbour Café'})],
  [
    'a cause or a property',
    Object.assign(new Error('', {cause: 'Harbour'}), {token: 'Harbour'}),
  ],
  ['a thrown string', 'Bearer Harbour'],
  ['a thrown object', {toString: () => 'Harbour', message: 'Harbour'}],
])('nothing from %s leaves the phone', (_what, thrown) => {
  const {record, crash, uploads} = start();
  record({kind: 'render_failed', error: thrown});
  crash(thrown);
  expect(uploads).toHaveLength(2);
  expect(JSON.stringify(uploads)).not.toContain('Harbour');
});

test('a crash keeps its class and the place where it happened', () => {
  const {crash, uploads} = start();
  const addLine = () => new RangeError('Harbour');
  crash(addLine());
  expect(uploads[0].stack).toMatch(/^Error: crash: RangeError\n +at addLine /);
});

test('a debug build, which uploads nothing, still shows the message', () => {
  const {crash, redBox} = start({collecting: false});
  const error = new Error('Harbour');
  crash(error);
  expect(redBox).toHaveBeenCalledWith(error, true);
});

test('a build without a Firebase file, or without the library, carries on', () => {
  const unlinked = startCrashReports(() => {
    throw new Error('Native module not found');
  });
  for (const {record} of [start({configured: false}), unlinked]) {
    expect(() => record({kind: 'post_failed', status: 500})).not.toThrow();
  }
});
