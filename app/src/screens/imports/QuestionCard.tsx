import {View} from 'react-native';
import type {ChoiceProps} from '../../components/action';
import {Card} from '../../components/Card';
import {CheckRow} from '../../components/CheckRow';
import {Divider} from '../../components/Divider';
import {IconTile} from '../../components/IconTile';
import {Text} from '../../components/Text';

interface Props<Value> extends ChoiceProps<Value> {
  title: string;
  note?: string;
}

export function QuestionCard<Value>({
  title,
  note,
  options,
  value: chosen,
  onChange,
}: Props<Value>) {
  return (
    <Card>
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
      <View role="radiogroup" aria-label={title} className="-mb-2">
        {options.map(({value, ...option}) => (
          <CheckRow
            key={String(value)}
            {...option}
            role="radio"
            checked={value === chosen}
            onPress={() => onChange(value)}
          />
        ))}
      </View>
    </Card>
  );
}
