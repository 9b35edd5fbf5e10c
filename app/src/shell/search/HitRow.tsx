import {View, type ViewProps} from 'react-native';
import {Icon, type IconName} from '../../components/basics/Icon';
import {Text} from '../../components/basics/Text';
import {Tap} from '../../components/buttons/Tap';
import {classes} from '../../theme/classes';

export const HITS_OF_A_KIND = 6;

/** Something that the search has found. */
export interface Hit {
  key: string;
  icon: IconName;
  title: string;
  note: string;
  figure?: string;
  open: () => void;
}

interface Props extends Pick<ViewProps, 'onLayout'> {
  hit: Hit;
  /** Enter would open it. */
  chosen: boolean;
  onPress: () => void;
}

export function HitRow({hit, chosen, ...row}: Props) {
  return (
    <Tap
      {...row}
      role="option"
      aria-selected={chosen}
      className={classes(
        'flex-row items-center gap-3 rounded-control px-3 py-1.5',
        chosen ? 'bg-brand/15' : 'bg-surface',
      )}
    >
      <Icon name={hit.icon} tone={chosen ? 'accent' : 'muted'} />
      <View className="flex-1">
        <Text variant="strong" numberOfLines={1}>
          {hit.title}
        </Text>
        <Text
          variant="caption"
          tone={chosen ? 'accent' : 'muted'}
          numberOfLines={1}
        >
          {hit.note}
        </Text>
      </View>
      {hit.figure ? <Text variant="strong">{hit.figure}</Text> : null}
    </Tap>
  );
}
