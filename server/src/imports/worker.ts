import {parentPort, workerData} from 'node:worker_threads';
import {openPool} from '../db/database';
import {toRefusal} from '../http/errors';
import type {Job, ThreadMessage} from './job';
import {runImport} from './runImport';

const send = (report: ThreadMessage) => parentPort?.postMessage(report);

// An unforeseen failure is left to end the thread, which tells the server.
parentPort?.on('message', async (job: Job) => {
  // A connection of its own takes none from sales, and has no plans made for smaller tables.
  const pool = openPool(workerData, 1);
  try {
    const preview = await runImport(pool, job, progress =>
      send({progress}),
    ).finally(() => pool.end());
    send({preview});
  } catch (error) {
    // An error loses its class on the way to the server, so it is judged here.
    const refusal = error instanceof Error && toRefusal(error);
    if (!refusal || refusal.code === 'internal') throw error;
    send({refusal: refusal.body.error});
  }
});
