import {api, mutation, pages, query} from './api';

export const {
  useCreateProductMutation,
  useUpdateProductMutation,
  useSetProductPhotoMutation,
  useRemoveProductPhotoMutation,
  useListMovementsInfiniteQuery,
  useListOpeningStockQuery,
  useSetOpeningStockMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    createProduct: mutation(build, 'createProduct', ['Warnings']),
    updateProduct: mutation(build, 'updateProduct', ['Warnings']),
    setProductPhoto: mutation(build, 'setProductPhoto'),
    removeProductPhoto: mutation(build, 'removeProductPhoto'),
    listOpeningStock: {
      ...query(build, 'listOpeningStock'),
      keepUnusedDataFor: 0,
    },
    setOpeningStock: mutation(build, 'setOpeningStock', [
      'Stock',
      'Warnings',
      'Reports',
    ]),
    listMovements: pages(build, 'listMovements', ['Stock']),
  }),
});
