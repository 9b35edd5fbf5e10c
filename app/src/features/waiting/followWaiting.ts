import {createSelector} from '@reduxjs/toolkit';
import type {Draft} from '@stockslip/core/drafts/draft';
import {firstTapped} from '@stockslip/core/drafts/stamp';
import {isShared} from '@stockslip/core/handover/exchanged';
import {canPost} from '@stockslip/core/roles/permissions';
import {
  closingEffects,
  effectsOf,
  settlementEffects,
} from '@stockslip/core/waiting/effects';
import {hasHappened} from '@stockslip/core/waiting/withdrawals';
import {shallowEqual} from 'react-redux';
import {findDocument} from '../../services/documentsApi';
import type {AppStore} from '../../store/store';
import type {RootState} from '../../store/types';
import type {Catalogue} from '../../sync/catalogue';
import type {Waiting} from '../../sync/copyWriter';
import type {WatchPosts} from '../../sync/waiting';
import {selectWaitingClosings} from '../closings/sending';
import {draftPosted} from '../drafts/postedDraftsSlice';
import {selectDraftEntries, selectDraftsLoad} from '../drafts/selectors';
import {selectSession} from '../session/selectors';
import {selectPostingRun} from './selectors';

const selectPostedIds = createSelector(
  (state: RootState) => state.postedDrafts.latest,
  latest => new Set(latest.map(({id}) => id)),
);

const isQuiet = (state: RootState) =>
  selectDraftsLoad(state) !== 'loading' &&
  !selectPostingRun(state) &&
  !selectDraftEntries(state).some(({busy}) => busy);

/** Keeps the copy's rows in step with the documents that wait on this device. */
export function followWaiting(
  store: Pick<AppStore, 'getState' | 'dispatch' | 'subscribe'>,
  catalogue: Catalogue,
  onFailure: (error: unknown) => void,
) {
  const {getState, dispatch} = store;
  const staffId = selectSession(getState())?.staff.id;
  let drafts: Draft[] = [];
  let counted = new Set<string>();
  /** How many of the counted documents have been posted. */
  let landings = 0;
  let seen: unknown[] = [];
  let stored: unknown[] = [];

  async function effectsOfDraft(draft: Draft) {
    const {delivers, lines, warehouse} = draft;
    const productIds = lines.map(line => line.productId);
    const held = await catalogue.heldOf(productIds, warehouse?.id);
    const [order] = delivers ? await catalogue.orders({id: delivers.id}) : [];
    const roles = selectSession(getState())?.staff.roles ?? [];
    // Only those who take money keep bills.
    return effectsOf(draft, held, order).filter(
      ({on}) => on !== 'bills' || canPost(roles, 'receipt'),
    );
  }

  function follow() {
    const state = getState();
    if (selectDraftsLoad(state) === 'loading') return;
    if (selectSession(state)?.staff.id !== staffId) return;
    const entries = selectDraftEntries(state);
    const closings = selectWaitingClosings(state);
    const posted = selectPostedIds(state);
    if (shallowEqual(seen, [entries, closings, posted])) return;
    seen = [entries, closings, posted];

    // A sale that is posted at the first try never waits, and costs the copy nothing.
    drafts = entries.flatMap(({draft, busy}) => {
      const isFirstTry =
        busy && draft.sendState === 'unanswered' && !counted.has(draft.id);
      return hasHappened(draft) && !isFirstTry && !draft.ordering ? draft : [];
    });
    const waiting: Waiting[] = [
      ...drafts.map(draft => ({
        id: draft.id,
        since: firstTapped(draft),
        version: draft.savedAt,
        effects: () => effectsOfDraft(draft),
      })),
      ...closings.map(({input, tappedAt}) => ({
        id: input.id,
        since: tappedAt,
        version: tappedAt,
        effects: async () =>
          'lines' in input ? settlementEffects(input) : closingEffects(input),
      })),
    ].filter(({id}) => !posted.has(id));

    for (const id of counted) if (posted.has(id)) landings++;
    counted = new Set(waiting.map(({id}) => id));
    const versions = [staffId, ...waiting.map(one => one.id + one.version)];
    if (shallowEqual(stored, versions)) return;
    stored = versions;
    catalogue
      .countWaiting(waiting, id => posted.has(id))
      .catch((error: unknown) => {
        seen = stored = [];
        onFailure(error);
      });
  }

  const untilQuiet = () =>
    new Promise<void>(resolve => {
      if (isQuiet(getState())) return resolve();
      const ignore = store.subscribe(() => {
        if (!isQuiet(getState())) return;
        ignore();
        resolve();
      });
    });

  /** Asks after the documents whose reply was lost, and those that another device may have posted. */
  async function findPosted() {
    const unsure = [
      ...drafts.flatMap(draft =>
        draft.sendState === 'unanswered' || isShared(draft) ? draft.id : [],
      ),
      ...selectWaitingClosings(getState()).flatMap(({input, sent}) =>
        sent ? input.id : [],
      ),
    ].filter(id => counted.has(id));
    for (const id of unsure) {
      const document = await dispatch(findDocument(id));
      if (document) dispatch(draftPosted(document));
    }
  }

  const watchPosts: WatchPosts = () => {
    const before = landings;
    return async () => {
      await untilQuiet();
      await findPosted();
      return landings === before;
    };
  };

  follow();
  return {watchPosts, stop: store.subscribe(follow)};
}
