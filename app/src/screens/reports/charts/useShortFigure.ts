import type {Language} from '@stockslip/core/text/languages';
import {useFormat} from '../../../hooks/useFormat';
import {useLanguage} from '../../../hooks/useLanguage';

// Hermes on iOS has no compact notation in Intl.
const UNITS: Record<Language, [size: number, sign: string][]> = {
  en: [
    [1e9, 'B'],
    [1e6, 'M'],
    [1e3, 'k'],
  ],
  es: [
    [1e6, 'M'],
    [1e3, 'k'],
  ],
  zh: [
    [1e8, '亿'],
    [1e4, '万'],
  ],
};

/** A figure short enough to stand over a bar: 2.4k. */
export function useShortFigure() {
  const format = useFormat();
  const units = UNITS[useLanguage()];
  return (value: number) => {
    const [size, sign] = units.find(([least]) => Math.abs(value) >= least) ?? [
      1,
      '',
    ];
    const short = value / size;
    return format.qty(short.toFixed(Math.abs(short) < 10 ? 1 : 0)) + sign;
  };
}
