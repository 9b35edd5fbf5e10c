import {parentPort, workerData} from 'node:worker_threads';
import {Refusal} from '@stockslip/core/api/errors';
import {openPool} from '../db/database';
import type {Job, Report} from './job';
import {runImport} from './runImport';

const send = (report: Report) => parentPort?.postMessage(report);

// Any failure but a refusal is left to end the thread, which tells the server.
parentPort?.on('message', async (job: Job) => {
  // A connection of its own takes none from sales, and has no plans made for smaller tables.
  const pool = openPool(workerData, 1);
  try {
    const preview = await runImport(pool, job, progress =>
      send({progress}),
    ).finally(() => pool.end());
    send({preview});
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    send({refusal: error.body.error});
  }
});
