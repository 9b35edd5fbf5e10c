import type {Filters} from '@stockslip/core/reports/columns';
import type {ReportDefinition} from '@stockslip/core/reports/definitions';
import {useTranslation} from 'react-i18next';
import {ChipChoice} from '../../../components/choices/ChipChoice';
import {ChipRow} from '../../../components/choices/ChipRow';
import {GroupFilter} from '../../../parts/groups/GroupFilter';
import {DatesChip} from '../../../parts/reports/DatesChip';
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
    <DatesChip
      period={period}
      oneDay={snapshot}
      selected={!dates.preset}
      onChoose={dates.choose}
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
          {report.filters.map(filter => {
            const id = filters[filter];
            const onChange = (to?: string) =>
              onFilter({...filters, [filter]: to});
            return filter === 'groupId' ? (
              <GroupFilter key={filter} value={id} onChange={onChange} />
            ) : (
              <ReportFilter
                key={filter}
                report={report}
                filter={filter}
                id={id}
                onChange={onChange}
              />
            );
          })}
        </ChipRow>
      )}
    </>
  );
}
