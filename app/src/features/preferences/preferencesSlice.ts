import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {LANGUAGES} from '@stockslip/core/text/languages';
import {z} from 'zod';
import type {KeyValueStorage} from '../../devices/storage';
import {persisted} from '../../store/persisted';

export const THEMES = ['dark', 'light', 'system'] as const;

const schema = z.object({
  theme: z.enum(THEMES),
  language: z.enum([...LANGUAGES, 'system']),
  /** The last server that answered, which Sign-in offers again. */
  serverAddress: z.string().nullable(),
  /** Sent with each try at signing in until one succeeds, so that a lost reply uses up no invite. */
  attemptId: z.string().nullable(),
  /** The companies whose Home no longer shows the first steps. */
  pastFirstSteps: z.array(z.string()),
  /** Home no longer says what HTTPS would add. */
  knowsPlainHttp: z.boolean(),
  /** What waited is posted as soon as there is a signal. */
  postsByItself: z.boolean(),
  /** Null until the user shows or hides a report's chart. */
  showsCharts: z.boolean().nullable(),
});
type Preferences = z.output<typeof schema>;

const initialState: Preferences = {
  theme: 'dark',
  language: 'system',
  serverAddress: null,
  attemptId: null,
  pastFirstSteps: [],
  knowsPlainHttp: false,
  postsByItself: false,
  showsCharts: null,
};

const slice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    themeChosen(state, {payload}: PayloadAction<Preferences['theme']>) {
      state.theme = payload;
    },
    languageChosen(state, {payload}: PayloadAction<Preferences['language']>) {
      state.language = payload;
    },
    serverChosen(state, {payload}: PayloadAction<string>) {
      state.serverAddress = payload;
    },
    attemptKept(state, {payload}: PayloadAction<string | null>) {
      state.attemptId = payload;
    },
    firstStepsPassed(state, {payload: companyId}: PayloadAction<string>) {
      state.pastFirstSteps.push(companyId);
    },
    postingByItselfChosen(state, {payload}: PayloadAction<boolean>) {
      state.postsByItself = payload;
    },
    chartsChosen(state, {payload}: PayloadAction<boolean>) {
      state.showsCharts = payload;
    },
    plainHttpNoted(state) {
      state.knowsPlainHttp = true;
    },
  },
});

export const {
  themeChosen,
  languageChosen,
  serverChosen,
  attemptKept,
  firstStepsPassed,
  postingByItselfChosen,
  chartsChosen,
  plainHttpNoted,
} = slice.actions;

export const preferencesReducer = (storage: KeyValueStorage) =>
  persisted({key: 'preferences', version: 1, schema, storage}, slice.reducer);
