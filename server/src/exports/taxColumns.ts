import {rateLabels} from '@stockslip/core/imports/taxRates';
import {readActiveRates} from '../records/taxRates';
import type {ExportColumn, ExportContext} from './sheet';

/** A record's tax rate as an import reads it. A company without rates gets no such column. */
export async function taxRateColumns({
  db,
  companyId,
  words,
}: ExportContext): Promise<ExportColumn<{taxRateId: string | null}>[]> {
  const labels = rateLabels(await readActiveRates(db, companyId));
  if (labels.size === 0) return [];
  return [
    [words.fields.taxRateId, 'text', row => labels.get(row.taxRateId ?? '')],
  ];
}
