import type {ReactNode} from 'react';
import {View} from 'react-native';
import {Tap} from '../../components/buttons/Tap';
import {Card} from '../../components/cards/Card';
import {TickMark} from '../../components/choices/CheckRow';

interface Props {
  label: string;
  ticked: boolean;
  onPress: () => void;
  children: ReactNode;
}

export function TickRow({label, ticked, onPress, children}: Props) {
  return (
    <Card flush>
      <Tap
        role="checkbox"
        aria-label={label}
        aria-checked={ticked}
        onPress={onPress}
        className="flex-row items-center pr-3"
      >
        <View className="-mr-1 flex-1">{children}</View>
        <TickMark role="checkbox" checked={ticked} />
      </Tap>
    </Card>
  );
}
