import type {WriteOffReason} from '@stockslip/core/losses/reasons';
import {sql} from 'kysely';

/** Why a row of `documents` wrote goods off. A return has no reason of its own, and writes off only what is damaged. */
export const reasonOf = (document: string) =>
  sql`coalesce(${sql.id(document, 'reason')}, ${sql.lit('damaged' satisfies WriteOffReason)})`;
