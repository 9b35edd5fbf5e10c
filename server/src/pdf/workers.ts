import type {Printout} from '@stockslip/core/printouts/printout';
import {tooOften} from '../auth/limits';
import {HOUR, MINUTE} from '../clock';
import {fairQueue} from '../fairQueue';
import {createWorker} from '../workers/createWorker';
import type {LabelsJob} from './labelSheets';
import type {PdfJob} from './layout';
import type {PriceListJob} from './readPriceList';

const script = new URL('pdfWorker.js', import.meta.url);

/** More rows or labels than this make a PDF a long one. */
const FEW_ROWS = 100;
const MOST_OF_A_COMPANY = 100;
const RETRY_SECONDS = 10;

/** PDFs are made outside the server's process, so that no sale waits for one. Long jobs have their own, so that no invoice does. */
export function createPdfWorkers() {
  const short = createWorker({script, heapMb: 128, idleMs: HOUR});
  const long = createWorker({script, heapMb: 256, idleMs: MINUTE / 2});
  const workerFor = ({length}: unknown[]) => (length > FEW_ROWS ? long : short);

  const makerFor = (companyId: string) => ({
    makePdf: (job: PdfJob) =>
      workerFor(job.printout.lines.rows).ask<Uint8Array>(companyId, job),
    makeLabelSheets: (job: LabelsJob) =>
      workerFor(job.labels).ask<Uint8Array>(companyId, job),
    /** Working out thousands of prices would hold up sales too. */
    wordPriceList: (job: PriceListJob) =>
      workerFor(
        job.figures.groups.flatMap(({products}) => products),
      ).ask<Printout>(companyId, job),
    shrinkLogo: (picture: Uint8Array) =>
      long.ask<Uint8Array | null>(companyId, {picture}),
  });

  const queue = fairQueue({inAll: 12, each: 2});

  /** `task` reads what it prints, so a request holds no rows in memory until its turn. */
  function inTurn<Result>(
    {companyId}: {companyId: string},
    task: (maker: ReturnType<typeof makerFor>) => Promise<Result>,
  ) {
    if (queue.size(companyId) >= MOST_OF_A_COMPANY)
      throw tooOften(RETRY_SECONDS);
    return queue.run(companyId, () => task(makerFor(companyId)));
  }

  return {inTurn};
}

export type PdfWorkers = ReturnType<typeof createPdfWorkers>;
export type PdfMaker = Parameters<Parameters<PdfWorkers['inTurn']>[1]>[0];
