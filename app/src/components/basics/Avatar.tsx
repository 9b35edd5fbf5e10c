import {View} from 'react-native';
import {classes, toneClasses} from '../../theme/classes';
import type {Tone} from '../../theme/colors';
import {Text} from './Text';

const initials = (name: string) =>
  name
    .split(/\s+/, 2)
    .map(([first]) => first)
    .join('')
    .toUpperCase();

interface Props {
  name: string;
  tone?: Tone;
  size?: 'md' | 'lg';
}

export function Avatar({name, tone = 'accent', size = 'md'}: Props) {
  return (
    <View
      aria-hidden
      className={classes(
        'items-center justify-center rounded-full',
        size === 'lg' ? 'h-14 w-14' : 'h-10 w-10',
        toneClasses[tone].tint,
      )}
    >
      <Text
        variant={size === 'lg' ? 'title' : 'strong'}
        tone={tone}
        allowFontScaling={false}
      >
        {initials(name)}
      </Text>
    </View>
  );
}
