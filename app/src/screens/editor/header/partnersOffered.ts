import {partnerKindOf} from '@stockslip/core/documents/types';
import type {Draft} from '@stockslip/core/drafts/draft';
import {takesInactive} from '@stockslip/core/records/inactive';

/** The filter for the partners whom a draft may name. */
export function partnersOffered(draft: Draft) {
  const kind = partnerKindOf(draft);
  const active = kind && takesInactive(draft.type) ? 'orHolding' : true;
  return {kind, active} as const;
}
