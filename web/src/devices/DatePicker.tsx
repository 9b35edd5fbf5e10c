import {Button} from '@stockslip/app/src/components/buttons/Button';
import {Sheet} from '@stockslip/app/src/components/overlays/Sheet';
import type {DatePickerProps} from '@stockslip/app/src/devices/datePicker';
import {palettes} from '@stockslip/app/src/theme/colors';
import {fonts} from '@stockslip/app/src/theme/fonts';
import {useRef} from 'react';

// Or the field would take a year of two digits, or of six, as it stands.
const FIRST_DAY = '1900-01-01';
const LAST_DAY = '9999-12-31';

/** The browser's date field, which can be typed into, has a calendar, and itself refuses a day out of range. */
export function DatePicker(props: DatePickerProps) {
  const {labels, scheme} = props;
  const {ink, muted, surface} = palettes[scheme];
  const field = useRef<HTMLInputElement>(null);

  function confirm() {
    if (field.current?.reportValidity()) props.onPick(field.current.value);
  }

  return (
    <Sheet
      visible
      title={labels.title}
      onClose={props.onDismiss}
      footer={<Button label={labels.confirm} onPress={confirm} />}
    >
      <input
        ref={field}
        type="date"
        aria-label={labels.title}
        lang={props.language}
        required
        autoFocus
        defaultValue={props.value}
        min={props.min ?? FIRST_DAY}
        max={props.max ?? LAST_DAY}
        onKeyDown={event => {
          if (event.key !== 'Enter') return;
          // Or the key would go on to press the button that gets the focus back.
          event.preventDefault();
          confirm();
        }}
        style={{
          height: 48,
          paddingInline: 14,
          border: `1px solid ${muted}`,
          borderRadius: 12,
          background: surface,
          color: ink,
          colorScheme: scheme,
          font: `16px ${fonts.regular}`,
        }}
      />
    </Sheet>
  );
}
