import rateLimit from '@fastify/rate-limit';
import {admits, type Access} from '@stockslip/core/api/route';
import type {FastifyInstance, FastifyRequest} from 'fastify';
import type pg from 'pg';
import {forbidden, loadSession, signedOut, type Session} from '../auth/caller';
import type {Claims, Keys} from '../auth/keys';
import {tooOften} from '../auth/limits';
import {MINUTE} from '../clock';

declare module 'fastify' {
  interface FastifyRequest {
    /** Whom the rate limit counts. */
    subject: string;
    session: Session | null;
    /** The caller is a browser, to which no reply may show a refresh token. */
    inCookie: boolean;
  }
}

/** Makes the hook that lets a request in. It runs before any of the body is read. */
export type Guard = (
  access: Access,
  rereadsSession?: boolean,
) => (request: FastifyRequest) => Promise<void>;

export function requireAccess({caller}: Session, access: Access) {
  if (access !== 'user' && !(caller && admits(access, caller.roles)))
    throw forbidden();
}

export async function createGuard(
  app: FastifyInstance,
  pool: pg.Pool,
  keys: Keys,
  requestsPerMinute: number,
): Promise<Guard> {
  app
    .decorateRequest('subject', '')
    .decorateRequest('session', null)
    .decorateRequest('inCookie', false);
  await app.register(rateLimit, {global: false});
  const count = app.createRateLimit({
    max: requestsPerMinute,
    timeWindow: MINUTE,
    keyGenerator: request => request.subject,
  });

  const admitted = new WeakMap<Claims, Session>();

  return (access, rereadsSession) => async request => {
    const [, token] =
      /^Bearer (.+)/i.exec(request.headers.authorization ?? '') ?? [];
    const claims = token && (await keys.readAccessToken(token));
    if (!claims) throw signedOut();

    request.subject = claims.sub;
    request.inCookie = claims.cookie === true;
    const rate = await count(request);
    if (!rate.isAllowed && rate.isExceeded) throw tooOften(rate.ttlInSeconds);

    request.session =
      (rereadsSession && admitted.get(claims)) ||
      (await loadSession(pool, claims.sid));
    admitted.set(claims, request.session);
    requireAccess(request.session, access);
  };
}
