import type {Draft} from '@stockslip/core/drafts/draft';
import {draftEvents} from './draftsReducer';
import {draftKey} from './draftStorage';
import type {PostingThunk} from './postOutcome';
import {selectDraftEntry} from './selectors';

/** Keeps edits and other steps away from a draft until this step ends. */
export const exclusively =
  (id: string, step: (draft: Draft) => PostingThunk): PostingThunk =>
  async (dispatch, getState) => {
    const entry = selectDraftEntry(getState(), id);
    if (!entry || entry.busy) return {kind: 'skipped'};
    const key = draftKey(entry.draft);
    dispatch(draftEvents.noted({key, busy: true, refused: undefined}));
    try {
      return await dispatch(step(entry.draft));
    } finally {
      dispatch(draftEvents.noted({key, busy: false}));
    }
  };
