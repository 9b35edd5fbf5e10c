import {useNavigation} from '@react-navigation/native';
import {dec, ZERO} from '@stockslip/core/numbers/decimal';
import type {StockMovement} from '@stockslip/core/losses/stockCard';
import {useTranslation} from 'react-i18next';
import {ListRow} from '../../components/lists/ListRow';
import {useFormat} from '../../hooks/useFormat';
import {documentLooks} from '../../parts/documents/documentLooks';
import {joinNotes} from '../../parts/records/joinNotes';
import {usePeriodText} from '../../parts/reports/usePeriodText';
import {useWarehouses} from '../../sync/useLists';

interface Props {
  movement: StockMovement;
  /** What a tap on opening stock does, which has no document to show. */
  onOpening?: () => void;
}

export function MovementRow({movement, onOpening}: Props) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const periodText = usePeriodText();
  const warehouses = useWarehouses();
  const {type, documentId, number, date, warehouseId, qty} = movement;
  const incoming = dec(qty).gt(ZERO);
  const warehouse = warehouses.find(({id}) => id === warehouseId);
  const what = t(
    type === 'opening'
      ? 'products.openingStock'
      : `common.documentTiles.${type}`,
  );

  return (
    <ListRow
      icon={type === 'opening' ? 'flag-outline' : documentLooks[type].icon}
      title={joinNotes(what, warehouses.length > 1 && warehouse?.name)}
      subtitle={number}
      value={(incoming ? '+' : '') + format.qty(qty)}
      valueTone={incoming ? 'good' : 'ink'}
      valueNote={date ? periodText({from: date, to: date}) : undefined}
      onPress={
        documentId
          ? () => navigation.navigate('DocumentDetail', {id: documentId})
          : type === 'opening'
            ? onOpening
            : undefined
      }
    />
  );
}
