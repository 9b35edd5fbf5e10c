import {api, pages, query} from './api';

const warningsApi = api.injectEndpoints({
  endpoints: build => ({
    listWarnings: pages(build, 'listWarnings', ['Warnings']),
    countWarnings: query(build, 'listWarnings', ['Warnings']),
  }),
});

export const {useListWarningsInfiniteQuery} = warningsApi;

const NONE = {low_stock: 0, over_stock: 0, overdue: 0};

/** How many warnings of each kind are open. All are 0 until the server has answered. */
export function useWarningCounts() {
  const {data} = warningsApi.useCountWarningsQuery({query: {limit: 1}});
  const counts = data?.counts ?? NONE;
  const total = Object.values(counts).reduce((sum, count) => sum + count, 0);
  return {...counts, total};
}
