import {isZero} from '@stockslip/core/numbers/decimal';
import {isBaseList, type PriceList} from '@stockslip/core/prices/priceLists';
import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormat} from '../../hooks/useFormat';
import type {Catalogue} from '../../sync/catalogue';
import {useLists} from '../../sync/useLists';
import {useLiveRead} from '../../sync/useLiveRead';
import {usePriceLists} from '../../sync/usePriceLists';

const SPECIAL = ['partners', 'specialPrices'] as const;

/** The company's price lists, deactivated ones last, and the words for their terms. */
export function useNamedLists() {
  const {t} = useTranslation();
  const format = useFormat();
  const all = [...usePriceLists()].sort(
    (a, b) => Number(b.active) - Number(a.active),
  );
  return {
    all,
    active: all.filter(({active}) => active),
    listOf: (id?: string | null) => all.find(list => list.id === id),
    /** Such as "Wholesale less 5%". */
    termsOf: ({id, base, discount}: PriceList) =>
      isBaseList(id)
        ? t(`priceLists.plain.${base}`)
        : t(`priceLists.${isZero(discount) ? 'as' : 'less'}.${base}`, {
            discount: format.percent(discount),
          }),
  };
}

/** Whether the company has more than one price. Until it has, only Settings speaks of price lists. */
export function useHasPriceLists() {
  const hasOwn = useLists().priceLists.some(
    ({id, active}) => active && !isBaseList(id),
  );
  const read = useCallback(
    async (catalogue: Catalogue) => hasOwn || catalogue.hasSpecialPricing(),
    [hasOwn],
  );
  const {data} = useLiveRead(SPECIAL, read, true);
  return hasOwn || data === true;
}
