import {getStoredState, KEY_PREFIX} from 'redux-persist';
import {draftKeyIn} from '../features/drafts/draftStorage';
import {followDraft} from '../features/drafts/otherTabs';
import {storedElsewhere} from './persisted';
import type {AppThunk} from './types';

/** Brings into this tab's store the draft or the settings that another has stored under `item`. */
export const followOtherTab =
  (item: string): AppThunk =>
  (dispatch, _getState, {storage, crashReports}) => {
    const draftKey = draftKeyIn(item);
    if (draftKey) return dispatch(followDraft(draftKey));
    if (!item.startsWith(KEY_PREFIX)) return;

    const key = item.slice(KEY_PREFIX.length);
    getStoredState({key, storage}).then(
      stored => stored && dispatch(storedElsewhere({key, stored})),
      error => crashReports.record({kind: 'storage_failed', error}),
    );
  };
