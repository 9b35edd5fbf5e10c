import type {Me} from '@stockslip/core/api/auth';
import {
  api,
  asQueryResult,
  mutation,
  pages,
  TAGS,
  type ThunkExtra,
} from './api';

export const {
  useMeQuery,
  useAddAddressMutation,
  useUpdateCompanyMutation,
  useSetUpTaxMutation,
  useSetLogoMutation,
  useRemoveLogoMutation,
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
    setUpTax: mutation(build, 'setUpTax', TAGS),
    setLogo: mutation(build, 'setLogo', ['Me']),
    removeLogo: mutation(build, 'removeLogo', ['Me']),
    listClosings: pages(build, 'listClosings', ['Closings']),
    closeBooks: mutation(build, 'closeBooks', ['Closings', 'Me']),
  }),
});
