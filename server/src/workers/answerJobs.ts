import type {ApiError} from '@stockslip/core/checks/refusal';
import {allowAnyWeight} from '../heavy/weigh';
import {toRefusal} from '../http/errors';

/** What a worker sends: progress any number of times, and then one of the others. */
export type Report<Answer, Progress> =
  | {progress: Progress}
  | {answer: Answer}
  | {refusal: ApiError}
  | {failure: unknown};

/** The whole life of a worker's process. */
export function answerJobs<Job, Answer, Progress>(
  work: (job: Job, onProgress: (progress: Progress) => void) => Promise<Answer>,
) {
  allowAnyWeight();
  const send = (report: Report<Answer, Progress>) => process.send?.(report);

  process.on('message', async (job: Job) => {
    try {
      send({answer: await work(job, progress => send({progress}))});
    } catch (failure) {
      // An error loses its class on the way to the server, so it is judged here.
      const refusal = failure instanceof Error && toRefusal(failure);
      if (!refusal || refusal.code === 'internal') send({failure});
      else send({refusal: refusal.body.error});
    }
  });

  // A supervisor signals every process. The server finishes its requests, and this ends with it.
  const carryOn = () => {};
  process.on('SIGTERM', carryOn).on('SIGINT', carryOn);
  process.on('disconnect', () => process.exit());
}
