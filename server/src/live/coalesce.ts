/** Calls `send` for a key at once, then at most once in each `gapMs` for as long as calls keep coming. */
export function coalesce(gapMs: number, send: (key: string) => void) {
  const resting = new Map<string, NodeJS.Timeout>();
  const waiting = new Set<string>();

  function call(key: string) {
    if (resting.has(key)) return void waiting.add(key);
    const wake = () => {
      resting.delete(key);
      if (waiting.delete(key)) call(key);
    };
    resting.set(key, setTimeout(wake, gapMs));
    send(key);
  }

  function flush() {
    for (const timer of resting.values()) clearTimeout(timer);
    for (const key of waiting) send(key);
    resting.clear();
    waiting.clear();
  }

  return {call, flush};
}
