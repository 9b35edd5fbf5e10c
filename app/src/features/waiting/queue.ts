import type {Draft} from '@stockslip/core/drafts/draft';
import {asFailure, isRefusal} from '../../services/failure';
import type {AppThunk} from '../../store/types';
import type {WaitingClosing} from '../closings/closingsSlice';
import {sendClosing} from '../closings/sending';
import type {PostOutcome} from '../drafts/postOutcome';
import {runReached} from './postingRunSlice';
import {selectQueue, type Queued} from './selectors';

const postClosing =
  (closing: WaitingClosing): AppThunk<Promise<PostOutcome>> =>
  dispatch =>
    dispatch(sendClosing(closing)).then(
      document => ({kind: 'posted', document}),
      (thrown: unknown) => {
        const error = asFailure(thrown);
        return isRefusal(error) ? {kind: 'refused', error} : {kind: 'offline'};
      },
    );

const stopsTheRest = (outcome: PostOutcome) =>
  outcome.kind === 'offline' ||
  (outcome.kind === 'refused' && outcome.error.code === 'rate_limited');

export type OnOutcome = (queued: Queued, outcome: PostOutcome) => void;

const runs = new WeakMap<object, Promise<unknown>>();

/** Posts these one by one, after any run that is under way. A refusal holds nothing else up, but losing the signal does. */
export const postInTurn =
  (
    wanted: readonly Queued[],
    postDraft: (draft: Draft) => Promise<PostOutcome>,
    onOutcome?: OnOutcome,
  ): AppThunk<Promise<void>> =>
  (dispatch, getState, {client}) => {
    /** A draft can be changed or deleted before its turn. */
    async function post({id}: Queued): Promise<PostOutcome> {
      const now = selectQueue(getState()).find(queued => queued.id === id);
      if (!now) return {kind: 'skipped'};
      return now.draft
        ? postDraft(now.draft)
        : dispatch(postClosing(now.closing));
    }

    async function run() {
      let stopped = false;
      try {
        for (const [done, queued] of wanted.entries()) {
          if (!stopped) dispatch(runReached({done, all: wanted.length}));
          const outcome: PostOutcome = stopped
            ? {kind: 'offline'}
            : await post(queued);
          stopped = stopsTheRest(outcome);
          onOutcome?.(queued, outcome);
        }
      } finally {
        dispatch(runReached(null));
      }
    }

    const result = (runs.get(client) ?? Promise.resolve()).then(run, run);
    runs.set(client, result);
    return result;
  };
