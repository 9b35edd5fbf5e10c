import {dec, ZERO} from '@stockslip/core/numbers/decimal';
import {useTranslation} from 'react-i18next';
import type {Column} from '../../components/table/columns';
import {useFormat} from '../../hooks/useFormat';
import type {StockedProduct} from '../../sync/stockLevels';
import {UNKNOWN_QTY, useHeldQty} from '../stock/useHeldQty';

type ProductColumn = Column<StockedProduct>;

/** The columns that Products and Stock share. */
export function useProductColumns() {
  'use memo';
  const {t} = useTranslation();
  const format = useFormat();
  const heldQty = useHeldQty();

  const code: ProductColumn = {
    key: 'code',
    title: t('products.code'),
    kind: 'words',
    text: product => product.code,
    tone: () => 'muted',
    spare: 2,
  };
  const name: ProductColumn = {
    key: 'name',
    title: t('products.one'),
    kind: 'name',
    text: product => product.name,
    note: ({spec}) => spec,
  };
  const unit: ProductColumn = {
    key: 'unit',
    title: t('products.unit'),
    kind: 'fact',
    text: product => product.unit,
    tone: () => 'muted',
    spare: 1,
  };

  /** The quantity in one warehouse, or in all. */
  const qtyIn = (warehouseId?: string): ProductColumn => ({
    key: 'qty',
    title: t('products.inStock'),
    kind: 'figure',
    text: product => {
      if (product.service) return t('products.service');
      const qty = heldQty(product, warehouseId);
      return qty ? format.qty(qty) : UNKNOWN_QTY;
    },
    tone: product => {
      const sign = dec(heldQty(product, warehouseId) ?? ZERO).cmp(ZERO);
      return sign < 0 ? 'bad' : sign === 0 ? 'muted' : 'ink';
    },
  });

  return {code, name, unit, qtyIn};
}
