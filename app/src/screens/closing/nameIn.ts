import type {Named} from '@stockslip/core/drafts/draft';

/** A closing that waits keeps its records' names, so that it can be shown and printed by itself. */
export const nameIn = (records: readonly Named[], id?: string | null) =>
  records.find(record => record.id === id)?.name ?? '';
