import type {Printout} from '../../printer/decoder';

const MOST_KEPT = 20;

export interface Slip {
  /** Counts every slip since the page was loaded, from 1. */
  number: number;
  printout: Printout;
}

const watchers = new Set<() => void>();
let printed = 0;
let contents = {slips: [] as Slip[], failedSends: 0};

function update(change: Partial<typeof contents>) {
  contents = {...contents, ...change};
  watchers.forEach(watcher => watcher());
}

/** What has come out of the stand-in printer, latest first. */
export const tray = {
  add: (printout: Printout) =>
    update({
      slips: [{number: ++printed, printout}, ...contents.slips].slice(
        0,
        MOST_KEPT,
      ),
    }),
  countFailure: () => update({failedSends: contents.failedSends + 1}),
  clear: () => update({slips: [], failedSends: 0}),
  contents: () => contents,

  subscribe(watcher: () => void) {
    watchers.add(watcher);
    return () => void watchers.delete(watcher);
  },
};
