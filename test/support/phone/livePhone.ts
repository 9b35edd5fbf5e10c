import axios from 'axios';
import {EventEmitter} from 'node:events';
import {Agent} from 'node:http';
import {socketLive} from '../../../app/src/devices/socketLive';
import {loadDrafts} from '../../../app/src/features/drafts/draftActions';
import {api} from '../../../app/src/services/api';
import '../../../app/src/services/companyApi';
import '../../../app/src/services/documentsApi';
import '../../../app/src/services/reportsApi';
import {openStore} from '../../../app/src/store/store';
import {openCopy} from '../../../app/src/sync/openCopy';
import {memoryStorage} from '../memoryStorage';

const FOREGROUND = {
  currentState: 'active',
  addEventListener: () => ({remove() {}}),
};

/**
 * The app's own store, client, live connection and syncing, without its screens.
 * `deliver` stands between the connection and the app, and may lose or delay a push.
 */
export async function livePhone(
  {url, tokens},
  catalogue,
  deliver = (push, onPush) => onPush(push),
) {
  const requests = [];
  const failures = [];
  const httpAgent = new Agent({keepAlive: true});
  const http = axios.create({proxy: false, httpAgent});
  http.interceptors.request.use(config => (requests.push(config.url), config));
  let onConnected;
  const connected = new Promise(resolve => (onConnected = resolve));

  const {store} = openStore({
    http,
    secureStore: memoryStorage(),
    storage: memoryStorage(),
    clock: {now: () => new Date()},
    network: {isOnline: () => true, subscribe: () => () => {}},
    sqlite: {},
    crashReports: {record: ({error}) => failures.push(error)},
    live: {
      open: options =>
        socketLive.open({
          ...options,
          onPush: push => deliver(push, options.onPush),
          onConnect() {
            options.onConnect();
            onConnected();
          },
        }),
    },
  });
  const {dispatch, getState} = store;
  const {answers, client} = dispatch((_dispatch, _getState, extra) => extra);
  await dispatch(loadDrafts());
  await client.begin(url, tokens);

  /** Holds queries, each as `[endpoint, argument]`, as a screen's hooks do. */
  async function openScreen(...queries) {
    const events = new EventEmitter();
    let focused = true;
    const holder = {
      isFocused: () => focused,
      addListener: (event, listener) => (events.on(event, listener), () => {}),
    };
    await Promise.all(
      queries.map(([endpoint, argument]) => {
        const asking = dispatch(api.endpoints[endpoint].initiate(argument));
        answers.hold(asking.queryCacheKey, holder);
        return asking.unwrap();
      }),
    );
    const reads = queries.map(([endpoint, argument]) =>
      api.endpoints[endpoint].select(argument),
    );
    return {
      shows: (index = 0) => reads[index](getState()).data,
      cover: () => void (focused = false),
      uncover() {
        focused = true;
        events.emit('focus');
      },
    };
  }

  const shell = await openScreen(['me'], ['warningCounts']);
  const {company, staff} = shell.shows();
  const owner = {address: url, companyId: company.id, staffId: staff.id};
  let copy;
  const closeCopy = dispatch(
    openCopy(store, owner, catalogue, FOREGROUND, opened => (copy = opened)),
  );
  await connected;

  return {
    ...copy,
    store,
    requests,
    failures,
    openScreen,
    me: () => shell.shows(0),
    warnings: () => shell.shows(1),
    isIdle: () => dispatch(api.util.getRunningQueriesThunk()).length === 0,
    close() {
      closeCopy();
      dispatch(api.util.resetApiState());
      httpAgent.destroy();
    },
  };
}
