import {
  createSelector,
  createSlice,
  type Dispatch,
  type PayloadAction,
} from '@reduxjs/toolkit';
import {draftSchema, sameOwner, type Draft} from '@stockslip/core/drafts/draft';
import {
  gaveSlip,
  withdrawalInput,
  withdrawalOf,
  type Withdrawal,
} from '@stockslip/core/waiting/withdrawals';
import {z} from 'zod';
import type {KeyValueStorage} from '../../devices/storage';
import {persisted, soundItems} from '../../store/persisted';

const untold = z.object({
  owner: draftSchema.shape.owner,
  body: withdrawalInput,
});
type Untold = z.output<typeof untold>;

const schema = z.object({untold: soundItems(untold)});
type Withdrawals = z.output<typeof schema>;

const initialState: Withdrawals = {untold: []};

/** The slips that were changed or deleted here, until the server has been told. */
const slice = createSlice({
  name: 'withdrawals',
  initialState,
  reducers: {
    slipWithdrawn(state, {payload}: PayloadAction<Untold>) {
      state.untold.push(payload);
    },
    withdrawalTold(state, {payload}: PayloadAction<Untold>) {
      const told = JSON.stringify(payload);
      state.untold = state.untold.filter(one => JSON.stringify(one) !== told);
    },
  },
});

export const {withdrawalTold} = slice.actions;

export const withdrawSlip =
  (draft: Draft, action: Withdrawal['action']) => (dispatch: Dispatch) => {
    if (!gaveSlip(draft)) return;
    const body = withdrawalOf(draft, action);
    dispatch(slice.actions.slipWithdrawn({owner: draft.owner, body}));
  };

export const selectUntoldOf = createSelector(
  (state: {withdrawals: Withdrawals}) => state.withdrawals.untold,
  (_: unknown, owner: Untold['owner'] | null) => owner,
  (all, owner) => all.find(one => owner && sameOwner(one.owner, owner)),
);

export const withdrawalsReducer = (storage: KeyValueStorage) =>
  persisted({key: 'withdrawals', version: 1, schema, storage}, slice.reducer);
