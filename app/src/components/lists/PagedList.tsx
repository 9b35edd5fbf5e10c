import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useErrorText} from '../../hooks/useErrorText';
import {useStableHandler} from '../../hooks/useStableHandler';
import {Notice} from '../feedback/Notice';
import {ErrorState} from '../states/ErrorState';
import {ListSkeleton} from '../states/ListSkeleton';
import {Rows, type RowsProps} from './Rows';

interface Props<Item> extends RowsProps<Item> {
  error?: unknown;
  /** The items are still those of an earlier search. */
  stale?: boolean;
  onRetry?: () => unknown;
  /** Turn off where the first page comes sooner than a skeleton could be drawn. */
  skeleton?: boolean;
  /** Pinned above the list: its search field and filters. */
  toolbar?: ReactNode;
}

export function PagedList<Item>({
  items,
  empty,
  error,
  stale,
  skeleton = true,
  onRefresh,
  onRetry = onRefresh,
  onEndReached,
  toolbar,
  ...rows
}: Props<Item>) {
  const {t} = useTranslation();
  const errorText = useErrorText();
  const refresh = useStableHandler(() => onRefresh?.());
  const loadMore = useStableHandler(
    () => !rows.loadingMore && onEndReached?.(),
  );

  function placeholder() {
    if (items?.length) return null;
    if (error) return <ErrorState error={error} onRetry={onRetry} />;
    return items ? empty : skeleton && <ListSkeleton />;
  }

  return (
    <View aria-busy={stale} className="flex-1">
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
      <Rows
        {...rows}
        items={items}
        empty={placeholder()}
        underToolbar={Boolean(toolbar)}
        onRefresh={onRefresh && refresh}
        onEndReached={loadMore}
      />
    </View>
  );
}
