import {useCallback, useMemo} from 'react';
import type {Listed, PartnerFilter, ProductFilter, Slice} from './search';
import {useCatalogue} from './useCatalogue';
import {useListTop} from './useListTop';
import {useLiveRead} from './useLiveRead';
import {useFirstPull, usePull} from './useSync';
import type {CatalogueTable} from './writes';

const PAGE = 40;
/** A sorted page reads every record whatever its length, so there are fewer and longer ones. */
const SORTED_PAGE = 200;
export const PRODUCTS: CatalogueTable[] = [
  'products',
  'stock',
  'productGroups',
];
export const PARTNERS: CatalogueTable[] = ['partners'];

/** The part of a search's results that has been scrolled to. */
function createWindow<Item extends Listed>(
  search: (slice: Slice) => Promise<Item[]>,
  page: number,
) {
  let size = page;
  return {
    read: () => search({limit: size}),
    async widen(items: Item[]) {
      size = items.length + page;
      return [...items, ...(await search({limit: page, after: items.at(-1)}))];
    },
  };
}

/** Gives the props of a PagedList. */
function useSearch<Item extends Listed>(
  tables: readonly CatalogueTable[],
  search: (slice: Slice) => Promise<Item[]>,
  {sorted, costly = sorted}: {sorted: boolean; costly?: boolean},
) {
  const pull = usePull();
  const firstPull = useFirstPull();
  const page = sorted ? SORTED_PAGE : PAGE;
  const shown = useMemo(() => createWindow(search, page), [search, page]);
  const {data, error, stale, refetch, amend} = useLiveRead(
    tables,
    shown.read,
    costly,
  );
  const refresh = () => pull().then(refetch);
  const undecided = data?.length === 0 && !firstPull.done;

  return {
    ref: useListTop<Item>(search),
    items: undecided ? undefined : data,
    error: undecided ? firstPull.error : error,
    stale,
    skeleton: !firstPull.done,
    nearFirst: true,
    onRetry: refresh,
    onRefresh: refresh,
    onEndReached() {
      const endsOnFullPage = data?.length && data.length % page === 0;
      if (endsOnFullPage && !stale)
        shown.widen(data).then(wider => amend(data, wider), refetch);
    },
  };
}

export function useProductSearch({
  q,
  active,
  heldIn,
  low,
  goodsOnly,
  dated,
  groupId,
  sort,
  order,
}: ProductFilter) {
  const {searchProducts} = useCatalogue();
  return useSearch(
    PRODUCTS,
    useCallback(
      (slice: Slice) =>
        searchProducts(
          {q, active, heldIn, low, goodsOnly, dated, groupId, sort, order},
          slice,
        ),
      [
        searchProducts,
        q,
        active,
        heldIn,
        low,
        goodsOnly,
        dated,
        groupId,
        sort,
        order,
      ],
    ),
    // A filtered or sorted search is costly, since it may read every product.
    {
      sorted: Boolean(sort),
      costly: Boolean(q || heldIn || low || groupId || sort),
    },
  );
}

export function usePartnerSearch({
  q,
  active,
  kind,
  priceListId,
  sort,
  order,
}: PartnerFilter) {
  const {searchPartners} = useCatalogue();
  return useSearch(
    PARTNERS,
    useCallback(
      (slice: Slice) =>
        searchPartners({q, active, kind, priceListId, sort, order}, slice),
      [searchPartners, q, active, kind, priceListId, sort, order],
    ),
    {sorted: Boolean(sort)},
  );
}
