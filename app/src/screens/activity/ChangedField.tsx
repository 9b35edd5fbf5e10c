import type {FieldChange} from '@stockslip/core/activity/changes';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Text} from '../../components/basics/Text';
import {fieldLabels} from './fieldLabels';
import {useValueText} from './useValueText';

interface Props {
  change: FieldChange;
  withBefore: boolean;
}

export function ChangedField({change, withBefore}: Props) {
  const {t} = useTranslation();
  const valueText = useValueText();
  const {field, of, before, after} = change;
  const label = t(fieldLabels[field]);
  // An old photo is not kept, so there is nothing to show of it.
  const was = withBefore && field !== 'photoUrl' && valueText(field, before);

  return (
    <View className="flex-row flex-wrap justify-between gap-x-3">
      <Text variant="caption">{of ? `${of} · ${label}` : label}</Text>
      <Text variant="caption" className="shrink grow text-right">
        {was ? `${was} → ` : null}
        <Text variant="caption" weight="semibold" tone="ink">
          {valueText(field, after)}
        </Text>
      </Text>
    </View>
  );
}
