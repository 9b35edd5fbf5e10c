import {dayToDate} from '@stockslip/core/dates/calendar';
import {endOfDay} from 'date-fns/endOfDay';
import {setHours} from 'date-fns/setHours';
import type {DatePickerProps} from '../datePicker';

/**
 * The pickers work in moments on the phone's clock and keep the time of day.
 * Noon exists on every date, whereas daylight saving can skip a midnight.
 */
export const pickerDates = ({
  value,
  min,
  max,
}: Pick<DatePickerProps, 'value' | 'min' | 'max'>) => ({
  value: setHours(dayToDate(value), 12),
  minimumDate: min ? dayToDate(min) : undefined,
  maximumDate: max ? endOfDay(dayToDate(max)) : undefined,
});
