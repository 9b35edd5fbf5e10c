import assert from 'node:assert/strict';
import {randomInt} from 'node:crypto';
import {ALL_KINDS} from '../support/stories/kinds';
import {faultRun} from './faultRun';

const seed = Number(process.argv[2] ?? randomInt(1_000_000));
const documents = Number(process.argv[3] ?? 100_000);
console.log(`Soaking ${documents} documents with seed ${seed}`);
console.time('Passed in');
const kills = Math.ceil(documents / 1000);
// One company trades while another is checked.
const counts = await faultRun({seed, documents, kills, companiesAtOnce: 3});
console.table(counts);
assert.deepEqual(
  ALL_KINDS.filter(kind => !counts[kind]),
  [],
  'expected every kind of step',
);
console.timeEnd('Passed in');
