import type {ReactNode} from 'react';
import type {ChoiceProps} from './action';
import {Chip} from './Chip';
import {ChipRow} from './ChipRow';

interface Props<Value> extends ChoiceProps<Value> {
  label: string;
  /** Further chips, after the options. */
  children?: ReactNode;
}

export function ChipChoice<Value>({
  label,
  options,
  value,
  onChange,
  children,
}: Props<Value>) {
  return (
    <ChipRow label={label}>
      {options.map(option => (
        <Chip
          key={String(option.value)}
          label={option.label}
          icon={option.icon}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
      {children}
    </ChipRow>
  );
}
