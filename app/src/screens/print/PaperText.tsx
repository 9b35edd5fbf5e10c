import type {TextLine} from '@stockslip/core/slips/paper';
import {Text, View} from 'react-native';
import {runsOf} from '../../printing/textRuns';
import {fonts} from '../../theme/fonts';

/** The width of a letter of the slip's font, in ems. */
const ADVANCE = 0.6;
const LINE_HEIGHT = 1.4;

export function PaperText({line, cell}: {line: TextLine; cell: number}) {
  const pitch = line.large ? 2 * cell : cell;
  const fontSize = pitch / ADVANCE;
  const lineHeight = Math.round(fontSize * LINE_HEIGHT);
  const font = {
    fontSize,
    lineHeight,
    fontFamily: line.bold ? fonts.monoBold : fonts.mono,
  };

  return (
    <View accessible style={{height: lineHeight}}>
      {runsOf(line).map(({text, column, wide}) => (
        <Text
          key={column}
          allowFontScaling={false}
          className="absolute text-onPaper"
          style={[
            font,
            {left: column * pitch},
            wide && {width: 2 * pitch, textAlign: 'center'},
          ]}
        >
          {text}
        </Text>
      ))}
    </View>
  );
}
