import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {
  entryConfig,
  type EntryConfig,
} from '@stockslip/core/records/entryConfig';
import {z} from 'zod';
import type {KeyValueStorage} from '../../devices/storage';
import {persisted} from '../../store/persisted';

const schema = z.object({
  byCompany: z.record(
    z.string(),
    z.partialRecord(entryConfig.shape.type, entryConfig),
  ),
});

const initialState: z.output<typeof schema> = {byCompany: {}};

const slice = createSlice({
  name: 'entryConfig',
  initialState,
  reducers: {
    entryConfigsReceived(
      state,
      {payload}: PayloadAction<{companyId: string; configs: EntryConfig[]}>,
    ) {
      for (const config of payload.configs) {
        const kept = (state.byCompany[payload.companyId] ??= {});
        // Every pull brings them all, and most change nothing.
        if (JSON.stringify(kept[config.type]) !== JSON.stringify(config))
          kept[config.type] = config;
      }
    },
  },
});

export const {entryConfigsReceived} = slice.actions;

export const entryConfigReducer = (storage: KeyValueStorage) =>
  persisted({key: 'entryConfig', version: 1, schema, storage}, slice.reducer);
