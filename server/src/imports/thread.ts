import {Refusal} from '@stockslip/core/checks/refusal';
import type {ImportProgress} from '@stockslip/core/imports/preview';
import {unreadable} from '@stockslip/core/imports/wording';
import {on} from 'node:events';
import type {Worker} from 'node:worker_threads';
import {MINUTE} from '../clock';
import {createThread} from '../thread';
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

type OnProgress = (progress: ImportProgress) => void;

async function ask(worker: Worker, job: Job, onProgress: OnProgress) {
  onProgress({stage: 'reading', done: 0, total: 0});
  worker.postMessage(job);
  // This throws if the thread fails.
  for await (const [sent] of on(worker, 'message')) {
    const message: ThreadMessage = sent;
    if (!('progress' in message)) return message;
    onProgress(message.progress);
  }
  throw new Error('The import thread gave no answer.');
}

/** Runs imports on a thread of their own, so that no sale waits for one. They take turns, which bounds their memory. */
export function createImportThread(databaseUrl?: string) {
  const thread = createThread(SCRIPT, IDLE_MS, {
    workerData: databaseUrl,
    resourceLimits: MEMORY,
  });
  return async (job: Job, onProgress: OnProgress) => {
    const answer = await thread
      .run(worker => ask(worker, job, onProgress))
      .catch(explain);
    if ('preview' in answer) return answer.preview;
    const {code, message, ...details} = answer.refusal;
    throw new Refusal(code, message, details);
  };
}
