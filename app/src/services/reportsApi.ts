import {MOST_PER_PAGE} from '@stockslip/core/api/paging';
import type {ReportName} from '@stockslip/core/reports/definitions';
import type {ReportPage, ReportSelection} from '@stockslip/core/reports/page';
import type {AppDispatch, AppThunk} from '../store/types';
import {api, asQueryResult, pages, query, request} from './api';

/** A report's pages as one. Its `next` is set only if there are more than `mostRows`. */
export const readReport =
  (
    name: ReportName,
    selection: ReportSelection,
    mostRows = Infinity,
  ): AppThunk<Promise<ReportPage>> =>
  async dispatch => {
    const pageAt = (cursor?: string) =>
      dispatch(
        request('getReport', {
          params: {name},
          query: {...selection, limit: MOST_PER_PAGE, cursor},
        }),
      );
    let whole = await pageAt();
    while (whole.next && whole.rows.length < mostRows) {
      const page = await pageAt(whole.next);
      whole = {...page, rows: [...whole.rows, ...page.rows]};
    }
    return whole;
  };

export const {
  useGetReportQuery,
  useReportPagesInfiniteQuery,
  useWholeReportQuery,
} = api.injectEndpoints({
  endpoints: build => ({
    getReport: query(build, 'getReport', ['Reports']),
    reportPages: pages(build, 'getReport', ['Reports']),
    wholeReport: build.query<
      ReportPage,
      {name: ReportName; selection: ReportSelection}
    >({
      queryFn: ({name, selection}, {dispatch}) =>
        asQueryResult((dispatch as AppDispatch)(readReport(name, selection))),
      providesTags: ['Reports'],
    }),
  }),
});
