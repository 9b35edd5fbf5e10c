import type {Warning, WarningKind} from '@stockslip/core/warnings/warnings';
import {useTranslation} from 'react-i18next';
import type {IconName} from '../../components/basics/Icon';
import {useFormat} from '../../hooks/useFormat';
import type {Tone} from '../../theme/colors';

export const warningLooks: Record<WarningKind, {icon: IconName; tone: Tone}> = {
  low_stock: {icon: 'trending-down', tone: 'caution'},
  over_stock: {icon: 'trending-up', tone: 'accent'},
  overdue: {icon: 'time-outline', tone: 'bad'},
};

/** The limit that was passed: "Minimum 12", or "30-day terms". */
export function useLimitText() {
  'use memo';
  const {t} = useTranslation();
  const format = useFormat();
  return ({kind, limit}: Warning) =>
    kind === 'overdue'
      ? t('partners.termsOf', {count: Number(limit)})
      : t(kind === 'low_stock' ? 'warnings.minimum' : 'warnings.maximum', {
          limit: format.qty(limit),
        });
}
