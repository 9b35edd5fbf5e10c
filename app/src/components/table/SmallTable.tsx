import {useWindowDimensions, View} from 'react-native';
import {Text} from '../basics/Text';
import {DetailRow} from '../cards/DetailRow';
import {useScreenWidth} from '../screen/Pane';
import {widthOf, type Column} from './columns';

const SPACING = {character: 9, gap: 10};
const NARROWEST_NAME = 72;
/** A name gets this much before the figures are set further apart. */
const ROOMY_NAME = 240;
const WIDEST_SPREAD = 32;
/** The screen's gutters and the card's padding. */
const MARGINS = 62;

type Plain<Row> = Pick<Column<Row>, 'title' | 'text'>;

interface Props<Row> {
  label: string;
  name: Plain<Row>;
  figures: Plain<Row>[];
  rows: Row[];
}

/** A few rows inside a card. Figures too wide for it are listed one under another. */
export function SmallTable<Row extends {id: string}>({
  label,
  name,
  figures,
  rows,
}: Props<Row>) {
  const {fontScale} = useWindowDimensions();
  const room = useScreenWidth() - MARGINS;
  const widths = figures.map(({title, text}) =>
    widthOf([title, ...rows.map(text)], SPACING, fontScale),
  );
  const needed = widths.reduce(
    (all, width) => all + width,
    NARROWEST_NAME * fontScale,
  );
  const over = Math.max(0, room - needed - ROOMY_NAME);
  const spread = Math.min(WIDEST_SPREAD, over / figures.length);

  /** With no row, it is the headings. */
  function line(row?: Row) {
    const textOf = ({title, text}: Plain<Row>) => (row ? text(row) : title);
    const cell = row
      ? ({role: 'cell'} as const)
      : ({role: 'columnheader', variant: 'label'} as const);
    return (
      <View key={row?.id} role="row" className="flex-row">
        <Text {...cell} numberOfLines={row ? 3 : 1} className="flex-1">
          {textOf(name)}
        </Text>
        {figures.map((figure, index) => (
          <Text
            key={index}
            {...cell}
            className="text-right"
            style={{minWidth: widths[index], marginLeft: spread}}
          >
            {textOf(figure)}
          </Text>
        ))}
      </View>
    );
  }

  return needed <= room ? (
    <View role="table" aria-label={label} className="gap-1.5">
      {line()}
      {rows.map(line)}
    </View>
  ) : (
    <View className="gap-2">
      {rows.map(row => (
        <View key={row.id}>
          <Text variant="strong">{name.text(row)}</Text>
          {figures.map(({title, text}) => (
            <DetailRow key={title} label={title} value={text(row) || ''} />
          ))}
        </View>
      ))}
    </View>
  );
}
