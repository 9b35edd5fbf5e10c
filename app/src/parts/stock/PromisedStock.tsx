import {isZero} from '@stockslip/core/numbers/decimal';
import type {StockLevel} from '@stockslip/core/records/stock';
import {useTranslation} from 'react-i18next';
import {Text} from '../../components/basics/Text';
import {useFormat} from '../../hooks/useFormat';
import {levelsIn, PROMISES, promisedIn, qtyIn} from '../../sync/stockLevels';

interface Props {
  levels: readonly StockLevel[];
  warehouseId?: string;
  className?: string;
}

/** "40 on hand, 15 reserved, 192 coming", for a product that is on an open order. */
export function PromisedStock({levels, warehouseId, className}: Props) {
  const {t} = useTranslation();
  const format = useFormat();
  const here = levelsIn(levels, warehouseId);
  const promised = PROMISES.flatMap(name => {
    const qty = promisedIn(here, name);
    return isZero(qty) ? [] : t(`orders.stock.${name}`, {qty: format.qty(qty)});
  });
  if (promised.length === 0) return null;

  const onHand = t('orders.stock.onHand', {qty: format.qty(qtyIn(here))});
  return (
    <Text variant="caption" tone="accent" className={className}>
      {[onHand, ...promised].join(t('orders.stock.comma'))}
    </Text>
  );
}
