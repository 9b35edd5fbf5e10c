import {groupBy} from '@stockslip/core/collections/groups';
import {unitOffered} from '@stockslip/core/drafts/portions';
import {useCallback, type ComponentProps} from 'react';
import {PagedList} from '../../../components/lists/PagedList';
import {pricingFor} from '../../../features/drafts/repricing';
import {useAppDispatch} from '../../../store/hooks';
import type {Catalogue} from '../../../sync/catalogue';
import type {StockedProduct} from '../../../sync/stockLevels';
import {useLiveRead} from '../../../sync/useLiveRead';
import {CATALOGUE_TABLES} from '../../../sync/writes';
import {useTerms, type Terms} from './draftParts';
import {ProductRow} from './ProductRow';
import type {QuickList} from './useQuickList';
import type {UsualPortions} from './useUsual';

type List = ComponentProps<typeof PagedList<StockedProduct>>;

interface Props {
  list: Omit<List, 'keyOf' | 'renderItem'>;
  usual: UsualPortions;
  /** A tap adds the usual quantity, and not one. */
  asUsual: boolean;
  lastChosen?: string;
  quickList: QuickList;
}

const PRICED_BY = CATALOGUE_TABLES.filter(table => table !== 'stock');

/** The products come together with their pricing, so that no row is drawn without a price. */
function usePriced(terms: Terms, products?: readonly StockedProduct[]) {
  const dispatch = useAppDispatch();
  const read = useCallback(
    async (catalogue: Catalogue) => {
      if (!products) return undefined;
      const ids = products.map(({id}) => id);
      const pricing = await dispatch(pricingFor(terms, ids, catalogue));
      return {products, pricing};
    },
    [dispatch, terms, products],
  );
  return useLiveRead(PRICED_BY, read);
}

export function ProductRows({
  list,
  usual,
  asUsual,
  lastChosen,
  quickList,
}: Props) {
  'use memo';
  const terms = useTerms();
  const {data, error, stale} = usePriced(terms, list.items);
  const theirs = groupBy(usual, ({product}) => product.id);

  return (
    <PagedList
      {...list}
      items={data?.products}
      error={list.error ?? error}
      stale={list.stale || stale}
      joined
      drawDistance={100}
      keyOf={product => product.id}
      renderItem={product => {
        const portions = theirs.get(product.id);
        return !data ? null : (
          <ProductRow
            product={product}
            usual={asUsual ? portions : undefined}
            unit={
              unitOffered(product, terms.type, {
                theirs: portions?.[0].pack,
                lastChosen,
              }).unit
            }
            terms={terms}
            pricing={data.pricing}
            quickList={quickList}
          />
        );
      }}
    />
  );
}
