import {
  isBlank,
  isLocked,
  lineCount,
  type Draft,
} from '@stockslip/core/drafts/draft';
import {stampAfterEdit} from '@stockslip/core/drafts/stamp';
import {afterExchange} from '@stockslip/core/handover/exchanged';
import {inspectionAfterEdit} from '@stockslip/core/inspection/reopen';
import {postsDraft} from '@stockslip/core/roles/ownPlaces';
import {shallowEqual} from 'react-redux';
import {ChangedElsewhere} from '../../devices/storage';
import type {AppThunk} from '../../store/types';
import {selectSession} from '../session/selectors';
import {withdrawSlip} from '../waiting/withdrawalsSlice';
import {draftEvents} from './draftsReducer';
import {
  draftKey,
  eraseDraft,
  queued,
  readDrafts,
  writeDraft,
} from './draftStorage';
import {takeStored} from './otherTabs';
import {selectDraft, selectDraftEntry} from './selectors';

/** Reads the stored drafts that are not open yet. */
export const loadDrafts =
  (): AppThunk<Promise<void>> =>
  (dispatch, getState, {storage, crashReports}) =>
    queued(storage, async () => {
      try {
        const isNew = (key: string) => !getState().drafts.entries[key];
        dispatch(draftEvents.loaded(await readDrafts(storage, isNew)));
      } catch (error) {
        crashReports.record({kind: 'storage_failed', error});
        dispatch(draftEvents.loadFailed());
      }
    });

const write =
  (key: string): AppThunk<Promise<boolean>> =>
  async (dispatch, getState, {storage}) => {
    const entry = getState().drafts.entries[key];
    if (!entry) return false;
    if (entry.save === 'saved') return true;
    try {
      await writeDraft(storage, entry.draft);
    } catch (error) {
      if (!(error instanceof ChangedElsewhere)) throw error;
      return !(await dispatch(takeStored(key))) && dispatch(write(key));
    }
    dispatch(draftEvents.written({key, revision: entry.revision}));
    return true;
  };

/** Writes the draft as it is when the write leaves the queue, so a burst of changes costs two writes. */
const store =
  (key: string): AppThunk<Promise<boolean>> =>
  (dispatch, _getState, {storage, crashReports}) =>
    queued(storage, async () => {
      try {
        return await dispatch(write(key));
      } catch (error) {
        crashReports.record({kind: 'storage_failed', error});
        dispatch(draftEvents.noted({key, save: 'failed'}));
        return false;
      }
    });

/** The owner is told when a draft stops being what its slip says. */
const change =
  (draft: Draft): AppThunk =>
  (dispatch, getState) => {
    const before = getState().drafts.entries[draftKey(draft)]?.draft;
    if (before?.sendState === 'waiting' && draft.sendState === 'unsent')
      dispatch(withdrawSlip(before, 'slip_changed'));
    dispatch(draftEvents.changed(draft));
  };

/** Adds or replaces a draft at once. Resolves to whether it then reached the phone's storage. */
export const putDraft =
  (draft: Draft): AppThunk<Promise<boolean>> =>
  dispatch => {
    dispatch(change(draft));
    return dispatch(store(draftKey(draft)));
  };

/** Resolves to whether the draft, with every change so far, is in the phone's storage. */
export const saveDraft =
  (id: string): AppThunk<Promise<boolean>> =>
  async (dispatch, getState) => {
    const draft = selectDraft(getState(), id);
    return draft ? dispatch(store(draftKey(draft))) : false;
  };

/** Resolves to whether every changed draft is then in the phone's storage. */
export const saveAllDrafts =
  (): AppThunk<Promise<boolean>> => async (dispatch, getState) => {
    const saved = await Promise.all(
      Object.entries(getState().drafts.entries)
        .filter(([, {save}]) => save === 'saving' || save === 'failed')
        .map(([key]) => dispatch(store(key))),
    );
    return saved.every(Boolean);
  };

/** A short draft is written at once. A long one is slow to write, so the screen is redrawn first. */
const writeDelayMs = (draft: Draft) => Math.min(lineCount(draft) / 10, 100);

const onlyInspected = (before: Draft, after: Draft) =>
  shallowEqual(before, {...after, inspection: before.inspection});

export type DraftEdit = (draft: Draft) => Draft;

/** Changes a draft and saves it. A locked draft stays as it is, and whoever may not post it changes only its inspection. */
export const editDraft =
  (id: string, edit: DraftEdit): AppThunk =>
  (dispatch, getState, {clock}) => {
    const entry = selectDraftEntry(getState(), id);
    if (!entry || entry.busy || isLocked(entry.draft)) return;
    const before = entry.draft;
    const after = edit(before);
    if (after === before) return;
    const staff = selectSession(getState())?.staff ?? {roles: []};
    if (!postsDraft(staff, before) && !onlyInspected(before, after)) return;
    if (entry.save === 'untouched' && isBlank(after)) {
      dispatch(draftEvents.opened(after));
      return;
    }

    const inspection =
      after.inspection === before.inspection
        ? inspectionAfterEdit(before, after.lines)
        : after.inspection;
    dispatch(
      change({
        ...stampAfterEdit(before, after),
        inspection,
        refusal: null,
        // Only an edit moves a draft up the list.
        savedAt: clock.now().toISOString(),
        // Post all must not send a draft that is half-way through being changed.
        sendState: 'unsent',
      }),
    );
    setTimeout(() => dispatch(store(draftKey(after))), writeDelayMs(after));
  };

/** Adds what the app has learnt to a draft. It is no edit, so the draft stays untouched, waiting or refused. */
export const refreshDraft =
  (id: string, refresh: DraftEdit): AppThunk =>
  (dispatch, getState) => {
    const entry = selectDraftEntry(getState(), id);
    if (!entry || entry.busy) return;
    const draft = refresh(entry.draft);
    if (draft === entry.draft) return;
    if (entry.save === 'untouched') dispatch(draftEvents.opened(draft));
    else void dispatch(putDraft(draft));
  };

export const setHandedOver =
  (id: string, handedOver: boolean): AppThunk<Promise<boolean>> =>
  async (dispatch, getState) => {
    const draft = selectDraft(getState(), id);
    return draft
      ? dispatch(putDraft({...afterExchange(draft), handedOver}))
      : false;
  };

/** Resolves to whether what was stored under that key is gone. */
export const erase =
  (key: string): AppThunk<Promise<boolean>> =>
  (dispatch, _getState, {storage, crashReports}) =>
    queued(storage, async () => {
      try {
        await eraseDraft(storage, key);
        dispatch(draftEvents.removed(key));
        return true;
      } catch (error) {
        crashReports.record({kind: 'storage_failed', error});
        return false;
      }
    });

/** Leaving the editor keeps a draft only if it was changed, and has something on it. */
export const closeDraft =
  (id: string): AppThunk =>
  (dispatch, getState) => {
    const entry = selectDraftEntry(getState(), id);
    if (!entry) return;
    const key = draftKey(entry.draft);
    if (entry.save === 'untouched') dispatch(draftEvents.removed(key));
    else if (isBlank(entry.draft) && !isLocked(entry.draft))
      void dispatch(erase(key));
  };
