import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Me} from '@stockslip/core/api/auth';

interface SessionState {
  /** `ended` is signed out by the server's choice and not the user's. */
  status: 'restoring' | 'signedIn' | 'signedOut' | 'ended';
  address: string;
  /** Null for the moment between signing in and hearing who that is. */
  me: Me | null;
  /** Whether the last call got an answer. */
  reachable: boolean;
}

const initialState: SessionState = {
  status: 'restoring',
  address: '',
  me: null,
  reachable: true,
};

/** Mirrors the client's sign-in, without the tokens. */
export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    signedIn(
      state,
      {payload}: PayloadAction<Pick<SessionState, 'address' | 'me'>>,
    ) {
      Object.assign(state, payload);
      state.status = 'signedIn';
    },
    signedOut(state, {payload}: PayloadAction<{byServer: boolean}>) {
      state.status = payload.byServer ? 'ended' : 'signedOut';
      state.me = null;
    },
    reached(state, {payload}: PayloadAction<boolean>) {
      state.reachable = payload;
    },
  },
});
