import {combineReducers} from '@reduxjs/toolkit';
import type {KeyValueStorage} from '../devices/storage';
import {closingsReducer} from '../features/closings/closingsSlice';
import {draftsReducer} from '../features/drafts/draftsReducer';
import {postedDraftsReducer} from '../features/drafts/postedDraftsSlice';
import {entryConfigReducer} from '../features/entryConfig/entryConfigSlice';
import {preferencesReducer} from '../features/preferences/preferencesSlice';
import {printSettingsReducer} from '../features/printSettings/printSettingsReducer';
import {sessionSlice} from '../features/session/sessionSlice';
import {postingRunReducer} from '../features/waiting/postingRunSlice';
import {withdrawalsReducer} from '../features/waiting/withdrawalsSlice';
import {vanTalliesReducer} from '../features/vanTallies/vanTalliesSlice';
import {api} from '../services/api';

export const rootReducer = (storage: KeyValueStorage) =>
  combineReducers({
    api: api.reducer,
    session: sessionSlice.reducer,
    drafts: draftsReducer,
    closings: closingsReducer(storage),
    vanTallies: vanTalliesReducer(storage),
    postingRun: postingRunReducer,
    withdrawals: withdrawalsReducer(storage),
    postedDrafts: postedDraftsReducer(storage),
    entryConfig: entryConfigReducer(storage),
    preferences: preferencesReducer(storage),
    printSettings: printSettingsReducer(storage),
  });
