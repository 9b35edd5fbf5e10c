import type {Route} from '@stockslip/core/api/route';

/** A request that the server has let in, as it arrived. */
export interface Job {
  method: Route['method'];
  url: string;
  json?: Buffer;
  sessionId: string;
  now: Date;
  databaseUrl: string;
}

/** `blocked` if it was undone because it had to wait for a lock. */
export type Answer = {status: number; json: Buffer} | 'blocked';
