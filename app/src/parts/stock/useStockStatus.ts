import {isExpired} from '@stockslip/core/batches/batch';
import {dayIn, shiftDay} from '@stockslip/core/dates/calendar';
import {dec, ZERO} from '@stockslip/core/numbers/decimal';
import {stockWarning} from '@stockslip/core/warnings/warnings';
import {useTranslation} from 'react-i18next';
import {useDevices} from '../../devices/useDevices';
import {useSession} from '../../hooks/useSession';
import type {StockedProduct} from '../../sync/stockLevels';
import type {Tone} from '../../theme/colors';
import {heldBatches} from '../batches/heldBatches';
import {useHeldQty} from './useHeldQty';

/** A word for a product whose stock is out of the ordinary. Like the warnings, it speaks of the total in all warehouses. */
export function useStockStatus() {
  'use memo';
  const {t} = useTranslation();
  const heldQty = useHeldQty();
  const {clock} = useDevices();
  const {timeZone, expiryDays} = useSession().company;

  function expiryOf(product: StockedProduct) {
    const batches = heldBatches(product);
    const soonest = batches.find(one => one.expiresOn);
    if (!soonest) return undefined;
    const today = dayIn(timeZone, clock.now());
    if (batches.every(one => isExpired(one, today))) return 'expired';
    if (isExpired(soonest, today)) return 'someExpired';
    const isNear = isExpired(soonest, shiftDay(today, expiryDays + 1));
    return isNear ? 'expiring' : undefined;
  }

  return (product: StockedProduct): {label: string; tone: Tone} | undefined => {
    const total = heldQty(product);
    if (!product.active) return {label: t('common.inactive'), tone: 'muted'};
    if (product.service) return {label: t('products.service'), tone: 'accent'};
    if (!total) return undefined;
    if (dec(total).lte(ZERO)) return {label: t('stock.out'), tone: 'bad'};

    const expiry = expiryOf(product);
    if (expiry)
      return {
        label: t(`batches.${expiry}`),
        tone: expiry === 'expiring' ? 'caution' : 'bad',
      };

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
