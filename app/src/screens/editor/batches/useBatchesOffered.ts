import {skipToken} from '@reduxjs/toolkit/query';
import {isExpired, summedByBatch} from '@stockslip/core/batches/batch';
import type {Draft, GoodsLine} from '@stockslip/core/drafts/draft';
import {
  drawsOnBatches,
  passesOverExpired,
} from '@stockslip/core/drafts/lineBatches';
import {useToday} from '../../../hooks/useToday';
import {heldBatches} from '../../../parts/batches/heldBatches';
import {useGetDocumentQuery} from '../../../services/documentsApi';
import type {StockedProduct} from '../../../sync/stockLevels';

/** The batches that a line may name: those in the draft's warehouse, or for a customer's return those that were sold. */
export function useBatchesOffered(
  draft: Draft,
  {productId}: GoodsLine,
  product?: StockedProduct | null,
) {
  const today = useToday();
  const id = !drawsOnBatches(draft) && draft.source?.id;
  const sale = useGetDocumentQuery(id ? {params: {id}} : skipToken).currentData;
  const batches = sale
    ? summedByBatch(
        sale.lines.flatMap(line =>
          line.productId === productId ? (line.batches ?? []) : [],
        ),
      )
    : heldBatches(product, draft.warehouse?.id);
  const soldOn = passesOverExpired(draft.type) && (draft.date ?? today);
  return batches.filter(
    one => one.expiresOn && !(soldOn && isExpired(one, soldOn)),
  );
}
