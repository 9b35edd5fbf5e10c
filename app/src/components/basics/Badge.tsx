import {View} from 'react-native';
import {classes, toneClasses} from '../../theme/classes';
import type {Tone} from '../../theme/colors';
import {Text} from './Text';

export function Badge({label, tone = 'accent'}: {label: string; tone?: Tone}) {
  return (
    <View
      className={classes(
        'self-start rounded-full border px-2 py-px',
        toneClasses[tone].outline,
      )}
    >
      <Text variant="small" tone={tone} numberOfLines={1}>
        {label}
      </Text>
    </View>
  );
}
