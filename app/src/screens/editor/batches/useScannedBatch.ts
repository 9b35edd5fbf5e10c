import {batchInCode, type ScannedBatch} from '@stockslip/core/batches/gs1';
import {batchToName} from '@stockslip/core/drafts/batchLines';
import type {Draft} from '@stockslip/core/drafts/draft';
import {passesOverExpired} from '@stockslip/core/drafts/lineBatches';
import type {Product} from '@stockslip/core/records/schemas';
import {useTranslation} from 'react-i18next';
import {useFormat} from '../../../hooks/useFormat';
import {useToday} from '../../../hooks/useToday';
import {heldBatches} from '../../../parts/batches/heldBatches';
import {useCatalogue} from '../../../sync/useCatalogue';

/** Gives the function that says which batch a scanned pack's line should name, or why the pack is not to be sold. */
export function useScannedBatch() {
  const {t} = useTranslation();
  const format = useFormat();
  const today = useToday();
  const catalogue = useCatalogue();

  return async (
    code: string,
    {id, name, dated}: Product,
    draft?: Draft,
  ): Promise<{batch?: ScannedBatch; refusal?: string}> => {
    const scanned = dated && batchInCode(code, today);
    if (!scanned || !draft || draft.ordering) return {};
    const held = heldBatches(await catalogue.product(id), draft.warehouse?.id);
    const batch = batchToName(draft, id, scanned, held);
    const {expiresOn} = batch ?? scanned;
    const isExpired = expiresOn && expiresOn < (draft.date ?? today);
    return isExpired && passesOverExpired(draft.type)
      ? {
          refusal: t('batches.packExpired', {
            name,
            date: format.date(expiresOn),
          }),
        }
      : {batch};
  };
}
