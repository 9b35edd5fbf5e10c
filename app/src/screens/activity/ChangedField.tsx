import {FIELD_KINDS, type FieldChange} from '@stockslip/core/activity/changes';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Text} from '../../components/basics/Text';
import {usePartner} from '../../sync/useRecords';
import {fieldLabels} from './fieldLabels';
import {useValueText} from './useValueText';

interface Props {
  change: FieldChange;
  withBefore: boolean;
}

export const ChangedField = (props: Props) =>
  FIELD_KINDS[props.change.field] === 'partner' ? (
    <ChangedPartner {...props} />
  ) : (
    <ChangedValue {...props} />
  );

/** Partners are too many to be held in memory, so their names are looked up. */
function ChangedPartner({change, withBefore}: Props) {
  const before = usePartner(change.before as string | null).data?.name ?? null;
  const after = usePartner(change.after as string | null).data?.name ?? null;
  return (
    <ChangedValue change={{...change, before, after}} withBefore={withBefore} />
  );
}

function ChangedValue({change, withBefore}: Props) {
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
