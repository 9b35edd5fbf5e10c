import {usePages} from '../../hooks/usePages';
import {
  useListAgreedPricesInfiniteQuery,
  useListListPricesInfiniteQuery,
  useListProductPricesInfiniteQuery,
} from '../../services/priceListsApi';

/** Whose special prices are shown. */
export interface PricesOf {
  kind: 'list' | 'customer' | 'product';
  id: string;
}

/** Gives the props of a PagedList. */
export function useSpecialPrices(
  {kind, id}: PricesOf,
  query: {q?: string; limit?: number},
) {
  const asked = {params: {id}, query};
  const only = (wanted: PricesOf['kind']) => ({skip: kind !== wanted});
  const queries = {
    list: useListListPricesInfiniteQuery(asked, only('list')),
    customer: useListAgreedPricesInfiniteQuery(asked, only('customer')),
    product: useListProductPricesInfiniteQuery(asked, only('product')),
  };
  return {...usePages(queries[kind]), hasMore: queries[kind].hasNextPage};
}
