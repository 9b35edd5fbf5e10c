import {skipToken} from '@reduxjs/toolkit/query';
import {ZERO} from '@stockslip/core/numbers/decimal';
import type {Partner} from '@stockslip/core/records/schemas';
import {
  NO_WARNINGS,
  type WarningCounts,
} from '@stockslip/core/warnings/warnings';
import {shallowEqual} from 'react-redux';
import type {AppThunk} from '../store/types';
import {api, pages, query} from './api';
import {call} from './transport';

const warningsApi = api.injectEndpoints({
  endpoints: build => ({
    listWarnings: pages(build, 'listWarnings', ['Warnings']),
    firstWarnings: query(build, 'listWarnings', ['Warnings']),
    warningCounts: build.query<WarningCounts, void>({
      query: () => call('listWarnings', {query: {limit: 1}}),
      transformResponse: ({counts}: {counts: WarningCounts}) => counts,
      providesTags: ['Warnings'],
    }),
    // With no tag, since it is costly, and must not change under the user's hands at each sale.
    listReorders: query(build, 'listReorders'),
  }),
});

export const {useListWarningsInfiniteQuery, useListReordersQuery} = warningsApi;

const NONE = {...NO_WARNINGS, cost_rise: 0, below_cost: 0, expiring: 0};

/** How many warnings of each kind are open. All are 0 until the server has answered. */
export function useWarningCounts() {
  const {data} = warningsApi.useWarningCountsQuery();
  const counts = {...NONE, ...data};
  const total = Object.values(counts).reduce((sum, count) => sum + count, 0);
  return {...counts, total, known: data !== undefined};
}

/** Shows the counts that the server has pushed. */
export const takeWarningCounts =
  (counts: WarningCounts): AppThunk =>
  (dispatch, getState) => {
    const {endpoints, util} = warningsApi;
    const {data, isSuccess} = endpoints.warningCounts.select()(getState());
    // A request that is under way may bring older ones.
    if (!isSuccess) dispatch(util.invalidateTags(['Warnings']));
    else if (!shallowEqual(data, counts))
      dispatch(util.updateQueryData('warningCounts', undefined, () => counts));
  };

/** The part of a customer's debt that is past its due date, if there is any. */
export function useOverdue({id, receivable = '0'}: Partner) {
  const {currentData} = warningsApi.useFirstWarningsQuery(
    ZERO.lt(receivable) ? {query: {kind: 'overdue', partnerId: id}} : skipToken,
  );
  return currentData?.items.find(({refId}) => refId === id)?.figure;
}
