import type {ThunkAction, ThunkDispatch, UnknownAction} from '@reduxjs/toolkit';
import type {Devices} from '../devices/devices';
import type {Client} from '../services/client';
import type {ServerClock} from '../services/serverClock';
import type {rootReducer} from './rootReducer';

export type RootState = ReturnType<ReturnType<typeof rootReducer>>;

export type ThunkExtra = Devices & {client: Client; clock: ServerClock};

export type AppDispatch = ThunkDispatch<RootState, ThunkExtra, UnknownAction>;

export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  ThunkExtra,
  UnknownAction
>;
