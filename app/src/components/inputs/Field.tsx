import type {ReactNode} from 'react';
import {View} from 'react-native';
import {classes} from '../../theme/classes';
import {Text} from '../basics/Text';

export interface FieldProps {
  label: string;
  error?: string;
  hint?: string;
  className?: string;
}

/** The outline that every kind of input shares. */
export const fieldBox = (invalid: unknown, focused?: boolean) =>
  classes(
    'min-h-12 flex-row items-center gap-2 rounded-control border bg-surface px-3.5',
    invalid ? 'border-bad' : focused ? 'border-accent' : 'border-brand',
  );

/** An input between its label and its error or hint. */
export function Field({
  label,
  error,
  hint,
  className,
  children,
}: FieldProps & {children: ReactNode}) {
  return (
    <View className={classes('gap-1.5', className)}>
      <Text aria-hidden variant="caption" weight="semibold">
        {label}
      </Text>
      {children}
      {error ? (
        <Text role="alert" aria-live="polite" variant="caption" tone="bad">
          {error}
        </Text>
      ) : hint ? (
        <Text variant="caption">{hint}</Text>
      ) : null}
    </View>
  );
}
