import {z} from 'zod';
import * as field from '../checks/fields';
import {DOCUMENT_TYPES, documentTypes} from '../documents/types';
import type {Draft} from '../drafts/draft';
import {draftFigures} from '../drafts/figures';

/** Post was tapped and nothing has been changed since, so the goods or the money have changed hands. */
export const hasHappened = ({sendState}: Draft) =>
  sendState === 'waiting' || sendState === 'unanswered';

/** A customer may hold a slip that this draft gave while it waited, though it may have been changed since. */
export const gaveSlip = (draft: Draft) =>
  (hasHappened(draft) || draft.waited !== undefined) &&
  !draft.ordering &&
  documentTypes[draft.type].side === 'receivable';

/** It is still as that slip has it. */
export const hasSlipOut = (draft: Draft) =>
  hasHappened(draft) && gaveSlip(draft);

/** Tells the owner that such a draft was changed or deleted before it could be posted. */
export const withdrawalInput = z.object({
  /** The draft's, from which the slip has its reference. */
  id: field.id,
  type: z.enum(DOCUMENT_TYPES),
  action: z.enum(['slip_changed', 'slip_deleted']),
  /** As the slip has them. */
  partnerName: z.string().max(field.TEXT_LIMITS.name).nullable(),
  total: field.amount,
});
export type Withdrawal = z.output<typeof withdrawalInput>;

export const withdrawalOf = (
  draft: Draft,
  action: Withdrawal['action'],
): Withdrawal => ({
  id: draft.id,
  type: draft.type,
  action,
  partnerName: draft.partner?.name ?? null,
  total: draftFigures(draft).total,
});
