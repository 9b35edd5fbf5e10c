import {createSelector} from '@reduxjs/toolkit';
import {isWaiting, type Draft} from '@stockslip/core/drafts/draft';
import {firstTapped} from '@stockslip/core/drafts/stamp';
import {compareText} from '@stockslip/core/text/compare';
import {shallowEqual} from 'react-redux';
import type {RootState} from '../../store/types';
import type {WaitingClosing} from '../closings/closingsSlice';
import {selectWaitingClosings} from '../closings/sending';
import type {DraftEntry} from '../drafts/draftsReducer';
import {
  selectDraftCount,
  selectDraftEntries,
  selectWaitingCount,
} from '../drafts/selectors';

/** Something that happened on this device, and that the server may not have. */
export type Queued = {id: string; since: string; refused: boolean} & (
  | {draft: Draft; closing?: undefined}
  | {closing: WaitingClosing; draft?: undefined}
);

/** Keeps its identity while some other draft is being written. */
const draftsWhere = (holds: (entry: DraftEntry) => boolean) =>
  createSelector(
    [selectDraftEntries],
    entries => entries.filter(holds).map(({draft}) => draft),
    {memoizeOptions: {resultEqualityCheck: shallowEqual}},
  );

/** A post that is under way for the first time has not waited. */
const selectWaitingDrafts = draftsWhere(
  ({draft, busy}) => isWaiting(draft) && (!busy || draft.waited !== undefined),
);

/** Being asked to slow down is no fault of the document's. */
const isRefused = ({refusal}: Pick<Draft | WaitingClosing, 'refusal'>) =>
  Boolean(refusal) && refusal?.code !== 'rate_limited';

/** All that waits to be posted, in the order in which it happened. */
export const selectQueue = createSelector(
  [selectWaitingDrafts, selectWaitingClosings],
  (drafts, closings): Queued[] =>
    [
      ...drafts.map(draft => ({
        id: draft.id,
        since: firstTapped(draft),
        refused: isRefused(draft),
        draft,
      })),
      ...closings.map(closing => ({
        id: closing.input.id,
        since: closing.tappedAt,
        refused: isRefused(closing),
        closing,
      })),
    ].sort((a, b) => compareText(a.since, b.since)),
);

export const selectSendable = createSelector([selectQueue], queue =>
  queue.filter(({refused}) => !refused),
);

/** It once waited, and now nothing will post it until someone opens it. */
const selectStalled = draftsWhere(
  ({draft: {waitingSince, handedOver, sendState}}) =>
    Boolean(waitingSince) &&
    !handedOver &&
    (sendState === 'unsent' || sendState === 'conflict'),
);

/** What was refused, or was changed and not posted again. */
export const selectTroubled = createSelector(
  [selectQueue, selectStalled],
  (queue, stalled): Pick<Queued, 'draft' | 'closing'>[] => [
    ...stalled.map(draft => ({draft})),
    ...queue.filter(({refused}) => refused),
  ],
);

/** Whether anything is kept on this device alone: a draft, a closing or a van's settlement. */
export const selectHasUnposted = (state: RootState) =>
  selectDraftCount(state) + selectWaitingClosings(state).length > 0;

/** Whether any of that has had Post tapped, and waits to be sent. */
export const selectHasWaiting = (state: RootState) =>
  selectWaitingCount(state) + selectWaitingClosings(state).length > 0;

export const selectPostingRun = (state: RootState) => state.postingRun;
