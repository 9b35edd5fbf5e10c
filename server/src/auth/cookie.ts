import {COOKIE_SESSION_HEADER} from '@stockslip/core/api/browser';
import {Refusal} from '@stockslip/core/checks/refusal';
import {parseCookie, stringifySetCookie} from 'cookie';
import type {FastifyReply, FastifyRequest} from 'fastify';
import type {Keys} from './keys';
import {SESSION_IDLE_LIFE, type Grant, type Presented} from './sessions';

// A browser's refresh token is cut in two. Its signature goes into a cookie that
// no script can read, and the page gets a stub with the session's id. Either is
// useless alone, so a page that signs out with no network leaves nothing that
// works, and another site, which cannot know the stub, can forge no request.

/** A browser shares cookies between a host's ports, on which other servers may stand. */
const cookieName = ({port}: FastifyRequest) => `stockslip${port || ''}`;

const STUB = /^([\da-f-]{36})\.(\d{1,9})\.cookie$/;

/** Browsers send Sec-Fetch-Site only over HTTPS, which is where a proxy may have changed Host. */
function requireOwnPage({headers, host}: FastifyRequest) {
  const site = headers['sec-fetch-site'];
  const isOwn = site
    ? site === 'same-origin'
    : headers.origin?.replace(/^https?:\/\//, '') === host;
  if (!isOwn)
    throw new Refusal('forbidden', 'Only this server’s own pages may do this.');
}

function setCookie(reply: FastifyReply, value: string, lifeMs: number) {
  const cookie = stringifySetCookie({
    name: cookieName(reply.request),
    value,
    path: '/auth',
    httpOnly: true,
    sameSite: 'strict',
    secure: reply.request.headers.origin?.startsWith('https:'),
    maxAge: lifeMs / 1000,
  });
  reply.header('set-cookie', cookie);
}

export const clearCookie = (reply: FastifyReply) => setCookie(reply, '', 0);

export function asksForCookie(request: FastifyRequest) {
  const asks = COOKIE_SESSION_HEADER in request.headers;
  if (asks) requireOwnPage(request);
  return asks;
}

/** The tokens for a reply. A browser gets only the stub of its refresh token. */
export async function handOut(keys: Keys, grant: Grant, reply: FastifyReply) {
  const tokens = await keys.issueTokens(grant);
  if (!grant.inCookie) return tokens;
  const {sessionId, generation} = grant;
  const rest = tokens.refreshToken.slice(`${sessionId}.`.length);
  if (!grant.isHeld) setCookie(reply, rest, SESSION_IDLE_LIFE);
  return {...tokens, refreshToken: `${sessionId}.${generation}.cookie`};
}

/** Reads a whole refresh token, or a stub together with the request's cookie. */
export function readPresented(
  keys: Keys,
  given: string,
  request: FastifyRequest,
): Presented | undefined {
  const [, sessionId, known] = STUB.exec(given) ?? [];
  if (!sessionId) return keys.readRefreshToken(given);

  requireOwnPage(request);
  const rest = parseCookie(request.headers.cookie ?? '')[cookieName(request)];
  const token = keys.readRefreshToken(`${sessionId}.${rest}`);
  return (
    token && {
      ...token,
      inCookie: true,
      isHeld: Number(known) < token.generation,
    }
  );
}
