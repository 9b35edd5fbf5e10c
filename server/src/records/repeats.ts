import {isDeepStrictEqual} from 'node:util';
import {Refusal} from '@stockslip/core/api/errors';
import type {RecordRules, StoredRecord} from '@stockslip/core/records/rules';
import type {Roles} from '@stockslip/core/roles/roles';

/**
 * A request to create a record that exists may only repeat what the record says.
 * Figures hidden from these roles are not compared, which would give them away.
 */
export function requireRepeat<
  Whole extends Seen,
  Seen extends StoredRecord,
  Changes,
>(
  {apply, seenBy}: RecordRules<Whole, Seen, Changes>,
  roles: Roles,
  stored: Whole,
  fields: Changes,
) {
  if (
    !isDeepStrictEqual(
      seenBy(roles, stored),
      seenBy(roles, apply(stored, fields)),
    )
  )
    throw new Refusal('id_reused', 'A different record already has this id.');
}
