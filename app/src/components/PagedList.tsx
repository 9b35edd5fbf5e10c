import {FlashList, type FlashListRef} from '@shopify/flash-list';
import {useContext, type ReactElement, type ReactNode, type Ref} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useErrorText} from '../hooks/useErrorText';
import {ErrorState} from './ErrorState';
import {ListSkeleton} from './ListSkeleton';
import {Notice} from './Notice';
import {ScrollClearance} from './scrollClearance';
import {usePullToRefresh} from './usePullToRefresh';

interface Props<Item> {
  /** Undefined until the first page has come. */
  items: readonly Item[] | undefined;
  keyOf: (item: Item, index: number) => string;
  renderItem: (item: Item, index: number) => ReactElement | null;
  empty: ReactNode;
  error?: unknown;
  onRetry?: () => unknown;
  onRefresh?: () => unknown;
  onEndReached?: () => unknown;
  loadingMore?: boolean;
  /** Pinned above the list: its search field and filters. */
  toolbar?: ReactNode;
  header?: ReactNode;
  footer?: ReactNode;
  /** No gap between rows, as in a table. */
  joined?: boolean;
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

export function PagedList<Item>({
  items,
  keyOf,
  renderItem,
  empty,
  error,
  onRefresh,
  onRetry = onRefresh,
  onEndReached,
  loadingMore,
  toolbar,
  header,
  footer,
  joined,
  drawDistance = DRAW_DISTANCE,
  stickyHeaderIndices,
  getItemType,
  ref,
}: Props<Item>) {
  'use memo';
  const {t} = useTranslation();
  const errorText = useErrorText();
  const clearance = useContext(ScrollClearance);
  const refreshControl = usePullToRefresh(onRefresh);
  const placeholder = items ? empty : <ListSkeleton />;

  return (
    <View className="flex-1">
      {toolbar ? <View className="gap-3 px-4 pb-3 pt-4">{toolbar}</View> : null}
      {error && items?.length ? (
        <View className={toolbar ? 'px-4 pb-3' : 'px-4 pt-4'}>
          <Notice
            tone="caution"
            message={errorText(error)}
            action={onRetry && {label: t('common.retry'), onPress: onRetry}}
          />
        </View>
      ) : null}
      <FlashList
        ref={ref}
        drawDistance={drawDistance}
        stickyHeaderIndices={stickyHeaderIndices}
        getItemType={getItemType}
        data={items}
        keyExtractor={keyOf}
        renderItem={({item, index}) => renderItem(item, index)}
        ItemSeparatorComponent={joined ? undefined : Gap}
        ListHeaderComponent={
          header ? <View className="gap-3 pb-3">{header}</View> : null
        }
        ListEmptyComponent={
          <View className="grow">
            {error ? (
              <ErrorState error={error} onRetry={onRetry} />
            ) : (
              placeholder
            )}
          </View>
        }
        ListFooterComponent={
          loadingMore || footer ? (
            <View className="gap-3 pt-3">
              {loadingMore && <ListSkeleton rows={1} />}
              {footer}
            </View>
          ) : null
        }
        onEndReached={() => !loadingMore && onEndReached?.()}
        onEndReachedThreshold={1}
        refreshControl={refreshControl}
        maintainVisibleContentPosition={FOLLOW_THE_TOP}
        keyboardShouldPersistTaps="handled"
        // With no row to stop at, a hardware keyboard scrolls the list itself.
        tabIndex={items?.length ? undefined : 0}
        contentContainerStyle={{
          flexGrow: 1,
          paddingHorizontal: 16,
          paddingTop: toolbar ? 0 : 16,
          paddingBottom: clearance,
        }}
      />
    </View>
  );
}
