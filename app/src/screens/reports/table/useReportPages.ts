import type {Sorting} from '@stockslip/core/reports/columns';
import type {ReportName} from '@stockslip/core/reports/definitions';
import type {ReportSelection} from '@stockslip/core/reports/page';
import {useMemo, useState} from 'react';
import {useReportPagesInfiniteQuery} from '../../../services/reportsApi';

/**
 * A report's rows so far. They stay in view while it is sorted another way,
 * but one period's figures are never shown under another's name.
 */
export function useReportPages(
  name: ReportName,
  selection: ReportSelection,
  sorting: Sorting,
) {
  const query = useReportPagesInfiniteQuery({
    params: {name},
    query: {...selection, ...sorting},
  });

  const asked = JSON.stringify([name, selection]);
  const [answered, setAnswered] = useState<string>();
  if (query.currentData && answered !== asked) setAnswered(asked);
  const data =
    answered === asked && !query.error ? query.data : query.currentData;

  return {
    summary: data?.pages[0],
    rows: useMemo(() => data?.pages.flatMap(page => page.rows), [data]),
    error: query.error,
    loadingMore: query.isFetchingNextPage,
    onRefresh: () => query.refetch(),
    onEndReached: () => query.hasNextPage && query.fetchNextPage(),
  };
}
