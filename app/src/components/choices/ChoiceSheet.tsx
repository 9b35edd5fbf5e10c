import type {ChoiceProps} from '../buttons/action';
import {Sheet} from '../overlays/Sheet';
import {RadioGroup} from './RadioGroup';

interface Props<Value> extends ChoiceProps<Value> {
  visible: boolean;
  title: string;
  onClose: () => void;
}

export function ChoiceSheet<Value>({
  options,
  value,
  onChange,
  ...sheet
}: Props<Value>) {
  return (
    <Sheet {...sheet}>
      <RadioGroup
        options={options}
        value={value}
        onChange={chosen => {
          sheet.onClose();
          onChange(chosen);
        }}
      />
    </Sheet>
  );
}
