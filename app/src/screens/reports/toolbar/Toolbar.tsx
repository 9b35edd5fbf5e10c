import type {Filters} from '@stockslip/core/reports/columns';
import type {ReportDefinition} from '@stockslip/core/reports/definitions';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Chip} from '../../../components/choices/Chip';
import {ChipChoice} from '../../../components/choices/ChipChoice';
import {ChipRow} from '../../../components/choices/ChipRow';
import {usePeriodText} from '../../../parts/reports/usePeriodText';
import {DatesSheet} from './DatesSheet';
import {ReportFilter} from './ReportFilter';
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
  const presets = dates.presets.map(value => ({
    value,
    label: t(
      snapshot && value === 'lastMonth'
        ? 'reports.lastMonthEnd'
        : `reports.presets.${value}`,
    ),
  }));

  const filtered = report.filters.length > 0;
  const datesChip = (
    <Chip
      icon="calendar-outline"
      label={periodText(period)}
      accessibleName={`${t('reports.dates')}: ${periodText(period)}`}
      selected={!dates.preset}
      onPress={() => setChoosing(true)}
    />
  );

  return (
    <>
      <ChipChoice
        label={t('reports.period')}
        options={presets}
        value={dates.preset}
        onChange={preset => preset && dates.choose(preset)}
      >
        {!filtered && datesChip}
      </ChipChoice>
      {filtered && (
        <ChipRow label={t('reports.filters')}>
          {datesChip}
          {report.filters.map(filter => (
            <ReportFilter
              key={filter}
              report={report}
              filter={filter}
              id={filters[filter]}
              onChange={id => onFilter({...filters, [filter]: id})}
            />
          ))}
        </ChipRow>
      )}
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
