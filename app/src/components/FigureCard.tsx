import {useWindowDimensions} from 'react-native';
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

const LARGEST_TYPE = 24;
/** In ems, on average over a figure's digits and its narrower signs. */
const CHARACTER_WIDTH = 0.61;
/** Half a display's share of the gutters, with the card's own padding. */
const MARGINS = 52;

export function FigureCard({
  label,
  value,
  note,
  noteTone,
  footnote,
  onPress,
}: Props) {
  const {width, fontScale} = useWindowDimensions();
  const largest = LARGEST_TYPE * fontScale;
  const fitting = (width / 2 - MARGINS) / (value.length * CHARACTER_WIDTH);

  return (
    <Card
      onPress={onPress}
      label={onPress ? undefined : label}
      className="flex-1"
    >
      <Text variant="label">{label}</Text>
      <Text
        variant="figure"
        allowFontScaling={false}
        numberOfLines={1}
        adjustsFontSizeToFit
        style={{
          fontSize: Math.min(largest, fitting),
          lineHeight: largest * 1.25,
        }}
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
