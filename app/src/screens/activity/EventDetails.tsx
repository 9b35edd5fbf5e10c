import type {ActivityEvent} from '@stockslip/core/api/activity';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Icon} from '../../components/basics/Icon';
import {Text} from '../../components/basics/Text';
import {ChangedField} from './ChangedField';
import {useEventText} from './useEventText';

export const hasDetails = ({marks, fields}: ActivityEvent) =>
  marks.length > 0 || fields.length > 0;

export const markToneOf = ({action}: ActivityEvent) =>
  action === 'voided' ? 'bad' : 'caution';

/** Why an event deserves a look, and what it changed. */
export function EventDetails({event}: {event: ActivityEvent}) {
  const {t} = useTranslation();
  const marks = useEventText().marks(event);
  const {subject, fields, note} = event;
  const tone = markToneOf(event);

  return (
    <View className="gap-1.5">
      {marks.map(mark => (
        <View key={mark} className="flex-row items-center gap-1.5">
          <Icon name="flag" size={14} tone={tone} />
          <Text variant="small" tone={tone} className="flex-1">
            {mark}
          </Text>
        </View>
      ))}
      {fields.map(change => (
        <ChangedField
          key={`${change.field} ${change.of}`}
          change={change}
          withBefore={
            event.action === 'changed' ||
            (event.action === 'undone' &&
              subject !== 'import' &&
              subject !== 'bulk_change')
          }
        />
      ))}
      {note ? (
        <Text variant="caption">
          {subject === 'import' ? note : t('activity.reason', {note})}
        </Text>
      ) : null}
    </View>
  );
}
