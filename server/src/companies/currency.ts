import {invalid} from '@stockslip/core/checks/refusal';
import {isCurrency} from '@stockslip/core/numbers/currencies';
import type {Db} from '../db/database';
import type {CompanyRow} from './company';

/**
 * Changing the currency converts nothing, so a real one is fixed by the first
 * document. A code that names no currency can be put right at any time.
 */
export async function requireCurrencyOpen(db: Db, {id, currency}: CompanyRow) {
  if (!isCurrency(currency)) return;
  const document = await db
    .selectFrom('documents')
    .select('id')
    .where('companyId', '=', id)
    .limit(1)
    .executeTakeFirst();
  if (document) throw invalid({currency: 'in_use'});
}
