import pLimit, {type LimitFunction} from 'p-limit';

interface Places {
  /** How many tasks run at once. */
  inAll: number;
  /** How many of them may be one company's. */
  each?: number;
}

/**
 * Shares something scarce among companies. Each has a line of its own, and only
 * the head of it stands in the common one. So however much one company asks
 * for, another waits behind at most `each` of its tasks.
 */
export function fairQueue({inAll, each = 1}: Places) {
  const common = pLimit(inAll);
  const lines = new Map<string, {own: LimitFunction; tasks: number}>();
  let tasks = 0;

  async function run<Result>(companyId: string, task: () => Promise<Result>) {
    const line = lines.get(companyId) ?? {own: pLimit(each), tasks: 0};
    lines.set(companyId, line);
    line.tasks++;
    tasks++;
    try {
      return await line.own(() => common(task));
    } finally {
      tasks--;
      if (--line.tasks === 0) lines.delete(companyId);
    }
  }

  /** The tasks that run or wait: one company's, or everyone's. */
  const size = (companyId?: string) =>
    companyId === undefined ? tasks : (lines.get(companyId)?.tasks ?? 0);

  return {run, size};
}

export type FairQueue = ReturnType<typeof fairQueue>;
