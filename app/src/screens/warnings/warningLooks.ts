import type {Warning, WarningKind} from '@stockslip/core/warnings/warnings';
import {useTranslation} from 'react-i18next';
import type {IconName} from '../../components/basics/Icon';
import {useFormat} from '../../hooks/useFormat';
import type {Destination} from '../../navigation/directory';
import type {Tone} from '../../theme/colors';

export const warningLooks: Record<WarningKind, {icon: IconName; tone: Tone}> = {
  low_stock: {icon: 'trending-down', tone: 'caution'},
  over_stock: {icon: 'trending-up', tone: 'accent'},
  overdue: {icon: 'time-outline', tone: 'bad'},
  expiring: {icon: 'hourglass-outline', tone: 'caution'},
  cost_rise: {icon: 'pricetags-outline', tone: 'caution'},
  below_cost: {icon: 'alert-circle-outline', tone: 'bad'},
};

/** Its figure is a price, where the others' is a quantity or a debt. */
export const isAboutMargin = ({kind}: Warning) =>
  kind === 'cost_rise' || kind === 'below_cost';

export function subjectOf({kind, refId: id}: Warning): Destination {
  if (kind === 'cost_rise') return {name: 'CostRises', params: {productId: id}};
  if (kind === 'expiring') return {name: 'Expiring', params: {productId: id}};
  if (kind === 'below_cost') return {name: 'SalesBelowCost', params: {id}};
  return {
    name: kind === 'overdue' ? 'PartnerDetail' : 'ProductDetail',
    params: {id},
  };
}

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
