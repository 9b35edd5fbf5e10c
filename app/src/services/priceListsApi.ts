import {api, mutation, pages} from './api';

export const {
  useCreatePriceListMutation,
  useUpdatePriceListMutation,
  useListListPricesInfiniteQuery,
  useListAgreedPricesInfiniteQuery,
  useListProductPricesInfiniteQuery,
  useSetListPricesMutation,
  useSetAgreedPricesMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    createPriceList: mutation(build, 'createPriceList'),
    updatePriceList: mutation(build, 'updatePriceList', ['Products']),
    listListPrices: pages(build, 'listListPrices', ['Products']),
    listAgreedPrices: pages(build, 'listAgreedPrices', ['Products']),
    listProductPrices: pages(build, 'listProductPrices', ['Products']),
    setListPrices: mutation(build, 'setListPrices', ['Products', 'Warnings']),
    setAgreedPrices: mutation(build, 'setAgreedPrices', [
      'Products',
      'Warnings',
    ]),
  }),
});
