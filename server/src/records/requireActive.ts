import {refuseProblems} from '@stockslip/core/checks/refusal';
import type {Revision} from '@stockslip/core/records/rules';
import type {Edit} from './table';

/** The records that these edits name in a field, and did not name before. */
export const newlyNamed = <Field extends string>(
  revisions: readonly Revision<Record<NoInfer<Field>, string | null>>[],
  field: Field,
) => [
  ...new Set(
    revisions.flatMap(({before, after}) =>
      before?.[field] === after[field] ? [] : (after[field] ?? []),
    ),
  ),
];

/** Refuses a record that is unknown or deactivated, and keeps it from being deactivated until the edit ends. */
export async function requireActive(
  {tx, caller}: Edit,
  table: 'taxRates' | 'priceLists',
  field: string,
  id: string,
) {
  const record = await tx.db
    .selectFrom(table)
    .select('active')
    .where('companyId', '=', caller.companyId)
    .where('id', '=', id)
    .forShare()
    .executeTakeFirst();
  if (!record?.active)
    refuseProblems({[field]: record ? 'inactive' : 'not_found'});
}
