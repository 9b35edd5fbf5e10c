import type {EntryConfig} from '@stockslip/core/api/records';
import type {Draft} from '@stockslip/core/drafts/draft';
import type {DraftFigures} from '@stockslip/core/drafts/figures';
import type {Objections} from '@stockslip/core/drafts/objections';
import type {Pricing} from '@stockslip/core/drafts/prices';
import {createContext, useContext} from 'react';
import type {DraftEdit} from '../../features/drafts/draftActions';

interface EditorState {
  draft: Draft;
  figures: DraftFigures;
  objections: Objections;
  config: EntryConfig;
  pricing: Pricing;
  /** The draft is being posted, and takes no edits. */
  busy: boolean;
  /** Keeps its identity, so it can be handed to memoised rows. */
  edit(change: DraftEdit): void;
}

export const EditorContext = createContext<EditorState | null>(null);

/** Changes with every edit. Rows of the line list take props instead. */
export function useEditor() {
  const state = useContext(EditorContext);
  if (!state) throw new Error('useEditor needs an Editor around it');
  return state;
}
