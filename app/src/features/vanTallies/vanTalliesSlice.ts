import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Found} from '@stockslip/core/vans/sheet';
import {z} from 'zod';
import type {KeyValueStorage} from '../../devices/storage';
import {persisted} from '../../store/persisted';

const text = z.string();

const tally = z.object({
  /** When the count was begun. */
  startedAt: text,
  found: z.record(text, z.object({counted: text, stays: text.optional()})),
});
export type Tally = z.output<typeof tally>;

const schema = z.object({byKey: z.record(text, tally)});
const initialState: z.output<typeof schema> = {byKey: {}};

interface Counting {
  key: string;
  startedAt: string;
  productId: string;
  found: Found;
}

/** What has been counted of a van so far, so that a phone call or a restart loses none of it. */
const slice = createSlice({
  name: 'vanTallies',
  initialState,
  reducers: {
    productCounted({byKey}, {payload}: PayloadAction<Counting>) {
      const {key, startedAt, productId, found} = payload;
      if (byKey[key]?.startedAt !== startedAt)
        byKey[key] = {startedAt, found: {}};
      byKey[key].found[productId] = found;
    },
    tallyCleared({byKey}, {payload: key}: PayloadAction<string>) {
      delete byKey[key];
    },
  },
});

export const {productCounted, tallyCleared} = slice.actions;

export const vanTalliesReducer = (storage: KeyValueStorage) =>
  persisted({key: 'vanTallies', version: 1, schema, storage}, slice.reducer);
