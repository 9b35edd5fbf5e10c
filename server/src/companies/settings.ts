import type {companyChanges} from '@stockslip/core/company/company';
import type {z} from 'zod';
import {changeOf, logChanges} from '../activity/log';
import {followPriceKinds} from '../prices/following';
import type {Edit} from '../records/table';
import {requireActiveRate} from '../records/taxRates';
import {toCompany, type CompanyRow} from './company';
import {requireCurrencyOpen} from './currency';

/** `before` must have been read with `lockCompany`. */
export async function changeSettings(
  edit: Edit,
  before: CompanyRow,
  changes: z.output<typeof companyChanges>,
) {
  const {db} = edit.tx;
  if (changes.currency && changes.currency !== before.currency)
    await requireCurrencyOpen(db, before);
  if (changes.defaultTaxRateId)
    await requireActiveRate(edit, 'defaultTaxRateId', changes.defaultTaxRateId);
  const after = await db
    .updateTable('companies')
    .set(changes)
    .where('id', '=', before.id)
    .returningAll()
    .executeTakeFirstOrThrow();
  await followPriceKinds(edit, before, after);
  await logChanges(edit, [changeOf('company', after, before, after)]);
  return toCompany(after);
}
