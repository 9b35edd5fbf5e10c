import type {ReactNode} from 'react';
import {View} from 'react-native';
import {classes} from '../../theme/classes';
import {Tap} from '../buttons/Tap';

interface Props {
  children: ReactNode;
  onPress?: () => void;
  /** Replaces the card's text as its accessible name. */
  label?: string;
  /** Leaves the padding to the children. */
  flush?: boolean;
  invalid?: boolean;
  className?: string;
}

export function Card({
  children,
  onPress,
  label,
  flush,
  invalid,
  className,
}: Props) {
  const look = classes(
    'rounded-card border bg-surface',
    invalid ? 'border-bad' : 'border-line',
    flush ? 'overflow-hidden' : 'p-3.5',
    className,
  );
  return onPress ? (
    <Tap aria-label={label} onPress={onPress} className={look}>
      {children}
    </Tap>
  ) : (
    <View
      role={label ? 'group' : undefined}
      aria-label={label}
      className={look}
    >
      {children}
    </View>
  );
}
