import {z} from 'zod';
import type {Caller} from '../auth/caller';
import {readCursor} from '../db/cursor';
import {leadsTo, type SyncMark} from './marks';

export function readKeptCursor<Shape extends z.ZodType<{viewer: string}>>(
  cursor: string | undefined,
  shape: Shape,
  {staffId, companyId}: Caller,
) {
  try {
    const kept = readCursor(cursor, shape);
    // Cursors stored before 1.5.0 begin with the person.
    return kept && {...kept, viewer: kept.viewer.replace(staffId, companyId)};
  } catch {
    // A phone keeps its cursor, so refusing one would stop it for good.
    return undefined;
  }
}

const anyCursor = z.object({
  viewer: z.string(),
  round: z.object({}).optional(),
});

/** Whether a pull is likely to fill its page: it is a device's first, or follows a full one. */
export function fillsPage(cursor: string | undefined, caller: Caller) {
  const kept = readKeptCursor(cursor, anyCursor, caller);
  return !kept || kept.round !== undefined;
}

/** All that decides what a pull shows of a company. */
export type Sight = Pick<Caller, 'companyId' | 'roles' | 'ownAccountId'>;

/** It names no person, so all who see the same can be sent one page with one cursor. */
export const viewerOf = ({companyId, roles, ownAccountId}: Sight) =>
  [companyId, ...roles, ...(ownAccountId ? [ownAccountId] : [])].join();

interface Place {
  viewer: string;
  since: SyncMark | null;
  round?: {began: SyncMark};
}

/** Whether a copy that got that far can be brought up to date. */
export function canResume(at: Place, viewer: string, now: SyncMark) {
  const latest = at.round?.began ?? at.since;
  return latest && leadsTo(latest, now) && at.viewer === viewer;
}
