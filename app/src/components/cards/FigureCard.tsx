import {useWindowDimensions} from 'react-native';
import {useWide} from '../../hooks/useLayout';
import type {Tone} from '../../theme/colors';
import {Text} from '../basics/Text';
import {useScreenWidth} from '../screen/Pane';
import {Card} from './Card';

interface Props {
  label: string;
  value: string;
  note?: string;
  noteTone?: Tone;
  footnote?: string;
  onPress?: () => void;
}

const LARGEST_TYPE = 24;
/** A figure that would have to be smaller than this in half a row takes a whole one. */
const SMALLEST_TYPE = 16;
/** Half a display's share of the gutters, with the card's own padding. */
const MARGINS = 52;
const GAP = 12;
/** The least that two of them get in a wide window. */
const WIDE_ROW = 440;

/** At most this wide in Inter Bold, in ems. An average over all signs would cut a figure that has few narrow ones. */
const widthOf = (figure: string) =>
  [...figure].reduce(
    (width, sign) =>
      width +
      (/[\s.,]/.test(sign) ? 0.3 : /[-−\d$£€¥]/.test(sign) ? 0.66 : 1.04),
    0,
  );

/** For a row of two that wraps. */
export function FigureCard({
  label,
  value,
  note,
  noteTone,
  footnote,
  onPress,
}: Props) {
  const {fontScale} = useWindowDimensions();
  const width = Math.min(useScreenWidth(), useWide() ? WIDE_ROW : Infinity);
  const largest = LARGEST_TYPE * fontScale;
  const fitting = (room: number) => (room - MARGINS) / widthOf(value);
  const wholeRow = fitting(width / 2) < SMALLEST_TYPE * fontScale;

  return (
    <Card
      onPress={onPress}
      label={onPress ? undefined : label}
      className={wholeRow ? 'w-full' : 'flex-1'}
    >
      <Text variant="label">{label}</Text>
      <Text
        variant="figure"
        allowFontScaling={false}
        numberOfLines={1}
        adjustsFontSizeToFit
        style={{
          fontSize: Math.min(
            largest,
            fitting(wholeRow ? width - GAP : width / 2),
          ),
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
