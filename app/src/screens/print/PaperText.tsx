import {characterColumns} from '@stockslip/core/slips/charsets';
import type {TextLine} from '@stockslip/core/slips/paper';
import {Text, View} from 'react-native';
import {fonts} from '../../theme/fonts';

/** The width of a letter of the slip's font, in ems. */
const ADVANCE = 0.6;
const LINE_HEIGHT = 1.4;

/** Scripts from Hebrew to Khmer, such as Thai, and then the gap before a figure. */
const ENDS_OFF_THE_GRID = /[\u0590-\u1cff].* {2}$/;

/** What the slip's font lacks has another width, so each wide character, and a figure after Thai, is put at its own column. */
function runsOf({text, charset}: TextLine) {
  const runs: {text: string; column: number; wide: boolean}[] = [];
  let column = 0;
  for (const character of text) {
    const columns = characterColumns(character, charset);
    const last = runs.at(-1);
    const onGrid = last && !last.wide && !ENDS_OFF_THE_GRID.test(last.text);
    if (last && (columns === 0 || (columns === 1 && onGrid)))
      last.text += character;
    else runs.push({text: character, column, wide: columns > 1});
    column += columns;
  }
  return runs;
}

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
