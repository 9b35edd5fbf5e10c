import {
  createSelector,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import {closingInput} from '@stockslip/core/cash/closing';
import {draftSchema, sameOwner} from '@stockslip/core/drafts/draft';
import {vanSettlementInput} from '@stockslip/core/vans/input';
import {sheetProduct} from '@stockslip/core/vans/sheet';
import {getStoredState} from 'redux-persist';
import {z} from 'zod';
import type {KeyValueStorage} from '../../devices/storage';
import {persisted, soundItems} from '../../store/persisted';

const text = z.string();

const kept = z.object({
  owner: draftSchema.shape.owner,
  accountName: text,
  toAccountName: text,
  salespersonName: text,
  day: text,
  /** By the device's own clock, which tells how long it has waited however wrongly it is set. */
  tappedAt: text,
  /** Whether it was ever sent, so that the server may have it. */
  sent: z.boolean(),
  /** Why the server last turned it down. */
  refusal: draftSchema.shape.refusal.optional(),
});
const waitingDay = kept.extend({
  input: closingInput,
  van: z.undefined().optional(),
});
export type WaitingDay = z.output<typeof waitingDay>;

const waitingSettlement = kept.extend({
  input: vanSettlementInput,
  van: z.object({name: text, storeName: text, products: z.array(sheetProduct)}),
});
export type WaitingSettlement = z.output<typeof waitingSettlement>;

/** A till's day is closed, and a van's is settled. */
const waitingClosing = z.union([waitingDay, waitingSettlement]);
export type WaitingClosing = z.output<typeof waitingClosing>;

const schema = z.object({waiting: soundItems(waitingClosing)});
type Closings = z.output<typeof schema>;

const initialState: Closings = {waiting: []};

const without = ({waiting}: Closings, id: string) =>
  waiting.filter(({input}) => input.id !== id);

/** The closings that the server has not confirmed. Like drafts, they outlive a restart and a sign-out. */
const slice = createSlice({
  name: 'closings',
  initialState,
  reducers: {
    closingKept(state, {payload}: PayloadAction<WaitingClosing>) {
      state.waiting = [...without(state, payload.input.id), payload];
    },
    closingRefused(
      state,
      {payload}: PayloadAction<{id: string} & Pick<WaitingClosing, 'refusal'>>,
    ) {
      const closing = state.waiting.find(({input}) => input.id === payload.id);
      if (closing) closing.refusal = payload.refusal;
    },
    closingDropped(state, {payload}: PayloadAction<string>) {
      state.waiting = without(state, payload);
    },
  },
});

export const {closingKept, closingRefused, closingDropped} = slice.actions;

export const selectClosingsOf = createSelector(
  (state: {closings: Closings}) => state.closings.waiting,
  (_: unknown, owner: WaitingClosing['owner'] | null) => owner,
  (waiting, owner) =>
    waiting.filter(each => owner && sameOwner(each.owner, owner)),
);

const KEY = 'closings';

/** Whether a restart would find that closing. */
export async function isStored(storage: KeyValueStorage, id: string) {
  const stored = await getStoredState({key: KEY, storage}).catch(() => null);
  const {waiting} = schema.safeParse(stored).data ?? initialState;
  return waiting.some(({input}) => input.id === id);
}

export const closingsReducer = (storage: KeyValueStorage) =>
  persisted({key: KEY, version: 1, schema, storage}, slice.reducer);
