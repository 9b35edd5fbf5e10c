import {isZero} from '@stockslip/core/numbers/decimal';
import type {MemberCard} from '@stockslip/core/records/schemas';
import {useTranslation} from 'react-i18next';
import {Badge} from '../../components/basics/Badge';
import {ListRow} from '../../components/lists/ListRow';
import {useFormat} from '../../hooks/useFormat';
import {InactiveBadge} from '../records/InactiveBadge';
import {joinNotes} from '../records/joinNotes';

interface Props {
  card: MemberCard;
  bare?: boolean;
  onPress?: () => void;
}

export function MemberRow({card, ...row}: Props) {
  const {t} = useTranslation();
  const format = useFormat();
  const discounted = card.active && !isZero(card.discount);
  return (
    <ListRow
      {...row}
      icon="card-outline"
      title={card.holder}
      subtitle={joinNotes(card.cardNo, card.level)}
      badge={
        discounted ? (
          <Badge
            label={t('members.off', {percent: format.percent(card.discount)})}
            tone="good"
          />
        ) : (
          <InactiveBadge record={card} />
        )
      }
      value={format.qty(String(card.points))}
      valueNote={t('members.pointsUnit', {count: card.points})}
    />
  );
}
