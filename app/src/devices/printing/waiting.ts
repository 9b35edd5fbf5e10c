/** Gives a way to cancel. */
export function plainTimer(ms: number, act: () => void) {
  const timer = setTimeout(act, ms);
  return () => clearTimeout(timer);
}

export type Waiting = ReturnType<typeof waitingBy>;

/** The ways to wait, on a timer that goes on when the app leaves the screen. */
export function waitingBy(runAfter: typeof plainTimer) {
  /** Resolves after that long, or as soon as the signal is aborted. */
  function pause(ms: number, signal?: AbortSignal) {
    return new Promise<void>(resolve => {
      const finish = () => {
        cancel();
        signal?.removeEventListener('abort', finish);
        resolve();
      };
      const cancel = runAfter(signal?.aborted ? 0 : ms, finish);
      signal?.addEventListener('abort', finish);
    });
  }

  /** For the calls to a printer that may never settle. */
  function withTimeout<T>(ms: number, work: Promise<T>) {
    return new Promise<T>((resolve, reject) => {
      const cancel = runAfter(ms, () =>
        reject(new Error(`No answer in ${ms} ms`)),
      );
      work.then(resolve, reject).finally(cancel);
    });
  }

  return {runAfter, pause, withTimeout};
}
