import {View, type ViewStyle} from 'react-native';
import {Text} from '../basics/Text';
import {widthOfAll, wraps, type SizedColumn} from './columns';

/** How the room that is left over is shared out. */
const GROWTH = {name: 3, words: 1, fact: 1, figure: 1};

export const boxOf = <Row,>(...columns: SizedColumn<Row>[]): ViewStyle => ({
  flexBasis: widthOfAll(columns),
  flexGrow: columns.reduce((all, {kind}) => all + GROWTH[kind], 0),
});

interface Props<Row> {
  column: SizedColumn<Row>;
  row: Row;
}

export function Cell<Row>({column, row}: Props<Row>) {
  const {kind, strong = kind === 'name'} = column;
  const text = column.text(row);
  const note = column.note?.(row);
  const tone = column.tone?.(row);
  const align = kind === 'figure' ? 'text-right' : undefined;

  return (
    <View role="cell" className="px-2 py-1.5" style={boxOf(column)}>
      {text ? (
        <Text
          variant="cell"
          weight={strong ? 'semibold' : undefined}
          tone={tone}
          numberOfLines={wraps(kind) ? 2 : undefined}
          className={align}
        >
          {text}
        </Text>
      ) : null}
      {note ? (
        <Text
          variant="caption"
          numberOfLines={wraps(kind) ? 2 : undefined}
          className={align}
        >
          {note}
        </Text>
      ) : null}
      {column.more?.(row)}
    </View>
  );
}
