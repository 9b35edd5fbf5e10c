import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {DatePickerProps} from '../../devices/datePicker';
import {useDevices} from '../../devices/useDevices';
import {useLanguage} from '../../hooks/useLanguage';
import {useScheme} from '../../theme/useColors';

type Ask = Pick<DatePickerProps, 'value' | 'min' | 'max' | 'onPick'> & {
  title: string;
};

/** Render `datePicker` anywhere; `pickDate` opens it. */
export function useDatePicker() {
  const {t} = useTranslation();
  const {DatePicker} = useDevices();
  const language = useLanguage();
  const scheme = useScheme();
  const [ask, setAsk] = useState<Ask>();

  const datePicker = ask && (
    <DatePicker
      key={ask.title}
      value={ask.value}
      min={ask.min}
      max={ask.max}
      language={language}
      scheme={scheme}
      labels={{
        title: ask.title,
        confirm: t('common.done'),
        cancel: t('common.cancel'),
      }}
      onDismiss={() => setAsk(undefined)}
      onPick={day => {
        setAsk(undefined);
        ask.onPick(day);
      }}
    />
  );
  return {datePicker, pickDate: (asked: Ask) => setAsk(asked)};
}
