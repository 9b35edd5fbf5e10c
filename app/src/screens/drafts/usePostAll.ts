import {useState} from 'react';
import type {PostOutcome} from '../../features/drafts/postOutcome';
import {
  selectPostingRun,
  selectQueue,
  type Queued,
} from '../../features/waiting/selectors';
import {usePostWaiting} from '../../features/waiting/usePostWaiting';
import {useAppSelector, useAppStore} from '../../store/hooks';

export interface PostResult {
  queued: Queued;
  /** Missing until its turn has come. */
  outcome?: PostOutcome;
}

/** Posts all that waits, and tries again what was refused. */
export function usePostAll() {
  const store = useAppStore();
  const {post} = usePostWaiting();
  const count = useAppSelector(state => selectQueue(state).length);
  const busy = useAppSelector(state => selectPostingRun(state) !== null);
  const [results, setResults] = useState<PostResult[]>();

  function postAll() {
    const queue = selectQueue(store.getState());
    setResults(queue.map(queued => ({queued})));
    return post(queue, (queued, outcome) =>
      setResults(before =>
        before?.map(one => (one.queued === queued ? {queued, outcome} : one)),
      ),
    );
  }

  return {count, busy, results, postAll, dismiss: () => setResults(undefined)};
}
