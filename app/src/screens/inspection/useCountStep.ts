import type {Draft} from '@stockslip/core/drafts/draft';
import type {Count} from '@stockslip/core/inspection/counting';
import {editDraft} from '../../features/drafts/draftActions';
import {selectDraft} from '../../features/drafts/selectors';
import {useAppStore} from '../../store/hooks';

/** A count, and the draft with it on. */
export type CountStep = (draft: Draft) => {draft: Draft; count: Count};

/** For a count that leaves the lines as they are. */
export const onSameLines =
  (countOn: (draft: Draft) => Count): CountStep =>
  draft => {
    const count = countOn(draft);
    const {inspection} = count.result === 'counted' ? count : draft;
    return {draft: {...draft, inspection}, count};
  };

/** Counts against the draft as it is now, since scans can outrun the screen. */
export function useCountStep(draftId: string) {
  const store = useAppStore();
  return (step: CountStep): Count => {
    const before = selectDraft(store.getState(), draftId);
    if (!before) return {result: 'not_on_order'};
    const {draft, count} = step(before);
    if (count.result === 'counted')
      store.dispatch(editDraft(draftId, () => draft));
    return count;
  };
}
