import {normalizeIP} from '@fastify/rate-limit';
import {Refusal} from '@stockslip/core/checks/refusal';
import type {FastifyRequest} from 'fastify';
import type pg from 'pg';
import {after, DAY, HOUR, MINUTE, type Clock} from '../clock';
import {run, statement} from '../db/transaction';
import type {Keys} from './keys';

interface Counter {
  pool: pg.Pool;
  clock: Clock;
  keys: Keys;
  allowances: {smsPerDay: number};
}

/** A client is a network address, which a whole market may share. */
const limitsOf = ({smsPerDay}: Counter['allowances']) => ({
  codesToAddress: {most: 5, within: 15 * MINUTE},
  dailyCodesToAddress: {most: 20, within: DAY},
  mailFromClient: {most: 300, within: HOUR},
  smsFromClient: {most: 30, within: HOUR},
  failuresFromClient: {most: 100, within: 15 * MINUTE},
  smsFromServer: {most: smsPerDay, within: DAY},
  pdfsFromCompany: {most: 500, within: DAY},
});

export type CountedLimit = keyof ReturnType<typeof limitsOf>;

const count = statement<{used: number; expiresAt: Date}>(`
  insert into sign_in_limits as old (key, used, expires_at) values ($1, 1, $3)
  on conflict (key) do update set
    used = case when old.expires_at > $2 then old.used + 1 else 1 end,
    expires_at = case when old.expires_at > $2 then old.expires_at else $3 end
  returning used, expires_at as "expiresAt"`);

const uncount = statement(
  `update sign_in_limits set used = used - 1 where key = $1 and used > 0`,
);

/** One subscriber has a whole IPv6 subnet, which counts as one client. */
export const clientOf = (request: FastifyRequest) => normalizeIP(request.ip);

export const tooOften = (retryAfter: number) =>
  new Refusal(
    'rate_limited',
    `Too many requests. Try again in ${retryAfter} s.`,
    {retryAfter},
  );

/** Counts one use, in PostgreSQL so that all servers share the count, and refuses past the limit. */
export async function countUse(
  context: Counter,
  limit: CountedLimit,
  who = '',
  refusal: (retryAfter: number) => Refusal = tooOften,
) {
  const {pool, clock, keys, allowances} = context;
  const {most, within} = limitsOf(allowances)[limit];
  const now = clock();
  const [row] = await run(pool, count, [
    keys.hash(limit, who),
    now,
    after(now, within),
  ]);
  if (!row || row.used <= most) return;
  await uncountUse(context, limit, who);
  throw refusal(Math.ceil((row.expiresAt.getTime() - now.getTime()) / 1000));
}

export async function uncountUse(
  {pool, keys}: Counter,
  limit: CountedLimit,
  who = '',
) {
  await run(pool, uncount, [keys.hash(limit, who)]);
}
