import type {ReportDefinition} from '@stockslip/core/reports/definitions';
import {
  periodOf,
  PRESETS,
  type Period,
  type Preset,
} from '@stockslip/core/reports/periods';
import {useState} from 'react';
import {useToday} from '../../../hooks/useToday';
import type {ReportView} from '../../../navigation/views';

/** The presets that end on different days. */
const DAY_PRESETS = ['today', 'yesterday', 'lastMonth'] as const;

export type Dates = ReturnType<typeof usePeriod>;

/** A preset is kept by name, so that "Today" moves on at the company's midnight. */
export function usePeriod(
  report: ReportDefinition,
  {preset: named, to, from = to}: ReportView,
  onChange: (view: ReportView) => void,
) {
  const today = useToday();
  const presets: readonly Preset[] =
    report.presets ?? (report.snapshot ? DAY_PRESETS : PRESETS);

  // Another screen names its period by the dates, which may be those of a preset.
  const [opened] = useState(() => {
    const isSame = (period: Period) =>
      period.to === to && (report.snapshot || period.from === from);
    return {
      from,
      to,
      preset: presets.find(preset => isSame(periodOf(preset, today))),
    };
  });

  function chosen(): Preset | Period {
    if (named && presets.includes(named)) return named;
    if (!from || !to) return report.preset;
    return (
      (from === opened.from && to === opened.to && opened.preset) || {from, to}
    );
  }

  const choose = (next: Preset | Period) =>
    onChange(
      typeof next === 'string'
        ? {preset: next, from: undefined, to: undefined}
        : {...next, preset: undefined},
    );

  const choice = chosen();
  const isPreset = typeof choice === 'string';
  return {
    presets,
    preset: isPreset ? choice : undefined,
    period: isPreset ? periodOf(choice, today) : choice,
    choose,
  };
}
