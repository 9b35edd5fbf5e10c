import {parentPort} from 'node:worker_threads';
import {makePdf, type PdfJob} from './layout';
import {shrinkLogo} from './shrinkLogo';

// A failure is left to end the thread, which tells the server.
parentPort?.on('message', async (job: PdfJob | {picture: Uint8Array}) =>
  parentPort?.postMessage(
    await ('picture' in job ? shrinkLogo(job.picture) : makePdf(job)),
  ),
);
