import {createSlice, freeze, type PayloadAction} from '@reduxjs/toolkit';
import type {Draft} from '@stockslip/core/drafts/draft';
import type {Refused} from '@stockslip/core/drafts/inlineErrors';
import {draftKey, type StoredDrafts} from './draftStorage';

export interface DraftEntry {
  draft: Draft;
  /** Counts changes, so that a slow write is not taken for a save of later ones. */
  revision: number;
  /** An `untouched` draft is open in the editor, and neither stored nor listed. */
  save: 'untouched' | 'saving' | 'saved' | 'failed';
  /** The server is being asked about it right now. */
  busy?: boolean;
  /** The last refusal. It outlasts edits, so that problems not yet fixed stay marked. */
  refused?: Refused;
}

/**
 * Holds every user's drafts under their storage keys, so that signing out
 * drops none that is still unsaved. Selectors show only the current user's.
 */
interface DraftsState {
  load: 'loading' | 'loaded' | 'failed';
  entries: Record<string, DraftEntry>;
  unreadableKeys: string[];
}

const initialState: DraftsState = {
  load: 'loading',
  entries: {},
  unreadableKeys: [],
};

type About<Facts> = PayloadAction<{key: string} & Facts>;

/** A draft stores only the start of a long refusal, so the whole one in memory is preferred. */
const refusedOf = (draft: Draft, known?: Refused) =>
  draft.refusal ? {draft, error: known?.error ?? draft.refusal} : known;

const asStored = (draft: Draft): DraftEntry => ({
  draft,
  revision: 0,
  save: 'saved',
  refused: refusedOf(draft),
});

const slice = createSlice({
  name: 'drafts',
  initialState,
  reducers: {
    loaded(state, {payload}: PayloadAction<StoredDrafts>) {
      state.load = 'loaded';
      state.unreadableKeys = payload.unreadableKeys;
      for (const draft of payload.drafts)
        state.entries[draftKey(draft)] ??= asStored(draft);
    },
    loadFailed(state) {
      state.load = 'failed';
    },
    opened(state, {payload: draft}: PayloadAction<Draft>) {
      state.entries[draftKey(draft)] = {draft, revision: 0, save: 'untouched'};
    },
    changed(state, {payload: draft}: PayloadAction<Draft>) {
      const key = draftKey(draft);
      const entry = state.entries[key];
      const revision = (entry?.revision ?? 0) + 1;
      // Immer would otherwise look through every line, at every edit.
      freeze(draft);
      state.entries[key] = {
        ...entry,
        draft,
        revision,
        save: 'saving',
        refused: refusedOf(draft, entry?.refused),
      };
    },
    /** Another tab has stored this. */
    reread(state, {payload: draft}: PayloadAction<Draft>) {
      const key = draftKey(draft);
      const {revision = 0, busy} = state.entries[key] ?? {};
      state.entries[key] = {...asStored(draft), revision: revision + 1, busy};
    },
    written(state, {payload}: About<{revision: number}>) {
      const entry = state.entries[payload.key];
      if (entry?.revision === payload.revision) entry.save = 'saved';
    },
    noted(
      state,
      {
        payload: {key, ...facts},
      }: About<Partial<Pick<DraftEntry, 'save' | 'busy' | 'refused'>>>,
    ) {
      const entry = state.entries[key];
      if (entry) Object.assign(entry, facts);
    },
    removed(state, {payload: key}: PayloadAction<string>) {
      delete state.entries[key];
      state.unreadableKeys = state.unreadableKeys.filter(bad => bad !== key);
    },
  },
});

export const draftsReducer = slice.reducer;
export const draftEvents = slice.actions;
