import type {PostedDocument} from '@stockslip/core/documents/document';
import type {DocumentRequest} from '@stockslip/core/documents/input';
import {restDraft} from '@stockslip/core/drafts/derived';
import {sameOwner, type Draft} from '@stockslip/core/drafts/draft';
import {requestOf} from '@stockslip/core/drafts/request';
import {isShared} from '@stockslip/core/handover/exchanged';
import type {Order} from '@stockslip/core/orders/order';
import {jobOf} from '@stockslip/core/picking/drafts';
import {v5} from 'uuid';
import {request} from '../../services/api';
import {rememberPosted} from '../../services/documentsApi';
import {asFailure, isRefusal} from '../../services/failure';
import {rememberOrder} from '../../services/ordersApi';
import {erase, putDraft} from './draftActions';
import {draftEvents} from './draftsReducer';
import {draftKey} from './draftStorage';
import type {PostingThunk} from './postOutcome';
import {unlessDelivered} from './postedElsewhere';
import {draftPosted} from './postedDraftsSlice';
import {selectDraftOwner} from './selectors';
import {sendOrder} from './sendOrder';

/** Follows from the draft's own id, so that a step repeated after a crash makes no second draft. */
export const successorId = (draft: Draft, purpose: 'rest' | 'reissue') =>
  v5(`stockslip:${purpose}:${draft.id}`, v5.URL);

const confirm =
  (draft: Draft, document: PostedDocument): PostingThunk =>
  async (dispatch, getState) => {
    if (isShared(draft) || draft.waited || document.waitedSince)
      dispatch(draftPosted(document));
    const rest = await dispatch(
      unlessDelivered(restDraft(draft, successorId(draft, 'rest'))),
    );
    const restIsSafe =
      !rest ||
      draftKey(rest) in getState().drafts.entries ||
      (await dispatch(putDraft(rest)));

    dispatch(rememberPosted(document));
    // Whatever stays in storage is marked unanswered, and is confirmed again after a restart.
    if (restIsSafe) await dispatch(erase(draftKey(draft)));
    dispatch(draftEvents.removed(draftKey(draft)));
    return {kind: 'posted', document, rest};
  };

const confirmOrder =
  (draft: Draft, order: Order): PostingThunk =>
  async dispatch => {
    dispatch(rememberOrder(order));
    await dispatch(erase(draftKey(draft)));
    dispatch(draftEvents.removed(draftKey(draft)));
    return {kind: 'ordered', order};
  };

export const markConflict =
  (draft: Draft): PostingThunk =>
  async dispatch => {
    await dispatch(putDraft({...draft, sendState: 'conflict'}));
    return {kind: 'conflict'};
  };

/** Sent with a draft but not stored in it. The server ignores these when it checks for a repeat. */
type SendOptions = Pick<
  DocumentRequest,
  'exceedCreditLimit' | 'exceedOrder' | 'checkReference' | 'waitedSeconds'
>;

/** A picking list's transfer takes its orders along. */
function sendDocument(draft: Draft, options?: SendOptions) {
  const body = {...requestOf(draft), ...options};
  const orderIds = draft.picking?.orders.map(({id}) => id);
  return jobOf(draft) === 'load' && orderIds?.length
    ? request('loadOrders', {body: {transfer: body, orderIds}})
    : request('postDocument', {body});
}

/** Sends a draft that is already stored as unanswered. */
export const send =
  (draft: Draft, options?: SendOptions): PostingThunk =>
  async (dispatch, getState, {crashReports}) => {
    const user = selectDraftOwner(getState());
    if (!user || !sameOwner(user, draft.owner)) return {kind: 'skipped'};

    let saved: PostedDocument | Order;
    try {
      saved = draft.ordering
        ? await dispatch(sendOrder(draft))
        : await dispatch(sendDocument(draft, options));
    } catch (error) {
      const failure = asFailure(error);
      crashReports.record({kind: 'post_failed', status: failure.status});
      if (!isRefusal(failure)) return {kind: 'offline'};
      if (failure.code === 'id_reused' && !draft.ordering)
        return dispatch(markConflict(draft));
      return {kind: 'refused', error: failure};
    }
    return dispatch(
      'kind' in saved ? confirmOrder(draft, saved) : confirm(draft, saved),
    );
  };
