import type {StockMovement} from '@stockslip/core/losses/stockCard';
import {useTranslation} from 'react-i18next';
import {ListRow} from '../../components/lists/ListRow';
import {useAppNavigation} from '../../navigation/types';
import {documentLooks} from '../../parts/documents/documentLooks';
import {joinNotes} from '../../parts/records/joinNotes';
import {useMovementText} from './useMovementText';

interface Props {
  movement: StockMovement;
  /** Every row of its list is of one warehouse. */
  inOneWarehouse?: boolean;
  /** What a tap on opening stock does, which has no document to show. */
  onOpening?: () => void;
}

export function MovementRow({movement, inOneWarehouse, onOpening}: Props) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const text = useMovementText();
  const {type, documentId, number, staffName} = movement;
  const facts = [
    number,
    joinNotes(
      text.date(movement),
      text.severalWarehouses && !inOneWarehouse && text.warehouse(movement),
      staffName,
    ),
  ];

  return (
    <ListRow
      icon={type === 'opening' ? 'flag-outline' : documentLooks[type].icon}
      iconTone={type === 'opening' ? undefined : documentLooks[type].tone}
      title={joinNotes(text.what(movement), text.party(movement))}
      subtitle={facts.filter(Boolean).join('\n')}
      value={text.qty(movement)}
      valueTone={text.tone(movement)}
      valueNote={t('losses.card.left', {qty: text.balance(movement)})}
      onPress={
        documentId
          ? () => navigation.push('DocumentDetail', {id: documentId})
          : type === 'opening'
            ? onOpening
            : undefined
      }
    />
  );
}
