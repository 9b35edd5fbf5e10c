import {auditBooks} from '@stockslip/server/books/audit';
import {openPool, queryBuilder} from '@stockslip/server/db/database';

/** The balances that differ from their ledgers. */
export async function audit(databaseUrl: string, companyId?: string) {
  const pool = openPool(databaseUrl, 1);
  try {
    return await auditBooks(queryBuilder(pool), companyId);
  } finally {
    await pool.end();
  }
}
