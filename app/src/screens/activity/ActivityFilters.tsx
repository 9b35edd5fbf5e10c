import {TOPICS} from '@stockslip/core/activity/events';
import {useTranslation} from 'react-i18next';
import {Chip} from '../../components/choices/Chip';
import {ChipRow} from '../../components/choices/ChipRow';
import {ChoiceFilter} from '../../components/choices/ChoiceFilter';
import {useDatePicker} from '../../components/inputs/useDatePicker';
import {useFormat} from '../../hooks/useFormat';
import {useToday} from '../../hooks/useToday';
import type {Views} from '../../navigation/views';
import {useStaffNames} from '../../sync/useLists';

interface Props {
  query: Views['Activity'];
  onChange: (change: Views['Activity']) => void;
}

export function ActivityFilters({query, onChange}: Props) {
  const {t} = useTranslation();
  const format = useFormat();
  const today = useToday();
  const staff = useStaffNames();
  const {datePicker, pickDate} = useDatePicker();
  const {marked, about, staffId, to} = query;

  return (
    <>
      <ChipRow>
        <Chip
          label={t('activity.marked')}
          icon="flag-outline"
          selected={Boolean(marked)}
          onPress={() => onChange({marked: marked ? undefined : 'true'})}
        />
        <ChoiceFilter
          title={t('activity.who')}
          options={staff.map(({id, name}) => ({value: id, label: name}))}
          value={staffId}
          onChange={value => onChange({staffId: value})}
        />
        <ChoiceFilter
          title={t('activity.what')}
          options={TOPICS.map(value => ({
            value,
            label: t(`activity.topics.${value}`),
          }))}
          value={about}
          onChange={value => onChange({about: value})}
        />
        <Chip
          label={
            to
              ? t('documents.until', {date: format.date(to)})
              : t('activity.when')
          }
          selected={Boolean(to)}
          trailingIcon={to ? 'close' : 'chevron-down'}
          onPress={() =>
            to
              ? onChange({to: undefined})
              : pickDate({
                  title: t('activity.when'),
                  value: today,
                  max: today,
                  onPick: day => onChange({to: day}),
                })
          }
        />
      </ChipRow>
      {datePicker}
    </>
  );
}
