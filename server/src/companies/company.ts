import type {Company} from '@stockslip/core/company/company';
import type {Selectable} from 'kysely';
import type {Db, Tables} from '../db/database';

export type CompanyRow = Selectable<Tables['companies']>;

export const toCompany = (row: CompanyRow): Company => ({
  ...row,
  createdAt: row.createdAt.toISOString(),
});

/** Makes changes to a company's settings take turns. Posting does not wait for it. */
export const lockCompany = (db: Db, id: string) =>
  db
    .selectFrom('companies')
    .selectAll()
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
