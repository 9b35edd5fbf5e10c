import {useCallback} from 'react';
import {useAppSelector, useAppStore} from '../../store/hooks';
import {selectDraft} from './selectors';

export const useDraft = (id: string) =>
  useAppSelector(state => selectDraft(state, id));

/** Lets a handler read the draft as it is just then, with no redraw when it changes. */
export function useDraftReader(id: string) {
  const store = useAppStore();
  return useCallback(() => selectDraft(store.getState(), id), [store, id]);
}
