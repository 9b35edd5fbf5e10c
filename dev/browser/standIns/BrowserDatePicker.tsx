import type {DatePickerProps} from '@stockslip/app/src/devices/datePicker';
import {useState} from 'react';
import {Modal} from 'react-native';

export function BrowserDatePicker({
  value,
  min,
  max,
  language,
  scheme,
  labels,
  onPick,
  onDismiss,
}: DatePickerProps) {
  const [day, setDay] = useState(value);
  return (
    <Modal transparent onRequestClose={onDismiss}>
      <form
        className="date-picker"
        lang={language}
        style={{colorScheme: scheme}}
        onSubmit={event => {
          event.preventDefault();
          onPick(day);
        }}
      >
        <label>
          {labels.title}
          <input
            type="date"
            required
            value={day}
            min={min}
            max={max}
            onChange={event => setDay(event.target.value)}
          />
        </label>
        <button type="button" onClick={onDismiss}>
          {labels.cancel}
        </button>
        <button type="submit">{labels.confirm}</button>
      </form>
    </Modal>
  );
}
