import {namedOf, type Named} from '@stockslip/core/drafts/draft';
import type {ReactNode} from 'react';
import type {IconName} from '../../../components/basics/Icon';
import {Chip} from '../../../components/choices/Chip';
import {ChipRow} from '../../../components/choices/ChipRow';
import {Field} from '../../../components/inputs/Field';

interface Props {
  label: string;
  icon?: IconName;
  records: readonly (Named & {active: boolean})[];
  value: Named | null;
  onChange: (record: Named) => void;
  /** Chips that come before the records. */
  children?: ReactNode;
}

export function RecordChips({
  label,
  icon,
  records,
  value,
  onChange,
  children,
}: Props) {
  return (
    <Field label={label}>
      <ChipRow wraps label={label}>
        {children}
        {records
          .filter(record => record.active)
          .map(record => (
            <Chip
              key={record.id}
              label={record.name}
              icon={icon}
              selected={record.id === value?.id}
              onPress={() => onChange(namedOf(record))}
            />
          ))}
      </ChipRow>
    </Field>
  );
}
