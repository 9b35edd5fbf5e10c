import {refuseProblems} from '@stockslip/core/checks/refusal';
import type {Db} from '../db/database';

export const FILTERED = {
  productId: 'products',
  groupId: 'productGroups',
  partnerId: 'partners',
  warehouseId: 'warehouses',
  accountId: 'accounts',
  categoryId: 'categories',
  taxRateId: 'taxRates',
  priceListId: 'priceLists',
  salespersonId: 'staff',
  staffId: 'staff',
  driverId: 'staff',
  sourceId: 'documents',
  documentId: 'documents',
} as const;

/** Whether a company has a record of that kind and id. */
export type OwnershipCheck = (
  companyId: string,
  kind: (typeof FILTERED)[keyof typeof FILTERED],
  id: string,
) => Promise<boolean>;

export const ownsIn =
  (db: Db): OwnershipCheck =>
  async (companyId, kind, id) => {
    const found = await db
      .selectFrom(kind)
      .select('id')
      .where('companyId', '=', companyId)
      .where('id', '=', id)
      .execute();
    return found.length > 0;
  };

/** A filter by an id that is not the company's is refused, since an empty answer would read as "nothing happened". */
export async function requireOwnFilters(
  owns: OwnershipCheck,
  companyId: string,
  query: object,
) {
  const filters = new Map<string, string>(Object.entries(query));
  for (const [field, kind] of Object.entries(FILTERED)) {
    const id = filters.get(field);
    if (id && !(await owns(companyId, kind, id)))
      refuseProblems({[field]: 'not_found'});
  }
}
