import type {FieldProblems} from '@stockslip/core/checks/problems';
import {invalid, type ApiError} from '@stockslip/core/checks/refusal';
import {dayIn} from '@stockslip/core/dates/calendar';
import type {PostedDocument} from '@stockslip/core/documents/document';
import type {DocumentRequest} from '@stockslip/core/documents/input';
import {drawsOnCard} from '@stockslip/core/drafts/checkout';
import {restDraft} from '@stockslip/core/drafts/derived';
import {sameOwner, type Draft} from '@stockslip/core/drafts/draft';
import {keptRefusal} from '@stockslip/core/drafts/keptRefusal';
import {
  draftProblems,
  requestOf,
  type EntryRules,
} from '@stockslip/core/drafts/request';
import {withTally} from '@stockslip/core/drafts/returns';
import {stamped, waitedSeconds} from '@stockslip/core/drafts/stamp';
import {isShared} from '@stockslip/core/handover/exchanged';
import type {Order} from '@stockslip/core/orders/order';
import {jobOf} from '@stockslip/core/picking/drafts';
import {v5} from 'uuid';
import {asQueryResult, request} from '../../services/api';
import {rememberPosted} from '../../services/documentsApi';
import {asFailure, isRefusal} from '../../services/failure';
import {rememberOrder} from '../../services/ordersApi';
import type {AppThunk} from '../../store/types';
import {selectSession} from '../session/selectors';
import type {Outlook} from '../waiting/outlook';
import {withdrawSlip} from '../waiting/withdrawalsSlice';
import {erase, putDraft} from './draftActions';
import {draftEvents} from './draftsReducer';
import {draftKey} from './draftStorage';
import {unlessDelivered} from './postedElsewhere';
import {draftPosted} from './postedDraftsSlice';
import {selectDraftEntry, selectDraftOwner} from './selectors';
import {mayHaveArrived, sendOrder} from './sendOrder';

export type PostOutcome =
  /** `rest` is the new draft of what a partial inspection left out. */
  | {kind: 'posted'; document: PostedDocument; rest?: Draft}
  /** The draft was an order's, which is now saved. */
  | {kind: 'ordered'; order: Order}
  /** With `foreseen`, there is no signal, and the device's own figures say that the server will refuse it. */
  | {kind: 'refused'; error: ApiError; foreseen?: true}
  /** The server neither posted nor refused it, as far as is known. The draft is in the phone's storage. */
  | {kind: 'offline'}
  | {kind: 'conflict'}
  /** The phone's storage failed, so nothing was sent or deleted. */
  | {kind: 'storage_failed'}
  | {kind: 'not_posted'}
  | {kind: 'deleted'}
  /** The draft is gone, on another phone, or already being sent. */
  | {kind: 'skipped'};

/** The server has it, as a document or as an order. */
export const isAccepted = (outcome?: PostOutcome) =>
  outcome?.kind === 'posted' || outcome?.kind === 'ordered';

type PostingThunk = AppThunk<Promise<PostOutcome>>;

/** What the user has been asked about, and wants posted all the same. */
export interface Confirmed {
  exceedCreditLimit?: boolean;
  repeatReference?: boolean;
  /** With no signal, goods that the device shows too few of. */
  shortOfStock?: boolean;
  exceedOrder?: boolean;
}

export interface PostOptions extends Confirmed {
  rules: EntryRules;
  priceProblems?(draft: Draft): Promise<FieldProblems>;
  outlook?(draft: Draft): Promise<Outlook>;
}

/** Follows from the draft's own id, so that a step repeated after a crash makes no second draft. */
const successorId = (draft: Draft, purpose: 'rest' | 'reissue') =>
  v5(`stockslip:${purpose}:${draft.id}`, v5.URL);

/** Keeps edits and other steps away from a draft until this step ends. */
const exclusively =
  (id: string, step: (draft: Draft) => PostingThunk): PostingThunk =>
  async (dispatch, getState) => {
    const entry = selectDraftEntry(getState(), id);
    if (!entry || entry.busy) return {kind: 'skipped'};
    const key = draftKey(entry.draft);
    dispatch(draftEvents.noted({key, busy: true, refused: undefined}));
    try {
      return await dispatch(step(entry.draft));
    } finally {
      dispatch(draftEvents.noted({key, busy: false}));
    }
  };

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
const send =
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

const markConflict =
  (draft: Draft): PostingThunk =>
  async dispatch => {
    await dispatch(putDraft({...draft, sendState: 'conflict'}));
    return {kind: 'conflict'};
  };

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

const afterLookUp =
  (draft: Draft, next: PostingThunk): PostingThunk =>
  async dispatch => {
    if (draft.sendState !== 'unanswered') return dispatch(next);
    const outcome = await dispatch(
      (draft.ordering ? lookUpOrder : lookUp)(draft),
    );
    return outcome.kind === 'not_posted' ? dispatch(next) : outcome;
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

/** Unlocks an unanswered draft, or confirms its document. */
export const settleDraft = (id: string) =>
  exclusively(id, draft =>
    afterLookUp(draft, async () => ({kind: 'not_posted'})),
  );

export const deleteDraft = (id: string) =>
  exclusively(id, draft =>
    afterLookUp(draft, async dispatch => {
      const erased = await dispatch(erase(draftKey(draft)));
      if (erased) dispatch(withdrawSlip(draft, 'slip_deleted'));
      return {kind: erased ? 'deleted' : 'storage_failed'};
    }),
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
