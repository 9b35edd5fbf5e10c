import type {Tone} from '../theme/colors';
import {Card} from './Card';
import {Text} from './Text';

interface Props {
  label: string;
  value: string;
  note?: string;
  noteTone?: Tone;
  footnote?: string;
  onPress?: () => void;
}

/** The largest type in which the figure fits half a small phone. */
function variantFor({length}: string) {
  if (length <= 9) return 'figure';
  if (length <= 11) return 'title';
  if (length <= 12) return 'heading';
  return length <= 14 ? 'strong' : 'small';
}

export function StatCard({
  label,
  value,
  note,
  noteTone,
  footnote,
  onPress,
}: Props) {
  return (
    <Card
      onPress={onPress}
      label={onPress ? undefined : label}
      className="flex-1"
    >
      <Text variant="label">{label}</Text>
      <Text
        variant={variantFor(value)}
        weight="bold"
        numberOfLines={1}
        adjustsFontSizeToFit
        style={{lineHeight: 30}}
      >
        {value}
      </Text>
      {note ? (
        <Text variant="caption" tone={noteTone}>
          {note}
        </Text>
      ) : null}
      {footnote ? <Text variant="caption">{footnote}</Text> : null}
    </Card>
  );
}
