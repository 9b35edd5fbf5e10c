import type {z} from 'zod';
import type {Caller} from '../auth/caller';
import {readCursor} from '../db/cursor';
import {leadsTo, type SyncMark} from './marks';

export function readKeptCursor<Shape extends z.ZodType>(
  cursor: string | undefined,
  shape: Shape,
) {
  try {
    return readCursor(cursor, shape);
  } catch {
    // A phone keeps its cursor, so refusing one would stop it for good.
    return undefined;
  }
}

export const viewerOf = ({staffId, roles, ownAccountId}: Caller) =>
  [staffId, ...roles, ...(ownAccountId ? [ownAccountId] : [])].join();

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
