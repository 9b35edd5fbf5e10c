/**
 * Runs one job at a time for each key. All who ask during a run share the next
 * one, so each gets a run that began after they asked.
 */
export function sharedRuns() {
  const latest = new Map<string, {done: Promise<void>; begun: boolean}>();

  return (key: string, job: () => Promise<void>) => {
    const ahead = latest.get(key);
    if (ahead && !ahead.begun) return ahead.done;

    async function begin() {
      run.begun = true;
      try {
        await job();
      } finally {
        if (latest.get(key) === run) latest.delete(key);
      }
    }
    const run = {
      begun: false,
      done: Promise.resolve(ahead?.done).then(begin, begin),
    };
    latest.set(key, run);
    return run.done;
  };
}
