import type {ReportDefinition} from '@stockslip/core/reports/definitions';
import {
  periodOf,
  PRESETS,
  type Period,
  type Preset,
} from '@stockslip/core/reports/periods';
import {useState} from 'react';
import {useToday} from '../../../hooks/useToday';

/** The presets that end on different days. */
const DAY_PRESETS = ['today', 'yesterday', 'lastMonth'] as const;

export type Dates = ReturnType<typeof usePeriod>;

/** A preset is kept by name, so that "Today" moves on at the company's midnight. */
export function usePeriod(
  report: ReportDefinition,
  {to, from = to}: Partial<Period>,
) {
  const today = useToday();
  const presets: readonly Preset[] =
    report.presets ?? (report.snapshot ? DAY_PRESETS : PRESETS);

  const [choice, choose] = useState<Preset | Period>(() => {
    if (!from || !to) return report.preset;
    const isSame = (period: Period) =>
      period.to === to && (report.snapshot || period.from === from);
    return (
      presets.find(preset => isSame(periodOf(preset, today))) ?? {from, to}
    );
  });

  const isPreset = typeof choice === 'string';
  return {
    presets,
    preset: isPreset ? choice : undefined,
    period: isPreset ? periodOf(choice, today) : choice,
    choose,
  };
}
