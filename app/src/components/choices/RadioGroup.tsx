import {View} from 'react-native';
import type {ChoiceProps} from '../buttons/action';
import {CheckRow} from './CheckRow';

export function RadioGroup<Value>({
  label,
  options,
  value: chosen,
  onChange,
}: ChoiceProps<Value> & {label?: string}) {
  return (
    <View role="radiogroup" aria-label={label}>
      {options.map(({value, ...option}) => (
        <CheckRow
          key={String(value)}
          {...option}
          role="radio"
          checked={value === chosen}
          onPress={() => onChange(value)}
        />
      ))}
    </View>
  );
}
