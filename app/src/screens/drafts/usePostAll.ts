import {isWaiting, type Draft} from '@stockslip/core/drafts/draft';
import {inPostingOrder} from '@stockslip/core/drafts/stamp';
import {useState} from 'react';
import type {PostOutcome} from '../../features/drafts/posting';
import {selectDraft} from '../../features/drafts/selectors';
import {usePostDraft} from '../../features/drafts/usePosting';
import {useAppStore} from '../../store/hooks';

export interface PostResult {
  draft: Draft;
  /** Missing until its turn has come. */
  outcome?: PostOutcome;
}

export function usePostAll(drafts: readonly Draft[]) {
  const store = useAppStore();
  const postDraft = usePostDraft();
  const waiting = drafts.filter(isWaiting);
  const [results, setResults] = useState<PostResult[]>();

  /** The queue goes on behind a closed sheet, where a draft can be changed before its turn. */
  async function postIfWaiting({id}: Draft): Promise<PostOutcome> {
    const draft = selectDraft(store.getState(), id);
    return draft && isWaiting(draft) ? postDraft(draft) : {kind: 'skipped'};
  }

  async function postAll() {
    const queue = inPostingOrder(waiting);
    setResults(queue.map(draft => ({draft})));
    let offline = false;
    for (const draft of queue) {
      const outcome: PostOutcome = offline
        ? {kind: 'offline'}
        : await postIfWaiting(draft);
      offline = outcome.kind === 'offline';
      setResults(before =>
        before?.map(result =>
          result.draft === draft ? {draft, outcome} : result,
        ),
      );
    }
  }

  return {
    count: waiting.length,
    results,
    postAll,
    dismiss: () => setResults(undefined),
  };
}
