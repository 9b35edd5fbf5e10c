/** Calls `send` for a key at once, then at most once in each `gapMs` for as long as calls keep coming. */
export function coalesce(gapMs: number, send: (key: string) => void) {
  const calledAgain = new Map<string, boolean>();

  function sendAndRest(key: string) {
    calledAgain.set(key, false);
    send(key);
    setTimeout(() => {
      if (calledAgain.get(key)) sendAndRest(key);
      else calledAgain.delete(key);
    }, gapMs).unref();
  }

  return (key: string) => {
    if (calledAgain.has(key)) calledAgain.set(key, true);
    else sendAndRest(key);
  };
}
