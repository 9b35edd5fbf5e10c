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
import type {Picking} from './usePicking';
import type {UsualPortions} from './useUsual';

type List = ComponentProps<typeof PagedList<StockedProduct>>;

interface Props {
  list: Omit<List, 'keyOf' | 'renderItem'>;
  usual: UsualPortions;
  /** A tap adds the usual quantity, and not one. */
  asUsual: boolean;
  lastChosen?: string;
  picking: Picking;
}

const PRICED_BY = CATALOGUE_TABLES.filter(table => table !== 'stock');

/** Gives a product's pricing, or undefined until it has been read. */
function usePricingOf(terms: Terms, products: readonly StockedProduct[] = []) {
  'use memo';
  const dispatch = useAppDispatch();
  const wanted = products.map(({id}) => id).join();
  const read = useCallback(
    async (catalogue: Catalogue) => {
      const ids = wanted ? wanted.split(',') : [];
      return {ids, pricing: await dispatch(pricingFor(terms, ids, catalogue))};
    },
    [dispatch, terms, wanted],
  );
  const {data} = useLiveRead(PRICED_BY, read);
  const known = new Set(data?.ids);
  return (id: string) => (known.has(id) ? data?.pricing : undefined);
}

export function ProductRows({
  list,
  usual,
  asUsual,
  lastChosen,
  picking,
}: Props) {
  'use memo';
  const terms = useTerms();
  const pricingOf = usePricingOf(terms, list.items);
  const theirs = groupBy(usual, ({product}) => product.id);

  return (
    <PagedList
      {...list}
      joined
      drawDistance={160}
      keyOf={product => product.id}
      renderItem={product => {
        const portions = theirs.get(product.id);
        return (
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
            pricing={pricingOf(product.id)}
            picking={picking}
          />
        );
      }}
    />
  );
}
