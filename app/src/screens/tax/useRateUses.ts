import type {RecordCounts} from '@stockslip/core/api/records';
import {useTranslation} from 'react-i18next';
import type {Catalogue} from '../../sync/catalogue';
import {useLiveRead} from '../../sync/useLiveRead';

const RATED = ['products', 'categories', 'partners'] as const;
const NONE: RecordCounts = {products: 0, categories: 0, partners: 0};
const countByTaxRate = (catalogue: Catalogue) => catalogue.countByTaxRate();

/** Gives how many records are on a rate, or with null on none. */
export function useRateUses() {
  const {data} = useLiveRead(RATED, countByTaxRate, true);
  return (id: string | null): RecordCounts =>
    data?.find(({rateId}) => rateId === id) ?? NONE;
}

/** Words such counts: "12 products · 2 categories", or nothing. */
export function useCountsText() {
  const {t} = useTranslation();
  return (counts: RecordCounts) =>
    RATED.filter(kind => counts[kind] > 0)
      .map(kind => t(`tax.counts.${kind}`, {count: counts[kind]}))
      .join(' · ');
}
