import {useSession} from '../../hooks/useSession';
import type {Catalogue} from '../../sync/catalogue';
import {useLiveRead} from '../../sync/useLiveRead';
import type {CatalogueTable} from '../../sync/writes';

const PRODUCTS: CatalogueTable[] = ['products'];
const hasOwnLabels = (catalogue: Catalogue) => catalogue.hasOwnLabels();

/** A shop with no barcode that a scale could have printed is not asked about one. */
export function useMayHaveScale() {
  const {scaleLabels} = useSession().company;
  const {data} = useLiveRead(PRODUCTS, hasOwnLabels);
  return data || scaleLabels !== 'none';
}
