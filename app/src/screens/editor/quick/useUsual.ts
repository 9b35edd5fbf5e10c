import type {Draft} from '@stockslip/core/drafts/draft';
import {usualPortions, type Portion} from '@stockslip/core/drafts/portions';
import {REMEMBERED_TYPES} from '@stockslip/core/prices/lastPrices';
import {hasLapsed} from '@stockslip/core/usuals/usual';
import {useEffect, useMemo} from 'react';
import {useToday} from '../../../hooks/useToday';
import type {Catalogue} from '../../../sync/catalogue';
import type {StockedProduct} from '../../../sync/stockLevels';
import {useUsualsPuller} from '../../../sync/useCatalogue';
import {useLiveRead} from '../../../sync/useLiveRead';
import {PRODUCTS} from '../../../sync/useSearch';

export type UsualPortions = readonly Portion<StockedProduct>[];

const NONE: UsualPortions = [];

/** What the draft's partner usually has. The phone's copy answers at once, and is brought up to date where there is a signal. */
export function useUsual({type, partner}: Draft): UsualPortions {
  const usuals = useUsualsPuller();
  const today = useToday();
  const partnerId = REMEMBERED_TYPES.includes(type) ? partner?.id : undefined;
  const {data, stale, refetch} = useLiveRead(
    PRODUCTS,
    useMemo(
      () =>
        partnerId
          ? (catalogue: Catalogue) => catalogue.usual({type, partnerId})
          : undefined,
      [type, partnerId],
    ),
  );

  useEffect(() => {
    if (!partnerId) return undefined;
    void usuals.pull();
    return usuals.subscribe(refetch);
  }, [usuals, partnerId, refetch]);

  return useMemo(
    () =>
      data && !stale && !hasLapsed(data, today)
        ? usualPortions(data.lines, data.products)
        : NONE,
    [data, stale, today],
  );
}
