import {Refusal} from '@stockslip/core/checks/refusal';
import type {RecordRules, StoredRecord} from '@stockslip/core/records/rules';
import type {Roles} from '@stockslip/core/roles/roles';
import {isDeepStrictEqual} from 'node:util';

export const idTaken = () =>
  new Refusal('id_reused', 'A different record already has this id.');

/** A request to create something that exists may only repeat what is stored. */
export function requireSame<Stored extends object>(
  stored: Stored,
  fields: Partial<Stored>,
) {
  if (!isDeepStrictEqual({...stored}, {...stored, ...fields})) throw idTaken();
}

/** `requireSame` for a record. Figures hidden from these roles are skipped, since comparing them would give them away. */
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
  requireSame(seenBy(roles, stored), seenBy(roles, apply(stored, fields)));
}
