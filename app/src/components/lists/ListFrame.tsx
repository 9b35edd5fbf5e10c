import type {ReactNode} from 'react';
import {View} from 'react-native';
import {useStableHandler} from '../../hooks/useStableHandler';
import {ErrorState} from '../states/ErrorState';
import {RetryNotice} from '../states/RetryNotice';
import type {RowsProps} from './Rows';

/** What a list is given, whether it is drawn as cards or as a table. */
export interface ListProps<Item> extends Pick<
  RowsProps<Item>,
  'items' | 'keyOf' | 'empty' | 'onRefresh' | 'onEndReached' | 'loadingMore'
> {
  error?: unknown;
  /** The items come from a search of the server. */
  searched?: boolean;
  /** The items are still those of an earlier search. */
  stale?: boolean;
  onRetry?: () => unknown;
  /** Turn off where the first page comes sooner than a skeleton could be drawn. */
  skeleton?: boolean;
  /** Pinned above the list: its search field and filters. */
  toolbar?: ReactNode;
}

/** What stands in for the rows while there are none, and handlers that do not redraw them. */
export function useListStates<Item>(
  {
    items,
    empty,
    error,
    searched,
    stale,
    skeleton = true,
    loadingMore,
    onRefresh,
    onRetry = onRefresh,
    onEndReached,
    toolbar,
  }: ListProps<Item>,
  loading: ReactNode,
) {
  const refresh = useStableHandler(() => onRefresh?.());

  function placeholder() {
    if (items?.length) return null;
    if (error)
      return <ErrorState error={error} searched={searched} onRetry={onRetry} />;
    return items ? empty : skeleton && loading;
  }

  return {
    frame: {toolbar, stale, onRetry, error: items?.length ? error : undefined},
    placeholder: placeholder(),
    onRefresh: onRefresh && refresh,
    onEndReached: useStableHandler(() => !loadingMore && onEndReached?.()),
  };
}

type Props = ReturnType<typeof useListStates>['frame'] & {children: ReactNode};

/** The toolbar, and a notice where the rows below could not be brought up to date. */
export function ListFrame({toolbar, stale, error, onRetry, children}: Props) {
  return (
    <View aria-busy={stale} className="flex-1">
      {toolbar ? <View className="gap-3 px-4 pb-3 pt-4">{toolbar}</View> : null}
      {error ? (
        <View className={toolbar ? 'px-4 pb-3' : 'px-4 pt-4'}>
          <RetryNotice error={error} onRetry={onRetry} />
        </View>
      ) : null}
      {children}
    </View>
  );
}
