import {FlashList, type FlashListRef} from '@shopify/flash-list';
import {
  memo,
  useContext,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import {View} from 'react-native';
import {ScrollClearance} from '../screen/scrollClearance';
import {ListSkeleton} from '../states/ListSkeleton';
import {NearFirst} from './NearFirst';
import {usePullToRefresh} from './usePullToRefresh';

export interface RowsProps<Item> {
  /** Undefined until the first page has come. */
  items: readonly Item[] | undefined;
  keyOf: (item: Item, index: number) => string;
  renderItem: (item: Item, index: number) => ReactElement | null;
  empty: ReactNode;
  onRefresh?: () => unknown;
  onEndReached?: () => unknown;
  loadingMore?: boolean;
  header?: ReactNode;
  footer?: ReactNode;
  /** No gap between rows, as in a table. */
  joined?: boolean;
  /** No row can be tapped. */
  readOnly?: boolean;
  /** Rows below the fold are drawn after those in sight. For a list that changes from its top, as a search's does. */
  nearFirst?: boolean;
  drawDistance?: number;
  stickyHeaderIndices?: number[];
  getItemType?: (item: Item) => string;
  ref?: Ref<FlashListRef<Item>>;
}

const gap = <View className="h-3" />;
const Gap = () => gap;

/** FlashList's own choice on a phone. Left to itself in a browser, it draws twice as far. */
const DRAW_DISTANCE = 250;

// Otherwise a row that arrives at the top would land out of sight.
const FOLLOW_THE_TOP = {disabled: true};

function RecycledRows<Item>({
  items,
  keyOf,
  renderItem,
  empty,
  onRefresh,
  loadingMore,
  header,
  footer,
  joined,
  readOnly,
  nearFirst,
  underToolbar,
  drawDistance = DRAW_DISTANCE,
  ...list
}: RowsProps<Item> & {underToolbar: boolean}) {
  'use memo';
  const clearance = useContext(ScrollClearance);
  const refreshControl = usePullToRefresh(onRefresh);

  return (
    <FlashList
      {...list}
      data={items}
      drawDistance={drawDistance}
      keyExtractor={keyOf}
      renderItem={({item, index}) =>
        nearFirst ? (
          <NearFirst items={items} index={index}>
            {renderItem(item, index)}
          </NearFirst>
        ) : (
          renderItem(item, index)
        )
      }
      ItemSeparatorComponent={joined ? undefined : Gap}
      ListHeaderComponent={
        header ? <View className="gap-3 pb-3">{header}</View> : null
      }
      ListEmptyComponent={<View className="grow">{empty}</View>}
      ListFooterComponent={
        loadingMore || footer ? (
          <View className="gap-3 pt-3">
            {loadingMore && <ListSkeleton rows={1} />}
            {footer}
          </View>
        ) : null
      }
      onEndReachedThreshold={1}
      refreshControl={refreshControl}
      maintainVisibleContentPosition={FOLLOW_THE_TOP}
      keyboardShouldPersistTaps="handled"
      // With no row to stop at, a hardware keyboard scrolls the list itself.
      tabIndex={items?.length && !readOnly ? undefined : 0}
      contentContainerStyle={{
        flexGrow: 1,
        paddingHorizontal: 16,
        paddingTop: underToolbar ? 0 : 16,
        paddingBottom: clearance,
      }}
    />
  );
}

/** The part of a PagedList that scrolls. FlashList measures every row whenever it is drawn, so a key in the toolbar must not draw it. */
export const Rows = memo(RecycledRows) as typeof RecycledRows;
