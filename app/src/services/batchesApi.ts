import {api, pages, query} from './api';

export const {useListExpiringInfiniteQuery, useGetRecallQuery} =
  api.injectEndpoints({
    endpoints: build => ({
      listExpiring: pages(build, 'listExpiring', ['Warnings', 'Stock']),
      getRecall: query(build, 'getRecall', ['Documents']),
    }),
  });
