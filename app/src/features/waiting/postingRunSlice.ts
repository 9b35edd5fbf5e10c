import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

type PostingRun = {done: number; all: number} | null;

/** How far the waiting documents have been sent, while they are being. */
const slice = createSlice({
  name: 'postingRun',
  initialState: null as PostingRun,
  reducers: {
    runReached: (_state, {payload}: PayloadAction<PostingRun>) => payload,
  },
});

export const {runReached} = slice.actions;
export const postingRunReducer = slice.reducer;
