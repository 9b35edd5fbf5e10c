import type {Catalogue} from '../../sync/catalogue';
import type {ProductFilter} from '../../sync/search';
import {useTotals} from '../../sync/useTotals';

const COUNTED = ['products', 'productGroups'] as const;
const countOf = (catalogue: Catalogue, filter: ProductFilter) =>
  catalogue.countProducts(filter);

export const useProductCount = (filter: ProductFilter) =>
  useTotals(COUNTED, filter, countOf);
