import type {Day} from '@stockslip/core/dates/calendar';
import {useTranslation} from 'react-i18next';
import {useFormat} from '../../hooks/useFormat';

export function useClosedText() {
  const {t} = useTranslation();
  const format = useFormat();
  return (closedThrough: Day | null) =>
    closedThrough
      ? t('settings.closing.closedThrough', {date: format.date(closedThrough)})
      : t('settings.closing.allOpen');
}
