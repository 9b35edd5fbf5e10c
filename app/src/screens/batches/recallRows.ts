import {batchKey} from '@stockslip/core/batches/batch';
import type {RecalledBatch, Trader} from '@stockslip/core/batches/recall';
import {isZero} from '@stockslip/core/numbers/decimal';

export type Side = 'suppliers' | 'customers';

export type RecallRow = {key: string; batch: RecalledBatch} & (
  | {kind: 'batch' | 'untraced'}
  | {kind: 'heading'; of: Side | 'left'}
  | {kind: 'left'; place: RecalledBatch['left'][number]}
  | {kind: 'trader'; of: Side; trader: Trader}
);

/** One flat list, since a batch may have gone to thousands of customers. What is left comes first: it can still be stopped. */
export const recallRows = (batches: readonly RecalledBatch[]) =>
  batches.flatMap((batch): RecallRow[] => {
    const at = (part: string) => ({
      batch,
      key: `${batch.productId} ${batchKey(batch)} ${part}`,
    });
    const side = (of: Side): RecallRow[] => [
      {...at(of), kind: 'heading', of},
      ...(batch[of] ?? []).map((trader): RecallRow => ({
        ...at(of + trader.partnerId),
        kind: 'trader',
        of,
        trader,
      })),
    ];
    return [
      {...at(''), kind: 'batch'},
      {...at('left'), kind: 'heading', of: 'left'},
      ...batch.left.map((place): RecallRow => ({
        ...at(place.warehouseId),
        kind: 'left',
        place,
      })),
      ...side('suppliers'),
      ...side('customers'),
      ...(isZero(batch.untraced)
        ? []
        : [{...at('untraced'), kind: 'untraced' as const}]),
    ];
  });
