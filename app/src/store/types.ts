import type {ThunkAction, ThunkDispatch, UnknownAction} from '@reduxjs/toolkit';
import type {ThunkExtra} from '../services/api';
import type {rootReducer} from './rootReducer';

export type RootState = ReturnType<ReturnType<typeof rootReducer>>;

export type AppDispatch = ThunkDispatch<RootState, ThunkExtra, UnknownAction>;

export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  ThunkExtra,
  UnknownAction
>;
