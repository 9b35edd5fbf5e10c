const BEAT_MS = 200;
const BEATS_UNTIL_GONE = 3;

/**
 * Tells a code that has just come into view from one that is still being held
 * there. Absence is counted in beats, not by the clock: a busy moment holds up
 * reads and beats alike, and so cannot make one item count twice. The camera
 * reads only one of the codes that it sees, so only a beat without any read
 * shows that a code is absent.
 */
export function watchCodesInView(onAllGone: () => void) {
  const beatsUnseen = new Map<string, number>();
  let beats: ReturnType<typeof setInterval> | undefined;
  let readSinceBeat = false;

  function forget() {
    clearInterval(beats);
    beats = undefined;
    beatsUnseen.clear();
  }

  function beat() {
    if (readSinceBeat) {
      readSinceBeat = false;
      return;
    }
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
      readSinceBeat = true;
      beats ??= setInterval(beat, BEAT_MS);
      return appeared;
    },
    forget,
  };
}
