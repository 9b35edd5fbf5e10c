import {MOST_PER_PAGE} from '@stockslip/core/api/paging';
import type {ReportName} from '@stockslip/core/reports/definitions';
import type {ReportPage, ReportSelection} from '@stockslip/core/reports/page';
import type {AppThunk} from '../store/types';
import {api, pages, query, request} from './api';

export const {useGetReportQuery, useReportPagesInfiniteQuery} =
  api.injectEndpoints({
    endpoints: build => ({
      getReport: query(build, 'getReport', ['Reports']),
      reportPages: pages(build, 'getReport', ['Reports']),
    }),
  });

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
