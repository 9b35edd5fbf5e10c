import {groupBy} from '@stockslip/core/collections/groups';
import type {GoodsLine} from '@stockslip/core/drafts/draft';
import {oncePerLine} from '@stockslip/core/drafts/oncePerLine';
import {shallowEqual} from 'react-redux';
import {selectDraft} from '../../../features/drafts/selectors';
import {useAppSelector} from '../../../store/hooks';
import {useEditorTools} from '../editorContext';

// Each of these redraws its component only for its own part of the draft, so a tap draws one row.

const NO_LINES: GoodsLine[] = [];

const byProduct = oncePerLine((lines: GoodsLine[]) =>
  groupBy(lines, line => line.productId),
);

export function useLinesOf(productId: string) {
  const {draftId} = useEditorTools();
  return useAppSelector(state => {
    const lines = selectDraft(state, draftId)?.lines ?? NO_LINES;
    return byProduct(lines).get(productId) ?? NO_LINES;
  }, shallowEqual);
}

export type Terms = ReturnType<typeof useTerms>;

/** What the draft's prices and stock depend on. */
export function useTerms() {
  const {draftId, type} = useEditorTools();
  return useAppSelector(state => {
    const draft = selectDraft(state, draftId);
    return {
      type,
      partner: draft?.partner ?? null,
      memberCard: draft?.memberCard ?? null,
      taxIncluded: draft?.taxIncluded ?? false,
      warehouseId: draft?.warehouse?.id,
    };
  }, shallowEqual);
}
