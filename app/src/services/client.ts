import type {Me, Tokens} from '@stockslip/core/api/auth';
import type {RouteName} from '@stockslip/core/api/routes';
import type {Devices} from '../devices/devices';
import {
  credentialStore,
  isExpiring,
  sessionOf,
  type Credentials,
} from './credentials';
import {asFailure, isOffline, type Failure, type TooOld} from './failure';
import {addTokenInterceptors, type GetToken} from './tokenInterceptors';
import {call, exchange, type Call} from './transport';

export interface ClientEvents {
  signedIn(who: {address: string; me: Me | null}): void;
  signedOut(how: {byServer: boolean}): void;
  /** Another tab has signed in afresh, or gone to another company. */
  replaced(): void;
  reached(reachable: boolean): void;
  /** Null once the two are known to work together. */
  compared(tooOld: TooOld | null): void;
}

/** One person in one company, from sign-in until sign-out or a switch. */
interface SignIn {
  credentials: Credentials;
  renewal?: Promise<void>;
}

const SIGNED_OUT: Failure = {
  code: 'unauthorized',
  message: 'Signed out',
  status: 401,
};

const SERVER_TOO_OLD: Failure = {
  code: 'offline',
  status: 200,
  tooOld: 'server',
};

const isUnauthorized = (error: unknown) =>
  asFailure(error).code === 'unauthorized';

/** Talks to the server as whoever is signed in, and keeps their tokens fresh. */
export function createClient(
  devices: Pick<Devices, 'http' | 'clock' | 'secureStore' | 'crashReports'>,
  events: ClientEvents,
) {
  const store = credentialStore(devices);
  let current: SignIn | null = null;
  addTokenInterceptors(devices.http);

  const stamped = ({accessToken, refreshToken}: Tokens) => ({
    accessToken,
    refreshToken,
    receivedAt: devices.clock.now().getTime(),
  });

  function active() {
    if (!current) throw SIGNED_OUT;
    return current;
  }

  function announce({address, me}: Credentials) {
    events.signedIn({address, me});
  }

  function end(byServer: boolean) {
    current = null;
    events.signedOut({byServer});
    return store.write(null);
  }

  async function sendAs<Name extends RouteName>(
    signIn: SignIn,
    request: Call<Name>,
    getToken?: GetToken,
  ) {
    const reply = await exchange(
      devices.http,
      {address: signIn.credentials.address, getToken},
      request,
    ).catch((error: unknown) => {
      const {tooOld} = asFailure(error);
      if (tooOld) events.compared(tooOld);
      events.reached(!isOffline(error));
      throw error;
    });
    events.reached(true);
    // A late reply must not reach whoever has signed in since.
    if (signIn !== current) throw SIGNED_OUT;
    return reply;
  }

  async function refresh(signIn: SignIn) {
    const {refreshToken} = signIn.credentials;
    try {
      const tokens = await sendAs(
        signIn,
        call('refresh', {body: {refreshToken}}),
      );
      signIn.credentials = {...signIn.credentials, ...stamped(tokens)};
      await store.write(signIn.credentials);
    } catch (error) {
      // Only a refusal ends a sign-in. After a lost reply the old token still works.
      if (isUnauthorized(error) && signIn === current) await end(true);
      throw error;
    }
  }

  /** However many calls need new tokens, they wait for one refresh. */
  const renew = (signIn: SignIn) =>
    (signIn.renewal ??= refresh(signIn).finally(() => {
      signIn.renewal = undefined;
    }));

  async function freshToken(signIn: SignIn, refused?: string) {
    if (signIn !== current) throw SIGNED_OUT;
    const {credentials, renewal} = signIn;
    const spent =
      credentials.accessToken === refused ||
      isExpiring(credentials, devices.clock.now());
    if (renewal || spent) await renew(signIn);
    return signIn.credentials.accessToken;
  }

  async function send<Name extends RouteName>(request: Call<Name>) {
    const signIn = active();
    return sendAs(signIn, request, refused => freshToken(signIn, refused));
  }

  /** All of a browser's tabs share one sign-in. */
  async function followOtherTab() {
    const credentials = await store.read();
    if (!credentials) {
      if (current) events.signedOut({byServer: false});
      current = null;
    } else if (
      current &&
      sessionOf(current.credentials) === sessionOf(credentials)
    ) {
      // Each tab asks for itself who is signed in.
      current.credentials = {...credentials, me: current.credentials.me};
    } else {
      current = {credentials};
      announce(credentials);
      events.replaced();
    }
  }
  store.watch(followOtherTab);

  return {
    send,
    accessToken: async () => freshToken(active()),

    /** Picks up the last sign-in. It needs no network. */
    async restore() {
      const credentials = await store.read();
      current = credentials && {credentials};
      if (credentials) announce(credentials);
      else events.signedOut({byServer: false});
    },

    /** Takes the tokens of a new sign-in, or of another company. */
    async begin(address: string, tokens: Tokens) {
      const credentials = {address, me: null, ...stamped(tokens)};
      current = {credentials};
      announce(credentials);
      await store.write(credentials);
    },

    /** Asks the server who is signed in, and remembers the answer for an offline start. */
    async identify() {
      const signIn = active();
      const me = await send(call('me'));
      // Servers before 1.5.0 compare no releases, and those before 1.4.0 lack this setting.
      const tooOld = me.company && !('usesOrders' in me.company);
      events.compared(tooOld ? 'server' : null);
      if (tooOld) throw SERVER_TOO_OLD;
      if (
        signIn === current &&
        JSON.stringify(me) !== JSON.stringify(signIn.credentials.me)
      ) {
        signIn.credentials = {...signIn.credentials, me};
        announce(signIn.credentials);
        await store.write(signIn.credentials);
      }
      return me;
    },

    /** The phone forgets its tokens whether or not the server can be told. */
    async signOut() {
      const {address, refreshToken} = active().credentials;
      await Promise.allSettled([
        end(false),
        exchange(
          devices.http,
          {address},
          call('signOut', {body: {refreshToken}}),
        ),
      ]);
    },
  };
}

export type Client = ReturnType<typeof createClient>;
