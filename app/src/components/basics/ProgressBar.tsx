import {View} from 'react-native';
import {classes, toneClasses} from '../../theme/classes';
import type {Tone} from '../../theme/colors';

interface Props {
  label: string;
  /** From 0 to 1. */
  value: number;
  tone?: Tone;
}

export function ProgressBar({label, value, tone = 'accent'}: Props) {
  const percent = Math.round(Math.min(Math.max(value, 0), 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-1.5 overflow-hidden rounded-full bg-raised"
    >
      <View
        className={classes('h-full rounded-full', toneClasses[tone].fill)}
        style={{width: `${percent}%`}}
      />
    </View>
  );
}
