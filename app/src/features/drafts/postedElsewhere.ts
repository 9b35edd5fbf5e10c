import {createSelector} from '@reduxjs/toolkit';
import {
  MOST_NUMBERS_ASKED,
  type DocumentNumber,
} from '@stockslip/core/api/handover';
import type {Draft} from '@stockslip/core/drafts/draft';
import {
  afterExchange,
  isAsExchanged,
  isShared,
} from '@stockslip/core/handover/exchanged';
import {request, asQueryResult} from '../../services/api';
import type {AppThunk} from '../../store/types';
import {erase} from './draftActions';
import {draftKey} from './draftStorage';
import {draftPosted} from './postedDraftsSlice';
import {selectDraftEntry, selectDrafts} from './selectors';

/** The newest drafts that another phone may post, as the server is asked about them. */
export const selectSharedIds = createSelector([selectDrafts], drafts =>
  drafts
    .filter(isShared)
    .slice(0, MOST_NUMBERS_ASKED)
    .map(({id}) => id)
    .sort()
    .join(),
);

/**
 * Drops this phone's copy of a draft that has been posted, and resolves to it.
 * A copy that was changed here stays: Post then shows it beside the document.
 */
export const dropPosted =
  (document: DocumentNumber): AppThunk<Promise<Draft | undefined>> =>
  async (dispatch, getState) => {
    dispatch(draftPosted(document));
    const entry = selectDraftEntry(getState(), document.id);
    if (!entry || entry.busy || !isAsExchanged(entry.draft)) return undefined;
    const erased = await dispatch(erase(draftKey(entry.draft)));
    return erased ? entry.draft : undefined;
  };

/**
 * `rest` is the draft of what a partial delivery left out. Every phone that posts
 * the draft makes it with the same id, so another may have posted it already.
 */
export const unlessDelivered =
  (rest: Draft | undefined): AppThunk<Promise<Draft | undefined>> =>
  async dispatch => {
    if (!rest || !isShared(rest)) return rest;
    const found = await asQueryResult(
      dispatch(request('listDocumentNumbers', {query: {ids: rest.id}})),
    );
    const delivered = 'data' in found && found.data.items.length > 0;
    return delivered ? undefined : afterExchange(rest);
  };
