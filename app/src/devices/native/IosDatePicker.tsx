import DateTimePicker from '@react-native-community/datetimepicker';
import {dateToDay} from '@stockslip/core/dates/calendar';
import {useState} from 'react';
import {Button} from '../../components/buttons/Button';
import {Sheet} from '../../components/overlays/Sheet';
import {palettes} from '../../theme/colors';
import type {DatePickerProps} from '../datePicker';
import {pickerDates} from './pickerDates';

/** iOS has a calendar but no dialog, and reports a date at each turn of the month wheel. */
export function IosDatePicker(props: DatePickerProps) {
  const {labels, scheme} = props;
  const [value, setValue] = useState(props.value);

  return (
    <Sheet
      visible
      title={labels.title}
      onClose={props.onDismiss}
      footer={
        <Button label={labels.confirm} onPress={() => props.onPick(value)} />
      }
    >
      <DateTimePicker
        {...pickerDates({...props, value})}
        mode="date"
        display="inline"
        locale={props.language}
        themeVariant={scheme}
        accentColor={palettes[scheme].brand}
        style={{alignSelf: 'center'}}
        onValueChange={(_event, date) => setValue(dateToDay(date))}
      />
    </Sheet>
  );
}
