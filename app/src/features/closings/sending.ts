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
    dispatch(orderPosted(count));
    dispatch(rememberPosted(count));
    dispatch(closingDropped(count.id));
    return count;
  };

type Stamped = 'owner' | 'day' | 'tappedAt' | 'sent' | 'refusal';
type NewClosing = Omit<WaitingDay, Stamped> | Omit<WaitingSettlement, Stamped>;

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
