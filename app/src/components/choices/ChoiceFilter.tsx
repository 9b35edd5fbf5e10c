import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Option} from '../buttons/action';
import {Chip} from './Chip';
import {ChoiceSheet} from './ChoiceSheet';

interface ChipProps {
  title: string;
  /** What the list is narrowed to, if anything. */
  chosen: string | undefined;
  onPress: () => void;
}

export function FilterChip({title, chosen, onPress}: ChipProps) {
  const {t} = useTranslation();
  return (
    <Chip
      label={chosen || title}
      accessibleName={`${title}: ${chosen || t('common.all')}`}
      selected={Boolean(chosen)}
      trailingIcon="chevron-down"
      onPress={onPress}
    />
  );
}

interface Props<Value> {
  title: string;
  options: readonly Option<Value>[];
  value: NoInfer<Value> | undefined;
  onChange: (value: Value | undefined) => void;
}

/** A chip that narrows a list to one of a few choices, or leaves it whole. */
export function ChoiceFilter<Value>({title, options, ...choice}: Props<Value>) {
  const {t} = useTranslation();
  const [open, setOpen] = useState(false);
  const icon = options[0]?.icon && 'albums-outline';
  return (
    <>
      <FilterChip
        title={title}
        chosen={options.find(({value}) => value === choice.value)?.label}
        onPress={() => setOpen(true)}
      />
      <ChoiceSheet<Value | undefined>
        {...choice}
        visible={open}
        title={title}
        options={[{value: undefined, label: t('common.all'), icon}, ...options]}
        onClose={() => setOpen(false)}
      />
    </>
  );
}
