import {ActivityIndicator} from 'react-native';
import {classes} from '../../theme/classes';
import type {Tone} from '../../theme/colors';
import {useColors} from '../../theme/useColors';
import {Icon, type IconName} from '../basics/Icon';
import {Text} from '../basics/Text';
import {useCramped} from '../basics/useTextRoom';
import {Tap} from './Tap';

const looks = {
  primary: {ground: 'bg-primary', tone: 'onPrimary'},
  secondary: {ground: 'bg-raised', tone: 'ink'},
  danger: {ground: 'bg-danger', tone: 'onPrimary'},
  ghost: {ground: '', tone: 'accent'},
  disabled: {ground: 'bg-raised', tone: 'muted'},
} satisfies Record<string, {ground: string; tone: Tone}>;

interface Props {
  label: string;
  onPress: () => void;
  icon?: IconName;
  variant?: Exclude<keyof typeof looks, 'disabled'>;
  busy?: boolean;
  disabled?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  icon,
  variant = 'primary',
  busy,
  disabled,
  className,
}: Props) {
  const colors = useColors();
  const cramped = useCramped();
  const {ground, tone} = looks[disabled ? 'disabled' : variant];
  return (
    <Tap
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={onPress}
      className={classes(
        'flex-row items-center justify-center gap-2 rounded-control py-[15px]',
        cramped ? 'px-2.5' : 'px-3.5',
        ground,
        className,
      )}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[tone]} />
      ) : (
        icon && !cramped && <Icon name={icon} tone={tone} size={18} />
      )}
      <Text weight="bold" tone={tone} className="shrink text-center">
        {label}
      </Text>
    </Tap>
  );
}
