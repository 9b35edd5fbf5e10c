import {isBaseList, priceListName} from '@stockslip/core/prices/priceLists';
import {useMemo} from 'react';
import {useLanguage} from '../hooks/useLanguage';
import {useLists} from './useLists';

/** Every price list, deactivated ones too. Retail and Wholesale come first, named in the user's language. */
export function usePriceLists() {
  const {priceLists} = useLists();
  const language = useLanguage();
  return useMemo(
    () =>
      [
        ...priceLists.filter(({id}) => isBaseList(id)),
        ...priceLists.filter(({id}) => !isBaseList(id)),
      ].map(list => ({...list, name: priceListName(list, language)})),
    [priceLists, language],
  );
}
