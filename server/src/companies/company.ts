import type {Company} from '@stockslip/core/api/auth';
import type {Selectable} from 'kysely';
import type {Tables} from '../db/database';

export type CompanyRow = Selectable<Tables['companies']>;

export const toCompany = (row: CompanyRow): Company => ({
  ...row,
  createdAt: row.createdAt.toISOString(),
});
