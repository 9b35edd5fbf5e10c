import {ZERO, type DecimalSource} from '@stockslip/core/numbers/decimal';
import {changeFrom} from '@stockslip/core/reports/trend';
import {useFormat} from '../../hooks/useFormat';
import type {Tone} from '../../theme/colors';

/** "▲ 12%", toned by whether that is good news. Nothing where there is no change to speak of. */
export function useChangeNote() {
  const format = useFormat();
  return (
    before: DecimalSource = ZERO,
    now: DecimalSource = ZERO,
    wanted: 'up' | 'down' = 'up',
  ) => {
    const change = changeFrom(before, now)?.round(2);
    if (!change || change.eq(ZERO)) return undefined;
    // Every morning starts 100% down, and a rise of thousands says only that the last figure was tiny.
    if (ZERO.eq(now) || change.abs().gte('10')) return undefined;
    const rose = change.gt(ZERO);
    const tone: Tone = rose === (wanted === 'up') ? 'good' : 'bad';
    return {
      text: `${rose ? '▲' : '▼'}\u00a0${format.percent(change.abs(), 0)}`,
      tone,
    };
  };
}
