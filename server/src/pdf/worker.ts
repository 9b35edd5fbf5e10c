import {priceListPrintout} from '@stockslip/core/printouts/priceList';
import {printoutWording} from '@stockslip/core/printouts/wording';
import {answerJobs} from '../workers/answerJobs';
import {makeLabelSheets, type LabelsJob} from './labelSheets';
import {makePdf, type PdfJob} from './layout';
import type {PriceListJob} from './readPriceList';
import {shrinkLogo} from './shrinkLogo';

type Job = PdfJob | LabelsJob | PriceListJob | {picture: Uint8Array};

answerJobs(async (job: Job) => {
  if ('picture' in job) return shrinkLogo(job.picture);
  if ('figures' in job)
    return priceListPrintout(
      job.figures,
      printoutWording(job.company, job.language, job.locale),
    );
  return 'labels' in job ? makeLabelSheets(job) : makePdf(job);
});
