import {skipToken} from '@reduxjs/toolkit/query';
import {MOST_LINES} from '@stockslip/core/documents/input';
import type {VanSettlement} from '@stockslip/core/vans/settlement';
import type {ListedProduct} from '@stockslip/core/vans/sheet';
import {useCallback, useMemo} from 'react';
import {selectWaitingCount} from '../../../features/drafts/selectors';
import {useOnline} from '../../../hooks/useOnline';
import {useGetExpectedGoodsQuery} from '../../../services/vansApi';
import {useAppSelector} from '../../../store/hooks';
import type {Catalogue} from '../../../sync/catalogue';
import {qtyIn} from '../../../sync/stockLevels';
import {useLiveRead} from '../../../sync/useLiveRead';
import type {CatalogueTable} from '../../../sync/writes';

const TABLES: CatalogueTable[] = ['products', 'stock'];

const listed = (
  {
    id,
    code,
    name,
    spec,
    unit,
    packs,
  }: Omit<ListedProduct, 'productId' | 'expected' | 'spec'> & {
    id: string;
    spec?: string | null;
  },
  expected: string,
): ListedProduct => ({
  productId: id,
  code,
  name,
  spec: spec ?? null,
  unit,
  packs,
  expected,
});

export const unexpected = (product: Parameters<typeof listed>[0]) =>
  listed(product, '0');

/**
 * What should be on a van, and any other products that were found there. The server
 * also says why, but only the device knows of the documents that still wait on it.
 */
export function useVanGoods(
  warehouseId: string,
  foundIds: string[],
  corrected?: VanSettlement,
) {
  const online = useOnline();
  const waiting = useAppSelector(selectWaitingCount);
  const {
    currentData: books,
    error,
    refetch,
  } = useGetExpectedGoodsQuery(
    corrected ? skipToken : {params: {id: warehouseId}},
    {refetchOnMountOrArgChange: true},
  );
  const byDevice = !corrected && (!online || waiting > 0 || Boolean(error));

  const readHeld = useCallback(
    async (catalogue: Catalogue) =>
      byDevice
        ? (await catalogue.heldIn(warehouseId, MOST_LINES)).map(product =>
            listed(product, qtyIn(product.stock, warehouseId)),
          )
        : undefined,
    [byDevice, warehouseId],
  );
  const held = useLiveRead(TABLES, readHeld, true).data;
  const expected = byDevice ? held : (corrected ?? books)?.products;

  const known = useMemo(
    () => new Set(expected?.map(one => one.productId)),
    [expected],
  );
  const otherIds = expected ? foundIds.filter(id => !known.has(id)).join() : '';
  const readOthers = useCallback(
    async (catalogue: Catalogue) =>
      otherIds
        ? [...(await catalogue.products(otherIds.split(','))).values()].map(
            unexpected,
          )
        : [],
    [otherIds],
  );
  const others = useLiveRead(TABLES, readOthers).data;

  return {
    products: useMemo(
      (): ListedProduct[] | undefined =>
        expected && [
          ...(others ?? []).filter(one => !known.has(one.productId)),
          ...expected,
        ],
      [expected, others, known],
    ),
    previous: books?.previous,
    byDevice,
    refetch: corrected ? undefined : refetch,
  };
}
