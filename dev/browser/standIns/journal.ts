export interface JournalEntry {
  title: string;
  text?: string;
}

let entries: JournalEntry[] = [];
const watchers = new Set<() => void>();

/** What the app has handed to the rest of the phone: shared text, crash reports, a trip to Settings. */
export const journal = {
  entries: () => entries,

  add(entry: JournalEntry) {
    entries = [...entries, entry];
    watchers.forEach(watcher => watcher());
  },

  subscribe(watcher: () => void) {
    watchers.add(watcher);
    return () => void watchers.delete(watcher);
  },
};
