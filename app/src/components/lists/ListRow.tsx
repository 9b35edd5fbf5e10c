import type {ReactNode} from 'react';
import {View} from 'react-native';
import type {Tone} from '../../theme/colors';
import {Divider} from '../basics/Divider';
import {Icon, type IconName} from '../basics/Icon';
import {IconTile} from '../basics/IconTile';
import {isLongFigure} from '../basics/longFigure';
import {Text} from '../basics/Text';
import {useCramped} from '../basics/useTextRoom';
import {Tap} from '../buttons/Tap';
import {Card} from '../cards/Card';

interface Props {
  title: string;
  subtitle?: string | null;
  subtitleTone?: Tone;
  icon?: IconName;
  iconTone?: Tone;
  /** In place of the icon, such as a photo. */
  leading?: ReactNode;
  badge?: ReactNode;
  value?: string;
  valueNote?: string;
  valueTone?: Tone;
  trailing?: ReactNode;
  chevron?: boolean;
  onPress?: () => void;
  /** Without a card of its own, for use inside one. */
  bare?: boolean;
  /** Shown under a divider. */
  children?: ReactNode;
}

export function ListRow({
  title,
  subtitle,
  subtitleTone,
  icon,
  iconTone,
  leading,
  badge,
  value,
  valueNote,
  valueTone,
  trailing,
  chevron,
  onPress,
  bare,
  children,
}: Props) {
  'use memo';
  const below = useCramped() || isLongFigure(value);
  const figures = Boolean(value || valueNote) && (
    <View
      className={
        below
          ? 'mt-1 flex-row flex-wrap items-baseline gap-x-2'
          : 'max-w-[50%] items-end'
      }
    >
      {value ? (
        <Text variant="heading" weight="bold" tone={valueTone}>
          {value}
        </Text>
      ) : null}
      {valueNote ? (
        <Text variant="caption" className="text-right">
          {valueNote}
        </Text>
      ) : null}
    </View>
  );

  const content = (
    <>
      <View className="flex-row items-center gap-2.5">
        {leading ?? (icon && <IconTile icon={icon} tone={iconTone} />)}
        <View className="flex-1">
          <Text variant="strong" numberOfLines={2}>
            {title}
          </Text>
          <View className="flex-row flex-wrap items-center gap-x-1.5 gap-y-1">
            {subtitle ? (
              <Text
                variant="caption"
                tone={subtitleTone}
                numberOfLines={3}
                className="shrink"
              >
                {subtitle}
              </Text>
            ) : null}
            {badge}
          </View>
          {below && figures}
        </View>
        {!below && figures}
        {trailing}
        {chevron && <Icon name="chevron-forward" size={18} tone="muted" />}
      </View>
      {children ? <Divider className="my-2.5" /> : null}
      {children}
    </>
  );

  if (!bare) return <Card onPress={onPress}>{content}</Card>;
  return onPress ? (
    <Tap onPress={onPress} className="p-3.5">
      {content}
    </Tap>
  ) : (
    <View className="p-3.5">{content}</View>
  );
}
