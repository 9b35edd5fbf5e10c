import {
  batchesOf,
  less,
  summedByBatch,
  totalOf,
  type Batch,
} from '../batches/batch';
import {drawFrom, linesLeavingBy} from '../batches/leaving';
import {groupBy} from '../collections/groups';
import type {Day} from '../dates/calendar';
import type {Draft} from '../drafts/draft';
import {orderedUnits} from '../drafts/inspection';
import {passesOverExpired} from '../drafts/lineBatches';
import {linesToPost} from '../drafts/partialDelivery';
import {dec, max, ZERO} from '../numbers/decimal';
import type {StockLevel} from '../records/stock';

/** What the draft's warehouse holds, by product. */
export type Held = ReadonlyMap<string, Pick<StockLevel, 'qty' | 'batches'>>;

/** The lines that move stock, by product, each as the batch that it names. Damaged goods that come back are not put in stock. */
export const partsMoved = (draft: Draft) =>
  new Map(
    Array.from(
      groupBy(
        linesToPost(draft).filter(line => !line.service && !line.damaged),
        line => line.productId,
      ),
      ([productId, lines]): [string, Batch[]] => [
        productId,
        lines.map(line => ({
          expiresOn: line.expiresOn ?? null,
          lot: line.lot ?? null,
          qty: orderedUnits(line).toFixed(),
        })),
      ],
    ),
  );

/** How one product's parts would leave a warehouse that holds `level` of it. */
export const leavingsOf = (
  {type}: Draft,
  parts: readonly Batch[],
  level: Pick<StockLevel, 'qty' | 'batches'>,
  date?: Day,
) =>
  linesLeavingBy(
    batchesOf(level),
    parts,
    passesOverExpired(type) ? date : undefined,
  );

/** The dated ones among these. If they come to more than the stock, the soonest have gone. */
export function batchesWithin(qty: string, parts: readonly Batch[]) {
  const dated = summedByBatch(parts).filter(
    one => one.expiresOn && ZERO.lt(one.qty),
  );
  const over = totalOf(dated).minus(max(dec(qty), ZERO));
  const gone = drawFrom(dated, max(over, ZERO)).batches;
  return less(dated, gone);
}
