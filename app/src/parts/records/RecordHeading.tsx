import type {ReactNode} from 'react';
import {View} from 'react-native';
import {Text} from '../../components/basics/Text';
import {Card} from '../../components/cards/Card';

interface Props {
  picture: ReactNode;
  name: string;
  note: string;
  badges?: ReactNode;
  action?: ReactNode;
}

/** The card at the top of a record's screen, where its name is shown whole. */
export function RecordHeading({picture, name, note, badges, action}: Props) {
  return (
    <Card className="flex-row items-center gap-3">
      {picture}
      <View className="flex-1 gap-1">
        <Text role="heading" aria-level={2} variant="heading" selectable>
          {name}
        </Text>
        <View className="flex-row flex-wrap items-center gap-x-1.5 gap-y-1">
          <Text variant="caption" className="shrink" selectable>
            {note}
          </Text>
          {badges}
        </View>
      </View>
      {action}
    </Card>
  );
}
