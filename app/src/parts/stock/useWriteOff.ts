import {ZERO} from '@stockslip/core/numbers/decimal';
import {useTranslation} from 'react-i18next';
import type {Action} from '../../components/buttons/action';
import {useStartDocument} from '../../features/drafts/useStartDocument';
import {usePermissions} from '../../hooks/usePermissions';
import type {StockedProduct} from '../../sync/stockLevels';
import {useWarehouses} from '../../sync/useLists';

/** Starts a write-off of a product that is in stock: from the warehouse in view, or else the only one that holds it. */
export function useWriteOff(
  product: StockedProduct,
  warehouseId?: string,
): Action | undefined {
  const {t} = useTranslation();
  const {canPost} = usePermissions();
  const {start} = useStartDocument();
  const holding = useWarehouses().filter(({id}) =>
    product.stock.some(held => held.warehouseId === id && ZERO.lt(held.qty)),
  );
  if (!canPost('write_off') || holding.length === 0) return undefined;

  const warehouse =
    holding.length === 1
      ? holding[0]
      : holding.find(({id}) => id === warehouseId);
  return {
    label: t('losses.writeOff'),
    icon: 'trash-outline',
    onPress: () => start({type: 'write_off', warehouse, lines: [{product}]}),
  };
}
