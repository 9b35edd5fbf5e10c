import {dec, ZERO} from '@stockslip/core/numbers/decimal';
import {AGE_FIGURES} from '@stockslip/core/reports/columns';
import type {ReportFigures} from '@stockslip/core/reports/page';
import {useTranslation} from 'react-i18next';
import {Text} from '../../../components/basics/Text';
import {useColors} from '../../../theme/useColors';
import {Bars} from './Bars';
import {ChartCard} from './ChartCard';

const COLORS = {
  notDue: 'brand',
  days1To30: 'caution',
  days31To60: 'caution',
  days61To90: 'bad',
  over90: 'bad',
} as const;

export function AgesChart({totals}: {totals: ReportFigures}) {
  const {t} = useTranslation();
  const colors = useColors();
  const bars = AGE_FIGURES.map(age => ({
    label: t(`reports.ages.${age}`),
    value: dec(totals[age] ?? ZERO),
    color: colors[COLORS[age]],
  }));
  return (
    <ChartCard title={t('reports.ages.title')}>
      <Bars bars={bars} />
      <Text variant="caption">{t('reports.ages.note')}</Text>
    </ChartCard>
  );
}
