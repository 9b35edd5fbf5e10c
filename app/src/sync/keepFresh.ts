import type {Push} from '@stockslip/core/api/sync';
import type {AppStateStatic} from 'react-native';
import {selectServerAddress} from '../features/session/selectors';
import {accessToken} from '../features/session/sessionActions';
import {takeWarningCounts} from '../services/warningsApi';
import type {AppThunk} from '../store/types';
import {oneAtATime} from './oneAtATime';
import {isOutdatedBy} from './outdated';
import type {Puller} from './puller';

const RETRY_MS = 5000;
/** Covers a live connection that a proxy blocks. */
const UNHEARD_MS = 60_000;
/** Covers a change that no server was told of. */
export const RECHECK_MS = 5 * 60_000;
/** A busy shop changes several times a second, and open reports are costly to work out again. */
const REFETCH_GAP_MS = 1000;

export type Foreground = Pick<
  AppStateStatic,
  'currentState' | 'addEventListener'
>;

/**
 * Brings the copy, the session and whatever screens have asked of the server up
 * to date whenever something may have changed. Returns a function that stops it.
 */
export const keepFresh =
  (puller: Puller, appState: Foreground): AppThunk<() => void> =>
  (dispatch, getState, {live, network, answers}) => {
    const outdated = new Set<string>();
    let timer: ReturnType<typeof setTimeout> | undefined;
    let connected = false;
    let stopped = false;

    const refetch = oneAtATime(async () => {
      // Coming to the foreground asks for everything.
      if (stopped || appState.currentState === 'background') return;
      answers.outdate([...outdated]);
      outdated.clear();
      await new Promise<void>(resolve => setTimeout(resolve, REFETCH_GAP_MS));
    });

    /** All the answers, or those that a push bears on. */
    function outdate(push?: Push) {
      for (const [key, answer] of Object.entries(getState().api.queries))
        if (answer && (!push || isOutdatedBy(push, answer))) outdated.add(key);
      if (outdated.size > 0) void refetch();
    }

    async function pull() {
      await puller.pull();
      clearTimeout(timer);
      const usual = connected ? RECHECK_MS : UNHEARD_MS;
      if (!stopped)
        timer = setTimeout(recheck, puller.status().error ? RETRY_MS : usual);
    }

    async function recheck() {
      const mayHaveMissed = !connected || puller.status().error;
      await pull();
      if (mayHaveMissed && !puller.status().error) outdate();
    }

    function refresh() {
      void pull();
      outdate();
    }

    async function onPush(push: Push) {
      dispatch(takeWarningCounts(push.warnings));
      outdate(push);
      if (!(await puller.take(push))) await pull();
    }

    void pull();
    const closeLive = live.open({
      address: selectServerAddress(getState()),
      getToken: () => dispatch(accessToken()),
      onChanged: refresh,
      onPush,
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
    const waking = appState.addEventListener(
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
