import type {Warning} from '@stockslip/core/warnings/warnings';
import {useTranslation} from 'react-i18next';
import {useFormat} from '../../hooks/useFormat';

/** The limit that was passed: "Minimum 12", or "30-day terms". */
export function useLimitText() {
  'use memo';
  const {t} = useTranslation();
  const format = useFormat();
  return ({kind, limit, expiresOn}: Warning) => {
    switch (kind) {
      case 'overdue':
        return t('partners.termsOf', {count: Number(limit)});
      case 'low_stock':
        return t('warnings.minimum', {limit: format.qty(limit)});
      case 'over_stock':
        return t('warnings.maximum', {limit: format.qty(limit)});
      case 'expiring':
        return expiresOn ? format.date(expiresOn) : '';
      case 'cost_rise':
        return t('margins.wasCost', {cost: format.price(limit)});
      case 'below_cost':
        return t('margins.itCost', {cost: format.price(limit)});
    }
  };
}
