import {dayIn} from '@stockslip/core/dates/calendar';
import type {PostedDocument} from '@stockslip/core/documents/document';
import {waitedSeconds} from '@stockslip/core/drafts/stamp';
import {request} from '../../services/api';
import {rememberPosted} from '../../services/documentsApi';
import {asFailure, isRefusal} from '../../services/failure';
import type {AppThunk, RootState} from '../../store/types';
import {orderPosted} from '../drafts/postedOrdersSlice';
import {selectDraftOwner} from '../drafts/selectors';
import {selectSession} from '../session/selectors';
import {
  closingDropped,
  closingKept,
  closingRefused,
  selectClosingsOf,
  type WaitingClosing,
} from './closingsSlice';

export const selectWaitingClosings = (state: RootState) =>
  selectClosingsOf(state, selectDraftOwner(state));

const send =
  (
    closing: WaitingClosing,
    waited?: number,
  ): AppThunk<Promise<PostedDocument>> =>
  async dispatch => {
    dispatch(closingKept({...closing, sent: true, refusal: null}));
    const body = {...closing.input, waitedSeconds: waited};
    const count = await dispatch(request('closeDay', {body}));
    dispatch(orderPosted(count));
    dispatch(rememberPosted(count));
    dispatch(closingDropped(body.id));
    return count;
  };

type NewClosing = Omit<
  WaitingClosing,
  'owner' | 'day' | 'tappedAt' | 'sent' | 'refusal'
>;

/** Gives the count, or nothing if it has to wait for a signal. A refusal is thrown, and nothing is kept. */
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
    if (!network.isOnline()) return void dispatch(closingKept(closing));
    try {
      return await dispatch(send(closing));
    } catch (error) {
      if (!isRefusal(asFailure(error))) return undefined;
      dispatch(closingDropped(closing.input.id));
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
        dispatch(closingRefused({id: closing.input.id, refusal}));
      throw error;
    });

/** Gives its count, if the server turns out to have it. While that cannot be told, it throws and keeps the closing. */
export const discardClosing =
  ({
    input: {id},
    sent,
  }: WaitingClosing): AppThunk<Promise<PostedDocument | undefined>> =>
  async dispatch => {
    const posted = sent
      ? await dispatch(request('getDocument', {params: {id}})).catch(
          (error: unknown) => {
            const {code} = asFailure(error);
            if (code === 'not_found' || code === 'forbidden') return undefined;
            throw error;
          },
        )
      : undefined;
    if (posted) dispatch(orderPosted(posted));
    dispatch(closingDropped(id));
    return posted;
  };
