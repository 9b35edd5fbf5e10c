import type {StockMovement} from '@stockslip/core/losses/stockCard';
import {dec, ZERO} from '@stockslip/core/numbers/decimal';
import {useTranslation} from 'react-i18next';
import {useFormat} from '../../hooks/useFormat';
import {joinNotes} from '../../parts/records/joinNotes';
import {useDayText} from '../../parts/reports/usePeriodText';
import {useWarehouses} from '../../sync/useLists';

const isIncoming = ({qty}: StockMovement) => dec(qty).gt(ZERO);

/** How a movement reads, in a card or in a table. */
export function useMovementText() {
  const {t} = useTranslation();
  const format = useFormat();
  const dayText = useDayText();
  const warehouses = useWarehouses();

  return {
    severalWarehouses: warehouses.length > 1,
    what: ({type, reason}: StockMovement) =>
      joinNotes(
        t(
          type === 'opening'
            ? 'losses.openingStock'
            : `common.documentTiles.${type}`,
        ),
        reason && t(`losses.reasons.${reason}`),
      ),
    date: ({date}: StockMovement) => date && dayText(date),
    warehouse: ({warehouseId}: StockMovement) =>
      warehouses.find(({id}) => id === warehouseId)?.name,
    party: (movement: StockMovement) =>
      movement.otherWarehouseName
        ? t(isIncoming(movement) ? 'losses.card.from' : 'losses.card.to', {
            name: movement.otherWarehouseName,
          })
        : movement.partnerName,
    qty: (movement: StockMovement) =>
      (isIncoming(movement) ? '+' : '') + format.qty(movement.qty),
    tone: (movement: StockMovement) =>
      isIncoming(movement) ? ('good' as const) : ('ink' as const),
    balance: ({balance}: StockMovement) => format.qty(balance),
  };
}
