import {priceDraft} from '@stockslip/core/drafts/figures';
import {isZero, sum, ZERO} from '@stockslip/core/numbers/decimal';
import {useTranslation} from 'react-i18next';
import {Notice} from '../../components/feedback/Notice';
import {selectPostedNumber} from '../../features/drafts/postedDraftsSlice';
import {selectQueue} from '../../features/waiting/selectors';
import {useFormat} from '../../hooks/useFormat';
import {useAppSelector} from '../../store/hooks';

/** A card's balance is the server's, since only that can be spent. What this device has yet to send is told beside it. */
export function WaitingTopUps({card}: {card: {id: string; balance: string}}) {
  const {t} = useTranslation();
  const format = useFormat();
  const waits = useAppSelector(state =>
    sum(selectQueue(state), ({id, draft}) =>
      draft && !selectPostedNumber(state, id)
        ? (priceDraft(draft).cardMoves.get(card.id) ?? ZERO)
        : ZERO,
    ).toFixed(),
  );
  if (isZero(waits)) return null;
  const balance = sum([card.balance, waits], figure => figure);
  return (
    <Notice
      tone="caution"
      message={t('waiting.card', {amount: format.money(balance)})}
    />
  );
}
