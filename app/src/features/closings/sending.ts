import {dayIn} from '@stockslip/core/dates/calendar';
import type {PostedDocument} from '@stockslip/core/documents/document';
import {keptRefusal} from '@stockslip/core/drafts/keptRefusal';
import {waitedSeconds} from '@stockslip/core/drafts/stamp';
import {request} from '../../services/api';
import {findDocument, rememberPosted} from '../../services/documentsApi';
import {asFailure, isRefusal, type Failure} from '../../services/failure';
import type {AppThunk, RootState} from '../../store/types';
import {draftPosted} from '../drafts/postedDraftsSlice';
import {selectDraftOwner} from '../drafts/selectors';
import {selectSession} from '../session/selectors';
import {
  closingDropped,
  closingKept,
  closingRefused,
  isStored,
  selectClosingsOf,
  type WaitingClosing,
  type WaitingDay,
  type WaitingSettlement,
} from './closingsSlice';

export const selectWaitingClosings = (state: RootState) =>
  selectClosingsOf(state, selectDraftOwner(state));

/** Gives the count that it goes by: of the cash, or of a van's goods. */
const post =
  (
    closing: WaitingClosing,
    waitedSeconds?: number,
  ): AppThunk<Promise<PostedDocument>> =>
  async dispatch => {
    if (!closing.van)
      return dispatch(
        request('closeDay', {body: {...closing.input, waitedSeconds}}),
      );
    const {id} = await dispatch(
      request('settleVan', {body: {...closing.input, waitedSeconds}}),
    );
    return dispatch(request('getDocument', {params: {id}}));
  };

const send =
  (
    closing: WaitingClosing,
    waited?: number,
  ): AppThunk<Promise<PostedDocument>> =>
  async dispatch => {
    dispatch(closingKept({...closing, sent: true, refusal: null}));
    const count = await dispatch(post(closing, waited));
    dispatch(draftPosted(count));
    dispatch(rememberPosted(count));
    dispatch(closingDropped(count.id));
    return count;
  };

const NOT_STORED: Failure = {code: 'not_stored', status: null};

/** A closing that a restart would lose is not said to wait. Its form stays, and sends the same id again. */
const leaveWaiting =
  (id: string): AppThunk<Promise<undefined>> =>
  async (dispatch, _getState, {storage, flushSlices}) => {
    await flushSlices();
    if (await isStored(storage, id)) return undefined;
    dispatch(closingDropped(id));
    throw NOT_STORED;
  };

type Stamped = 'owner' | 'day' | 'tappedAt' | 'sent' | 'refusal';
type NewClosing = Omit<WaitingDay, Stamped> | Omit<WaitingSettlement, Stamped>;

/** Gives the count, or nothing if it has to wait for a signal. A refusal or a failed save is thrown, and nothing is kept. */
export const closeDay =
  (entered: NewClosing): AppThunk<Promise<PostedDocument | undefined>> =>
  async (dispatch, getState, {clock, network}) => {
    const closing = {
      ...entered,
      owner: selectDraftOwner(getState())!,
      day: dayIn(selectSession(getState())!.company.timeZone, clock.now()),
      tappedAt: clock.phoneNow().toISOString(),
      sent: false,
    };
    const {id} = closing.input;
    if (!network.isOnline()) {
      dispatch(closingKept(closing));
      return dispatch(leaveWaiting(id));
    }
    try {
      return await dispatch(send(closing));
    } catch (error) {
      if (!isRefusal(asFailure(error))) return dispatch(leaveWaiting(id));
      dispatch(closingDropped(id));
      throw error;
    }
  };

/** It counts as of the first tap, and the server knows a repeat by its id. */
export const sendClosing =
  (closing: WaitingClosing): AppThunk<Promise<PostedDocument>> =>
  (dispatch, _getState, {clock}) =>
    dispatch(
      send(
        closing,
        waitedSeconds({waitingSince: closing.tappedAt}, clock.phoneNow()),
      ),
    ).catch((error: unknown) => {
      const refusal = asFailure(error);
      if (isRefusal(refusal))
        dispatch(
          closingRefused({id: closing.input.id, refusal: keptRefusal(refusal)}),
        );
      throw error;
    });

/** Gives its count, if the server turns out to have it. While that cannot be told, it throws and keeps the closing. */
export const discardClosing =
  ({
    input: {id},
    sent,
  }: WaitingClosing): AppThunk<Promise<PostedDocument | undefined>> =>
  async dispatch => {
    const posted = sent ? await dispatch(findDocument(id)) : undefined;
    if (posted) dispatch(draftPosted(posted));
    dispatch(closingDropped(id));
    return posted;
  };
