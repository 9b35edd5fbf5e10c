import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Me} from '@stockslip/core/api/auth';
import {losesPlace, type Person} from '@stockslip/core/roles/ownPlaces';
import {losesRole} from '@stockslip/core/roles/roles';
import type {TooOld} from '../../services/failure';

interface SessionState {
  /** `ended` is signed out by the server's choice and not the user's. */
  status: 'restoring' | 'signedIn' | 'signedOut' | 'ended';
  address: string;
  /** Null for the moment between signing in and hearing who that is. */
  me: Me | null;
  /** Whether the last call got an answer. */
  reachable: boolean;
  tooOld: TooOld | null;
  /** Rises whenever the user loses a role or a place of their own, so that what was read under it can be dropped. */
  roleLosses: number;
}

const NOBODY: Person = {roles: []};

const initialState: SessionState = {
  status: 'restoring',
  address: '',
  me: null,
  reachable: true,
  tooOld: null,
  roleLosses: 0,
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
      const before = state.me?.staff ?? NOBODY;
      const after = payload.me && (payload.me.staff ?? NOBODY);
      if (
        after &&
        (losesRole(before.roles, after.roles) || losesPlace(before, after))
      )
        state.roleLosses++;
      Object.assign(state, payload);
      state.status = 'signedIn';
    },
    signedOut(state, {payload}: PayloadAction<{byServer: boolean}>) {
      state.status = payload.byServer ? 'ended' : 'signedOut';
      state.me = null;
      state.tooOld = null;
    },
    reached(state, {payload}: PayloadAction<boolean>) {
      state.reachable = payload;
    },
    compared(state, {payload}: PayloadAction<TooOld | null>) {
      state.tooOld = payload;
    },
  },
});
