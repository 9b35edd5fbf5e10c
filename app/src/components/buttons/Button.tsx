import {ActivityIndicator} from 'react-native';
import {useWide} from '../../hooks/useLayout';
import {classes} from '../../theme/classes';
import type {Tone} from '../../theme/colors';
import {useColors} from '../../theme/useColors';
import {Icon, type IconName} from '../basics/Icon';
import {Text} from '../basics/Text';
import {useCramped} from '../basics/useTextRoom';
import {KeyCap} from '../keys/KeyCap';
import {useKeys} from '../keys/useKeys';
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
  /** Enter in any field of its screen or sheet presses it. */
  submits?: boolean;
  /** Keys that press it, such as `Ctrl+P`. A wide window shows them on it. */
  chord?: string;
  className?: string;
}

function PressedByKeys({
  submits,
  chord,
  onPress,
}: Pick<Props, 'submits' | 'chord' | 'onPress'>) {
  useKeys({
    Enter: submits ? ({on}) => on === 'field' && onPress() : undefined,
    ...(chord && {[chord]: () => onPress()}),
  });
  return null;
}

export function Button({
  label,
  onPress,
  icon,
  variant = 'primary',
  busy,
  disabled,
  submits,
  chord,
  className,
}: Props) {
  const colors = useColors();
  const wide = useWide();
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
      {chord && wide ? <KeyCap chord={chord} tone={tone} /> : null}
      {(submits || chord) && !disabled && !busy ? (
        <PressedByKeys submits={submits} chord={chord} onPress={onPress} />
      ) : null}
    </Tap>
  );
}
