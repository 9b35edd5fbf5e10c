import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {LABEL_PRICES} from '@stockslip/core/productLabels/label';
import {LABEL_SHEET_NAMES} from '@stockslip/core/productLabels/sheets';
import {
  CHARSETS,
  LONGEST_HEADER,
  MOST_COPIES,
  PAPER_WIDTHS,
} from '@stockslip/core/slips/paper';
import type {PersistedState} from 'redux-persist';
import {z} from 'zod';
import type {KeyValueStorage} from '../../devices/storage';
import {persisted} from '../../store/persisted';

/** Enough for a day's printing. Older documents always print as copies, so they need not be remembered. */
const MOST_REMEMBERED = 1000;

const slipText = z.string().max(LONGEST_HEADER).catch('');
const letterhead = z.object({header: slipText, footer: slipText});
export type Letterhead = z.output<typeof letterhead>;

const schema = z.object({
  printer: z
    .object({
      id: z.string(),
      name: z.string(),
      link: z.enum(['classic', 'ble', 'serial']),
    })
    .nullable(),
  width: z.literal(PAPER_WIDTHS),
  /** By company id. */
  letterheads: z.record(z.string(), letterhead),
  /** Version 1 kept one for the whole phone. It waits here until it is given to a company. */
  unclaimed: letterhead.nullable(),
  copies: z.int().min(1).max(MOST_COPIES),
  /** Null until the user picks one: the usual set for the app's language. */
  charset: z.enum(CHARSETS).nullable(),
  cut: z.boolean(),
  labelsOnSheets: z.boolean(),
  /** Null until the user picks one: the usual one for the company's paper. */
  labelSheet: z.enum(LABEL_SHEET_NAMES).nullable(),
  labelPrice: z.enum(LABEL_PRICES),
  /** The documents that this phone has printed, latest last. */
  printed: z.array(z.string()),
});
export type PrintSettings = z.output<typeof schema>;

const initialState: PrintSettings = {
  printer: null,
  width: 58,
  letterheads: {},
  unclaimed: null,
  copies: 1,
  charset: null,
  cut: false,
  labelsOnSheets: false,
  labelSheet: null,
  labelPrice: 'retail',
  printed: [],
};

const slice = createSlice({
  name: 'printSettings',
  initialState,
  reducers: {
    printSettingsChanged: (
      state,
      {payload}: PayloadAction<Partial<PrintSettings>>,
    ) => ({...state, ...payload}),
    letterheadChanged(
      state,
      {
        payload: {companyId, ...texts},
      }: PayloadAction<Letterhead & {companyId: string}>,
    ) {
      state.letterheads[companyId] = texts;
    },
    letterheadClaimed(state, {payload: companyId}: PayloadAction<string>) {
      if (state.unclaimed) state.letterheads[companyId] = state.unclaimed;
      state.unclaimed = null;
    },
    documentPrinted(state, {payload: id}: PayloadAction<string>) {
      if (!state.printed.includes(id))
        state.printed = [...state.printed, id].slice(-MOST_REMEMBERED);
    },
  },
});

export const {
  printSettingsChanged,
  letterheadChanged,
  letterheadClaimed,
  documentPrinted,
} = slice.actions;

const migrations = {
  2: (stored: PersistedState) =>
    stored && {...stored, unclaimed: letterhead.parse(stored)},
};

export const printSettingsReducer = (storage: KeyValueStorage) =>
  persisted(
    {key: 'printSettings', version: 2, schema, storage, migrations},
    slice.reducer,
  );
