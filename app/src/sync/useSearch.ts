import {useCallback, useMemo} from 'react';
import type {Listed, PartnerFilter, ProductFilter, Slice} from './search';
import {useCatalogue} from './useCatalogue';
import {useListTop} from './useListTop';
import {useLiveRead} from './useLiveRead';
import {useFirstPull, usePull} from './useSync';
import type {CatalogueTable} from './writes';

const PAGE = 40;
const PRODUCTS: CatalogueTable[] = ['products', 'stock'];
const PARTNERS: CatalogueTable[] = ['partners'];

/** The part of a search's results that has been scrolled to. */
function createWindow<Item extends Listed>(
  search: (slice: Slice) => Promise<Item[]>,
) {
  let size = PAGE;
  return {
    read: () => search({limit: size}),
    async widen(items: Item[]) {
      size = items.length + PAGE;
      return [...items, ...(await search({limit: PAGE, after: items.at(-1)}))];
    },
  };
}

/** Gives the props of a PagedList. */
function useSearch<Item extends Listed>(
  tables: readonly CatalogueTable[],
  search: (slice: Slice) => Promise<Item[]>,
  costly?: boolean,
) {
  const pull = usePull();
  const firstPull = useFirstPull();
  const shown = useMemo(() => createWindow(search), [search]);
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
    onRetry: refresh,
    onRefresh: refresh,
    onEndReached() {
      const endsOnFullPage = data?.length && data.length % PAGE === 0;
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
}: ProductFilter) {
  const {searchProducts} = useCatalogue();
  return useSearch(
    PRODUCTS,
    useCallback(
      (slice: Slice) =>
        searchProducts({q, active, heldIn, low, goodsOnly}, slice),
      [searchProducts, q, active, heldIn, low, goodsOnly],
    ),
    // A filtered search is costly: if few products match, it reads them all.
    Boolean(q || heldIn || low),
  );
}

export function usePartnerSearch({q, active, kind}: PartnerFilter) {
  const {searchPartners} = useCatalogue();
  return useSearch(
    PARTNERS,
    useCallback(
      (slice: Slice) => searchPartners({q, active, kind}, slice),
      [searchPartners, q, active, kind],
    ),
  );
}
