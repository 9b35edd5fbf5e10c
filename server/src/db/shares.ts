import type pg from 'pg';

/** The connections that are kept for companies which are changing nothing yet. */
const KEPT_FREE = 2;

/**
 * A change may hold its connection for long, while it waits for a lock of its
 * own company. So once few are left, a company's further requests wait here
 * for its earlier ones, and leave those few to the others.
 */
function createShares(size: number) {
  const changesOf = new Map<string, number>();
  const waiting = new Set<{companyId: string; begin(): void}>();
  let held = 0;

  const mayBegin = (companyId: string) =>
    held < size - KEPT_FREE || !changesOf.has(companyId);

  function count(companyId: string, changes: boolean, step: 1 | -1) {
    held += step;
    if (!changes) return;
    const own = (changesOf.get(companyId) ?? 0) + step;
    if (own > 0) changesOf.set(companyId, own);
    else changesOf.delete(companyId);
  }

  const runner =
    (changes: boolean) =>
    async <Result>(companyId: string, task: () => Promise<Result>) => {
      if (mayBegin(companyId)) count(companyId, changes, 1);
      else
        await new Promise(resolve =>
          waiting.add({
            companyId,
            begin: () => resolve(count(companyId, changes, 1)),
          }),
        );
      try {
        return await task();
      } finally {
        count(companyId, changes, -1);
        for (const next of waiting) {
          if (!mayBegin(next.companyId)) continue;
          waiting.delete(next);
          next.begin();
        }
      }
    };

  /** A task must not ask for a share again, or it could wait for itself. */
  return {toChange: runner(true), toRead: runner(false)};
}

const shares = new WeakMap<pg.Pool, ReturnType<typeof createShares>>();

export function sharesOf(pool: pg.Pool) {
  const ofPool = shares.get(pool) ?? createShares(pool.options.max);
  shares.set(pool, ofPool);
  return ofPool;
}
