import {View} from 'react-native';
import type {ChoiceProps} from './action';
import {CheckRow} from './CheckRow';
import {Sheet} from './Sheet';

interface Props<Value> extends ChoiceProps<Value> {
  visible: boolean;
  title: string;
  onClose: () => void;
}

export function ChoiceSheet<Value>({
  options,
  value: chosen,
  onChange,
  ...sheet
}: Props<Value>) {
  return (
    <Sheet {...sheet}>
      <View role="radiogroup">
        {options.map(({value, ...option}) => (
          <CheckRow
            key={String(value)}
            {...option}
            role="radio"
            checked={value === chosen}
            onPress={() => {
              sheet.onClose();
              onChange(value);
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
