import type {ImportProgress} from '@stockslip/core/imports/preview';
import {openPool} from '../db/database';
import {answerJobs} from '../workers/answerJobs';
import type {Job} from './job';
import {runImport} from './runImport';

answerJobs((job: Job, onProgress: (progress: ImportProgress) => void) => {
  onProgress({stage: 'reading', done: 0, total: 0});
  // A connection of its own takes none from sales, and has no plans made for smaller tables.
  const pool = openPool(job.databaseUrl, 1);
  return runImport(pool, job, onProgress).finally(() => pool.end());
});
