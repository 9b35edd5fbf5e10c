import type {Me} from '@stockslip/core/api/auth';
import {
  api,
  mutation,
  pages,
  asQueryResult,
  TAGS,
  type ThunkExtra,
} from './api';

export const {
  useMeQuery,
  useAddAddressMutation,
  useUpdateCompanyMutation,
  useListClosingsInfiniteQuery,
  useCloseBooksMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    me: build.query<Me, void>({
      queryFn: (_, {extra}) =>
        asQueryResult((extra as ThunkExtra).client.identify()),
      providesTags: ['Me'],
    }),
    addAddress: mutation(build, 'addAddress', ['Me', 'Staff']),
    updateCompany: mutation(build, 'updateCompany', TAGS),
    listClosings: pages(build, 'listClosings', ['Closings']),
    closeBooks: mutation(build, 'closeBooks', ['Closings', 'Me']),
  }),
});
