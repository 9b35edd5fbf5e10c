import type {Draft} from '@stockslip/core/drafts/draft';
import {isSelling, type Pricing} from '@stockslip/core/drafts/prices';
import {isBuying} from '@stockslip/core/prices/lastPrices';
import {priceLimitOf} from '@stockslip/core/prices/priceLimit';
import {useCallback, useMemo, useSyncExternalStore} from 'react';
import {readPricing} from '../../features/drafts/pricing';
import {useEntryConfig} from '../../features/entryConfig/useEntryConfig';
import {useSession} from '../../hooks/useSession';
import type {Catalogue} from '../../sync/catalogue';
import {useCatalogue} from '../../sync/useCatalogue';
import {useLists} from '../../sync/useLists';
import {useLiveRead} from '../../sync/useLiveRead';
import type {CatalogueTable} from '../../sync/writes';

const BREAKS: CatalogueTable[] = ['specialPrices'];
const PRICES: CatalogueTable[] = [
  ...BREAKS,
  'priceLists',
  'partners',
  'lastPrices',
  'repricings',
];

function useHasBreaks() {
  const catalogue = useCatalogue();
  const subscribe = useCallback(
    (onChange: () => void) => catalogue.watch(BREAKS, onChange),
    [catalogue],
  );
  return useSyncExternalStore(subscribe, catalogue.hasBreaks);
}

/** One product's part, which keeps its identity while other products come and go. */
const partOf = (pricing: Pricing, id: string): Pricing => ({
  ...pricing,
  lastPrices: {[id]: pricing.lastPrices?.[id] ?? []},
  specialPrices: {[id]: pricing.specialPrices?.[id] ?? []},
});

/** Gives the function that finds what it takes to price one of those products on a draft. It gives undefined while that is being read. */
export function useProductPricing(
  {type, partner}: Pick<Draft, 'type' | 'partner'>,
  productIds: readonly string[],
) {
  const {company, staff} = useSession();
  const {taxRates: rates} = useLists();
  const source = useEntryConfig(type).priceSource;
  const priceLimit = priceLimitOf(company, staff.roles, type);
  const partnerId = partner?.id;
  const breaks = useHasBreaks();

  // Where a walk-in pays the products' own prices, nothing is read and nothing drawn twice.
  const reads = isBuying(type) || (isSelling(type) && (partnerId || breaks));
  const plain = useMemo(
    (): Pricing => ({
      source,
      priceLimit,
      tax: rates.length > 0 ? {company, rates} : undefined,
    }),
    [source, priceLimit, company, rates],
  );

  const ids = reads ? productIds.join() : '';
  const read = useMemo(() => {
    if (!ids) return undefined;
    const wanted = {...plain, company, type, partnerId};
    return async (catalogue: Catalogue) => {
      const productIds = ids.split(',');
      const pricing = await readPricing(catalogue, {...wanted, productIds});
      return Object.fromEntries(
        productIds.map(id => [id, partOf(pricing, id)]),
      );
    };
  }, [ids, plain, company, type, partnerId]);
  const {data} = useLiveRead(PRICES, read);

  return useMemo(
    () => (productId: string) => {
      if (!reads) return plain;
      const pricing = data?.[productId];
      return pricing?.partnerId === partnerId ? pricing : undefined;
    },
    [reads, plain, data, partnerId],
  );
}
