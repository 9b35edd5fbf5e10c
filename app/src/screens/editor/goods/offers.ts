import {
  documentTypes,
  type DocumentType,
} from '@stockslip/core/documents/types';
import type {Draft, GoodsLine} from '@stockslip/core/drafts/draft';
import {seededLine} from '@stockslip/core/drafts/lines';
import {isPriced, type Pricing} from '@stockslip/core/drafts/prices';
import {startingUnit} from '@stockslip/core/drafts/startingUnit';
import {fixed} from '@stockslip/core/numbers/decimal';
import {afterDiscount} from '@stockslip/core/prices/salePrice';
import {useTranslation} from 'react-i18next';
import {useFormat} from '../../../hooks/useFormat';
import {joinNotes} from '../../../parts/records/joinNotes';
import type {ProductFilter} from '../../../sync/search';
import {qtyIn, type StockedProduct} from '../../../sync/stockLevels';
import {useFirstPull} from '../../../sync/useSync';

export const productsOffered = (
  type: DocumentType,
  q: string,
): ProductFilter => ({
  q,
  // A customer may bring back what has since sold out and been deactivated.
  active: documentTypes[type].stock === 'take_back' ? 'any' : 'orHolding',
  goodsOnly: !isPriced(type),
});

type OfferedOn = Pick<
  Draft,
  'type' | 'partner' | 'taxIncluded' | 'sourceTally'
> & {warehouseId?: string; sought?: string};

/** A list's discount is part of the customer's price. */
const priceShown = (line: Pick<GoodsLine, 'price' | 'discount' | 'offered'>) =>
  line.offered ? fixed(afterDiscount(line), 'price') : line.price;

/** Gives the function that words a search result. Until its pricing is known, it has no price. */
export function useOfferText() {
  'use memo';
  const {t} = useTranslation();
  const format = useFormat();
  const stockKnown = useFirstPull().done;

  return (draft: OfferedOn, product: StockedProduct, pricing?: Pricing) => {
    const qty = format.qty(qtyIn(product.stock, draft.warehouseId));
    const {unit} = startingUnit(draft, product, draft.sought);
    // A linked return takes goods only as they were sold.
    const sold = draft.sourceTally?.lines.filter(
      ({productId}) => productId === product.id,
    );
    const offer = sold
      ? (sold.find(line => line.unit === unit) ?? sold[0])
      : pricing &&
        seededLine(
          {...draft, memberCard: null},
          {id: product.id, product, unit},
          pricing,
        );
    return {
      note: joinNotes(
        product.service
          ? t('editor.service')
          : stockKnown && t('editor.inStock', {qty}),
        product.spec,
        product.code,
      ),
      price:
        offer && isPriced(draft.type)
          ? format.price(priceShown(offer))
          : undefined,
      unit: offer?.unit,
    };
  };
}
