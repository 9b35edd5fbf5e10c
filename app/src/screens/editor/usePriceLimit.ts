import type {Draft} from '@stockslip/core/drafts/draft';
import type {InlineErrors} from '@stockslip/core/drafts/inlineErrors';
import {linesBelowLimit, priceLimitOf} from '@stockslip/core/prices/priceLimit';
import {useCallback, useMemo} from 'react';
import {saleOf} from '../../features/drafts/repricing';
import {useSession} from '../../hooks/useSession';
import type {Catalogue} from '../../sync/catalogue';
import {useLiveRead} from '../../sync/useLiveRead';
import type {CatalogueTable} from '../../sync/writes';
import {useProductPricing} from './useProductPricing';

const PRODUCTS: CatalogueTable[] = ['products'];

/** Gives the function that adds, beside each line that goes beyond the seller's limit, the lowest that it may be sold at. */
export function usePriceLimit(draft: Draft) {
  const {company, staff} = useSession();
  const limited =
    draft.sendState === 'unsent' &&
    priceLimitOf(company, staff.roles, draft.type) !== null;
  const productIds = limited ? draft.lines.map(line => line.productId) : [];
  const pricingOf = useProductPricing(draft, productIds);
  const ids = productIds.join();
  const {data: products} = useLiveRead(
    PRODUCTS,
    useMemo(
      () =>
        ids
          ? (catalogue: Catalogue) => catalogue.products(ids.split(','))
          : undefined,
      [ids],
    ),
  );

  return useCallback(
    (errors: InlineErrors): InlineErrors => {
      if (!limited || !products) return errors;
      const sale = saleOf(draft);
      const lines = new Map(errors.lines);
      for (const [at, lowest] of linesBelowLimit(sale, products, pricingOf))
        lines.set(sale.lines[at]!.id, {kind: 'below_limit', lowest});
      return {...errors, lines};
    },
    [limited, draft, products, pricingOf],
  );
}
