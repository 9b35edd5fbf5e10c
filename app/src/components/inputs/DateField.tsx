import type {Day} from '@stockslip/core/dates/calendar';
import {useTranslation} from 'react-i18next';
import {useFormat} from '../../hooks/useFormat';
import {useToday} from '../../hooks/useToday';
import type {FieldProps} from './Field';
import {PickerField} from './PickerField';
import {useDatePicker} from './useDatePicker';

interface Props extends FieldProps {
  value: Day | null | undefined;
  onChange: (day: Day) => void;
  min?: Day;
  max?: Day;
  placeholder?: string;
}

export function DateField({
  value,
  onChange,
  min,
  max,
  placeholder,
  ...field
}: Props) {
  const {t} = useTranslation();
  const format = useFormat();
  const today = useToday();
  const {datePicker, pickDate} = useDatePicker();
  return (
    <>
      <PickerField
        {...field}
        icon="calendar-outline"
        value={value && format.date(value)}
        placeholder={placeholder ?? t('common.choose')}
        onPress={() =>
          pickDate({
            title: field.label,
            value: value || today,
            min,
            max,
            onPick: onChange,
          })
        }
      />
      {datePicker}
    </>
  );
}
