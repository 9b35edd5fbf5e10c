import {dec, ZERO} from '@stockslip/core/numbers/decimal';
import {stockWarning} from '@stockslip/core/warnings/warnings';
import {useTranslation} from 'react-i18next';
import {Badge} from '../../components/basics/Badge';
import type {StockedProduct} from '../../sync/stockLevels';
import {InactiveBadge} from '../records/InactiveBadge';
import {useHeldQty} from './useHeldQty';

/** Like the warnings, it speaks of the total in all warehouses. */
export function StockBadge({product}: {product: StockedProduct}) {
  const {t} = useTranslation();
  const heldQty = useHeldQty();
  const total = heldQty(product);
  if (!product.active) return <InactiveBadge record={product} />;
  if (product.service)
    return <Badge label={t('products.service')} tone="accent" />;
  if (!total) return null;
  if (dec(total).lte(ZERO)) return <Badge label={t('stock.out')} tone="bad" />;

  switch (stockWarning(product, total)?.kind) {
    case 'low_stock':
      return <Badge label={t('stock.low')} tone="caution" />;
    case 'over_stock':
      return <Badge label={t('stock.over')} tone="accent" />;
    default:
      return null;
  }
}
