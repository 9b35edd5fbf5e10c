import type {Catalogue} from '../../sync/catalogue';
import {useLiveRead} from '../../sync/useLiveRead';
import {PARTNERS} from '../../sync/useSearch';

const count = (catalogue: Catalogue) => catalogue.countByPriceList();

/** Gives how many active customers a list has. */
export function useCustomerCounts() {
  const counts = useLiveRead(PARTNERS, count, true).data;
  return (listId: string) => counts?.[listId] ?? 0;
}
