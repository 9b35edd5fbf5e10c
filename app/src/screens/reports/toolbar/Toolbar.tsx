import type {Filters} from '@stockslip/core/reports/columns';
import type {ReportDefinition} from '@stockslip/core/reports/definitions';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Chip} from '../../../components/Chip';
import {ChipRow} from '../../../components/ChipRow';
import {usePeriodText} from '../usePeriodText';
import {DatesSheet} from './DatesSheet';
import {FilterChip} from './FilterChip';
import type {Dates} from './usePeriod';

interface Props {
  report: ReportDefinition;
  dates: Dates;
  filters: Filters;
  onFilter: (filters: Filters) => void;
}

export function Toolbar({report, dates, filters, onFilter}: Props) {
  const {t} = useTranslation();
  const periodText = usePeriodText();
  const [choosing, setChoosing] = useState(false);
  const {snapshot} = report;
  const period = snapshot
    ? {...dates.period, from: dates.period.to}
    : dates.period;

  return (
    <>
      <ChipRow label={t('reports.period')}>
        {dates.presets.map(preset => (
          <Chip
            key={preset}
            label={
              snapshot && preset === 'lastMonth'
                ? t('reports.lastMonthEnd')
                : t(`reports.presets.${preset}`)
            }
            selected={preset === dates.preset}
            onPress={() => dates.choose(preset)}
          />
        ))}
      </ChipRow>
      <ChipRow label={t('reports.filters')}>
        <Chip
          icon="calendar-outline"
          label={periodText(period)}
          accessibleName={`${t('reports.dates')}: ${periodText(period)}`}
          selected={!dates.preset}
          onPress={() => setChoosing(true)}
        />
        {report.filters.map(filter => (
          <FilterChip
            key={filter}
            report={report}
            filter={filter}
            id={filters[filter]}
            onChange={id => onFilter({...filters, [filter]: id})}
          />
        ))}
      </ChipRow>
      <DatesSheet
        visible={choosing}
        period={period}
        oneDay={snapshot}
        onChoose={dates.choose}
        onClose={() => setChoosing(false)}
      />
    </>
  );
}
