import type {Page} from '@stockslip/core/api/paging';
import {useMemo} from 'react';

interface PagedQuery<Item> {
  data?: {pages: Page<Item>[]};
  currentData?: {pages: Page<Item>[]};
  error?: unknown;
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  fetchNextPage: () => unknown;
  refetch: () => unknown;
}

/** Turns a `pages` endpoint's result into a PagedList's props. */
export function usePages<Item>(query: PagedQuery<Item>) {
  // The last search's rows stay while the next loads, but not if it fails.
  const data = query.error ? query.currentData : query.data;
  return {
    items: useMemo(() => data?.pages.flatMap(page => page.items), [data]),
    error: query.error,
    loadingMore: query.isFetchingNextPage,
    onRefresh: () => query.refetch(),
    onEndReached: () => query.hasNextPage && query.fetchNextPage(),
  };
}
