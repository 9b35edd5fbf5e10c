import {linesLeavingBy} from '@stockslip/core/batches/leaving';
import {groupBy} from '@stockslip/core/collections/groups';
import type {Draft} from '@stockslip/core/drafts/draft';
import {orderedUnits} from '@stockslip/core/drafts/inspection';
import {drawsOnBatches} from '@stockslip/core/drafts/lineBatches';
import {dec} from '@stockslip/core/numbers/decimal';
import {fitToSell} from '@stockslip/core/picking/list';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {readShelves} from '../../features/picking/pickingDrafts';
import {useToday} from '../../hooks/useToday';
import {useBatchText} from '../../parts/batches/useBatchText';
import type {Catalogue} from '../../sync/catalogue';
import {useLiveRead} from '../../sync/useLiveRead';
import type {CatalogueTable} from '../../sync/writes';
import {useUnitsText} from './useUnitsText';

const STOCK: CatalogueTable[] = ['stock'];

/** By line id, which batches to take for each line of a dated product. */
export function useBatchNotes({type, lines, warehouse}: Draft) {
  'use memo';
  const {t} = useTranslation();
  const today = useToday();
  const unitsText = useUnitsText();
  const {batchText} = useBatchText();
  const warehouseId = warehouse?.id;
  const dated = groupBy(
    drawsOnBatches({type}) ? lines.filter(line => line.dated) : [],
    line => line.productId,
  );
  const ids = [...dated.keys()].join();
  const {data: shelves} = useLiveRead(
    STOCK,
    useMemo(
      () =>
        ids
          ? async (catalogue: Catalogue) =>
              Object.fromEntries(
                await readShelves(catalogue, ids.split(','), warehouseId),
              )
          : undefined,
      [ids, warehouseId],
    ),
  );

  const notes = new Map<string, string>();
  for (const [productId, own] of dated) {
    const wanted = own.map(line => ({...line, qty: orderedUnits(line)}));
    linesLeavingBy(fitToSell(shelves?.[productId], today), wanted).forEach(
      ({batches}, at) => {
        const line = own[at]!;
        const told = batches.map(batch =>
          t('picking.takeBatch', {
            qty: unitsText(line, dec(batch.qty)),
            batch: batchText(batch),
          }),
        );
        notes.set(line.id, told.join('\n'));
      },
    );
  }
  return notes;
}
