import {ZERO} from '@stockslip/core/numbers/decimal';
import type {CardChange} from '@stockslip/core/payments/cardHistory';
import {canRead} from '@stockslip/core/roles/permissions';
import {Fragment} from 'react';
import {useTranslation} from 'react-i18next';
import {Divider} from '../../components/basics/Divider';
import {Button} from '../../components/buttons/Button';
import {Card} from '../../components/cards/Card';
import {Section} from '../../components/cards/Section';
import {ListRow} from '../../components/lists/ListRow';
import {ErrorState} from '../../components/states/ErrorState';
import {useFormat} from '../../hooks/useFormat';
import {usePages} from '../../hooks/usePages';
import {useSession} from '../../hooks/useSession';
import {useAppNavigation} from '../../navigation/types';
import {joinNotes} from '../../parts/records/joinNotes';
import {asFailure} from '../../services/failure';
import {useListCardHistoryInfiniteQuery} from '../../services/membersApi';

const PAGE = 20;

function ChangeRow({change}: {change: CardChange}) {
  const {t} = useTranslation();
  const format = useFormat();
  const navigation = useAppNavigation();
  const {roles} = useSession().staff;
  const {type, amount, documentId: id, number, note} = change;
  const what = t(`checkout.cards.kinds.${type}`);
  const gain = ZERO.lt(amount);
  const opens =
    id && type !== 'adjustment' && type !== 'opening' && canRead(roles, type);

  return (
    <ListRow
      bare
      title={change.reversal ? t('checkout.cards.voided', {what}) : what}
      subtitle={joinNotes(format.dateTime(change.createdAt), number ?? note)}
      value={(gain ? '+' : '') + format.amount(amount)}
      valueTone={gain ? 'good' : undefined}
      valueNote={t('checkout.cards.left', {
        amount: format.amount(change.balance),
      })}
      onPress={
        opens ? () => navigation.push('DocumentDetail', {id}) : undefined
      }
    />
  );
}

/** Each change to a card's balance. A card that has never held money shows nothing. */
export function CardHistory({id}: {id: string}) {
  const {t} = useTranslation();
  const query = useListCardHistoryInfiniteQuery({
    params: {id},
    query: {limit: PAGE},
  });
  const {items, error, loadingMore, onEndReached, onRefresh} = usePages(query);
  if (!items && error && asFailure(error).code !== 'not_supported')
    return <ErrorState error={error} onRetry={onRefresh} />;
  if (!items?.length) return null;

  return (
    <Section title={t('checkout.cards.history')}>
      <Card flush>
        {items.map((change, at) => (
          <Fragment key={change.id}>
            {at > 0 && <Divider className="mx-3.5" />}
            <ChangeRow change={change} />
          </Fragment>
        ))}
      </Card>
      {query.hasNextPage && (
        <Button
          label={t('checkout.cards.more')}
          variant="secondary"
          busy={loadingMore}
          onPress={onEndReached}
        />
      )}
    </Section>
  );
}
