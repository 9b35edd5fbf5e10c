import type {ComponentProps} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Chip} from '../../components/choices/Chip';
import {ChipRow} from '../../components/choices/ChipRow';
import {useProductGroups} from '../../sync/useProductGroups';
import type {GroupChoice} from './GroupFilter';

interface Props extends GroupChoice {
  /** A choice that is no group. It stands first. */
  other?: ComponentProps<typeof Chip>;
}

/** For browsing: a row of the groups, and under it the chosen one's sub-groups. A company with no groups sees nothing. */
export function GroupChips({value, onChange, other}: Props) {
  const {t} = useTranslation();
  const {top, under, pathOf} = useProductGroups();
  if (top.length === 0 && !other) return null;

  const [open] = pathOf(value);
  const subGroups = open ? under(open.id) : [];
  return (
    <View className="gap-3">
      <ChipRow label={t('groups.title')}>
        {other && <Chip {...other} />}
        <Chip
          label={t('common.all')}
          selected={!value && !other?.selected}
          onPress={() => onChange(undefined)}
        />
        {top.map(({id, name}) => (
          <Chip
            key={id}
            label={name}
            selected={id === open?.id}
            onPress={() => onChange(id)}
          />
        ))}
      </ChipRow>
      {open && subGroups.length > 0 && (
        <ChipRow key={open.id} label={open.name}>
          {subGroups.map(({id, name}) => (
            <Chip
              key={id}
              label={name}
              selected={id === value}
              onPress={() => onChange(id === value ? open.id : id)}
            />
          ))}
        </ChipRow>
      )}
    </View>
  );
}
