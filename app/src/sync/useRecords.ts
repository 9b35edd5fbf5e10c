import {useCallback, useMemo} from 'react';
import type {Catalogue} from './catalogue';
import {useLiveRead} from './useLiveRead';
import type {CatalogueTable} from './writes';

const PARTNERS: CatalogueTable[] = ['partners'];
const PRODUCTS: CatalogueTable[] = ['products'];
const STOCKED_PRODUCTS: CatalogueTable[] = ['products', 'stock'];
const COUNTED: CatalogueTable[] = ['products', 'partners', 'stock'];

type Id = string | null | undefined;

/** `data` is null where the copy has no such record, and is never that of an earlier id. */
function useOne<Item>(
  tables: readonly CatalogueTable[],
  read: (catalogue: Catalogue, id: string) => Promise<Item | null>,
  id: Id,
) {
  const {data, error, stale, refetch} = useLiveRead(
    tables,
    useMemo(
      () => (id ? (catalogue: Catalogue) => read(catalogue, id) : undefined),
      [read, id],
    ),
  );
  const current = stale ? undefined : data;
  return {data: id ? current : null, error, refetch};
}

const product = (catalogue: Catalogue, id: string) => catalogue.product(id);
const partner = (catalogue: Catalogue, id: string) => catalogue.partner(id);
const counts = (catalogue: Catalogue) => catalogue.counts();

export const useProduct = (id: Id) => useOne(STOCKED_PRODUCTS, product, id);
export const usePartner = (id: Id) => useOne(PARTNERS, partner, id);

/** Those of these products that the copy has, by id. The last answer stays while the next is read. */
export function useProducts(ids: readonly string[]) {
  const key = [...new Set(ids)].join();
  return useLiveRead(
    PRODUCTS,
    useCallback(
      async (catalogue: Catalogue) =>
        Object.fromEntries(await catalogue.products(key.split(','))),
      [key],
    ),
  );
}

export const useRecordCounts = () => useLiveRead(COUNTED, counts);
