import type {Draft} from '@stockslip/core/drafts/draft';
import {neededBefore} from '@stockslip/core/waiting/precedence';
import {useDevices} from '../../devices/useDevices';
import {useAppStore} from '../../store/hooks';
import {usePull} from '../../sync/useSync';
import {usePostDraft} from '../drafts/usePosting';
import {postInTurn, type OnOutcome} from './queue';
import {selectSendable, type Queued} from './selectors';

export function usePostWaiting() {
  const store = useAppStore();
  const {network} = useDevices();
  const postDraft = usePostDraft();
  const pull = usePull();

  async function post(queue: readonly Queued[], onOutcome?: OnOutcome) {
    await store.dispatch(postInTurn(queue, postDraft, onOutcome));
    void pull();
  }

  return {
    post,

    /** With a signal, sends the waiting documents that a draft builds on. */
    async postNeededBy(draft: Draft) {
      const state = store.getState();
      if (!network.isOnline() || !state.session.reachable) return;
      const queue = selectSendable(state);
      const waiting = queue.flatMap(queued => queued.draft ?? []);
      const needed = new Set(neededBefore(draft, waiting));
      if (needed.size > 0)
        await post(queue.filter(one => one.draft && needed.has(one.draft)));
    },
  };
}
