import type {GoodsLine} from '@stockslip/core/drafts/draft';
import {isFull, seededLine} from '@stockslip/core/drafts/lines';
import type {Count, ScannedItem} from '@stockslip/core/inspection/counting';
import type {Decimal} from '@stockslip/core/numbers/decimal';
import {
  acceptingMoreOf,
  acceptsMoreOf,
  receive,
  receiveBeyond,
  type ArrivedBatch,
} from '@stockslip/core/picking/receiving';
import {basePack, unitsOf} from '@stockslip/core/records/packs';
import type {Product} from '@stockslip/core/records/schemas';
import {useTranslation} from 'react-i18next';
import {useConfirm} from '../../components/feedback/useConfirm';
import {newLineId} from '../../features/drafts/newLineId';
import {pricingFor} from '../../features/drafts/repricing';
import {useDraftReader} from '../../features/drafts/useDraft';
import {useAppDispatch} from '../../store/hooks';
import {useCatalogue} from '../../sync/useCatalogue';
import {useCountStep} from './useCountStep';
import {useUnitsText} from './useUnitsText';

/** The counts that only a supplier's goods need: of more than was ordered, and of what was not. */
export function useReceiving(draftId: string) {
  'use memo';
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const catalogue = useCatalogue();
  const confirm = useConfirm();
  const unitsText = useUnitsText();
  const readDraft = useDraftReader(draftId);
  const apply = useCountStep(draftId);

  const countBeyond = (item: ScannedItem, batch?: ArrivedBatch) =>
    apply(draft =>
      receiveBeyond(acceptingMoreOf(draft, item.productId), item, batch),
    );

  /** Once more of a product has been accepted, the rest of it is not asked about. */
  const count = (item: ScannedItem, batch?: ArrivedBatch) =>
    apply(draft =>
      (acceptsMoreOf(draft, item.productId) ? receiveBeyond : receive)(
        draft,
        item,
        batch,
      ),
    );

  return {
    count,
    countBeyond,

    /** Gives a product that is not on the order a line, at what this supplier last charged. */
    async countUnordered(
      product: Product,
      item: ScannedItem,
      batch?: ArrivedBatch,
    ): Promise<Count> {
      const seen = readDraft();
      if (!seen || isFull(seen)) return {result: 'not_on_order'};
      const pricing = await dispatch(
        pricingFor(seen, [product.id], catalogue, 'last'),
      );
      const pack = unitsOf(product).find(({factor}) => factor === item.factor);
      const seed = {
        id: newLineId(),
        product,
        unit: (pack ?? basePack(product)).unit,
        qty: pack ? '1' : item.factor,
      };
      return apply(draft => {
        const isThere = draft.lines.some(line => line.productId === product.id);
        const added = isThere ? [] : [seededLine(draft, seed, pricing)];
        const lines = [...draft.lines, ...added];
        const accepting = acceptingMoreOf(draft, product.id);
        return receiveBeyond({...accepting, lines}, item, batch);
      });
    },

    /** Adds more to a line than it has room for. Its product's other lines give theirs before anything is asked. */
    async countOver(line: GoodsLine, units: Decimal): Promise<Count> {
      const {productId, factor: size, name} = line;
      const item = {productId, factor: units.toString(), size};
      const tried = count(item, line);
      if (tried.result !== 'too_many') return tried;
      const sure = await confirm({
        title: t('picking.more.title'),
        message: t('picking.more.message', {
          name,
          qty: unitsText(line, units.minus(tried.toGo)),
        }),
        confirmLabel: t('picking.more.take'),
      });
      return sure ? countBeyond(item, line) : tried;
    },
  };
}
