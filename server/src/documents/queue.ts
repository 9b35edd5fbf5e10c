/** One group is worked out here while others are with the database. */
const AT_ONCE = 4;
/** A group that takes longer is waiting for a lock or replaying, and holds no others back. */
const PATIENCE_MS = 50;
/** Keeps a group quick, and a long document out of the counter's way. */
const MOST_CLAIMS = 200;

export type Group<Job> = [Job, ...Job[]];

interface Waiting<Job, Done> {
  job: Job;
  claims: string[];
  settle(outcome: Done | Promise<Done>): void;
}

interface Queue<Job, Done> {
  waiting: Waiting<Job, Done>[];
  running: number;
}

/** Takes the first that waits, and as many more as claim nothing in common. */
function takeGroup<Job, Done>(queue: Queue<Job, Done>) {
  const claimed = new Set<string>();
  const group: Waiting<Job, Done>[] = [];
  for (const next of queue.waiting.splice(0)) {
    const fits =
      group.length === 0 ||
      (claimed.size + next.claims.length <= MOST_CLAIMS &&
        !next.claims.some(claim => claimed.has(claim)));
    if (fits) {
      group.push(next);
      for (const claim of next.claims) claimed.add(claim);
    } else queue.waiting.push(next);
  }
  return group;
}

/**
 * A job starts at once unless its kind is busy. Those that have had to wait
 * are then done together by `work`, which gives an outcome for each, in order.
 */
export function inGroups<Job, Done>(
  work: (jobs: Group<Job>) => Promise<Done>[],
) {
  const queues = new Map<string, Queue<Job, Done>>();

  async function serve(kind: string, queue: Queue<Job, Done>) {
    queue.running++;
    while (queue.waiting.length > 0) {
      // On a busy server, more have often arrived in this same turn.
      if (queue.running > 1) await new Promise(next => setImmediate(next));
      const group = takeGroup(queue);
      if (group.length === 0) break;
      const outcomes = work(group.map(({job}) => job) as Group<Job>);
      outcomes.forEach((outcome, at) => group[at]?.settle(outcome));
      await new Promise(moveOn => {
        const timer = setTimeout(moveOn, PATIENCE_MS);
        Promise.allSettled(outcomes).then(() => moveOn(clearTimeout(timer)));
      });
    }
    if (--queue.running === 0) queues.delete(kind);
  }

  return (kind: string, claims: string[], job: Job) =>
    new Promise<Done>(settle => {
      const queue = queues.get(kind) ?? {waiting: [], running: 0};
      queues.set(kind, queue);
      queue.waiting.push({job, claims, settle});
      if (queue.running < AT_ONCE) void serve(kind, queue);
    });
}
