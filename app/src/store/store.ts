import {configureStore} from '@reduxjs/toolkit';
import {persistStore} from 'redux-persist';
import {sessionSlice} from '../features/session/sessionSlice';
import {ANSWER, createAnswers} from '../services/answers';
import {api, type ThunkExtra} from '../services/api';
import {createClient, type Client} from '../services/client';
import {followOtherTab} from './followOtherTab';
import {rootReducer} from './rootReducer';

const {signedIn, signedOut, reached, compared} = sessionSlice.actions;

/** Makes the store, and starts reading back what the phone has kept. */
export function openStore(
  devices: Omit<ThunkExtra, 'client' | 'answers' | 'flushSlices'>,
) {
  const client: Client = createClient(devices, {
    signedIn(who) {
      const {roleLosses} = store.getState().session;
      store.dispatch(signedIn(who));
      // A query that is refused when asked again would keep its last answer.
      if (store.getState().session.roleLosses > roleLosses)
        store.dispatch(api.util.resetApiState());
    },
    signedOut(how) {
      store.dispatch(signedOut(how));
      store.dispatch(api.util.resetApiState());
      devices.sqlite
        .deleteAll?.()
        .catch(error =>
          devices.crashReports.record({kind: 'storage_failed', error}),
        );
    },
    replaced() {
      store.dispatch(api.util.resetApiState());
    },
    reached(reachable) {
      if (reachable !== store.getState().session.reachable)
        store.dispatch(reached(reachable));
    },
    compared(tooOld) {
      if (tooOld !== store.getState().session.tooOld)
        store.dispatch(compared(tooOld));
    },
  });

  const extraArgument: ThunkExtra = {
    ...devices,
    client,
    answers: createAnswers(keys => {
      store.dispatch(
        api.util.invalidateTags(keys.map(id => ({type: ANSWER, id}))),
      );
    }),
    flushSlices: (): Promise<unknown> => persistor.flush(),
  };
  const store = configureStore({
    reducer: rootReducer(devices.storage),
    // Both checks walk the whole state on every key press, and a draft may have 5,000 lines.
    middleware: defaults =>
      defaults({
        thunk: {extraArgument},
        immutableCheck: false,
        serializableCheck: false,
      }).concat(api.middleware),
  });

  devices.storage.watch?.(item => store.dispatch(followOtherTab(item)));
  void client.restore();
  const persistor = persistStore(store);
  return {store, persistor};
}

export type AppStore = ReturnType<typeof openStore>['store'];
