import {refuseProblems} from '@stockslip/core/checks/refusal';
import type {Edit} from './table';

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
