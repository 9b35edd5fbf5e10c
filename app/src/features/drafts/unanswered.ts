import type {Draft} from '@stockslip/core/drafts/draft';
import {request} from '../../services/api';
import {asFailure} from '../../services/failure';
import type {AppThunk} from '../../store/types';
import {erase, putDraft} from './draftActions';
import {draftKey} from './draftStorage';
import {exclusively} from './exclusively';
import type {PostingThunk} from './postOutcome';
import {mayHaveArrived} from './sendOrder';
import {markConflict, send, successorId} from './sending';

/** Finds out what became of an unanswered post, and posts nothing new. */
const lookUp =
  (draft: Draft): PostingThunk =>
  async dispatch => {
    try {
      await dispatch(request('getDocument', {params: {id: draft.id}}));
    } catch (error) {
      const {code} = asFailure(error);
      if (code === 'forbidden') return dispatch(markConflict(draft));
      if (code !== 'not_found') return {kind: 'offline'};
      await dispatch(putDraft({...draft, sendState: 'waiting'}));
      return {kind: 'not_posted'};
    }
    // A document has this id. Sending the draft again makes the server say whether it is the same one.
    const outcome = await dispatch(send(draft));
    if (outcome.kind !== 'refused') return outcome;
    // Unlocked, the draft would seem never to have been posted, and be entered again.
    return outcome.error.code === 'rate_limited'
      ? {kind: 'offline'}
      : dispatch(markConflict(draft));
  };

/** The same for an order's draft, which has no document to be compared with. */
const lookUpOrder =
  (draft: Draft): PostingThunk =>
  async dispatch => {
    const arrived = await dispatch(mayHaveArrived(draft));
    if (arrived === undefined) return {kind: 'offline'};
    const outcome = arrived && (await dispatch(send(draft)));
    if (outcome && outcome.kind !== 'refused') return outcome;
    await dispatch(putDraft({...draft, sendState: 'waiting'}));
    return {kind: 'not_posted'};
  };

export const afterLookUp =
  (draft: Draft, next: PostingThunk): PostingThunk =>
  async dispatch => {
    if (draft.sendState !== 'unanswered') return dispatch(next);
    const outcome = await dispatch(
      (draft.ordering ? lookUpOrder : lookUp)(draft),
    );
    return outcome.kind === 'not_posted' ? dispatch(next) : outcome;
  };

/** Unlocks an unanswered draft, or confirms its document. */
export const settleDraft = (id: string) =>
  exclusively(id, draft =>
    afterLookUp(draft, async () => ({kind: 'not_posted'})),
  );

/** Gives a draft whose id is taken a new one. Resolves to that id, if the draft could be stored. */
export const reissueDraft =
  (draft: Draft): AppThunk<Promise<string | undefined>> =>
  async dispatch => {
    const id = successorId(draft, 'reissue');
    const reissued: Draft = {...draft, id, sendState: 'unsent'};
    const stored = await dispatch(putDraft(reissued));
    await dispatch(erase(draftKey(stored ? draft : reissued)));
    return stored ? id : undefined;
  };
