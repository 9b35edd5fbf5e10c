import type {FieldProblems} from '@stockslip/core/checks/problems';
import {refuseProblems} from '@stockslip/core/checks/refusal';
import type {OwnPlaces} from '@stockslip/core/roles/ownPlaces';
import type {Db} from '../db/database';

const PLACES = [
  ['ownAccountId', 'accounts'],
  ['ownWarehouseId', 'warehouses'],
] as const;

/** A place that someone is newly given must be the company's, and in use. */
export async function requirePlaces(
  db: Db,
  companyId: string,
  given: OwnPlaces,
  before: OwnPlaces = {},
) {
  const problems: FieldProblems = {};
  for (const [field, table] of PLACES) {
    const id = given[field];
    if (!id || id === before[field]) continue;
    const place = await db
      .selectFrom(table)
      .select('active')
      .where('companyId', '=', companyId)
      .where('id', '=', id)
      .executeTakeFirst();
    if (!place?.active) problems[field] = place ? 'inactive' : 'not_found';
  }
  refuseProblems(problems);
}

/** Whose own account or warehouse it is, if it is just one person's. */
export async function soleHolderOf(
  db: Db,
  companyId: string,
  field: keyof OwnPlaces,
  placeId: string,
) {
  const [holder, another] = await db
    .selectFrom('staff')
    .select(['id', 'name', 'roles'])
    .where('companyId', '=', companyId)
    .where(field, '=', placeId)
    .where('active', '=', true)
    .execute();
  return another ? undefined : holder;
}
