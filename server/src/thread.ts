import {Worker, type WorkerOptions} from 'node:worker_threads';
import pLimit from 'p-limit';

/** A thread whose tasks take turns. It starts when it is needed, and gives its memory back after `idleMs` with no work. */
export function createThread(
  script: URL,
  idleMs: number,
  options?: WorkerOptions,
) {
  const inTurn = pLimit(1);
  let idle: {worker: Worker; timer: NodeJS.Timeout} | undefined;

  function takeIdle() {
    const worker = idle?.worker;
    clearTimeout(idle?.timer);
    idle = undefined;
    return worker;
  }

  const stop = () => takeIdle()?.terminate();

  /** The task may throw only where the thread has ended, and the next then starts another. */
  const run = <Result>(task: (worker: Worker) => Promise<Result>) =>
    inTurn(async () => {
      const worker = takeIdle() ?? new Worker(script, options);
      const result = await task(worker);
      worker.unref();
      idle = {worker, timer: setTimeout(stop, idleMs).unref()};
      return result;
    });

  return {run, waiting: () => inTurn.pendingCount};
}
