import {api, mutation, pages} from './api';

export const {
  useCreateProductMutation,
  useUpdateProductMutation,
  useSetProductPhotoMutation,
  useRemoveProductPhotoMutation,
  useListMovementsInfiniteQuery,
} = api.injectEndpoints({
  endpoints: build => ({
    createProduct: mutation(build, 'createProduct', ['Warnings']),
    updateProduct: mutation(build, 'updateProduct', ['Warnings']),
    setProductPhoto: mutation(build, 'setProductPhoto'),
    removeProductPhoto: mutation(build, 'removeProductPhoto'),
    listMovements: pages(build, 'listMovements', ['Stock']),
  }),
});
