import type {DocumentType} from '@stockslip/core/documents/types';
import type {Draft} from '@stockslip/core/drafts/draft';
import type {DraftFigures} from '@stockslip/core/drafts/figures';
import type {InlineErrors, Refused} from '@stockslip/core/drafts/inlineErrors';
import type {EntryConfig} from '@stockslip/core/records/entryConfig';
import {createContext, useContext, type Context} from 'react';
import type {DraftEdit} from '../../features/drafts/draftActions';

interface Tools {
  draftId: string;
  type: DocumentType;
  /** The order that the draft delivers or changes. */
  orderId?: string;
  /** The draft is an order's, on which nothing is paid. */
  ordering: boolean;
  /** The draft is a correction, posted where its original stood in time. */
  inEarlierPlace: boolean;
  config: EntryConfig;
  /** The draft is being posted, and takes no edits. */
  busy: boolean;
  edit(change: DraftEdit): void;
}

interface Contents {
  draft: Draft;
  figures: DraftFigures;
  refused?: Refused;
  inlineErrors: InlineErrors;
}

export const ToolsContext = createContext<Tools | null>(null);
export const ContentsContext = createContext<Contents | null>(null);

function useProvided<Value>(context: Context<Value | null>) {
  const value = useContext(context);
  if (!value) throw new Error('This needs an Editor around it');
  return value;
}

/** For what changes the draft without showing it, and so need not redraw with each edit. */
export const useEditorTools = () => useProvided(ToolsContext);

export const useEditor = () => ({
  ...useEditorTools(),
  ...useProvided(ContentsContext),
});
