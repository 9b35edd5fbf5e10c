import {
  Ionicons,
  type IoniconsIconName,
} from '@react-native-vector-icons/ionicons/static';
import {memo} from 'react';
import type {Tone} from '../../theme/colors';
import {useColors} from '../../theme/useColors';

export type IconName = IoniconsIconName;

interface Props {
  name: IconName;
  size?: number;
  tone?: Tone;
}

/** Decoration only: whatever holds an icon carries the words. */
export const Icon = memo(function Icon({name, size = 20, tone = 'ink'}: Props) {
  return (
    <Ionicons aria-hidden name={name} size={size} color={useColors()[tone]} />
  );
});
