import {View} from 'react-native';
import {classes, toneClasses} from '../../theme/classes';
import type {Tone} from '../../theme/colors';
import {Icon, type IconName} from './Icon';

const sizes = {
  sm: {tile: 'h-8 w-8 rounded-[10px]', icon: 18},
  md: {tile: 'h-10 w-10 rounded-xl', icon: 22},
  lg: {tile: 'h-24 w-24 rounded-sheet', icon: 48},
};

interface Props {
  icon: IconName;
  tone?: Tone;
  size?: keyof typeof sizes;
}

export function IconTile({icon, tone = 'accent', size = 'md'}: Props) {
  return (
    <View
      className={classes(
        'items-center justify-center',
        sizes[size].tile,
        toneClasses[tone].tint,
      )}
    >
      <Icon name={icon} size={sizes[size].icon} tone={tone} />
    </View>
  );
}
