import {useState} from 'react';
import type {IconName} from '../../components/basics/Icon';
import type {ChoiceProps} from '../../components/buttons/action';
import {Chip} from '../../components/choices/Chip';
import {ChoiceSheet} from '../../components/choices/ChoiceSheet';

interface Props extends ChoiceProps<string | null> {
  title: string;
  icon: IconName;
}

export function PlaceChoice({title, icon, ...choice}: Props) {
  const [open, setOpen] = useState(false);
  const label = choice.options.find(({value}) => value === choice.value)?.label;
  return (
    <>
      <Chip
        label={label ?? title}
        accessibleName={`${title}: ${label}`}
        icon={icon}
        trailingIcon="chevron-down"
        onPress={() => setOpen(true)}
      />
      <ChoiceSheet
        {...choice}
        visible={open}
        title={title}
        onClose={() => setOpen(false)}
      />
    </>
  );
}
