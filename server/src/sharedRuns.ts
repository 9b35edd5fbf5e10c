import {setTimeout as sleep} from 'node:timers/promises';

interface Run<Result> {
  result: Promise<Result>;
  /** When the next may begin. */
  over: Promise<unknown>;
  begun: boolean;
  shared: boolean;
}

const ignore = () => {};

/**
 * Runs one job at a time for each key. All who ask during a run share the next
 * one, so each gets a run that began after they asked. After a run that several
 * shared, the next waits `restMs` for the rest of the crowd.
 */
export function sharedRuns<Result = void>(restMs = 0) {
  const latest = new Map<string, Run<Result>>();

  return (key: string, job: () => Promise<Result>) => {
    const ahead = latest.get(key);
    if (ahead && !ahead.begun) {
      ahead.shared = true;
      return ahead.result;
    }

    const result = Promise.resolve(ahead?.over).then(() => {
      run.begun = true;
      return job();
    });
    const over = result.then(ignore, ignore).then(async () => {
      if (run.shared && restMs > 0) await sleep(restMs);
      if (latest.get(key) === run) latest.delete(key);
    });
    const run: Run<Result> = {result, over, begun: false, shared: false};
    latest.set(key, run);
    return result;
  };
}
