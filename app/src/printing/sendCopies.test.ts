import {expect, test} from 'vitest';
import {PrinterFailure} from '../devices/printer';
import {sendCopies} from './sendCopies';

/** Sends copies 1 to 3 to a printer whose successive sends end as listed, and then succeed. */
async function job(...outcomes) {
  const tried = [];
  const result = await sendCopies([1, 2, 3], async copy => {
    tried.push(copy);
    const reason = outcomes.shift();
    if (reason) throw new PrinterFailure(reason);
  });
  return {...result, tried};
}

test('sends each copy once', async () => {
  expect(await job()).toEqual({sent: 3, tried: [1, 2, 3]});
});

test('retries the copy that failed, and none before it', async () => {
  expect(await job(null, 'send_failed')).toEqual({
    sent: 3,
    tried: [1, 2, 2, 3],
  });
});

test('gives up when the retry fails too', async () => {
  expect(await job(null, 'send_failed', 'unreachable')).toEqual({
    sent: 1,
    failure: 'unreachable',
    tried: [1, 2, 2],
  });
});

test('retries once for the whole job', async () => {
  expect(await job('send_failed', null, 'send_failed')).toEqual({
    sent: 1,
    failure: 'send_failed',
    tried: [1, 1, 2],
  });
});

test('does not retry what only the user can put right', async () => {
  expect(await job('bluetooth_off')).toEqual({
    sent: 0,
    failure: 'bluetooth_off',
    tried: [1],
  });
});
