import {isLocked, type Draft} from '@stockslip/core/drafts/draft';
import type {AppThunk} from '../../store/types';
import {draftEvents, type DraftEntry} from './draftsReducer';
import {queued, readDraft} from './draftStorage';

const WHILE_BUSY_MS = 200;

/**
 * Of two tabs' changes to one draft, the later edit stands, and Post counts for
 * more than a renamed product. A draft that has been sent or handed over stays so.
 */
function outranks({draft, save, busy}: DraftEntry, stored: Draft) {
  if (save === 'saved' || isLocked(stored)) return false;
  return busy
    ? draft.savedAt >= stored.savedAt
    : draft.savedAt > stored.savedAt;
}

/** Takes a draft as another tab has left it. Resolves to false if this tab's unsaved change stands instead. */
export const takeStored =
  (key: string): AppThunk<Promise<boolean>> =>
  async (dispatch, getState, {storage}) => {
    const stored = await readDraft(storage, key);
    const entry = getState().drafts.entries[key];
    if (stored && entry && outranks(entry, stored)) return false;
    dispatch(stored ? draftEvents.reread(stored) : draftEvents.removed(key));
    return true;
  };

/** Shows here what another tab of the browser has done to a draft. */
export const followDraft =
  (key: string): AppThunk =>
  (dispatch, getState, {storage, crashReports}) => {
    queued(storage, async () => {
      // Reading it now would let the step that is under way write over it unawares.
      if (getState().drafts.entries[key]?.busy)
        setTimeout(() => dispatch(followDraft(key)), WHILE_BUSY_MS);
      else await dispatch(takeStored(key));
    }).catch(error => crashReports.record({kind: 'storage_failed', error}));
  };
