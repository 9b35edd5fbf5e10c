import {
  refusedAsInactive,
  type RecordLookup,
} from '@stockslip/core/books/references';
import {whenOf} from '@stockslip/core/books/turns';
import type {DocumentInput} from '@stockslip/core/documents/input';
import {statement, type Transaction} from '../db/transaction';

// What a record was at a moment is what its next change began from.
const selectStates = statement<{id: string; active: boolean}>(`
  select distinct on (subject_id) subject_id as id, changed -> 'before' = 'true' as active
  from changes, jsonb_path_query(fields, '$[*] ? (@.field == "active" && @.before != null)') changed
  where company_id = $1 and subject_id = any($2) and created_at > $3
  order by subject_id, changes.id`);

/**
 * A document that waited has already happened, so it may name what has been deactivated
 * since. It costs a statement only if it would otherwise be refused.
 */
export async function readActiveThen(
  tx: Transaction,
  at: {company: {id: string; timeZone: string}; now: Date},
  input: DocumentInput,
  records: RecordLookup,
) {
  if (!input.waitedSeconds) return undefined;
  const ids = refusedAsInactive(input, records);
  if (ids.length === 0) return undefined;
  const {waitedSince} = whenOf(input, at);
  const states = await tx.run(selectStates, [at.company.id, ids, waitedSince]);
  return new Set(states.filter(({active}) => active).map(({id}) => id));
}
