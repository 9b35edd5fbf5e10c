import type {ApiError} from '@stockslip/core/checks/refusal';
import type {PostedDocument} from '@stockslip/core/documents/document';
import type {Draft} from '@stockslip/core/drafts/draft';
import type {Order} from '@stockslip/core/orders/order';
import type {AppThunk} from '../../store/types';

export type PostOutcome =
  /** `rest` is the new draft of what a partial inspection left out. */
  | {kind: 'posted'; document: PostedDocument; rest?: Draft}
  /** The draft was an order's, which is now saved. */
  | {kind: 'ordered'; order: Order}
  /** With `foreseen`, there is no signal, and the device's own figures say that the server will refuse it. */
  | {kind: 'refused'; error: ApiError; foreseen?: true}
  /** The server neither posted nor refused it, as far as is known. The draft is in the phone's storage. */
  | {kind: 'offline'}
  | {kind: 'conflict'}
  /** The phone's storage failed, so nothing was sent or deleted. */
  | {kind: 'storage_failed'}
  | {kind: 'not_posted'}
  | {kind: 'deleted'}
  /** The draft is gone, on another phone, or already being sent. */
  | {kind: 'skipped'};

/** The server has it, as a document or as an order. */
export const isAccepted = (outcome?: PostOutcome) =>
  outcome?.kind === 'posted' || outcome?.kind === 'ordered';

export type PostingThunk = AppThunk<Promise<PostOutcome>>;
