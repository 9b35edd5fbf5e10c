import {invalid} from '@stockslip/core/checks/refusal';
import type {Revision} from '@stockslip/core/records/rules';
import type {TaxRate} from '@stockslip/core/records/schemas';
import type {Db} from '../db/database';
import {newlyNamed, requireActive} from './requireActive';
import type {Edit} from './table';

/** The tables whose records may name a tax rate. */
export const RATED_TABLES = ['products', 'partners', 'categories'] as const;

export const readActiveRates = (db: Db, companyId: string) =>
  db
    .selectFrom('taxRates')
    .select(['id', 'name', 'percent', 'active'])
    .where('companyId', '=', companyId)
    .where('active', '=', true)
    .execute();

export const requireActiveRate = (edit: Edit, field: string, id: string) =>
  requireActive(edit, 'taxRates', field, id);

export async function requireActiveRates(
  edit: Edit,
  revisions: readonly Revision<{taxRateId: string | null}>[],
) {
  for (const id of newlyNamed(revisions, 'taxRateId'))
    await requireActiveRate(edit, 'taxRateId', id);
}

async function isOnARecord({tx, caller}: Edit, id: string) {
  const company = await tx.db
    .selectFrom('companies')
    .select('id')
    .where('id', '=', caller.companyId)
    .where(eb =>
      eb.or([
        eb('defaultTaxRateId', '=', id),
        ...RATED_TABLES.map(table =>
          eb.exists(
            tx.db
              .selectFrom(table)
              .select('id')
              .where('companyId', '=', caller.companyId)
              .where('taxRateId', '=', id),
          ),
        ),
      ]),
    )
    .executeTakeFirst();
  return company !== undefined;
}

async function isOnADocument({tx, caller}: Edit, id: string) {
  const entry = await tx.db
    .selectFrom('taxEntries')
    .select('taxRateId')
    .where('companyId', '=', caller.companyId)
    .where('taxRateId', '=', id)
    .limit(1)
    .executeTakeFirst();
  return entry !== undefined;
}

export async function checkRateEdit(
  edit: Edit,
  {before, after}: Revision<TaxRate>,
) {
  if (!before) return;
  if (before.percent !== after.percent && (await isOnADocument(edit, after.id)))
    throw invalid({percent: 'in_use'});
  // Its products would go on being taxed at a rate that no list shows, so they must be moved first.
  if (before.active && !after.active && (await isOnARecord(edit, after.id)))
    throw invalid({active: 'rate_in_use'});
}
