import {randomInt} from 'node:crypto';
import {faultRun} from './faultRun';

const seed = Number(process.argv[2] ?? randomInt(1_000_000));
console.log(`Soaking with seed ${seed}`);
console.time('Passed in');
console.table(await faultRun({seed, documents: 100_000, kills: 100}));
console.timeEnd('Passed in');
