import {View} from 'react-native';
import {useDevices} from '../../devices/useDevices';
import {classes} from '../../theme/classes';
import type {Tone} from '../../theme/colors';
import {Text} from '../basics/Text';

interface Props {
  chord: string;
  tone?: Tone;
}

/** Names a chord as this keyboard does. Where the app hears no keys, it draws nothing. */
export function KeyCap({chord, tone = 'muted'}: Props) {
  const {keys} = useDevices();
  if (!keys) return null;
  return (
    <View
      className={classes(
        'rounded-md border px-1.5',
        tone === 'onPrimary' ? 'border-onPrimary/60' : 'border-muted/50',
      )}
    >
      <Text variant="small" tone={tone}>
        {chord.replace('Ctrl', keys.ctrlName).replaceAll('+', ' ')}
      </Text>
    </View>
  );
}
