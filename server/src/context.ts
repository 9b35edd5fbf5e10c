import type pg from 'pg';
import type {Keys} from './auth/keys';
import type {Clock} from './clock';
import type {Db} from './db/database';
import type {Serve} from './http/serve';
import type {Live} from './live/live';
import type {Senders} from './messages/senders';

/** What the operator lets the server's users spend. */
export interface Allowances {
  /** Whether someone who owns no company may create one, once the server has its first. */
  signUp: 'closed' | 'open';
  smsPerDay: number;
  /** For each company. */
  photoMb: number;
}

/** What each area's routes are built from. */
export interface Context {
  serve: Serve;
  db: Db;
  pool: pg.Pool;
  clock: Clock;
  live: Live;
  keys: Keys;
  senders: Senders;
  allowances: Allowances;
}

/** As much of it as the books' worker has too. */
export type BookContext = Pick<Context, 'serve' | 'db' | 'pool' | 'clock'>;
