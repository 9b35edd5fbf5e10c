/**
 * Runs a job one at a time. Calls made during a run share one further run, so
 * each caller's promise settles after a run that began no earlier than its call.
 * The job must not reject.
 */
export function oneAtATime(job: () => Promise<void>) {
  let running: Promise<void> | undefined;
  let waiting: Promise<void> | undefined;

  function start() {
    waiting = undefined;
    running = job().then(() => {
      running = undefined;
    });
    return running;
  }

  return () => waiting ?? (running ? (waiting = running.then(start)) : start());
}
