import {groupBy} from '@stockslip/core/collections/groups';
import type {GoodsLine} from '@stockslip/core/drafts/draft';
import {oncePerLine} from '@stockslip/core/drafts/oncePerLine';
import {unitsOf} from '@stockslip/core/records/packs';
import type {Product} from '@stockslip/core/records/schemas';
import {shallowEqual} from 'react-redux';
import {selectDraft} from '../../../features/drafts/selectors';
import {useAppSelector} from '../../../store/hooks';
import type {RootState} from '../../../store/types';
import {useEditorTools} from '../editorContext';

// Each of these redraws its component only for its own part of the draft, so a tap draws one row.

const NO_LINES: GoodsLine[] = [];

const byProduct = oncePerLine((lines: GoodsLine[]) =>
  groupBy(lines, line => line.productId),
);

const linesOf = (state: RootState, draftId: string, productId: string) =>
  byProduct(selectDraft(state, draftId)?.lines ?? NO_LINES).get(productId) ??
  NO_LINES;

export function useLinesOf(productId: string) {
  const {draftId} = useEditorTools();
  return useAppSelector(
    state => linesOf(state, draftId, productId),
    shallowEqual,
  );
}

/** A unit of the product, other than that one, in which the draft has no line. */
export function useSpareUnit(product: Product, other: string) {
  const {draftId} = useEditorTools();
  return useAppSelector(state => {
    const lines = linesOf(state, draftId, product.id);
    const taken = [other, ...lines.map(({unit}) => unit)];
    return unitsOf(product).find(({unit}) => !taken.includes(unit))?.unit;
  });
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
