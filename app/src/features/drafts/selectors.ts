import {createSelector} from '@reduxjs/toolkit';
import {
  isWaiting,
  sameOwner,
  type DraftOwner,
} from '@stockslip/core/drafts/draft';
import type {RootState} from '../../store/types';
import {selectServerAddress, selectSession} from '../session/selectors';
import {draftKey, ownerPrefix} from './draftStorage';

export const selectDraftOwner = createSelector(
  [selectServerAddress, selectSession],
  (server, session): DraftOwner | null =>
    session && {
      server: server ?? '',
      companyId: session.company.id,
      staffId: session.staff.id,
    },
);

export function selectDraftEntry(state: RootState, id: string) {
  const owner = selectDraftOwner(state);
  return owner ? state.drafts.entries[draftKey({owner, id})] : undefined;
}

export const selectDraft = (state: RootState, id: string) =>
  selectDraftEntry(state, id)?.draft;

/** The signed-in user's drafts, last saved first. */
export const selectDraftEntries = createSelector(
  [selectDraftOwner, (state: RootState) => state.drafts.entries],
  (owner, entries) =>
    Object.values(entries)
      .filter(
        ({draft, save}) =>
          owner && save !== 'untouched' && sameOwner(draft.owner, owner),
      )
      .sort((a, b) => b.draft.savedAt.localeCompare(a.draft.savedAt)),
);

export const selectDrafts = createSelector([selectDraftEntries], entries =>
  entries.map(entry => entry.draft),
);

export const selectDraftCount = (state: RootState) =>
  selectDraftEntries(state).length;

export const selectWaitingCount = (state: RootState) =>
  selectDrafts(state).filter(isWaiting).length;

export const selectDraftsLoad = (state: RootState) => state.drafts.load;

export const selectUnreadableKeys = createSelector(
  [selectDraftOwner, (state: RootState) => state.drafts.unreadableKeys],
  (owner, keys) =>
    keys.filter(key => owner && key.startsWith(ownerPrefix(owner))),
);
