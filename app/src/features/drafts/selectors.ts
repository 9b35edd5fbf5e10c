import {createSelector} from '@reduxjs/toolkit';
import {documentTypes} from '@stockslip/core/documents/types';
import {
  isWaiting,
  sameOwner,
  type Draft,
  type DraftOwner,
} from '@stockslip/core/drafts/draft';
import {can} from '@stockslip/core/roles/permissions';
import {compareText} from '@stockslip/core/text/compare';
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

const selectOwnEntries = createSelector(
  [selectDraftOwner, (state: RootState) => state.drafts.entries],
  (owner, entries) =>
    Object.values(entries)
      .filter(
        ({draft, save}) =>
          owner && save !== 'untouched' && sameOwner(draft.owner, owner),
      )
      // This runs at every edit, and localeCompare is slow on a phone.
      .sort(({draft: a}, {draft: b}) => compareText(b.savedAt, a.savedAt)),
);

function showsCost({type}: Draft) {
  const {line, side} = documentTypes[type];
  return line === 'priced' && side === 'payable';
}

/** The signed-in user's drafts that their roles may see, last saved first. */
export const selectDraftEntries = createSelector(
  [selectOwnEntries, selectSession],
  (entries, session) =>
    can(session?.staff.roles ?? [], 'seeCost')
      ? entries
      : entries.filter(({draft}) => !showsCost(draft)),
);

export const selectHasWithheldDrafts = (state: RootState) =>
  selectOwnEntries(state).length > selectDraftEntries(state).length;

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
