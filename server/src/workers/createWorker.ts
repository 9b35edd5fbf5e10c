import {Refusal} from '@stockslip/core/checks/refusal';
import {fork, type ChildProcess} from 'node:child_process';
import {fairQueue} from '../fairQueue';
import type {Report} from './answerJobs';

interface WorkerSettings {
  /** It calls `answerJobs`. */
  script: URL;
  heapMb: number;
  /** After so long with no work it ends, which gives its memory back. */
  idleMs: number;
  /** What to tell whoever sent a job that overflows the heap. */
  tooLarge?: () => Refusal;
}

interface Watching<Progress> {
  /** Throws if the job is no longer wanted when its turn comes. */
  onTurn?(): void;
  onProgress?(progress: Progress): void;
}

/**
 * Heavy work in a process of its own, one job at a time and each company in
 * turn. A thread would not do: one large allocation past its heap ends the
 * whole process, and Node's flags override the limits that it is given.
 */
export function createWorker({
  script,
  heapMb,
  idleMs,
  tooLarge,
}: WorkerSettings) {
  const queue = fairQueue({inAll: 1});
  let child: ChildProcess | undefined;
  let idle: NodeJS.Timeout | undefined;

  const start = () =>
    fork(script, {
      execArgv: [`--max-old-space-size=${heapMb}`],
      serialization: 'advanced',
      stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
    });

  function stop() {
    child?.kill('SIGKILL');
    child = undefined;
  }

  const answerOf = <Answer, Progress>(
    worker: ChildProcess,
    job: object,
    onProgress?: (progress: Progress) => void,
  ) =>
    new Promise<Answer>((resolve, reject) => {
      worker.removeAllListeners('error').on('error', reject);
      // V8 aborts when its heap is full.
      worker.on('exit', (code, signal) => {
        stop();
        reject(
          (signal === 'SIGABRT' && tooLarge?.()) ||
            new Error(`A worker ended with ${signal ?? code}.`),
        );
      });
      worker.on('message', (report: Report<Answer, Progress>) => {
        if ('progress' in report) return onProgress?.(report.progress);
        if ('answer' in report) return resolve(report.answer);
        if ('failure' in report) return reject(report.failure);
        const {code, message, ...details} = report.refusal;
        reject(new Refusal(code, message, details));
      });
      worker.send(job);
    });

  const ask = <Answer, Progress = never>(
    companyId: string,
    job: object,
    {onTurn, onProgress}: Watching<Progress> = {},
  ) =>
    queue.run(companyId, async () => {
      onTurn?.();
      clearTimeout(idle);
      const worker = (child = child?.connected ? child : start());
      worker.ref();
      try {
        return await answerOf<Answer, Progress>(worker, job, onProgress);
      } catch (error) {
        if (!(error instanceof Refusal)) stop();
        throw error;
      } finally {
        worker.removeAllListeners('message').removeAllListeners('exit');
        worker.unref();
        worker.channel?.unref();
        idle = setTimeout(stop, idleMs).unref();
      }
    });

  return {ask, size: queue.size, stop};
}
