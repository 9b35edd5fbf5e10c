import {Icon, type IconName} from '../basics/Icon';
import {Text} from '../basics/Text';
import {Tap} from '../buttons/Tap';
import {Field, fieldBox, type FieldProps} from './Field';

interface Props extends FieldProps {
  value: string | null | undefined;
  placeholder?: string;
  icon?: IconName;
  onPress: () => void;
}

/** A field whose value is chosen somewhere else, such as in a sheet. */
export function PickerField({
  value,
  placeholder,
  icon = 'chevron-down',
  onPress,
  ...field
}: Props) {
  return (
    <Field {...field}>
      <Tap
        aria-label={value ? `${field.label}: ${value}` : field.label}
        onPress={onPress}
        className={fieldBox(field.error)}
      >
        <Text tone={value ? 'ink' : 'muted'} className="flex-1 py-3">
          {value || placeholder}
        </Text>
        <Icon name={icon} size={18} tone="muted" />
      </Tap>
    </Field>
  );
}
