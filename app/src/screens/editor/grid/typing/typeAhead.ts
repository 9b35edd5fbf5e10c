import {SCANNER_GAP_MS} from '../../../../devices/keyboardScans';
import type {GridStore} from './state';

export interface Typed {
  text: string;
  /** The end of it that came as fast as a scanner types. */
  burst: string;
}

export type Job = (typed: Typed) => unknown;

/**
 * A key such as Enter takes the text out of the field at once, and its job
 * waits its turn. So what keys mean does not depend on how slow a lookup is.
 */
export function createTypeAhead(
  {get, set}: GridStore,
  /** Must not reject. */
  perform: (job: Job, typed: Typed) => Promise<void>,
) {
  const waiting: {job: Job; typed: Typed}[] = [];
  let running = false;
  let burst = '';
  let lastKeyAt = 0;

  async function drain() {
    running = true;
    for (let next; (next = waiting.shift());)
      await perform(next.job, next.typed);
    running = false;
  }

  return {
    isIdle: () => !running,

    /** `at` is when the key went down, which a busy page does not delay. */
    noteKey(key: string, at: number) {
      if (key.length > 1) return;
      burst = (at - lastKeyAt > SCANNER_GAP_MS ? '' : burst) + key;
      lastKeyAt = at;
    },

    queue(job: Job) {
      const {text} = get();
      waiting.push({
        job,
        typed: {text, burst: text.endsWith(burst) ? burst : ''},
      });
      burst = '';
      set({text: ''});
      if (!running) void drain();
    },

    /** For a job that has no use for its text, which goes in front of what was typed next. */
    giveBack({text}: Typed) {
      const next = waiting[0]?.typed;
      if (next) next.text = text + next.text;
      else set({text: text + get().text});
    },
  };
}
