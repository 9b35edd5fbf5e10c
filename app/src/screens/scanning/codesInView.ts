const BEAT_MS = 200;
const BEATS_UNTIL_GONE = 4;

/**
 * Tells a code that has just come into view from one that is still being held
 * there. Absence is counted in beats, not by the clock: a busy moment holds up
 * reads and beats alike, and so cannot make one item count twice.
 */
export function watchCodesInView(onAllGone: () => void) {
  const beatsUnseen = new Map<string, number>();
  let beats: ReturnType<typeof setInterval> | undefined;

  function forget() {
    clearInterval(beats);
    beats = undefined;
    beatsUnseen.clear();
  }

  function beat() {
    for (const [code, unseen] of beatsUnseen) {
      if (unseen + 1 < BEATS_UNTIL_GONE) beatsUnseen.set(code, unseen + 1);
      else beatsUnseen.delete(code);
    }
    if (beatsUnseen.size === 0) {
      forget();
      onAllGone();
    }
  }

  return {
    /** Notes a read, and tells whether the code has only now appeared. */
    see(code: string) {
      const appeared = !beatsUnseen.has(code);
      beatsUnseen.set(code, 0);
      beats ??= setInterval(beat, BEAT_MS);
      return appeared;
    },
    forget,
  };
}
