import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {
  documentNumber,
  type DocumentNumber,
} from '@stockslip/core/api/handover';
import {z} from 'zod';
import type {KeyValueStorage} from '../../devices/storage';
import {persisted} from '../../store/persisted';

const MOST_REMEMBERED = 1000;
/** Earlier releases stored them under this name. */
const KEY = 'postedOrders';

const schema = z.object({latest: z.array(documentNumber)});
type PostedDrafts = z.output<typeof schema>;

const initialState: PostedDrafts = {latest: []};

/**
 * The drafts that were handed over or waited, and that this phone knows to be posted.
 * It refuses their old codes with no signal too, and leads from their slips to their documents.
 */
const slice = createSlice({
  name: 'postedDrafts',
  initialState,
  reducers: {
    draftPosted(state, {payload: {id, number}}: PayloadAction<DocumentNumber>) {
      if (state.latest.some(known => known.id === id)) return;
      state.latest.push({id, number});
      if (state.latest.length > MOST_REMEMBERED) state.latest.shift();
    },
  },
});

export const {draftPosted} = slice.actions;

export const selectPostedNumber = (
  state: {postedDrafts: PostedDrafts},
  draftId: string,
) => state.postedDrafts.latest.find(({id}) => id === draftId)?.number;

export const postedDraftsReducer = (storage: KeyValueStorage) =>
  persisted({key: KEY, version: 1, schema, storage}, slice.reducer);
