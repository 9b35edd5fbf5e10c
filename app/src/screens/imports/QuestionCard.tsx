import {View} from 'react-native';
import {Divider} from '../../components/basics/Divider';
import {IconTile} from '../../components/basics/IconTile';
import {Text} from '../../components/basics/Text';
import type {ChoiceProps} from '../../components/buttons/action';
import {Card} from '../../components/cards/Card';
import {RadioGroup} from '../../components/choices/RadioGroup';

interface Props<Value> extends ChoiceProps<Value> {
  title: string;
  note?: string;
}

export function QuestionCard<Value>({title, note, ...choice}: Props<Value>) {
  return (
    <Card className="pb-1.5">
      <View className="flex-row items-center gap-2.5">
        <IconTile icon="help" tone="caution" />
        <View className="flex-1">
          <Text role="heading" aria-level={2} variant="strong">
            {title}
          </Text>
          {note ? <Text variant="caption">{note}</Text> : null}
        </View>
      </View>
      <Divider className="mb-1 mt-3" />
      <RadioGroup {...choice} label={title} />
    </Card>
  );
}
