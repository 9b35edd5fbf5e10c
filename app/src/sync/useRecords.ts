import {useCallback} from 'react';
import type {Catalogue} from './catalogue';
import {useLiveRead} from './useLiveRead';
import type {Topic} from './writes';

const PRODUCTS: Topic[] = ['products'];
const PARTNERS: Topic[] = ['partners'];
const STOCK: Topic[] = ['stock'];
const STOCKED_PRODUCTS: Topic[] = ['products', 'stock'];
const COUNTED: Topic[] = ['products', 'partners'];

type Id = string | null | undefined;

/** `data` is null where the copy has no such record, and is never that of an earlier id. */
function useOne<Item>(
  topics: readonly Topic[],
  read: (catalogue: Catalogue, id: string) => Promise<Item | null>,
  id: Id,
) {
  const {data, error, stale, refetch} = useLiveRead(
    topics,
    useCallback(
      async (catalogue: Catalogue) => (id ? read(catalogue, id) : null),
      [read, id],
    ),
  );
  const current = stale ? undefined : data;
  return {data: id ? current : null, error, refetch};
}

/** While the ids change, `data` stays what it was for the ids before. */
function useMany<Data>(
  topics: readonly Topic[],
  read: (catalogue: Catalogue, ids: string[]) => Promise<Data>,
  ids: readonly string[],
) {
  const key = JSON.stringify(ids);
  const {data, error, refetch} = useLiveRead(
    topics,
    useCallback(
      (catalogue: Catalogue) => read(catalogue, JSON.parse(key)),
      [read, key],
    ),
  );
  return {data, error, refetch};
}

const product = (catalogue: Catalogue, id: string) => catalogue.product(id);
const partner = (catalogue: Catalogue, id: string) => catalogue.partner(id);
const products = (catalogue: Catalogue, ids: string[]) =>
  catalogue.products(ids);
const stock = (catalogue: Catalogue, ids: string[]) => catalogue.stock(ids);
const counts = (catalogue: Catalogue) => catalogue.counts();

export const useProduct = (id: Id) => useOne(STOCKED_PRODUCTS, product, id);
export const usePartner = (id: Id) => useOne(PARTNERS, partner, id);

export const useProducts = (ids: readonly string[]) =>
  useMany(PRODUCTS, products, ids);
export const useStock = (productIds: readonly string[]) =>
  useMany(STOCK, stock, productIds);

export const useRecordCounts = () => useLiveRead(COUNTED, counts);
