import {createHmac, timingSafeEqual, webcrypto} from 'node:crypto';
import type {Tokens} from '@stockslip/core/api/auth';
import {jwtVerify, SignJWT} from 'jose';
import {after, MINUTE, type Clock} from '../clock';

const ACCESS_TOKEN_LIFE = 15 * MINUTE;
const MOST_REMEMBERED_TOKENS = 10_000;
const REFRESH_TOKEN = /^([\da-f-]{36})\.(\d{1,9})\.([\w-]{43})$/;

export interface Claims {
  /** The user, or the staff member who has no address. */
  sub: string;
  /** The session. */
  sid: string;
  exp: number;
  /** The session is a browser's, whose refresh token is kept in a cookie. */
  cookie?: boolean;
}

export interface RefreshToken {
  sessionId: string;
  generation: number;
}

export interface TokenFacts extends RefreshToken {
  subject: string;
  inCookie?: boolean;
}

export type Keys = Awaited<ReturnType<typeof createKeys>>;

/** Everything that is signed or hashed with the server's secret. */
export async function createKeys(secret: string, clock: Clock) {
  const key = await webcrypto.subtle.importKey(
    'raw',
    Buffer.from(secret),
    {name: 'HMAC', hash: 'SHA-256'},
    false,
    ['sign', 'verify'],
  );
  // Checking a signature is a trip to the thread pool, and a phone sends the same token many times.
  const verified = new Map<string, Claims>();

  /** Keyed, because a plain hash of six digits is undone by trying them all. */
  const hash = (...parts: string[]) =>
    createHmac('sha256', secret)
      .update(JSON.stringify(parts))
      .digest('base64url');

  async function verify(token: string) {
    try {
      const {payload} = await jwtVerify<Claims>(token, key, {
        algorithms: ['HS256'],
        currentDate: clock(),
      });
      if (verified.size >= MOST_REMEMBERED_TOKENS) verified.clear();
      verified.set(token, payload);
      return payload;
    } catch {
      return undefined;
    }
  }

  return {
    hash,

    async issueTokens({
      subject,
      sessionId,
      generation,
      inCookie,
    }: TokenFacts): Promise<Tokens> {
      const now = clock();
      const proof = hash('refresh', sessionId, String(generation));
      return {
        accessToken: await new SignJWT({
          sub: subject,
          sid: sessionId,
          jti: webcrypto.randomUUID(),
          ...(inCookie && {cookie: true}),
        })
          .setProtectedHeader({alg: 'HS256'})
          .setIssuedAt(now)
          .setExpirationTime(after(now, ACCESS_TOKEN_LIFE))
          .sign(key),
        refreshToken: `${sessionId}.${generation}.${proof}`,
      };
    },

    async readAccessToken(token: string): Promise<Claims | undefined> {
      const claims = verified.get(token) ?? (await verify(token));
      return claims && claims.exp * 1000 > clock().getTime()
        ? claims
        : undefined;
    },

    readRefreshToken(token: string): RefreshToken | undefined {
      const [, sessionId, generation, proof] = REFRESH_TOKEN.exec(token) ?? [];
      if (!sessionId || !generation || !proof) return undefined;
      const expected = hash('refresh', sessionId, generation);
      return timingSafeEqual(Buffer.from(proof), Buffer.from(expected))
        ? {sessionId, generation: Number(generation)}
        : undefined;
    },
  };
}
