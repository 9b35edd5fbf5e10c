import {earliestDay} from '@stockslip/core/books/periods';
import {shiftDay, type Day} from '@stockslip/core/dates/calendar';
import {setDate} from '@stockslip/core/drafts/header';
import {useTranslation} from 'react-i18next';
import {Chip} from '../../../components/choices/Chip';
import {useDatePicker} from '../../../components/inputs/useDatePicker';
import {useFormat} from '../../../hooks/useFormat';
import {useSession} from '../../../hooks/useSession';
import {useToday} from '../../../hooks/useToday';
import {useMoveDraft} from './useMoveDraft';

export function DateChip({
  date,
  invalid,
}: {
  date: Day | null;
  invalid: boolean;
}) {
  const {t} = useTranslation();
  const format = useFormat();
  const today = useToday();
  const min = earliestDay(useSession(), today);
  const move = useMoveDraft();
  const {pickDate, datePicker} = useDatePicker();
  const day = date ?? today;
  const label = t('editor.fields.date');
  const value = day === today ? t('common.today') : format.date(day);

  return (
    <>
      <Chip
        label={value}
        accessibleName={t('editor.labelled', {label, value})}
        icon="calendar-outline"
        invalid={invalid}
        onPress={() =>
          pickDate({
            title: label,
            value: min && day < min ? min : day,
            min,
            max: shiftDay(today, 1),
            onPick: picked => move(current => setDate(current, picked)),
          })
        }
      />
      {datePicker}
    </>
  );
}
