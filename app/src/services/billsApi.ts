import {api, pages, query} from './api';

export const {
  useListOpenBillsQuery,
  useOpenBillPagesInfiniteQuery,
  useListSettlersQuery,
} = api.injectEndpoints({
  endpoints: build => ({
    listOpenBills: query(build, 'listOpenBills', ['Documents', 'Partners']),
    openBillPages: pages(build, 'listOpenBills', ['Documents', 'Reports']),
    listSettlers: query(build, 'listSettlers', ['Documents']),
  }),
});
