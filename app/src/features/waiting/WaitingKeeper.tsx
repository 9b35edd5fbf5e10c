import {useEffect} from 'react';
import {useOnline} from '../../hooks/useOnline';
import {useStableHandler} from '../../hooks/useStableHandler';
import {request} from '../../services/api';
import {asFailure, isRefusal} from '../../services/failure';
import {useAppSelector, useAppStore} from '../../store/hooks';
import {selectDraftOwner} from '../drafts/selectors';
import {selectPostingRun, selectSendable} from './selectors';
import {usePostWaiting} from './usePostWaiting';
import {selectUntoldOf, withdrawalTold} from './withdrawalsSlice';

/** Lets a signal that has only just come back settle. */
const FIRST_TRY_MS = 1000;
const NEXT_TRY_MS = 20_000;

/** Tries a job soon after it becomes due, and again now and then for as long as it stays so. */
function useWhileDue(due: unknown, job: () => Promise<unknown>) {
  const attempt = useStableHandler(job);
  useEffect(() => {
    if (!due) return undefined;
    let stopped = false;
    async function tryNow() {
      await attempt();
      if (!stopped) timer = setTimeout(tryNow, NEXT_TRY_MS);
    }
    let timer = setTimeout(tryNow, FIRST_TRY_MS);
    return () => {
      stopped = true;
      clearTimeout(timer);
    };
  }, [due, attempt]);
}

/** Once there is a signal, tells the server of withdrawn slips, and posts what waits if the device is set to. */
export function WaitingKeeper() {
  const store = useAppStore();
  const online = useOnline();
  const {post} = usePostWaiting();
  const postsNow = useAppSelector(
    state =>
      state.preferences.postsByItself && selectSendable(state).length > 0,
  );
  const untold = useAppSelector(state =>
    selectUntoldOf(state, selectDraftOwner(state)),
  );

  useWhileDue(online && postsNow, async () => {
    const state = store.getState();
    if (!selectPostingRun(state)) await post(selectSendable(state));
  });

  useWhileDue(online && untold, async () => {
    try {
      await store.dispatch(request('withdrawSlip', {body: untold!.body}));
    } catch (thrown) {
      const error = asFailure(thrown);
      if (!isRefusal(error) || error.code === 'rate_limited') return;
    }
    store.dispatch(withdrawalTold(untold!));
  });

  return null;
}
