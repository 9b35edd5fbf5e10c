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

export function DetailRow({label, value, tone, strong}: Props) {
  const cramped = useCramped();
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
        className={cramped ? 'shrink' : 'max-w-[55%]'}
      >
        {label}
      </Text>
      <Text
        variant={strong ? 'heading' : 'body'}
        tone={tone}
        className={classes('text-right', cramped ? 'shrink grow' : 'flex-1')}
      >
        {value}
      </Text>
    </View>
  );
}
