import type {FieldProblems} from '@stockslip/core/checks/problems';
import {invalid, type ApiError} from '@stockslip/core/checks/refusal';
import {dayIn} from '@stockslip/core/dates/calendar';
import {drawsOnCard} from '@stockslip/core/drafts/checkout';
import type {Draft} from '@stockslip/core/drafts/draft';
import {keptRefusal} from '@stockslip/core/drafts/keptRefusal';
import {draftProblems, type EntryRules} from '@stockslip/core/drafts/request';
import {withTally} from '@stockslip/core/drafts/returns';
import {stamped, waitedSeconds} from '@stockslip/core/drafts/stamp';
import {asQueryResult, request} from '../../services/api';
import type {AppThunk} from '../../store/types';
import {selectSession} from '../session/selectors';
import type {Outlook} from '../waiting/outlook';
import {putDraft} from './draftActions';
import {draftEvents} from './draftsReducer';
import {draftKey} from './draftStorage';
import {exclusively} from './exclusively';
import type {PostingThunk} from './postOutcome';
import {send} from './sending';
import {afterLookUp} from './unanswered';

/** What the user has been asked about, and wants posted all the same. */
export interface Confirmed {
  exceedCreditLimit?: boolean;
  repeatReference?: boolean;
  /** With no signal, goods that the device shows too few of. */
  shortOfStock?: boolean;
  exceedOrder?: boolean;
}

interface PostOptions extends Confirmed {
  rules: EntryRules;
  priceProblems?(draft: Draft): Promise<FieldProblems>;
  outlook?(draft: Draft): Promise<Outlook>;
}

/** A draft that the server is known not to have. One that had waited goes on waiting. */
const unlocked = (draft: Draft): Draft => ({
  ...draft,
  sendState: draft.sendState === 'unsent' ? 'unsent' : 'waiting',
});

/** Takes the draft as it was before Post was tapped, so that a refused post leaves no date or time on it. */
const refuse =
  (draft: Draft, error: ApiError): PostingThunk =>
  async dispatch => {
    dispatch(
      draftEvents.noted({key: draftKey(draft), refused: {draft, error}}),
    );
    await dispatch(putDraft({...unlocked(draft), refusal: keptRefusal(error)}));
    return {kind: 'refused', error};
  };

/**
 * After being offline, a health check goes first: a post with no answer
 * would lock its draft, and the reply puts a wrong clock right.
 */
const isWorthSending =
  ({sendState}: Draft): AppThunk<Promise<boolean>> =>
  async (dispatch, getState, {network}) => {
    if (!network.isOnline() || getState().session.tooOld) return false;
    if (getState().session.reachable && sendState !== 'waiting') return true;
    return 'data' in (await asQueryResult(dispatch(request('health'))));
  };

/** While a linked return waited, another from its source may have moved its share by a cent. */
const withCurrentSource =
  (draft: Draft): AppThunk<Promise<Draft>> =>
  async dispatch => {
    const id = draft.source?.id;
    if (!id) return draft;
    return dispatch(request('listReturnable', {params: {id}})).then(
      ({tally}) => withTally(draft, id, tally),
      () => draft,
    );
  };

/** What the device can tell of a first Post that must do without the server. `objection` is what the user has not overruled. */
async function judgedAlone(draft: Draft, options: PostOptions) {
  const {exceedCreditLimit, shortOfStock} = options;
  const {balanceBefore, batches, shortage, overLimit} =
    (await options.outlook?.(draft)) ?? {};
  const unallowed = exceedCreditLimit ? undefined : overLimit;
  return {
    waited: {balanceBefore, batches, overLimit: exceedCreditLimit},
    objection: unallowed ?? (shortOfStock ? undefined : shortage),
    doubt: unallowed ?? shortage,
  };
}

const noteDoubt = (draft: Draft, error?: ApiError) =>
  draftEvents.noted({key: draftKey(draft), refused: error && {draft, error}});

const checkAndSend =
  (draft: Draft, options: PostOptions): PostingThunk =>
  async (dispatch, getState, {clock}) => {
    const session = selectSession(getState());
    if (!session || draft.handedOver) return {kind: 'skipped'};
    if (draft.sendState === 'conflict') return {kind: 'conflict'};

    const problems = {
      // A sale that waits has already happened, at its prices.
      ...(draft.sendState === 'unsent' &&
        options.priceProblems &&
        (await options.priceProblems(draft))),
      ...draftProblems(draft, options.rules),
    };
    if (Object.keys(problems).length > 0)
      return dispatch(refuse(draft, invalid(problems).body.error));

    const tappedAt = clock.phoneNow();
    const online = await dispatch(isWorthSending(draft));
    // Another till may have emptied the card, so spending it cannot wait.
    if (!online && draft.sendState === 'unsent' && drawsOnCard(draft))
      return dispatch(
        refuse(draft, invalid({paid: 'card_needs_signal'}).body.error),
      );
    const isFirst = draft.sendState === 'unsent';
    const alone = isFirst && !online && (await judgedAlone(draft, options));
    if (alone && alone.objection) {
      await dispatch(refuse(draft, alone.objection));
      return {kind: 'refused', error: alone.objection, foreseen: true};
    }
    const {timeZone, createdAt} = session.company;
    const today = dayIn(timeZone, clock.now());
    const firstDay = dayIn(timeZone, new Date(createdAt));
    const ready: Draft = {
      ...stamped(draft, {tappedAt, today, firstDay}),
      ...(alone && {waited: alone.waited}),
      ...(isFirst && online && {waited: undefined}),
      refusal: null,
      sendState: online ? 'unanswered' : 'waiting',
    };
    // Stored first, so that after a crash the very same request is sent again.
    if (!(await dispatch(putDraft(ready)))) {
      // Another tab has changed or posted it first.
      if (getState().drafts.entries[draftKey(draft)]?.draft !== ready)
        return {kind: 'skipped'};
      void dispatch(putDraft(unlocked(draft)));
      return {kind: 'storage_failed'};
    }
    if (alone) dispatch(noteDoubt(ready, alone.doubt));
    if (!online) return {kind: 'offline'};

    const hasWaited = ready.waitingSince === draft.waitingSince;
    const outcome = await dispatch(
      send(ready, {
        exceedCreditLimit: options.exceedCreditLimit ?? ready.waited?.overLimit,
        exceedOrder: options.exceedOrder,
        checkReference: !options.repeatReference,
        waitedSeconds: hasWaited
          ? waitedSeconds(ready, clock.phoneNow())
          : undefined,
      }),
    );
    if (outcome.kind === 'offline' && isFirst && options.outlook) {
      const {waited, doubt} = await judgedAlone(ready, options);
      await dispatch(putDraft({...ready, waited}));
      dispatch(noteDoubt(ready, doubt));
    }
    if (outcome.kind !== 'refused') return outcome;
    const updated = hasWaited
      ? await dispatch(withCurrentSource(draft))
      : draft;
    return dispatch(
      updated === draft
        ? refuse(draft, outcome.error)
        : checkAndSend(updated, options),
    );
  };

export const postDraft = (id: string, options: PostOptions) =>
  exclusively(id, draft => afterLookUp(draft, checkAndSend(draft, options)));
