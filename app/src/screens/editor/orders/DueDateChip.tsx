import {shiftDay, type Day} from '@stockslip/core/dates/calendar';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Chip} from '../../../components/choices/Chip';
import {useDatePicker} from '../../../components/inputs/useDatePicker';
import {ActionSheet} from '../../../components/overlays/ActionSheet';
import {useToday} from '../../../hooks/useToday';
import {useOrderText} from '../../../parts/orders/useOrderText';
import {useEditorTools} from '../editorContext';

/** When an order is to be delivered. Most are for today or tomorrow, which need no calendar. */
export function DueDateChip({dueDate}: {dueDate: Day | null}) {
  const {t} = useTranslation();
  const today = useToday();
  const {dueText} = useOrderText();
  const {edit} = useEditorTools();
  const {pickDate, datePicker} = useDatePicker();
  const [choosing, setChoosing] = useState(false);
  const title = t('orders.dueDate');
  const value = dueDate && dueText(dueDate);
  const set = (day: Day | null) =>
    edit(draft => ({...draft, ordering: {...draft.ordering, dueDate: day}}));

  return (
    <>
      <Chip
        label={value ?? title}
        accessibleName={
          value ? t('editor.labelled', {label: title, value}) : title
        }
        icon="calendar-outline"
        onPress={() => setChoosing(true)}
      />
      <ActionSheet
        visible={choosing}
        title={title}
        onClose={() => setChoosing(false)}
        actions={[
          {
            label: t('common.today'),
            icon: 'today-outline',
            onPress: () => set(today),
          },
          {
            label: t('orders.tomorrow'),
            icon: 'arrow-forward-outline',
            onPress: () => set(shiftDay(today, 1)),
          },
          {
            label: t('orders.otherDay'),
            icon: 'calendar-outline',
            onPress: () =>
              pickDate({title, value: dueDate ?? today, onPick: set}),
          },
          {
            label: t('orders.when.undated'),
            icon: 'close-outline',
            onPress: () => set(null),
          },
        ]}
      />
      {datePicker}
    </>
  );
}
