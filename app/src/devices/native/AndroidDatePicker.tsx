import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {dateToDay} from '@stockslip/core/dates/calendar';
import {useEffect, useEffectEvent} from 'react';
import type {DatePickerProps} from '../datePicker';
import {pickerDates} from './pickerDates';

/** The library's own component would reset the dialog whenever its parent rendered. */
export function AndroidDatePicker(props: DatePickerProps) {
  const {value, min, max} = props;
  const pick = useEffectEvent(props.onPick);
  const dismiss = useEffectEvent(props.onDismiss);

  useEffect(() => {
    DateTimePickerAndroid.open({
      ...pickerDates({value, min, max}),
      mode: 'date',
      onValueChange: (_event, date) => pick(dateToDay(date)),
      onDismiss: () => dismiss(),
      onError: () => dismiss(),
    });
    return () => void DateTimePickerAndroid.dismiss('date');
  }, [value, min, max]);

  return null;
}
