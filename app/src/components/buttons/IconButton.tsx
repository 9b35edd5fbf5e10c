import {classes} from '../../theme/classes';
import type {Tone} from '../../theme/colors';
import {Icon, type IconName} from '../basics/Icon';
import {Tap} from './Tap';

const grounds = {
  plain: '',
  primary: 'h-12 w-[52px] bg-primary',
  raised: 'h-12 w-12 bg-raised',
};

interface Props {
  label: string;
  icon: IconName;
  onPress: () => void;
  variant?: keyof typeof grounds;
  tone?: Tone;
  size?: number;
  disabled?: boolean;
}

export function IconButton({
  label,
  icon,
  onPress,
  variant = 'plain',
  tone = variant === 'primary' ? 'onPrimary' : 'ink',
  size = 22,
  disabled,
}: Props) {
  return (
    <Tap
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      className={classes(
        'items-center justify-center rounded-control',
        grounds[variant],
        disabled && 'opacity-40',
      )}
    >
      <Icon name={icon} size={size} tone={tone} />
    </Tap>
  );
}
