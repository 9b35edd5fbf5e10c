import type {ScanOutcome} from '@stockslip/app/src/devices/scanner';

type Reader = (code: string) => void;

const FRAME_MS = 150;

const readers = new Set<Reader>();
const watchers = new Set<() => void>();
let status = {open: false, frames: 0, accepted: 0, refused: 0};

function update(change: Partial<typeof status>) {
  status = {...status, ...change};
  watchers.forEach(watcher => watcher());
}

/** What the stand-in camera sees. The app looks through it, and the panel puts codes before it. */
export const lens = {
  open(reader: Reader) {
    readers.add(reader);
    update({open: true});
    return () => {
      readers.delete(reader);
      update({open: readers.size > 0});
    };
  },

  /** One frame with the code in it. */
  glimpse(code: string) {
    if (status.open) update({frames: status.frames + 1});
    [...readers].forEach(reader => reader(code));
  },

  /** As with a real camera, the code is read over and over until it is taken away. */
  hold(code: string) {
    lens.glimpse(code);
    const frames = setInterval(() => lens.glimpse(code), FRAME_MS);
    return () => clearInterval(frames);
  },

  countFeedback: (outcome: ScanOutcome) =>
    update({[outcome]: status[outcome] + 1}),

  status: () => status,

  subscribe(watcher: () => void) {
    watchers.add(watcher);
    return () => void watchers.delete(watcher);
  },
};
