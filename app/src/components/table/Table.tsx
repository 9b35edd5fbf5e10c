import {useRef, useState, type ReactNode} from 'react';
import {FlatList, ScrollView, useWindowDimensions, View} from 'react-native';
import {useStableHandler} from '../../hooks/useStableHandler';
import {useWidth} from '../../hooks/useWidth';
import type {Action} from '../buttons/action';
import {usePullToRefresh} from '../lists/usePullToRefresh';
import {BodyRow} from './BodyRow';
import {
  fitColumns,
  sizeColumns,
  widthOfAll,
  type Columns,
  type Totals,
} from './columns';
import {HeadRow, type SortProps} from './HeadRow';
import {TotalsRow} from './TotalsRow';
import {useRowKeys} from './useRowKeys';

/** A row's padding, and a scroll bar. */
const EDGES = 16 + 15;
const TAP_WIDTH = 44;
const PENDING: Totals = {label: '…'};

export interface TableProps<Row, Sort extends string> extends SortProps<Sort> {
  label: string;
  columns: Columns<Row>;
  keyOf: (row: Row, index: number) => string;
  /** The search and the filters. The table goes back to its top when one changes. */
  filteredBy?: object;
  /** Undefined until they have been worked out. */
  totals: Totals | undefined;
  /** The key of the row that is open. */
  chosen?: string;
  /** Gives each row a box, and holds the keys of those that are ticked. `onOpen` then ticks a row. */
  ticked?: ReadonlySet<string>;
  onOpen: (row: Row) => void;
  /** A menu at the end of each row. */
  actionsOf?: (row: Row) => Action[];
  onRefresh?: () => unknown;
  onEndReached?: () => unknown;
}

interface Props<Row, Sort extends string> extends TableProps<Row, Sort> {
  rows: readonly Row[];
  /** Stands under the headings while there are no rows. */
  placeholder: ReactNode;
  /** The arrow keys open each row that they stop at. */
  follows: boolean;
}

/** Only the rows scroll. If the columns that it cannot spare are too wide, it also scrolls sideways. */
export function Table<Row, Sort extends string>({
  label,
  columns,
  rows,
  keyOf,
  filteredBy,
  totals = PENDING,
  chosen,
  ticked,
  follows,
  placeholder,
  sorts,
  sorting,
  onSort,
  onOpen,
  actionsOf,
  onRefresh,
  onEndReached,
}: Props<Row, Sort>) {
  'use memo';
  const {fontScale} = useWindowDimensions();
  const {width, onLayout} = useWidth();
  // The headings and totals keep to the rows' width, which a scroll bar lessens.
  const [rowWidth, setRowWidth] = useState<number>();
  const list = useRef<FlatList<Row>>(null);
  const refreshControl = usePullToRefresh(onRefresh);
  const {tabStop, onPress, onMount} = useRowKeys({
    list,
    rows,
    keyOf,
    asked: JSON.stringify([filteredBy, sorting]),
    chosen,
    follows,
    onOpen,
  });

  const menuOf = useStableHandler((row: Row) => actionsOf?.(row) ?? []);
  const count = totals.rows;
  const filled = rows.length > 0;
  const withMenu = actionsOf !== undefined;
  const withTicks = ticked !== undefined;
  const edges = EDGES + (Number(withMenu) + Number(withTicks)) * TAP_WIDTH;
  const sized = sizeColumns(columns, rows, totals, fontScale);
  const shown = fitColumns(sized, width - edges);
  const needed = widthOfAll(shown) + edges;
  const inLine = {width: filled ? rowWidth : undefined};

  return (
    <View className="flex-1 overflow-hidden rounded-card border border-line bg-surface">
      <ScrollView
        horizontal
        onLayout={onLayout}
        keyboardShouldPersistTaps="handled"
        style={{flexGrow: filled ? 1 : 0, flexShrink: filled ? 1 : 0}}
      >
        {width > 0 && (
          <View
            role="table"
            aria-label={label}
            aria-rowcount={count === undefined ? -1 : count + 2}
            style={{width: Math.max(width, needed)}}
          >
            <View role="rowgroup" className="border-b border-muted/25">
              <View style={inLine}>
                <HeadRow
                  columns={shown}
                  withMenu={withMenu}
                  withTicks={withTicks}
                  sorts={sorts}
                  sorting={sorting}
                  onSort={onSort}
                />
              </View>
            </View>
            {filled && (
              // FlashList would reuse a row for another, and so muddle the focus and a screen reader's order.
              <FlatList
                ref={list}
                role="rowgroup"
                data={rows}
                keyExtractor={keyOf}
                renderItem={({item, index}) => (
                  <BodyRow
                    row={item}
                    rowKey={keyOf(item, index)}
                    index={index}
                    columns={shown}
                    chosen={keyOf(item, index) === chosen}
                    ticked={ticked?.has(keyOf(item, index))}
                    tabStop={index === tabStop}
                    actionsOf={withMenu ? menuOf : undefined}
                    onPress={onPress}
                    onMount={onMount}
                  />
                )}
                initialNumToRender={20}
                windowSize={3}
                onEndReached={onEndReached}
                onEndReachedThreshold={1}
                onScrollToIndexFailed={({index, averageItemLength}) =>
                  list.current?.scrollToOffset({
                    offset: index * averageItemLength,
                  })
                }
                onContentSizeChange={inner => inner > 0 && setRowWidth(inner)}
                refreshControl={refreshControl}
                keyboardShouldPersistTaps="handled"
                style={{flex: 1}}
              />
            )}
            {filled && (
              <View role="rowgroup" className="border-t border-muted/25">
                <View style={inLine}>
                  <TotalsRow
                    columns={shown}
                    totals={totals}
                    rowIndex={(count ?? rows.length) + 2}
                    withMenu={withMenu}
                    withTicks={withTicks}
                  />
                </View>
              </View>
            )}
          </View>
        )}
      </ScrollView>
      {!filled && (
        <ScrollView tabIndex={0} contentContainerClassName="grow">
          {placeholder}
        </ScrollView>
      )}
    </View>
  );
}
