import {View} from 'react-native';
import {Text} from '../basics/Text';
import {boxOf} from './Cell';
import type {SizedColumn, Totals} from './columns';

interface Props<Row> {
  columns: SizedColumn<Row>[];
  totals: Totals;
  rowIndex: number;
  withMenu: boolean;
  withTicks: boolean;
}

/** Its label takes all the columns before the first figure. */
export function TotalsRow<Row>({
  columns,
  totals: {label, note, figures = {}},
  rowIndex,
  withMenu,
  withTicks,
}: Props<Row>) {
  const first = columns.findIndex(({key}) => figures[key]);
  const span = first < 0 ? columns.length : first;

  return (
    <View
      role="row"
      aria-rowindex={rowIndex}
      className="min-h-12 flex-row items-center px-2 py-2.5"
    >
      {withTicks && <View role="cell" className="w-11" />}
      <View
        role="rowheader"
        aria-colspan={span}
        className="flex-row flex-wrap items-baseline gap-x-3 px-2"
        style={boxOf(...columns.slice(0, span))}
      >
        <Text variant="cell" weight="bold" className="shrink">
          {label}
        </Text>
        {note ? (
          <Text variant="caption" className="shrink">
            {note}
          </Text>
        ) : null}
      </View>
      {columns.slice(span).map(column => (
        <View key={column.key} role="cell" style={boxOf(column)}>
          <Text variant="cell" weight="bold" className="pr-2 text-right">
            {figures[column.key] || ''}
          </Text>
        </View>
      ))}
      {withMenu && <View role="cell" className="w-11" />}
    </View>
  );
}
