import {MEGABYTE} from '@stockslip/core/imports/limits';
import type {
  ImportPreview,
  ImportProgress,
} from '@stockslip/core/imports/preview';
import {unreadable} from '@stockslip/core/imports/wording';
import {tooOften} from '../auth/limits';
import {MINUTE} from '../clock';
import {createWorker} from '../workers/createWorker';
import type {Job} from './job';

const MOST_OF_A_COMPANY = 8;
/** Files wait in memory. Half of this room is kept for companies that have none waiting. */
const ROOM = 160 * MEGABYTE;
const RETRY_SECONDS = 30;

const at = (stage: ImportProgress['stage']) => ({stage, done: 0, total: 0});

/** The imports that run or wait. They run outside the server's process, so that no sale waits for one. */
export function createImportQueue() {
  const worker = createWorker({
    script: new URL('importWorker.js', import.meta.url),
    heapMb: 512,
    // Long enough for the commit that follows a preview.
    idleMs: MINUTE / 2,
    tooLarge: () => unreadable('too_much_to_hold'),
  });
  const underWay = new Set<{job: Job; progress: ImportProgress}>();

  function requireRoom({caller, bytes}: Job) {
    const own = worker.size(caller.companyId);
    const held = [...underWay].reduce(
      (all, {job}) => all + job.bytes.length,
      bytes.length,
    );
    if (own >= MOST_OF_A_COMPANY || held > (own === 0 ? ROOM : ROOM / 2))
      throw tooOften(RETRY_SECONDS);
  }

  function run(job: Job) {
    requireRoom(job);
    const task = {job, progress: at('waiting')};
    underWay.add(task);
    return worker
      .ask<ImportPreview, ImportProgress>(job.caller.companyId, job, {
        onProgress: progress => (task.progress = progress),
      })
      .finally(() => underWay.delete(task));
  }

  const progressOf = (staffId: string) =>
    [...underWay].find(({job}) => job.caller.staffId === staffId)?.progress ??
    at('none');

  return {run, progressOf};
}
