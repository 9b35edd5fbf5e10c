import {dec, ZERO} from '@stockslip/core/numbers/decimal';
import {stockWarning} from '@stockslip/core/warnings/warnings';
import {useTranslation} from 'react-i18next';
import type {StockedProduct} from '../../sync/stockLevels';
import type {Tone} from '../../theme/colors';
import {useHeldQty} from './useHeldQty';

/** A word for a product whose stock is out of the ordinary. Like the warnings, it speaks of the total in all warehouses. */
export function useStockStatus() {
  'use memo';
  const {t} = useTranslation();
  const heldQty = useHeldQty();

  return (product: StockedProduct): {label: string; tone: Tone} | undefined => {
    const total = heldQty(product);
    if (!product.active) return {label: t('common.inactive'), tone: 'muted'};
    if (product.service) return {label: t('products.service'), tone: 'accent'};
    if (!total) return undefined;
    if (dec(total).lte(ZERO)) return {label: t('stock.out'), tone: 'bad'};

    switch (stockWarning(product, total)?.kind) {
      case 'low_stock':
        return {label: t('stock.low'), tone: 'caution'};
      case 'over_stock':
        return {label: t('stock.over'), tone: 'accent'};
      default:
        return undefined;
    }
  };
}
