import {createSelector, weakMapMemoize} from '@reduxjs/toolkit';
import type {DocumentType} from '@stockslip/core/documents/types';
import {defaultEntryConfig} from '@stockslip/core/records/entryConfig';
import type {RootState} from '../../store/types';
import {selectSession} from '../session/selectors';

/** Gives the function that finds a type's settings in the user's company. */
export const selectEntryConfigOf = createSelector(
  (state: RootState) =>
    state.entryConfig.byCompany[selectSession(state)?.company.id ?? ''],
  configs =>
    weakMapMemoize(
      (type: DocumentType) => configs?.[type] ?? defaultEntryConfig(type),
    ),
);
