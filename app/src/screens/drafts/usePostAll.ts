import type {Draft} from '@stockslip/core/drafts/draft';
import {useState} from 'react';
import type {Outcome} from '../../features/drafts/posting';
import {usePostDraft} from '../../features/drafts/usePosting';

export interface PostResult {
  draft: Draft;
  /** Missing until its turn has come. */
  outcome?: Outcome;
}

const isWaiting = ({sendState, handedOver}: Draft) =>
  !handedOver && (sendState === 'waiting' || sendState === 'unanswered');

/** Takes the drafts as they are listed, newest first. */
export function usePostAll(drafts: readonly Draft[]) {
  const postDraft = usePostDraft();
  const waiting = drafts.filter(isWaiting);
  const [results, setResults] = useState<PostResult[]>();

  async function postAll() {
    // Oldest first, so that goods are bought before they are sold.
    const queue = [...waiting].reverse();
    setResults(queue.map(draft => ({draft})));
    let offline = false;
    for (const draft of queue) {
      const outcome: Outcome = offline
        ? {kind: 'offline'}
        : await postDraft(draft);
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
