import {randomUUID} from 'node:crypto';
import axios from 'axios';
import {vi} from 'vitest';
import {loadDrafts} from '../../app/src/features/drafts/draftActions';
import {
  selectDraftEntry,
  selectDraftOwner,
  selectDrafts,
} from '../../app/src/features/drafts/selectors';
import {selectSession} from '../../app/src/features/session/selectors';
import {serverClock} from '../../app/src/services/serverClock';
import {openStore} from '../../app/src/store/store';
import {memoryStorage} from './memoryStorage';
import {draftOf} from './sampleDrafts';

/** Something that the app does to the world, such as `setItem` or `POST /documents`. */
export interface Act {
  name: string;
  /** The storage key, where there is one. */
  key?: string;
  perform(): Promise<unknown>;
}

const NEVER = new Promise(() => {});

/**
 * The app's real store and client without its screens. Every act passes through
 * `fault`, which may perform it, fail it, delay it or kill the app around it.
 */
export function faultyPhone() {
  const disk = new Map<string, string>();
  const secureStore = memoryStorage();
  let running: object | undefined;

  const phone = {
    disk,
    online: true,
    /** Sent in place of the app's own. */
    headers: {},
    now: () => new Date(),
    fault: (act: Act) => act.perform(),
    mend: () => void (phone.fault = act => act.perform()),
    /** Nothing that the app was doing goes any further. */
    kill() {
      running = undefined;
      return NEVER;
    },
    draftKeys: () => [...disk.keys()].filter(key => key.includes('draft')),
    start,
  };

  async function start(user?) {
    const life = (running = {});
    const attempt = (act: Act) => (running === life ? phone.fault(act) : NEVER);
    const network = axios.getAdapter('http');
    const http = axios.create({
      proxy: false,
      adapter: config =>
        attempt({
          name: `${config.method.toUpperCase()} ${config.url}`,
          perform: () =>
            network({...config, headers: config.headers.concat(phone.headers)}),
        }),
    });

    const {store} = openStore({
      secureStore,
      storage: Object.fromEntries(
        Object.entries(memoryStorage(disk)).map(([name, method]) => [
          name,
          (key, value) =>
            attempt({name, key, perform: () => method(key, value)}),
        ]),
      ),
      http,
      clock: serverClock({http, clock: {now: () => phone.now()}}),
      network: {isOnline: () => phone.online},
      sqlite: {},
      crashReports: {record() {}},
    });
    const {dispatch, getState} = store;

    const signIn = ({url, tokens}) =>
      dispatch(async (_dispatch, _getState, {client}) => {
        await client.begin(url, tokens);
        await client.identify();
      });

    await dispatch(loadDrafts());
    if (user) await signIn(user);
    await vi.waitUntil(() => selectSession(getState()), {interval: 1});

    return {
      dispatch,
      getState,
      subscribe: store.subscribe,
      signIn,
      drafts: () => selectDrafts(getState()),
      entry: id => selectDraftEntry(getState(), id),
      newDraft: (type, fields = {}) =>
        draftOf(type, {
          id: randomUUID(),
          owner: selectDraftOwner(getState()),
          salesperson: {id: selectSession(getState()).staff.id, name: 'Sam'},
          ...fields,
        }),
    };
  }

  return phone;
}
