import type {NamedPrice} from '@stockslip/core/api/prices';
import {isZero} from '@stockslip/core/numbers/decimal';
import {useTranslation} from 'react-i18next';
import {useFormat} from '../../hooks/useFormat';
import {useTax} from '../../hooks/useTax';
import {useProducts} from '../../sync/useRecords';
import {useStockText} from '../stock/useStockText';
import {useNamedLists} from './useNamedLists';
import type {PricesOf} from './useSpecialPrices';

/** Words each of these prices. A product's prices go by whose they are, and any others by their product. */
export function usePriceText(
  {kind}: PricesOf,
  prices: readonly NamedPrice[] = [],
) {
  const {t} = useTranslation();
  const format = useFormat();
  const {includedNote} = useTax();
  const {listOf} = useNamedLists();
  const {withUnit} = useStockText();
  const products = useProducts(prices.map(({productId}) => productId)).data;

  return (price: NamedPrice) => {
    const list = listOf(price.priceListId);
    const unit = products?.[price.productId]?.unit ?? '';
    const whose = t(price.partnerId ? 'priceLists.agreed' : 'priceLists.one');
    const from = !isZero(price.fromQty) && withUnit(price.fromQty, unit);
    return {
      name:
        kind === 'product'
          ? (list?.name ?? price.holderName)
          : price.productName,
      note:
        kind === 'product'
          ? list?.active === false
            ? t('common.inactive')
            : whose
          : price.productCode,
      from,
      fromNote: from && t('priceLists.from', {qty: from}),
      price: format.price(price.price),
      perUnit: t('products.perUnit', {unit: price.unit}),
      tax: includedNote(price.taxIncluded),
    };
  };
}

export type PriceText = ReturnType<ReturnType<typeof usePriceText>>;
