import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {
  documentNumber,
  type DocumentNumber,
} from '@stockslip/core/api/handover';
import {z} from 'zod';
import type {KeyValueStorage} from '../../devices/storage';
import {persisted} from '../../store/persisted';

const MOST_REMEMBERED = 1000;

const schema = z.object({latest: z.array(documentNumber)});
type PostedOrders = z.output<typeof schema>;

const initialState: PostedOrders = {latest: []};

/**
 * The drafts that were handed over or waited, and that this phone knows to be posted.
 * It refuses their old codes with no signal too, and leads from their slips to their documents.
 */
const slice = createSlice({
  name: 'postedOrders',
  initialState,
  reducers: {
    orderPosted(state, {payload: {id, number}}: PayloadAction<DocumentNumber>) {
      if (state.latest.some(known => known.id === id)) return;
      state.latest.push({id, number});
      if (state.latest.length > MOST_REMEMBERED) state.latest.shift();
    },
  },
});

export const {orderPosted} = slice.actions;

export const selectPostedNumber = (
  state: {postedOrders: PostedOrders},
  draftId: string,
) => state.postedOrders.latest.find(({id}) => id === draftId)?.number;

export const postedOrdersReducer = (storage: KeyValueStorage) =>
  persisted({key: 'postedOrders', version: 1, schema, storage}, slice.reducer);
