import {Refusal} from '@stockslip/core/checks/refusal';
import type {ImportProgress} from '@stockslip/core/imports/preview';
import {unreadable} from '@stockslip/core/imports/wording';
import {on} from 'node:events';
import {Worker} from 'node:worker_threads';
import pLimit from 'p-limit';
import {MINUTE} from '../clock';
import type {Job, ThreadMessage} from './job';

const SCRIPT = new URL('importWorker.js', import.meta.url);

/** Long enough for the commit that follows a preview. After it, the thread's memory is given back. */
const IDLE_MS = MINUTE / 2;

/** Room for the largest list that is allowed. Node's --max-old-space-size, where it is given, overrides it. */
const MEMORY = {maxOldGenerationSizeMb: 512, maxYoungGenerationSizeMb: 96};

function explain(error: NodeJS.ErrnoException): never {
  throw error.code === 'ERR_WORKER_OUT_OF_MEMORY'
    ? unreadable('too_many_cells')
    : error;
}

/** Runs imports on a thread of their own, so that no sale waits for one. They take turns, which bounds their memory. */
export function createImportThread(databaseUrl?: string) {
  const inTurn = pLimit(1);
  let idle: {worker: Worker; timer: NodeJS.Timeout} | undefined;

  function take() {
    const worker =
      idle?.worker ??
      new Worker(SCRIPT, {
        workerData: databaseUrl,
        resourceLimits: MEMORY,
      });
    clearTimeout(idle?.timer);
    idle = undefined;
    return worker;
  }

  function release(worker: Worker) {
    worker.unref();
    idle = {
      worker,
      timer: setTimeout(() => take().terminate(), IDLE_MS).unref(),
    };
  }

  async function run(job: Job, onProgress: (progress: ImportProgress) => void) {
    onProgress({stage: 'reading', done: 0, total: 0});
    const worker = take();
    worker.postMessage(job);
    // This throws if the thread fails, and the next import then starts another.
    for await (const [message] of on(worker, 'message')) {
      const report: ThreadMessage = message;
      if ('progress' in report) {
        onProgress(report.progress);
        continue;
      }
      release(worker);
      if ('preview' in report) return report.preview;
      const {code, message: text, ...details} = report.refusal;
      throw new Refusal(code, text, details);
    }
    throw new Error('The import thread gave no answer.');
  }

  return (...task: Parameters<typeof run>) =>
    inTurn(run, ...task).catch(explain);
}
