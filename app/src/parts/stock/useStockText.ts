import {dec} from '@stockslip/core/numbers/decimal';
import {packName} from '@stockslip/core/records/packs';
import type {Pack, Product} from '@stockslip/core/records/schemas';
import {useFormat} from '../../hooks/useFormat';
import {useLanguage} from '../../hooks/useLanguage';
import {packsText, unitFor} from './inPacks';

export function useStockText() {
  'use memo';
  const language = useLanguage();
  const format = useFormat();
  const unitOf = (qty: string, unit: string) =>
    unitFor(dec(qty).toString(), unit, language);
  return {
    unitOf,
    packsText: (product: Pick<Product, 'unit' | 'packs'>, qty: string) =>
      packsText(product, qty, language, format.qty),
    packLabel: (pack: Pick<Pack, 'unit' | 'factor'>) => packName(pack, format),
    withUnit: (qty: string, unit: string) =>
      `${format.qty(qty)} ${unitOf(qty, unit)}`,
  };
}
