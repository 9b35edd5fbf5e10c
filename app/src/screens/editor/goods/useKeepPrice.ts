import type {GoodsLine} from '@stockslip/core/drafts/draft';
import {usualRate} from '@stockslip/core/drafts/lineRates';
import {changeLine} from '@stockslip/core/drafts/lines';
import {
  priceToKeep,
  withChosenOffer,
} from '@stockslip/core/drafts/offeredPrices';
import {holdingTax, taxInPrice} from '@stockslip/core/drafts/priceKinds';
import {soldOn, type Pricing} from '@stockslip/core/drafts/prices';
import {dec} from '@stockslip/core/numbers/decimal';
import {afterDiscount, standingOffer} from '@stockslip/core/prices/salePrice';
import type {Pack, Product} from '@stockslip/core/records/schemas';
import {useTranslation} from 'react-i18next';
import {useToast} from '../../../components/feedback/useToast';
import {useAttempt} from '../../../hooks/useAttempt';
import {useFormat} from '../../../hooks/useFormat';
import {usePermissions} from '../../../hooks/usePermissions';
import {request} from '../../../services/api';
import {useAppDispatch} from '../../../store/hooks';
import {usePull} from '../../../sync/useSync';
import {useEditor} from '../editorContext';

/** Gives the function that agrees a line's price with the customer, where this user may and it is a price of the user's own. */
export function useKeepPrice(
  line: GoodsLine | undefined,
  goods: {product: Product; pack: Pack} | undefined,
  pricing: Pricing | undefined,
) {
  const {t} = useTranslation();
  const format = useFormat();
  const toast = useToast();
  const attempt = useAttempt();
  const dispatch = useAppDispatch();
  const pull = usePull();
  const {can} = usePermissions();
  const {draft, edit} = useEditor();
  const {partner, memberCard, taxIncluded} = draft;
  if (!line || !goods || !pricing || !partner || !can('setPrices')) return null;
  if (line.priceFactor || (line.listPrice !== null && !line.discountedByHand))
    return null;

  const price = priceToKeep(line, memberCard);
  const standing = standingOffer(pricing, soldOn(draft, line, goods));
  if (dec(price).eq(afterDiscount(standing))) return null;
  // It replaces the agreed break that the line reaches, which would otherwise still win.
  const fromQty = standing.source === 'agreed' ? standing.fromQty : '0';
  // An agreed price holds the customer's usual rate, which the line may not have.
  const taxRate = usualRate(pricing.tax, goods.product) ?? line.taxRate;
  const agreed = {
    productId: line.productId,
    unit: line.unit,
    fromQty,
    taxIncluded,
    price: holdingTax(
      price,
      taxInPrice(draft, line),
      taxInPrice(draft, {taxRate}),
    ),
  };

  return () =>
    attempt(async () => {
      const params = {id: partner.id};
      await dispatch(
        request('setAgreedPrices', {params, body: {prices: [agreed]}}),
      );
      void pull();
      const offer = {price, discount: '0', source: 'agreed', fromQty} as const;
      edit(now =>
        now.partner?.id === partner.id && !now.waitingSince
          ? changeLine(now, line.id, old =>
              // Only its name changes, so a line with a discount of its own stays as it is.
              old.price === line.price && !old.discountedByHand
                ? withChosenOffer(old, offer, now.memberCard)
                : old,
            )
          : now,
      );
      const words = {price: format.price(price), unit: line.unit};
      toast({message: t('pricing.kept', {...words, name: partner.name})});
    });
}
