import {View} from 'react-native';
import {classes} from '../../theme/classes';
import type {Tone} from '../../theme/colors';
import {Text} from '../basics/Text';
import {useCramped} from '../basics/useTextRoom';

interface Props {
  label: string;
  value: string;
  tone?: Tone;
  strong?: boolean;
}

/** A value up to this long, such as any amount, stays whole, and its label wraps. */
const SHORT = 18;

export function DetailRow({label, value, tone, strong}: Props) {
  const cramped = useCramped();
  const [labelRoom, valueRoom] =
    value.length <= SHORT
      ? ['flex-1', 'max-w-[60%]']
      : ['max-w-[55%]', 'flex-1'];
  return (
    <View
      className={classes(
        'flex-row items-baseline gap-x-4 py-1.5',
        cramped && 'flex-wrap',
      )}
    >
      <Text
        variant={strong ? 'strong' : 'body'}
        tone={strong ? 'ink' : 'muted'}
        className={cramped ? 'shrink' : labelRoom}
      >
        {label}
      </Text>
      <Text
        variant={strong ? 'heading' : 'body'}
        tone={tone}
        className={classes('text-right', cramped ? 'shrink grow' : valueRoom)}
      >
        {value}
      </Text>
    </View>
  );
}
