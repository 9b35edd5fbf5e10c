import type {Db} from '../db/database';

/** Whether the company has ever used tax. A deactivated rate counts, since documents may name it. */
export async function hasTaxRates(db: Db, companyId: string) {
  const rate = await db
    .selectFrom('taxRates')
    .select('id')
    .where('companyId', '=', companyId)
    .limit(1)
    .executeTakeFirst();
  return rate !== undefined;
}
