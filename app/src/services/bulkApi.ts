import {api, mutation, query, TAGS} from './api';

export const {
  usePreviewBulkChangeQuery,
  useApplyBulkChangeMutation,
  useGetBulkChangeQuery,
  useUndoBulkChangeMutation,
  useListCostRisesQuery,
  useKeepPricesMutation,
  useListSalesBelowCostQuery,
} = api.injectEndpoints({
  endpoints: build => ({
    // Both untagged, since they are too much work to repeat after every sale.
    previewBulkChange: {
      ...query(build, 'previewBulkChange'),
      keepUnusedDataFor: 0,
    },
    getBulkChange: {...query(build, 'getBulkChange'), keepUnusedDataFor: 0},
    applyBulkChange: mutation(build, 'applyBulkChange', TAGS),
    undoBulkChange: mutation(build, 'undoBulkChange', TAGS),
    listCostRises: {
      ...query(build, 'listCostRises', ['Warnings']),
      keepUnusedDataFor: 0,
    },
    keepPrices: mutation(build, 'keepPrices', ['Warnings']),
    listSalesBelowCost: query(build, 'listSalesBelowCost', ['Warnings']),
  }),
});
