import type {Printout} from '@stockslip/core/printouts/printout';
import {once} from 'node:events';
import {tooOften} from '../auth/limits';
import {HOUR, MINUTE} from '../clock';
import {createThread} from '../thread';
import type {LabelsJob} from './labelSheets';
import type {PdfJob} from './layout';
import type {PriceListJob} from './readPriceList';

const SCRIPT = new URL('pdfWorker.js', import.meta.url);

/** More rows or labels than this make a PDF a long one. */
const FEW_ROWS = 100;
const RETRY_SECONDS = 10;

function lane(idleMs: number, mostWaiting: number) {
  const thread = createThread(SCRIPT, idleMs);
  return async function ask<Answer>(job: object): Promise<Answer> {
    if (thread.waiting() >= mostWaiting) throw tooOften(RETRY_SECONDS);
    const [answer] = await thread.run(worker => {
      worker.postMessage(job);
      return once(worker, 'message');
    });
    return answer;
  };
}

/** PDFs are made off the main thread, so that no sale waits for one. Long jobs have a thread of their own, so that no invoice does. */
export function createPdfThreads() {
  const short = lane(HOUR, 100);
  const long = lane(MINUTE / 2, 8);
  const laneFor = ({length}: unknown[]) => (length > FEW_ROWS ? long : short);
  return {
    makePdf: (job: PdfJob) => laneFor(job.printout.lines.rows)<Uint8Array>(job),
    makeLabelSheets: (job: LabelsJob) => laneFor(job.labels)<Uint8Array>(job),
    /** Working out thousands of prices would hold up sales too. */
    wordPriceList: (job: PriceListJob) =>
      laneFor(job.figures.groups.flatMap(({products}) => products))<Printout>(
        job,
      ),
    shrinkLogo: (picture: Uint8Array) => long<Uint8Array | null>({picture}),
  };
}

export type PdfThreads = ReturnType<typeof createPdfThreads>;
