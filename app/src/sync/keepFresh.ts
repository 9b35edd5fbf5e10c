import {AppState} from 'react-native';
import {selectServerAddress} from '../features/session/selectors';
import {accessToken} from '../features/session/sessionActions';
import {api, TAGS} from '../services/api';
import type {AppThunk} from '../store/types';
import {oneAtATime} from './oneAtATime';
import type {Puller} from './puller';

const RETRY_MS = 5000;
/** Covers a live connection that a proxy blocks, or that died without a word. */
const RECHECK_MS = 60_000;
/** A busy shop changes several times a second, and open reports are costly to work out again. */
const REFETCH_GAP_MS = 1000;

/**
 * Brings the copy, the session and whatever screens have asked of the server up
 * to date whenever something may have changed. Returns a function that stops it.
 */
export const keepFresh =
  (puller: Puller): AppThunk<() => void> =>
  (dispatch, getState, {live, network}) => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    let connected = false;
    let stopped = false;

    const refetchQueries = oneAtATime(async () => {
      if (stopped) return;
      dispatch(api.util.invalidateTags([...TAGS]));
      await new Promise<void>(resolve => setTimeout(resolve, REFETCH_GAP_MS));
    });

    async function pull() {
      await puller.pull();
      clearTimeout(timer);
      if (!stopped)
        timer = setTimeout(
          recheck,
          puller.status().error ? RETRY_MS : RECHECK_MS,
        );
    }

    async function recheck() {
      const mayHaveMissed = !connected || puller.status().error;
      await pull();
      if (mayHaveMissed && !puller.status().error) await refetchQueries();
    }

    function refresh() {
      void pull();
      void refetchQueries();
    }

    void pull();
    const closeLive = live.open({
      address: selectServerAddress(getState()),
      getToken: () => dispatch(accessToken()),
      onChanged: refresh,
      onConnect() {
        connected = true;
        refresh();
      },
      onDisconnect() {
        connected = false;
        // The pull finds out why: no signal, an expired token, or a sign-in that the owner ended.
        void pull();
      },
    });
    const ignoreNetwork = network.subscribe(online => online && refresh());
    const waking = AppState.addEventListener(
      'change',
      state => state === 'active' && refresh(),
    );

    return () => {
      stopped = true;
      clearTimeout(timer);
      closeLive();
      ignoreNetwork();
      waking.remove();
    };
  };
