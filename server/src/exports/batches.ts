import {
  batchesOf,
  batchKey,
  bySoonest,
  NO_DATE,
  type Batch,
  type BatchName,
} from '@stockslip/core/batches/batch';
import {shareOf} from '@stockslip/core/books/valuation';
import {groupBy} from '@stockslip/core/collections/groups';
import {dec, fixed, isZero} from '@stockslip/core/numbers/decimal';
import {yesOrNo, type ExportColumn, type ExportContext} from './sheet';

interface Held {
  qty: string;
  value: string;
  batches: Batch[] | null;
}

type Column = ExportColumn<{dated: boolean} & Partial<BatchName>>;

/** Neither has any column until the company has a dated product. */
export async function batchColumns({
  db,
  companyId,
  words,
}: ExportContext): Promise<Record<'dated' | 'batch', Column[]>> {
  const {fields} = words;
  const any = await db
    .selectFrom('products')
    .select('id')
    .where('companyId', '=', companyId)
    .where('dated', '=', true)
    .limit(1)
    .executeTakeFirst();
  if (!any) return {dated: [], batch: []};
  return {
    dated: [[fields.dated, 'text', row => yesOrNo(words, row.dated)]],
    batch: [
      [fields.expiresOn, 'date', row => row.expiresOn],
      [fields.lot, 'text', row => row.lot],
    ],
  };
}

/** A warehouse's stock as one row for each batch. They share its value, and the last takes what is left. */
export function byBatch<Row extends Held>(row: Row): (Row & BatchName)[] {
  if (!row.batches) return [{...row, ...NO_DATE}];
  let [qty, value] = [dec(row.qty), dec(row.value)];
  return batchesOf({qty: row.qty, batches: row.batches}).map(batch => {
    const share = shareOf(value, dec(batch.qty), qty);
    [qty, value] = [qty.minus(batch.qty), value.minus(share)];
    return {...row, ...batch, value: fixed(share, 'value')};
  });
}

/** A product as one row for each batch, with what every warehouse holds of that. */
export function productByBatch<Row extends {stock: Held[] | null}>(
  row: Row,
): (Row & Partial<BatchName>)[] {
  if (!row.stock?.some(held => held.batches)) return [row];
  const parts = row.stock
    .flatMap(byBatch)
    .filter(({qty}) => !isZero(qty))
    .sort(bySoonest);
  return [...groupBy(parts, batchKey).values()].map(stock => ({
    ...row,
    expiresOn: stock[0].expiresOn,
    lot: stock[0].lot,
    stock,
  }));
}
