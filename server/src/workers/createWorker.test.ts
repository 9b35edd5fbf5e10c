import {Refusal} from '@stockslip/core/checks/refusal';
import {mkdtemp, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {pathToFileURL} from 'node:url';
import {expect, onTestFinished, test} from 'vitest';
import {createWorker} from './createWorker';

// One allocation far past the heap is what ends a whole process from within a thread.
const SCRIPT = `
  require('node:fs').closeSync(2);
  process.on('message', ({length}) =>
    process.send({answer: Array.from({length}, (_, index) => [index]).length}));`;

test('a job that overflows the heap is refused, and the one behind it is done', async () => {
  const folder = await mkdtemp(join(tmpdir(), 'stockslip-'));
  const path = join(folder, 'worker.cjs');
  await writeFile(path, SCRIPT);
  const tooLarge = new Refusal('too_large', 'Too large.');
  const worker = createWorker({
    script: pathToFileURL(path),
    heapMb: 32,
    idleMs: 1000,
    tooLarge: () => tooLarge,
  });
  onTestFinished(() => (worker.stop(), rm(folder, {recursive: true})));

  expect(
    await Promise.allSettled([
      worker.ask('one', {length: 30e6}),
      worker.ask('another', {length: 3}),
    ]),
  ).toEqual([
    {status: 'rejected', reason: tooLarge},
    {status: 'fulfilled', value: 3},
  ]);
});
