import type {Product} from '@stockslip/core/api/records';
import {useFormat} from '../../hooks/useFormat';
import {useLanguage} from '../../hooks/useLanguage';
import {inPacks} from './inPacks';

export function useStockText() {
  const language = useLanguage();
  const format = useFormat();
  return {
    inPacks: (product: Pick<Product, 'unit' | 'packs'>, qty: string) =>
      inPacks(product, qty, language, format.qty),
    withUnit: (qty: string, unit: string | null) =>
      `${format.qty(qty)} ${unit ?? ''}`.trim(),
  };
}
