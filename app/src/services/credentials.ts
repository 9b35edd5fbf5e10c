import {authRoutes, type Tokens} from '@stockslip/core/api/auth';
import {jwtDecode} from 'jwt-decode';
import {z} from 'zod';
import type {Devices} from '../devices/devices';
import {ChangedElsewhere} from '../devices/storage';

/**
 * One keychain item holds the tokens with the server and person that they
 * belong to, so that no crash can leave one user's name on another's tokens.
 */
const credentials = z.object({
  address: z.string(),
  accessToken: z.string(),
  refreshToken: z.string(),
  /** By this phone's clock, in milliseconds. */
  receivedAt: z.number(),
  /** Null until the server has been asked. */
  me: authRoutes.me.reply.nullable().catch(null),
});
export type Credentials = z.output<typeof credentials>;

const KEY = 'credentials';
const VERSION = 1;

export function credentialStore({
  secureStore,
  crashReports,
}: Pick<Devices, 'secureStore' | 'crashReports'>) {
  const report = (error: unknown) =>
    crashReports.record({kind: 'storage_failed', error});
  let writes = Promise.resolve();

  return {
    async read() {
      try {
        await writes;
        const stored = await secureStore.getItem(KEY);
        return stored === null ? null : credentials.parse(JSON.parse(stored));
      } catch (error) {
        report(error);
        return null;
      }
    },
    /** Writes take effect in the order asked. If one fails, the sign-in lasts until the app closes. */
    write(value: Credentials | null) {
      writes = writes
        .then(() =>
          value
            ? secureStore.setItem(
                KEY,
                JSON.stringify({version: VERSION, ...value}),
              )
            : secureStore.removeItem(KEY),
        )
        .catch(error => {
          if (!(error instanceof ChangedElsewhere)) report(error);
        });
      return writes;
    },
    /** Calls back when another tab has changed them. */
    watch: (onChange: () => void) =>
      secureStore.watch?.(key => key === KEY && onChange()),
  };
}

export const sessionOf = ({accessToken}: Tokens) =>
  jwtDecode<{sid: string}>(accessToken).sid;

const RENEW_AT_SHARE_OF_LIFE = 0.9;

/** Compares the token's age with its lifetime, which holds however wrongly the phone's clock is set. */
export function isExpiring(
  {accessToken, receivedAt}: Tokens & {receivedAt: number},
  now: Date,
) {
  const {iat = 0, exp = Infinity} = jwtDecode(accessToken);
  return (
    now.getTime() - receivedAt >= (exp - iat) * 1000 * RENEW_AT_SHARE_OF_LIFE
  );
}
